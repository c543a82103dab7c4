"""Runs the production entry points, and private PostgreSQL and Redis servers, as child processes."""

import os
import secrets
import shutil
import signal
import socket
import subprocess
import sys
import tempfile
from contextlib import contextmanager

import httpx2
import psycopg
import redis
from pydantic import SecretStr

from dev.databases import SERVER_DIRECTORY
from dev.settings import create_development_settings
from tests.support.waiting import wait_until

CONNECTION_ERRORS = (httpx2.TransportError, psycopg.OperationalError, redis.ConnectionError)


class Service:
    """A child process that runs inside a `with` block. `is_ready` may raise a connection error during startup."""

    def __init__(self, command, url=None, is_ready=lambda: True, kill_signal=signal.SIGKILL, **popen_options):
        self.command = command
        self.url = url
        self.is_ready = is_ready
        self.kill_signal = kill_signal
        self.popen_options = popen_options

    def __enter__(self):
        self.log_file = tempfile.TemporaryFile("a+")
        try:
            self.start()
        except BaseException:
            self.__exit__()
            raise
        return self

    def __exit__(self, *_exception):
        self.kill()
        self.log_file.close()

    def start(self):
        self.process = subprocess.Popen(
            self.command, stdout=self.log_file, stderr=self.log_file, process_group=0, **self.popen_options
        )
        wait_until(self._check_readiness)

    def kill(self):
        """Ends the process and its children without letting them finish their work."""
        if self.process.poll() is None:
            os.killpg(self.process.pid, self.kill_signal)
            self.process.wait()

    def read_log(self):
        self.log_file.seek(0)
        return self.log_file.read()

    def _check_readiness(self):
        if self.process.poll() is not None:
            raise RuntimeError(f"{self.command} exited during startup:\n{self.read_log()}")
        try:
            return self.is_ready()
        except CONNECTION_ERRORS:
            return False


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def create_production_settings(database_url, redis_url):
    """Returns the development settings with a secret that the production entry points accept, and no model."""
    settings = create_development_settings(database_url, redis_url)
    settings.jwt_secret = SecretStr(secrets.token_hex(32))
    settings.model_base_url = settings.model_name = settings.model_api_key = None
    settings.extraction_worker_count = 1
    return settings


def build_environment(settings):
    values = settings.model_dump() | {"jwt_secret": settings.jwt_secret.get_secret_value()}
    return os.environ | {name.upper(): "" if value is None else str(value) for name, value in values.items()}


def run_api(settings, factory="labkin.main:create_production_app"):
    port = find_free_port()
    url = f"http://127.0.0.1:{port}"
    return Service(
        [sys.executable, "-m", "uvicorn", "--factory", factory, "--port", str(port)],
        url,
        lambda: httpx2.get(f"{url}/health", trust_env=False).is_success,
        cwd=SERVER_DIRECTORY,
        env=build_environment(settings),
    )


def run_worker_process(settings):
    return Service([sys.executable, "-m", "labkin.worker"], cwd=SERVER_DIRECTORY, env=build_environment(settings))


def create_http_client(api):
    # Without keep-alive, no request can race with the server's closing of an idle connection.
    limits = httpx2.Limits(max_connections=None, max_keepalive_connections=0)
    return httpx2.Client(base_url=api.url, timeout=120, limits=limits, trust_env=False)


def run_private_redis():
    port = find_free_port()
    url = f"redis://127.0.0.1:{port}/0"
    command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    return Service(command, url, lambda: redis.Redis.from_url(url).ping())


@contextmanager
def run_private_postgresql():
    binary_directory = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
    # PostgreSQL refuses to run as root.
    user = "postgres" if os.geteuid() == 0 else None
    port = find_free_port()
    url = f"postgresql://labkin@127.0.0.1:{port}/postgres"

    def is_ready():
        with psycopg.connect(url):
            return True

    with tempfile.TemporaryDirectory() as data_directory:
        if user:
            shutil.chown(data_directory, user)
        options = {"user": user, "cwd": data_directory}
        initdb_arguments = [
            "-D",
            ".",
            "--username=labkin",
            "--auth=trust",
            "--encoding=UTF8",
            "--no-locale",
            "--no-sync",
        ]
        subprocess.check_output([f"{binary_directory}/initdb", *initdb_arguments], **options)
        command = [f"{binary_directory}/postgres", "-D", ".", "-h", "127.0.0.1", "-p", str(port), "-k", ""]
        # SIGQUIT is PostgreSQL's immediate shutdown: the next start performs crash recovery.
        with Service(command, url, is_ready, signal.SIGQUIT, **options) as service:
            yield service
