"""Runs the solver's pure functions in worker processes with time and memory limits."""

import asyncio
import math
import multiprocessing
import resource
import signal
import sys
import time
from collections.abc import Callable
from concurrent.futures.process import BrokenProcessPool
from functools import partial
from pathlib import Path
from typing import ParamSpec, TypeVar

from pebble import ProcessExpired, ProcessPool

from stepwell.solver.errors import UnsupportedQuestionError

TASK_TIMEOUT_SECONDS = 2
ORPHAN_CPU_LIMIT_SECONDS = TASK_TIMEOUT_SECONDS + 2
MEMORY_LIMIT_BYTES = 512 * 1024 * 1024
LIMIT_ERRORS = (TimeoutError, MemoryError, OverflowError, RecursionError)
PRELOADED_MODULES = ["stepwell.solver.api"]

P = ParamSpec("P")
T = TypeVar("T")


class SolverPool:
    def __init__(self, worker_count: int) -> None:
        self._worker_count = worker_count
        self._pool = start_process_pool(worker_count)

    async def run(self, function: Callable[P, T], *args: P.args, **kwargs: P.kwargs) -> T:
        """Call a picklable `function` in a worker.

        Raises UnsupportedQuestionError when the call exceeds a limit or its worker dies.
        """
        # Pebble marks the whole pool as broken when an idle worker is killed.
        if not self._pool.active:
            self.close()
            self._pool = start_process_pool(self._worker_count)
        call = partial(function, *args, **kwargs)
        future = self._pool.submit(call_with_cpu_limit, TASK_TIMEOUT_SECONDS, call)
        try:
            return await asyncio.wrap_future(future)
        except (*LIMIT_ERRORS, ProcessExpired, BrokenProcessPool) as error:
            message = f"Solver worker did not finish: {type(error).__name__}"
            raise UnsupportedQuestionError(message) from error

    def close(self) -> None:
        self._pool.stop()  # type: ignore[no-untyped-call]
        self._pool.join()


def start_process_pool(worker_count: int) -> ProcessPool:
    context = multiprocessing.get_context("forkserver")
    context.set_forkserver_preload(PRELOADED_MODULES)
    pool = ProcessPool(worker_count, initializer=initialize_worker, context=context)
    # Pebble starts its workers on first use, which would block the event loop during a request.
    if not pool.active:
        raise BrokenProcessPool("Solver workers did not start")
    return pool


def initialize_worker() -> None:
    # Pebble's Python-level handler cannot interrupt a long big-integer operation.
    signal.signal(signal.SIGTERM, signal.SIG_DFL)
    # SIGXCPU would otherwise write a core file that contains the question.
    resource.setrlimit(resource.RLIMIT_CORE, (0, 0))
    # macOS does not enforce RLIMIT_AS.
    if sys.platform == "linux":
        page_count = int(Path("/proc/self/statm").read_text().split()[0])
        set_soft_limit(resource.RLIMIT_AS, page_count * resource.getpagesize() + MEMORY_LIMIT_BYTES)


def call_with_cpu_limit(call: Callable[[], T]) -> T:
    """Bound an orphaned worker. RLIMIT_CPU is cumulative, so each call advances it."""
    set_soft_limit(resource.RLIMIT_CPU, math.ceil(time.process_time()) + ORPHAN_CPU_LIMIT_SECONDS)
    return call()


def set_soft_limit(resource_id: int, limit: int) -> None:
    resource.setrlimit(resource_id, (limit, resource.getrlimit(resource_id)[1]))
