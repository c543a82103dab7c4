"""Builds the changes that a phone uploads."""

from datetime import date, timedelta
from typing import Any
from uuid import UUID, uuid4, uuid5

BIRTH_DATE = "1958-03-14"
CREATED_AT = 1_000

JsonObject = dict[str, Any]


def derive_id(member_id: str, name: str) -> str:
    return str(uuid5(UUID(member_id), name))


def build_change(record_type: str, payload: JsonObject) -> JsonObject:
    return {
        "type": record_type,
        "id": payload["id"],
        "memberId": payload.get("memberId", payload["id"]),
        "updatedAt": CREATED_AT,
        "deletedAt": None,
        "remoteVersion": 0,
        "payload": payload,
        "movedToMemberId": None,
    }


def build_member(**fields: object) -> JsonObject:
    payload = {
        "id": str(uuid4()),
        "name": "Dad",
        "birthDate": BIRTH_DATE,
        "sex": "m",
        "relation": "parent",
        "heightCm": None,
        "color": "blue",
        "sleepGoalHours": None,
        "waterGoalMl": None,
        "stepsGoal": None,
        "hasWaterGoal": True,
        "hasStepsGoal": True,
        "nextCheckupDate": None,
        "doctorQuestions": "",
        "createdAt": CREATED_AT,
    }
    return build_change("member", payload | fields)


def build_log(member: JsonObject, day_index: int = 0, **fields: object) -> JsonObject:
    log_date = str(date(2000, 1, 1) + timedelta(days=day_index))
    payload = {
        "id": derive_id(member["id"], log_date),
        "memberId": member["id"],
        "date": log_date,
        "sleepHours": 7.5,
        "waterMl": 2000,
        "steps": 8000,
        "weightKg": None,
    }
    return build_change("dailyLog", payload | fields)


def build_report(member: JsonObject, **fields: object) -> JsonObject:
    payload = {
        "id": str(uuid4()),
        "memberId": member["id"],
        "kind": "lab",
        "reportDate": "2026-12-14",
        "pageCount": 1,
        "acknowledgedAt": None,
        "createdAt": CREATED_AT,
    }
    return build_change("report", payload | fields)


def build_marker(report: JsonObject, **fields: object) -> JsonObject:
    payload = {
        "id": str(uuid4()),
        "memberId": report["memberId"],
        "reportId": report["id"],
        "code": "glucose",
        "name": "Glucose",
        "value": 5.4,
        "fractionDigitCount": 1,
        "comparator": None,
        "textValue": None,
        "unit": "mmol/L",
        "refLow": 3.9,
        "refHigh": 6.1,
        "rangeSex": None,
        "otherSexRefLow": None,
        "otherSexRefHigh": None,
        "expectedText": None,
        "sortIndex": 0,
    }
    return build_change("marker", payload | fields)


def build_chat_message(member: JsonObject, **fields: object) -> JsonObject:
    payload = {
        "id": str(uuid4()),
        "memberId": member["id"],
        "role": "user",
        "source": "local",
        "text": "Is my glucose okay?",
        "contextSummary": "",
        "createdAt": CREATED_AT,
    }
    return build_change("chatMessage", payload | fields)


def build_edit(record: JsonObject, updated_at: int | None = None, **fields: object) -> JsonObject:
    updated_at = record["updatedAt"] + 1 if updated_at is None else updated_at
    return record | {"updatedAt": updated_at, "payload": record["payload"] | fields}


def build_tombstone(
    record: JsonObject, updated_at: int | None = None, moved_to: JsonObject | None = None
) -> JsonObject:
    updated_at = record["updatedAt"] + 1 if updated_at is None else updated_at
    destination_id = moved_to["id"] if moved_to else None
    return record | {
        "updatedAt": updated_at,
        "deletedAt": updated_at,
        "payload": None,
        "movedToMemberId": destination_id,
    }
