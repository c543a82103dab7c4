"""Device sessions: creation, token validation, rotation and revocation."""

from datetime import datetime, timedelta
from uuid import UUID

from pydantic import SecretStr
from sqlmodel import and_, col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from labkin.auth.errors import AccountDeletedError, InvalidTokenError
from labkin.auth.models import Account, DeviceSession
from labkin.auth.schemas import TokenPair
from labkin.auth.tokens import TokenClaims, TokenKind, encode_token

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
# Each refresh extends the session. Some people open the app only after an annual checkup.
SESSION_LIFETIME = timedelta(days=400)


def issue_tokens(device_session: DeviceSession, secret: SecretStr, now: datetime) -> TokenPair:
    def issue_token(kind: TokenKind, expires_at: datetime) -> str:
        claims = TokenClaims(
            aud=kind,
            sub=device_session.account_id,
            sid=device_session.id,
            exp=int(expires_at.timestamp()),
            generation=device_session.generation,
        )
        return encode_token(claims, secret)

    return TokenPair(
        access_token=issue_token("access", now + ACCESS_TOKEN_LIFETIME),
        refresh_token=issue_token("refresh", device_session.expires_at),
    )


def create_device_session(session: AsyncSession, account_id: UUID, now: datetime) -> DeviceSession:
    device_session = DeviceSession(account_id=account_id, expires_at=now + SESSION_LIFETIME)
    session.add(device_session)
    return device_session


async def validate_claims(session: AsyncSession, claims: TokenClaims, now: datetime) -> None:
    """Raises unless the token is unexpired and its account and device session exist."""
    is_token_session = and_(DeviceSession.account_id == Account.id, DeviceSession.id == claims.sid)
    result = await session.exec(
        select(Account.id, col(DeviceSession.id).is_not(None))
        .outerjoin(DeviceSession, is_token_session)
        .where(Account.id == claims.sub)
    )
    row = result.first()
    if row is None:
        raise AccountDeletedError("the token's account has been deleted")
    _, has_device_session = row
    if not has_device_session or claims.exp <= now.timestamp():
        raise InvalidTokenError(f"{claims.aud} token is expired or revoked")


async def rotate_device_session(session: AsyncSession, claims: TokenClaims, now: datetime) -> DeviceSession | None:
    """Advances the session to the generation after `claims`, or revokes it and returns None.

    A refresh token is accepted until its successor is used, so a refresh whose response was lost can be repeated.
    An older token proves that two parties hold the session.
    """
    next_generation = claims.generation + 1
    result = await session.exec(
        update(DeviceSession)
        .where(col(DeviceSession.id) == claims.sid, col(DeviceSession.generation) <= next_generation)
        .values(generation=next_generation, expires_at=now + SESSION_LIFETIME)
        .returning(DeviceSession)
    )
    device_session: DeviceSession | None = result.scalar_one_or_none()
    if device_session is None:
        await revoke_device_session(session, claims)
    return device_session


async def revoke_device_session(session: AsyncSession, claims: TokenClaims) -> None:
    await session.exec(delete(DeviceSession).where(col(DeviceSession.id) == claims.sid))
