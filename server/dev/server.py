"""The API with fake gateways."""

from types import FrameType

import uvicorn
from fastapi import FastAPI

from app.factory import create_app
from app.gateways.interfaces import Gateways
from app.jobs.schedule import PERIODIC_JOBS
from dev.gateways import FakeMailGateway, FakePushGateway
from dev.jobs import run_jobs_on_threads
from dev.settings import build_dev_settings


class DevServer(uvicorn.Server):
    def handle_exit(self, _signal_number: int, _frame: FrameType | None) -> None:
        """Always stop gracefully. One Ctrl-C arrives twice: from the terminal and from npm."""
        self.should_exit = True


def create_dev_app(database_url: str) -> FastAPI:
    gateways = Gateways(mail=FakeMailGateway(), push=FakePushGateway())
    return create_app(build_dev_settings(database_url), gateways)


def run_dev_server(database_url: str, *, host: str, port: int) -> None:
    app = create_dev_app(database_url)
    config = uvicorn.Config(app, host, port, access_log=False, timeout_graceful_shutdown=2)
    with run_jobs_on_threads(app, PERIODIC_JOBS):
        DevServer(config).run()
