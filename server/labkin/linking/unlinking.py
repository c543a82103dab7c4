"""Ends a link, and divides the records between the two accounts."""

from dataclasses import replace
from uuid import UUID, uuid4

from sqlmodel import col, delete, update

from labkin.linking.models import Invite
from labkin.sync.copying import derive_copies
from labkin.sync.models import LostAccess, Member, Record
from labkin.sync.payloads import RecordType
from labkin.sync.queries import select_profile, select_records
from labkin.sync.records import RecordState
from labkin.sync.writer import RecordWriter


async def unlink_member(writer: RecordWriter, member: Member) -> None:
    """Revokes the member's invite and link. The organizer keeps the member, and the relative receives a copy."""
    relative_id = member.linked_account_id
    if relative_id is not None:
        stored_records = await select_records(
            writer.session, col(Record.member_id) == member.id, col(Record.deleted_at).is_(None)
        )
        visible_records = [
            record
            for record in stored_records
            if record.type is not RecordType.CHAT_MESSAGE or record.creator_id == relative_id
        ]
        await _copy_member(writer, member, visible_records, relative_id)
        await writer.save_records(
            [
                record.to_tombstone(writer.now_ms)
                for record in visible_records
                if record.type in (RecordType.CHAT_MESSAGE, RecordType.NUDGE)
            ]
        )
        # Deleting the relative's account cascades on `creator_id`, and must not reach the organizer's records.
        await _reassign_records(writer, member, relative_id, creator_id=member.organizer_id)
    await _clear_link(writer, member)


async def unlink_deleted_account(writer: RecordWriter, member: Member) -> None:
    """Ends the link of an account that is being deleted. The shared records that it created become tombstones."""
    records = await select_records(
        writer.session,
        col(Record.member_id) == member.id,
        col(Record.creator_id) == writer.account_id,
        col(Record.deleted_at).is_(None),
    )
    await writer.save_records([record.to_tombstone(writer.now_ms) for record in records])
    await _reassign_records(writer, member, writer.account_id, creator_id=None)
    await _clear_link(writer, member)


async def _copy_member(writer: RecordWriter, member: Member, records: list[RecordState], relative_id: UUID) -> None:
    # The id is random: an earlier copy's tombstone is final, and the organizer must not be able to compute it.
    copy_id = uuid4()
    await writer.create_members([copy_id], organizer_id=relative_id)
    record, profile = await select_profile(writer.session, member.id)
    payload = profile.model_copy(update={"id": copy_id, "relation": "self"}).model_dump(mode="json")
    copies = [replace(record, id=copy_id, member_id=copy_id, payload=payload), *derive_copies(records, copy_id)]
    await writer.save_records([replace(copy, creator_id=relative_id) for copy in copies])
    writer.session.add(LostAccess(account_id=relative_id, member_id=member.id, moved_to_member_id=copy_id))


async def _reassign_records(
    writer: RecordWriter, member: Member, relative_id: UUID, *, creator_id: UUID | None
) -> None:
    """Replaces the relative as the creator of the member's shared records. Chat messages are not shared."""
    await writer.session.exec(
        update(Record)
        .where(
            col(Record.member_id) == member.id,
            col(Record.creator_id) == relative_id,
            col(Record.type) != RecordType.CHAT_MESSAGE,
        )
        .values(creator_id=creator_id)
    )


async def _clear_link(writer: RecordWriter, member: Member) -> None:
    await writer.session.exec(delete(Invite).where(col(Invite.member_id) == member.id))
    if member.linked_account_id is not None:
        member.linked_account_id = None
        record, _ = await select_profile(writer.session, member.id)
        # The new version delivers the cleared `linkedUserId` to the organizer's phones.
        await writer.save_records([record])
