"""Validates one uploaded change without reference to stored data."""

from uuid import UUID

from pydantic import ValidationError

from labkin.error_handling import describe_validation_errors
from labkin.sync.errors import InvalidRecordError
from labkin.sync.payloads import PAYLOAD_SCHEMAS, AnyPayload, ChildPayload, DailyLogPayload, MarkerPayload, RecordType
from labkin.sync.records import PARENT_TYPES, RecordState, derive_daily_log_id
from labkin.sync.schemas import RecordEnvelope


def parse_change(change: object, account_id: UUID) -> RecordState | InvalidRecordError:
    try:
        envelope = RecordEnvelope.model_validate(change)
        payload = None if envelope.payload is None else PAYLOAD_SCHEMAS[envelope.type].model_validate(envelope.payload)
    except ValidationError as error:
        return InvalidRecordError(describe_validation_errors(error.errors()))
    if inconsistency := _find_inconsistency(envelope, payload):
        return InvalidRecordError(inconsistency)
    return RecordState(
        id=envelope.id,
        member_id=envelope.member_id,
        type=envelope.type,
        updated_at=envelope.updated_at,
        payload=None if payload is None else payload.model_dump(mode="json"),
        creator_id=account_id,
        deleted_at=envelope.deleted_at,
        moved_to_member_id=envelope.moved_to_member_id,
        report_id=payload.report_id if isinstance(payload, MarkerPayload) else None,
    )


def _find_inconsistency(envelope: RecordEnvelope, payload: AnyPayload | None) -> str | None:
    is_member = envelope.type is RecordType.MEMBER
    if (envelope.deleted_at is None) == (payload is None):
        return "exactly one of deletedAt and payload must be set"
    if is_member != (envelope.id == envelope.member_id):
        return "memberId must equal id for a member record, and only for one"
    if envelope.moved_to_member_id is not None and not (envelope.type in PARENT_TYPES and payload is None):
        return "movedToMemberId is allowed only on a member's or report's tombstone"
    if payload is not None and payload.id != envelope.id:
        return "payload.id differs from id"
    if isinstance(payload, ChildPayload) and payload.member_id != envelope.member_id:
        return "payload.memberId differs from memberId"
    if isinstance(payload, DailyLogPayload) and payload.id != derive_daily_log_id(payload.member_id, str(payload.date)):
        return "a daily log's id must derive from its memberId and date"
    return None
