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


def test_member_tombstone_erases_all_its_records(organizer, member, database):
    report = build_report(member)
    organizer.sync(build_log(member), report, build_marker(report), build_chat_message(member))

    organizer.sync(build_tombstone(member))

    assert database.execute("SELECT id::text, payload FROM record").fetchall() == [(member["id"], None)]


def test_report_tombstone_erases_only_its_own_markers(organizer, member):
    deleted_report, kept_report = build_report(member), build_report(member)
    kept_marker = build_marker(kept_report)
    organizer.sync(deleted_report, kept_report, build_marker(deleted_report), kept_marker)

    organizer.sync(build_tombstone(deleted_report))

    assert organizer.download_payloads("marker") == [kept_marker["payload"]]


def test_member_tombstone_wins_over_a_later_edit(organizer, member):
    organizer.sync(build_edit(member, 9000))

    result = organizer.upload_change(build_tombstone(member, 2000))

    assert result["record"]["deletedAt"] == 2000


def test_deleted_report_cannot_be_restored_by_a_later_edit(organizer, member):
    report = build_report(member)
    organizer.sync(report, build_tombstone(report, 2000))

    result = organizer.upload_change(build_edit(report, 9000))

    assert result["record"]["deletedAt"] == 2000


def test_write_under_a_deleted_member_is_answered_with_its_tombstone(organizer, member, database):
    tombstone = organizer.upload_change(build_tombstone(member))["record"]
    expected_tables = dump_tables(database)

    result = organizer.upload_change(build_log(member))

    assert result["record"] == tombstone
    assert dump_tables(database) == expected_tables


def test_marker_under_a_deleted_report_is_answered_with_its_tombstone(organizer, member):
    report = build_report(member)
    organizer.sync(report)
    tombstone = organizer.upload_change(build_tombstone(report))["record"]

    assert organizer.upload_change(build_marker(report))["record"] == tombstone


def test_children_in_the_batch_of_their_parents_tombstone_are_not_stored(organizer, member):
    report = build_report(member)

    organizer.sync(report, build_marker(report), build_tombstone(report))

    assert organizer.download_records().keys() == {member["id"], report["id"]}


def test_marker_tombstone_is_accepted_in_the_batch_of_its_reports_tombstone(organizer, member):
    report = build_report(member)
    marker = build_marker(report)
    organizer.sync(report, marker)

    reply = organizer.sync(build_tombstone(marker), build_tombstone(report))

    assert [result["error"] for result in reply["results"]] == [None, None]


def test_tombstone_of_an_unknown_member_blocks_its_later_upload(organizer):
    member = build_member()
    organizer.sync(build_tombstone(member))

    organizer.create_second_phone().sync(build_edit(member, 9000), build_log(member))

    assert [record["payload"] for record in organizer.download_records().values()] == [None]


def test_tombstone_of_an_unknown_report_blocks_its_later_upload(organizer, member):
    report = build_report(member)
    organizer.sync(build_tombstone(report))

    organizer.create_second_phone().sync(build_edit(report, 9000))

    assert organizer.download_payloads("report") == []


def test_log_written_after_its_deletion_replaces_the_tombstone(organizer, member):
    log = build_log(member)
    organizer.sync(build_tombstone(log, 2000))

    result = organizer.upload_change(build_edit(log, 2001))

    assert result["record"]["payload"] == log["payload"]


def test_log_written_before_its_deletion_stays_deleted(organizer, member):
    log = build_log(member)
    organizer.sync(build_tombstone(log, 2000))

    result = organizer.upload_change(build_edit(log, 1999))

    assert result["record"]["deletedAt"] == 2000


def test_moved_reports_tombstone_names_its_destination(organizer, member):
    report, destination = build_report(member), build_member()
    organizer.sync(report, destination)

    organizer.sync(build_tombstone(report, moved_to=destination))

    assert organizer.download_records()[report["id"]]["movedToMemberId"] == destination["id"]
