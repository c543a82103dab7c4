"""Writes openapi.json, from which the app's API types are generated: `python -m dev.openapi [--check]`."""

import argparse
import json

from dev.databases import build_database_url
from dev.paths import SERVER_DIRECTORY
from dev.settings import build_redis_url, create_development_settings
from labkin.app import create_app

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"


def render_openapi_document() -> str:
    app = create_app(create_development_settings(build_database_url(), build_redis_url()))
    return json.dumps(app.openapi(), indent=2) + "\n"


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--check", action="store_true", help="fail if the file differs from the code; write nothing")
    arguments = parser.parse_args()
    document = render_openapi_document()
    if not arguments.check:
        OPENAPI_PATH.write_text(document)
    elif OPENAPI_PATH.read_text() != document:
        raise SystemExit("openapi.json is out of date: run `poetry run python -m dev.openapi` in server/.")


if __name__ == "__main__":
    main()
