from typing import Literal
from uuid import UUID

from labkin.schemas import StrictSchema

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


class EventRequest(StrictSchema):
    name: EventName
    install_id: UUID
    """A random id that the app uses for nothing else."""
