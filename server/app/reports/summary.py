"""A period's totals and margins."""

from decimal import Decimal

from sqlalchemy import select as select_columns
from sqlmodel import col, select

from app.core.aggregates import build_sum
from app.core.context import Context
from app.core.money import ZERO, round_amount, sum_amounts
from app.expenses.queries import summarize_expenses
from app.expenses.schemas import ExpenseSummaryQuery
from app.payments.models import Payment, PaymentKind, PaymentMethod
from app.reports.filters import match_period
from app.reports.schemas import MethodSales, ReportQuery, SummaryRead
from app.reports.stock import list_write_offs
from app.sales.models import SoldLine


def read_summary(context: Context, *, query: ReportQuery) -> SummaryRead:
    statement = select_columns(
        build_sum(SoldLine.net_amount),
        build_sum(SoldLine.tax),
        build_sum(SoldLine.discount),
        build_sum(SoldLine.cost),
        build_sum(SoldLine.slip_count),
    ).where(match_period(context, SoldLine, query))
    revenue, tax, discount, cost, slip_count = context.session.connection().execute(statement).one()
    expenses = summarize_expenses(context, query=ExpenseSummaryQuery.model_validate(query))
    gross_profit = revenue - cost
    net_profit = gross_profit - expenses.total
    return SummaryRead(
        gross_sales=revenue + tax,
        discount_total=discount,
        tax_total=tax,
        revenue=revenue,
        cost_of_goods=cost,
        gross_profit=gross_profit,
        expense_total=expenses.total,
        net_profit=net_profit,
        gross_margin_percent=compute_margin_percent(gross_profit, revenue),
        net_margin_percent=compute_margin_percent(net_profit, revenue),
        write_off_cost=sum_amounts(total.cost for total in list_write_offs(context, query=query)),
        slip_count=slip_count,
    )


def compute_margin_percent(profit: Decimal, revenue: Decimal) -> Decimal | None:
    return round_amount(profit * 100 / revenue) if revenue > 0 else None


def list_method_sales(context: Context, *, query: ReportQuery) -> list[MethodSales]:
    """Split gross sales by payment method. A repayment is no sale."""
    statement = (
        select(col(Payment.method), build_sum(Payment.amount))
        .where(match_period(context, Payment, query), Payment.kind != PaymentKind.REPAYMENT)
        .group_by(col(Payment.method))
    )
    amounts = dict(context.session.exec(statement).all())
    return [
        MethodSales(method=method, amount=amounts.get(method, ZERO)) for method in PaymentMethod
    ]
