"""The API with its development additions: the /dev routes, and CORS for the browser preview."""

import ipaddress

from fastapi import APIRouter, Depends, FastAPI, HTTPException, Request
from fastapi.middleware.cors import CORSMiddleware

from dev.ai_stand_in import AiStandIn
from dev.mailbox import Mailbox, ReceivedEmail
from labkin.app import create_app
from labkin.settings import Settings

LOOPBACK_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?"


async def require_loopback_client(request: Request) -> None:
    if request.client is None or not ipaddress.ip_address(request.client.host).is_loopback:
        raise HTTPException(404)


def create_development_app(settings: Settings, mailbox: Mailbox) -> FastAPI:
    router = APIRouter(prefix="/dev", dependencies=[Depends(require_loopback_client)], include_in_schema=False)

    @router.get("/emails")
    async def list_emails(to: str) -> list[ReceivedEmail]:
        return mailbox.list_emails(to)

    ai_stand_in = AiStandIn()
    router.include_router(ai_stand_in.router)

    app = create_app(settings, ai_stand_in.overrides)
    app.include_router(router)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=LOOPBACK_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    return app
