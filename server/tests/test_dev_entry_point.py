import pytest
from fastapi.testclient import TestClient

from dev.__main__ import prepare_services
from dev.app import create_development_app
from dev.mailbox import Mailbox
from tests.support.clients import create_test_client


@pytest.fixture
def development_app(settings):
    return create_development_app(settings, Mailbox())


def test_production_app_has_no_dev_routes(client):
    assert client.get("/dev/emails?to=alex@example.com").status_code == 404


@pytest.mark.parametrize(("ip_address", "expected_status_code"), [("127.0.0.1", 200), ("::1", 200), ("192.0.2.1", 404)])
def test_dev_routes_answer_only_loopback_clients(development_app, ip_address, expected_status_code):
    response = create_test_client(development_app, ip_address).get("/dev/emails?to=alex@example.com")

    assert response.status_code == expected_status_code


@pytest.mark.parametrize(
    ("origin", "is_allowed"),
    [("http://localhost:8082", True), ("http://127.0.0.1:8082", True), ("http://localhost.example.com", False)],
)
def test_cors_allows_only_loopback_origins(development_app, origin, is_allowed):
    headers = {"Origin": origin, "Access-Control-Request-Method": "POST"}

    assert TestClient(development_app).options("/sync", headers=headers).is_success == is_allowed


def test_missing_postgresql_is_reported_in_one_line(settings, tmp_path):
    unreachable_settings = settings.model_copy(update={"database_url": f"postgresql:///labkin?host={tmp_path}"})

    with pytest.raises(SystemExit, match=r"^PostgreSQL is not available\. Start it, or set DATABASE_URL\..*$"):
        prepare_services(unreachable_settings, reset=False)


def test_missing_redis_is_reported_in_one_line(settings, tmp_path):
    unreachable_settings = settings.model_copy(update={"redis_url": f"unix://{tmp_path}/redis.sock"})

    with pytest.raises(SystemExit, match=r"^Redis is not available\. Start it, or set REDIS_URL\..*$"):
        prepare_services(unreachable_settings, reset=False)
