"""Stores the changes of one sync request."""

from dataclasses import dataclass, field
from uuid import UUID

from sqlmodel import col

from labkin.linking.unlinking import unlink_member
from labkin.sync.copying import derive_copies, merge_records
from labkin.sync.errors import AccessLostError, IdConflictError, ParentMissingError, RecordError, TooManyMembersError
from labkin.sync.models import Record
from labkin.sync.payloads import RecordType
from labkin.sync.queries import match_any, select_lost_access, select_records
from labkin.sync.records import RecordState
from labkin.sync.resolution import BatchResolver, trace_merge_path
from labkin.sync.schemas import SyncRequest
from labkin.sync.validation import parse_change
from labkin.sync.writer import RecordWriter

# Deleted members count, because each keeps a cursor.
MAX_MEMBER_COUNT = 500
TYPE_ORDER = {record_type: index for index, record_type in enumerate(RecordType)}


@dataclass
class UploadResult:
    # One for each change, in request order.
    outcomes: list[RecordState | RecordError] = field(default_factory=list)
    referenced_member_ids: set[UUID] = field(default_factory=set)
    refused_deletion_ids: set[UUID] = field(default_factory=set)


async def upload_changes(writer: RecordWriter, request: SyncRequest) -> UploadResult:
    outcomes: list[RecordState | RecordError] = [parse_change(change, writer.account_id) for change in request.changes]
    changes = {index: change for index, change in enumerate(outcomes) if isinstance(change, RecordState)}
    if not changes:
        return UploadResult(outcomes)

    await writer.lock_members()
    stored_records = await _select_related_records(writer, list(changes.values()))
    member_errors = await _register_members(writer, list(changes.values()), {record.id for record in stored_records})
    resolver = BatchResolver(writer.account_id, writer.members, stored_records)
    for index, change in sorted(changes.items(), key=lambda item: TYPE_ORDER[item[1].type]):
        if change.member_id in member_errors:
            outcomes[index] = member_errors[change.member_id]
            continue
        try:
            resolver.apply_change(change)
        except RecordError as error:
            outcomes[index] = error
    await _save_accepted_changes(writer, resolver, request.cursors)

    return UploadResult(
        [resolver.get_result(outcome) if isinstance(outcome, RecordState) else outcome for outcome in outcomes],
        {change.member_id for change in changes.values()},
        resolver.refused_deletion_ids,
    )


async def _select_related_records(writer: RecordWriter, changes: list[RecordState]) -> list[RecordState]:
    ids = {change.id for change in changes}
    ids |= {change.report_id for change in changes if change.report_id}
    ids |= {member.id for member in writer.members.values() if member.is_deleted}
    return await select_records(writer.session, match_any(col(Record.id), ids))


async def _register_members(
    writer: RecordWriter, changes: list[RecordState], used_ids: set[UUID]
) -> dict[UUID, RecordError]:
    """Creates the batch's new members, and returns the error for each member under which nothing can be stored."""
    unknown_ids = {change.member_id for change in changes} - writer.members.keys()
    lost_ids = (await select_lost_access(writer.session, writer.account_id, unknown_ids)).keys()
    uploaded_ids = unknown_ids & {change.id for change in changes if change.type is RecordType.MEMBER}
    new_ids = sorted(uploaded_ids - lost_ids - used_ids)
    capacity = max(MAX_MEMBER_COUNT - len(writer.members), 0)
    await writer.create_members(new_ids[:capacity], writer.account_id)

    def create_error(member_id: UUID) -> RecordError:
        if member_id in new_ids[capacity:]:
            return TooManyMembersError(f"the account has reached max_member_count={MAX_MEMBER_COUNT}")
        # A new id remains unknown if another account has claimed it concurrently.
        if member_id in lost_ids or member_id in new_ids:
            return AccessLostError(f"the account cannot access member_id={member_id}")
        if member_id in uploaded_ids:
            return IdConflictError(f"member_id={member_id} belongs to a record of another type")
        return ParentMissingError(f"member_id={member_id} has not been uploaded")

    return {member_id: create_error(member_id) for member_id in unknown_ids - writer.members.keys()}


async def _save_accepted_changes(writer: RecordWriter, resolver: BatchResolver, cursors: dict[UUID, int]) -> None:
    """Stores the changes. A member's tombstone comes last, after its records have been copied wherever they survive."""
    accepted = resolver.accepted.values()
    tombstones = {record.id: record for record in accepted if record.type is RecordType.MEMBER and record.is_deleted}
    await writer.save_records([record for record in accepted if record.member_id not in tombstones])
    latest_records = resolver.stored | resolver.accepted
    for tombstone in tombstones.values():
        member = writer.members[tombstone.id]
        if member.linked_account_id is not None:
            await unlink_member(writer, member)
        merge_path = trace_merge_path(tombstone, latest_records)
        if merge_path and merge_path[-1] in writer.members:
            await _merge_records_after_cursor(writer, tombstone.id, cursors.get(tombstone.id, 0), merge_path)
    await writer.save_records(tombstones.values())


async def _merge_records_after_cursor(
    writer: RecordWriter, member_id: UUID, cursor: int, merge_path: list[UUID]
) -> None:
    """Completes a phone's merge with the records past its `cursor`, which it could not copy itself."""
    records = await select_records(writer.session, col(Record.member_id) == member_id, col(Record.version) > cursor)
    *intermediate_ids, destination_id = merge_path
    for intermediate_id in intermediate_ids:
        records = derive_copies(records, intermediate_id)
    await merge_records(writer, records, destination_id)
