"""The only code that stores records. It holds the row locks that order each member's versions."""

from collections.abc import Collection
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import ARRAY, bindparam, func, or_
from sqlalchemy import select as select_columns
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from labkin.auth.errors import AccountDeletedError
from labkin.auth.models import Account
from labkin.sync.errors import MemberNotFoundError
from labkin.sync.models import Member, Record
from labkin.sync.payloads import RecordType
from labkin.sync.queries import RECORD_COLUMNS, RECORD_TABLE, match_accessible_members, match_any
from labkin.sync.records import RecordState


def build_upsert_statement() -> Insert:
    """Returns a statement that takes one array for each column, and so stores any number of records at once."""
    names = [column.name for column in RECORD_COLUMNS]
    arrays = [bindparam(f"{column.name}_values", type_=ARRAY(column.type, dimensions=1)) for column in RECORD_COLUMNS]
    rows = func.unnest(*arrays).table_valued(*names).render_derived()
    statement = insert(RECORD_TABLE).from_select(names, select_columns(rows))
    return statement.on_conflict_do_update(
        constraint=RECORD_TABLE.primary_key,
        set_={column.name: statement.excluded[column.name] for column in RECORD_COLUMNS if not column.primary_key},
    )


UPSERT_STATEMENT = build_upsert_statement()


@dataclass
class RecordWriter:
    """Writes on behalf of one account, within one transaction. Call `lock_members` first."""

    session: AsyncSession
    account_id: UUID
    now_ms: int
    members: dict[UUID, Member] = field(default_factory=dict)
    # The accounts that can see a record that this transaction stored.
    affected_account_ids: set[UUID] = field(default_factory=set)
    # The device session that receives those records in the response, and so needs no notification.
    up_to_date_session_id: UUID | None = None

    async def lock_members(self, invited_member_id: UUID | None = None) -> None:
        """Locks the account, then its members and `invited_member_id` in id order, which prevents deadlocks."""
        # FOR NO KEY UPDATE, so that another account's transaction can still insert a reference to the row.
        account = await self.session.exec(
            select(Account.id).where(Account.id == self.account_id).with_for_update(key_share=True)
        )
        if account.first() is None:
            raise AccountDeletedError("the account was deleted during the request")
        members = await self.session.exec(
            select(Member)
            .where(or_(match_accessible_members(self.account_id), col(Member.id) == invited_member_id))
            .order_by(col(Member.id))
            .with_for_update(key_share=True)
            .execution_options(populate_existing=True)
        )
        self.members = {member.id: member for member in members}

    def get_member(self, member_id: UUID) -> Member:
        """Returns a member that the account can access and that is not deleted."""
        member = self.members.get(member_id)
        if member is None or member.is_deleted or self.account_id not in member.get_account_ids():
            raise MemberNotFoundError(f"member_id={member_id} is not a member of this account")
        return member

    async def create_members(self, member_ids: Collection[UUID], organizer_id: UUID) -> None:
        """Creates the members whose ids are unused."""
        if not member_ids:
            return
        rows = [Member(id=member_id, organizer_id=organizer_id).model_dump() for member_id in sorted(member_ids)]
        result = await self.session.exec(insert(Member).values(rows).on_conflict_do_nothing().returning(Member))
        self.members |= {member.id: member for member in result.scalars()}

    async def save_records(self, records: Collection[RecordState]) -> None:
        """Assigns each record its member's next version and stores it. A final tombstone erases its children."""
        if not records:
            return
        for record in records:
            member = self.members[record.member_id]
            member.version += 1
            record.version = member.version
            if record.type is RecordType.MEMBER:
                member.is_deleted = record.is_deleted
            is_private = record.type is RecordType.CHAT_MESSAGE
            self.affected_account_ids |= {self.account_id} if is_private else member.get_account_ids()
        await self.session.flush()
        arrays = {
            f"{column.name}_values": [getattr(record, column.name) for record in records] for column in RECORD_COLUMNS
        }
        await self.session.exec(UPSERT_STATEMENT, params=arrays)
        await self._erase_children([record for record in records if record.is_final])

    async def _erase_children(self, tombstones: list[RecordState]) -> None:
        member_ids = [tombstone.id for tombstone in tombstones if tombstone.type is RecordType.MEMBER]
        reports = [tombstone for tombstone in tombstones if tombstone.type is RecordType.REPORT]
        if member_ids:
            await self.session.exec(
                delete(RECORD_TABLE).where(
                    match_any(col(Record.member_id), member_ids), col(Record.type) != RecordType.MEMBER
                )
            )
        if reports:
            await self.session.exec(
                delete(RECORD_TABLE).where(
                    match_any(col(Record.report_id), (report.id for report in reports)),
                    match_any(col(Record.member_id), {report.member_id for report in reports}),
                    col(Record.deleted_at).is_(None),
                )
            )
