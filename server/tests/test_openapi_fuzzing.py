"""Generates valid and invalid requests from openapi.json. None may cause a server error."""

import schemathesis

from dev.openapi import OPENAPI_PATH

SCHEMA = schemathesis.openapi.from_path(OPENAPI_PATH)
OPERATIONS = [SCHEMA[path][method] for path, methods in SCHEMA.raw_schema["paths"].items() for method in methods]
