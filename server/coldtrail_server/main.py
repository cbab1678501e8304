"""The API process: `uvicorn --factory coldtrail_server.main:create_server_app`."""

import logging

from fastapi import FastAPI

from coldtrail_server.api.app import create_app
from coldtrail_server.context import create_context
from coldtrail_server.settings import load_settings


def create_server_app() -> FastAPI:
    logging.basicConfig()
    return create_app(create_context(load_settings()))
