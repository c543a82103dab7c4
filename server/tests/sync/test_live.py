import time
from contextlib import contextmanager

import pytest
from fastapi import WebSocketDisconnect
from redis import Redis

from labkin.auth.tokens import decode_token, encode_token
from labkin.sync.notifications import get_channel_name
from tests.support.accounts import insert_device_session
from tests.support.phone import Phone
from tests.support.records import build_chat_message, build_log
from tests.support.waiting import wait_until

CHANGED = {"type": "changed"}


@contextmanager
def open_socket(phone):
    with phone.client.websocket_connect("/sync/live") as socket:
        socket.send_json({"accessToken": phone.account.access_token})
        assert socket.receive_json() == CHANGED
        yield socket


def receive_close_status(socket):
    with pytest.raises(WebSocketDisconnect) as raised:
        socket.receive_json()
    return raised.value.code, raised.value.reason


def assert_no_notification_is_pending(socket, phone):
    """Notifications arrive in order, so none is pending if the next event is the close frame of account deletion."""
    phone.delete_account()
    assert receive_close_status(socket) == (4401, "account_deleted")


@pytest.fixture(autouse=True)
def wait_for_redis_subscription(client, settings):
    """A new subscription notifies every socket, which these tests must not mistake for a change."""
    with Redis.from_url(settings.redis_url) as redis:
        wait_until(lambda: redis.pubsub_channels(get_channel_name(settings)))


@pytest.fixture
def second_phone(client, account, database, settings):
    return Phone(client, insert_device_session(database, settings, account.id, account.email))


def test_change_notifies_the_accounts_other_phone(organizer, second_phone, member):
    with open_socket(second_phone) as socket:
        organizer.sync(build_log(member))

        assert socket.receive_json() == CHANGED


def test_change_notifies_the_linked_account(organizer, relative, linked_member):
    with open_socket(relative) as socket:
        organizer.sync(build_log(linked_member))

        assert socket.receive_json() == CHANGED


def test_nudge_notifies_its_recipient(organizer, relative, linked_member):
    with open_socket(relative) as socket:
        organizer.send_nudge(linked_member)

        assert socket.receive_json() == CHANGED


def test_unlinking_notifies_the_relative(organizer, relative, linked_member):
    with open_socket(relative) as socket:
        organizer.unlink_member(linked_member)

        assert socket.receive_json() == CHANGED


def test_change_does_not_notify_the_phone_that_made_it(organizer, member):
    with open_socket(organizer) as socket:
        organizer.sync(build_log(member))

        assert_no_notification_is_pending(socket, organizer)


def test_change_does_not_notify_another_account(organizer, unrelated_phone, member):
    with open_socket(unrelated_phone) as socket:
        organizer.sync(build_log(member))

        assert_no_notification_is_pending(socket, unrelated_phone)


def test_change_does_not_notify_an_unlinked_relative(organizer, relative, linked_member):
    with open_socket(relative) as socket:
        organizer.unlink_member(linked_member)
        socket.receive_json()

        organizer.sync(build_log(linked_member))

        assert_no_notification_is_pending(socket, relative)


def test_chat_message_does_not_notify_the_linked_account(organizer, relative, linked_member):
    with open_socket(relative) as socket:
        organizer.sync(build_chat_message(linked_member))

        assert_no_notification_is_pending(socket, relative)


@pytest.mark.parametrize("message", ['{"accessToken": "forged"}', "{}", "not JSON", '{"accessToken": "\\ud83d"}'])
def test_socket_closes_without_a_valid_token(client, message):
    with client.websocket_connect("/sync/live") as socket:
        socket.send_text(message)

        assert receive_close_status(socket) == (4401, "invalid_token")


def test_socket_closes_when_its_token_expires(client, account, settings):
    claims = decode_token(account.access_token, "access", settings.jwt_secret)
    claims.exp = int(time.time()) + 2

    with client.websocket_connect("/sync/live") as socket:
        socket.send_json({"accessToken": encode_token(claims, settings.jwt_secret)})
        close_message = next(message for message in iter(socket.receive, None) if message["type"] == "websocket.close")

    assert (close_message["code"], close_message["reason"]) == (4401, "invalid_token")


def test_signed_out_phone_receives_no_notification(client, organizer, second_phone, member):
    with open_socket(second_phone) as socket:
        client.post("/auth/sign-out", json={"refreshToken": second_phone.account.refresh_token})

        organizer.sync(build_log(member))

        assert receive_close_status(socket) == (4401, "invalid_token")
