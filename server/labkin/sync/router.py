from uuid import UUID

from fastapi import APIRouter

from labkin.auth.dependencies import ClaimsDep
from labkin.errors import ErrorResponse
from labkin.settings import SettingsDep
from labkin.sync.dependencies import RecordWriterDep
from labkin.sync.download import download_page
from labkin.sync.errors import RecordError
from labkin.sync.models import Member
from labkin.sync.queries import select_lost_access, select_members
from labkin.sync.records import RecordState
from labkin.sync.schemas import ChangeResult, LostAccessEntry, SyncRequest, SyncResponse
from labkin.sync.upload import upload_changes

router = APIRouter(tags=["sync"])


def _build_change_result(outcome: RecordState | RecordError, members: dict[UUID, Member]) -> ChangeResult:
    if isinstance(outcome, RecordError):
        return ChangeResult(record=None, error=ErrorResponse(code=outcome.code, message=outcome.message))
    return ChangeResult(record=outcome.to_schema(members), error=None)


@router.post("/sync")
async def sync_records(
    body: SyncRequest, claims: ClaimsDep, writer: RecordWriterDep, settings: SettingsDep
) -> SyncResponse:
    """Stores the changes by last-write-wins, and returns one page of newer records."""
    writer.up_to_date_session_id = claims.sid
    upload = await upload_changes(writer, body)

    members = await select_members(writer.session, writer.account_id)
    inaccessible_ids = (upload.referenced_member_ids | body.cursors.keys()) - members.keys()
    destination_ids = await select_lost_access(writer.session, writer.account_id, inaccessible_ids)
    # The phone has erased a member whose deletion was refused, so it downloads that member again.
    cursors = body.cursors | dict.fromkeys(upload.refused_deletion_ids, 0)
    result_ids = {outcome.id for outcome in upload.outcomes if isinstance(outcome, RecordState)}
    page = await download_page(writer.session, writer.account_id, members, cursors, result_ids)

    return SyncResponse(
        results=[_build_change_result(outcome, members) for outcome in upload.outcomes],
        records=[record.to_schema(members) for record in page.records],
        cursors=page.cursors,
        has_more=page.remaining_count > 0,
        remaining_count=page.remaining_count,
        lost_access=[
            LostAccessEntry(member_id=member_id, moved_to_member_id=destination_id)
            for member_id, destination_id in destination_ids.items()
        ],
        server_time=writer.now_ms,
        sync_epoch=settings.sync_epoch,
    )
