from functools import partial

import pytest

from app.mail.tasks import deliver_pending_mail
from dev.gateways import FakeMailGateway
from tests.support.client import run_concurrently
from tests.support.jobs import receive_mail, run_job
from tests.support.staff import create_invite


class FailingMailGateway(FakeMailGateway):
    def __init__(self, failing_recipient):
        super().__init__()
        self.failing_recipient = failing_recipient

    def send(self, *, recipient, **fields):
        if recipient == self.failing_recipient:
            raise ConnectionError(f"cannot deliver to recipient={recipient}")
        super().send(recipient=recipient, **fields)


@pytest.fixture
def recipient(owner_client, branch_id):
    """An address with one queued mail."""
    return create_invite(owner_client, branch_id)["email"]


def set_column_to_now(admin_connection, column, recipient):
    query = f"UPDATE pending_mail SET {column} = now() WHERE recipient = %s"
    admin_connection.execute(query, [recipient])


def test_concurrent_workers_send_mail_once(app, recipient):
    run_concurrently([partial(run_job, app, deliver_pending_mail)] * 4)

    assert len(receive_mail(app, recipient)) == 1


def test_failed_mail_waits_for_retry_delay(app, recipient):
    run_job(app, deliver_pending_mail, mail=FailingMailGateway(recipient))

    assert receive_mail(app, recipient) == []


def test_failed_mail_is_retried_when_due(app, admin_connection, recipient):
    run_job(app, deliver_pending_mail, mail=FailingMailGateway(recipient))

    set_column_to_now(admin_connection, "next_attempt_at", recipient)

    assert len(receive_mail(app, recipient)) == 1


def test_failed_mail_does_not_block_later_mail(app, owner_client, branch_id, recipient):
    later_recipient = create_invite(owner_client, branch_id)["email"]
    gateway = FailingMailGateway(recipient)

    run_job(app, deliver_pending_mail, mail=gateway)

    assert later_recipient in [mail.recipient for mail in gateway.sent]


def test_expired_mail_is_not_sent(app, admin_connection, recipient):
    set_column_to_now(admin_connection, "expires_at", recipient)

    assert receive_mail(app, recipient) == []
