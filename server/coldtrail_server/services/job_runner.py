"""Runs due jobs."""

import logging

from sqlmodel import Session

from coldtrail_server.context import ServerContext
from coldtrail_server.enums import JobKind
from coldtrail_server.services import alerts, jobs, verification

logger = logging.getLogger(__name__)

HANDLER_BY_KIND = {
    JobKind.CHECK_SESSION: verification.check_session,
    JobKind.SEND_ALERT: alerts.send_alert,
}


def get_runnable_kinds(context: ServerContext) -> list[JobKind]:
    """Alerts stay pending until SMTP is configured."""
    return list(JobKind) if context.mailer else [JobKind.CHECK_SESSION]


def run_next_job(db: Session, context: ServerContext) -> bool:
    """Returns False if no job was due. A job that fails is postponed and blocks no other."""
    job = jobs.claim_due_job(db, get_runnable_kinds(context), now=context.get_time())
    if job is None:
        return False
    try:
        with db.begin_nested():
            HANDLER_BY_KIND[job.kind](db, context, job.target_id)
    except Exception as error:
        logger.exception("Job %s for %s failed", job.kind, job.target_id)
        jobs.postpone_job(job, error, now=context.get_time())
    else:
        db.delete(job)
    return True
