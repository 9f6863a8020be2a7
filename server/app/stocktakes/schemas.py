from datetime import datetime
from uuid import UUID

from pydantic import Field

from app.branches.schemas import BranchFilter
from app.core.pagination import PageLimit, PageQuery
from app.core.schemas import ApiModel, DecimalString, Quantity, RequestModel
from app.stock.schemas import ExpectedQuantity, StockLineRead
from app.stocktakes.models import StocktakeStatus


class StocktakeCreate(RequestModel):
    branch_id: UUID


class StocktakeCountCreate(RequestModel):
    variant_id: UUID
    roll_id: UUID | None = None
    qty: Quantity
    is_addition: bool = Field(
        default=False, description="Adds `qty` to an earlier count in place of replacing it."
    )
    expected_qty: ExpectedQuantity = None


class StocktakeQuery(BranchFilter, PageQuery):
    pass


class UncountedQuery(PageQuery):
    limit: PageLimit = Field(default=15, description="A number of products, with all their lines.")


class StocktakeCountQuery(PageQuery):
    only_differences: bool = False
    variant_id: UUID | None = Field(
        default=None, description="Finds the count of `rollId`, or else of the stock level."
    )
    roll_id: UUID | None = None


class StocktakeCountRead(StockLineRead):
    expected_qty: DecimalString
    difference: DecimalString
    counted_by_name: str
    counted_at: datetime


class StocktakeSummary(ApiModel):
    id: UUID
    number: int
    branch_id: UUID
    status: StocktakeStatus
    started_at: datetime
    closed_at: datetime | None
    counted_count: int
    difference_count: int
    # At cost. A loss is negative.
    difference_value: DecimalString


class StocktakeRead(StocktakeSummary):
    # Rolls and stock levels that hold stock and have no count.
    uncounted_count: int
    closed_by_name: str | None
