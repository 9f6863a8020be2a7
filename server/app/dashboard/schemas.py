from datetime import date
from uuid import UUID

from app.core.schemas import ApiModel, DecimalString
from app.reports.schemas import MethodSales


class BranchSales(ApiModel):
    branch_id: UUID
    gross_sales: DecimalString
    slip_count: int


class TodaySales(ApiModel):
    date: date
    gross_sales: DecimalString
    slip_count: int
    # The same weekday last week, up to the same time of day.
    last_week_gross_sales: DecimalString
    # The running total at the end of each hour, from the hour of the first sale until now.
    hourly_totals: list[DecimalString]
    # Empty for a cashier, who must count the drawer without knowing its cash sales.
    by_method: list[MethodSales]
    by_branch: list[BranchSales]


class DashboardRead(ApiModel):
    # None for a salesperson.
    sales: TodaySales | None
    # Whether the business has ever settled a slip.
    has_sold: bool
    pending_slip_count: int
    low_stock_count: int
    open_shift_branch_ids: list[UUID]
    # What waits for this member, in any of their branches.
    shift_approval_count: int
    incoming_transfer_count: int
