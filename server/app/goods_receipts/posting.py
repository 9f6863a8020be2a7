"""Writes a receipt's lines, new rolls, payable and order progress."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlmodel import col, func, select

from app.catalogue.items import Item
from app.catalogue.models import Unit
from app.core.context import Context
from app.core.errors import InvalidInputError
from app.goods_receipts.last_costs import map_prior_cost_prices, require_usual_costs
from app.goods_receipts.models import GoodsReceipt, GoodsReceiptLine
from app.goods_receipts.queries import IS_UNCORRECTED
from app.goods_receipts.schemas import GoodsReceiptContent, GoodsReceiptLineFields
from app.purchase_orders.service import set_order_progress
from app.stock.models import MovementKind
from app.stock.rolls import NewRoll, create_rolls
from app.suppliers.entries import post_entry
from app.suppliers.models import Supplier, SupplierEntryType


def post_receipt(
    context: Context,
    *,
    receipt: GoodsReceipt,
    content: GoodsReceiptContent,
    items: Mapping[UUID, Item],
    old_lines: Sequence[GoodsReceiptLine] = (),
) -> list[GoodsReceiptLine]:
    """Store `receipt`, which replaces `old_lines`. The caller moves all stock but new rolls."""
    supplier = context.get_record(Supplier, receipt.supplier_id)
    require_own_rolls(content.lines, old_lines)
    for line in content.lines:
        items[line.variant_id].require_whole_pieces(line.qty)
    if not content.accept_unusual_costs:
        require_usual_costs(context, lines=content.lines, items=items, old_lines=old_lines)

    new_roll_ids = create_received_rolls(context, receipt, content.lines, items)
    prior_cost_prices = map_prior_cost_prices(items, old_lines)
    lines = [
        GoodsReceiptLine(
            business_id=context.business_id,
            receipt_id=receipt.id,
            position=position,
            product_id=items[line.variant_id].product.id,
            variant_id=line.variant_id,
            roll_id=line.roll_id or new_roll_ids.get(position),
            qty=line.qty,
            cost=line.cost,
            prior_cost_price=prior_cost_prices[items[line.variant_id].product.id],
        )
        for position, line in enumerate(content.lines)
    ]
    context.session.add_all([receipt, *lines])
    post_entry(
        context,
        supplier=supplier,
        entry_type=SupplierEntryType.RECEIPT,
        payable_change=receipt.total,
        branch_id=receipt.branch_id,
        reference=receipt.reference,
        receipt_id=receipt.id,
        receipt_number=receipt.number,
    )
    return lines


def require_own_rolls(
    lines: Sequence[GoodsReceiptLineFields], old_lines: Sequence[GoodsReceiptLine]
) -> None:
    variant_ids_by_roll = {line.roll_id: line.variant_id for line in old_lines}
    for line in lines:
        if line.roll_id and variant_ids_by_roll.pop(line.roll_id, None) != line.variant_id:
            message = (
                f"roll_id={line.roll_id} is repeated, or is not a roll of "
                f"variant_id={line.variant_id} on the receipt being corrected"
            )
            raise InvalidInputError(message, field="rollId")


def create_received_rolls(
    context: Context,
    receipt: GoodsReceipt,
    lines: Sequence[GoodsReceiptLineFields],
    items: Mapping[UUID, Item],
) -> dict[int, UUID]:
    """Create a roll for each fabric line without one, and map the line's position to its id."""
    new_rolls = {
        position: NewRoll(
            item=items[line.variant_id],
            meters=line.qty,
            roll_no=line.roll_no,
            unit_cost=line.cost,
            dye_lot=line.dye_lot,
        )
        for position, line in enumerate(lines)
        if items[line.variant_id].product.unit is Unit.METER
        and not line.unrolled
        and not line.roll_id
    }
    rolls = create_rolls(
        context,
        branch_id=receipt.branch_id,
        kind=MovementKind.RECEIPT,
        new_rolls=list(new_rolls.values()),
        document=receipt,
    )
    return {position: roll.id for position, roll in zip(new_rolls, rolls, strict=True)}


def refresh_order_progress(context: Context, order_id: UUID) -> None:
    statement = (
        select(GoodsReceiptLine.variant_id, func.sum(col(GoodsReceiptLine.qty)))
        .join(GoodsReceipt)
        .where(GoodsReceipt.po_id == order_id, IS_UNCORRECTED)
        .group_by(col(GoodsReceiptLine.variant_id))
    )
    received_by_variant = dict(context.session.exec(statement).all())
    set_order_progress(context, order_id=order_id, received_by_variant=received_by_variant)
