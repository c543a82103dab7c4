"""Production entry point: `uvicorn --factory labkin.main:create_production_app`."""

from fastapi import FastAPI

from labkin.app import create_app
from labkin.log_config import configure_logging
from labkin.settings import load_production_settings


def create_production_app() -> FastAPI:
    configure_logging()
    return create_app(load_production_settings())
