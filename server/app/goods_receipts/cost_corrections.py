"""Splits a corrected cost between the stock on hand and the cost of goods."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlmodel import col, func, select

from app.catalogue.items import load_items
from app.core.changes import Topic
from app.core.context import Context
from app.core.grouping import group_by
from app.core.money import round_amount, sum_amounts
from app.goods_receipts.average_costs import correct_cost_prices
from app.goods_receipts.revisions import CONSUMPTION_KINDS, CostDifference, ReceiptRevision
from app.sales.models import SoldLine, SoldLineKind
from app.stock.models import Roll, StockMovement


def correct_costs(context: Context, revision: ReceiptRevision) -> None:
    differences = correct_roll_costs(context, revision) + correct_cost_prices(context, revision)
    items = load_items(context, (difference.variant_id for difference in differences))
    groups = group_by(differences, lambda difference: (difference.branch_id, difference.variant_id))
    for (branch_id, variant_id), group in groups.items():
        cost = round_amount(sum_amounts(difference.amount for difference in group))
        if cost == 0:
            continue
        sold_line = SoldLine(
            business_id=context.business_id,
            kind=SoldLineKind.COST_CORRECTION,
            branch_id=branch_id,
            product_id=items[variant_id].product.id,
            variant_id=variant_id,
            unit=items[variant_id].product.unit,
            cost=cost,
            at=context.now,
            business_date=context.today,
        )
        context.session.add(sold_line)
        context.publish_change(Topic.SLIPS, branch_id)


def correct_roll_costs(context: Context, revision: ReceiptRevision) -> list[CostDifference]:
    """Change the cost of each kept roll and of the remnants that were cut from it."""
    old_costs = {line.roll_id: line.cost for line in revision.old_lines if line.roll_id}
    new_costs = {line.roll_id: line.cost for line in revision.new_lines if line.roll_id}
    cost_changes = {
        roll_id: new_costs[roll_id] - old_cost
        for roll_id, old_cost in old_costs.items()
        if new_costs.get(roll_id, old_cost) != old_cost
    }
    for roll in load_rolls_with_remnants(context, cost_changes.keys()):
        if roll.parent_roll_id:
            cost_changes[roll.id] = cost_changes[roll.parent_roll_id]
            new_costs[roll.id] = new_costs[roll.parent_roll_id]
        roll.unit_cost = new_costs[roll.id]

    columns = (
        col(StockMovement.roll_id),
        col(StockMovement.branch_id),
        col(StockMovement.variant_id),
    )
    statement = (
        select(*columns, func.sum(col(StockMovement.qty_change)))
        .where(
            col(StockMovement.roll_id).in_(cost_changes),
            col(StockMovement.kind).in_(CONSUMPTION_KINDS),
        )
        .group_by(*columns)
    )
    return [
        CostDifference(branch_id, variant_id, -qty_change * cost_changes[roll_id])
        for roll_id, branch_id, variant_id, qty_change in context.session.exec(statement)
        if roll_id
    ]


def load_rolls_with_remnants(context: Context, roll_ids: Collection[UUID]) -> Sequence[Roll]:
    """Return the rolls and all their descendants, each after its parent."""
    keys = select(Roll.id, Roll.variant_id)
    family = keys.where(col(Roll.id).in_(roll_ids)).cte(recursive=True)
    # A remnant has its parent's variant, whose index narrows the search.
    family = family.union_all(
        keys.where(Roll.variant_id == family.c.variant_id, Roll.parent_roll_id == family.c.id)
    )
    statement = select(Roll).where(col(Roll.id).in_(select(family.c.id)))
    return context.session.exec(statement.order_by(col(Roll.sequence))).all()
