"""Records as an import will leave them."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import Select

from app.core.bulk import insert_rows, update_rows
from app.core.context import Context
from app.core.models import BusinessRecord
from app.imports.cells import build_key


@dataclass(eq=False)
class Draft:
    """One record's column values. A plain mapping is far cheaper to build than a model."""

    values: dict[str, Any]
    is_new: bool = False
    is_changed: bool = False

    @property
    def id(self) -> UUID:
        record_id: UUID = self.values["id"]
        return record_id

    def has_value(self, column: str, value: object) -> bool:
        stored = self.values[column]
        if isinstance(value, str) and stored != value:
            return build_key(stored) == build_key(value)
        return bool(stored == value)

    def set_value(self, column: str, value: object) -> bool:
        """Return whether `value` changed the record."""
        if self.has_value(column, value):
            return False
        self.values[column] = value
        self.is_changed = True
        return True

    def set_unless_blank(self, column: str, value: object) -> bool:
        """Like `set_value`, but a blank cell never clears a stored value."""
        return value is not None and value != "" and self.set_value(column, value)


def create_draft(**values: object) -> Draft:
    return Draft({"id": uuid4(), **values}, is_new=True)


def load_drafts(context: Context, statement: Select[*tuple[Any, ...]]) -> list[Draft]:
    result = context.session.connection().execute(statement)
    columns = list(result.keys())
    return [Draft(dict(zip(columns, row, strict=True))) for row in result.all()]


def save_drafts(context: Context, model: type[BusinessRecord], drafts: list[Draft]) -> None:
    changed = [draft.values for draft in drafts if draft.is_changed and not draft.is_new]
    update_rows(context, model, changed)
    insert_rows(context, model, [draft.values for draft in drafts if draft.is_new])
