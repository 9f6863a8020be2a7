"""Runs migrations as the login role, which owns the tables, at DATABASE_URL."""

import os

from alembic import context
from sqlalchemy import NullPool, create_engine
from sqlmodel import SQLModel

import app.routers  # noqa: F401 (imports every table model)
from app.core.database import parse_database_url
from migrations.row_security import row_security_rewriter

database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]

with create_engine(parse_database_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(
        connection=connection,
        target_metadata=SQLModel.metadata,
        process_revision_directives=row_security_rewriter,
    )
    with context.begin_transaction():
        context.run_migrations()
