"""Stores invites and validates their codes."""

from datetime import date, datetime, timedelta
from uuid import UUID

from sqlmodel import select

from labkin.linking.errors import (
    AccountAlreadyLinkedError,
    BirthDateMismatchError,
    CannotInviteSelfError,
    InviteNotFoundError,
    MemberAlreadyLinkedError,
)
from labkin.linking.models import Invite
from labkin.sync.models import Member
from labkin.sync.queries import select_profile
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
