"""Authentication and the dependencies that routes share."""

from collections.abc import Callable, Coroutine
from typing import Annotated, Any, cast

from fastapi import APIRouter, Depends, Request, Response
from fastapi.concurrency import run_in_threadpool
from fastapi.requests import HTTPConnection
from fastapi.routing import APIRoute
from fastapi.security import HTTPBearer

from coldtrail_server.api.errors import describe_errors
from coldtrail_server.context import ServerContext
from coldtrail_server.errors import InvalidTokenError
from coldtrail_server.models import User
from coldtrail_server.services import tokens

bearer_scheme = HTTPBearer(auto_error=False)


async def get_context(connection: HTTPConnection) -> ServerContext:
    return cast("ServerContext", connection.app.state.context)


async def get_current_user(request: Request) -> User:
    return cast("User", request.state.user)


Context = Annotated[ServerContext, Depends(get_context)]
CurrentUser = Annotated[User, Depends(get_current_user)]


def authenticate_token(context: ServerContext, token: str) -> User:
    with context.begin_transaction() as db:
        return tokens.get_token_user(db, context, token)


class AuthenticatedRoute(APIRoute):
    """Checks the token before the body is read. A dependency would run only after it."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_authenticated_request(request: Request) -> Response:
            credentials = await bearer_scheme(request)
            if credentials is None:
                raise InvalidTokenError("A Bearer token is required.")
            request.state.user = await run_in_threadpool(
                authenticate_token, await get_context(request), credentials.credentials
            )
            return await handle_request(request)

        return handle_authenticated_request


def create_authenticated_router(tag: str) -> APIRouter:
    return APIRouter(
        tags=[tag],
        route_class=AuthenticatedRoute,
        # This dependency only declares the scheme in the OpenAPI document.
        dependencies=[Depends(bearer_scheme)],
        responses=describe_errors(401),
    )
