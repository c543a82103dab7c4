import os
import signal
import subprocess
import tempfile
from collections.abc import Callable
from pathlib import Path
from typing import Self, TypedDict, Unpack

import httpx2
import psycopg
import redis

from tests.support.waiting import wait_until

CONNECTION_ERRORS = (httpx2.TransportError, psycopg.OperationalError, redis.ConnectionError)


class PopenOptions(TypedDict, total=False):
    cwd: str | Path
    env: dict[str, str]
    user: str | None


class Service:
    """A child process that runs inside a `with` block. `is_ready` may raise a connection error during startup."""

    def __init__(
        self,
        command: list[str],
        url: str = "",
        is_ready: Callable[[], object] = lambda: True,
        kill_signal: signal.Signals = signal.SIGKILL,
        **popen_options: Unpack[PopenOptions],
    ) -> None:
        self.command = command
        self.url = url
        self.is_ready = is_ready
        self.kill_signal = kill_signal
        self.popen_options = popen_options

    def __enter__(self) -> Self:
        self.log_file = tempfile.TemporaryFile("a+")
        try:
            self.start()
        except BaseException:
            self.__exit__()
            raise
        return self

    def __exit__(self, *_exception: object) -> None:
        self.kill()
        self.log_file.close()

    def start(self) -> None:
        self.process = subprocess.Popen(
            self.command, stdout=self.log_file, stderr=self.log_file, process_group=0, **self.popen_options
        )
        wait_until(self._check_readiness)

    def kill(self) -> None:
        """Ends the process and its children without letting them finish their work."""
        if self.process.poll() is None:
            os.killpg(self.process.pid, self.kill_signal)
            self.process.wait()

    def read_log(self) -> str:
        self.log_file.seek(0)
        return self.log_file.read()

    def _check_readiness(self) -> bool:
        if self.process.poll() is not None:
            raise RuntimeError(f"{self.command} exited during startup:\n{self.read_log()}")
        try:
            return bool(self.is_ready())
        except CONNECTION_ERRORS:
            return False
