"""Sends mail through a Celery process, a Redis and an SMTP server on the loopback interface."""

import pytest
from aiosmtplib import SMTPException

from app.gateways.mail import SmtpMailGateway
from app.mail.tasks import deliver_pending_mail
from tests.support.jobs import run_job
from tests.support.processes import LOOPBACK_HOST
from tests.support.servers import RedisProcess, WorkerProcess, build_environment, run_smtp_server
from tests.support.staff import create_invite


@pytest.fixture
def smtp_server():
    with run_smtp_server() as server:
        yield server


@pytest.fixture
def worker_process(app, database_url, smtp_server, tmp_path):
    # Earlier tests leave mail in the shared database.
    run_job(app, deliver_pending_mail)
    environment = build_environment(database_url)
    with (
        RedisProcess(tmp_path) as redis,
        WorkerProcess(tmp_path, environment, redis=redis, smtp_server=smtp_server),
    ):
        yield


def test_worker_delivers_invite_over_smtp(owner_client, branch_id, smtp_server, worker_process):
    owner_client.patch("/business", {"name": "سوتی کپڑا\nBcc: other@example.com"})

    invite = create_invite(owner_client, branch_id)

    message = smtp_server.wait_for_message(invite["email"])
    assert message["Subject"] == "Join سوتی کپڑا Bcc: other@example.com on Thaan"
    assert invite["inviteCode"] in message.get_content()


def test_default_security_refuses_server_without_tls(app, smtp_server):
    address = {"smtp_host": LOOPBACK_HOST, "smtp_port": smtp_server.port}
    gateway = SmtpMailGateway(app.state.settings.model_copy(update=address))

    with pytest.raises(SMTPException, match="STARTTLS"):
        gateway.send(recipient="hina@example.com", subject="Code", body="12345678")
