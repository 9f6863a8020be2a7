"""Runs pg_dump."""

import os
import subprocess
from pathlib import Path

from psycopg.conninfo import conninfo_to_dict, make_conninfo

from app.core.database import build_libpq_url

DUMP_TIMEOUT_SECONDS = 4 * 60 * 60


class DumpError(Exception):
    pass


def dump_database(database_url: str, output_path: Path) -> None:
    """Write a consistent snapshot in pg_dump's custom format, readable by its owner alone."""
    parameters = conninfo_to_dict(build_libpq_url(database_url))
    environment = dict(os.environ)
    # Every user of the machine can read a command line.
    if password := parameters.pop("password", None):
        environment["PGPASSWORD"] = str(password)
    command = [
        "pg_dump",
        "--format=custom",
        "--no-password",
        f"--file={output_path}",
        f"--dbname={make_conninfo('', **parameters)}",
    ]
    output_path.touch(mode=0o600)
    result = subprocess.run(
        command, env=environment, capture_output=True, text=True, timeout=DUMP_TIMEOUT_SECONDS
    )
    if result.returncode != 0:
        raise DumpError(f"pg_dump exited with status={result.returncode}: {result.stderr.strip()}")
