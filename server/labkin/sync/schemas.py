from typing import Annotated
from uuid import UUID

from pydantic import Field, GetPydanticSchema, TypeAdapter

from labkin.auth.schemas import Token
from labkin.errors import ErrorResponse
from labkin.schemas import Schema
from labkin.sync.payloads import MAX_SAFE_INTEGER, AnyPayload, RecordId, RecordType, Timestamp

MAX_CHANGE_COUNT = 500
MAX_CURSOR_COUNT = 1000


def _document_as(adapter: TypeAdapter[object]) -> GetPydanticSchema:
    """Returns an annotation that publishes the type of `adapter` in OpenAPI without validating against it."""
    return GetPydanticSchema(get_pydantic_json_schema=lambda _schema, handler: handler(adapter.core_schema))


Version = Annotated[int, Field(ge=0, le=MAX_SAFE_INTEGER)]
PayloadJson = dict[str, object]


class RecordEnvelope(Schema):
    type: RecordType
    id: RecordId
    member_id: RecordId
    """For a member record, its own id."""
    updated_at: Timestamp
    deleted_at: Timestamp | None
    remote_version: Version
    """The member's version at which the server stored the record, or 0. Conflicts are decided by `updatedAt`."""
    payload: Annotated[PayloadJson, _document_as(TypeAdapter(AnyPayload))] | None
    """The schema that `type` selects, or null for a tombstone."""
    moved_to_member_id: RecordId | None
    """Set only on the tombstone of a merged member or a moved report."""


class SyncRecord(RecordEnvelope):
    organizer_user_id: UUID | None
    """Set only on a member record that is not deleted."""
    linked_user_id: UUID | None


class SyncRequest(Schema):
    # Each change is validated separately, so that an invalid one does not fail the request.
    changes: list[Annotated[object, _document_as(TypeAdapter(RecordEnvelope))]] = Field(max_length=MAX_CHANGE_COUNT)
    cursors: dict[UUID, Version] = Field(max_length=MAX_CURSOR_COUNT)
    """The last received version by member id. A member without a cursor is downloaded from the start."""


class ChangeResult(Schema):
    """Exactly one field is set."""

    record: SyncRecord | None
    """The stored record, or the tombstone of its member or report."""
    error: ErrorResponse | None
    """`invalid_record`, `id_conflict`, `forbidden`, `too_many_members`, `parent_missing` or `access_lost`."""


class LostAccessEntry(Schema):
    member_id: UUID
    moved_to_member_id: UUID
    """The member to which the phone moves its dirty records and page images before erasing `memberId`."""


class SyncResponse(Schema):
    results: list[ChangeResult]
    """One for each change, in request order."""
    records: list[SyncRecord]
    """Records newer than the request's cursors, except those in `results`."""
    cursors: dict[UUID, int]
    has_more: bool
    remaining_count: int
    """An upper bound of the number of records in later pages."""
    lost_access: list[LostAccessEntry]
    server_time: int
    sync_epoch: str


class LiveAuthentication(Schema):
    """The first message that a client sends on the WebSocket."""

    access_token: Token
