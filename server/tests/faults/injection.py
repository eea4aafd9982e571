"""Causes faults in the processes that these tests start, and in nothing else."""

import os
import signal
from contextlib import asynccontextmanager

import psutil
from sqlalchemy import text

APPLICATION_NAME = "stepwell_fault_test"
OWN_CONNECTIONS = (
    "pg_stat_activity "
    f"WHERE datname = current_database() AND application_name = '{APPLICATION_NAME}'"
)


async def fetch_scalar(engine, statement):
    async with engine.begin() as connection:
        return await connection.scalar(text(statement))


async def count_rows(engine, table_name):
    return await fetch_scalar(engine, f"SELECT count(*) FROM {table_name}")


async def drop_connections(engine):
    """Return once each connection has ended."""
    await fetch_scalar(
        engine, f"SELECT count(pg_terminate_backend(pid, 60000)) FROM {OWN_CONNECTIONS}"
    )


@asynccontextmanager
async def block_writes(engine, table_name):
    """Suspend a transaction at its first write to `table_name`."""
    async with engine.begin() as connection:
        await connection.execute(text(f"LOCK TABLE {table_name} IN SHARE MODE"))
        yield


def kill_main_process(api):
    os.kill(api.process.pid, signal.SIGKILL)


def restart_api(api):
    """Return the new base URL."""
    api.kill_group()
    api.start()
    return api.base_url


def is_running(process):
    try:
        return process.is_running() and process.status() != psutil.STATUS_ZOMBIE
    except psutil.NoSuchProcess:
        return False
