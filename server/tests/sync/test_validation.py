import json
from uuid import uuid4

import pytest

from labkin.sync.upload import MAX_MEMBER_COUNT
from tests.support.clients import JSON_HEADERS
from tests.support.records import (
    build_chat_message,
    build_edit,
    build_log,
    build_marker,
    build_member,
    build_report,
)
from tests.support.responses import get_error

OTHER_ID = "33333333-3333-4333-8333-333333333333"


@pytest.mark.parametrize(
    "fields",
    [
        {"steps": 100_001},
        {"steps": "8000"},
        {"steps": 1.5},
        {"sleepHours": True},
        {"date": "2027-02-30"},
        {"date": "2000-01-02"},
        {"id": OTHER_ID},
        {"memberId": OTHER_ID},
        {"mood": "good"},
    ],
    ids=str,
)
def test_invalid_payload_is_rejected(organizer, member, fields):
    result = organizer.upload_change(build_edit(build_log(member), **fields))

    assert result["error"]["code"] == "invalid_record"


@pytest.mark.parametrize(
    "fields",
    [
        {"type": "score"},
        {"type": "report"},
        {"id": "not-a-uuid"},
        {"updatedAt": -1},
        {"updatedAt": 2**63},
        {"deletedAt": 2000},
        {"payload": None},
        {"movedToMemberId": OTHER_ID},
    ],
    ids=str,
)
def test_invalid_envelope_is_rejected(organizer, member, fields):
    assert organizer.upload_change(build_log(member) | fields)["error"]["code"] == "invalid_record"


def test_id_that_the_app_cannot_parse_is_rejected(organizer):
    member = build_member(id="33333333-3333-9333-0333-333333333333")

    assert organizer.upload_change(member)["error"]["code"] == "invalid_record"


def test_invalid_changes_do_not_affect_the_rest_of_the_batch(organizer, member):
    valid_log = build_log(member, 1)

    reply = organizer.sync(build_log(member, steps=-1), valid_log, "not a record")

    assert [result["error"] is None for result in reply["results"]] == [False, True, False]
    assert organizer.download_payloads("dailyLog") == [valid_log["payload"]]


def test_rejection_names_the_field_and_limit_but_not_the_value(organizer, member):
    result = organizer.upload_change(build_log(member, steps=123_456))

    assert result["error"]["message"] == "steps: less_than_equal le=100000"


@pytest.mark.parametrize("text", ["a\x00b", "'); DROP TABLE record; --", '{"a",NULL}\\', "👩‍⚕️ 血糖 שלום"])
def test_text_survives_a_round_trip(organizer, member, text):
    organizer.sync(build_chat_message(member, text=text))

    assert organizer.download_payloads("chatMessage")[0]["text"] == text


@pytest.mark.parametrize(
    "fields", [{"name": "\ud83d"}, {"\ud83d": 1}, {"value": float("nan")}, {"value": float("inf")}, {"value": 10**400}]
)
def test_value_without_a_portable_json_form_is_rejected_alone(client, account, member, fields):
    report = build_report(member)
    body = json.dumps({"changes": [report, build_marker(report, **fields)], "cursors": {}})

    response = client.post("/sync", content=body, headers=account.headers | JSON_HEADERS)

    assert [result["error"] is None for result in response.json()["results"]] == [True, False]


def test_member_past_the_account_limit_is_rejected(organizer):
    organizer.upload_changes([build_member() for _ in range(MAX_MEMBER_COUNT)])

    assert organizer.upload_change(build_member())["error"]["code"] == "too_many_members"


def test_more_than_500_changes_are_refused_with_the_limit(organizer):
    response = organizer.send_request("POST", "/sync", {"changes": [{}] * 501, "cursors": {}})

    assert response.json() == {"code": "invalid_request", "message": "body.changes: too_long max_length=500"}


def test_body_over_2_mebibytes_is_refused(organizer):
    changes = [build_chat_message({"id": str(uuid4())}, text="x" * 8000) for _ in range(300)]

    response = organizer.send_request("POST", "/sync", {"changes": changes, "cursors": {}})

    assert get_error(response) == (413, "request_too_large")
