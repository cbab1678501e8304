"""The scheduler process: `python -m coldtrail_server.scheduler`. Run one per database."""

import logging
import signal
from contextlib import suppress
from datetime import UTC

from apscheduler.schedulers.blocking import BlockingScheduler
from celery import Celery

from coldtrail_server.context import ServerContext, create_context
from coldtrail_server.services import job_runner, jobs, maintenance
from coldtrail_server.settings import load_settings
from coldtrail_server.tasks import RUN_DUE_JOBS_TASK, create_celery_app

CLEANUP_INTERVAL_MINUTES = 15


def dispatch_due_jobs(context: ServerContext, celery_app: Celery) -> None:
    with context.begin_transaction() as db:
        kinds = job_runner.get_runnable_kinds(context)
        is_due = jobs.has_due_job(db, kinds, now=context.get_time())
    if is_due:
        celery_app.send_task(RUN_DUE_JOBS_TASK)


def delete_expired_data(context: ServerContext) -> None:
    with context.begin_transaction() as db:
        maintenance.delete_expired_data(db, context)


def main() -> None:
    logging.basicConfig()
    context = create_context(load_settings())
    # By default APScheduler skips a run that is more than a second late.
    scheduler = BlockingScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    scheduler.add_job(
        dispatch_due_jobs,
        "interval",
        args=[context, create_celery_app(context)],
        seconds=context.settings.job_poll_seconds,
    )
    scheduler.add_job(
        delete_expired_data, "interval", args=[context], minutes=CLEANUP_INTERVAL_MINUTES
    )
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with suppress(KeyboardInterrupt):
        scheduler.start()


if __name__ == "__main__":
    main()
