"""The background worker: `python -m labkin.worker`."""

import asyncio
import contextlib
import logging
import signal
from collections.abc import AsyncIterator, Awaitable, Callable
from typing import Concatenate, cast

from arq import Worker, cron
from arq.typing import WorkerCoroutine
from redis.exceptions import RedisError
from sqlmodel import delete, func

from labkin.auth.jobs import deliver_code, enqueue_pending_deliveries
from labkin.background import run_in_background
from labkin.database import begin_transaction, create_database_engine
from labkin.job_context import JobContext
from labkin.log_config import configure_logging
from labkin.redis_client import RECONNECT_DELAY_SECONDS, create_redis_client
from labkin.settings import Settings, load_production_settings
from labkin.tables import metadata

logger = logging.getLogger("labkin.worker")

# A user waits for each job, so the queue is polled more often than arq's default of 0.5 s.
POLL_INTERVAL_SECONDS = 0.1
JOB_TIMEOUT_SECONDS = 60


async def _purge_expired_rows(context: JobContext) -> None:
    """Deletes the expired rows of every table that has an `expires_at` column."""
    async with begin_transaction(context["engine"]) as session:
        for table in metadata.sorted_tables:
            if "expires_at" in table.columns:
                await session.exec(delete(table).where(table.columns.expires_at < func.now()))


def _cast_job(job: Callable[Concatenate[JobContext, ...], Awaitable[None]]) -> WorkerCoroutine:
    """arq declares a job's context as an untyped dict."""
    return cast(WorkerCoroutine, job)


async def _poll_queue(worker: Worker) -> None:
    """Runs until cancelled, and reconnects after a Redis outage."""
    while True:
        try:
            await worker.async_run()
        except RedisError as error:
            logger.error("Redis is unavailable: error=%s", type(error).__name__)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)


@contextlib.asynccontextmanager
async def run_worker(settings: Settings) -> AsyncIterator[asyncio.Task[None]]:
    """Yields the task that polls for jobs. On exit, the jobs that have started are completed."""
    engine = create_database_engine(settings)
    redis = create_redis_client(settings)
    queue_name = redis.default_queue_name
    worker = Worker(
        functions=[_cast_job(deliver_code)],
        cron_jobs=[
            cron(
                _cast_job(enqueue_pending_deliveries),
                name=f"{queue_name}:deliveries",
                second={0, 30},
                run_at_startup=True,
            ),
            cron(
                _cast_job(_purge_expired_rows), name=f"{queue_name}:purge", minute={0, 15, 30, 45}, run_at_startup=True
            ),
        ],
        queue_name=queue_name,
        redis_pool=redis,
        ctx={"settings": settings, "engine": engine},
        poll_delay=POLL_INTERVAL_SECONDS,
        job_timeout=JOB_TIMEOUT_SECONDS,
        keep_result=0,
        handle_signals=False,
    )
    try:
        async with run_in_background(_poll_queue(worker)) as polling_task:
            yield polling_task
    finally:
        await asyncio.gather(*worker.tasks.values(), return_exceptions=True)
        await redis.aclose(close_connection_pool=True)
        await engine.dispose()


async def main() -> None:
    configure_logging()
    stop_requested = asyncio.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        asyncio.get_running_loop().add_signal_handler(signal_number, stop_requested.set)
    async with run_worker(load_production_settings()) as polling_task:
        polling_task.add_done_callback(lambda _task: stop_requested.set())
        await stop_requested.wait()


if __name__ == "__main__":
    asyncio.run(main())
