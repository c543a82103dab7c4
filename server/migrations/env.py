"""Alembic environment. The database URL comes from `config.attributes` or from DATABASE_URL."""

from alembic import context
from sqlalchemy import NullPool, create_engine

from labkin.database import parse_database_url
from labkin.settings import DatabaseSettings
from labkin.tables import metadata

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(parse_database_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=metadata)
    with context.begin_transaction():
        context.run_migrations()
