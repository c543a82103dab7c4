"""Dependencies that identify the caller from the bearer token."""

from datetime import datetime
from typing import Annotated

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


async def get_optional_claims(
    credentials: CredentialsDep, engine: EngineDep, settings: SettingsDep, now: NowDep
) -> TokenClaims | None:
    """Returns None without a bearer token. An invalid token is an error."""
    return None if credentials is None else await authenticate_token(credentials.credentials, engine, settings, now)


OptionalClaimsDep = Annotated[TokenClaims | None, Depends(get_optional_claims)]


async def get_claims(claims: OptionalClaimsDep) -> TokenClaims:
    if claims is None:
        raise InvalidTokenError("Authorization header has no bearer token")
    return claims


async def get_caller_key(claims: OptionalClaimsDep, client_ip: ClientIpDep) -> str:
    """Returns the rate limit subject: the account id when signed in, otherwise the IP address."""
    return client_ip if claims is None else str(claims.sub)


ClaimsDep = Annotated[TokenClaims, Depends(get_claims)]
CallerKeyDep = Annotated[str, Depends(get_caller_key)]
