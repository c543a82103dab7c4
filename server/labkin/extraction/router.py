from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from functools import partial
from typing import Annotated

from fastapi import APIRouter, Depends, FastAPI, Form, Request
from starlette.formparsers import MultiPartParser

from labkin.ai.dependencies import OptionalModelDep
from labkin.ai.model_client import Model
from labkin.auth.dependencies import CallerKeyDep
from labkin.body_limit import MAX_BODY_BYTES_BY_PATH
from labkin.extraction.pool import ExtractionPool
from labkin.extraction.schemas import ExtractionForm, ExtractionResponse
from labkin.extraction.service import extract_upload
from labkin.rate_limit import RateLimiterDep
from labkin.settings import Settings, SettingsDep

# Starlette writes an upload above this size to a temporary file, and a page must never reach the disk.
MultiPartParser.spool_max_size = MAX_BODY_BYTES_BY_PATH["/ai/extract"]


Extractor = Callable[[ExtractionForm, Model | None], Awaitable[ExtractionResponse]]


@asynccontextmanager
async def create_pool(app: FastAPI) -> AsyncIterator[None]:
    settings: Settings = app.state.settings
    app.state.extraction_pool = ExtractionPool(settings.extraction_worker_count, settings.extraction_queue_size)
    yield


async def get_extractor(request: Request) -> Extractor:
    return partial(extract_upload, request.app.state.extraction_pool)


async def enforce_rate_limit(caller_key: CallerKeyDep, rate_limiter: RateLimiterDep, settings: SettingsDep) -> None:
    await rate_limiter.consume_quota("extractions", caller_key, limit=settings.extractions_per_hour)


router = APIRouter(prefix="/ai", tags=["ai"], lifespan=create_pool)


@router.post("/extract", dependencies=[Depends(enforce_rate_limit)])
async def extract_report(
    form: Annotated[ExtractionForm, Form(media_type="multipart/form-data")],
    extractor: Annotated[Extractor, Depends(get_extractor)],
    model: OptionalModelDep,
) -> ExtractionResponse:
    """Reads the results on a report's pages, and stores nothing.

    A page that cannot be read has an `errorCode`. When no file can be opened, the answer is 413 or 422 with that code.
    """
    return await extractor(form, model if form.use_model else None)
