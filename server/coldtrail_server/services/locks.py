"""PostgreSQL advisory locks, held until the transaction ends.

To avoid deadlocks, a transaction that holds several session locks takes the records lock first.
"""

from uuid import UUID

from sqlmodel import Session, text

LOCK_STATEMENT = text("SELECT pg_advisory_xact_lock(hashtextextended(:name, 0))")


def lock_records(db: Session) -> None:
    """Serializes writes of logger rows and sessions.

    A session and its registration therefore cannot miss each other, and the logger feed's change
    numbers commit in order.
    """
    _acquire_lock(db, "records")


def lock_session(db: Session, session_id: UUID) -> None:
    """Serializes changes to one session and its files, whether or not its row exists yet."""
    _acquire_lock(db, f"session:{session_id}")


def lock_chains(db: Session, key_hash: str) -> None:
    """Serializes appends to one phone's audit chains."""
    _acquire_lock(db, f"chains:{key_hash}")


def lock_login(db: Session, email: str) -> None:
    """Serializes the counting of one address's sign-in attempts."""
    _acquire_lock(db, f"login:{email}")


def _acquire_lock(db: Session, name: str) -> None:
    db.connection().execute(LOCK_STATEMENT, {"name": name})
