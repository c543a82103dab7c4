from fastapi import APIRouter
from sqlmodel import col, delete

from labkin.auth.models import Account, SignInCode
from labkin.linking.unlinking import unlink_deleted_account, unlink_member
from labkin.rate_limit import RateLimiterDep
from labkin.sync.dependencies import RecordWriterDep

router = APIRouter(tags=["account"])


@router.delete("/account", status_code=204)
async def delete_account(writer: RecordWriterDep, rate_limiter: RateLimiterDep) -> None:
    """Deletes the account with all its rows and Redis keys. A repeated request gets 401 `account_deleted`."""
    await writer.lock_members()
    for member in list(writer.members.values()):
        if member.linked_account_id == writer.account_id:
            await unlink_deleted_account(writer, member)
        elif member.linked_account_id is not None:
            await unlink_member(writer, member)

    account = await writer.session.get_one(Account, writer.account_id)
    await writer.session.exec(delete(SignInCode).where(col(SignInCode.email) == account.email))
    # Foreign keys cascade to every other table.
    await writer.session.delete(account)
    await rate_limiter.delete_counters([str(account.id), account.email])
    # The notification closes the sockets of the account's other phones.
    writer.affected_account_ids.add(account.id)
