"""Splits a corrected cost between the stock on hand and the cost of goods."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlmodel import col, select

from app.catalogue.items import load_items
from app.core.changes import Topic
from app.core.context import Context
from app.core.grouping import group_by
from app.core.money import ZERO, round_amount, sum_amounts
from app.goods_receipts.average_corrections import correct_cost_prices
from app.goods_receipts.revisions import CONSUMPTION_KINDS, CostDifference, ReceiptRevision
from app.sales.models import SoldLine, SoldLineKind
from app.sales.records import SELECT_LINES
from app.stock.level_totals import refresh_product_levels
from app.stock.models import MovementKind, Roll, StockMovement


def correct_costs(context: Context, revision: ReceiptRevision) -> None:
    differences = correct_roll_costs(context, revision) + correct_cost_prices(context, revision)
    post_cost_of_goods(context, differences)
    correct_slip_line_costs(context, differences)
    refresh_product_levels(context, {item.product.id for item in revision.items.values()})


def post_cost_of_goods(context: Context, differences: Sequence[CostDifference]) -> None:
    groups = group_by(
        differences,
        lambda difference: (difference.movement.branch_id, difference.movement.variant_id),
    )
    items = load_items(context, (variant_id for _, variant_id in groups))
    for (branch_id, variant_id), group in groups.items():
        cost = round_amount(sum_amounts(difference.cost_of_goods for difference in group))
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


def correct_slip_line_costs(context: Context, differences: Sequence[CostDifference]) -> None:
    """Note the difference on each sold line, so that a later return reverses the right cost."""
    per_unit_by_line = {}
    for difference in differences:
        movement = difference.movement
        if movement.kind is MovementKind.SALE and difference.per_unit != 0:
            key = (movement.document_id, movement.variant_id, movement.roll_id)
            per_unit_by_line[key] = difference.per_unit
    slip_ids = list({slip_id for slip_id, _, _ in per_unit_by_line})
    for line in context.session.exec(SELECT_LINES, params={"slip_ids": slip_ids}):
        key = (line.slip_id, line.variant_id, line.roll_id)
        line.unit_cost_correction += per_unit_by_line.get(key, ZERO)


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

    statement = select(StockMovement).where(
        col(StockMovement.roll_id).in_(cost_changes), col(StockMovement.kind).in_(CONSUMPTION_KINDS)
    )
    return [
        CostDifference(movement, cost_changes[movement.roll_id])
        for movement in context.session.exec(statement)
        if movement.roll_id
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
