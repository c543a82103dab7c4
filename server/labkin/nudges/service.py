from datetime import datetime, timedelta
from math import ceil

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from labkin.nudges.errors import MemberNotLinkedError, NudgeTooSoonError
from labkin.nudges.models import NudgeCooldown
from labkin.nudges.schemas import NudgeRequest
from labkin.sync.errors import IdConflictError
from labkin.sync.models import Record
from labkin.sync.payloads import NudgePayload, RecordType
from labkin.sync.queries import select_records
from labkin.sync.records import RecordState
from labkin.sync.writer import RecordWriter

COOLDOWN_DURATION = timedelta(hours=1)


async def store_nudge(writer: RecordWriter, request: NudgeRequest, now: datetime) -> RecordState:
    """Stores the nudge as a record of its recipient, or returns the record of an earlier request with the same id."""
    await writer.lock_members()
    member = writer.get_member(request.member_id)
    if member.linked_account_id in (None, writer.account_id):
        raise MemberNotLinkedError(f"member_id={member.id} is not linked to another account")

    if stored_records := await select_records(writer.session, col(Record.id) == request.id):
        stored = stored_records[0]
        if stored.member_id != member.id or stored.type is not RecordType.NUDGE:
            raise IdConflictError("id belongs to another record")
        return stored

    await _start_cooldown(writer.session, request, now)
    record = RecordState(
        id=request.id,
        member_id=member.id,
        type=RecordType.NUDGE,
        updated_at=writer.now_ms,
        payload=NudgePayload(**dict(request), delivered_at=None).model_dump(mode="json"),
        creator_id=writer.account_id,
    )
    await writer.save_records([record])
    return record


async def _start_cooldown(session: AsyncSession, request: NudgeRequest, now: datetime) -> None:
    cooldown = await session.get(NudgeCooldown, (request.member_id, request.kind))
    if cooldown is not None and cooldown.expires_at > now:
        raise NudgeTooSoonError(
            f"member_id={request.member_id} received a nudge of kind={request.kind} within the last hour",
            retry_after_seconds=ceil((cooldown.expires_at - now).total_seconds()),
        )
    await session.merge(
        NudgeCooldown(member_id=request.member_id, kind=request.kind, expires_at=now + COOLDOWN_DURATION)
    )
