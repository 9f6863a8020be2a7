"""Runs the periodic jobs in the API's process, so that development needs no Redis."""

import logging
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from threading import Event, Thread

from fastapi import FastAPI

from app.jobs.schedule import PeriodicJob

logger = logging.getLogger(__name__)


@contextmanager
def run_jobs_on_threads(app: FastAPI, jobs: Iterable[PeriodicJob]) -> Iterator[None]:
    stop_event = Event()
    threads = [Thread(target=repeat_job, args=(app, job, stop_event)) for job in jobs]
    for thread in threads:
        thread.start()
    try:
        yield
    finally:
        stop_event.set()
        for thread in threads:
            thread.join()


def repeat_job(app: FastAPI, job: PeriodicJob, stop_event: Event) -> None:
    while not stop_event.wait(job.interval.total_seconds()):
        try:
            job.run(app.state.engine, app.state.settings, app.state.gateways)
        except Exception:
            logger.exception("job=%s failed", job.name)
