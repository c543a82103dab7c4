from datetime import UTC, datetime

import pytest

from labkin.clock import get_now
from tests.support.records import (
    build_chat_message,
    build_edit,
    build_log,
    build_marker,
    build_member,
    build_report,
    build_tombstone,
)
from tests.support.storage import dump_tables


def test_second_phone_receives_every_payload_unchanged(organizer):
    member = build_member()
    report = build_report(member)
    changes = [member, build_log(member), report, build_marker(report), build_chat_message(member)]

    organizer.sync(*changes)

    received = organizer.download_records()
    assert [received[change["id"]]["payload"] for change in changes] == [change["payload"] for change in changes]


@pytest.mark.parametrize(("updated_at", "expected_steps"), [(4999, 1), (5000, 1), (5001, 2)])
def test_only_a_later_timestamp_replaces_the_stored_record(organizer, member, updated_at, expected_steps):
    log = build_log(member)
    organizer.sync(build_edit(log, 5000, steps=1))

    result = organizer.upload_change(build_edit(log, updated_at, steps=2))

    assert result["record"]["payload"]["steps"] == expected_steps


def test_future_timestamp_is_stored_unchanged(organizer, member):
    year_2100 = 4_102_444_800_000

    result = organizer.upload_change(build_edit(member, year_2100))

    assert result["record"]["updatedAt"] == year_2100


def test_repeated_batch_changes_nothing(organizer, member, database):
    report = build_report(member)
    changes = [build_log(member), report, build_marker(report), build_tombstone(build_log(member, 1))]
    first_reply = organizer.sync(*changes)
    expected_tables = dump_tables(database)

    second_reply = organizer.sync(*changes)

    assert second_reply["results"] == first_reply["results"]
    assert dump_tables(database) == expected_tables


def test_two_versions_in_one_batch_are_both_answered_with_the_later(organizer, member):
    log = build_log(member, steps=1)

    reply = organizer.sync(build_edit(log, steps=2), log)

    assert [result["record"]["payload"]["steps"] for result in reply["results"]] == [2, 2]


def test_deleting_one_marker_keeps_an_offline_edit_of_another(organizer, member):
    report = build_report(member)
    ldl, hdl = build_marker(report, name="LDL"), build_marker(report, name="HDL")
    organizer.sync(report, ldl, hdl)

    organizer.sync(build_tombstone(ldl))
    organizer.create_second_phone().sync(build_edit(hdl, value=1.6))

    assert [(marker["name"], marker["value"]) for marker in organizer.download_payloads("marker")] == [("HDL", 1.6)]


def test_children_may_precede_their_parents_in_a_batch(organizer):
    member = build_member()
    report = build_report(member)

    reply = organizer.sync(build_marker(report), report, member)

    assert [result["record"]["type"] for result in reply["results"]] == ["marker", "report", "member"]


def test_reply_carries_the_server_time_in_milliseconds(app, organizer):
    app.dependency_overrides[get_now] = lambda: datetime(2020, 1, 1, 0, 0, 0, 250_000, UTC)

    assert organizer.sync()["serverTime"] == 1_577_836_800_250


def test_reply_carries_the_configured_sync_epoch(organizer, settings):
    settings.sync_epoch = "restored-2027-01-09"

    assert organizer.sync()["syncEpoch"] == "restored-2027-01-09"
