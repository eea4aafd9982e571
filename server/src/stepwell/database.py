"""Engine and session construction, and the column definitions that tables share."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from enum import StrEnum
from typing import Any

from sqlalchemy import URL, Enum, Select, Text, cast, make_url
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import AsyncEngine, async_sessionmaker, create_async_engine
from sqlmodel import Field, SQLModel, func, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from stepwell.config import DatabaseSettings

CONNECT_TIMEOUT_SECONDS = 5
MAX_ENUM_VALUE_LENGTH = 40
UNAVAILABLE_ERRORS = (OperationalError, PoolTimeoutError)

SessionFactory = async_sessionmaker[AsyncSession]

# Deterministic constraint names let later migrations refer to them.
SQLModel.metadata.naming_convention = {
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "pk": "pk_%(table_name)s",
}


def build_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_engine(settings: DatabaseSettings) -> AsyncEngine:
    return create_async_engine(
        build_driver_url(settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_pre_ping=True,
        # Bound parameters contain students' text, which must not reach exception messages.
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, class_=AsyncSession, expire_on_commit=False)


@asynccontextmanager
async def open_standalone_session(settings: DatabaseSettings) -> AsyncIterator[AsyncSession]:
    """Open a session on its own engine, for a command or task that runs outside the API."""
    engine = create_engine(settings)
    try:
        async with create_session_factory(engine)() as db_session:
            yield db_session
    finally:
        await engine.dispose()


def select_as_json(statement: Select[Any]) -> SelectOfScalar[str]:
    """Select each row as JSON text, which Pydantic parses much faster than the ORM loads values."""
    return select(cast(func.to_json(statement.subquery().table_valued()), Text))


def build_enum_type(enum_class: type[StrEnum]) -> Any:  # noqa: ANN401 - `sa_type` is mistyped.
    """Return a VARCHAR `sa_type` for `enum_class`, so that a new member needs no migration."""
    return Enum(
        enum_class,
        native_enum=False,
        length=MAX_ENUM_VALUE_LENGTH,
        values_callable=lambda members: [member.value for member in members],
    )


def define_user_id_field(*, primary_key: bool = False, index: bool = False) -> Any:  # noqa: ANN401
    """Return a `users.id` foreign key whose row is deleted with the account."""
    return Field(foreign_key="users.id", ondelete="CASCADE", primary_key=primary_key, index=index)
