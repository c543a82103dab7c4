"""Runs the production entry points, and private PostgreSQL and Redis servers, as child processes."""

import os
import secrets
import shutil
import signal
import socket
import subprocess
import sys
import tempfile
from collections.abc import Iterator
from contextlib import contextmanager

import httpx2
import psycopg
import redis
from pydantic import SecretStr

from dev.paths import SERVER_DIRECTORY
from dev.settings import create_development_settings
from labkin.settings import Settings
from tests.support.service import PopenOptions, Service


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def create_production_settings(database_url: str, redis_url: str) -> Settings:
    """Returns the development settings with a secret that the production entry points accept, and no model."""
    settings = create_development_settings(database_url, redis_url)
    settings.jwt_secret = SecretStr(secrets.token_hex(32))
    settings.model_base_url = settings.model_name = settings.model_api_key = None
    settings.extraction_worker_count = 1
    return settings


def build_environment(settings: Settings) -> dict[str, str]:
    values = settings.model_dump() | {"jwt_secret": settings.jwt_secret.get_secret_value()}
    return os.environ | {name.upper(): "" if value is None else str(value) for name, value in values.items()}


def run_api(settings: Settings, factory: str = "labkin.main:create_production_app") -> Service:
    port = find_free_port()
    url = f"http://127.0.0.1:{port}"
    return Service(
        [sys.executable, "-m", "uvicorn", "--factory", factory, "--port", str(port)],
        url,
        lambda: httpx2.get(f"{url}/health", trust_env=False).is_success,
        cwd=SERVER_DIRECTORY,
        env=build_environment(settings),
    )


def run_worker_process(settings: Settings) -> Service:
    return Service([sys.executable, "-m", "labkin.worker"], cwd=SERVER_DIRECTORY, env=build_environment(settings))


def create_http_client(api: Service) -> httpx2.Client:
    # Without keep-alive, no request can race with the server's closing of an idle connection.
    limits = httpx2.Limits(max_connections=None, max_keepalive_connections=0)
    return httpx2.Client(base_url=api.url, timeout=120, limits=limits, trust_env=False)


def run_private_redis() -> Service:
    port = find_free_port()
    url = f"redis://127.0.0.1:{port}/0"
    command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    return Service(command, url, lambda: redis.Redis.from_url(url).ping())


@contextmanager
def run_private_postgresql() -> Iterator[Service]:
    binary_directory = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
    # PostgreSQL refuses to run as root.
    user = "postgres" if os.geteuid() == 0 else None
    port = find_free_port()
    url = f"postgresql://labkin@127.0.0.1:{port}/postgres"

    def is_ready() -> bool:
        with psycopg.connect(url):
            return True

    with tempfile.TemporaryDirectory() as data_directory:
        if user:
            shutil.chown(data_directory, user)
        options: PopenOptions = {"user": user, "cwd": data_directory}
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
