"""Runs `alembic check` on a freshly migrated database: the models must match the migrations."""

from alembic import command

from dev.databases import build_alembic_config, create_temporary_database, migrate_database

if __name__ == "__main__":
    with create_temporary_database() as database_url:
        migrate_database(database_url)
        command.check(build_alembic_config(database_url))
