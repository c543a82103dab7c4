from labkin.errors import ApiError


class InviteNotFoundError(ApiError):
    """The code is unknown, expired, replaced or used."""

    status_code = 404
    code = "invite_not_found"


class BirthDateMismatchError(ApiError):
    status_code = 403
    code = "birth_date_mismatch"


class CannotInviteSelfError(ApiError):
    status_code = 409
    code = "cannot_invite_self"


class MemberAlreadyLinkedError(ApiError):
    status_code = 409
    code = "member_already_linked"


class AccountAlreadyLinkedError(ApiError):
    status_code = 409
    code = "account_already_linked"
