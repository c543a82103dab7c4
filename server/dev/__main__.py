"""Runs the API, the worker and a development SMTP server in one process."""

import argparse
import asyncio
import contextlib
import logging
import socket
from types import FrameType

import psycopg
import redis
import uvicorn

from dev.app import create_development_app
from dev.databases import build_database_url, drop_database, prepare_database
from dev.mailbox import Mailbox, start_smtp_server
from dev.settings import DEFAULT_SMTP_PORT, build_redis_url, create_development_settings, delete_redis_keys
from labkin.log_config import configure_logging
from labkin.settings import Settings
from labkin.worker import run_worker

SHUTDOWN_TIMEOUT_SECONDS = 2


class DevelopmentServer(uvicorn.Server):
    def handle_exit(self, sig: int, frame: FrameType | None) -> None:
        """Ignores a repeated signal: under `npm run dev`, Ctrl-C arrives from the terminal and again from npm."""
        if not self.should_exit:
            super().handle_exit(sig, frame)


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument("--host", default="0.0.0.0", help="the default lets a phone on the LAN connect")
    parser.add_argument("--port", type=int, default=8000, help="0 selects a free port")
    parser.add_argument("--smtp-port", type=int, default=DEFAULT_SMTP_PORT, help="0 selects a free port")
    parser.add_argument("--database", help="database name; default: that of DATABASE_URL, or labkin_dev")
    parser.add_argument("--redis-database", type=int, help="database number; default: that of REDIS_URL, or 0")
    parser.add_argument("--reset", action="store_true", help="drop the database and its Redis keys first")
    parser.add_argument("--quiet", action="store_true", help="log warnings and errors only")
    return parser.parse_args()


def prepare_services(settings: Settings, *, reset: bool) -> None:
    try:
        with redis.Redis.from_url(settings.redis_url, socket_connect_timeout=5) as client:
            client.ping()
        if reset:
            drop_database(settings.database_url)
            delete_redis_keys(settings)
        prepare_database(settings.database_url)
    except redis.RedisError as error:
        raise SystemExit(f"Redis is not available. Start it, or set REDIS_URL. ({error})") from None
    except (psycopg.OperationalError, psycopg.errors.InsufficientPrivilege) as error:
        cause = str(error).splitlines()[0]
        raise SystemExit(f"PostgreSQL is not available. Start it, or set DATABASE_URL. ({cause})") from None


async def run_servers(settings: Settings, host: str, port: int) -> None:
    mailbox = Mailbox()
    try:
        api_socket = socket.create_server((host, port))
        smtp_server = await start_smtp_server(mailbox, settings.smtp_port)
    except OSError as error:
        raise SystemExit(f"Cannot listen. Free the port, or pass --port or --smtp-port. ({error.strerror})") from None
    # Accepted connections inherit the option. Without it, each response waits about 40 ms for a delayed ACK.
    api_socket.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
    settings.smtp_port = smtp_server.sockets[0].getsockname()[1]

    config = uvicorn.Config(
        create_development_app(settings, mailbox),
        log_config=None,
        proxy_headers=False,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )
    print(f"API: http://localhost:{api_socket.getsockname()[1]} (sign-in codes are printed here)", flush=True)
    with contextlib.closing(smtp_server):
        async with run_worker(settings):
            await DevelopmentServer(config).serve([api_socket])


def main() -> None:
    arguments = parse_arguments()
    configure_logging(level=logging.WARNING if arguments.quiet else logging.INFO)
    settings = create_development_settings(
        build_database_url(arguments.database), build_redis_url(arguments.redis_database), arguments.smtp_port
    )
    prepare_services(settings, reset=arguments.reset)
    with contextlib.suppress(KeyboardInterrupt):
        asyncio.run(run_servers(settings, arguments.host, arguments.port))


if __name__ == "__main__":
    main()
