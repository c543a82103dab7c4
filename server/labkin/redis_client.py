"""The Redis client, which carries rate limits, the job queue and change notifications."""

from typing import Annotated

from arq import ArqRedis
from fastapi import Depends
from fastapi.requests import HTTPConnection
from redis.asyncio import ConnectionPool
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff
from redis.exceptions import ConnectionError as RedisConnectionError

from labkin.settings import Settings

SOCKET_TIMEOUT_SECONDS = 5
HEALTH_CHECK_INTERVAL_SECONDS = 30
RECONNECT_DELAY_SECONDS = 1


def create_redis_client(settings: Settings) -> ArqRedis:
    """Returns a client that connects on first use. Close it with `aclose(close_connection_pool=True)`."""
    pool = ConnectionPool.from_url(
        settings.redis_url,
        socket_connect_timeout=SOCKET_TIMEOUT_SECONDS,
        socket_timeout=SOCKET_TIMEOUT_SECONDS,
        socket_keepalive=True,
        health_check_interval=HEALTH_CHECK_INTERVAL_SECONDS,
        # One retry replaces a pooled connection that a Redis restart has closed.
        retry=Retry(NoBackoff(), retries=1),
        retry_on_error=[RedisConnectionError],
    )
    return ArqRedis(pool, default_queue_name=f"{settings.redis_key_prefix}:jobs")


async def get_redis(connection: HTTPConnection) -> ArqRedis:
    redis: ArqRedis = connection.app.state.redis
    return redis


RedisDep = Annotated[ArqRedis, Depends(get_redis)]
