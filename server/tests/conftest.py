from datetime import UTC, datetime, timedelta

import psycopg
import pytest
from hypothesis import settings as hypothesis_settings

from dev.databases import create_temporary_database
from dev.mailbox import Mailbox
from dev.settings import build_redis_url, create_development_settings, delete_redis_keys
from labkin.app import create_app
from labkin.clock import get_now
from labkin.tables import metadata
from tests.support.accounts import insert_account
from tests.support.clients import create_test_client
from tests.support.mail import run_mail_delivery
from tests.support.phone import Phone
from tests.support.records import build_member

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def database(database_url):
    """An autocommit connection for arranging and inspecting rows."""
    with psycopg.connect(database_url, autocommit=True) as connection:
        yield connection


@pytest.fixture
def settings(database_url, database):
    """Settings for an empty database and Redis keyspace, with no model. A test may assign to any field."""
    settings = create_development_settings(database_url, build_redis_url())
    settings.model_base_url = settings.model_name = settings.model_api_key = None
    yield settings
    delete_redis_keys(settings)
    database.execute(";".join(f'DELETE FROM "{table.name}"' for table in reversed(metadata.sorted_tables)))


@pytest.fixture
def app(settings):
    return create_app(settings)


@pytest.fixture
def client(app):
    with create_test_client(app) as client:
        yield client


@pytest.fixture
def account(database, settings):
    return insert_account(database, settings)


@pytest.fixture
def advance_clock(app):
    """Returns a function that sets the API's clock ahead of real time by the given `timedelta` fields."""

    def set_clock_offset(**duration):
        app.dependency_overrides[get_now] = lambda: datetime.now(UTC) + timedelta(**duration)

    return set_clock_offset


@pytest.fixture
def organizer(client, account):
    return Phone(client, account)


@pytest.fixture
def relative(client, database, settings):
    return Phone(client, insert_account(database, settings))


@pytest.fixture
def unrelated_phone(client, database, settings):
    return Phone(client, insert_account(database, settings))


@pytest.fixture
def member(organizer):
    """A member that `organizer` has uploaded."""
    member = build_member()
    organizer.sync(member)
    return member


@pytest.fixture
def linked_member(member, organizer, relative):
    """`member`, linked to the account of `relative`. Both phones are up to date."""
    relative.accept_invite(organizer.create_invite(member)).raise_for_status()
    organizer.sync()
    relative.sync()
    return member


@pytest.fixture
def mailbox(client, settings):
    """The emails that the real worker delivers by SMTP."""
    with run_mail_delivery(client, settings, Mailbox()) as mailbox:
        yield mailbox
