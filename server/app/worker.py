"""Celery entry. `celery --app=app.worker worker --beat` runs the periodic jobs and the backup."""

from datetime import UTC, datetime
from typing import Any

from celery import Celery, signals
from celery.schedules import crontab

from app import routers  # noqa: F401 (imports every table that a foreign key names)
from app.backups.service import create_due_backup
from app.core.database import create_database_engine
from app.core.logs import configure_logging, current_request_id
from app.jobs.schedule import PERIODIC_JOBS
from app.production import build_gateways, start_process

JOBS_BY_NAME = {job.name: job for job in PERIODIC_JOBS}
REDIS_TIMEOUT_SECONDS = 30

settings = start_process()
engine = create_database_engine(settings.database_url)
gateways = build_gateways(settings, engine)

app = Celery("thaan", broker=settings.redis_url)
app.conf.broker_transport_options = {
    "global_keyprefix": settings.redis_key_prefix,
    "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
    "socket_timeout": REDIS_TIMEOUT_SECONDS,
}
app.conf.broker_connection_max_retries = None
app.conf.worker_enable_remote_control = False


@signals.setup_logging.connect
def replace_celery_logging(**_arguments: Any) -> None:
    configure_logging()


@signals.worker_process_init.connect
def discard_inherited_connections(**_arguments: Any) -> None:
    """Give a forked process a pool of its own, and leave the parent's connections open."""
    engine.dispose(close=False)


@signals.task_prerun.connect
def set_request_id(task_id: str, **_arguments: Any) -> None:
    current_request_id.set(task_id)


@app.task
def run_job(job_name: str) -> None:
    JOBS_BY_NAME[job_name].run(engine, settings, gateways)


@app.task
def run_due_backup() -> None:
    create_due_backup(settings, now=datetime.now(UTC))


for job in PERIODIC_JOBS:
    seconds = job.interval.total_seconds()
    # The next run finds the same work, so runs must not accumulate while no worker is free.
    app.add_periodic_task(seconds, run_job.s(job.name), name=job.name, expires=seconds)

# The run at `backup_hour_utc` makes the dump. The others repeat one that failed or was missed.
app.add_periodic_task(crontab(minute=0), run_due_backup.s(), name="backup")
