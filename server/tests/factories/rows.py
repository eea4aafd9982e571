"""Fills and empties any table, using its column definitions."""

from datetime import date, datetime
from enum import Enum
from uuid import UUID, uuid4

from sqlalchemy import TypeDecorator, text
from sqlmodel import SQLModel

from tests.factories.users import NOW

SAMPLE_VALUES = {
    bool: True,
    bytes: b"",
    date: NOW.date(),
    datetime: NOW,
    dict: {},
    float: 1.0,
    int: 1,
    list: [],
    str: "a",
}


def build_column_value(column, rows_by_table):
    for foreign_key in column.foreign_keys:
        return rows_by_table.get(foreign_key.column.table.name, {}).get(foreign_key.column.name)

    column_type = column.type.impl if isinstance(column.type, TypeDecorator) else column.type
    python_type = column_type.python_type
    if issubclass(python_type, Enum):
        return next(iter(python_type))
    return uuid4() if python_type is UUID else SAMPLE_VALUES[python_type]


async def insert_row(db_session, table, rows_by_table):
    """Insert a row whose foreign keys refer to `rows_by_table`, and return its values."""
    values = {
        column.name: build_column_value(column, rows_by_table)
        for column in table.columns
        if column.server_default is None
    }
    result = await db_session.exec(table.insert().values(values).returning(table))
    return result.mappings().one()


async def truncate_tables(engine):
    async with engine.begin() as connection:
        await connection.execute(text(f"TRUNCATE {', '.join(SQLModel.metadata.tables)}"))
