"""Creates, previews and accepts invites."""

from datetime import date, datetime, timedelta
from uuid import UUID

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from labkin.auth.models import Account
from labkin.linking.errors import (
    AccountAlreadyLinkedError,
    BirthDateMismatchError,
    CannotInviteSelfError,
    InviteNotFoundError,
    MemberAlreadyLinkedError,
)
from labkin.linking.models import Invite
from labkin.linking.schemas import InvitePreview
from labkin.sync.models import Member, Record
from labkin.sync.payloads import MemberPayload, RecordType
from labkin.sync.queries import select_members, select_profile, select_profiles
from labkin.sync.writer import RecordWriter

INVITE_LIFETIME = timedelta(hours=48)


async def store_invite(writer: RecordWriter, member_id: UUID, code_hash: str, now: datetime) -> Invite:
    """Replaces the member's earlier invite."""
    await writer.lock_members()
    member = get_unlinked_member(writer, member_id)
    _, profile = await select_profile(writer.session, member.id)
    if profile.relation == "self":
        raise CannotInviteSelfError(f"member_id={member_id} is the caller's own profile")
    return await writer.session.merge(
        Invite(member_id=member_id, code_hash=code_hash, expires_at=now + INVITE_LIFETIME)
    )


def get_unlinked_member(writer: RecordWriter, member_id: UUID) -> Member:
    """Returns a member that only the caller can access."""
    member = writer.get_member(member_id)
    if member.linked_account_id is not None:
        raise MemberAlreadyLinkedError(f"member_id={member_id} is already linked")
    return member


async def lock_invited_member(writer: RecordWriter, code_hash: str, birth_date: date, now: datetime) -> Member:
    """Returns the member that the caller may join, or has joined, with this code."""
    query = select(Invite.member_id).where(Invite.code_hash == code_hash, Invite.expires_at > now)
    await writer.lock_members(invited_member_id=(await writer.session.exec(query)).first())
    # The invite can be revoked while this transaction waits for the lock.
    member_id = (await writer.session.exec(query)).first()
    member = writer.members.get(member_id) if member_id else None
    if member is None or member.is_deleted or member.linked_account_id not in (None, writer.account_id):
        raise InviteNotFoundError("code is unknown, expired or used")
    if member.organizer_id == writer.account_id:
        raise CannotInviteSelfError("the caller created this invite")
    if any(other.linked_account_id == writer.account_id for other in writer.members.values() if other is not member):
        raise AccountAlreadyLinkedError("the account is linked to another member")
    _, profile = await select_profile(writer.session, member.id)
    if profile.birth_date != birth_date:
        raise BirthDateMismatchError("birthDate differs from the invited member's")
    return member


async def find_own_name(session: AsyncSession, account_id: UUID) -> str | None:
    """Returns the name on the account's own profile: its linked member, or else the one with the relation `self`."""
    members = await select_members(session, account_id)
    profiles = [MemberPayload.model_validate(record.payload) for record in await select_profiles(session, members)]
    linked_names = [profile.name for profile in profiles if members[profile.id].linked_account_id == account_id]
    self_names = [profile.name for profile in profiles if profile.relation == "self"]
    return next(iter(linked_names + self_names), None)


async def build_invite_preview(session: AsyncSession, member: Member, own_member: Member | None) -> InvitePreview:
    organizer = await session.get_one(Account, member.organizer_id)
    _, profile = await select_profile(session, member.id)
    record_counts = await count_records_by_type(session, own_member.id) if own_member else {}
    return InvitePreview(
        inviter_name=await find_own_name(session, organizer.id),
        inviter_email=organizer.email,
        member_name=profile.name,
        report_count=record_counts.get(RecordType.REPORT, 0),
        log_count=record_counts.get(RecordType.DAILY_LOG, 0),
    )


async def count_records_by_type(session: AsyncSession, member_id: UUID) -> dict[RecordType, int]:
    rows = await session.exec(
        select(Record.type, func.count())
        .where(Record.member_id == member_id, col(Record.deleted_at).is_(None))
        .group_by(col(Record.type))
    )
    return {RecordType(record_type): record_count for record_type, record_count in rows}
