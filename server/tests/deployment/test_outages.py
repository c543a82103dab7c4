import json
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing, contextmanager

import httpx2
import psycopg
import pytest
from websockets.sync.client import connect

from tests.support.mail import sign_in
from tests.support.processes import create_http_client
from tests.support.records import build_log
from tests.support.responses import get_error
from tests.support.waiting import TIMEOUT_SECONDS, wait_until

CHANGED = {"type": "changed"}


@contextmanager
def stop_service(service):
    service.kill()
    try:
        yield
    finally:
        service.start()


@contextmanager
def suspend_sync(database_url, phone, changes):
    """Yields a future for a sync that has advanced its member's version and is waiting to store its records."""
    with ThreadPoolExecutor() as executor, closing(psycopg.connect(database_url)) as connection:
        connection.execute("LOCK TABLE record IN SHARE MODE")
        response = executor.submit(phone.send_request, "POST", "/sync", {"changes": changes, "cursors": phone.cursors})
        wait_until(lambda: connection.execute("SELECT 1 FROM pg_locks WHERE NOT granted").fetchone())
        yield response


@contextmanager
def open_socket(api, phone):
    with connect(f"{api.url.replace('http', 'ws')}/sync/live", proxy=None) as socket:
        socket.send(json.dumps({"accessToken": phone.account.access_token}))
        assert receive_message(socket) == CHANGED
        yield socket


def receive_message(socket):
    return json.loads(socket.recv(TIMEOUT_SECONDS))


@pytest.fixture
def logs(member):
    return [build_log(member, day_index) for day_index in range(100)]


def test_two_api_processes_deliver_each_others_live_updates(api, second_api, organizer, relative, linked_member):
    with (
        create_http_client(second_api) as relative.client,
        open_socket(api, organizer) as organizer_socket,
        open_socket(second_api, relative) as relative_socket,
    ):
        organizer.sync(build_log(linked_member, 0))
        relative.sync(build_log(linked_member, 1))

        assert [receive_message(relative_socket), receive_message(organizer_socket)] == [CHANGED, CHANGED]


def test_killing_the_api_during_a_sync_loses_nothing(api, settings, organizer, member, logs):
    with suspend_sync(settings.database_url, organizer, logs) as response, stop_service(api):
        assert isinstance(response.exception(), httpx2.TransportError)
    second_phone = organizer.create_second_phone()
    assert second_phone.sync()["cursors"] == {member["id"]: 1}

    organizer.sync(*logs)

    assert [record["payload"] for record in second_phone.sync()["records"]] == [log["payload"] for log in logs]


def test_postgresql_crash_during_a_sync_loses_nothing(postgresql_server, settings, organizer, logs):
    organizer.sync(*logs[:50])
    with suspend_sync(settings.database_url, organizer, logs[50:]) as response, stop_service(postgresql_server):
        assert get_error(response.result()) == (503, "service_unavailable")

    organizer.sync(*logs[50:])

    assert organizer.download_payloads("dailyLog") == [log["payload"] for log in logs]


def test_first_request_after_a_postgresql_restart_succeeds(postgresql_server, organizer, member):
    postgresql_server.kill()
    postgresql_server.start()

    assert organizer.download_payloads("member") == [member["payload"]]


@pytest.mark.parametrize("service_name", ["postgresql_server", "redis_server"])
def test_health_reports_an_outage_with_a_retry_delay(request, client, service_name):
    with stop_service(request.getfixturevalue(service_name)):
        response = client.get("/health")

    assert (response.status_code, response.headers["Retry-After"]) == (503, "5")


def test_sync_works_while_redis_is_down(redis_server, organizer, logs):
    with stop_service(redis_server):
        organizer.sync(*logs)

        assert len(organizer.download_payloads("dailyLog")) == len(logs)


def test_change_during_a_redis_outage_is_announced_afterwards(api, redis_server, organizer, relative, linked_member):
    with open_socket(api, relative) as socket:
        with stop_service(redis_server):
            organizer.sync(build_log(linked_member))

        assert receive_message(socket) == CHANGED


@pytest.mark.parametrize("service_name", ["postgresql_server", "redis_server"])
def test_worker_delivers_codes_after_a_restart(request, client, mailbox, service_name):
    account = sign_in(client, mailbox, "alex@example.com")
    service = request.getfixturevalue(service_name)

    service.kill()
    service.start()

    assert sign_in(client, mailbox, account.email).id == account.id
