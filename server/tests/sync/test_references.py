"""Changes whose id or parent conflicts with the stored records."""

from tests.support.records import (
    build_edit,
    build_log,
    build_marker,
    build_member,
    build_report,
    build_tombstone,
)


def test_child_of_an_unknown_member_is_rejected(organizer):
    assert organizer.upload_change(build_log(build_member()))["error"]["code"] == "parent_missing"


def test_rejected_child_is_accepted_after_its_member_is_uploaded(organizer):
    member = build_member()
    log = build_log(member)
    organizer.sync(log)

    organizer.sync(member)

    assert organizer.upload_change(log)["error"] is None


def test_marker_cannot_belong_to_another_members_report(organizer, member):
    other_member = build_member()
    report = build_report(other_member)
    organizer.sync(other_member, report)

    result = organizer.upload_change(build_marker(report, memberId=member["id"]))

    assert result["error"]["code"] == "parent_missing"


def test_record_cannot_change_its_member(organizer, member):
    other_member, report = build_member(), build_report(member)
    organizer.sync(other_member, report)

    result = organizer.upload_change(build_edit(build_report(other_member, id=report["id"])))

    assert result["error"]["code"] == "id_conflict"


def test_marker_cannot_change_its_report(organizer, member):
    report, other_report = build_report(member), build_report(member)
    marker = build_marker(report)
    organizer.sync(report, other_report, marker)

    result = organizer.upload_change(build_edit(marker, reportId=other_report["id"]))

    assert result["error"]["code"] == "id_conflict"


def test_record_cannot_change_its_type(organizer, member):
    report = build_report(member)
    organizer.sync(report)

    result = organizer.upload_change(build_tombstone(report) | {"type": "marker"})

    assert result["error"]["code"] == "id_conflict"


def test_member_cannot_take_the_id_of_another_record(organizer, member):
    report = build_report(member)
    organizer.sync(report)

    reply = organizer.sync(build_member(id=report["id"]))

    assert reply["results"][0]["error"]["code"] == "id_conflict"
    assert reply["cursors"].keys() == {member["id"]}
