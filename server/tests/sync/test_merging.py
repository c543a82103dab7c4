from uuid import UUID

import pytest

from labkin.sync.records import derive_copy_id, derive_daily_log_id
from tests.support.records import (
    build_edit,
    build_log,
    build_marker,
    build_member,
    build_report,
    build_tombstone,
    derive_id,
)

MEMBER_ID = UUID("11111111-1111-4111-8111-111111111111")


@pytest.fixture
def destination(organizer):
    destination = build_member(name="Father")
    organizer.sync(destination)
    return destination


def test_daily_log_id_equals_the_one_that_the_app_derives():
    assert derive_daily_log_id(MEMBER_ID, "2027-01-09") == UUID("097e6a62-7225-5615-b26e-be94a3f35eaa")


def test_copy_id_equals_the_one_that_the_app_derives():
    source_id = UUID("22222222-2222-4222-8222-222222222222")

    assert derive_copy_id(MEMBER_ID, source_id) == UUID("61396d92-7faa-5629-b99c-b073e1e76122")


def test_merge_keeps_a_report_that_the_merging_phone_had_not_downloaded(organizer, member, destination):
    report = build_report(member)
    marker = build_marker(report)
    organizer.create_second_phone().sync(report, marker)

    reply = organizer.sync(build_tombstone(member, moved_to=destination))

    report_id, marker_id = (derive_id(destination["id"], record["id"]) for record in (report, marker))
    assert {record["id"]: record["payload"] for record in reply["records"]} == {
        report_id: report["payload"] | {"id": report_id, "memberId": destination["id"]},
        marker_id: marker["payload"] | {"id": marker_id, "memberId": destination["id"], "reportId": report_id},
    }


def test_merge_does_not_restore_a_report_that_the_phone_deleted_before_merging(organizer, member, destination):
    organizer.sync(build_report(member))

    organizer.sync(build_tombstone(member, moved_to=destination))

    assert organizer.download_payloads("report") == []


def test_merge_keeps_the_newer_log_of_a_shared_date(organizer, member, destination):
    organizer.sync(build_edit(build_log(destination), 3000, steps=3))
    organizer.create_second_phone().sync(build_edit(build_log(member), 2000, steps=2))

    organizer.sync(build_tombstone(member, moved_to=destination))

    assert [log["steps"] for log in organizer.download_payloads("dailyLog")] == [3]


def test_consecutive_merges_move_records_to_the_last_destination(organizer, member, destination):
    report, intermediate = build_report(member), build_member()
    organizer.create_second_phone().sync(report)

    organizer.sync(build_tombstone(member, moved_to=intermediate), build_tombstone(intermediate, moved_to=destination))

    expected_id = derive_id(destination["id"], derive_id(intermediate["id"], report["id"]))
    assert [payload["id"] for payload in organizer.download_payloads("report")] == [expected_id]


def test_merges_in_opposite_directions_leave_one_member(organizer, member, destination):
    organizer.create_second_phone().sync(build_tombstone(member, moved_to=destination))

    organizer.sync(build_tombstone(destination, moved_to=member))

    assert organizer.download_payloads("member") == [destination["payload"]]


def test_refused_merge_into_a_deleted_member_sends_the_sources_records_again(organizer, member, destination):
    log = build_log(member)
    organizer.sync(log)
    organizer.create_second_phone().sync(build_tombstone(destination))

    reply = organizer.sync(build_tombstone(member, moved_to=destination))

    assert reply["results"][0]["record"]["payload"] == member["payload"]
    assert log["payload"] in [record["payload"] for record in reply["records"]]
