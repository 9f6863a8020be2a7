"""What an import does with each row."""

from dataclasses import dataclass, field
from datetime import date
from decimal import Decimal
from typing import NamedTuple

from app.catalogue.models import Unit
from app.imports.models import ImportField, ProblemCode


class Problem(NamedTuple):
    row: int
    code: ProblemCode
    field: ImportField | None = None
    value: str = ""
    first_row: int | None = None


class Change(NamedTuple):
    row: int
    name: str
    changed_fields: list[ImportField]
    amount: Decimal | None = None
    qty: Decimal | None = None
    unit: Unit | None = None
    balance_date: date | None = None


@dataclass
class Outcome:
    errors: list[Problem] = field(default_factory=list)
    warnings: list[Problem] = field(default_factory=list)
    created: list[Change] = field(default_factory=list)
    updated: list[Change] = field(default_factory=list)
    unchanged_count: int = 0

    @property
    def valid_count(self) -> int:
        return len(self.created) + len(self.updated) + self.unchanged_count

    def add_valid_row(self, change: Change, *, is_new: bool) -> None:
        if is_new:
            self.created.append(change._replace(changed_fields=[]))
        elif change.changed_fields:
            self.updated.append(change)
        else:
            self.unchanged_count += 1
