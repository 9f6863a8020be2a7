"""Sends mail through a Celery process, the Redis at REDIS_URL and a loopback SMTP server."""

import os
import secrets
import socket
import subprocess
import sys
from email import message_from_bytes, policy
from queue import Queue
from uuid import uuid4

import pytest
from aiosmtpd.controller import Controller
from aiosmtplib import SMTPException
from redis import Redis

from app.gateways.mail import SmtpMailGateway
from app.mail.tasks import deliver_pending_mail
from tests.support.jobs import run_job
from tests.support.staff import create_invite

LOOPBACK_HOST = "127.0.0.1"
WORKER_TIMEOUT_SECONDS = 90


class RecordingHandler:
    def __init__(self):
        self.messages = Queue()

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.messages.put(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


def find_free_port():
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        return listener.getsockname()[1]


@pytest.fixture
def smtp_server():
    controller = Controller(RecordingHandler(), hostname=LOOPBACK_HOST, port=find_free_port())
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture
def redis_key_prefix(app):
    prefix = f"thaan-test-{uuid4().hex}:"
    with Redis.from_url(app.state.settings.redis_url) as redis:
        redis.ping()
        yield prefix
        for key in redis.scan_iter(f"{prefix}*"):
            redis.delete(key)


@pytest.fixture
def worker_process(app, smtp_server, redis_key_prefix, tmp_path, pytestconfig):
    # Earlier tests leave mail in the shared database.
    run_job(app, deliver_pending_mail)
    settings = app.state.settings
    environment = {
        **os.environ,
        "DATABASE_URL": settings.database_url,
        "JWT_SECRET": secrets.token_hex(),
        "AUDIT_HMAC_KEY": secrets.token_hex(),
        "REDIS_KEY_PREFIX": redis_key_prefix,
        "SMTP_HOST": smtp_server.hostname,
        "SMTP_PORT": str(smtp_server.port),
        "SMTP_SECURITY": "none",
        "SMTP_USERNAME": "",
        "SMTP_PASSWORD": "",
    }
    command = [sys.executable, "-m", "celery", "--app=app.worker", "worker"]
    options = ["--beat", f"--schedule={tmp_path / 'schedule'}", "--concurrency=1"]
    process = subprocess.Popen([*command, *options], cwd=pytestconfig.rootpath, env=environment)
    yield process
    process.terminate()
    process.wait(WORKER_TIMEOUT_SECONDS)


def test_worker_delivers_invite_over_smtp(owner_client, branch_id, smtp_server, worker_process):
    owner_client.patch("/business", {"name": "سوتی کپڑا\nBcc: other@example.com"})

    invite = create_invite(owner_client, branch_id)

    message = smtp_server.handler.messages.get(timeout=WORKER_TIMEOUT_SECONDS)
    assert message["To"] == invite["email"]
    assert message["Subject"] == "Join سوتی کپڑا Bcc: other@example.com on Thaan"
    assert invite["inviteCode"] in message.get_content()


def test_default_security_refuses_server_without_tls(app, smtp_server):
    address = {"smtp_host": smtp_server.hostname, "smtp_port": smtp_server.port}
    gateway = SmtpMailGateway(app.state.settings.model_copy(update=address))

    with pytest.raises(SMTPException, match="STARTTLS"):
        gateway.send(recipient="hina@example.com", subject="Code", body="12345678")
