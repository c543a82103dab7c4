"""Configuration, read from environment variables of the same name in upper case."""

from typing import Annotated, Literal, Self

from fastapi import Depends
from fastapi.requests import HTTPConnection
from pydantic import Field, NonNegativeInt, PositiveInt, SecretStr, ValidationError, field_validator, model_validator
from pydantic_core import ErrorDetails
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTER_COUNT = 10
PLACEHOLDER_SECRET_WORDS = ("secret", "change", "example", "placeholder", "password", "replace")


class DatabaseSettings(BaseSettings):
    """The subset of `Settings` that migrations need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+\w+)?://")
    database_pool_size: PositiveInt = 10


class Settings(DatabaseSettings):
    redis_url: str = Field(pattern="^(rediss?|unix)://")
    redis_key_prefix: str = "labkin"
    jwt_secret: SecretStr
    sync_epoch: str = "1"

    smtp_host: str
    smtp_port: NonNegativeInt = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender: str = Field(pattern=".@.")

    model_base_url: str | None = Field(default=None, pattern="^https?://")
    model_name: str | None = None
    model_api_key: SecretStr | None = None

    extraction_worker_count: PositiveInt = 2
    extraction_queue_size: NonNegativeInt = 8

    code_requests_per_email_per_hour: PositiveInt = 5
    code_requests_per_email_per_day: PositiveInt = 15
    code_requests_per_ip_per_hour: PositiveInt = 30
    code_attempts_per_ip_per_hour: PositiveInt = 100
    invite_attempts_per_account_per_hour: PositiveInt = 10
    invite_attempts_per_ip_per_hour: PositiveInt = 50
    invite_attempts_per_code_per_day: PositiveInt = 10
    events_per_hour: PositiveInt = 100_000
    extractions_per_hour: PositiveInt = 30
    ai_calls_per_hour: PositiveInt = 200
    model_calls_per_day: PositiveInt = 5_000

    @model_validator(mode="after")
    def check_model_settings(self) -> Self:
        if (self.model_base_url is None) != (self.model_name is None):
            raise ValueError("MODEL_BASE_URL and MODEL_NAME must be set together")
        return self


class ProductionSettings(Settings):
    @field_validator("jwt_secret")
    @classmethod
    def reject_placeholder_secret(cls, jwt_secret: SecretStr) -> SecretStr:
        value = jwt_secret.get_secret_value()
        if (
            len(value) < MIN_SECRET_LENGTH
            or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTER_COUNT
            or any(word in value.lower() for word in PLACEHOLDER_SECRET_WORDS)
        ):
            raise ValueError(f"must be at least {MIN_SECRET_LENGTH} random characters; run `openssl rand -hex 32`")
        return jwt_secret


def _describe_setting_error(error: ErrorDetails) -> str:
    variable_names = [str(field_name).upper() for field_name in error["loc"]]
    return " ".join([*variable_names, f"({error['msg']})"])


def load_production_settings() -> Settings:
    """Reads the environment, or exits with one line that names each missing or invalid variable."""
    try:
        return ProductionSettings()
    except ValidationError as error:
        descriptions = ", ".join(_describe_setting_error(details) for details in error.errors())
        raise SystemExit(f"Invalid settings: {descriptions}") from None


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


SettingsDep = Annotated[Settings, Depends(get_settings)]
