"""The periodic jobs, which do not depend on what runs them."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import Engine

from app.core.settings import Settings
from app.gateways.interfaces import Gateways
from app.jobs.cleanup import delete_expired_records
from app.mail.tasks import deliver_pending_mail
from app.notifications.tasks import deliver_pending_notifications


@dataclass(frozen=True)
class PeriodicJob:
    """`run` finds its own work in the database, and must tolerate a concurrent run of itself."""

    run: Callable[[Engine, Settings, Gateways], None]
    interval: timedelta

    @property
    def name(self) -> str:
        return self.run.__name__


PERIODIC_JOBS = [
    PeriodicJob(deliver_pending_notifications, timedelta(seconds=3)),
    PeriodicJob(deliver_pending_mail, timedelta(seconds=3)),
    PeriodicJob(delete_expired_records, timedelta(hours=1)),
]
