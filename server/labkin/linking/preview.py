"""Describes an invite to the relative before they accept it."""

from uuid import UUID

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from labkin.auth.models import Account
from labkin.linking.schemas import InvitePreview
from labkin.sync.models import Member, Record
from labkin.sync.payloads import MemberPayload, RecordType
from labkin.sync.queries import select_members, select_profile, select_profiles


async def _find_own_name(session: AsyncSession, account_id: UUID) -> str | None:
    """Returns the name on the account's own profile: its linked member, or else the one with the relation `self`."""
    members = await select_members(session, account_id)
    profiles = [MemberPayload.model_validate(record.payload) for record in await select_profiles(session, members)]
    linked_names = [profile.name for profile in profiles if members[profile.id].linked_account_id == account_id]
    self_names = [profile.name for profile in profiles if profile.relation == "self"]
    return next(iter(linked_names + self_names), None)


async def build_invite_preview(session: AsyncSession, member: Member, own_member: Member | None) -> InvitePreview:
    organizer = await session.get_one(Account, member.organizer_id)
    _, profile = await select_profile(session, member.id)
    record_counts = await _count_records_by_type(session, own_member.id) if own_member else {}
    return InvitePreview(
        inviter_name=await _find_own_name(session, organizer.id),
        inviter_email=organizer.email,
        member_name=profile.name,
        report_count=record_counts.get(RecordType.REPORT, 0),
        log_count=record_counts.get(RecordType.DAILY_LOG, 0),
    )


async def _count_records_by_type(session: AsyncSession, member_id: UUID) -> dict[RecordType, int]:
    rows = await session.exec(
        select(Record.type, func.count())
        .where(Record.member_id == member_id, col(Record.deleted_at).is_(None))
        .group_by(col(Record.type))
    )
    return {RecordType(record_type): record_count for record_type, record_count in rows}
