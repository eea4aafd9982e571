"""Real server processes on loopback addresses, for fault tests and benchmarks."""

import os
import re
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Mapping, Sequence
from pathlib import Path
from typing import Self

from dev.databases import SERVER_DIRECTORY

HOST = "127.0.0.1"
RELEASE_ENTRY = "stepwell.main:app"
STARTUP_TIMEOUT_SECONDS = 180
POLL_INTERVAL_SECONDS = 0.05


def find_unused_port() -> int:
    with socket.create_server((HOST, 0)) as listener:
        return int(listener.getsockname()[1])


class ProcessGroup:
    """Runs `python -m ARGUMENTS` in a new process group, with its output in `log_path`."""

    def __init__(
        self, arguments: Sequence[str], environment: Mapping[str, str], log_path: Path
    ) -> None:
        self.log_path = log_path
        self._arguments = arguments
        self._environment = {**os.environ, **environment, "no_proxy": HOST}

    def __enter__(self) -> Self:
        self.start()
        return self

    def __exit__(self, *_exception_info: object) -> None:
        self.kill_group()

    def start(self) -> None:
        with self.log_path.open("wb") as log_file:
            self.process = subprocess.Popen(
                [sys.executable, "-m", *self._arguments],
                cwd=SERVER_DIRECTORY,
                env=self._environment,
                stdin=subprocess.DEVNULL,
                stdout=log_file,
                stderr=log_file,
                process_group=0,
            )

    def kill_group(self) -> None:
        # Once the leader is reaped, its ID may belong to an unrelated process.
        if self.process.returncode is None:
            os.killpg(self.process.pid, signal.SIGKILL)
            self.process.wait()


class UvicornProcess(ProcessGroup):
    """`start` returns once every worker is ready. Each start has a new `base_url`."""

    def __init__(
        self, entry: str, environment: Mapping[str, str], log_path: Path, worker_count: int = 1
    ) -> None:
        options = [f"--host={HOST}", "--port=0", f"--workers={worker_count}", "--no-access-log"]
        super().__init__(["uvicorn", entry, *options], environment, log_path)
        self._worker_count = worker_count

    def start(self) -> None:
        super().start()
        try:
            self.base_url = self._wait_until_ready()
        except BaseException:
            self.kill_group()
            raise

    def _wait_until_ready(self) -> str:
        deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
        while self.process.poll() is None and time.monotonic() < deadline:
            log = self.log_path.read_text()
            address = re.search(rf"running on (http://{HOST}:\d+)", log)
            if address and log.count("Application startup complete") >= self._worker_count:
                return address[1]
            time.sleep(POLL_INTERVAL_SECONDS)
        raise RuntimeError(f"Uvicorn did not start:\n{self.log_path.read_text()}")
