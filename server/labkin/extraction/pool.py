"""Runs decoders and OCR in worker processes, where a crash or a hang cannot affect the server."""

import logging
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from typing import TypeVar, TypeVarTuple

import anyio
import anyio.to_process

from labkin.errors import ApiError
from labkin.extraction.errors import FileError, PageErrorCode

logger = logging.getLogger(__name__)

# A dense page takes about 10 seconds of one core.
TASK_TIMEOUT_SECONDS = 90.0
# The app times out after 180 seconds, so later work would be wasted.
REQUEST_TIMEOUT_SECONDS = 175.0
RETRY_AFTER_SECONDS = 15

Arguments = TypeVarTuple("Arguments")
Result = TypeVar("Result")


class ExtractionBusyError(ApiError):
    status_code = 503
    code = "extraction_busy"


class ExtractionPool:
    """At most `worker_count` processes run OCR. One more process keeps short tasks from waiting behind them."""

    def __init__(self, worker_count: int, queue_size: int, task_timeout_seconds: float = TASK_TIMEOUT_SECONDS) -> None:
        self._max_request_count = worker_count + queue_size
        self._request_count = 0
        self._task_timeout_seconds = task_timeout_seconds
        self._recognition_slots = anyio.Semaphore(worker_count)
        self._process_slots = anyio.Semaphore(worker_count + 1)

    @asynccontextmanager
    async def admit_request(self) -> AsyncIterator[None]:
        """Raises `ExtractionBusyError` when the queue is full, or when the request exceeds the app's timeout."""
        if self._request_count >= self._max_request_count:
            message = f"extraction pool is full: max_request_count={self._max_request_count}"
            raise ExtractionBusyError(message, retry_after_seconds=RETRY_AFTER_SECONDS)
        self._request_count += 1
        try:
            with anyio.fail_after(REQUEST_TIMEOUT_SECONDS):
                yield
        except TimeoutError as error:
            message = f"extraction exceeds timeout_seconds={REQUEST_TIMEOUT_SECONDS}"
            raise ExtractionBusyError(message, retry_after_seconds=RETRY_AFTER_SECONDS) from error
        finally:
            self._request_count -= 1

    async def run_recognition(self, task: Callable[[*Arguments], Result], *arguments: *Arguments) -> Result:
        async with self._recognition_slots:
            return await self.run_task(task, *arguments)

    async def run_task(self, task: Callable[[*Arguments], Result], *arguments: *Arguments) -> Result:
        """Raises `FileError` when the process dies or times out. AnyIO kills and replaces that process only."""
        async with self._process_slots:
            try:
                # The timeout must not count queueing, so the call gets a limiter that never blocks.
                with anyio.fail_after(self._task_timeout_seconds):
                    limiter = anyio.CapacityLimiter(1)
                    return await anyio.to_process.run_sync(task, *arguments, cancellable=True, limiter=limiter)
            except TimeoutError as error:
                message = f"task={task.__name__} exceeds timeout_seconds={self._task_timeout_seconds}"
                logger.error(message)
                raise FileError(PageErrorCode.READER_TIMEOUT, message) from error
            except anyio.BrokenWorkerProcess as error:
                message = f"worker process exited during task={task.__name__}"
                logger.error(message)
                raise FileError(PageErrorCode.READER_CRASHED, message) from error
