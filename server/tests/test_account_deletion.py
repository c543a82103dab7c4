from functools import partial

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.mail import sign_in
from tests.support.phone import Phone
from tests.support.records import (
    build_chat_message,
    build_edit,
    build_log,
    build_marker,
    build_member,
    build_report,
    build_tombstone,
)
from tests.support.responses import get_error
from tests.support.storage import dump_redis, dump_tables

ACCOUNT_DELETED = (401, "account_deleted")


def upload_every_record_type(phone, member, day_index, label):
    report = build_report(member)
    phone.sync(
        report,
        build_marker(report, name=label),
        build_log(member, day_index),
        build_chat_message(member, text=label),
        build_tombstone(build_chat_message(member)),
        build_tombstone(build_report(member)),
    )


@pytest.fixture
def populated_accounts(client, organizer, relative, linked_member):
    """Gives both linked accounts rows in every table that can refer to an account."""
    for day_index, (phone, label) in enumerate([(organizer, "organizer"), (relative, "relative")]):
        private_member = build_member(name=f"{label} private")
        phone.sync(private_member)
        phone.create_invite(private_member)
        upload_every_record_type(phone, private_member, day_index, f"{label} private")
        upload_every_record_type(phone, linked_member, day_index, f"{label} shared")
        client.post("/auth/code", json={"email": phone.account.email})
    organizer.send_nudge(linked_member)


def find_stored_values(database, values):
    stored_text = str(dump_tables(database))
    return [value for value in values if value in stored_text]


def test_no_table_holds_anything_of_a_deleted_organizer(database, organizer, populated_accounts):
    values = [organizer.account.id, organizer.account.email, "organizer private"]
    assert find_stored_values(database, values) == values

    organizer.delete_account()

    assert find_stored_values(database, values) == []


def test_no_table_holds_anything_of_a_deleted_relative(database, relative, populated_accounts):
    values = [relative.account.id, relative.account.email, "relative private", "relative shared"]
    assert find_stored_values(database, values) == values

    relative.delete_account()

    assert find_stored_values(database, values) == []


def test_no_table_holds_the_id_of_a_relative_deleted_after_unlinking(
    database, relative, linked_member, populated_accounts
):
    relative.unlink_member(linked_member)

    relative.delete_account()

    assert find_stored_values(database, [relative.account.id]) == []


def test_concurrent_deletion_of_both_accounts_empties_every_table(database, organizer, relative, populated_accounts):
    responses = run_concurrently([organizer.delete_account, relative.delete_account])

    assert [response.status_code for response in responses] == [204, 204]
    assert dump_tables(database) == {}


def test_deletion_removes_the_accounts_rate_limit_counters(settings, relative, populated_accounts):
    def list_counter_names():
        return sorted(key.rpartition(":")[2] for key in dump_redis(settings) if ":rate:" in key)

    expected_names = list_counter_names()
    for name in ("code_requests_per_email", "daily_code_requests", "invite_attempts"):
        expected_names.remove(name)

    relative.delete_account()

    assert list_counter_names() == expected_names


def test_uploads_concurrent_with_deletion_leave_no_rows(database, organizer):
    bodies = [{"changes": [build_member()], "cursors": {}} for _ in range(8)]
    uploads = [partial(organizer.send_request, "POST", "/sync", body) for body in bodies]

    responses = run_concurrently([*uploads[:4], organizer.delete_account, *uploads[4:]])

    assert {response.status_code for response in responses} <= {200, 204, 401}
    assert dump_tables(database) == {}


def test_repeated_deletion_reports_the_deleted_account(organizer):
    organizer.delete_account()

    assert get_error(organizer.delete_account()) == ACCOUNT_DELETED


def test_expired_access_token_reports_the_deleted_account(organizer, advance_clock):
    organizer.delete_account()
    advance_clock(hours=1)

    assert get_error(organizer.delete_account()) == ACCOUNT_DELETED


def test_refresh_reports_the_deleted_account(client, organizer):
    organizer.delete_account()

    response = client.post("/auth/refresh", json={"refreshToken": organizer.account.refresh_token})

    assert get_error(response) == ACCOUNT_DELETED


def test_signing_in_again_finds_no_data(client, mailbox, organizer, member):
    organizer.delete_account()

    new_account = sign_in(client, mailbox, organizer.account.email)

    assert Phone(client, new_account).download_records() == {}


def test_organizer_keeps_their_own_records_that_the_deleted_relative_edited(organizer, relative, linked_member):
    log = build_log(linked_member)
    organizer.sync(log)
    relative.sync(build_edit(log, steps=1234), build_edit(linked_member, heightCm=178))

    relative.delete_account()

    assert [record["deletedAt"] for record in organizer.download_records().values()] == [None, None]


def test_organizer_receives_tombstones_for_the_deleted_relatives_records(organizer, relative, linked_member):
    log, report = build_log(linked_member), build_report(linked_member)
    relative.sync(log, report, build_chat_message(linked_member))
    organizer.sync()

    relative.delete_account()

    assert {record["id"] for record in organizer.sync()["records"] if record["deletedAt"]} == {log["id"], report["id"]}


def test_records_kept_after_unlinking_survive_deletion_of_the_relatives_account(organizer, relative, linked_member):
    log = build_log(linked_member)
    relative.sync(log)
    relative.unlink_member(linked_member)

    relative.delete_account()

    assert organizer.download_payloads("dailyLog") == [log["payload"]]
