import os
import signal

import anyio
import pytest

from labkin.extraction.errors import FileError
from labkin.extraction.pool import ExtractionBusyError, ExtractionPool

pytestmark = pytest.mark.anyio


@pytest.fixture
def anyio_backend():
    return "asyncio"


@pytest.fixture
def pool():
    return ExtractionPool(worker_count=1, queue_size=0)


async def test_a_crash_fails_its_own_task_only(pool):
    with pytest.raises(FileError) as raised:
        await pool.run_recognition(signal.raise_signal, signal.SIGKILL)

    assert raised.value.code == "reader_crashed"
    assert await pool.run_recognition(abs, -1) == 1


async def test_a_hanging_task_times_out():
    pool = ExtractionPool(worker_count=1, queue_size=0, task_timeout_seconds=0.5)

    with pytest.raises(FileError) as raised:
        await pool.run_task(signal.pause)

    assert raised.value.code == "reader_timeout"


async def test_a_short_task_runs_while_every_recognition_worker_is_busy(pool):
    async with anyio.create_task_group() as task_group:
        task_group.start_soon(pool.run_recognition, signal.pause)
        task_group.start_soon(pool.run_recognition, signal.pause)
        await anyio.wait_all_tasks_blocked()

        assert await pool.run_task(os.getppid) == os.getpid()
        task_group.cancel_scope.cancel()


async def test_a_full_pool_refuses_a_request(pool):
    async with pool.admit_request():
        with pytest.raises(ExtractionBusyError):
            async with pool.admit_request():
                pass


async def test_a_failed_request_releases_its_slot(pool):
    for _ in range(2):
        with pytest.raises(ValueError, match="invalid literal"):
            async with pool.admit_request():
                await pool.run_task(int, "x")
