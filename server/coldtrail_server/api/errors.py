"""Maps exceptions to responses with an `ErrorResponse` body."""

import logging
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic.alias_generators import to_camel
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from coldtrail_server import errors
from coldtrail_server.schemas.batches import format_validation_errors
from coldtrail_server.schemas.errors import ErrorResponse, UploadConflictResponse

logger = logging.getLogger(__name__)

STATUS_BY_ERROR: dict[type[errors.DomainError], HTTPStatus] = {
    errors.InvalidCredentialsError: HTTPStatus.UNAUTHORIZED,
    errors.InvalidTokenError: HTTPStatus.UNAUTHORIZED,
    errors.InstallationKeyError: HTTPStatus.FORBIDDEN,
    errors.NotFoundError: HTTPStatus.NOT_FOUND,
    errors.UploadConflictError: HTTPStatus.CONFLICT,
    errors.InvalidInputError: HTTPStatus.UNPROCESSABLE_ENTITY,
    errors.RateLimitError: HTTPStatus.TOO_MANY_REQUESTS,
    errors.StorageError: HTTPStatus.INSUFFICIENT_STORAGE,
}

# Python's own phrases differ between versions, which would change the OpenAPI document.
DESCRIPTION_BY_STATUS = {
    400: "The body cannot be parsed.",
    401: "The credentials or the token are not valid.",
    403: "The installation id belongs to another installation key.",
    404: "It does not exist, or the user may not read it.",
    409: "A different file is stored for this session and kind.",
    413: "The body is over the limit. This response may be plain text.",
    422: "A field is not valid.",
    429: "Too many failed sign-ins. See the Retry-After header.",
    503: "The database is unavailable.",
    507: "The file could not be stored.",
}


def describe_errors(*status_codes: int) -> dict[int | str, dict[str, Any]]:
    """Returns the OpenAPI `responses` entries for `status_codes`."""
    return {
        status_code: {
            "model": UploadConflictResponse
            if status_code == HTTPStatus.CONFLICT
            else ErrorResponse,
            "description": DESCRIPTION_BY_STATUS[status_code],
        }
        for status_code in status_codes
    }


async def handle_domain_error(_request: Request, error: errors.DomainError) -> JSONResponse:
    status = STATUS_BY_ERROR[type(error)]
    body = ErrorResponse(code=error.code, detail=str(error))
    headers = {"WWW-Authenticate": "Bearer"} if status == HTTPStatus.UNAUTHORIZED else {}
    if isinstance(error, errors.UploadConflictError):
        body = UploadConflictResponse(**body.model_dump(), stored_sha256=error.stored_sha256)
    elif isinstance(error, errors.RateLimitError):
        headers["Retry-After"] = str(error.retry_after_seconds)
    elif isinstance(error, errors.StorageError):
        logger.error("Storing an upload failed: %s", error.__cause__)
    return JSONResponse(body.model_dump(), status, headers)


async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
    message = format_validation_errors(error.errors())
    return await handle_domain_error(request, errors.InvalidInputError(message))


async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
    # FastAPI reports a failure to spool a large upload to disk as a 400.
    if isinstance(error.__cause__, OSError):
        storage_error = errors.StorageError("The server could not store the file.")
        storage_error.__cause__ = error.__cause__
        return await handle_domain_error(request, storage_error)
    code = to_camel(HTTPStatus(error.status_code).name.lower())
    body = ErrorResponse(code=code, detail=error.detail)
    return JSONResponse(body.model_dump(), error.status_code, error.headers)


async def handle_database_error(_request: Request, error: Exception) -> JSONResponse:
    logger.error("The database is unavailable: %s", error)
    body = ErrorResponse(code="databaseUnavailable", detail="The database is unavailable.")
    return JSONResponse(body.model_dump(), HTTPStatus.SERVICE_UNAVAILABLE)


def add_error_handlers(app: FastAPI) -> None:
    for error_class in STATUS_BY_ERROR:
        app.exception_handler(error_class)(handle_domain_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_http_error)
    app.exception_handler(OperationalError)(handle_database_error)
    app.exception_handler(PoolTimeoutError)(handle_database_error)
