"""The Celery application. Requests never publish to it: they write to the outbox instead."""

import logging
import uuid
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from datetime import timedelta
from typing import Any

from celery import Celery, Task
from flask import Flask

from netgallon.config import Settings
from netgallon.core.clock import get_utc_now
from netgallon.core.database import db

logger = logging.getLogger(__name__)

_periodic_jobs: dict[str, tuple[Callable[[], object], timedelta]] = {}


def run_periodically[Job: Callable[[], object]](interval: timedelta) -> Callable[[Job], Job]:
    """Schedule a function on Celery beat. It must be safe to run twice and after downtime."""

    def register_job(job: Job) -> Job:
        _periodic_jobs[f"{job.__module__}.{job.__name__}"] = (job, interval)
        return job

    return register_job


@contextmanager
def isolate_fleet_failure(fleet_id: uuid.UUID) -> Iterator[None]:
    """Roll back and log an exception, so that a job continues with the next fleet."""
    try:
        yield
    except Exception:
        db.session.rollback()
        logger.exception("A scheduled job failed for fleet_id=%s", fleet_id)


def create_celery(app: Flask, settings: Settings) -> Celery:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery: Celery = Celery(app.name, broker=settings.redis_url, task_cls=AppContextTask)
    celery.conf.update(
        broker_transport_options={"global_keyprefix": f"{settings.redis_key_prefix}:celery:"},
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        task_ignore_result=True,
        worker_prefetch_multiplier=1,
        worker_enable_remote_control=False,
        # The jobs need no record of earlier runs, so the scheduler keeps no state file.
        beat_scheduler="celery.beat:Scheduler",
        beat_schedule={
            name: _build_schedule_entry(name, interval)
            for name, (_, interval) in _periodic_jobs.items()
        },
    )
    for name, (job, _) in _periodic_jobs.items():
        celery.task(name=name, shared=False)(job)
    return celery


def _build_schedule_entry(task_name: str, interval: timedelta) -> dict[str, object]:
    return {
        "task": task_name,
        "schedule": interval,
        # The first run is due at once, so that frequent restarts cannot postpone a job.
        "last_run_at": get_utc_now() - interval,
        # A run that is still queued when the next one is due is discarded.
        "options": {"expires": interval.total_seconds()},
    }
