"""Today's gross sales: slip totals including tax, less reversals."""

from datetime import date, datetime, time, timedelta
from decimal import Decimal
from itertools import accumulate
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import Integer, and_, cast, col, extract, func, select

from app.branches.access import match_branch
from app.core.aggregates import build_sum
from app.core.context import Context
from app.core.money import ZERO, sum_amounts
from app.core.permissions import Permission
from app.dashboard.schemas import BranchSales, TodaySales
from app.reports.schemas import ReportQuery
from app.reports.summary import list_method_sales
from app.sales.models import SoldLine

GROSS_SALES = build_sum(col(SoldLine.net_amount) + col(SoldLine.tax))


def read_today_sales(context: Context, branch_id: UUID | None) -> TodaySales:
    def match_day(day: date) -> ColumnElement[bool]:
        in_branch = match_branch(context, SoldLine.branch_id, branch_id)
        return and_(in_branch, SoldLine.business_date == day)

    rows = context.session.exec(
        select(SoldLine.branch_id, GROSS_SALES, func.sum(SoldLine.slip_count))
        .where(match_day(context.today))
        .group_by(col(SoldLine.branch_id))
    )
    by_branch = [
        BranchSales(branch_id=row_branch_id, gross_sales=gross_sales, slip_count=slip_count)
        for row_branch_id, gross_sales, slip_count in rows
    ]
    week = timedelta(weeks=1)
    last_week_sales = select(GROSS_SALES).where(
        match_day(context.today - week), SoldLine.at <= context.now - week
    )
    today = ReportQuery(branch_id=branch_id, start_date=context.today, end_date=context.today)
    sees_methods = context.actor.has_permission(Permission.VIEW_REPORTS)
    return TodaySales(
        date=context.today,
        gross_sales=sum_amounts(branch.gross_sales for branch in by_branch),
        slip_count=sum(branch.slip_count for branch in by_branch),
        last_week_gross_sales=context.session.exec(last_week_sales).one(),
        hourly_totals=list_hourly_totals(context, match_day(context.today)),
        by_method=list_method_sales(context, query=today) if sees_methods else [],
        by_branch=by_branch,
    )


def list_hourly_totals(context: Context, condition: ColumnElement[bool]) -> list[Decimal]:
    # Converted here, since PostgreSQL may lack a zone name that phones send, such as Asia/Calcutta.
    midnight = datetime.combine(context.today, time.min, context.time_zone)
    elapsed_seconds = extract("epoch", col(SoldLine.at)) - int(midnight.timestamp())
    hour = cast(func.floor(elapsed_seconds / 3600), Integer).label("hour")
    statement = select(hour, GROSS_SALES).where(condition).group_by("hour")
    sales_by_hour = dict(context.session.exec(statement).all())
    if not sales_by_hour:
        return []
    current_hour = (context.now - midnight) // timedelta(hours=1)
    hours = range(min(sales_by_hour), current_hour + 1)
    return list(accumulate(sales_by_hour.get(hour, ZERO) for hour in hours))
