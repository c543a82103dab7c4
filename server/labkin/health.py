from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from labkin.database import SessionDep
from labkin.redis_client import RedisDep
from labkin.schemas import Schema

router = APIRouter(tags=["health"])


class HealthResponse(Schema):
    status: Literal["ok"]


@router.get("/health")
async def get_health(session: SessionDep, redis: RedisDep) -> HealthResponse:
    """Answers 503 unless PostgreSQL and Redis are reachable."""
    await session.exec(select(1))
    await redis.ping()
    return HealthResponse(status="ok")
