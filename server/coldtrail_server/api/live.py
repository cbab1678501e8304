"""The WebSocket that tells open history screens to refetch."""

import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError

from coldtrail_server.api.change_listener import ChangeListener, Subscriber
from coldtrail_server.api.dependencies import Context, authenticate_token
from coldtrail_server.context import ServerContext
from coldtrail_server.errors import InvalidTokenError
from coldtrail_server.schemas.history import LiveSubscription

SUBSCRIPTION_TIMEOUT_SECONDS = 10
TOKEN_CHECK_INTERVAL_SECONDS = 30
MIN_REFRESH_INTERVAL_SECONDS = 0.25
CLOSE_CODE_INVALID_TOKEN = 4401

router = APIRouter()


@router.websocket("/uploads/live")
async def watch_history(websocket: WebSocket, context: Context) -> None:
    """Takes the token from the first message, because URLs end up in logs."""
    listener: ChangeListener = websocket.app.state.change_listener
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            subscription = await receive_subscription(websocket)
            user = await run_in_threadpool(authenticate_token, context, subscription.token)
            with listener.subscribe(user, mine=subscription.mine) as subscriber:
                await serve_subscriber(websocket, context, subscriber, subscription.token)
        except InvalidTokenError as error:
            await websocket.close(CLOSE_CODE_INVALID_TOKEN, str(error))
        except (TimeoutError, ValidationError):
            await websocket.close(
                status.WS_1008_POLICY_VIOLATION, "The first message must be JSON with a token."
            )


async def receive_subscription(websocket: WebSocket) -> LiveSubscription:
    message = await asyncio.wait_for(websocket.receive(), SUBSCRIPTION_TIMEOUT_SECONDS)
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return LiveSubscription.model_validate_json(message.get("text") or "")


async def serve_subscriber(
    websocket: WebSocket, context: ServerContext, subscriber: Subscriber, token: str
) -> None:
    """Also reads the socket, because a handler that only sends never sees it close."""
    tasks = [
        asyncio.create_task(send_refreshes(websocket, context, subscriber, token)),
        asyncio.create_task(wait_for_disconnect(websocket)),
    ]
    try:
        finished, _ = await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
        await asyncio.gather(*finished)
    finally:
        for task in tasks:
            task.cancel()


async def send_refreshes(
    websocket: WebSocket, context: ServerContext, subscriber: Subscriber, token: str
) -> None:
    # The first refresh confirms the subscription and covers changes made before it.
    subscriber.has_changes.set()
    while True:
        with suppress(TimeoutError):
            await asyncio.wait_for(subscriber.has_changes.wait(), TOKEN_CHECK_INTERVAL_SECONDS)
        subscriber.user = await run_in_threadpool(authenticate_token, context, token)
        if subscriber.has_changes.is_set():
            subscriber.has_changes.clear()
            await websocket.send_json({"type": "refresh"})
            await asyncio.sleep(MIN_REFRESH_INTERVAL_SECONDS)


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        continue
