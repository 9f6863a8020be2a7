import datetime
from uuid import UUID

from pydantic import Field

from app.branches.schemas import BranchFilter
from app.core.dates import DateFilter
from app.core.pagination import PageQuery
from app.core.schemas import ApiModel, DecimalString, Note, PositiveAmount, RequestModel
from app.expenses.models import ExpenseCategory


class ExpenseCreate(RequestModel):
    branch_id: UUID
    category: ExpenseCategory
    amount: PositiveAmount
    date: datetime.date | None = Field(default=None, description="The default is today.")
    note: Note = ""
    paid_from_drawer: bool = Field(default=False, description="Needs an open shift in the branch.")


class ExpenseUpdate(RequestModel):
    category: ExpenseCategory | None = None
    amount: PositiveAmount | None = None
    date: datetime.date | None = None
    note: Note | None = None
    paid_from_drawer: bool | None = None


class ExpenseSummaryQuery(DateFilter, BranchFilter):
    pass


class ExpenseQuery(ExpenseSummaryQuery, PageQuery):
    category: ExpenseCategory | None = None


class ExpenseRead(ApiModel):
    id: UUID
    branch_id: UUID
    category: ExpenseCategory
    amount: DecimalString
    date: datetime.date
    note: str
    paid_from_drawer: bool
    is_shift_closed: bool = Field(description="The shift that paid it has closed.")
    created_by_name: str
    created_at: datetime.datetime


class ExpenseCategoryTotal(ApiModel):
    category: ExpenseCategory
    amount: DecimalString


class ExpenseSummaryRead(ApiModel):
    total: DecimalString
    categories: list[ExpenseCategoryTotal] = Field(description="The largest first.")
