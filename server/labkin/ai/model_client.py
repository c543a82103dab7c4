"""The client for any server that implements the OpenAI-compatible chat completions API."""

import asyncio
import base64
import logging
from dataclasses import dataclass
from typing import Any, Protocol, TypeVar

import openai
from openai.types.chat import ChatCompletionMessageParam
from pydantic import BaseModel, Field, ValidationError

from labkin.ai.errors import InvalidModelOutputError, ModelRefusedError, ModelUnavailableError

logger = logging.getLogger(__name__)

Output = TypeVar("Output", bound=BaseModel)

# The app retries a failed request with backoff, so one immediate retry of each kind is enough.
MAX_TRANSPORT_RETRY_COUNT = 1
# Below the app's 180 s timeout, so that the app receives the error instead of abandoning the request.
DEFAULT_TIMEOUT_SECONDS = 150.0
_LIMIT_KEYWORDS = frozenset({"minLength", "maxLength", "maxItems"})


@dataclass(frozen=True, slots=True)
class Prompt:
    instructions: str
    """The system message. It never contains user input."""
    input_json: str
    jpeg_image: bytes | None = None


class Model(Protocol):
    async def generate_output(self, prompt: Prompt, output_type: type[Output]) -> Output:
        """Returns the validated reply to `prompt`, or raises a `ModelError`."""


class _Message(BaseModel):
    content: str | None = None
    refusal: str | None = None


class _Choice(BaseModel):
    message: _Message
    finish_reason: str | None = None


class _Completion(BaseModel):
    """The fields that are read from a response. The `openai` library does not validate responses."""

    choices: list[_Choice] = Field(min_length=1)


class ModelClient:
    def __init__(
        self, base_url: str, model_name: str, api_key: str | None, timeout_seconds: float = DEFAULT_TIMEOUT_SECONDS
    ) -> None:
        self._model_name = model_name
        self._timeout_seconds = timeout_seconds
        # The library requires a key, and would otherwise send OPENAI_API_KEY to `base_url`.
        self._client = openai.AsyncOpenAI(
            base_url=base_url, api_key=api_key or "unused", max_retries=MAX_TRANSPORT_RETRY_COUNT
        )

    async def generate_output(self, prompt: Prompt, output_type: type[Output]) -> Output:
        try:
            # One deadline covers every retry, and a response body that arrives byte by byte.
            async with asyncio.timeout(self._timeout_seconds):
                try:
                    return await self._request_output(prompt, output_type)
                except InvalidModelOutputError as error:
                    logger.warning("retrying model request: %s", error)
                    return await self._request_output(prompt, output_type)
        except TimeoutError:
            raise ModelUnavailableError(f"model exceeded timeout_seconds={self._timeout_seconds}") from None

    async def aclose(self) -> None:
        await self._client.close()

    async def _request_output(self, prompt: Prompt, output_type: type[Output]) -> Output:
        # `from None` throughout: the messages of the original exceptions quote the prompt or the reply.
        try:
            response = await self._client.chat.completions.with_raw_response.create(
                model=self._model_name,
                messages=_build_messages(prompt),
                response_format={
                    "type": "json_schema",
                    "json_schema": {"name": output_type.__name__, "strict": True, "schema": _build_schema(output_type)},
                },
            )
        except openai.APIStatusError as error:
            raise ModelUnavailableError(f"model server returned status_code={error.status_code}") from None
        except openai.APIConnectionError:
            raise ModelUnavailableError("model server is unreachable") from None
        try:
            return _parse_choice(_Completion.model_validate_json(response.content).choices[0], output_type)
        except ValidationError as error:
            raise InvalidModelOutputError(f"model reply does not match schema={error.title}") from None


def _build_messages(prompt: Prompt) -> list[ChatCompletionMessageParam]:
    system_message: ChatCompletionMessageParam = {"role": "system", "content": prompt.instructions}
    if prompt.jpeg_image is None:
        return [system_message, {"role": "user", "content": prompt.input_json}]
    # Ollama accepts only base64 images, and vLLM rejects the `detail` option.
    image_url = "data:image/jpeg;base64," + base64.b64encode(prompt.jpeg_image).decode()
    return [
        system_message,
        {
            "role": "user",
            "content": [
                {"type": "image_url", "image_url": {"url": image_url}},
                {"type": "text", "text": prompt.input_json},
            ],
        },
    ]


def _build_schema(output_type: type[BaseModel]) -> dict[str, object]:
    """Returns the JSON schema without `$ref`, which llama.cpp fails on, or length limits, which strict mode rejects."""
    schema = output_type.model_json_schema()
    definitions = schema.pop("$defs", {})

    def simplify_node(node: Any) -> Any:
        if isinstance(node, list):
            return [simplify_node(item) for item in node]
        if not isinstance(node, dict):
            return node
        if "$ref" in node:
            return simplify_node(definitions[node["$ref"].removeprefix("#/$defs/")])
        return {key: simplify_node(value) for key, value in node.items() if key not in _LIMIT_KEYWORDS}

    return dict(simplify_node(schema))


def _parse_choice(choice: _Choice, output_type: type[Output]) -> Output:
    if choice.message.refusal or choice.finish_reason == "content_filter":
        raise ModelRefusedError("model refused the request")
    if choice.finish_reason == "length":
        raise InvalidModelOutputError("model reply is truncated: finish_reason=length")
    # A server that ignores `response_format` lets the model wrap its JSON in a Markdown code fence.
    content = (choice.message.content or "").strip().removeprefix("```json").strip("`")
    return output_type.model_validate_json(content)
