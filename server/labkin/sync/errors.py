from labkin.errors import ApiError


class MemberNotFoundError(ApiError):
    """The member is unknown, deleted or not accessible to the caller."""

    status_code = 404
    code = "member_not_found"


class RecordError(ApiError):
    """Rejects one change. It is reported in that change's result, and the request succeeds."""


class InvalidRecordError(RecordError):
    code = "invalid_record"


class IdConflictError(RecordError):
    status_code = 409
    code = "id_conflict"


class ForbiddenChangeError(RecordError):
    code = "forbidden"


class TooManyMembersError(RecordError):
    code = "too_many_members"


class ParentMissingError(RecordError):
    code = "parent_missing"


class AccessLostError(RecordError):
    code = "access_lost"
