"""Reverses a goods receipt and posts its replacement, which keeps the same rolls."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import select

from app.catalogue.items import load_items
from app.catalogue.revisions import mark_variants_changed
from app.core.changes import Topic
from app.core.context import Context
from app.corrections.models import CorrectionKind
from app.corrections.service import EntrySummary, record_correction, require_uncorrected
from app.goods_receipts.cost_corrections import correct_costs
from app.goods_receipts.models import GoodsReceipt, GoodsReceiptLine
from app.goods_receipts.posting import post_receipt, refresh_order_progress
from app.goods_receipts.qty_corrections import correct_quantities
from app.goods_receipts.queries import get_receipt, load_receipt_lines
from app.goods_receipts.revisions import ReceiptRevision
from app.goods_receipts.schemas import (
    GoodsReceiptContent,
    GoodsReceiptCorrection,
    GoodsReceiptLineFields,
)
from app.purchase_orders.totals import compute_total
from app.stock.availability import load_rolls
from app.suppliers.entries import reverse_entry
from app.suppliers.models import Supplier, SupplierEntry


def correct_receipt(
    context: Context, *, receipt_id: UUID, body: GoodsReceiptCorrection
) -> GoodsReceipt:
    """Return the replacement or, without one, the corrected receipt."""
    original = get_receipt(context, receipt_id)
    require_uncorrected(context, original.id)
    old_lines = load_receipt_lines(context, original)
    content = body.replacement
    new_variant_ids = {line.variant_id for line in content.lines} if content else set()
    items = load_items(context, new_variant_ids | {line.variant_id for line in old_lines})

    entry = context.session.exec(select(SupplierEntry).filter_by(receipt_id=original.id)).one()
    reverse_entry(context, entry)
    replacement = None
    new_lines: list[GoodsReceiptLine] = []
    if content:
        replacement = build_replacement(original, content)
        new_lines = post_receipt(
            context, receipt=replacement, content=content, items=items, old_lines=old_lines
        )
        correct_dye_lots(context, content.lines)

    revision = ReceiptRevision(replacement or original, old_lines, new_lines, items)
    correct_quantities(context, revision, reason=body.reason)
    correct_costs(context, revision)
    record_correction(
        context,
        kind=CorrectionKind.GOODS_RECEIPT,
        original=summarize_receipt(context, original),
        replacement=summarize_receipt(context, replacement) if replacement else None,
        reason=body.reason,
        branch_id=original.branch_id,
    )
    if original.po_id:
        refresh_order_progress(context, original.po_id)
    return revision.receipt


def build_replacement(original: GoodsReceipt, content: GoodsReceiptContent) -> GoodsReceipt:
    return GoodsReceipt(
        business_id=original.business_id,
        number=original.number,
        revision=original.revision + 1,
        supplier_id=content.supplier_id,
        branch_id=original.branch_id,
        # Goods from another supplier do not fill the order.
        po_id=original.po_id if content.supplier_id == original.supplier_id else None,
        reference=content.reference,
        total=compute_total(content.lines),
        received_by=original.received_by,
        at=original.at,
    )


def correct_dye_lots(context: Context, lines: Sequence[GoodsReceiptLineFields]) -> None:
    dye_lots = {line.roll_id: line.dye_lot for line in lines if line.dye_lot is not None}
    rolls = load_rolls(context, dye_lots).values()
    for roll in rolls:
        roll.dye_lot = dye_lots[roll.id] or None
    mark_variants_changed(context, {roll.variant_id for roll in rolls})
    context.publish_change(Topic.STOCK)


def summarize_receipt(context: Context, receipt: GoodsReceipt) -> EntrySummary:
    supplier = context.get_record(Supplier, receipt.supplier_id)
    return EntrySummary(receipt.id, supplier.name, receipt.total)
