from functools import partial
from uuid import uuid4

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.records import build_change, build_edit, build_tombstone
from tests.support.responses import get_error


@pytest.fixture
def nudge(organizer, linked_member):
    return organizer.send_nudge(linked_member).raise_for_status().json()


def test_nudge_arrives_through_sync(relative, nudge):
    assert relative.sync()["records"] == [nudge]


def test_sender_receives_the_delivery_time(organizer, relative, nudge):
    relative.sync(build_edit(nudge, deliveredAt=5000))

    assert organizer.download_payloads("nudge")[0]["deliveredAt"] == 5000


def test_recipient_can_change_only_the_delivery_time(relative, nudge):
    result = relative.upload_change(build_edit(nudge, kind="checkup"))

    assert result["record"]["payload"] == nudge["payload"]


def test_sender_cannot_set_the_delivery_time(organizer, nudge):
    assert organizer.upload_change(build_edit(nudge, deliveredAt=5000))["error"]["code"] == "forbidden"


def test_sync_cannot_create_a_nudge(organizer, nudge):
    result = organizer.upload_change(build_change("nudge", nudge["payload"] | {"id": str(uuid4())}))

    assert result["record"]["payload"] is None


def test_dismissed_nudge_cannot_be_restored(relative, nudge):
    relative.sync(build_tombstone(nudge))

    result = relative.upload_change(build_edit(nudge, nudge["updatedAt"] + 2))

    assert result["record"]["payload"] is None


def test_repeated_request_returns_the_same_nudge(organizer, linked_member, nudge):
    assert organizer.send_nudge(linked_member, id=nudge["id"]).json() == nudge


def test_id_of_another_record_is_refused(organizer, linked_member):
    assert get_error(organizer.send_nudge(linked_member, id=linked_member["id"])) == (409, "id_conflict")


def test_second_nudge_of_a_kind_within_an_hour_is_refused(organizer, linked_member, nudge):
    assert get_error(organizer.send_nudge(linked_member)) == (409, "nudge_too_soon")


def test_one_of_several_concurrent_nudges_is_stored(organizer, linked_member):
    responses = run_concurrently([partial(organizer.send_nudge, linked_member)] * 4)

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


def test_nudge_of_another_kind_is_accepted(organizer, linked_member, nudge):
    assert organizer.send_nudge(linked_member, kind="checkup").status_code == 200


@pytest.mark.parametrize(("age_minutes", "expected_status_code"), [(58, 409), (60, 200)])
def test_same_kind_is_accepted_after_an_hour(
    database, organizer, linked_member, nudge, age_minutes, expected_status_code
):
    database.execute("UPDATE nudge_cooldown SET expires_at = expires_at - make_interval(mins => %s)", [age_minutes])

    assert organizer.send_nudge(linked_member).status_code == expected_status_code


def test_unlinked_member_cannot_be_nudged(organizer, member):
    assert get_error(organizer.send_nudge(member)) == (409, "member_not_linked")


def test_unlinking_removes_nudges(organizer, relative, linked_member, nudge):
    organizer.unlink_member(linked_member)

    assert organizer.download_payloads("nudge") == relative.download_payloads("nudge") == []
