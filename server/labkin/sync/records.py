"""The in-memory form of a record. Sync handles thousands at a time, for which ORM instances are too slow."""

from dataclasses import dataclass, replace
from typing import Self
from uuid import UUID, uuid5

from labkin.sync.models import Member
from labkin.sync.payloads import MAX_SAFE_INTEGER, RecordType
from labkin.sync.schemas import PayloadJson, SyncRecord

RecordKey = tuple[UUID, UUID]

PARENT_TYPES = (RecordType.MEMBER, RecordType.REPORT)


@dataclass(slots=True)
class RecordState:
    """The columns of `Record`."""

    id: UUID
    member_id: UUID
    type: RecordType
    updated_at: int
    payload: PayloadJson | None
    creator_id: UUID | None
    deleted_at: int | None = None
    moved_to_member_id: UUID | None = None
    report_id: UUID | None = None
    # Assigned by `RecordWriter.save_records`.
    version: int = 0

    @property
    def key(self) -> RecordKey:
        return (self.member_id, self.id)

    @property
    def is_deleted(self) -> bool:
        return self.deleted_at is not None

    @property
    def is_final(self) -> bool:
        """Whether this is a member's or report's tombstone, which erases its children and is never replaced."""
        return self.is_deleted and self.type in PARENT_TYPES

    def supersedes(self, stored: Self | None) -> bool:
        """Applies last-write-wins. On a tie the stored record stays."""
        if stored is None:
            return True
        return not stored.is_final and (self.is_final or self.updated_at > stored.updated_at)

    def inherit_from(self, stored: Self | None) -> Self:
        """Returns this record with the columns that an edit of `stored` does not change."""
        if stored is None:
            return self
        creator_id = self.creator_id if stored.is_deleted else stored.creator_id
        return replace(self, creator_id=creator_id, report_id=self.report_id or stored.report_id)

    def with_payload(self, payload: PayloadJson | None, now_ms: int) -> Self:
        """Returns an edit by the server, which supersedes this record even if a phone's clock was ahead."""
        return replace(self, payload=payload, updated_at=min(max(now_ms, self.updated_at + 1), MAX_SAFE_INTEGER))

    def to_tombstone(self, now_ms: int) -> Self:
        return replace(self.with_payload(None, now_ms), deleted_at=now_ms)

    def to_schema(self, accessible_members: dict[UUID, Member]) -> SyncRecord:
        member = accessible_members[self.member_id]
        # A report can move from a linked member to one that only the other account may know of.
        hides_destination = self.type is RecordType.REPORT and self.moved_to_member_id not in accessible_members
        is_profile = self.type is RecordType.MEMBER and not self.is_deleted
        return SyncRecord(
            type=self.type,
            id=self.id,
            member_id=self.member_id,
            updated_at=self.updated_at,
            deleted_at=self.deleted_at,
            remote_version=self.version,
            payload=self.payload,
            moved_to_member_id=None if hides_destination else self.moved_to_member_id,
            organizer_user_id=member.organizer_id if is_profile else None,
            linked_user_id=member.linked_account_id if is_profile else None,
        )


# Both derivations match src/domain/ids.ts in the app.


def derive_daily_log_id(member_id: UUID, iso_date: str) -> UUID:
    return uuid5(member_id, iso_date)


def derive_copy_id(destination_id: UUID, source_id: UUID) -> UUID:
    return uuid5(destination_id, str(source_id))
