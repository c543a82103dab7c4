from datetime import datetime
from uuid import UUID

from sqlalchemy import Column, DateTime
from sqlmodel import Field

from labkin.database import TableModel


class NudgeCooldown(TableModel, table=True):
    """Blocks another nudge of the same kind until it expires, even if the first has been dismissed."""

    __tablename__ = "nudge_cooldown"

    member_id: UUID = Field(primary_key=True, foreign_key="member.id", ondelete="CASCADE")
    kind: str = Field(primary_key=True)
    expires_at: datetime = Field(sa_column=Column(DateTime(timezone=True), nullable=False))
