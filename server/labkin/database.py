"""The PostgreSQL engine and the transaction that spans one request."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy import URL, MetaData, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlmodel import SQLModel
from sqlmodel.ext.asyncio.session import AsyncSession

from labkin.settings import DatabaseSettings

CONNECT_TIMEOUT_SECONDS = 5


class TableModel(SQLModel):
    """Base class of tables. Deterministic constraint names let migrations refer to them."""

    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )


def parse_database_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(settings: DatabaseSettings) -> AsyncEngine:
    return create_async_engine(
        parse_database_url(settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        # Replaces connections that a PostgreSQL restart has closed.
        pool_pre_ping=True,
        hide_parameters=True,
        # No prepared statements: a plan cached while a table was small scans it sequentially after a large upload.
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS, "prepare_threshold": None},
    )


@asynccontextmanager
async def begin_transaction(engine: AsyncEngine) -> AsyncIterator[AsyncSession]:
    """Yields a session that commits on exit, or rolls back on an exception."""
    async with AsyncSession(engine, expire_on_commit=False) as session, session.begin():
        yield session


async def get_engine(connection: HTTPConnection) -> AsyncEngine:
    engine: AsyncEngine = connection.app.state.engine
    return engine


EngineDep = Annotated[AsyncEngine, Depends(get_engine)]


async def get_session(engine: EngineDep) -> AsyncIterator[AsyncSession]:
    async with begin_transaction(engine) as session:
        yield session


# The "function" scope commits before the response is sent, so a client never sees success for a lost write.
SessionDep = Annotated[AsyncSession, Depends(get_session, scope="function")]
