"""Celery entry. `celery --app=app.worker worker --beat` runs every periodic job."""

from celery import Celery

from app.core.database import create_database_engine
from app.core.settings import Settings
from app.gateways.interfaces import Gateways
from app.gateways.mail import SmtpMailGateway
from app.gateways.push import DatabasePushGateway
from app.jobs.schedule import PERIODIC_JOBS

JOBS_BY_NAME = {job.name: job for job in PERIODIC_JOBS}

settings = Settings()
engine = create_database_engine(settings.database_url)
gateways = Gateways(mail=SmtpMailGateway(settings), push=DatabasePushGateway(engine))

app = Celery("thaan", broker=settings.redis_url)
app.conf.broker_transport_options = {"global_keyprefix": settings.redis_key_prefix}
app.conf.broker_connection_max_retries = None


@app.task
def run_job(job_name: str) -> None:
    JOBS_BY_NAME[job_name].run(engine, settings, gateways)


app.conf.beat_schedule = {
    job.name: {
        "task": run_job.name,
        "args": [job.name],
        "schedule": job.interval,
        # The next run finds the same work, so runs must not pile up while no worker is free.
        "options": {"expires": job.interval.total_seconds()},
    }
    for job in PERIODIC_JOBS
}
