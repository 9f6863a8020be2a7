"""Sold lines, summed by day, product, member, branch or tax rate."""

from collections.abc import Sequence
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import select as select_columns
from sqlalchemy.dialects.postgresql import distinct_on
from sqlmodel import col, select, true

from app.branches.service import list_branches
from app.catalogue.items import Item
from app.catalogue.models import Product, Unit, Variant
from app.core.aggregates import build_sum
from app.core.context import Context
from app.members.models import Member
from app.reports.filters import match_period
from app.reports.schemas import (
    DaySales,
    ProductSales,
    RankedSales,
    ReportQuery,
    TaxRateSales,
    TopItemsOrder,
    TopItemsQuery,
)
from app.sales.models import SoldLine

REVENUE = build_sum(SoldLine.net_amount)
QTY = build_sum(SoldLine.qty)
SLIP_COUNT = build_sum(SoldLine.slip_count)
DAY_SUMS = {
    "revenue": REVENUE,
    "slip_count": SLIP_COUNT,
    "meters": build_sum(SoldLine.qty, SoldLine.unit == Unit.METER),
    "pieces": build_sum(SoldLine.qty, SoldLine.unit == Unit.PIECE),
}
UNITS_BY_ORDER = {TopItemsOrder.METERS: Unit.METER, TopItemsOrder.PIECES: Unit.PIECE}


def list_daily_sales(context: Context, *, query: ReportQuery) -> list[DaySales]:
    """Return every day of the period. A day without sales is zero."""
    statement = (
        select_columns(col(SoldLine.business_date))
        .add_columns(*(total.label(name) for name, total in DAY_SUMS.items()))
        .where(match_period(context, SoldLine, query))
        .group_by(col(SoldLine.business_date))
    )
    rows = context.session.connection().execute(statement).mappings()
    sums_by_date = {row["business_date"]: dict(row) for row in rows}
    zero_sums = dict.fromkeys(DAY_SUMS, 0)
    dates = (query.start_date + timedelta(days=offset) for offset in range(query.day_count))
    return [
        DaySales.model_validate({**sums_by_date.get(date, zero_sums), "date": date})
        for date in dates
    ]


def list_top_products(context: Context, *, query: TopItemsQuery) -> list[ProductSales]:
    """Rank by revenue, or by quantity within one unit, since meters and pieces do not compare."""
    unit = UNITS_BY_ORDER.get(query.order_by)
    measure = QTY if unit else REVENUE
    ranking = (
        select(SoldLine.product_id)
        .where(match_period(context, SoldLine, query), SoldLine.unit == unit if unit else true())
        .group_by(col(SoldLine.product_id))
        .having(measure > 0)
        .order_by(measure.desc(), col(SoldLine.product_id))
    )
    # Ranking needs one sum for each product. Only those that are listed need both.
    product_ids = context.session.exec(ranking.limit(query.limit)).all()
    rows = context.session.connection().execute(
        ranking.add_columns(QTY, REVENUE).where(col(SoldLine.product_id).in_(product_ids))
    )
    items = load_first_items(context, product_ids)
    return [
        ProductSales(
            id=product_id,
            name=items[product_id].product.name,
            unit=items[product_id].product.unit,
            color=items[product_id].variant.color,
            swatch_color=items[product_id].variant.swatch_color,
            qty=qty,
            revenue=revenue,
        )
        for product_id, qty, revenue in rows
    ]


def load_first_items(context: Context, product_ids: Sequence[UUID]) -> dict[UUID, Item]:
    """Map each product to its first variant, whose swatch represents it."""
    rows = context.session.exec(
        select(Variant, Product)
        .join(Product)
        .where(col(Product.id).in_(product_ids))
        .ext(distinct_on(col(Variant.product_id)))
        .order_by(col(Variant.product_id), col(Variant.sequence))
    )
    return {product.id: Item(variant, product) for variant, product in rows}


def rank_staff(context: Context, *, query: ReportQuery) -> list[RankedSales]:
    names = dict(context.session.exec(select(Member.id, Member.display_name)).all())
    return rank_sales(context, query, SoldLine.member_id, names)


def rank_branches(context: Context, *, query: ReportQuery) -> list[RankedSales]:
    names = {branch.id: branch.name for branch in list_branches(context)}
    return rank_sales(context, query, SoldLine.branch_id, names)


def rank_sales(
    context: Context, query: ReportQuery, id_column: Any, names: dict[UUID, str]
) -> list[RankedSales]:
    statement = (
        select(id_column, REVENUE, build_sum(SoldLine.cost), SLIP_COUNT)
        .where(match_period(context, SoldLine, query), col(id_column).is_not(None))
        .group_by(id_column)
        .order_by(REVENUE.desc(), id_column)
    )
    return [
        RankedSales(
            id=record_id,
            name=names[record_id],
            revenue=revenue,
            gross_profit=revenue - cost,
            slip_count=slip_count,
        )
        for record_id, revenue, cost, slip_count in context.session.exec(statement)
    ]


def list_tax_totals(context: Context, *, query: ReportQuery) -> list[TaxRateSales]:
    percent = col(SoldLine.tax_percent)
    statement = (
        select(percent, REVENUE, build_sum(SoldLine.tax))
        .where(match_period(context, SoldLine, query))
        .group_by(percent)
        .having(REVENUE != 0)
        .order_by(percent.desc())
    )
    return [
        TaxRateSales(percent=rate, taxable_value=taxable_value, tax=tax)
        for rate, taxable_value, tax in context.session.exec(statement)
    ]
