"""Creates, migrates and drops databases for development, tests and benchmarks."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg.sql import SQL, Identifier
from sqlalchemy import make_url

from dev.paths import SERVER_DIRECTORY

# Without a host or user, libpq connects as the current user through the local socket, or as PGHOST and PGUSER specify.
DEFAULT_DATABASE_URL = "postgresql:///labkin_dev"


def build_database_url(database_name: str | None = None) -> str:
    """Returns DATABASE_URL, or the local default, with `database_name` in place of its own."""
    url = make_url(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)
    return url.set(database=database_name).render_as_string(hide_password=False)


def get_database_name(database_url: str) -> str:
    database_name = make_url(database_url).database
    if not database_name:
        raise SystemExit("DATABASE_URL names no database.")
    return database_name


def connect_to_maintenance_database(database_url: str) -> psycopg.Connection:
    url = make_url(database_url).set(drivername="postgresql", database="postgres")
    return psycopg.connect(url.render_as_string(hide_password=False), autocommit=True, connect_timeout=5)


def create_alembic_config(database_url: str) -> Config:
    return Config(toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"database_url": database_url})


def prepare_database(database_url: str) -> None:
    """Creates the database if it is missing and applies all migrations."""
    database_name = get_database_name(database_url)
    with connect_to_maintenance_database(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [database_name]).fetchone():
            statement = SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(Identifier(database_name)))
    command.upgrade(create_alembic_config(database_url), "head")


def drop_database(database_url: str) -> None:
    with connect_to_maintenance_database(database_url) as connection:
        statement = SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
        connection.execute(statement.format(Identifier(get_database_name(database_url))))


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yields the URL of a migrated database with a unique name, and drops it on exit."""
    database_url = build_database_url(f"labkin_temporary_{uuid4().hex[:12]}")
    try:
        prepare_database(database_url)
        yield database_url
    finally:
        drop_database(database_url)
