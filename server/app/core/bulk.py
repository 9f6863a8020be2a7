"""Writes many rows with one statement, where building a model for each would take seconds."""

from collections.abc import Iterable, Mapping, Sequence
from typing import Any

from pydantic_core import to_json
from sqlalchemy import (
    JSON,
    ColumnElement,
    TableValuedAlias,
    cast,
    func,
    insert,
    literal,
    select,
    text,
    update,
)
from sqlmodel import SQLModel, col

from app.core.context import Context
from app.core.database import bypass_row_security
from app.core.models import BusinessRecord

MIN_ANALYZED_ROW_COUNT = 100

# Column values by name. All rows of one call have the same keys.
Rows = Sequence[Mapping[str, Any]]


def build_row_source(
    model: type[SQLModel], document: ColumnElement[str], names: Iterable[str]
) -> TableValuedAlias:
    """Read the JSON array `document` as rows of `model`, with the columns `names`."""
    row_type = text(f"NULL::{model.__tablename__}")
    return func.json_populate_recordset(row_type, cast(document, JSON)).table_valued(*names)


def bind_rows(model: type[BusinessRecord], rows: Rows) -> TableValuedAlias:
    return build_row_source(model, literal(to_json(rows).decode()), rows[0])


def insert_rows(context: Context, model: type[BusinessRecord], rows: Rows) -> None:
    """Insert `rows`, each with its `id`, into the business of `context`."""
    if not rows:
        return
    source = select(bind_rows(model, rows), literal(context.business_id))
    connection = context.session.connection()
    connection.execute(insert(model).from_select([*rows[0], "business_id"], source))
    if len(rows) >= MIN_ANALYZED_ROW_COUNT:
        refresh_statistics(context, model)


def refresh_statistics(context: Context, model: type[BusinessRecord]) -> None:
    """Without this, the planner expects one row of the business and joins in quadratic time.

    Only the table's owner may analyze it. Until commit, this blocks other ANALYZEs but no write.
    """
    with bypass_row_security(context.session):
        context.session.connection().execute(text(f"ANALYZE {model.__tablename__}"))


def update_rows(context: Context, model: type[BusinessRecord], rows: Rows) -> None:
    """Set the values of each of `rows` on the record with its `id`."""
    if not rows:
        return
    source = bind_rows(model, rows)
    values = {name: source.c[name] for name in rows[0] if name != "id"}
    statement = update(model).where(col(model.id) == source.c.id).values(values)
    context.session.connection().execute(statement)
