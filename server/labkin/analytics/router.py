from datetime import UTC, datetime, time, timedelta

from fastapi import APIRouter
from sqlalchemy.dialects.postgresql import insert

from labkin.analytics.models import EventCount
from labkin.analytics.schemas import EventRequest
from labkin.clock import NowDep
from labkin.database import SessionDep
from labkin.rate_limit import RateLimiterDep
from labkin.settings import SettingsDep

RETENTION_PERIOD = timedelta(days=365)

router = APIRouter(tags=["analytics"])


@router.post("/events", status_code=204)
async def record_event(
    body: EventRequest, rate_limiter: RateLimiterDep, session: SessionDep, settings: SettingsDep, now: NowDep
) -> None:
    """Counts a usage event. The server reads no token and no IP address for it."""
    # One limit for all clients, because a limit per client would store something derived from the IP address.
    await rate_limiter.consume_quota("events", "all", limit=settings.events_per_hour)
    expires_at = datetime.combine(now.date() + RETENTION_PERIOD, time.min, UTC)
    await session.exec(
        insert(EventCount)
        .values(day=now.date(), name=body.name, install_id=body.install_id, count=1, expires_at=expires_at)
        .on_conflict_do_update(index_elements=["day", "name", "install_id"], set_={"count": EventCount.count + 1})
    )
