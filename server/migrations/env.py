from typing import Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext
from sqlalchemy import NullPool, TypeDecorator, create_engine
from sqlmodel import SQLModel

# Importing the routers and tasks registers every table.
import stepwell.api
import stepwell.jobs  # noqa: F401
from stepwell.config import DatabaseSettings
from stepwell.database import build_driver_url


def is_managed_object(name: str | None, object_type: str, _parent_names: object) -> bool:
    """Exclude the tables that Celery's database broker creates for itself."""
    return not (object_type == "table" and name is not None and name.startswith("kombu_"))


def render_column_type(
    item_type: str, item: object, _context: AutogenContext
) -> str | Literal[False]:
    """Render SQLModel's column types as SQLAlchemy's, so migrations do not depend on SQLModel."""
    if item_type == "type" and isinstance(item, TypeDecorator):
        return f"sa.{item.impl!r}"
    return False


engine = create_engine(build_driver_url(DatabaseSettings().database_url), poolclass=NullPool)
with engine.connect() as connection:
    context.configure(
        connection,
        target_metadata=SQLModel.metadata,
        include_name=is_managed_object,
        render_item=render_column_type,
    )
    with context.begin_transaction():
        context.run_migrations()
