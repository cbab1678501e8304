"""The job table. It, not the broker, records pending work: the broker loses a killed task."""

from collections.abc import Collection
from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import Session, col, select
from sqlmodel.sql.expression import SelectOfScalar

from coldtrail_server.enums import JobKind
from coldtrail_server.models import Job

RETRY_DELAYS = [timedelta(minutes=minutes) for minutes in (1, 5, 15, 60)]


def enqueue_job(db: Session, kind: JobKind, target_id: UUID, *, now: datetime) -> None:
    db.add(Job(kind=kind, target_id=target_id, due_at=now))


def has_due_job(db: Session, kinds: Collection[JobKind], *, now: datetime) -> bool:
    return db.exec(_select_due_job(kinds, now)).first() is not None


def claim_due_job(db: Session, kinds: Collection[JobKind], *, now: datetime) -> Job | None:
    """Locks the job until the transaction ends, so a killed worker releases it."""
    return db.exec(_select_due_job(kinds, now).with_for_update(skip_locked=True)).first()


def postpone_job(job: Job, error: Exception, *, now: datetime) -> None:
    job.due_at = now + RETRY_DELAYS[min(job.attempt_count, len(RETRY_DELAYS) - 1)]
    job.attempt_count += 1
    job.last_error = repr(error)


def _select_due_job(kinds: Collection[JobKind], now: datetime) -> SelectOfScalar[Job]:
    return (
        select(Job)
        .where(Job.due_at <= now, col(Job.kind).in_(kinds))
        .order_by(col(Job.due_at))
        .limit(1)
    )
