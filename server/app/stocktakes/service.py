"""Starts, posts and cancels stocktakes."""

from uuid import UUID

from sqlmodel import select

from app.audit.service import record_event
from app.branches.access import get_active_branch
from app.branches.models import Branch
from app.core.changes import Topic
from app.core.context import Context
from app.counters.service import allocate_number
from app.stocktakes.differences import apply_differences
from app.stocktakes.errors import StocktakeAlreadyOpenError, StocktakeClosedError
from app.stocktakes.models import Stocktake, StocktakeAction, StocktakeStatus
from app.stocktakes.uncounted import count_uncounted_lines


def get_stocktake(context: Context, stocktake_id: UUID) -> Stocktake:
    stocktake = context.get_record(Stocktake, stocktake_id)
    context.actor.require_branch(stocktake.branch_id)
    return stocktake


def get_open_stocktake(context: Context, stocktake_id: UUID) -> Stocktake:
    stocktake = get_stocktake(context, stocktake_id)
    if stocktake.status is not StocktakeStatus.OPEN:
        raise StocktakeClosedError(f"stocktake_id={stocktake.id} has status={stocktake.status}")
    return stocktake


def start_stocktake(context: Context, *, branch_id: UUID) -> Stocktake:
    branch = get_active_branch(context, branch_id)
    statement = select(Stocktake).filter_by(branch_id=branch.id, status=StocktakeStatus.OPEN)
    if context.session.exec(statement).first():
        raise StocktakeAlreadyOpenError(f"branch_id={branch.id} has an open stocktake")
    stocktake = Stocktake(
        business_id=context.business_id,
        number=allocate_number(context, series="stocktake"),
        branch_id=branch.id,
        started_by=context.actor.id,
        started_at=context.now,
    )
    context.session.add(stocktake)
    record_event(
        context,
        StocktakeAction.STARTED,
        stocktake.id,
        number=stocktake.number,
        branch_name=branch.name,
    )
    context.publish_change(Topic.STOCKTAKES, branch.id)
    return stocktake


def post_stocktake(context: Context, *, stocktake_id: UUID) -> Stocktake:
    """Apply the differences of the counts. Stock without a count stays as it is."""
    stocktake = get_open_stocktake(context, stocktake_id)
    get_active_branch(context, stocktake.branch_id)
    close_stocktake(context, stocktake, StocktakeStatus.POSTED, StocktakeAction.POSTED)
    apply_differences(context, stocktake)
    return stocktake


def cancel_stocktake(context: Context, *, stocktake_id: UUID) -> Stocktake:
    stocktake = get_open_stocktake(context, stocktake_id)
    close_stocktake(context, stocktake, StocktakeStatus.CANCELLED, StocktakeAction.CANCELLED)
    return stocktake


def close_stocktake(
    context: Context, stocktake: Stocktake, status: StocktakeStatus, action: StocktakeAction
) -> None:
    stocktake.status = status
    stocktake.closed_by = context.actor.id
    stocktake.closed_at = context.now
    stocktake.uncounted_count = count_uncounted_lines(context, stocktake)
    record_event(
        context,
        action,
        stocktake.id,
        number=stocktake.number,
        branch_name=context.get_record(Branch, stocktake.branch_id).name,
        counted_count=stocktake.counted_count,
        uncounted_count=stocktake.uncounted_count,
        difference_count=stocktake.difference_count,
        difference_value=stocktake.difference_value,
    )
    context.publish_change(Topic.STOCKTAKES, stocktake.branch_id)
