from datetime import datetime
from uuid import UUID

from sqlalchemy import Column, DateTime
from sqlmodel import Field

from labkin.database import TableModel


class Invite(TableModel, table=True):
    """A member's latest invite. It is kept after acceptance, so that the same account can repeat a lost request."""

    member_id: UUID = Field(primary_key=True, foreign_key="member.id", ondelete="CASCADE")
    code_hash: str = Field(unique=True)
    expires_at: datetime = Field(sa_column=Column(DateTime(timezone=True), nullable=False))
