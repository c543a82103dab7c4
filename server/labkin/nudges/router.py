from fastapi import APIRouter

from labkin.clock import NowDep
from labkin.nudges.schemas import NudgeRequest
from labkin.nudges.service import store_nudge
from labkin.sync.dependencies import RecordWriterDep
from labkin.sync.schemas import SyncRecord

router = APIRouter(tags=["nudges"])


@router.post("/nudges")
async def send_nudge(body: NudgeRequest, writer: RecordWriterDep, now: NowDep) -> SyncRecord:
    """Stores a nudge, which reaches the linked account through sync. Idempotent on `id`.

    Errors: 404 `member_not_found`, 409 `member_not_linked`, 409 `nudge_too_soon`.
    """
    record = await store_nudge(writer, body, now)
    return record.to_schema(writer.members)
