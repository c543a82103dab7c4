"""Settings for development, tests and benchmarks: local services and high rate limits."""

import os
from urllib.parse import urlsplit

from pydantic import SecretStr
from redis import Redis

from dev.databases import get_database_name
from labkin.settings import Settings

DEFAULT_REDIS_URL = "redis://127.0.0.1:6379/0"
DEFAULT_SMTP_PORT = 1025
HIGH_RATE_LIMIT = 1_000_000
# The production entry point refuses this value.
DEVELOPMENT_JWT_SECRET = "labkin-development-secret-not-for-production"


def build_redis_url(redis_database: int | None = None) -> str:
    """Returns REDIS_URL, or the local default, with `redis_database` in place of its own number."""
    redis_url = os.environ.get("REDIS_URL") or DEFAULT_REDIS_URL
    return redis_url if redis_database is None else urlsplit(redis_url)._replace(path=f"/{redis_database}").geturl()


def create_development_settings(database_url: str, redis_url: str, smtp_port: int = DEFAULT_SMTP_PORT) -> Settings:
    settings = Settings(
        database_url=database_url,
        redis_url=redis_url,
        # Instances with different databases share one Redis server without seeing each other's keys or channels.
        redis_key_prefix=get_database_name(database_url),
        jwt_secret=SecretStr(DEVELOPMENT_JWT_SECRET),
        smtp_host="127.0.0.1",
        smtp_port=smtp_port,
        smtp_security="none",
        smtp_username=None,
        smtp_password=None,
        smtp_sender="Labkin <labkin@example.com>",
    )
    rate_limit_names = [name for name in Settings.model_fields if name.endswith(("_per_hour", "_per_day"))]
    return settings.model_copy(
        # A limit that is set in the environment stays, so that the rate-limited states can be tried.
        update={name: HIGH_RATE_LIMIT for name in rate_limit_names if name not in settings.model_fields_set}
    )


def delete_redis_keys(settings: Settings) -> None:
    with Redis.from_url(settings.redis_url) as redis:
        for key in redis.scan_iter(match=f"*{settings.redis_key_prefix}:*", count=1000):
            redis.delete(key)
