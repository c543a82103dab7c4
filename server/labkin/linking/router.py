from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path

from labkin.clock import NowDep, to_epoch_milliseconds
from labkin.linking.codes import generate_invite_code, hash_invite_code
from labkin.linking.invites import get_unlinked_member, lock_invited_member, store_invite
from labkin.linking.joining import link_member
from labkin.linking.preview import build_invite_preview
from labkin.linking.schemas import InvitePreview, InviteRequest, InviteResponse, JoinRequest, JoinResponse
from labkin.linking.unlinking import unlink_member
from labkin.rate_limit import DAY, ClientIpDep, RateLimiterDep
from labkin.settings import SettingsDep
from labkin.sync.dependencies import RecordWriterDep
from labkin.sync.models import LostAccess, Member

router = APIRouter(tags=["linking"])


async def get_invited_member(
    body: JoinRequest,
    writer: RecordWriterDep,
    client_ip: ClientIpDep,
    rate_limiter: RateLimiterDep,
    settings: SettingsDep,
    now: NowDep,
) -> Member:
    code_hash = hash_invite_code(body.code, settings.jwt_secret)
    account_key = str(writer.account_id)
    await rate_limiter.consume_quota(
        "invite_attempts_per_ip", client_ip, limit=settings.invite_attempts_per_ip_per_hour
    )
    await rate_limiter.consume_quota(
        "invite_attempts", account_key, limit=settings.invite_attempts_per_account_per_hour
    )
    # Bounds birth date guesses by someone who has the code and several accounts.
    await rate_limiter.consume_quota(
        "invite_code_attempts", code_hash, limit=settings.invite_attempts_per_code_per_day, window=DAY
    )
    return await lock_invited_member(writer, code_hash, body.birth_date, now)


InvitedMemberDep = Annotated[Member, Depends(get_invited_member)]


@router.post("/invites")
async def create_invite(
    body: InviteRequest, writer: RecordWriterDep, settings: SettingsDep, now: NowDep
) -> InviteResponse:
    """Returns a single-use code that lasts 48 hours and replaces the member's earlier one.

    Errors: 404 `member_not_found`, 409 `member_already_linked`, 409 `cannot_invite_self`.
    """
    code = generate_invite_code()
    invite = await store_invite(writer, body.member_id, hash_invite_code(code, settings.jwt_secret), now)
    return InviteResponse(code=code, expires_at=to_epoch_milliseconds(invite.expires_at))


@router.post("/invites/preview")
async def preview_invite(body: JoinRequest, member: InvitedMemberDep, writer: RecordWriterDep) -> InvitePreview:
    """Returns what the relative needs for consent, and changes nothing.

    Errors: 404 `invite_not_found`, 403 `birth_date_mismatch`, 409 `account_already_linked`, 409 `cannot_invite_self`,
    and 404 `member_not_found` if `ownMemberId` has not synced.
    """
    own_member = get_unlinked_member(writer, body.own_member_id) if body.own_member_id else None
    return await build_invite_preview(writer.session, member, own_member)


@router.post("/invites/accept")
async def accept_invite(body: JoinRequest, member: InvitedMemberDep, writer: RecordWriterDep) -> JoinResponse:
    """Links the caller to the invited member. Idempotent. The errors are those of `POST /invites/preview`."""
    if member.linked_account_id is None:
        own_member = get_unlinked_member(writer, body.own_member_id) if body.own_member_id else None
        await link_member(writer, member, own_member)
    return JoinResponse(member_id=member.id)


@router.delete("/members/{memberId}/link", status_code=204)
async def delete_link(member_id: Annotated[UUID, Path(alias="memberId")], writer: RecordWriterDep) -> None:
    """Unlinks the member, for either account, and revokes its invite. Idempotent. Errors: 404 `member_not_found`."""
    await writer.lock_members()
    if await writer.session.get(LostAccess, (writer.account_id, member_id)) is None:
        await unlink_member(writer, writer.get_member(member_id))
