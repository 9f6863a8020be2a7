"""Opening stock in bulk. It only creates stock levels and rolls, so it has no stock to check."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from typing import Any
from uuid import UUID, uuid4

from sqlmodel import col, select

from app.catalogue.barcodes import assign_barcodes
from app.core.bulk import insert_rows
from app.core.context import Context
from app.core.money import ZERO
from app.stock.models import MovementKind, Roll, RollStatus, StockLevel, StockMovement
from app.stock.rolls import assign_roll_numbers


@dataclass(frozen=True)
class OpeningQty:
    variant_id: UUID
    qty: Decimal
    unit_cost: Decimal


@dataclass(frozen=True)
class OpeningRoll(OpeningQty):
    # More than `qty` if the roll has been cut from.
    initial_meters: Decimal
    # A blank `roll_no` or `barcode` is generated.
    roll_no: str
    barcode: str
    dye_lot: str | None


def load_level_quantities(context: Context, branch_id: UUID) -> dict[UUID, Decimal]:
    """Map each variant that the branch has ever stocked to its pieces or unrolled meters."""
    statement = select(StockLevel.variant_id, col(StockLevel.qty)).filter_by(branch_id=branch_id)
    return dict(context.session.exec(statement).all())


def insert_opening_quantities(
    context: Context, *, branch_id: UUID, openings: Sequence[OpeningQty]
) -> None:
    """Stock variants that the branch has never stocked. The caller refreshes the levels."""
    insert_levels(context, branch_id, {opening.variant_id: opening.qty for opening in openings})
    movements = [build_movement(context, branch_id, opening, None) for opening in openings]
    insert_rows(context, StockMovement, movements)


def insert_opening_rolls(
    context: Context, *, branch_id: UUID, openings: Sequence[OpeningRoll]
) -> None:
    """Create rolls with their first movements. The caller refreshes the levels."""
    roll_numbers = assign_roll_numbers(context, [opening.roll_no for opening in openings])
    barcodes = assign_barcodes(context, [opening.barcode for opening in openings])
    rolls, movements = [], []
    for opening, roll_no, barcode in zip(openings, roll_numbers, barcodes, strict=True):
        roll_id = uuid4()
        movements.append(build_movement(context, branch_id, opening, roll_id))
        rolls.append(
            {
                "id": roll_id,
                "branch_id": branch_id,
                "variant_id": opening.variant_id,
                "roll_no": roll_no,
                "barcode": barcode,
                "initial_meters": opening.initial_meters,
                "remaining_meters": opening.qty,
                "status": RollStatus.ACTIVE,
                "unit_cost": opening.unit_cost,
                "dye_lot": opening.dye_lot,
                "created_at": context.now,
            }
        )
    variant_ids = {opening.variant_id for opening in openings}
    unstocked_ids = variant_ids - load_level_quantities(context, branch_id).keys()
    insert_levels(context, branch_id, dict.fromkeys(unstocked_ids, ZERO))
    insert_rows(context, Roll, rolls)
    insert_rows(context, StockMovement, movements)


def insert_levels(context: Context, branch_id: UUID, quantities: dict[UUID, Decimal]) -> None:
    levels = [
        {"id": uuid4(), "branch_id": branch_id, "variant_id": variant_id, "qty": qty}
        for variant_id, qty in quantities.items()
    ]
    insert_rows(context, StockLevel, levels)


def build_movement(
    context: Context, branch_id: UUID, opening: OpeningQty, roll_id: UUID | None
) -> dict[str, Any]:
    return {
        "id": uuid4(),
        "branch_id": branch_id,
        "variant_id": opening.variant_id,
        "roll_id": roll_id,
        "kind": MovementKind.OPENING,
        "qty_change": opening.qty,
        "qty_after": opening.qty,
        "unit_cost": opening.unit_cost,
        "created_by": context.actor.id,
        "at": context.now,
        "business_date": context.today,
    }
