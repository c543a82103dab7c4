import pytest
from fastapi.testclient import TestClient

from labkin.body_limit import DEFAULT_MAX_BODY_BYTES
from labkin.redis_client import get_redis
from tests.support.clients import JSON_HEADERS
from tests.support.responses import get_error


def test_unknown_path_has_the_error_schema(client):
    assert client.get("/missing").json() == {"code": "not_found", "message": "Not Found"}


def test_unexpected_exception_reveals_nothing(app):
    def raise_error():
        raise RuntimeError("glucose=7.0")

    app.dependency_overrides[get_redis] = raise_error

    with TestClient(app, raise_server_exceptions=False) as client:
        assert client.get("/health").json() == {"code": "internal_error", "message": "unexpected server error"}


def test_validation_error_names_the_fields_but_not_their_values(client):
    response = client.post("/auth/verify", json={"email": "alex@@example.com", "code": "12345"})

    assert response.json()["message"] == "body.email: value_error; body.code: string_pattern_mismatch"


def test_validation_error_does_not_quote_an_object_key(organizer):
    response = organizer.send_request("POST", "/sync", {"changes": [], "cursors": {"Alex": 1}})

    assert response.json()["message"] == "body.cursors.*: uuid_parsing"


@pytest.mark.parametrize("body", [b"", b'{"email":', b"\xff\xfe\x00", b"[" * 100_000, b"9" * 5000], ids=len)
def test_malformed_json_is_a_client_error(client, body):
    assert client.post("/auth/code", content=body, headers=JSON_HEADERS).is_client_error


def test_oversized_body_is_refused_with_the_limit(client):
    response = client.post("/auth/code", content=b" " * (DEFAULT_MAX_BODY_BYTES + 1), headers=JSON_HEADERS)

    assert response.json() == {
        "code": "request_too_large",
        "message": "body_bytes=524289 exceeds max_body_bytes=524288",
    }


def test_oversized_body_without_a_content_length_is_refused(client):
    chunks = (b" " * DEFAULT_MAX_BODY_BYTES for _ in range(2))

    assert get_error(client.post("/auth/code", content=chunks, headers=JSON_HEADERS)) == (413, "request_too_large")
