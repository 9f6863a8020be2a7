"""Creates rolls, with their numbers, barcodes and first movements."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from sqlmodel import any_, bindparam, select

from app.catalogue.barcodes import assign_barcodes
from app.catalogue.items import Item
from app.catalogue.models import Unit
from app.core.context import Context
from app.core.models import TEXT_LIST
from app.counters.service import generate_unused_codes
from app.stock.availability import StockChange
from app.stock.errors import NotFabricError, RollNumberTakenError
from app.stock.models import MovementKind, Roll
from app.stock.movements import Document, apply_stock_changes

SELECT_USED_ROLL_NUMBERS = select(Roll.roll_no).where(
    Roll.roll_no == any_(bindparam("roll_numbers", type_=TEXT_LIST))
)


@dataclass(frozen=True)
class NewRoll:
    item: Item
    meters: Decimal
    # A blank `roll_no` or `barcode` is generated, and `unit_cost` defaults to the product's.
    roll_no: str = ""
    barcode: str = ""
    unit_cost: Decimal | None = None
    dye_lot: str | None = None
    parent_roll_id: UUID | None = None


def create_rolls(
    context: Context,
    *,
    branch_id: UUID,
    kind: MovementKind,
    new_rolls: Sequence[NewRoll],
    document: Document | None = None,
) -> list[Roll]:
    if not new_rolls:
        return []
    for new_roll in new_rolls:
        if new_roll.item.product.unit is not Unit.METER:
            raise NotFabricError(f"variant_id={new_roll.item.variant.id} is sold by the piece")
    roll_numbers = assign_roll_numbers(context, [new_roll.roll_no for new_roll in new_rolls])
    barcodes = assign_barcodes(context, [new_roll.barcode for new_roll in new_rolls])
    rolls = [
        Roll(
            business_id=context.business_id,
            branch_id=branch_id,
            variant_id=new_roll.item.variant.id,
            roll_no=roll_no,
            barcode=barcode,
            initial_meters=new_roll.meters,
            unit_cost=(
                new_roll.item.product.cost_price
                if new_roll.unit_cost is None
                else new_roll.unit_cost
            ),
            dye_lot=new_roll.dye_lot or None,
            parent_roll_id=new_roll.parent_roll_id,
            created_at=context.now,
        )
        for new_roll, roll_no, barcode in zip(new_rolls, roll_numbers, barcodes, strict=True)
    ]
    context.session.add_all(rolls)
    changes = [
        StockChange(new_roll.item, new_roll.meters, roll.id)
        for new_roll, roll in zip(new_rolls, rolls, strict=True)
    ]
    apply_stock_changes(context, branch_id=branch_id, kind=kind, changes=changes, document=document)
    return rolls


def find_used_roll_numbers(context: Context, roll_numbers: Sequence[str]) -> set[str]:
    parameters = {"roll_numbers": roll_numbers}
    return set(context.session.exec(SELECT_USED_ROLL_NUMBERS, params=parameters))


def assign_roll_numbers(context: Context, requested: Sequence[str]) -> list[str]:
    """Check that `requested` roll numbers are unused, and generate one for each blank."""
    given = [roll_no for roll_no in requested if roll_no]
    used = find_used_roll_numbers(context, given)
    for roll_no in given:
        if roll_no in used:
            message = f"roll_no={roll_no} is already in use"
            raise RollNumberTakenError(message, roll_no=roll_no, field="rollNo")
        used.add(roll_no)
    generated = generate_unused_codes(
        context,
        series="roll",
        count=len(requested) - len(given),
        format_code=lambda number: f"R-{number:04d}",
        find_used=lambda candidates: used | find_used_roll_numbers(context, candidates),
    )
    return [roll_no or next(generated) for roll_no in requested]
