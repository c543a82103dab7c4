from typing import TypedDict

from arq import ArqRedis
from sqlalchemy.ext.asyncio import AsyncEngine

from labkin.settings import Settings


class JobContext(TypedDict):
    """The first argument of each arq job. The worker supplies `settings` and `engine`, and arq the rest."""

    settings: Settings
    engine: AsyncEngine
    redis: ArqRedis
    job_try: int
