import asyncio
import json
from contextlib import aclosing

import pytest
from pydantic import BaseModel

from labkin.ai.errors import InvalidModelOutputError, ModelRefusedError, ModelUnavailableError
from labkin.ai.model_client import ModelClient, Prompt
from labkin.ai.schemas import CoachAnswer
from tests.ai.fake_model_server import FakeModelServer, Reply, build_completion, build_output

PROMPT = Prompt("Instructions", "{}")


class NestedOutput(BaseModel):
    items: list[CoachAnswer]


def generate_output(model_server, prompt=PROMPT, output_type=CoachAnswer, api_key=None, timeout_seconds=60):
    async def call_model():
        async with aclosing(ModelClient(model_server.base_url, "test-model", api_key, timeout_seconds)) as client:
            return await client.generate_output(prompt, output_type)

    return asyncio.run(call_model())


def test_returns_validated_output(model_server):
    assert generate_output(model_server) == CoachAnswer(answer="Within range.")


def test_accepts_json_in_code_fence(model_server):
    model_server.replies = [build_completion('```json\n{"answer": "Fenced."}\n```')]

    assert generate_output(model_server).answer == "Fenced."


def test_names_schema_after_output_type(model_server):
    generate_output(model_server)

    assert model_server.requests[0]["response_format"]["json_schema"]["name"] == "CoachAnswer"


def test_sends_schema_without_unsupported_keywords(model_server):
    model_server.replies = [build_output(items=[])]

    generate_output(model_server, output_type=NestedOutput)

    json_schema = model_server.requests[0]["response_format"]["json_schema"]
    assert json_schema["schema"]["properties"]["items"]["items"]["required"] == ["answer"]
    assert not any(keyword in json.dumps(json_schema) for keyword in ("$ref", "$defs", "maxLength"))


def test_sends_image_as_base64_without_detail(model_server):
    generate_output(model_server, Prompt("Instructions", "{}", jpeg_image=b"jpeg"))

    image_part = model_server.requests[0]["messages"][1]["content"][0]
    assert image_part["image_url"] == {"url": "data:image/jpeg;base64,anBlZw=="}


def test_sends_configured_api_key(model_server):
    generate_output(model_server, api_key="configured-key")

    assert model_server.authorization_headers == ["Bearer configured-key"]


def test_ignores_api_key_of_environment(model_server, monkeypatch):
    monkeypatch.setenv("OPENAI_API_KEY", "unrelated-key")

    generate_output(model_server)

    assert model_server.authorization_headers == ["Bearer unused"]


@pytest.mark.parametrize(
    "reply",
    [
        pytest.param(build_completion('{"answer": '), id="malformed JSON"),
        pytest.param(build_completion(""), id="empty content"),
        pytest.param(build_completion(None), id="null content"),
        pytest.param(build_completion('{"answer": "Cut"}', finish_reason="length"), id="truncated"),
        pytest.param(build_output(answer="  "), id="blank answer"),
        pytest.param(build_output(answer="a" * 4001), id="oversized answer"),
        pytest.param(build_output(text="Other key"), id="wrong key"),
        pytest.param(Reply(body='{"choices": []}'), id="no choices"),
        pytest.param(Reply(body="<html>Proxy</html>"), id="not a completion"),
    ],
)
def test_rejects_invalid_output_after_one_retry(model_server, reply):
    model_server.replies = [reply]

    with pytest.raises(InvalidModelOutputError):
        generate_output(model_server)

    assert len(model_server.requests) == 2


@pytest.mark.parametrize("first_reply", [build_completion("Sure!"), Reply(429), Reply(500)])
def test_recovers_when_retry_succeeds(model_server, first_reply):
    model_server.replies = [first_reply, build_output(answer="Second.")]

    assert generate_output(model_server).answer == "Second."


@pytest.mark.parametrize(
    "reply", [build_completion(None, refusal="I cannot help."), build_completion("", finish_reason="content_filter")]
)
def test_does_not_retry_refusal(model_server, reply):
    model_server.replies = [reply]

    with pytest.raises(ModelRefusedError):
        generate_output(model_server)

    assert len(model_server.requests) == 1


@pytest.mark.parametrize(("status_code", "expected_request_count"), [(400, 1), (401, 1), (429, 2), (500, 2), (503, 2)])
def test_bounds_retries_of_error_status(model_server, status_code, expected_request_count):
    model_server.replies = [Reply(status_code)]

    with pytest.raises(ModelUnavailableError, match=f"status_code={status_code}"):
        generate_output(model_server)

    assert len(model_server.requests) == expected_request_count


def test_times_out_when_server_hangs(model_server):
    model_server.replies = [Reply(is_hanging=True)]

    with pytest.raises(ModelUnavailableError, match="timeout_seconds"):
        generate_output(model_server, timeout_seconds=0.2)


def test_reports_stopped_server():
    stopped_server = FakeModelServer()
    stopped_server.server_close()

    with pytest.raises(ModelUnavailableError, match="unreachable"):
        generate_output(stopped_server)
