import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field, Index

from app.audit.models import AuditAction
from app.core.models import (
    AMOUNT,
    BusinessRecord,
    build_enum_type,
    build_foreign_key,
    build_sequence_field,
)


class ExpenseCategory(StrEnum):
    RENT = "rent"
    SALARY = "salary"
    UTILITIES = "utilities"
    TRANSPORT = "transport"
    OTHER = "other"


class ExpenseAction(AuditAction):
    CREATED = "expense.created"
    UPDATED = "expense.updated"
    DELETED = "expense.deleted"


class Expense(BusinessRecord, table=True):
    __table_args__ = (
        Index(None, "business_id", "date", "sequence"),
        Index(None, "branch_id", "date", "sequence"),
        build_foreign_key("branch_id", "branch"),
        build_foreign_key("shift_id", "shift"),
        build_foreign_key("created_by", "member"),
    )

    sequence: int = build_sequence_field()
    branch_id: UUID
    category: ExpenseCategory = Field(sa_type=build_enum_type(ExpenseCategory))
    amount: Decimal = Field(sa_type=AMOUNT)
    date: datetime.date
    note: str
    paid_from_drawer: bool
    # The shift whose drawer paid it. Once that shift has closed, no edit moves cash.
    shift_id: UUID | None = None
    created_by: UUID
    created_at: datetime.datetime
    # A deleted expense keeps its row, which every list and sum must leave out.
    deleted_at: datetime.datetime | None = None
