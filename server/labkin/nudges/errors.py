from labkin.errors import ApiError


class MemberNotLinkedError(ApiError):
    status_code = 409
    code = "member_not_linked"


class NudgeTooSoonError(ApiError):
    """Not a 429, which a queue would retry and so deliver the duplicate an hour late."""

    status_code = 409
    code = "nudge_too_soon"
