"""The content of each record type. These schemas mirror src/domain/records.ts in the app."""

import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, StrictBool

from labkin.schemas import ChatRole, Relation, Sex, StrictSchema

MAX_SAFE_INTEGER = 2**53 - 1
MAX_DOCTOR_QUESTIONS_LENGTH = 2000


def _check_uuid_version(value: UUID) -> UUID:
    if value.version not in range(1, 9):
        raise ValueError("UUID does not conform to RFC 9562")
    return value


RecordId = Annotated[UUID, AfterValidator(_check_uuid_version)]
Integer = Annotated[int, Field(strict=True)]
Number = Annotated[float, Field(strict=True)]
# Milliseconds since the Unix epoch.
Timestamp = Annotated[Integer, Field(ge=0, le=MAX_SAFE_INTEGER)]
NudgeKind = Literal["log", "checkup"]


class RecordType(StrEnum):
    """Parents precede their children."""

    MEMBER = "member"
    DAILY_LOG = "dailyLog"
    REPORT = "report"
    MARKER = "marker"
    CHAT_MESSAGE = "chatMessage"
    NUDGE = "nudge"


class Payload(StrictSchema):
    """Ignoring an unknown field would erase it from the phone, which replaces its record with the stored one."""

    id: RecordId


class ChildPayload(Payload):
    member_id: RecordId


class MemberPayload(Payload):
    name: str = Field(min_length=1, max_length=60)
    birth_date: datetime.date
    sex: Sex
    relation: Relation
    height_cm: Number | None = Field(ge=30, le=260)
    color: Literal["green", "blue", "pink", "orange", "purple", "teal", "red", "yellow"]
    sleep_goal_hours: Number | None = Field(ge=4, le=16)
    water_goal_ml: Integer | None = Field(ge=200, le=6000)
    steps_goal: Integer | None = Field(ge=500, le=50_000)
    has_water_goal: StrictBool
    has_steps_goal: StrictBool
    next_checkup_date: datetime.date | None
    doctor_questions: str = Field(max_length=MAX_DOCTOR_QUESTIONS_LENGTH)
    created_at: Timestamp


class DailyLogPayload(ChildPayload):
    date: datetime.date
    sleep_hours: Number | None = Field(ge=0, le=24)
    water_ml: Integer | None = Field(ge=0, le=10_000)
    steps: Integer | None = Field(ge=0, le=100_000)
    weight_kg: Number | None = Field(ge=2, le=400)


class ReportPayload(ChildPayload):
    kind: Literal["lab", "home_reading"]
    report_date: datetime.date
    page_count: Integer = Field(ge=0, le=10)
    acknowledged_at: Timestamp | None
    created_at: Timestamp


class MarkerPayload(ChildPayload):
    report_id: RecordId
    code: str = Field(min_length=1, max_length=160)
    name: str = Field(min_length=1, max_length=120)
    value: Number | None
    fraction_digit_count: Integer = Field(ge=0, le=6)
    comparator: Literal["<", ">"] | None
    text_value: str | None = Field(max_length=120)
    unit: str = Field(max_length=40)
    ref_low: Number | None
    ref_high: Number | None
    range_sex: Sex | None
    other_sex_ref_low: Number | None
    other_sex_ref_high: Number | None
    expected_text: str | None = Field(max_length=120)
    sort_index: Integer = Field(ge=0, le=MAX_SAFE_INTEGER)


class ChatMessagePayload(ChildPayload):
    role: ChatRole
    source: Literal["model", "local", "emergency"]
    text: str = Field(min_length=1, max_length=8000)
    context_summary: str = Field(max_length=16_000)
    created_at: Timestamp


class NudgePayload(ChildPayload):
    from_member_id: RecordId
    kind: NudgeKind
    created_at: Timestamp
    delivered_at: Timestamp | None


AnyPayload = MemberPayload | DailyLogPayload | ReportPayload | MarkerPayload | ChatMessagePayload | NudgePayload

PAYLOAD_SCHEMAS: dict[RecordType, type[AnyPayload]] = {
    RecordType.MEMBER: MemberPayload,
    RecordType.DAILY_LOG: DailyLogPayload,
    RecordType.REPORT: ReportPayload,
    RecordType.MARKER: MarkerPayload,
    RecordType.CHAT_MESSAGE: ChatMessagePayload,
    RecordType.NUDGE: NudgePayload,
}
