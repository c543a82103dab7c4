"""Fixed-window rate limits in Redis, shared by all API processes."""

import ipaddress
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import timedelta
from typing import Annotated

from fastapi import Depends, Request
from redis.asyncio import Redis

from labkin.errors import ApiError
from labkin.hashing import compute_hmac
from labkin.redis_client import RedisDep
from labkin.settings import Settings, SettingsDep

HOUR = timedelta(hours=1)
DAY = timedelta(days=1)
# A provider assigns one subscriber a whole /64, so its addresses count as one client.
IPV6_PREFIX_LENGTH = 64


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"


@dataclass(frozen=True)
class RateLimiter:
    redis: Redis
    settings: Settings

    async def consume_quota(self, name: str, subject: str, *, limit: int, window: timedelta = HOUR) -> None:
        """Increments the counter `name` of `subject`, and raises `RateLimitedError` when it exceeds `limit`."""
        key = self._build_key(name, subject)
        async with self.redis.pipeline(transaction=True) as pipeline:
            pipeline.incr(key)
            pipeline.expire(key, window, nx=True)
            pipeline.ttl(key)
            count, _, remaining_seconds = await pipeline.execute()
        if count > limit:
            raise RateLimitedError(
                f"{name} exceeds {limit=} in window_seconds={int(window.total_seconds())}",
                retry_after_seconds=max(remaining_seconds, 1),
            )

    async def delete_counters(self, subjects: Iterable[str]) -> None:
        for subject in subjects:
            async for key in self.redis.scan_iter(match=self._build_key("*", subject), count=1000):
                await self.redis.delete(key)

    def _build_key(self, name: str, subject: str) -> str:
        # A keyed hash keeps email addresses and IP addresses out of Redis.
        digest = compute_hmac(self.settings.jwt_secret, "rate", subject)
        return f"{self.settings.redis_key_prefix}:rate:{digest[:16].hex()}:{name}"


async def get_rate_limiter(redis: RedisDep, settings: SettingsDep) -> RateLimiter:
    return RateLimiter(redis, settings)


async def get_client_ip(request: Request) -> str:
    """Returns the client's IPv4 address or IPv6 network, for use as a rate limit subject."""
    host = request.client.host if request.client else "unknown"
    try:
        address = ipaddress.IPv6Address(host)
    except ipaddress.AddressValueError:
        return host
    return str(address.ipv4_mapped or ipaddress.IPv6Network((int(address), IPV6_PREFIX_LENGTH), strict=False))


RateLimiterDep = Annotated[RateLimiter, Depends(get_rate_limiter)]
ClientIpDep = Annotated[str, Depends(get_client_ip)]
