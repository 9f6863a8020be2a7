"""The production API and worker, with a Redis and an SMTP server of their own."""

import json
import os
import secrets
import sys
from contextlib import contextmanager
from email import message_from_bytes, policy
from pathlib import Path

import httpx2
from aiosmtpd.controller import Controller
from redis import Redis, RedisError

from tests.support.processes import (
    LOOPBACK_HOST,
    TIMEOUT_SECONDS,
    ServerProcess,
    find_free_port,
    wait_until,
)

SERVER_DIRECTORY = Path(__file__).parents[2]
UVICORN_COMMAND = [sys.executable, "-m", "uvicorn", "app.main:app"]
CELERY_COMMAND = [sys.executable, "-m", "celery", "--quiet", "--app=app.worker"]


def build_environment(database_url, **variables):
    return {
        "PATH": os.environ["PATH"],
        "DATABASE_URL": database_url,
        "JWT_SECRET": secrets.token_hex(),
        "AUDIT_HMAC_KEY": secrets.token_hex(),
        "BCRYPT_ROUNDS": "4",
        **variables,
    }


def parse_log(log):
    """Return the JSON lines of `log`. The supervising processes write a few plain ones."""
    return [json.loads(line) for line in log.splitlines() if line.startswith("{")]


class ApiProcess(ServerProcess):
    def __init__(self, directory, environment, *, worker_count=1):
        port = find_free_port()
        self.live_url = f"ws://{LOOPBACK_HOST}:{port}/live"
        self.http_client = httpx2.Client(
            base_url=f"http://{LOOPBACK_HOST}:{port}",
            timeout=TIMEOUT_SECONDS,
            limits=httpx2.Limits(max_connections=None, max_keepalive_connections=0),
            trust_env=False,
        )
        command = [
            *UVICORN_COMMAND,
            f"--host={LOOPBACK_HOST}",
            f"--port={port}",
            f"--workers={worker_count}",
            f"--timeout-worker-healthcheck={TIMEOUT_SECONDS}",
        ]
        super().__init__(
            command,
            log_path=directory / f"api-{port}.log",
            is_ready=self.is_healthy,
            cwd=SERVER_DIRECTORY,
            env=environment,
        )

    def is_healthy(self):
        try:
            return self.http_client.get("/health").is_success
        except httpx2.TransportError:
            return False


class RedisProcess(ServerProcess):
    """Keeps nothing on disk, so a restart loses every queued message."""

    def __init__(self, directory):
        port = find_free_port()
        self.url = f"redis://{LOOPBACK_HOST}:{port}/0"
        super().__init__(
            ["redis-server", "--bind", LOOPBACK_HOST, "--port", str(port), "--save", ""],
            log_path=directory / "redis.log",
            is_ready=self.answers_ping,
            cwd=directory,
        )

    def answers_ping(self):
        try:
            with Redis.from_url(self.url) as redis:
                return redis.ping()
        except RedisError:
            return False


class WorkerProcess(ServerProcess):
    """A forking Celery worker with its schedule. A test waits for the result of a job."""

    def __init__(self, directory, environment, *, redis, smtp_server):
        self.backup_directory = directory / "backups"
        self.environment = {
            **environment,
            "BACKUP_DIRECTORY": str(self.backup_directory),
            "REDIS_URL": redis.url,
            "SMTP_HOST": LOOPBACK_HOST,
            "SMTP_PORT": str(smtp_server.port),
            "SMTP_SECURITY": "none",
        }
        options = ["--beat", f"--schedule={directory / 'schedule'}", "--concurrency=2"]
        super().__init__(
            [*CELERY_COMMAND, "worker", *options],
            log_path=directory / "worker.log",
            is_ready=lambda: True,
            cwd=SERVER_DIRECTORY,
            env=self.environment,
        )


class SmtpServer:
    def __init__(self):
        self.port = find_free_port()
        self.messages_by_recipient = {}

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        message = message_from_bytes(envelope.content, policy=policy.default)
        self.messages_by_recipient[message["To"]] = message
        return "250 OK"

    def wait_for_message(self, recipient):
        return wait_until(lambda: self.messages_by_recipient.get(recipient))


@contextmanager
def run_smtp_server():
    server = SmtpServer()
    controller = Controller(
        server, hostname=LOOPBACK_HOST, port=server.port, ready_timeout=TIMEOUT_SECONDS
    )
    controller.start()
    try:
        yield server
    finally:
        controller.stop()
