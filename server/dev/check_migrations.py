"""Fails if the migrations and the table models differ: `python -m dev.check_migrations`."""

from alembic import command
from alembic.util import CommandError

from dev.databases import create_alembic_config, create_temporary_database


def main() -> None:
    with create_temporary_database() as database_url:
        try:
            command.check(create_alembic_config(database_url))
        except CommandError as error:
            raise SystemExit(f"The migrations differ from the table models. {error}") from None


if __name__ == "__main__":
    main()
