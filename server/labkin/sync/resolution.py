"""Decides, in memory, which changes of a batch replace stored records."""

from collections.abc import Iterable
from dataclasses import replace
from uuid import UUID

from labkin.sync.errors import ForbiddenChangeError, IdConflictError, ParentMissingError
from labkin.sync.models import Member
from labkin.sync.payloads import RecordType
from labkin.sync.records import RecordKey, RecordState


def _has_verified_id(record: RecordState) -> bool:
    """Whether validation has proved that the record's id derives from its member."""
    return record.type is RecordType.DAILY_LOG and not record.is_deleted


def trace_merge_path(tombstone: RecordState, records: dict[RecordKey, RecordState]) -> list[UUID]:
    """Returns the members that a deleted member's records move to in turn, or [] for a deletion or a cycle."""
    path: list[UUID] = []
    current: RecordState | None = tombstone
    while current is not None and current.is_deleted:
        destination_id = current.moved_to_member_id
        if destination_id is None or destination_id == tombstone.id or destination_id in path:
            return []
        path.append(destination_id)
        current = records.get((destination_id, destination_id))
    return path


def _preserve_relation(change: RecordState, current: RecordState | None) -> RecordState:
    """Returns a linked relative's edit of the profile with the stored relation, which is relative to the organizer."""
    if change.payload is None or current is None or current.payload is None:
        return change
    return replace(change, payload=change.payload | {"relation": current.payload["relation"]})


class BatchResolver:
    """`stored_records` holds every record, of any member, with the id of a change or of one of its parents."""

    def __init__(self, account_id: UUID, members: dict[UUID, Member], stored_records: Iterable[RecordState]) -> None:
        self.account_id = account_id
        self.members = members
        self.stored = {record.key: record for record in stored_records}
        self.accepted: dict[RecordKey, RecordState] = {}
        # Members that the phone has erased but must keep.
        self.refused_deletion_ids: set[UUID] = set()
        self.used_ids = {record.id for record in self.stored.values()}
        self.verified_keys = {record.id: record.key for record in self.stored.values() if _has_verified_id(record)}

    def apply_change(self, change: RecordState) -> None:
        """Accepts, ignores or rejects a change under an accessible member. Apply parents before their children."""
        if self._find_parent_tombstone(change):
            return
        current = self._get_record(change.key)
        self._check_identity(change, current)
        self._check_report(change)
        if change.type is RecordType.NUDGE and not change.is_deleted:
            change = self._restrict_nudge(change, current)
        if change.type is RecordType.MEMBER and self.members[change.id].organizer_id != self.account_id:
            change = _preserve_relation(change, current)
        if not change.supersedes(current):
            return
        if change.type is RecordType.MEMBER and change.is_deleted and not self._can_delete_member(change):
            self.refused_deletion_ids.add(change.id)
            return
        self.accepted[change.key] = change.inherit_from(current)
        self.used_ids.add(change.id)

    def get_result(self, change: RecordState) -> RecordState:
        """Returns the record that answers a change that was not rejected."""
        return self._find_parent_tombstone(change) or self.accepted.get(change.key) or self.stored[change.key]

    def _get_record(self, key: RecordKey) -> RecordState | None:
        record = self.accepted.get(key) or self.stored.get(key)
        is_erased = record is not None and record.type is RecordType.MARKER and self._find_parent_tombstone(record)
        return None if is_erased else record

    def _find_parent_tombstone(self, record: RecordState) -> RecordState | None:
        # A marker's tombstone is independent of its report, because an uploaded tombstone does not name one.
        report_id = None if record.is_deleted else record.report_id
        for parent_id in filter(None, (record.member_id, report_id)):
            key = (record.member_id, parent_id)
            parent = self.accepted.get(key) or self.stored.get(key)
            if parent is not None and parent.is_final:
                return parent
        return None

    def _check_identity(self, change: RecordState, current: RecordState | None) -> None:
        # Anyone who has seen a member's id can compute its future log ids, so a verified id has precedence.
        is_used_elsewhere = current is None and change.key not in self.stored and change.id in self.used_ids
        is_verified_elsewhere = self.verified_keys.get(change.id, change.key) != change.key
        if is_verified_elsewhere or (is_used_elsewhere and not _has_verified_id(change)):
            raise IdConflictError("id belongs to a record of another member")
        if current is None:
            return
        if current.type is not change.type:
            raise IdConflictError("id belongs to a record of another type")
        if current.type is RecordType.CHAT_MESSAGE and current.creator_id != self.account_id:
            raise IdConflictError("id belongs to a record of another account")
        if current.report_id and change.report_id and current.report_id != change.report_id:
            raise IdConflictError("id belongs to a marker of another report")

    def _check_report(self, change: RecordState) -> None:
        if change.report_id is None:
            return
        report = self._get_record((change.member_id, change.report_id))
        if report is None or report.type is not RecordType.REPORT:
            raise ParentMissingError(f"report_id={change.report_id} is not a report of member_id={change.member_id}")

    def _restrict_nudge(self, change: RecordState, current: RecordState | None) -> RecordState:
        """Sync only reports a nudge's delivery. `POST /nudges` creates it, so an unknown nudge is discarded."""
        if current is None:
            return change.to_tombstone(change.updated_at)
        if current.payload is None or change.payload is None or not change.supersedes(current):
            return current
        if self.members[change.member_id].linked_account_id != self.account_id:
            raise ForbiddenChangeError("only the recipient can update a nudge")
        return replace(change, payload=current.payload | {"deliveredAt": change.payload["deliveredAt"]})

    def _can_delete_member(self, tombstone: RecordState) -> bool:
        if self.members[tombstone.id].organizer_id != self.account_id:
            return False
        if tombstone.moved_to_member_id is None or tombstone.key not in self.stored:
            return True
        # If another phone has deleted the destination, or merged in the opposite direction, both members would be lost.
        return bool(trace_merge_path(tombstone, self.stored))
