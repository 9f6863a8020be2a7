"""Writes all of a session's pending changes with one statement.

`Session.flush` sends a statement for each changed row. Here each table's rows travel as one JSON
parameter, so a slip of 300 lines takes as many statements as a slip of 3.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import lru_cache

from pydantic_core import to_json
from sqlalchemy import JSON, Executable, String, bindparam, cast, column, func, select
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.orm import class_mapper, make_transient_to_detached
from sqlalchemy.orm.attributes import instance_state, set_committed_value
from sqlmodel import Session, SQLModel

from app.core.grouping import group_by


@dataclass(frozen=True)
class TableWrite:
    model: type[SQLModel]
    # Empty for new rows.
    changed_fields: frozenset[str] = frozenset()


def flush_as_batch(session: Session) -> None:
    """Flush `session`. Its new records do not receive their generated columns."""
    new_records = list(session.new)
    records_by_write = {
        TableWrite(model): records for model, records in group_by(new_records, type).items()
    }
    for model, records in group_by(session.dirty, type).items():
        if changed_fields := find_changed_fields(records):
            records_by_write[TableWrite(model, changed_fields)] = records
    parameters = {
        f"rows_{index}": to_json(records).decode()
        for index, records in enumerate(records_by_write.values())
    }
    if parameters:
        session.connection().execute(build_batch_statement(*records_by_write), parameters)

    for record in new_records:
        mark_as_stored(session, record)
    for write, records in records_by_write.items():
        for record in records:
            for field in write.changed_fields:
                set_committed_value(record, field, getattr(record, field))


def mark_as_stored(session: Session, record: SQLModel) -> None:
    """Keep `record` in `session` as an existing row, so that a later change to it is an update."""
    session.expunge(record)
    make_transient_to_detached(record)
    session.add(record)


def find_changed_fields(records: Sequence[SQLModel]) -> frozenset[str]:
    return frozenset(
        field
        for record in records
        for field in type(record).model_fields.keys() - instance_state(record).unmodified
    )


@lru_cache(maxsize=256)
def build_batch_statement(*writes: TableWrite) -> Executable:
    statements = [build_table_write(write, f"rows_{index}") for index, write in enumerate(writes)]
    return select(1).add_cte(*(statement.cte() for statement in statements))


def build_table_write(write: TableWrite, parameter_name: str) -> Insert:
    mapper = class_mapper(write.model)
    columns = [column(each.name, each.type) for each in mapper.columns if not each.identity]
    rows = (
        func.json_to_recordset(cast(bindparam(parameter_name, type_=String), JSON))
        .table_valued(*columns)
        .render_derived(with_types=True)
    )
    statement = insert(write.model).from_select(rows.columns.keys(), select(rows))
    if not write.changed_fields:
        return statement
    # An upsert always finds its rows by the primary key, where a join may scan the table.
    return statement.on_conflict_do_update(
        index_elements=mapper.primary_key,
        set_={field: statement.excluded[field] for field in write.changed_fields},
    )
