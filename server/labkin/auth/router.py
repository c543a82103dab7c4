from fastapi import APIRouter

from labkin.auth.codes import check_code, consume_attempt, create_code_request, redeem_code
from labkin.auth.errors import InvalidTokenError
from labkin.auth.jobs import enqueue_code_delivery
from labkin.auth.schemas import CodeRequest, RefreshTokenRequest, SignInResponse, TokenPair, VerifyRequest
from labkin.auth.sessions import (
    create_device_session,
    issue_tokens,
    revoke_device_session,
    rotate_device_session,
    validate_claims,
)
from labkin.auth.tokens import decode_token
from labkin.clock import NowDep
from labkin.database import EngineDep, SessionDep, begin_transaction
from labkin.rate_limit import DAY, ClientIpDep, RateLimiterDep
from labkin.redis_client import RedisDep
from labkin.settings import SettingsDep

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code", status_code=204)
async def request_code(
    body: CodeRequest,
    client_ip: ClientIpDep,
    rate_limiter: RateLimiterDep,
    engine: EngineDep,
    redis: RedisDep,
    settings: SettingsDep,
    now: NowDep,
) -> None:
    """Emails a six-digit code. The response is the same whether or not the address has an account."""
    await rate_limiter.consume_quota("code_requests_per_ip", client_ip, limit=settings.code_requests_per_ip_per_hour)
    await rate_limiter.consume_quota(
        "code_requests_per_email", body.email, limit=settings.code_requests_per_email_per_hour
    )
    await rate_limiter.consume_quota(
        "daily_code_requests", body.email, limit=settings.code_requests_per_email_per_day, window=DAY
    )
    # The request commits before the worker can read it.
    async with begin_transaction(engine) as session:
        request_id = await create_code_request(session, body.email, now)
    await enqueue_code_delivery(redis, request_id)


@router.post("/verify")
async def verify_code(
    body: VerifyRequest,
    client_ip: ClientIpDep,
    rate_limiter: RateLimiterDep,
    engine: EngineDep,
    session: SessionDep,
    settings: SettingsDep,
    now: NowDep,
) -> SignInResponse:
    """Exchanges a code for tokens. Errors: 401 `wrong_code`, 401 `code_expired`."""
    await rate_limiter.consume_quota("code_attempts_per_ip", client_ip, limit=settings.code_attempts_per_ip_per_hour)
    # The attempt commits separately, because a wrong code rolls the request's transaction back.
    async with begin_transaction(engine) as attempt_session:
        sign_in_code = await consume_attempt(attempt_session, body.email, now)
    await check_code(sign_in_code, body.code)
    account_id = await redeem_code(session, sign_in_code)
    tokens = issue_tokens(create_device_session(session, account_id, now), settings.jwt_secret, now)
    return SignInResponse(
        access_token=tokens.access_token, refresh_token=tokens.refresh_token, user_id=account_id, email=body.email
    )


@router.post("/refresh")
async def refresh_tokens(body: RefreshTokenRequest, engine: EngineDep, settings: SettingsDep, now: NowDep) -> TokenPair:
    """Rotates the tokens. A refresh token can be repeated until its successor is used.

    Errors: 401 `invalid_token`, 401 `account_deleted`.
    """
    claims = decode_token(body.refresh_token, "refresh", settings.jwt_secret)
    # A revocation commits even though the request then fails.
    async with begin_transaction(engine) as session:
        await validate_claims(session, claims, now)
        device_session = await rotate_device_session(session, claims, now)
    if device_session is None:
        raise InvalidTokenError("refresh token was reused after its successor; the session is revoked")
    return issue_tokens(device_session, settings.jwt_secret, now)


@router.post("/sign-out", status_code=204)
async def sign_out(body: RefreshTokenRequest, session: SessionDep, settings: SettingsDep) -> None:
    """Revokes this phone's access and refresh tokens. Idempotent."""
    await revoke_device_session(session, decode_token(body.refresh_token, "refresh", settings.jwt_secret))
