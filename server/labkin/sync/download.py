"""Reads one page of the records that a phone has not received."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, Executable, Text, Uuid, bindparam, cast, func, or_, select, true
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from labkin.body_limit import MEBIBYTE
from labkin.sync.models import Member, Record
from labkin.sync.payloads import RecordType
from labkin.sync.queries import RECORD_COLUMNS
from labkin.sync.records import RecordState

MAX_PAGE_RECORD_COUNT = 1000
MAX_PAGE_PAYLOAD_BYTES = 2 * MEBIBYTE


@dataclass
class RecordPage:
    records: list[RecordState]
    cursors: dict[UUID, int]
    remaining_count: int


def _build_page_statement() -> Executable:
    """Returns a statement that reads version ranges in order, each with one index scan, until the page is full."""
    ranges = (
        func.unnest(
            bindparam("member_ids", type_=ARRAY(Uuid)),
            bindparam("cursors", type_=ARRAY(BigInteger)),
            bindparam("versions", type_=ARRAY(BigInteger)),
        )
        .table_valued("member_id", "cursor", "version", with_ordinality="range_index")
        .render_derived()
    )
    records = (
        select(*RECORD_COLUMNS)
        .where(
            col(Record.member_id) == ranges.c.member_id,
            col(Record.version) > ranges.c.cursor,
            # A later version could have committed after the account lost access.
            col(Record.version) <= ranges.c.version,
            or_(col(Record.type) != RecordType.CHAT_MESSAGE, col(Record.creator_id) == bindparam("account_id")),
            col(Record.id).not_in(select(func.unnest(bindparam("excluded_ids", type_=ARRAY(Uuid))))),
        )
        .order_by(col(Record.version))
        .limit(MAX_PAGE_RECORD_COUNT)
        .lateral()
    )
    order = (ranges.c.range_index, records.c.version)
    payload_bytes = func.coalesce(func.octet_length(cast(records.c.payload, Text)), 0)
    page_bytes = func.sum(payload_bytes).over(order_by=order, rows=(None, 0))
    page = (
        select(records, ranges.c.range_index, payload_bytes.label("payload_bytes"), page_bytes.label("page_bytes"))
        .select_from(ranges.join(records, true()))
        .order_by(*order)
        .limit(MAX_PAGE_RECORD_COUNT)
        .subquery()
    )
    return (
        select(*(page.c[column.name] for column in RECORD_COLUMNS), page.c.page_bytes)
        .where(page.c.page_bytes - page.c.payload_bytes < MAX_PAGE_PAYLOAD_BYTES)
        .order_by(page.c.range_index, page.c.version)
    )


PAGE_STATEMENT = _build_page_statement()


async def download_page(
    session: AsyncSession,
    account_id: UUID,
    members: dict[UUID, Member],
    cursors: dict[UUID, int],
    excluded_ids: set[UUID],
) -> RecordPage:
    """Returns the records past `cursors`, except `excluded_ids`, which the response already holds."""
    start_cursors = {member.id: _get_start_cursor(member, cursors) for member in members.values()}
    # Tombstones come last, so that a merge's destination has arrived when the phone moves records into it.
    pending_members = sorted(
        (member for member in members.values() if start_cursors[member.id] < member.version),
        key=lambda member: (member.is_deleted, member.id),
    )
    if not pending_members:
        return RecordPage([], start_cursors, remaining_count=0)

    parameters = {
        "account_id": account_id,
        "member_ids": [member.id for member in pending_members],
        "cursors": [start_cursors[member.id] for member in pending_members],
        "versions": [member.version for member in pending_members],
        "excluded_ids": list(excluded_ids),
    }
    connection = await session.connection()
    rows = (await connection.execute(PAGE_STATEMENT, parameters)).all()
    records = [RecordState(*row[:-1]) for row in rows]
    is_full = len(rows) == MAX_PAGE_RECORD_COUNT or (bool(rows) and rows[-1].page_bytes >= MAX_PAGE_PAYLOAD_BYTES)

    end_cursors = dict(start_cursors)
    for member in pending_members:
        if is_full and member.id == records[-1].member_id:
            end_cursors[member.id] = records[-1].version
            break
        end_cursors[member.id] = member.version
    return RecordPage(records, end_cursors, sum(member.version - end_cursors[member.id] for member in pending_members))


def _get_start_cursor(member: Member, cursors: dict[UUID, int]) -> int:
    cursor = cursors.get(member.id, 0)
    # A cursor past the member's version dates from before a database restore.
    return cursor if cursor <= member.version else 0
