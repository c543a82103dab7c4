"""One-time sign-in codes: request, generation and redemption."""

import secrets
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from fastapi.concurrency import run_in_threadpool
from passlib.context import CryptContext
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, update
from sqlmodel.ext.asyncio.session import AsyncSession

from labkin.auth.errors import CodeExpiredError, WrongCodeError
from labkin.auth.models import Account, SignInCode
from labkin.auth.schemas import CODE_DIGIT_COUNT

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5
# The Argon2id parameters that OWASP recommends: 19 MiB, 2 iterations, 1 lane.
code_hasher = CryptContext(["argon2"], argon2__memory_cost=19 * 1024, argon2__rounds=2, argon2__parallelism=1)


async def create_code_request(session: AsyncSession, email: str, now: datetime) -> UUID:
    """Replaces any earlier request for `email` and returns the new request's id."""
    request_id = uuid4()
    values = {
        "id": request_id,
        "code_hash": None,
        "is_delivery_pending": True,
        "attempt_count": 0,
        "expires_at": now + CODE_LIFETIME,
    }
    await session.exec(
        insert(SignInCode).values(email=email, **values).on_conflict_do_update(index_elements=["email"], set_=values)
    )
    return request_id


def generate_code() -> str:
    return str(secrets.randbelow(10**CODE_DIGIT_COUNT)).zfill(CODE_DIGIT_COUNT)


async def store_code(session: AsyncSession, request_id: UUID, code: str, now: datetime) -> str | None:
    """Stores the hash of `code` and returns the recipient, or None if the request is no longer pending."""
    code_hash = await run_in_threadpool(code_hasher.hash, code)
    result = await session.exec(
        update(SignInCode)
        .where(col(SignInCode.id) == request_id, col(SignInCode.is_delivery_pending), col(SignInCode.expires_at) > now)
        .values(code_hash=code_hash)
        .returning(col(SignInCode.email))
    )
    email: str | None = result.scalar_one_or_none()
    return email


async def consume_attempt(session: AsyncSession, email: str, now: datetime) -> SignInCode:
    """Counts one attempt in a single statement, so that concurrent requests cannot exceed `MAX_ATTEMPT_COUNT`."""
    result = await session.exec(
        update(SignInCode)
        .where(
            col(SignInCode.email) == email,
            col(SignInCode.expires_at) > now,
            col(SignInCode.attempt_count) < MAX_ATTEMPT_COUNT,
        )
        .values(attempt_count=SignInCode.attempt_count + 1)
        .returning(SignInCode)
    )
    sign_in_code: SignInCode | None = result.scalar_one_or_none()
    if sign_in_code is None:
        raise CodeExpiredError("the address has no unexpired code with attempts left")
    return sign_in_code


async def check_code(sign_in_code: SignInCode, code: str) -> None:
    # A null hash, which means that the worker has not generated the code yet, matches nothing.
    if await run_in_threadpool(code_hasher.verify, code, sign_in_code.code_hash):
        return
    remaining_attempt_count = MAX_ATTEMPT_COUNT - sign_in_code.attempt_count
    error_class = WrongCodeError if remaining_attempt_count else CodeExpiredError
    raise error_class(f"code does not match; {remaining_attempt_count=}")


async def redeem_code(session: AsyncSession, sign_in_code: SignInCode) -> UUID:
    """Deletes the code and returns the id of its address's account, which is created if it is missing."""
    deletion = await session.exec(delete(SignInCode).where(col(SignInCode.id) == sign_in_code.id))
    if deletion.rowcount == 0:
        raise CodeExpiredError("a concurrent request has used or replaced the code")
    # ON CONFLICT DO NOTHING would return no row for an existing account.
    result = await session.exec(
        insert(Account)
        .values(id=uuid4(), email=sign_in_code.email)
        .on_conflict_do_update(index_elements=["email"], set_={"email": sign_in_code.email})
        .returning(col(Account.id))
    )
    account_id: UUID = result.scalar_one()
    return account_id
