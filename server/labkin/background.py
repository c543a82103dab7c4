import asyncio
from collections.abc import AsyncIterator, Coroutine
from contextlib import asynccontextmanager

CANCEL_INTERVAL_SECONDS = 0.1


@asynccontextmanager
async def run_in_background(coroutine: Coroutine[object, object, None]) -> AsyncIterator[asyncio.Task[None]]:
    """Runs `coroutine` as a task until the block exits, and then raises the exception that ended it, if any."""
    task = asyncio.create_task(coroutine)
    try:
        yield task
    finally:
        # On Python 3.11, `asyncio.wait_for`, which redis-py calls for each command, can discard a cancellation.
        while not task.done():
            task.cancel()
            await asyncio.wait([task], timeout=CANCEL_INTERVAL_SECONDS)
    if not task.cancelled():
        task.result()
