"""No request, valid or invalid, may cause a server error."""

import json
from uuid import uuid4

import pytest
import requests
import schemathesis
from fastapi import Request
from hypothesis import HealthCheck, given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st

from dev.ai_stand_in import CannedModel
from dev.openapi import OPENAPI_PATH
from labkin.ai.dependencies import get_configured_model
from tests.ai.bodies import COACH_BODY, EXPLAIN_BODY
from tests.support.accounts import insert_account
from tests.support.clients import JSON_HEADERS
from tests.support.records import BIRTH_DATE, build_chat_message, build_edit, build_log, build_marker, build_report

SCHEMA = schemathesis.openapi.from_path(OPENAPI_PATH)
OPERATIONS = [SCHEMA[path][method] for path, methods in SCHEMA.raw_schema["paths"].items() for method in methods]
JSON_PATHS = [
    operation.path for operation in OPERATIONS if any(body.media_type == "application/json" for body in operation.body)
]
# JSON can express these values, but PostgreSQL or UTF-8 cannot.
UNSTORABLE_VALUES = ["a\x00b", "\ud83d", 10**30]


@pytest.fixture(autouse=True)
def configure_canned_model(app):
    def get_model(request: Request):
        # The canned model cannot read pages, so extraction uses the built-in extractor alone.
        return None if request.url.path == "/ai/extract" else CannedModel()

    app.dependency_overrides[get_configured_model] = get_model


@pytest.fixture
def valid_bodies(account, linked_member):
    report = build_report(linked_member)
    changes = [
        build_edit(linked_member),
        build_log(linked_member),
        report,
        build_marker(report),
        build_chat_message(linked_member),
    ]
    member_id = linked_member["id"]
    join_request = {"code": "00000-00000", "birthDate": BIRTH_DATE, "ownMemberId": member_id}
    return {
        "/auth/code": {"email": account.email},
        "/auth/verify": {"email": account.email, "code": "123456"},
        "/auth/refresh": {"refreshToken": account.refresh_token},
        "/auth/sign-out": {"refreshToken": account.refresh_token},
        "/sync": {"changes": changes, "cursors": {member_id: 0}},
        "/invites": {"memberId": member_id},
        "/invites/preview": join_request,
        "/invites/accept": join_request,
        "/nudges": {
            "id": str(uuid4()),
            "memberId": member_id,
            "fromMemberId": member_id,
            "kind": "log",
            "createdAt": 1,
        },
        "/events": {"name": "app_opened", "installId": str(uuid4())},
        "/ai/explain": EXPLAIN_BODY,
        "/ai/coach": COACH_BODY,
    }


def replace_each_leaf(document, replacement):
    """Yields one copy of `document` for each scalar in it, with `replacement` in place of that scalar."""
    if isinstance(document, dict):
        for key, child in document.items():
            yield from (document | {key: variant} for variant in replace_each_leaf(child, replacement))
    elif isinstance(document, list):
        for index, child in enumerate(document):
            for variant in replace_each_leaf(child, replacement):
                yield [*document[:index], variant, *document[index + 1 :]]
    else:
        yield replacement


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
@hypothesis_settings(max_examples=30, suppress_health_check=list(HealthCheck))
@given(data=st.data(), mode=st.sampled_from(schemathesis.GenerationMode))
def test_request_generated_from_openapi_causes_no_server_error(client, database, settings, operation, data, mode):
    case = data.draw(operation.as_strategy(generation_mode=mode))
    request = requests.Request(**case.as_transport_kwargs(base_url=str(client.base_url))).prepare()
    headers = {"Content-Type": request.headers.get("Content-Type", "")} | insert_account(database, settings).headers

    response = client.request(request.method, request.url, content=request.body, headers=headers)

    assert not response.is_server_error


@pytest.mark.parametrize("value", UNSTORABLE_VALUES, ids=ascii)
@pytest.mark.parametrize("path", JSON_PATHS)
def test_unstorable_value_in_any_field_causes_no_server_error(client, account, valid_bodies, path, value):
    headers = account.headers | JSON_HEADERS

    responses = [
        client.post(path, content=json.dumps(body), headers=headers)
        for body in replace_each_leaf(valid_bodies[path], value)
    ]

    assert [response.request.content for response in responses if response.is_server_error] == []
