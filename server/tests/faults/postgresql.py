"""A PostgreSQL cluster that a test may stop."""

import os
import pwd
import shutil
import signal
import subprocess
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

import psycopg

from tests.support.processes import LOOPBACK_HOST, ServerProcess, find_free_port

BINARY_DIRECTORY_PATTERNS = ["usr/lib/postgresql/*/bin", "usr/pgsql-*/bin"]


def find_binary_directory():
    """Debian and Red Hat keep the server's programs off the PATH."""
    directories = os.get_exec_path()
    if shutil.which("pg_config"):
        result = subprocess.run(["pg_config", "--bindir"], capture_output=True, text=True)
        directories += result.stdout.splitlines()
    for pattern in BINARY_DIRECTORY_PATTERNS:
        directories += sorted(map(str, Path("/").glob(pattern)), reverse=True)
    initdb_path = shutil.which("initdb", path=os.pathsep.join(directories))
    assert initdb_path, f"initdb is in none of directories={directories}"
    return Path(initdb_path).resolve().parent


def get_user_options():
    """Return the `Popen` options that drop root, as which PostgreSQL refuses to run."""
    if os.geteuid() != 0:
        return {"user": os.geteuid(), "group": os.getegid()}
    account = pwd.getpwnam("nobody")
    return {"user": account.pw_uid, "group": account.pw_gid}


class PostgresqlProcess(ServerProcess):
    def __init__(self, log_directory, data_directory):
        port = find_free_port()
        self.url = f"postgresql://thaan@{LOOPBACK_HOST}:{port}/postgres"
        address_options = ["-h", LOOPBACK_HOST, "-p", str(port), "-k", ""]
        super().__init__(
            [find_binary_directory() / "postgres", "-D", data_directory, *address_options],
            log_path=log_directory / "postgresql.log",
            is_ready=self.accepts_connections,
            # An immediate shutdown writes no checkpoint, so the next start is a crash recovery.
            stop_signal=signal.SIGQUIT,
            cwd=data_directory,
            **get_user_options(),
        )

    def accepts_connections(self):
        try:
            psycopg.connect(self.url).close()
        except psycopg.OperationalError:
            return False
        return True


@contextmanager
def run_postgresql(log_directory):
    user_options = get_user_options()
    # Another user cannot enter pytest's directories, nor always TMPDIR.
    with TemporaryDirectory(prefix="thaan-cluster-", dir="/tmp") as data_directory:
        shutil.chown(data_directory, **user_options)
        options = ["--username=thaan", "--auth=trust", "--encoding=UTF8", "--locale=C", "--no-sync"]
        command = [find_binary_directory() / "initdb", *options, data_directory]
        subprocess.run(command, check=True, cwd=data_directory, **user_options)
        with PostgresqlProcess(log_directory, data_directory) as process:
            yield process
