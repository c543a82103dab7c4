from labkin.schemas import Schema
from labkin.sync.payloads import NudgeKind, RecordId, Timestamp


class NudgeRequest(Schema):
    id: RecordId
    member_id: RecordId
    """The recipient: a member that the caller organizes and another account is linked to."""
    from_member_id: RecordId
    kind: NudgeKind
    created_at: Timestamp
