from dataclasses import replace

from app.mail.tasks import deliver_pending_mail


def run_job(app, job, **gateways):
    job(app.state.engine, app.state.settings, replace(app.state.gateways, **gateways))


def receive_mail(app, recipient):
    """Deliver the due mail, and return all that `recipient` has been sent."""
    run_job(app, deliver_pending_mail)
    return [mail for mail in app.state.gateways.mail.sent if mail.recipient == recipient]
