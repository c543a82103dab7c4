"""The only code that stores records. It holds the row locks that order each member's versions."""

from collections.abc import Collection
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import or_
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from labkin.auth.errors import AccountDeletedError
from labkin.auth.models import Account
from labkin.sync.bulk_upsert import BulkUpsert
from labkin.sync.errors import MemberNotFoundError
from labkin.sync.models import Member, Record
from labkin.sync.payloads import RecordType
from labkin.sync.queries import RECORD_TABLE, match_accessible_members, match_any
from labkin.sync.records import RecordState

MEMBER_UPSERT = BulkUpsert(Member.metadata.tables["member"])
RECORD_UPSERT = BulkUpsert(RECORD_TABLE)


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
        )
        self._add_members(members.all())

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
        self._add_members(result.scalars().all())

    async def save_records(self, records: Collection[RecordState]) -> None:
        """Stores the records with new versions, and their members. A final tombstone erases its children."""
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
        changed_member_ids = {record.member_id for record in records}
        await MEMBER_UPSERT.execute(self.session, [self.members[member_id] for member_id in changed_member_ids])
        await RECORD_UPSERT.execute(self.session, records)
        await self._erase_children([record for record in records if record.is_final])

    def _add_members(self, members: Collection[Member]) -> None:
        for member in members:
            # `save_records` stores all changed members in one statement, where the session would issue one for each.
            self.session.expunge(member)
            self.members[member.id] = member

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
