"""Request bodies have no field for a name, birth date or id, and reject unknown fields."""

from typing import Annotated, Literal

from pydantic import Field, StringConstraints

from labkin.schemas import ChatRole, Relation, Schema, Sex, StrictSchema

MAX_QUESTION_LENGTH = 2000
MAX_MARKER_COUNT = 60
MAX_HISTORY_MESSAGE_COUNT = 6
MAX_ANSWER_LENGTH = 4000

MessageText = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_QUESTION_LENGTH)]
PrintedText = Annotated[str, StringConstraints(max_length=120)]
ExplanationText = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=1000)]
DayCount = Annotated[int, Field(ge=0, le=60_000)]


class ModelStatus(Schema):
    is_model_configured: bool


class MemberProfile(StrictSchema):
    age_years: int = Field(ge=0, le=150)
    sex: Sex
    relation: Relation


class Measurement(StrictSchema):
    value: PrintedText
    """A number with its comparator, such as "7.0" or "<0.4", or a text result."""
    unit: PrintedText


class MarkerResult(Measurement):
    label: PrintedText
    """The laboratory test, such as "Fasting glucose"."""
    ref_low: float | None
    ref_high: float | None
    grade: Literal["normal", "mild", "moderate", "severe", "ungraded"]
    urgency: Literal["none", "consultation_required", "critical"]


class ExplainRequest(StrictSchema):
    member: MemberProfile
    marker: MarkerResult


class Explanation(StrictSchema):
    meaning: ExplanationText
    causes: ExplanationText
    lifestyle: ExplanationText
    see_doctor: ExplanationText


class PreviousMeasurement(Measurement):
    days_ago: DayCount


class CoachMarker(MarkerResult):
    days_ago: DayCount
    previous: PreviousMeasurement | None


class HabitAggregate(StrictSchema):
    habit: Literal["sleepHours", "waterMl", "steps", "weightKg"]
    average: float | None
    """The daily mean over the logged dates of the last 7 days."""
    previous_average: float | None
    """The same mean for the 7 days before."""
    goal: float | None


class HistoryMessage(StrictSchema):
    role: ChatRole
    text: MessageText


class CoachRequest(StrictSchema):
    member: MemberProfile
    markers: list[CoachMarker] = Field(max_length=MAX_MARKER_COUNT)
    habits: list[HabitAggregate] = Field(max_length=4)
    vitality_score: int | None = Field(ge=0, le=100)
    biological_age_delta_years: float | None
    history: list[HistoryMessage] = Field(max_length=MAX_HISTORY_MESSAGE_COUNT)
    question: MessageText


class CoachAnswer(StrictSchema):
    """The model's output for a question."""

    answer: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_ANSWER_LENGTH)]


class CoachResponse(Schema):
    text: str
    """The answer, ending with the safety line."""


class TranscribedRow(Measurement):
    name: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=120)]
    section: PrintedText
    ref_low: float | None
    ref_high: float | None


class PageTranscript(StrictSchema):
    """The model's output for one report page."""

    rows: list[TranscribedRow] = Field(max_length=150)
