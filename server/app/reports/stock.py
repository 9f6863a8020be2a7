"""The reports of stock value, write-offs and slow rolls."""

from datetime import timedelta

from sqlmodel import col, func, select, union_all

from app.branches.access import match_branch
from app.branches.schemas import BranchFilter
from app.catalogue.models import Product, Unit, Variant
from app.core.aggregates import build_sum
from app.core.context import Context
from app.core.pagination import Page, fetch_page
from app.reports.filters import match_period
from app.reports.schemas import (
    ReportQuery,
    SlowRoll,
    SlowRollsQuery,
    StockValue,
    WriteOffCause,
    WriteOffTotal,
)
from app.stock.models import MovementKind, Roll, RollStatus, StockLevel, StockMovement
from app.stock.queries import read_rolls
from app.transfers.models import Transfer, TransferLine, TransferStatus

IS_WRITE_OFF = col(StockMovement.kind).in_([MovementKind(cause) for cause in WriteOffCause])
WRITE_OFF_COST = func.round(-col(StockMovement.qty_change) * col(StockMovement.unit_cost), 2)


def list_write_offs(context: Context, *, query: ReportQuery) -> list[WriteOffTotal]:
    total_cost = build_sum(WRITE_OFF_COST)
    statement = (
        select(StockMovement.branch_id, col(StockMovement.kind), total_cost)
        .where(match_period(context, StockMovement, query), IS_WRITE_OFF)
        .group_by(col(StockMovement.branch_id), col(StockMovement.kind))
        .order_by(total_cost.desc())
    )
    return [
        WriteOffTotal(branch_id=branch_id, cause=WriteOffCause(cause), cost=cost)
        for branch_id, cause, cost in context.session.exec(statement)
    ]


def list_stock_values(context: Context, *, query: BranchFilter) -> list[StockValue]:
    """Value each branch's stock at cost, with what it has sent and has not yet arrived."""
    levels = select(
        StockLevel.branch_id,
        col(StockLevel.unit),
        col(StockLevel.total_qty),
        col(StockLevel.total_cost),
    ).where(context.match_business(StockLevel))
    line_cost = col(TransferLine.qty) * func.coalesce(Roll.unit_cost, Product.cost_price)
    lines_in_transit = (
        select(Transfer.from_branch, col(Product.unit), col(TransferLine.qty), line_cost)
        .join_from(Transfer, TransferLine)
        .join_from(TransferLine, Variant)
        .join_from(Variant, Product)
        .outerjoin_from(TransferLine, Roll, col(Roll.id) == TransferLine.roll_id)
        .where(Transfer.status == TransferStatus.SENT)
    )
    stock = union_all(levels, lines_in_transit).subquery().columns
    total_cost = build_sum(stock.total_cost)
    statement = (
        select(
            stock.branch_id,
            build_sum(stock.total_qty, stock.unit == Unit.METER),
            build_sum(stock.total_qty, stock.unit == Unit.PIECE),
            total_cost,
        )
        .where(match_branch(context, stock.branch_id, query.branch_id))
        .group_by(stock.branch_id)
        .order_by(total_cost.desc())
    )
    return [
        StockValue(branch_id=branch_id, meters=meters, pieces=pieces, cost=cost)
        for branch_id, meters, pieces, cost in context.session.exec(statement)
        if meters or pieces
    ]


def list_slow_rolls(context: Context, *, query: SlowRollsQuery) -> Page[SlowRoll]:
    """List the active rolls that have sold nothing for `idle_day_count` days, the oldest first."""
    idle_time = timedelta(days=query.idle_day_count)
    is_sale = col(StockMovement.kind) == MovementKind.SALE
    recent_sales = select(StockMovement.id).where(
        is_sale,
        StockMovement.roll_id == Roll.id,
        StockMovement.business_date > context.today - idle_time,
    )
    statement = select(Roll).where(
        match_branch(context, Roll.branch_id, query.branch_id),
        Roll.status == RollStatus.ACTIVE,
        Roll.created_at <= context.now - idle_time,
        ~recent_sales.exists(),
    )
    rolls, next_cursor = fetch_page(
        context.session, statement, page=query, order_by=[Roll.sequence]
    )
    last_sales = (
        select(col(StockMovement.roll_id), func.max(StockMovement.business_date))
        .where(is_sale, col(StockMovement.roll_id).in_([roll.id for roll in rolls]))
        .group_by(col(StockMovement.roll_id))
    )
    last_sale_dates = dict(context.session.exec(last_sales).all())
    items = [
        SlowRoll(**dict(roll), last_sale_date=last_sale_dates.get(roll.id))
        for roll in read_rolls(context, rolls)
    ]
    return Page(items=items, next_cursor=next_cursor)
