"""Limits failed sign-ins. The counts are in the database, so all API processes share them."""

import math
from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlmodel import Session, col, delete, select

from coldtrail_server.errors import RateLimitError
from coldtrail_server.models import LoginAttempt
from coldtrail_server.services import locks

WINDOW = timedelta(minutes=15)
# Both limits are per e-mail address. The lower one is also per client address, so that one
# client cannot lock a user out of every other.
MAX_FAILURES_PER_CLIENT = 10
MAX_FAILURES = 50


def record_attempt(db: Session, email: str, client_address: str, *, now: datetime) -> None:
    locks.lock_login(db, email)
    attempts = db.exec(
        select(LoginAttempt)
        .where(LoginAttempt.email == email, LoginAttempt.at > now - WINDOW)
        .order_by(col(LoginAttempt.at))
    ).all()
    client_attempts = [attempt for attempt in attempts if attempt.client_address == client_address]
    _enforce_limit(client_attempts, MAX_FAILURES_PER_CLIENT, now)
    _enforce_limit(attempts, MAX_FAILURES, now)
    db.add(LoginAttempt(email=email, client_address=client_address, at=now))


def clear_attempts(db: Session, email: str, client_address: str) -> None:
    db.exec(
        delete(LoginAttempt).where(
            col(LoginAttempt.email) == email, col(LoginAttempt.client_address) == client_address
        )
    )


def delete_expired_attempts(db: Session, *, now: datetime) -> None:
    db.exec(delete(LoginAttempt).where(col(LoginAttempt.at) <= now - WINDOW))


def _enforce_limit(attempts: Sequence[LoginAttempt], limit: int, now: datetime) -> None:
    if len(attempts) >= limit:
        raise RateLimitError(math.ceil((attempts[-limit].at + WINDOW - now).total_seconds()))
