import pytest

from tests.support.records import (
    build_chat_message,
    build_edit,
    build_log,
    build_member,
    build_report,
    build_tombstone,
)


def test_each_account_edits_the_others_records(organizer, relative, linked_member):
    log = build_log(linked_member)
    organizer.sync(log)

    relative.sync(build_edit(log, steps=1234))

    assert [record["payload"]["steps"] for record in organizer.sync()["records"]] == [1234]


def test_neither_account_sees_the_others_other_members(organizer, relative, linked_member):
    organizers_child, relatives_partner = build_member(), build_member()
    organizer.sync(organizers_child)
    relative.sync(relatives_partner)

    assert organizer.download_records().keys() == {linked_member["id"], organizers_child["id"]}
    assert relative.download_records().keys() == {linked_member["id"], relatives_partner["id"]}


def test_each_account_sees_only_its_own_chat_messages(organizer, relative, linked_member):
    organizer.sync(build_chat_message(linked_member, text="from the organizer"))
    relative.sync(build_chat_message(linked_member, text="from the relative"))

    assert [message["text"] for message in organizer.download_payloads("chatMessage")] == ["from the organizer"]
    assert [message["text"] for message in relative.download_payloads("chatMessage")] == ["from the relative"]


@pytest.mark.parametrize("build_change", [build_edit, build_tombstone])
@pytest.mark.parametrize("updated_at", [1, 9000])
def test_write_to_the_other_accounts_chat_message_is_rejected(
    organizer, relative, linked_member, build_change, updated_at
):
    message = build_chat_message(linked_member)
    organizer.sync(message)

    result = relative.upload_change(build_change(message, updated_at))

    assert (result["record"], result["error"]["code"]) == (None, "id_conflict")


def test_moved_report_does_not_reveal_its_private_destination(organizer, relative, linked_member):
    report, destination = build_report(linked_member), build_member()

    organizer.sync(destination, build_tombstone(report, moved_to=destination))

    assert destination["id"] not in str(relative.download_records())


def test_relatives_deletion_of_the_member_is_answered_with_its_records(organizer, relative, linked_member):
    log = build_log(linked_member)
    relative.sync(log)

    reply = relative.sync(build_tombstone(linked_member))

    assert reply["results"][0]["record"]["payload"] == linked_member["payload"]
    assert [record["payload"] for record in reply["records"]] == [log["payload"]]


def test_phone_cannot_set_the_linked_account(organizer, relative, member):
    organizer.sync(build_edit(member) | {"linkedUserId": relative.account.id})

    assert relative.download_records() == {}


def test_relative_can_edit_the_profile_except_its_relation(relative, linked_member):
    result = relative.upload_change(build_edit(linked_member, heightCm=178, relation="self"))

    assert result["record"]["payload"] == linked_member["payload"] | {"heightCm": 178}
