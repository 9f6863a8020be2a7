"""Keeps dumps of the database in `backup_directory`."""

import fcntl
import logging
import os
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime, timedelta
from pathlib import Path
from subprocess import TimeoutExpired

from app.backups.dump import DumpError, dump_database
from app.core.settings import Settings

BACKUP_NAME_PATTERN = "thaan-????????T??????Z.dump"
PARTIAL_FILE_NAME = ".thaan.partial"

logger = logging.getLogger(__name__)


def build_backup_path(directory: Path, created_at: datetime) -> Path:
    """`created_at` is in UTC. The paths sort in time order."""
    return directory / f"thaan-{created_at:%Y%m%dT%H%M%SZ}.dump"


def create_due_backup(settings: Settings, *, now: datetime) -> None:
    """Create a backup unless there is one from the latest `backup_hour_utc` or later."""
    due_at = now.replace(hour=settings.backup_hour_utc, minute=0, second=0)
    if due_at > now:
        due_at -= timedelta(days=1)
    due_path = build_backup_path(settings.backup_directory, due_at)
    if all(path < due_path for path in settings.backup_directory.glob(BACKUP_NAME_PATTERN)):
        create_backup(settings, now=now)


def create_backup(settings: Settings, *, now: datetime) -> Path | None:
    """Return the new backup's path. On failure, log an error, delete no backup and return None."""
    directory = settings.backup_directory
    backup_path = build_backup_path(directory, now)
    try:
        directory.mkdir(mode=0o700, parents=True, exist_ok=True)
        with lock_directory(directory) as directory_descriptor:
            write_backup(settings.database_url, backup_path)
            # The new name reaches the disk before any old one is deleted.
            os.fsync(directory_descriptor)
            delete_backups(directory, before=now - timedelta(days=settings.backup_retention_days))
    except (DumpError, OSError, TimeoutExpired) as error:
        logger.error("the backup to directory=%s failed: %s", directory, error)
        return None
    logger.info("wrote backup_path=%s, byte_count=%d", backup_path, backup_path.stat().st_size)
    return backup_path


@contextmanager
def lock_directory(directory: Path) -> Iterator[int]:
    """Wait for any other backup to `directory`, and yield its file descriptor."""
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        fcntl.flock(descriptor, fcntl.LOCK_EX)
        yield descriptor
    finally:
        os.close(descriptor)


def write_backup(database_url: str, backup_path: Path) -> None:
    """Only a complete dump gets the name `backup_path`."""
    partial_path = backup_path.with_name(PARTIAL_FILE_NAME)
    try:
        dump_database(database_url, partial_path)
        partial_path.rename(backup_path)
    finally:
        partial_path.unlink(missing_ok=True)


def delete_backups(directory: Path, *, before: datetime) -> None:
    cutoff_path = build_backup_path(directory, before)
    for path in directory.glob(BACKUP_NAME_PATTERN):
        if path < cutoff_path:
            path.unlink()
