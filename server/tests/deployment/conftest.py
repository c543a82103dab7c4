"""A deployment of separate processes. Its PostgreSQL and Redis servers are private, so tests can kill them."""

import psycopg
import pytest
from aiosmtpd.controller import Controller

from dev.databases import prepare_database
from dev.mailbox import Mailbox
from tests.support.processes import (
    create_http_client,
    create_production_settings,
    find_free_port,
    run_api,
    run_private_postgresql,
    run_private_redis,
    run_worker_process,
)


@pytest.fixture(scope="package")
def postgresql_server():
    with run_private_postgresql() as service:
        prepare_database(service.url)
        yield service


@pytest.fixture(scope="package")
def redis_server():
    with run_private_redis() as service:
        yield service


@pytest.fixture(scope="package")
def smtp_server():
    controller = Controller(Mailbox(), hostname="127.0.0.1", port=find_free_port(), server_hostname="localhost")
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture(scope="package")
def settings(postgresql_server, redis_server, smtp_server):
    settings = create_production_settings(postgresql_server.url, redis_server.url)
    settings.smtp_port = smtp_server.port
    return settings


@pytest.fixture(scope="package")
def worker(settings):
    with run_worker_process(settings) as service:
        yield service


@pytest.fixture(scope="package")
def api(settings):
    with run_api(settings) as service:
        yield service


@pytest.fixture(scope="package")
def second_api(settings):
    with run_api(settings) as service:
        yield service


@pytest.fixture
def database(postgresql_server):
    with psycopg.connect(postgresql_server.url, autocommit=True) as connection:
        yield connection


@pytest.fixture
def client(api):
    with create_http_client(api) as client:
        yield client


@pytest.fixture
def mailbox(smtp_server, worker):
    return smtp_server.handler
