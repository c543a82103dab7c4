"""Background delivery of sign-in codes."""

import logging
from datetime import UTC, datetime, timedelta
from uuid import UUID

from aiosmtplib import SMTPException, SMTPRecipientsRefused
from arq import ArqRedis, Retry
from sqlalchemy.exc import OperationalError
from sqlmodel import col, select, update

from labkin.auth.codes import generate_code, store_code
from labkin.auth.email import send_code_email
from labkin.auth.models import SignInCode
from labkin.database import begin_transaction
from labkin.job_context import JobContext

logger = logging.getLogger(__name__)

FIRST_RETRY_DELAY = timedelta(seconds=1)
MIN_PERMANENT_SMTP_STATUS = 500


async def enqueue_code_delivery(redis: ArqRedis, request_id: UUID) -> None:
    # arq stores and logs job arguments, so the job receives only an id. The job id makes enqueueing idempotent.
    await redis.enqueue_job(deliver_code.__name__, request_id, _job_id=f"{redis.default_queue_name}:{request_id}")


async def deliver_code(context: JobContext, request_id: UUID) -> None:
    """Generates, stores and sends the code of a request. A transient failure is retried with exponential backoff."""
    try:
        await _attempt_delivery(context, request_id)
    except (SMTPException, OSError, OperationalError) as error:
        logger.warning("sign-in code delivery failed: job_try=%d error=%s", context["job_try"], type(error).__name__)
        raise Retry(defer=FIRST_RETRY_DELAY * 2 ** (context["job_try"] - 1)) from error


async def _attempt_delivery(context: JobContext, request_id: UUID) -> None:
    code = generate_code()
    async with begin_transaction(context["engine"]) as session:
        recipient = await store_code(session, request_id, code, datetime.now(UTC))
    if recipient is None:
        return

    try:
        await send_code_email(context["settings"], recipient, code)
    except SMTPRecipientsRefused as error:
        smtp_status = error.recipients[0].code
        if smtp_status < MIN_PERMANENT_SMTP_STATUS:
            raise
        logger.warning("SMTP server refused the recipient: smtp_status=%d", smtp_status)

    async with begin_transaction(context["engine"]) as session:
        await session.exec(update(SignInCode).where(col(SignInCode.id) == request_id).values(is_delivery_pending=False))


async def enqueue_pending_deliveries(context: JobContext) -> None:
    """Enqueues the jobs that a Redis restart has lost or that ran out of tries."""
    async with begin_transaction(context["engine"]) as session:
        request_ids = await session.exec(
            select(SignInCode.id).where(SignInCode.is_delivery_pending, SignInCode.expires_at > datetime.now(UTC))
        )
    for request_id in request_ids:
        await enqueue_code_delivery(context["redis"], request_id)
