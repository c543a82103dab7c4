"""Canned answers for the /ai endpoints, with switches for delay, 503 and 401. Off until `PUT /dev/ai-stand-in`.

Switches set with an `X-Dev-Device` header apply only to requests with the same header, which isolates parallel tests.
"""

import asyncio
import json
from collections import deque
from contextlib import suppress
from dataclasses import dataclass, field
from typing import Annotated, Literal

from fastapi import APIRouter, Header, Request
from pydantic import Field

from dev.ai_canned_output import CANNED_MODEL_OUTPUTS, extract_canned_report
from labkin.ai.dependencies import get_configured_model
from labkin.ai.model_client import Model, Output, Prompt
from labkin.app import Dependency
from labkin.auth.errors import InvalidTokenError
from labkin.errors import ServiceUnavailableError
from labkin.extraction.router import Extractor, get_extractor
from labkin.schemas import StrictSchema

MAX_RECORDED_INPUT_COUNT = 100

DeviceIdHeader = Annotated[str | None, Header(alias="X-Dev-Device")]


class Switches(StrictSchema):
    enabled: bool = False
    delay_ms: int = Field(default=0, ge=0, le=600_000)
    failure_status: Literal[401, 503] | None = None


@dataclass
class CannedModel:
    inputs: deque[object] = field(default_factory=lambda: deque(maxlen=MAX_RECORDED_INPUT_COUNT))

    async def generate_output(self, prompt: Prompt, output_type: type[Output]) -> Output:
        self.inputs.append(json.loads(prompt.input_json))
        return output_type.model_validate(CANNED_MODEL_OUTPUTS[output_type])


class AiStandIn:
    def __init__(self) -> None:
        self._switches: dict[str | None, Switches] = {}
        self._models: dict[str | None, CannedModel] = {}
        self.overrides: dict[Dependency, Dependency] = {
            get_configured_model: self._get_model,
            get_extractor: self._get_extractor,
        }
        self.router = APIRouter(prefix="/ai-stand-in")
        self.router.add_api_route("", self._set_switches, methods=["PUT"])
        self.router.add_api_route("/inputs", self._list_inputs, methods=["GET"])

    async def _set_switches(self, switches: Switches, device_id: DeviceIdHeader = None) -> Switches:
        self._switches[device_id] = switches
        self._models.setdefault(device_id, CannedModel())
        return switches

    async def _list_inputs(self, device_id: DeviceIdHeader = None) -> list[object]:
        """Returns what a real model would have received, oldest first."""
        return list(self._models.get(device_id, CannedModel()).inputs)

    async def _get_model(self, request: Request, device_id: DeviceIdHeader = None) -> Model | None:
        # Every /ai endpoint resolves this dependency, so it is also where the faults are injected.
        switches = self._switches.get(device_id, Switches())
        if request.method == "POST":
            await inject_faults(switches, request)
        return self._models[device_id] if switches.enabled else await get_configured_model(request)

    async def _get_extractor(self, request: Request, device_id: DeviceIdHeader = None) -> Extractor:
        is_enabled = self._switches.get(device_id, Switches()).enabled
        return extract_canned_report if is_enabled else await get_extractor(request)


async def inject_faults(switches: Switches, request: Request) -> None:
    # The body has been read, so the next message is the client's disconnection, which ends the delay early.
    with suppress(TimeoutError):
        await asyncio.wait_for(request.receive(), switches.delay_ms / 1000)
    if switches.failure_status == 401:
        raise InvalidTokenError("injected by the AI stand-in: failure_status=401")
    if switches.failure_status == 503:
        raise ServiceUnavailableError("injected by the AI stand-in: failure_status=503")
