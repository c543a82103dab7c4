"""Dependencies that identify the caller from the bearer token."""

from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.ext.asyncio import AsyncEngine

from labkin.auth.errors import InvalidTokenError
from labkin.auth.sessions import validate_claims
from labkin.auth.tokens import TokenClaims, decode_token
from labkin.clock import NowDep
from labkin.database import EngineDep, begin_transaction
from labkin.rate_limit import ClientIpDep
from labkin.settings import Settings, SettingsDep

CredentialsDep = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def authenticate_token(access_token: str, engine: AsyncEngine, settings: Settings, now: datetime) -> TokenClaims:
    claims = decode_token(access_token, "access", settings.jwt_secret)
    # A separate transaction, so that a slow AI call holds no database connection.
    async with begin_transaction(engine) as session:
        await validate_claims(session, claims, now)
    return claims


async def get_optional_account_id(
    credentials: CredentialsDep, engine: EngineDep, settings: SettingsDep, now: NowDep
) -> UUID | None:
    """Returns None without a bearer token. An invalid token is an error."""
    if credentials is None:
        return None
    claims = await authenticate_token(credentials.credentials, engine, settings, now)
    return claims.sub


OptionalAccountIdDep = Annotated[UUID | None, Depends(get_optional_account_id)]


async def get_account_id(account_id: OptionalAccountIdDep) -> UUID:
    if account_id is None:
        raise InvalidTokenError("Authorization header has no bearer token")
    return account_id


async def get_caller_key(account_id: OptionalAccountIdDep, client_ip: ClientIpDep) -> str:
    """Returns the rate limit subject: the account id when signed in, otherwise the IP address."""
    return client_ip if account_id is None else str(account_id)


AccountIdDep = Annotated[UUID, Depends(get_account_id)]
CallerKeyDep = Annotated[str, Depends(get_caller_key)]
