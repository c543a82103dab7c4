from typing import Literal
from uuid import UUID

from pydantic import ConfigDict

from labkin.schemas import Schema

EventName = Literal[
    "app_opened",
    "member_added",
    "log_saved",
    "report_scanned",
    "report_saved",
    "coach_asked",
    "nudge_sent",
    "summary_shared",
    "data_exported",
]


class EventRequest(Schema):
    model_config = ConfigDict(extra="forbid")

    name: EventName
    install_id: UUID
    """A random id that the app uses for nothing else."""
