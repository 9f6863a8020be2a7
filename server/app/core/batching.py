"""Writes all of a session's pending changes with one statement.

`Session.flush` sends a statement for each changed row. Here each table's rows travel as one JSON
parameter, so a slip of 300 lines takes as many statements as a slip of 3.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import lru_cache
from itertools import chain

from pydantic_core import to_json
from sqlalchemy import JSON, Executable, String, bindparam, cast, column, func, select
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.orm import class_mapper, make_transient, make_transient_to_detached
from sqlalchemy.orm.attributes import instance_state
from sqlmodel import Session, SQLModel

from app.core.changes import NOTIFY_CHANGES, pop_change_payloads
from app.core.grouping import group_by


@dataclass(frozen=True)
class TableWrite:
    model: type[SQLModel]
    # Empty for new rows.
    changed_fields: frozenset[str] = frozenset()


def flush_as_batch(session: Session) -> None:
    """Flush `session` with its change events. New records do not receive generated columns."""
    records_by_write = {
        TableWrite(model): records for model, records in group_by(session.new, type).items()
    }
    for model, records in group_by(session.dirty, type).items():
        if changed_fields := find_changed_fields(records):
            records_by_write[TableWrite(model, changed_fields)] = records
    if not records_by_write:
        return
    rows_by_parameter = {
        f"rows_{index}": to_json(records).decode()
        for index, records in enumerate(records_by_write.values())
    }
    parameters = {**rows_by_parameter, "payloads": pop_change_payloads(session)}
    session.connection().execute(build_batch_statement(*records_by_write), parameters)
    for record in chain.from_iterable(records_by_write.values()):
        mark_as_stored(session, record)


def mark_as_stored(session: Session, record: SQLModel) -> None:
    """Keep `record` in `session` as an unchanged row, so that a later change to it is an update."""
    make_transient(record)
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
    return NOTIFY_CHANGES.add_cte(*(statement.cte() for statement in statements))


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
