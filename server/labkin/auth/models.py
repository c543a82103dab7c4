from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import Column, DateTime
from sqlmodel import Field

from labkin.database import TableModel


class Account(TableModel, table=True):
    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str = Field(unique=True)


class SignInCode(TableModel, table=True):
    """The latest code request for an email address, which need not have an account yet."""

    __tablename__ = "sign_in_code"

    id: UUID = Field(primary_key=True)
    email: str = Field(unique=True)
    # Null until the worker has generated the code.
    code_hash: str | None
    is_delivery_pending: bool
    attempt_count: int
    expires_at: datetime = Field(sa_column=Column(DateTime(timezone=True), nullable=False))


class DeviceSession(TableModel, table=True):
    """One sign-in on one phone. Deleting the row revokes its access and refresh tokens."""

    __tablename__ = "device_session"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    account_id: UUID = Field(foreign_key="account.id", ondelete="CASCADE", index=True)
    # The number of times that the refresh token has rotated.
    generation: int = 0
    expires_at: datetime = Field(sa_column=Column(DateTime(timezone=True), nullable=False))
