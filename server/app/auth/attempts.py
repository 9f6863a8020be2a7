"""Rate limit on guesses, counted in PostgreSQL so that it holds across workers."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, datetime, timedelta

from sqlmodel import Session, func, select

from app.auth.errors import TooManyAttemptsError
from app.auth.models import AuthAttempt
from app.core.security import hash_token

MAX_ATTEMPT_COUNT = 5
ATTEMPT_WINDOW_MINUTES = 5


def record_attempt(session: Session, subject: str) -> AuthAttempt:
    """Commit an attempt on `subject`, unless it is at its limit. Call before the business lock."""
    now = datetime.now(UTC)
    subject_hash = hash_token(subject)
    session.exec(select(func.pg_advisory_xact_lock(func.hashtextextended(subject_hash, 0))))
    attempt_count = session.exec(
        select(func.count()).where(
            AuthAttempt.subject_hash == subject_hash,
            AuthAttempt.at > now - timedelta(minutes=ATTEMPT_WINDOW_MINUTES),
        )
    ).one()
    if attempt_count >= MAX_ATTEMPT_COUNT:
        raise TooManyAttemptsError(
            f"limit of {MAX_ATTEMPT_COUNT} attempts in {ATTEMPT_WINDOW_MINUTES} minutes"
        )
    attempt = AuthAttempt(subject_hash=subject_hash, at=now)
    session.add(attempt)
    session.commit()
    return attempt


@contextmanager
def limit_attempts(session: Session, subject: str) -> Iterator[None]:
    """Count the block as a failed attempt on `subject` unless it ends without an exception.

    The attempt is committed before the block runs, so that concurrent guesses count each other
    and a failed request's rollback does not erase it. Use it before the business lock.
    """
    attempt = record_attempt(session, subject)
    yield
    session.delete(attempt)
    session.commit()
