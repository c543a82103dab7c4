"""Copies records from one member to another, for merging and unlinking."""

from collections.abc import Mapping
from dataclasses import replace
from uuid import UUID

from sqlmodel import col

from labkin.sync.models import Record
from labkin.sync.payloads import RecordType
from labkin.sync.queries import select_records
from labkin.sync.records import RecordState, derive_copy_id, derive_daily_log_id
from labkin.sync.writer import RecordWriter

COPIED_TYPES = (RecordType.DAILY_LOG, RecordType.REPORT, RecordType.MARKER, RecordType.CHAT_MESSAGE)


def derive_copies(
    records: list[RecordState], destination_id: UUID, original_ids: Mapping[tuple[RecordType, UUID], UUID] | None = None
) -> list[RecordState]:
    """Returns a copy under `destination_id` of each log, report, marker and chat message that is not deleted.

    `original_ids` maps a record's type and id to the id that its copy takes in place of a derived one.
    """

    def map_id(record_type: RecordType, source_id: UUID) -> UUID:
        return (original_ids or {}).get((record_type, source_id)) or derive_copy_id(destination_id, source_id)

    copies = []
    for record in records:
        if record.payload is None or record.type not in COPIED_TYPES:
            continue
        if record.type is RecordType.DAILY_LOG:
            copy_id = derive_daily_log_id(destination_id, str(record.payload["date"]))
        else:
            copy_id = map_id(record.type, record.id)
        report_id = map_id(RecordType.REPORT, record.report_id) if record.report_id else None
        payload = record.payload | {"id": str(copy_id), "memberId": str(destination_id)}
        if report_id:
            payload["reportId"] = str(report_id)
        copies.append(replace(record, id=copy_id, member_id=destination_id, report_id=report_id, payload=payload))
    return copies


async def merge_records(writer: RecordWriter, records: list[RecordState], destination_id: UUID) -> None:
    """Copies one member's `records` into a member that has records of its own. The newer record wins a shared id."""
    if not records:
        return
    source_id = records[0].member_id
    destination_records = await select_records(writer.session, col(Record.member_id) == destination_id)
    stored = {record.id: record for record in destination_records}
    # A relative who links again has copies of the destination's own records, which must not be duplicated.
    original_ids = {
        (record.type, derive_copy_id(source_id, record.id)): record.id
        for record in destination_records
        if not record.is_deleted
    }
    deleted_report_ids = {record.id for record in destination_records if record.is_final}
    await writer.save_records(
        [
            copy.inherit_from(stored.get(copy.id))
            for copy in derive_copies(records, destination_id, original_ids)
            if copy.supersedes(stored.get(copy.id)) and copy.report_id not in deleted_report_ids
        ]
    )
