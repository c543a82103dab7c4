from uuid import UUID

from sqlalchemy import JSON, BigInteger, CheckConstraint, Column, Enum, Index, text
from sqlmodel import Field

from labkin.database import TableModel
from labkin.sync.payloads import RecordType
from labkin.sync.schemas import PayloadJson


class Member(TableModel, table=True):
    """The unit of access and ordering. The member's profile is the `Record` with the same id."""

    id: UUID = Field(primary_key=True)
    organizer_id: UUID = Field(foreign_key="account.id", ondelete="CASCADE", index=True)
    linked_account_id: UUID | None = Field(default=None, foreign_key="account.id", unique=True)
    # Incremented for each stored record under this row's lock, so versions commit in order.
    version: int = Field(default=0, sa_type=BigInteger)
    is_deleted: bool = False

    def get_account_ids(self) -> set[UUID]:
        return {self.organizer_id, self.linked_account_id} if self.linked_account_id else {self.organizer_id}


class Record(TableModel, table=True):
    """The latest state of one synced record."""

    __table_args__ = (
        Index("ix_record_member_id_version", "member_id", "version", unique=True),
        Index("ix_record_report_id", "report_id", postgresql_where=text("report_id IS NOT NULL")),
        CheckConstraint("(deleted_at IS NULL) <> (payload IS NULL)", name="payload_or_deleted_at"),
    )

    id: UUID = Field(primary_key=True)
    # Part of the primary key, so that no write under one member can replace a record of another.
    member_id: UUID = Field(primary_key=True, foreign_key="member.id", ondelete="CASCADE")
    type: RecordType = Field(sa_column=Column(Enum(RecordType, native_enum=False, length=32), nullable=False))
    version: int = Field(sa_type=BigInteger)
    updated_at: int = Field(sa_type=BigInteger)
    deleted_at: int | None = Field(sa_type=BigInteger)
    # JSON, because JSONB cannot hold a NUL character, which pasted text can contain.
    payload: PayloadJson | None = Field(sa_column=Column(JSON(none_as_null=True)))
    moved_to_member_id: UUID | None
    # The report of a marker.
    report_id: UUID | None
    creator_id: UUID | None = Field(foreign_key="account.id", ondelete="CASCADE", index=True)


class LostAccess(TableModel, table=True):
    """Directs a formerly linked account's phones from the shared member, which may be gone, to their own copy."""

    __tablename__ = "lost_access"

    account_id: UUID = Field(primary_key=True, foreign_key="account.id", ondelete="CASCADE")
    member_id: UUID = Field(primary_key=True)
    moved_to_member_id: UUID
