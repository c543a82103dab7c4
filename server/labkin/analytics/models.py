from datetime import date, datetime
from uuid import UUID

from sqlalchemy import Column, DateTime
from sqlmodel import Field

from labkin.database import TableModel


class EventCount(TableModel, table=True):
    """Events are counted per day. A time of day could be matched with an account's record timestamps."""

    __tablename__ = "event_count"

    day: date = Field(primary_key=True)
    name: str = Field(primary_key=True)
    install_id: UUID = Field(primary_key=True)
    count: int
    expires_at: datetime = Field(sa_column=Column(DateTime(timezone=True), nullable=False, index=True))
