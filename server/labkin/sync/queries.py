"""Reads of members and records. Each function runs a fixed number of statements, whatever its input size."""

from collections.abc import Iterable
from dataclasses import fields
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, SQLColumnExpression, Uuid, any_, literal, or_
from sqlalchemy import select as select_columns
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from labkin.sync.models import LostAccess, Member, Record
from labkin.sync.payloads import MemberPayload
from labkin.sync.records import RecordState, derive_copy_id

RECORD_TABLE = Record.metadata.tables["record"]
RECORD_COLUMNS = [RECORD_TABLE.columns[field.name] for field in fields(RecordState)]


def match_any(column: SQLColumnExpression[UUID | None], ids: Iterable[UUID]) -> ColumnElement[bool]:
    """Binds `ids` as one array parameter, so that the statement's text does not depend on their count."""
    return column == any_(literal(list(ids), ARRAY(Uuid)))


def match_accessible_members(account_id: UUID) -> ColumnElement[bool]:
    return or_(col(Member.organizer_id) == account_id, col(Member.linked_account_id) == account_id)


async def select_members(session: AsyncSession, account_id: UUID) -> dict[UUID, Member]:
    """Returns the members that the account can access, deleted ones included, by id."""
    members = await session.exec(select(Member).where(match_accessible_members(account_id)))
    return {member.id: member for member in members}


async def select_records(session: AsyncSession, *conditions: ColumnElement[bool]) -> list[RecordState]:
    connection = await session.connection()
    return [RecordState(*row) for row in await connection.execute(select_columns(*RECORD_COLUMNS).where(*conditions))]


async def select_profiles(session: AsyncSession, member_ids: Iterable[UUID]) -> list[RecordState]:
    """Returns the member records of `member_ids` that are not deleted."""
    return await select_records(
        session,
        match_any(col(Record.id), member_ids),
        col(Record.member_id) == Record.id,
        col(Record.deleted_at).is_(None),
    )


async def select_profile(session: AsyncSession, member_id: UUID) -> tuple[RecordState, MemberPayload]:
    """Returns the record of a member that is not deleted, and its parsed payload."""
    [record] = await select_profiles(session, [member_id])
    return record, MemberPayload.model_validate(record.payload)


async def select_lost_access(session: AsyncSession, account_id: UUID, member_ids: set[UUID]) -> dict[UUID, UUID]:
    """Returns the replacement id for each of the inaccessible `member_ids` that the account cannot use.

    An id that the server does not know is omitted: after a database restore, the phone holds the only copy.
    """
    if not member_ids:
        return {}
    # Two accounts hold the same member id when both phones restored one backup before signing in.
    taken_ids = await session.exec(select(Member.id).where(match_any(col(Member.id), member_ids)))
    destination_ids = {member_id: derive_copy_id(account_id, member_id) for member_id in taken_ids}
    entries = await session.exec(
        select(LostAccess).where(LostAccess.account_id == account_id, match_any(col(LostAccess.member_id), member_ids))
    )
    return destination_ids | {entry.member_id: entry.moved_to_member_id for entry in entries}
