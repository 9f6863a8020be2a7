"""`python -m app.backups` creates a backup now."""

from datetime import UTC, datetime

from app.backups.service import create_backup
from app.production import start_process

if create_backup(start_process(), now=datetime.now(UTC)) is None:
    raise SystemExit(1)
