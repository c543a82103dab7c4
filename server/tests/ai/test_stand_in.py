import pytest

from dev.app import create_development_app
from dev.mailbox import Mailbox
from labkin.ai.prompts import SAFETY_LINE
from labkin.app import create_app
from tests.ai.bodies import COACH_BODY, EXPLAIN_BODY
from tests.support.clients import create_test_client

REQUESTS = {
    "/ai/coach": {"json": COACH_BODY},
    "/ai/explain": {"json": EXPLAIN_BODY},
    "/ai/extract": {"files": {"files": b"not a report"}},
}


@pytest.fixture
def app(without_model, settings):
    return create_development_app(settings, Mailbox())


@pytest.mark.parametrize(
    ("path", "expected_status_code"), [("/ai/coach", 409), ("/ai/explain", 409), ("/ai/extract", 422)]
)
def test_is_off_by_default(client, path, expected_status_code):
    assert client.post(path, **REQUESTS[path]).status_code == expected_status_code


@pytest.mark.parametrize(
    ("path", "expected_text"),
    [("/ai/coach", SAFETY_LINE), ("/ai/explain", "seeDoctor"), ("/ai/extract", "Fasting glucose")],
)
def test_returns_canned_json_when_enabled(client, path, expected_text):
    client.put("/dev/ai-stand-in", json={"enabled": True})

    assert expected_text in client.post(path, **REQUESTS[path]).text


@pytest.mark.parametrize("path", REQUESTS)
@pytest.mark.parametrize("failure_status", [401, 503])
def test_injects_failure_status(client, path, failure_status):
    client.put("/dev/ai-stand-in", json={"enabled": True, "failureStatus": failure_status})

    assert client.post(path, **REQUESTS[path]).status_code == failure_status


def test_switches_apply_only_to_their_device(client):
    client.put("/dev/ai-stand-in", json={"enabled": True}, headers={"X-Dev-Device": "first"})

    responses = [client.get("/ai/status", headers={"X-Dev-Device": device_id}) for device_id in ("first", "second")]

    assert [response.json()["isModelConfigured"] for response in responses] == [True, False]


def test_switches_are_hidden_from_other_hosts(app):
    with create_test_client(app, "192.0.2.1") as client:
        assert client.put("/dev/ai-stand-in", json={"enabled": True}).status_code == 404


def test_production_app_has_no_switches(without_model, settings):
    with create_test_client(create_app(settings)) as client:
        assert client.put("/dev/ai-stand-in", json={"enabled": True}).status_code == 404
