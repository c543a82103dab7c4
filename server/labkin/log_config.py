"""Logging that holds no health value, name, email address, IP address, code or token."""

import logging
import logging.config
import traceback
from types import TracebackType

ExceptionInfo = tuple[type[BaseException], BaseException, TracebackType | None] | tuple[None, None, None]


class RedactingFormatter(logging.Formatter):
    """Omits exception messages, in which drivers and validators quote their input. Types and frames remain."""

    def format(self, record: logging.LogRecord) -> str:
        if isinstance(record.args, tuple):
            record.args = tuple("[redacted]" if isinstance(value, BaseException) else value for value in record.args)
        # Discards a traceback that another formatter has cached on the record.
        record.exc_text = None
        return super().format(record)

    def formatException(self, ei: ExceptionInfo) -> str:  # noqa: N802 (overrides logging.Formatter)
        sections: list[str] = []
        error = ei[1]
        while error is not None:
            frames = "".join(traceback.format_tb(error.__traceback__))
            sections.insert(0, f"Traceback:\n{frames}{type(error).__module__}.{type(error).__qualname__}")
            error = error.__cause__ or (None if error.__suppress_context__ else error.__context__)
        return "\n".join(sections)


def _redact_access_record(record: logging.LogRecord) -> bool:
    """Removes the client address and the query string from a uvicorn access record."""
    if isinstance(record.args, tuple):
        _client_address, method, target, _http_version, status_code = record.args
        record.msg = "%s %s %d"
        record.args = (method, str(target).partition("?")[0], status_code)
    return True


def configure_logging(*, level: int = logging.INFO) -> None:
    logging.config.dictConfig(
        {
            "version": 1,
            "disable_existing_loggers": False,
            "formatters": {
                "redacting": {"()": RedactingFormatter, "fmt": "%(asctime)s %(levelname)s %(name)s: %(message)s"}
            },
            "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "redacting"}},
            # Below WARNING, libraries log request details and uvicorn logs the address of each WebSocket client.
            "root": {"handlers": ["stderr"], "level": logging.WARNING},
            "loggers": {
                "labkin": {"level": level},
                "uvicorn": {"handlers": [], "propagate": True},
                "uvicorn.error": {"level": logging.WARNING},
                "uvicorn.access": {
                    "handlers": [],
                    "propagate": True,
                    "level": level,
                    "filters": [_redact_access_record],
                },
            },
        }
    )
