"""Creates and migrates databases for development, tests and benchmarks."""

import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

from app.core.database import build_libpq_url
from dev.settings import DATABASE_URL

ALEMBIC_INI_PATH = Path(__file__).parents[1] / "alembic.ini"


def replace_database_name(database_url: str, name: str) -> str:
    url = make_url(database_url).set(database=name)
    return build_libpq_url(url.render_as_string(hide_password=False))


def connect_to_server(database_url: str) -> psycopg.Connection:
    """Connect to the server's maintenance database, or exit with a one-line message."""
    try:
        return psycopg.connect(
            replace_database_name(database_url, "postgres"), autocommit=True, connect_timeout=5
        )
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0].rpartition("failed: ")[2]
        raise SystemExit(
            f"Cannot connect to PostgreSQL at {make_url(database_url)} ({cause}). "
            "Start it, or set DATABASE_URL."
        ) from None


def create_database(database_url: str) -> None:
    """Create the database of `database_url` if it is missing."""
    name = str(make_url(database_url).database)
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            connection.execute(statement.format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    name = sql.Identifier(str(make_url(database_url).database))
    with connect_to_server(database_url) as connection:
        # WITH (FORCE) fails on an autovacuum worker, which only a superuser may signal.
        # A plain DROP stops that worker itself, and waits for the terminated connections.
        connection.execute(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = %s AND usename = session_user",
            [make_url(database_url).database],
        )
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {}").format(name))


def build_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_INI_PATH, attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    command.upgrade(build_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the address of an empty database on the server of DATABASE_URL."""
    database_url = replace_database_name(DATABASE_URL, f"thaan_test_{secrets.token_hex(6)}")
    create_database(database_url)
    try:
        yield database_url
    finally:
        drop_database(database_url)
