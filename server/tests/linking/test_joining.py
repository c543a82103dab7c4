import pytest

from tests.support.records import (
    build_chat_message,
    build_edit,
    build_log,
    build_marker,
    build_member,
    build_report,
    derive_id,
)


@pytest.fixture
def own_member(relative):
    own_member = build_member(name="Robert", relation="self")
    relative.sync(own_member)
    return own_member


@pytest.fixture
def join_family(organizer, relative, member, own_member):
    code = organizer.create_invite(member)
    return lambda: relative.accept_invite(code, own_member).raise_for_status()


def test_organizers_phone_receives_the_linked_account_id(organizer, relative, join_family):
    join_family()

    [record] = organizer.sync()["records"]
    assert (record["organizerUserId"], record["linkedUserId"]) == (organizer.account.id, relative.account.id)


def test_acceptance_whose_response_was_lost_can_be_repeated(member, join_family):
    join_family()

    assert join_family().json() == {"memberId": member["id"]}


def test_own_reports_merge_into_the_member(organizer, relative, member, own_member, join_family):
    report = build_report(own_member)
    relative.sync(report, build_marker(report, value=6.3))

    join_family()

    [marker] = organizer.download_payloads("marker")
    assert (marker["reportId"], marker["value"]) == (derive_id(member["id"], report["id"]), 6.3)


def test_newer_log_wins_on_a_shared_date(organizer, relative, member, own_member, join_family):
    organizer.sync(build_edit(build_log(member, 0), 3000, steps=1), build_edit(build_log(member, 1), 2000, steps=2))
    relative.sync(
        build_edit(build_log(own_member, 0), 2000, steps=3), build_edit(build_log(own_member, 1), 3000, steps=4)
    )

    join_family()

    assert sorted(log["steps"] for log in organizer.download_payloads("dailyLog")) == [1, 4]


def test_own_profile_becomes_a_tombstone_that_names_the_member(relative, member, own_member, join_family):
    join_family()

    tombstone = relative.sync()["records"][-1]
    assert (tombstone["id"], tombstone["movedToMemberId"]) == (own_member["id"], member["id"])


def test_own_profile_fills_only_the_members_empty_fields(organizer, relative, member, own_member, join_family):
    relative.sync(build_edit(own_member, heightCm=178))

    join_family()

    assert organizer.download_payloads("member") == [member["payload"] | {"heightCm": 178}]


def test_goal_that_the_relative_turned_off_stays_off(organizer, relative, own_member, join_family):
    relative.sync(build_edit(own_member, hasWaterGoal=False))

    join_family()

    assert organizer.download_payloads("member")[0]["hasWaterGoal"] is False


def test_both_profiles_questions_for_the_doctor_are_kept(organizer, relative, member, own_member, join_family):
    organizer.sync(build_edit(member, doctorQuestions="Statin?\nDiet?"))
    relative.sync(build_edit(own_member, doctorQuestions="Diet?\nKnee pain"))

    join_family()

    assert organizer.download_payloads("member")[0]["doctorQuestions"] == "Statin?\nDiet?\nKnee pain"


def test_merged_chat_messages_stay_private(organizer, relative, member, own_member, join_family):
    relative.sync(build_chat_message(own_member))

    join_family()

    assert [message["memberId"] for message in relative.download_payloads("chatMessage")] == [member["id"]]
    assert organizer.download_payloads("chatMessage") == []
