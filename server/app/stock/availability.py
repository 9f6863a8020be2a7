"""Loads the stock that a set of changes touches, and checks that it covers them."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from sqlmodel import and_, any_, bindparam, col, func, select

from app.catalogue.items import Item
from app.core.context import Context, require_records
from app.core.errors import InvalidInputError
from app.core.grouping import group_by
from app.core.models import UUID_LIST
from app.core.money import MAX_QUANTITY, ZERO, sum_amounts
from app.stock.errors import InsufficientStockError, QtyChangedError
from app.stock.models import Roll, RollStatus, StockLevel

SELECT_ROLLS = select(Roll).where(Roll.id == any_(bindparam("roll_ids", type_=UUID_LIST)))
# One row for each stock change.
CHANGES = (
    func.unnest(bindparam("variant_ids", type_=UUID_LIST), bindparam("roll_ids", type_=UUID_LIST))
    .table_valued("variant_id", "roll_id")
    .render_derived()
)
MATCH_LEVEL = and_(
    StockLevel.variant_id == CHANGES.c.variant_id, StockLevel.branch_id == bindparam("branch_id")
)
SELECT_CHANGED_STOCK = (
    select(StockLevel, Roll)
    .select_from(CHANGES)
    .outerjoin(StockLevel, MATCH_LEVEL)
    .outerjoin(Roll, col(Roll.id) == CHANGES.c.roll_id)
)


@dataclass(frozen=True)
class StockChange:
    """A signed change to one roll or, without `roll_id`, to the item's stock level."""

    item: Item
    qty_change: Decimal
    roll_id: UUID | None = None
    # Defaults to the roll's cost, or else the product's.
    unit_cost: Decimal | None = None
    # The document line that InsufficientStockError names.
    line_id: UUID | None = None


@dataclass(frozen=True)
class BranchStock:
    branch_id: UUID
    rolls: dict[UUID, Roll]
    levels_by_variant: dict[UUID, StockLevel]

    def is_in_branch(self, change: StockChange) -> bool:
        if change.roll_id is None:
            return True
        roll = self.rolls[change.roll_id]
        return roll.branch_id == self.branch_id and roll.status is not RollStatus.IN_TRANSIT

    def get_available_qty(self, change: StockChange) -> Decimal:
        if not self.is_in_branch(change):
            return ZERO
        if change.roll_id:
            return self.rolls[change.roll_id].remaining_meters
        level = self.levels_by_variant.get(change.item.variant.id)
        return level.qty if level else ZERO

    def get_unit_cost(self, change: StockChange) -> Decimal:
        if change.unit_cost is not None:
            return change.unit_cost
        if change.roll_id:
            return self.rolls[change.roll_id].unit_cost
        return change.item.product.cost_price


def load_rolls(context: Context, roll_ids: Iterable[UUID | None]) -> dict[UUID, Roll]:
    """Map each of `roll_ids` to its roll with one query; 404 if one does not exist."""
    unique_ids = {roll_id for roll_id in roll_ids if roll_id}
    if not unique_ids:
        return {}
    rows = context.session.exec(SELECT_ROLLS, params={"roll_ids": list(unique_ids)})
    rolls = {roll.id: roll for roll in rows}
    require_records(Roll, expected_ids=unique_ids, found_ids=rolls)
    return rolls


def require_roll_of_variant(roll: Roll, variant_id: UUID) -> None:
    if roll.variant_id != variant_id:
        message = f"roll_id={roll.id} is not of variant_id={variant_id}"
        raise InvalidInputError(message, field="rollId")


def require_expected_qty(recorded_qty: Decimal, expected_qty: Decimal | None) -> None:
    """Refuse a measurement if the stock has moved since the client read `expected_qty`."""
    if expected_qty is not None and expected_qty != recorded_qty:
        raise QtyChangedError(
            f"expected_qty={expected_qty} differs from recorded_qty={recorded_qty}",
            recorded_qty=recorded_qty,
        )


def require_qty_within_limit(qty: Decimal, *, field: str) -> None:
    if qty > MAX_QUANTITY:
        raise InvalidInputError(f"the resulting qty={qty} exceeds {MAX_QUANTITY}", field=field)


def load_branch_stock(
    context: Context, *, branch_id: UUID, changes: Sequence[StockChange]
) -> BranchStock:
    variant_ids = [change.item.variant.id for change in changes]
    roll_ids = [change.roll_id for change in changes]
    parameters = {"branch_id": branch_id, "variant_ids": variant_ids, "roll_ids": roll_ids}
    rows = context.session.exec(SELECT_CHANGED_STOCK, params=parameters).all()
    levels = {level.variant_id: level for level, _ in rows if level}
    rolls = {roll.id: roll for _, roll in rows if roll}

    require_records(Roll, expected_ids=filter(None, roll_ids), found_ids=rolls)
    for change in changes:
        change.item.require_whole_pieces(change.qty_change)
        if change.roll_id:
            require_roll_of_variant(rolls[change.roll_id], change.item.variant.id)
    return BranchStock(branch_id, rolls, levels)


def require_stock(
    context: Context, *, branch_id: UUID, changes: Sequence[StockChange]
) -> BranchStock:
    """Return the stock that `changes` touch, or raise once with every line that it cannot cover."""
    stock = load_branch_stock(context, branch_id=branch_id, changes=changes)
    if shortages := find_shortages(stock, changes):
        first = shortages[0]
        available_qty = stock.get_available_qty(first)
        raise InsufficientStockError(
            f"available_qty={available_qty} in branch_id={branch_id} does not cover the lines "
            f"for variant_id={first.item.variant.id} roll_id={first.roll_id}",
            line_ids=[change.line_id for change in shortages if change.line_id],
            item_name=first.item.name,
            available_qty=available_qty,
        )
    return stock


def find_shortages(stock: BranchStock, changes: Sequence[StockChange]) -> list[StockChange]:
    """Sum the changes to each roll and stock level, and return those that it cannot cover."""
    groups = group_by(changes, lambda change: change.roll_id or change.item.variant.id)
    shortages = []
    for group in groups.values():
        total_change = sum_amounts(change.qty_change for change in group)
        if not stock.is_in_branch(group[0]) or stock.get_available_qty(group[0]) + total_change < 0:
            shortages.extend(group)
    return shortages
