"""The error response, the error base class, and the errors that belong to no package."""

from http import HTTPStatus

from labkin.schemas import Schema


class ErrorResponse(Schema):
    code: str
    """A stable identifier that the app maps to text for the user."""
    message: str
    """A technical description. It never contains a health value, a name or an email address."""


class ApiError(Exception):
    """Base class of expected failures. A subclass sets `status_code` and `code`."""

    status_code: int = 500
    code: str = "internal_error"

    def __init__(self, message: str, *, retry_after_seconds: int | None = None) -> None:
        super().__init__(message)
        self.message = message
        self.retry_after_seconds = retry_after_seconds


class InvalidRequestError(ApiError):
    status_code = 422
    code = "invalid_request"


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = "service_unavailable"


class ProtocolError(ApiError):
    """A failure that the framework detects, such as an unknown path. Its code is the status name: `not_found`."""

    def __init__(self, status: HTTPStatus) -> None:
        super().__init__(status.phrase)
        self.status_code = status.value
        self.code = status.name.lower()
