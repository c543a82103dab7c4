import secrets

import pytest

from dev.settings import DEVELOPMENT_JWT_SECRET
from labkin.settings import load_production_settings


@pytest.fixture(autouse=True)
def set_valid_environment(monkeypatch):
    environment = {
        "DATABASE_URL": "postgresql:///labkin",
        "REDIS_URL": "redis://localhost",
        "JWT_SECRET": secrets.token_hex(32),
        "SMTP_HOST": "smtp.example.com",
        "SMTP_SENDER": "labkin@example.com",
        "MODEL_BASE_URL": "",
        "MODEL_NAME": "",
    }
    for name, value in environment.items():
        monkeypatch.setenv(name, value)


def test_smtp_is_encrypted_by_default():
    assert load_production_settings().smtp_security == "starttls"


def test_missing_secret_is_named_in_one_line(monkeypatch):
    monkeypatch.delenv("JWT_SECRET")

    with pytest.raises(SystemExit, match=r"^Invalid settings: JWT_SECRET \(Field required\)$"):
        load_production_settings()


@pytest.mark.parametrize(
    "secret", ["8f3a9c1e7b2d", "x" * 64, "CHANGE-THIS-before-you-deploy-0123456789", DEVELOPMENT_JWT_SECRET]
)
def test_short_or_placeholder_secret_is_refused(monkeypatch, secret):
    monkeypatch.setenv("JWT_SECRET", secret)

    with pytest.raises(SystemExit, match="JWT_SECRET"):
        load_production_settings()


def test_sender_without_an_address_is_refused(monkeypatch):
    monkeypatch.setenv("SMTP_SENDER", "Labkin")

    with pytest.raises(SystemExit, match="SMTP_SENDER"):
        load_production_settings()


def test_model_name_without_a_base_url_is_refused(monkeypatch):
    monkeypatch.setenv("MODEL_NAME", "some-model")

    with pytest.raises(SystemExit, match="MODEL_BASE_URL and MODEL_NAME must be set together"):
        load_production_settings()


@pytest.mark.parametrize("variable_name", ["DATABASE_URL", "REDIS_URL", "MODEL_BASE_URL"])
def test_url_without_a_scheme_is_refused(monkeypatch, variable_name):
    monkeypatch.setenv(variable_name, "localhost:1234")

    with pytest.raises(SystemExit, match=rf"^Invalid settings: {variable_name} \(String should match"):
        load_production_settings()
