"""Posts the differences of a stocktake as stock movements."""

from sqlmodel import col, select

from app.catalogue.items import load_items
from app.core.context import Context
from app.stock.availability import StockChange, find_shortages, load_branch_stock
from app.stock.models import MovementKind, StockMovement
from app.stock.movements import apply_stock_changes
from app.stocktakes.errors import CountOutdatedError
from app.stocktakes.models import Stocktake, StocktakeCount

HAS_DIFFERENCE = col(StocktakeCount.qty) != StocktakeCount.expected_qty
# These correct the record and move no goods. After a count, posting would repeat the correction.
CORRECTION_KINDS = [MovementKind.OPENING, MovementKind.REMEASURE, MovementKind.RECEIPT_CORRECTION]
WAS_CORRECTED = (
    select(StockMovement.id)
    .where(
        StockMovement.variant_id == StocktakeCount.variant_id,
        StockMovement.branch_id == Stocktake.branch_id,
        col(StockMovement.roll_id).is_not_distinct_from(StocktakeCount.roll_id),
        col(StockMovement.kind).in_(CORRECTION_KINDS),
        StockMovement.qty_change != 0,
        StockMovement.at > StocktakeCount.expected_at,
    )
    .exists()
)


def apply_differences(context: Context, stocktake: Stocktake) -> None:
    """Add each difference to the current quantity, so that sales since the count stay deducted.

    Nothing is posted if a count is outdated: its roll has left the branch, more has left than was
    counted, or the recorded quantity was corrected.
    """
    rows = context.session.exec(
        select(StocktakeCount, WAS_CORRECTED)
        .join_from(StocktakeCount, Stocktake)
        .where(Stocktake.id == stocktake.id, HAS_DIFFERENCE)
        .order_by(col(StocktakeCount.counted_at))
    ).all()
    items = load_items(context, (count.variant_id for count, _ in rows))
    changes = [
        StockChange(
            items[count.variant_id], count.difference, count.roll_id, count.unit_cost, count.id
        )
        for count, _ in rows
    ]

    stock = load_branch_stock(context, branch_id=stocktake.branch_id, changes=changes)
    outdated_ids = {change.line_id for change in find_shortages(stock, changes)}
    outdated_ids.update(count.id for count, was_corrected in rows if was_corrected)
    if outdated := [change for change in changes if change.line_id in outdated_ids]:
        raise CountOutdatedError(
            f"count_id={outdated[0].line_id} conflicts with a later stock movement",
            line_ids=[change.line_id for change in outdated],
            item_name=outdated[0].item.name,
        )
    apply_stock_changes(
        context,
        branch_id=stocktake.branch_id,
        kind=MovementKind.STOCKTAKE,
        changes=changes,
        document=stocktake,
    )
