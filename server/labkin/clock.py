"""The current time as a dependency, so that services take it as an argument."""

from datetime import UTC, datetime
from typing import Annotated

from fastapi import Depends


async def get_now() -> datetime:
    return datetime.now(UTC)


def to_epoch_milliseconds(instant: datetime) -> int:
    return int(instant.timestamp() * 1000)


NowDep = Annotated[datetime, Depends(get_now)]
