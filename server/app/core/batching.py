"""Writes all of a session's pending changes with one statement.

`Session.flush` sends a statement for each changed row. Here each table's rows travel as one JSON
parameter, so a slip of 300 lines takes as many statements as a slip of 3.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import lru_cache
from itertools import chain

from pydantic_core import to_json
from sqlalchemy import Executable, String, bindparam, column, select
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.orm import class_mapper, make_transient, make_transient_to_detached
from sqlalchemy.orm.attributes import instance_state
from sqlmodel import Session, SQLModel

from app.core.bulk import build_row_source
from app.core.changes import NOTIFY_CHANGES, pop_change_payloads
from app.core.grouping import group_by


@dataclass(frozen=True)
class TableWrite:
    model: type[SQLModel]
    # Empty for new rows.
    changed_fields: frozenset[str] = frozenset()


def flush_as_batch(session: Session) -> None:
    """Flush `session` with its change events. New records do not receive generated columns."""
    for record in write_pending_records(session):
        mark_as_stored(session, record)


def commit_as_batch(session: Session) -> None:
    """Commit `session` with its change events. The written records leave it."""
    for record in write_pending_records(session):
        session.expunge(record)
    session.commit()


def write_pending_records(session: Session) -> list[SQLModel]:
    """Write and return the new and changed records, which `session` still lists as pending."""
    records_by_write = {
        TableWrite(model): records for model, records in group_by(session.new, type).items()
    }
    # `dirty` also lists the records that were assigned the values they already had.
    changed_records = filter(session.is_modified, session.dirty)
    for model, records in group_by(changed_records, type).items():
        records_by_write[TableWrite(model, find_changed_fields(records))] = records
    if not records_by_write:
        return []
    rows_by_parameter = {
        f"rows_{index}": to_json(records).decode()
        for index, records in enumerate(records_by_write.values())
    }
    parameters = {**rows_by_parameter, "payloads": pop_change_payloads(session)}
    session.connection().execute(build_batch_statement(*records_by_write), parameters)
    return list(chain.from_iterable(records_by_write.values()))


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
    # Bare column names keep the statement under 4 KB, above which psycopg parses it on each use.
    columns = [column(each.name, each.type) for each in mapper.columns if not each.identity]
    names = [each.name for each in columns]
    rows = build_row_source(write.model, bindparam(parameter_name, type_=String), names)
    statement = insert(write.model).from_select(names, select(*columns).select_from(rows))
    if not write.changed_fields:
        return statement
    # An upsert always finds its rows by the primary key, where a join may scan the table.
    return statement.on_conflict_do_update(
        index_elements=mapper.primary_key,
        set_={field: statement.excluded[field] for field in write.changed_fields},
    )
