from alembic import command
from sqlalchemy import NullPool, create_engine, inspect

from app.core.database import parse_database_url
from dev.databases import build_alembic_config, create_temporary_database, migrate_database


def test_downgrade_removes_every_table():
    with create_temporary_database() as database_url:
        migrate_database(database_url)

        command.downgrade(build_alembic_config(database_url), "base")

        engine = create_engine(parse_database_url(database_url), poolclass=NullPool)
        assert inspect(engine).get_table_names() == ["alembic_version"]
