from typing import Annotated

from fastapi import APIRouter, Query

from app.auth.dependencies import ReadContext, require_permission
from app.branches.schemas import BranchFilter
from app.core.pagination import Page
from app.core.permissions import Permission
from app.reports import exceptions, register, sales, stock, summary
from app.reports.schemas import (
    DaySales,
    ExceptionRow,
    ExceptionsQuery,
    ExceptionTotal,
    MethodSales,
    ProductSales,
    RankedSales,
    RegisterQuery,
    RegisterRow,
    ReportQuery,
    SlowRoll,
    SlowRollsQuery,
    StockValue,
    SummaryRead,
    TaxRateSales,
    TopItemsQuery,
    WriteOffTotal,
)

router = APIRouter(tags=["reports"], dependencies=[require_permission(Permission.VIEW_REPORTS)])

Period = Annotated[ReportQuery, Query()]


@router.get("/reports/summary")
def get_summary_report(context: ReadContext, query: Period) -> SummaryRead:
    return summary.read_summary(context, query=query)


@router.get("/reports/payment-methods")
def list_method_sales(context: ReadContext, query: Period) -> Page[MethodSales]:
    return Page(items=summary.list_method_sales(context, query=query), next_cursor=None)


@router.get("/reports/daily-sales")
def list_daily_sales(context: ReadContext, query: Period) -> Page[DaySales]:
    return Page(items=sales.list_daily_sales(context, query=query), next_cursor=None)


@router.get("/reports/top-items")
def list_top_items(
    context: ReadContext, query: Annotated[TopItemsQuery, Query()]
) -> Page[ProductSales]:
    return Page(items=sales.list_top_products(context, query=query), next_cursor=None)


@router.get("/reports/staff")
def list_staff_sales(context: ReadContext, query: Period) -> Page[RankedSales]:
    return Page(items=sales.rank_staff(context, query=query), next_cursor=None)


@router.get("/reports/branches")
def list_branch_sales(context: ReadContext, query: Period) -> Page[RankedSales]:
    return Page(items=sales.rank_branches(context, query=query), next_cursor=None)


@router.get("/reports/taxes")
def list_tax_totals(context: ReadContext, query: Period) -> Page[TaxRateSales]:
    return Page(items=sales.list_tax_totals(context, query=query), next_cursor=None)


@router.get("/reports/sales-register")
def list_register_rows(
    context: ReadContext, query: Annotated[RegisterQuery, Query()]
) -> Page[RegisterRow]:
    return register.list_register_rows(context, query=query)


@router.get("/reports/write-offs")
def list_write_offs(context: ReadContext, query: Period) -> Page[WriteOffTotal]:
    return Page(items=stock.list_write_offs(context, query=query), next_cursor=None)


@router.get("/reports/stock-value")
def list_stock_values(
    context: ReadContext, query: Annotated[BranchFilter, Query()]
) -> Page[StockValue]:
    return Page(items=stock.list_stock_values(context, query=query), next_cursor=None)


@router.get("/reports/slow-rolls")
def list_slow_rolls(
    context: ReadContext, query: Annotated[SlowRollsQuery, Query()]
) -> Page[SlowRoll]:
    return stock.list_slow_rolls(context, query=query)


@router.get("/reports/exception-totals")
def list_exception_totals(context: ReadContext, query: Period) -> Page[ExceptionTotal]:
    return Page(items=exceptions.list_exception_totals(context, query=query), next_cursor=None)


@router.get("/reports/exceptions")
def list_exceptions(
    context: ReadContext, query: Annotated[ExceptionsQuery, Query()]
) -> Page[ExceptionRow]:
    return exceptions.list_exceptions(context, query=query)
