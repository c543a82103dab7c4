from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, FastAPI, Request

from labkin.ai.errors import ModelDailyCapError, ModelNotConfiguredError
from labkin.ai.model_client import Model, ModelClient, Output, Prompt
from labkin.auth.dependencies import CallerKeyDep
from labkin.rate_limit import DAY, RateLimitedError, RateLimiter, RateLimiterDep
from labkin.settings import Settings, SettingsDep


@asynccontextmanager
async def open_model_client(app: FastAPI) -> AsyncIterator[None]:
    settings: Settings = app.state.settings
    if settings.model_base_url is None or settings.model_name is None:
        app.state.model = None
        yield
        return
    api_key = settings.model_api_key.get_secret_value() if settings.model_api_key else None
    async with aclosing(ModelClient(settings.model_base_url, settings.model_name, api_key)) as model:
        app.state.model = model
        yield


@dataclass(frozen=True)
class CappedModel:
    """Counts each call against the daily cap that all callers share."""

    model: Model
    rate_limiter: RateLimiter
    calls_per_day: int

    async def generate_output(self, prompt: Prompt, output_type: type[Output]) -> Output:
        try:
            await self.rate_limiter.consume_quota("model_calls", "all", limit=self.calls_per_day, window=DAY)
        except RateLimitedError as error:
            raise ModelDailyCapError(error.message, retry_after_seconds=error.retry_after_seconds) from error
        return await self.model.generate_output(prompt, output_type)


async def get_configured_model(request: Request) -> Model | None:
    model: Model | None = request.app.state.model
    return model


async def get_optional_model(
    model: Annotated[Model | None, Depends(get_configured_model)], rate_limiter: RateLimiterDep, settings: SettingsDep
) -> Model | None:
    return None if model is None else CappedModel(model, rate_limiter, settings.model_calls_per_day)


OptionalModelDep = Annotated[Model | None, Depends(get_optional_model)]


async def require_model(
    model: OptionalModelDep, caller_key: CallerKeyDep, rate_limiter: RateLimiterDep, settings: SettingsDep
) -> Model:
    """Returns the model, and counts the request against the caller's hourly limit."""
    if model is None:
        raise ModelNotConfiguredError("MODEL_BASE_URL is not set")
    await rate_limiter.consume_quota("ai_calls", caller_key, limit=settings.ai_calls_per_hour)
    return model


ModelDep = Annotated[Model, Depends(require_model)]
