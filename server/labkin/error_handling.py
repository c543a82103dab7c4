"""Gives every failure the body `{code, message}`."""

import logging
from collections.abc import Iterable
from http import HTTPStatus

import redis.exceptions
import sqlalchemy.exc
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic_core import ErrorDetails
from starlette.exceptions import HTTPException

from labkin.errors import ApiError, ErrorResponse, InvalidRequestError, ProtocolError, ServiceUnavailableError

logger = logging.getLogger(__name__)

MAX_REPORTED_FIELD_COUNT = 5
UNAVAILABLE_RETRY_SECONDS = 5
BACKEND_ERRORS = (
    sqlalchemy.exc.OperationalError,
    sqlalchemy.exc.TimeoutError,
    redis.exceptions.ConnectionError,
    redis.exceptions.TimeoutError,
)


def _describe_location(error: ErrorDetails) -> str:
    """Returns the dotted path of the invalid field, with `*` in place of a key that the client chose."""
    path = [str(part) for part in error["loc"]]
    if error["type"] == "extra_forbidden":
        path[-1] = "*"
    elif path[-1:] == ["[key]"]:
        path[-2:] = ["*"]
    return ".".join(path) or "value"


def describe_validation_errors(errors: Iterable[ErrorDetails]) -> str:
    """Names each invalid field and the violated constraint. Pydantic's own messages can quote the input."""
    descriptions = []
    for error in list(errors)[:MAX_REPORTED_FIELD_COUNT]:
        context = error.get("ctx", {})
        limits = [f"{name}={context[name]}" for name in ("min_length", "max_length", "ge", "le") if name in context]
        descriptions.append(" ".join([f"{_describe_location(error)}:", error["type"], *limits]))
    return "; ".join(descriptions)


def convert_to_api_error(error: Exception) -> ApiError:
    if isinstance(error, ApiError):
        return error
    if isinstance(error, RequestValidationError):
        return InvalidRequestError(describe_validation_errors(error.errors()))
    if isinstance(error, HTTPException):
        # FastAPI wraps any exception raised while it reads the request body.
        cause = error.__cause__
        return cause if isinstance(cause, ApiError) else ProtocolError(HTTPStatus(error.status_code))
    if isinstance(error, BACKEND_ERRORS):
        logger.error("PostgreSQL or Redis is unavailable", exc_info=error)
        return ServiceUnavailableError(
            "a backing service is unavailable", retry_after_seconds=UNAVAILABLE_RETRY_SECONDS
        )
    return ApiError("unexpected server error")


async def _handle_error(_request: Request, error: Exception) -> JSONResponse:
    api_error = convert_to_api_error(error)
    headers = dict(error.headers or {}) if isinstance(error, HTTPException) else {}
    if api_error.retry_after_seconds is not None:
        headers["Retry-After"] = str(api_error.retry_after_seconds)
    if api_error.status_code == HTTPStatus.UNAUTHORIZED:
        headers["WWW-Authenticate"] = "Bearer"
    body = ErrorResponse(code=api_error.code, message=api_error.message)
    return JSONResponse(body.model_dump(), api_error.status_code, headers)


def register_error_handler(app: FastAPI) -> None:
    for error_class in (ApiError, RequestValidationError, HTTPException, *BACKEND_ERRORS, Exception):
        app.add_exception_handler(error_class, _handle_error)
