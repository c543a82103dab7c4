"""Bounds each request body. Starlette's own limit answers in plain text, not with the API's error schema."""

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from labkin.errors import ApiError

MEBIBYTE = 1024 * 1024
DEFAULT_MAX_BODY_BYTES = MEBIBYTE // 2
MAX_BODY_BYTES_BY_PATH = {"/sync": 2 * MEBIBYTE, "/ai/extract": 60 * MEBIBYTE}


class RequestTooLargeError(ApiError):
    status_code = 413
    code = "request_too_large"


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        path = scope["path"].removeprefix(scope.get("root_path", ""))
        max_body_bytes = MAX_BODY_BYTES_BY_PATH.get(path, DEFAULT_MAX_BODY_BYTES)
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        def check_size(body_bytes: int) -> None:
            if body_bytes > max_body_bytes:
                raise RequestTooLargeError(f"{body_bytes=} exceeds {max_body_bytes=}")

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_size(declared_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_size(received_bytes)
            return message

        await self.app(scope, receive_within_limit, send)
