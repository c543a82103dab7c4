from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import BackgroundTasks, Depends

from labkin.auth.dependencies import ClaimsDep
from labkin.clock import NowDep, to_epoch_milliseconds
from labkin.database import SessionDep
from labkin.redis_client import RedisDep
from labkin.settings import SettingsDep
from labkin.sync.notifications import ChangeNotification, publish_change
from labkin.sync.writer import RecordWriter


async def get_record_writer(
    claims: ClaimsDep, session: SessionDep, redis: RedisDep, settings: SettingsDep, now: NowDep, tasks: BackgroundTasks
) -> AsyncIterator[RecordWriter]:
    """Yields the caller's writer, and notifies the affected accounts after the transaction has committed."""
    writer = RecordWriter(session, claims.sub, to_epoch_milliseconds(now))
    yield writer
    if writer.affected_account_ids:
        notification = ChangeNotification(
            account_ids=writer.affected_account_ids, excluded_session_id=writer.up_to_date_session_id
        )
        tasks.add_task(publish_change, redis, settings, notification)


RecordWriterDep = Annotated[RecordWriter, Depends(get_record_writer, scope="function")]
