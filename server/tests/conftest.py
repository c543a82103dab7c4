import psycopg
import pytest
from fastapi.testclient import TestClient
from hypothesis import settings as hypothesis_settings

from dev.databases import create_temporary_database
from dev.settings import build_redis_url, create_development_settings, delete_redis_keys
from labkin.app import create_app
from labkin.tables import metadata
from tests.support.accounts import insert_account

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
    with TestClient(app, client=("127.0.0.1", 50000)) as client:
        yield client


@pytest.fixture
def account(database, settings):
    return insert_account(database, settings)
