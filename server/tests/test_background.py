import asyncio
import contextlib

import pytest

from labkin.background import run_in_background


def test_task_that_discards_a_cancellation_is_still_stopped():
    started = asyncio.Event()

    async def discard_first_cancellation():
        started.set()
        with contextlib.suppress(asyncio.CancelledError):
            await asyncio.Future()
        await asyncio.Future()

    async def run_block():
        async with run_in_background(discard_first_cancellation()) as task:
            await started.wait()
        return task.cancelled()

    assert asyncio.run(run_block())


def test_exception_of_the_task_is_raised_on_exit():
    async def raise_error():
        raise LookupError

    async def run_block():
        async with run_in_background(raise_error()) as task:
            await asyncio.wait([task])

    with pytest.raises(LookupError):
        asyncio.run(run_block())
