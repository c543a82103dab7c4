import pytest

from tests.support.records import build_chat_message, build_edit, build_log, build_marker, build_report, build_tombstone
from tests.support.storage import dump_tables

END_LINK_ACTIONS = {
    "organizer unlinks": lambda organizer, _relative, member: organizer.unlink_member(member),
    "relative unlinks": lambda _organizer, relative, member: relative.unlink_member(member),
    "organizer deletes the member": lambda organizer, _relative, member: organizer.sync(build_tombstone(member)),
    "organizer deletes their account": lambda organizer, _relative, _member: organizer.delete_account(),
}


@pytest.fixture(autouse=True)
def upload_shared_records(organizer, relative, linked_member):
    report = build_report(linked_member)
    organizer.sync(
        report, build_marker(report, value=6.3), build_chat_message(linked_member, text="from the organizer")
    )
    relative.sync(build_log(linked_member, steps=4321), build_chat_message(linked_member, text="from the relative"))


@pytest.fixture(params=END_LINK_ACTIONS)
def end_link(request, organizer, relative, linked_member):
    return lambda: END_LINK_ACTIONS[request.param](organizer, relative, linked_member)


def test_relative_keeps_the_profile_as_their_own(relative, linked_member, end_link):
    end_link()

    [profile] = relative.download_payloads("member")
    assert profile == linked_member["payload"] | {"id": profile["id"], "relation": "self"}


def test_relative_keeps_both_accounts_reports_and_logs(relative, end_link):
    end_link()

    [report], [marker], [log] = map(relative.download_payloads, ["report", "marker", "dailyLog"])
    assert (marker["reportId"], marker["value"], log["steps"]) == (report["id"], 6.3, 4321)


def test_relative_keeps_only_their_own_chat_messages(relative, end_link):
    end_link()

    assert [message["text"] for message in relative.download_payloads("chatMessage")] == ["from the relative"]


def test_relatives_phone_is_directed_to_the_copy(relative, linked_member, end_link):
    end_link()

    reply = relative.sync()

    [copy_id] = reply["cursors"]
    assert reply["lostAccess"] == [{"memberId": linked_member["id"], "movedToMemberId": copy_id}]


def test_relatives_offline_edits_are_not_stored_under_the_former_member(database, relative, linked_member, end_link):
    end_link()
    expected_tables = dump_tables(database)

    reply = relative.sync(build_edit(linked_member, 9000), build_log(linked_member, 1))

    assert [result["error"]["code"] for result in reply["results"]] == ["access_lost", "access_lost"]
    assert dump_tables(database) == expected_tables


@pytest.mark.parametrize("record_type", ["member", "dailyLog", "report", "marker", "chatMessage"])
def test_organizer_keeps_the_member_as_it_was(organizer, relative, linked_member, record_type):
    expected_payloads = organizer.download_payloads(record_type)

    relative.unlink_member(linked_member)

    assert organizer.download_payloads(record_type) == expected_payloads


def test_organizers_phone_receives_the_cleared_link(organizer, relative, linked_member):
    relative.unlink_member(linked_member)

    organizer.sync()

    assert organizer.records[linked_member["id"]]["linkedUserId"] is None


def test_unlinking_on_both_sides_makes_one_copy(organizer, relative, linked_member):
    responses = [phone.unlink_member(linked_member) for phone in (organizer, relative, organizer)]

    assert [response.status_code for response in responses] == [204, 204, 204]
    assert len(relative.download_payloads("member")) == 1


@pytest.mark.parametrize("record_type", ["member", "dailyLog", "report", "marker", "chatMessage"])
def test_linking_again_duplicates_nothing(organizer, relative, linked_member, record_type):
    relative.unlink_member(linked_member)
    [copy] = relative.download_payloads("member")

    relative.accept_invite(organizer.create_invite(linked_member), copy).raise_for_status()

    assert len(relative.download_payloads(record_type)) == 1


def test_linking_again_keeps_a_correction_made_in_the_copy(organizer, relative, linked_member):
    relative.unlink_member(linked_member)
    [marker] = [record for record in relative.download_records().values() if record["type"] == "marker"]
    relative.sync(build_edit(marker, value=5.3))

    relative.accept_invite(organizer.create_invite(linked_member), {"id": marker["memberId"]})

    assert [payload["value"] for payload in organizer.download_payloads("marker")] == [5.3]


def test_second_unlinking_makes_a_new_copy(organizer, relative, linked_member):
    relative.unlink_member(linked_member)
    [first_copy] = relative.download_payloads("member")
    relative.accept_invite(organizer.create_invite(linked_member), first_copy)

    relative.unlink_member(linked_member)

    [second_copy] = relative.download_payloads("member")
    assert second_copy["id"] not in (first_copy["id"], linked_member["id"])
