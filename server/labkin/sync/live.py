"""The WebSocket that prompts a phone to sync. Its messages hold no health data, and its URL holds no token."""

import asyncio
import contextlib
from collections.abc import AsyncIterator
from datetime import UTC, datetime

from fastapi import APIRouter, FastAPI, WebSocket, WebSocketDisconnect
from pydantic import ValidationError
from sqlalchemy.ext.asyncio import AsyncEngine

from labkin.auth.dependencies import authenticate_token
from labkin.auth.errors import InvalidTokenError
from labkin.auth.tokens import decode_token
from labkin.background import run_in_background
from labkin.database import EngineDep
from labkin.error_handling import BACKEND_ERRORS, convert_to_api_error
from labkin.errors import ApiError
from labkin.settings import Settings, SettingsDep
from labkin.sync.notifications import ChangeBroker
from labkin.sync.schemas import LiveAuthentication

AUTHENTICATION_TIMEOUT_SECONDS = 10
# A close code is this base plus the HTTP status, such as 4401. The close reason is the error code.
CLOSE_CODE_BASE = 4000


@contextlib.asynccontextmanager
async def run_change_broker(app: FastAPI) -> AsyncIterator[None]:
    broker = ChangeBroker()
    app.state.change_broker = broker
    async with run_in_background(broker.relay_notifications(app.state.redis, app.state.settings)):
        yield


router = APIRouter(lifespan=run_change_broker)


@router.websocket("/sync/live")
async def stream_changes(websocket: WebSocket, engine: EngineDep, settings: SettingsDep) -> None:
    """Receives `{"accessToken"}`, then sends `{"type": "changed"}` at once and after each change."""
    await websocket.accept()
    with contextlib.suppress(WebSocketDisconnect):
        try:
            await _send_notifications(websocket, await _receive_access_token(websocket), engine, settings)
        except (ApiError, *BACKEND_ERRORS) as error:
            api_error = convert_to_api_error(error)
            await websocket.close(CLOSE_CODE_BASE + api_error.status_code, api_error.code)


async def _receive_access_token(websocket: WebSocket) -> str:
    try:
        async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
            message = await websocket.receive()
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect
        return LiveAuthentication.model_validate_json(message.get("text") or "").access_token
    except (TimeoutError, ValidationError) as error:
        raise InvalidTokenError("the first message must contain accessToken") from error


async def _wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass


async def _send_notifications(websocket: WebSocket, access_token: str, engine: AsyncEngine, settings: Settings) -> None:
    """Runs until the client disconnects, and raises when the token expires or is revoked."""
    claims = decode_token(access_token, "access", settings.jwt_secret)
    broker: ChangeBroker = websocket.app.state.change_broker
    with broker.subscribe(claims.sub, claims.sid) as subscription, contextlib.ExitStack() as cleanup:
        disconnect_task = asyncio.create_task(_wait_for_disconnect(websocket))
        disconnect_task.add_done_callback(lambda _task: subscription.changed.set())
        cleanup.callback(disconnect_task.cancel)
        while not disconnect_task.done():
            subscription.changed.clear()
            now = datetime.now(UTC)
            await authenticate_token(access_token, engine, settings, now)
            await websocket.send_json({"type": "changed"})
            try:
                async with asyncio.timeout(claims.exp - now.timestamp()):
                    await subscription.changed.wait()
            except TimeoutError as error:
                raise InvalidTokenError("access token is expired") from error
