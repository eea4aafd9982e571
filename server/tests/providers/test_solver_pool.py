import asyncio
import os
import signal
import time

import pytest

from stepwell.providers.solver_pool import SolverPool
from stepwell.solver.errors import UnsupportedQuestionError


@pytest.fixture
def pool():
    solver_pool = SolverPool(2)
    yield solver_pool
    solver_pool.close()


async def test_run_returns_function_result(pool):
    assert await pool.run(divmod, 7, 2) == (3, 1)


async def test_run_propagates_function_error(pool):
    with pytest.raises(ZeroDivisionError):
        await pool.run(divmod, 7, 0)


async def test_timeout_is_declined(pool):
    with pytest.raises(UnsupportedQuestionError, match="TimeoutError"):
        await pool.run(pow, 9, 9**9)


async def test_other_calls_are_served_while_one_worker_is_busy(pool):
    blocked_call = asyncio.ensure_future(pool.run(time.sleep, 60))
    await asyncio.sleep(0)

    assert await pool.run(abs, -3) == 3
    assert blocked_call.cancel()


async def test_allocation_above_memory_limit_is_declined(pool):
    with pytest.raises(UnsupportedQuestionError, match="MemoryError"):
        await pool.run(bytearray, 1024**3)


async def test_pool_serves_calls_after_busy_worker_dies(pool):
    with pytest.raises(UnsupportedQuestionError):
        await pool.run(signal.raise_signal, signal.SIGKILL)

    assert await pool.run(abs, -3) == 3


async def test_pool_serves_calls_after_idle_worker_dies(pool):
    os.kill(await pool.run(os.getpid), signal.SIGKILL)
    await asyncio.to_thread(wait_until_broken, pool)

    assert await pool.run(abs, -3) == 3


def wait_until_broken(pool):
    deadline = time.monotonic() + 10
    while pool._pool.active and time.monotonic() < deadline:
        time.sleep(0.02)
