"""The API with fake gateways."""

import uvicorn
from fastapi import FastAPI

from app.factory import create_app
from app.gateways.interfaces import Gateways
from dev.gateways import FakeMailGateway, FakePushGateway
from dev.settings import build_dev_settings


def create_dev_app(database_url: str) -> FastAPI:
    gateways = Gateways(mail=FakeMailGateway(), push=FakePushGateway())
    return create_app(build_dev_settings(database_url), gateways)


def run_dev_server(database_url: str, *, host: str, port: int) -> None:
    uvicorn.run(
        create_dev_app(database_url),
        host=host,
        port=port,
        access_log=False,
        timeout_graceful_shutdown=2,
    )
