from datetime import date
from uuid import UUID

from pydantic import Field

from labkin.schemas import Schema


class InviteRequest(Schema):
    member_id: UUID


class InviteResponse(Schema):
    code: str
    """Ten characters in two groups, such as `7KQ4M-X2H9D`."""
    expires_at: int


class JoinRequest(Schema):
    code: str = Field(max_length=100)
    """Letter case, spaces and punctuation are ignored."""
    birth_date: date
    own_member_id: UUID | None
    """The caller's synced own profile, which merges into the invited member, or null if there is none."""


class InvitePreview(Schema):
    inviter_name: str | None
    inviter_email: str
    member_name: str
    report_count: int
    """The number of the caller's reports that accepting shares."""
    log_count: int


class JoinResponse(Schema):
    member_id: UUID
