"""Assembles the FastAPI application."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI

from coldtrail_server.api import auth, health, history, live, sync, uploads
from coldtrail_server.api.change_listener import ChangeListener
from coldtrail_server.api.errors import add_error_handlers, describe_errors
from coldtrail_server.context import ServerContext

MAX_BODY_BYTES = 1024 * 1024


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    async with app.state.change_listener.listen():
        yield


def create_api() -> FastAPI:
    """Returns the application without a context, which is enough for its OpenAPI document."""
    app = FastAPI(
        title="Coldtrail",
        version=version("coldtrail-server"),
        lifespan=run_lifespan,
        max_body_size=MAX_BODY_BYTES,
        responses=describe_errors(422, 503),
        generate_unique_id_function=lambda route: route.name,
        separate_input_output_schemas=False,
        # The documentation page loads scripts from a third-party host.
        docs=None,
    )
    add_error_handlers(app)
    for router in (
        health.router,
        auth.public_router,
        auth.router,
        sync.router,
        uploads.router,
        history.router,
        live.router,
    ):
        app.include_router(router)
    return app


def create_app(context: ServerContext) -> FastAPI:
    app = create_api()
    app.state.context = context
    app.state.change_listener = ChangeListener(context.settings.database_url.get_secret_value())
    return app
