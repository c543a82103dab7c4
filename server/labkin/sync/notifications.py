"""Notifies the WebSockets of all API processes, through Redis pub/sub, that an account's records changed."""

import asyncio
import logging
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from uuid import UUID

from pydantic import BaseModel
from redis.asyncio import Redis
from redis.exceptions import RedisError

from labkin.redis_client import HEALTH_CHECK_INTERVAL_SECONDS, RECONNECT_DELAY_SECONDS
from labkin.settings import Settings

logger = logging.getLogger(__name__)


class ChangeNotification(BaseModel):
    account_ids: set[UUID]
    # The device session whose own sync made the change.
    excluded_session_id: UUID | None


@dataclass(eq=False)
class Subscription:
    device_session_id: UUID
    changed: asyncio.Event = field(default_factory=asyncio.Event)


def get_channel_name(settings: Settings) -> str:
    return f"{settings.redis_key_prefix}:changes"


async def publish_change(redis: Redis, settings: Settings, notification: ChangeNotification) -> None:
    try:
        await redis.publish(get_channel_name(settings), notification.model_dump_json())
    except RedisError as error:
        # The write has committed, and `ChangeBroker` notifies every socket when Redis returns.
        logger.warning("change notification was not published: error=%s", type(error).__name__)


class ChangeBroker:
    """Dispatches the notifications from one Redis connection to this process's sockets."""

    def __init__(self) -> None:
        self.subscriptions: dict[UUID, set[Subscription]] = {}

    @contextmanager
    def subscribe(self, account_id: UUID, device_session_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription(device_session_id)
        self.subscriptions.setdefault(account_id, set()).add(subscription)
        try:
            yield subscription
        finally:
            self.subscriptions[account_id].remove(subscription)
            if not self.subscriptions[account_id]:
                del self.subscriptions[account_id]

    async def relay_notifications(self, redis: Redis, settings: Settings) -> None:
        """Runs until cancelled, and reconnects after a Redis outage."""
        while True:
            try:
                async with redis.pubsub() as pubsub:
                    await pubsub.subscribe(get_channel_name(settings))
                    while True:
                        message = await pubsub.get_message(timeout=HEALTH_CHECK_INTERVAL_SECONDS)
                        if message is not None:
                            self._dispatch_message(message["type"], message["data"])
            except RedisError as error:
                logger.warning("change subscription failed: error=%s", type(error).__name__)
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    def _dispatch_message(self, message_type: str, data: bytes) -> None:
        if message_type == "message":
            notification = ChangeNotification.model_validate_json(data)
        else:
            # Redis confirms each new subscription. Notifications published before it were not received.
            notification = ChangeNotification(account_ids=set(self.subscriptions), excluded_session_id=None)
        for account_id in notification.account_ids:
            for subscription in self.subscriptions.get(account_id, ()):
                if subscription.device_session_id != notification.excluded_session_id:
                    subscription.changed.set()
