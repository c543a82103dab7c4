"""Links an account to an invited member, and merges the account's own profile into it."""

from dataclasses import replace

from sqlmodel import col, delete

from labkin.sync.copying import merge_records
from labkin.sync.models import LostAccess, Member, Record
from labkin.sync.payloads import MAX_DOCTOR_QUESTIONS_LENGTH, MemberPayload
from labkin.sync.queries import select_profile, select_records
from labkin.sync.writer import RecordWriter


def _merge_profiles(invited: MemberPayload, own: MemberPayload) -> MemberPayload:
    """Keeps the invited profile's fields, fills its empty ones from `own`, and joins the questions for the doctor."""
    filled_fields = {name: getattr(own, name) for name, value in invited if value is None}
    # A goal can be off for a medical reason, such as a fluid restriction.
    filled_fields["has_water_goal"] = invited.has_water_goal and own.has_water_goal
    filled_fields["has_steps_goal"] = invited.has_steps_goal and own.has_steps_goal
    questions = invited.doctor_questions.splitlines()
    questions += [line for line in own.doctor_questions.splitlines() if line not in questions]
    doctor_questions = "\n".join(questions)[:MAX_DOCTOR_QUESTIONS_LENGTH]
    return invited.model_copy(update=filled_fields | {"doctor_questions": doctor_questions})


async def link_member(writer: RecordWriter, member: Member, own_member: Member | None) -> None:
    member.linked_account_id = writer.account_id
    await writer.session.exec(
        delete(LostAccess).where(
            col(LostAccess.account_id) == writer.account_id, col(LostAccess.member_id) == member.id
        )
    )
    record, profile = await select_profile(writer.session, member.id)
    if own_member is not None:
        own_record, own_profile = await select_profile(writer.session, own_member.id)
        own_records = await select_records(writer.session, col(Record.member_id) == own_member.id)
        await merge_records(writer, own_records, member.id)
        await writer.save_records([replace(own_record.to_tombstone(writer.now_ms), moved_to_member_id=member.id)])
        merged_profile = _merge_profiles(profile, own_profile)
        if merged_profile != profile:
            record = record.with_payload(merged_profile.model_dump(mode="json"), writer.now_ms)
    # The new version delivers `linkedUserId` to the organizer's phones.
    await writer.save_records([record])
