import pytest
from httpx import ASGITransport, AsyncClient
from sqlalchemy import UniqueConstraint
from sqlmodel import SQLModel


def is_indexed(foreign_key):
    table = foreign_key.table
    indexes = [
        table.primary_key,
        *(index for index in table.indexes if "postgresql_where" not in dict(index.kwargs)),
        *(item for item in table.constraints if isinstance(item, UniqueConstraint)),
    ]
    return any(index.columns[0] is foreign_key.columns[0] for index in indexes)


def test_no_cascading_delete_scans_a_whole_table():
    tables = SQLModel.metadata.sorted_tables
    foreign_keys = [key for table in tables for key in table.foreign_key_constraints]

    assert [key.name for key in foreign_keys if not is_indexed(key)] == []


@pytest.mark.commits
async def test_connection_is_released_before_the_response_is_sent(app, engine):
    connection_counts = set()

    async def observed_app(scope, receive, send):
        async def count_and_send(message):
            connection_counts.add(engine.pool.checkedout())
            await send(message)

        await app(scope, receive, count_and_send)

    await AsyncClient(transport=ASGITransport(observed_app)).get("http://testserver/health")

    assert connection_counts == {0}
