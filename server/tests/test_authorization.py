"""Each endpoint, tried with the organizer's ids by an unrelated account and by a relative who has been unlinked."""

from uuid import uuid4

import pytest

from tests.support.records import (
    build_chat_message,
    build_edit,
    build_log,
    build_marker,
    build_member,
    build_report,
    build_tombstone,
    derive_id,
)
from tests.support.responses import get_error

MEMBER_NOT_FOUND = (404, "member_not_found")
PUBLIC_PATH_PREFIXES = ("/health", "/auth/", "/ai/", "/events")


@pytest.fixture(params=["unrelated account", "unlinked relative"])
def other_phone(request, organizer, relative, member):
    if request.param == "unlinked relative":
        relative.accept_invite(organizer.create_invite(member)).raise_for_status()
        organizer.unlink_member(member).raise_for_status()
    relative.sync()
    return relative


@pytest.fixture
def other_member(other_phone):
    other_member = build_member()
    other_phone.sync(other_member)
    return other_member


@pytest.fixture
def records(organizer, member, other_phone):
    """The organizer's records. They must be unchanged after each test."""
    report = build_report(member)
    records = [member, report, build_marker(report), build_log(member), build_chat_message(member)]
    organizer.sync(*records)
    expected_records = organizer.download_records()
    yield records
    assert organizer.download_records() == expected_records


def test_every_private_endpoint_requires_a_token(client, app):
    status_codes = {
        (method, path): client.request(method, path.format(memberId=uuid4()), json={}).status_code
        for path, operations in app.openapi()["paths"].items()
        for method in operations
        if not path.startswith(PUBLIC_PATH_PREFIXES)
    }

    assert set(status_codes.values()) == {401}, status_codes


def test_sync_with_the_members_cursor_reads_nothing(other_phone, member, records):
    other_phone.cursors[member["id"]] = 0

    reply = other_phone.sync()

    assert reply["records"] == []
    assert member["id"] not in reply["cursors"]


@pytest.mark.parametrize(("build_change", "updated_at"), [(build_edit, 1), (build_edit, 9000), (build_tombstone, 9000)])
def test_sync_neither_changes_nor_returns_a_record(other_phone, records, build_change, updated_at):
    reply = other_phone.sync(*(build_change(record, updated_at) for record in records))

    assert {(result["record"], result["error"]["code"]) for result in reply["results"]} == {(None, "access_lost")}


def test_sync_cannot_add_a_record_to_the_member(other_phone, member, records):
    assert other_phone.upload_change(build_report(member))["error"]["code"] == "access_lost"


def test_sync_cannot_claim_a_record_id_under_another_member(other_phone, other_member, records):
    changes = [build_tombstone(record, 9000) | {"memberId": other_member["id"]} for record in records[1:]]

    reply = other_phone.sync(*changes)

    assert {(result["record"], result["error"]["code"]) for result in reply["results"]} == {(None, "id_conflict")}


def test_sync_cannot_merge_records_into_the_member(other_phone, other_member, member, records):
    other_phone.create_second_phone().sync(build_report(other_member))

    reply = other_phone.sync(build_tombstone(other_member, moved_to=member))

    assert reply["records"] == []


def test_sync_cannot_reserve_the_id_of_a_future_log(organizer, other_phone, other_member, member):
    future_log = build_log(member, 100)
    other_phone.sync(build_report(other_member, id=future_log["id"]))

    assert organizer.upload_change(future_log)["record"]["payload"] == future_log["payload"]


def test_member_id_that_another_account_holds_is_directed_to_a_derived_id(unrelated_phone, member):
    reply = unrelated_phone.sync(member)

    expected_id = derive_id(unrelated_phone.account.id, member["id"])
    assert reply["lostAccess"] == [{"memberId": member["id"], "movedToMemberId": expected_id}]


def test_member_cannot_be_invited(other_phone, member, records):
    assert get_error(other_phone.send_request("POST", "/invites", {"memberId": member["id"]})) == MEMBER_NOT_FOUND


@pytest.mark.parametrize("method_name", ["preview_invite", "accept_invite"])
def test_member_cannot_be_offered_as_the_own_profile(other_phone, unrelated_phone, member, records, method_name):
    invited_member = build_member()
    unrelated_phone.sync(invited_member)

    response = getattr(other_phone, method_name)(unrelated_phone.create_invite(invited_member), own_member=member)

    assert get_error(response) == MEMBER_NOT_FOUND


def test_invited_member_cannot_be_offered_as_the_own_profile(organizer, other_phone, member, records):
    assert get_error(other_phone.accept_invite(organizer.create_invite(member), own_member=member)) == MEMBER_NOT_FOUND


@pytest.mark.parametrize("method_name", ["preview_invite", "accept_invite"])
def test_unlinked_relative_cannot_use_their_code_again(organizer, relative, member, method_name):
    code = organizer.create_invite(member)
    relative.accept_invite(code)
    organizer.unlink_member(member)

    assert get_error(getattr(relative, method_name)(code)) == (404, "invite_not_found")


def test_members_link_to_a_third_account_cannot_be_removed(organizer, other_phone, unrelated_phone, member):
    unrelated_phone.accept_invite(organizer.create_invite(member))

    other_phone.unlink_member(member)

    assert organizer.download_records()[member["id"]]["linkedUserId"] == unrelated_phone.account.id


def test_member_cannot_be_nudged(organizer, other_phone, unrelated_phone, member):
    unrelated_phone.accept_invite(organizer.create_invite(member))

    assert get_error(other_phone.send_nudge(member)) == MEMBER_NOT_FOUND


def test_account_deletion_leaves_the_organizers_records(other_phone, records):
    assert other_phone.delete_account().status_code == 204
