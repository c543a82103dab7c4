from functools import partial
from uuid import uuid4

from labkin.sync.download import MAX_PAGE_PAYLOAD_BYTES, MAX_PAGE_RECORD_COUNT
from tests.support.concurrency import run_concurrently
from tests.support.records import (
    build_chat_message,
    build_edit,
    build_log,
    build_marker,
    build_member,
    build_report,
    build_tombstone,
)
from tests.support.statements import count_sync_statements


def test_idle_sync_returns_no_records(organizer, member):
    reply = organizer.sync()

    assert (reply["records"], reply["hasMore"]) == ([], False)


def test_uploaded_records_are_not_repeated_as_newer_records(organizer, member):
    assert organizer.sync(build_log(member))["records"] == []


def test_upload_also_returns_another_phones_earlier_change(organizer, member):
    other_log = build_log(member, 1)
    organizer.create_second_phone().sync(other_log)

    reply = organizer.sync(build_log(member, 2))

    assert [record["id"] for record in reply["records"]] == [other_log["id"]]


def test_pages_deliver_each_record_of_several_members_once(organizer):
    members = [build_member() for _ in range(3)]
    changes = members + [build_log(member, day_index) for member in members for day_index in range(700)]
    organizer.upload_changes(changes)
    phone = organizer.create_second_phone()

    replies = [phone.sync() for _ in range(3)]

    assert [(reply["hasMore"], reply["remainingCount"]) for reply in replies] == [(True, 1103), (True, 103), (False, 0)]
    received_ids = [record["id"] for reply in replies for record in reply["records"]]
    assert sorted(received_ids) == sorted(change["id"] for change in changes)


def test_page_ends_at_the_payload_byte_limit(organizer, member):
    messages = [build_chat_message(member, contextSummary="x" * 16_000) for _ in range(200)]
    organizer.sync(*messages[:100])
    organizer.sync(*messages[100:])
    phone = organizer.create_second_phone()

    first_page, second_page = phone.sync()["records"], phone.sync()["records"]

    assert len(first_page) <= MAX_PAGE_PAYLOAD_BYTES // 16_000
    assert len(first_page) + len(second_page) == 201


def test_report_edited_between_two_pages_arrives_again(organizer, member):
    report = build_report(member)
    organizer.upload_changes([report, *(build_marker(report) for _ in range(MAX_PAGE_RECORD_COUNT))])
    phone = organizer.create_second_phone()
    phone.sync()

    organizer.sync(build_edit(report, reportDate="2026-01-01"))
    phone.sync()

    assert phone.records == organizer.download_records()


def test_deleted_members_are_delivered_last(organizer):
    members = [build_member() for _ in range(10)]
    organizer.sync(*map(build_tombstone, members[:5]), *members[5:])

    records = organizer.download_records().values()

    assert [record["payload"] is None for record in records] == [False] * 5 + [True] * 5


def test_cursor_ahead_of_the_server_restarts_the_download(organizer, member):
    organizer.cursors[member["id"]] = 99

    assert [record["id"] for record in organizer.sync()["records"]] == [member["id"]]


def test_cursor_of_an_unknown_member_is_not_reported_as_lost_access(organizer):
    organizer.cursors[str(uuid4())] = 7

    assert organizer.sync()["lostAccess"] == []


def test_cursors_skip_no_record_while_two_accounts_write_concurrently(organizer, relative, linked_member):
    phones = [phone.create_second_phone() for phone in (organizer, relative) for _ in range(3)]

    def upload_logs(phone_index):
        for log_index in range(10):
            phones[phone_index].sync(build_log(linked_member, phone_index * 10 + log_index))

    run_concurrently([partial(upload_logs, phone_index) for phone_index in range(len(phones))])

    for phone in phones:
        phone.sync()
    assert [len(phone.records) for phone in phones] == [61] * len(phones)


def test_statement_count_does_not_grow_with_the_record_count(app, organizer):
    large_batch_count = count_sync_statements(app, organizer, record_count=500)
    small_batch_count = count_sync_statements(app, organizer, record_count=5)

    assert large_batch_count == small_batch_count > 0
