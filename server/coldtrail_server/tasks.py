"""The Celery application. Its one task carries no data: it tells a worker to read the job table."""

from celery import Celery

from coldtrail_server.context import ServerContext
from coldtrail_server.services import job_runner

RUN_DUE_JOBS_TASK = "run_due_jobs"


def run_due_jobs(context: ServerContext) -> None:
    """Runs each job in a transaction of its own, until none is due."""
    has_run_job = True
    while has_run_job:
        with context.begin_transaction() as db:
            has_run_job = job_runner.run_next_job(db, context)


def create_celery_app(context: ServerContext) -> Celery:
    app = Celery("coldtrail", broker=context.settings.broker_url, set_as_current=False)
    app.conf.update(
        # The prefork pool shares the broker's database connection with its child processes.
        worker_pool="threads",
        worker_concurrency=2,
        worker_enable_remote_control=False,
        task_ignore_result=True,
    )

    @app.task(name=RUN_DUE_JOBS_TASK, shared=False)
    def run_due_jobs_task() -> None:
        run_due_jobs(context)

    return app
