"""Loads goods receipts and builds their responses."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select

from app.branches.access import match_branch
from app.catalogue.items import load_items
from app.core.context import Context
from app.core.pagination import Page, fetch_page
from app.corrections.models import Correction
from app.corrections.service import load_corrections
from app.goods_receipts.models import GoodsReceipt, GoodsReceiptLine
from app.goods_receipts.schemas import (
    GoodsReceiptLineRead,
    GoodsReceiptQuery,
    GoodsReceiptRead,
    GoodsReceiptSummary,
)
from app.members.names import load_member_names
from app.purchase_orders.models import PurchaseOrder
from app.purchase_orders.totals import compute_line_total
from app.stock.availability import load_rolls
from app.suppliers.queries import load_suppliers, match_number_or_supplier

IS_UNCORRECTED = ~select(Correction.id).where(Correction.original_id == GoodsReceipt.id).exists()


def get_receipt(context: Context, receipt_id: UUID) -> GoodsReceipt:
    receipt = context.get_record(GoodsReceipt, receipt_id)
    context.actor.require_branch(receipt.branch_id)
    return receipt


def load_receipt_lines(context: Context, receipt: GoodsReceipt) -> Sequence[GoodsReceiptLine]:
    statement = select(GoodsReceiptLine).filter_by(receipt_id=receipt.id)
    return context.session.exec(statement.order_by(col(GoodsReceiptLine.position))).all()


def list_receipts(context: Context, *, query: GoodsReceiptQuery) -> Page[GoodsReceiptSummary]:
    statement = select(GoodsReceipt).where(
        match_branch(context, GoodsReceipt.branch_id, query.branch_id)
    )
    if query.supplier_id:
        statement = statement.filter_by(supplier_id=query.supplier_id)
    if query.po_id:
        statement = statement.filter_by(po_id=query.po_id)
    if query.roll_id:
        receipt_ids = select(GoodsReceiptLine.receipt_id).filter_by(roll_id=query.roll_id)
        statement = statement.where(col(GoodsReceipt.id).in_(receipt_ids))
    if query.search:
        statement = statement.where(
            match_number_or_supplier(query.search, GoodsReceipt.number, GoodsReceipt.supplier_id)
        )
    order_by = [GoodsReceipt.number, GoodsReceipt.revision]
    receipts, next_cursor = fetch_page(
        context.session, statement, page=query, order_by=order_by, descending=True
    )
    return Page(items=summarize_receipts(context, receipts), next_cursor=next_cursor)


def summarize_receipts(
    context: Context, receipts: Sequence[GoodsReceipt]
) -> list[GoodsReceiptSummary]:
    suppliers = load_suppliers(context, (receipt.supplier_id for receipt in receipts))
    names = load_member_names(context, (receipt.received_by for receipt in receipts))
    corrections = load_corrections(context, (receipt.id for receipt in receipts))
    return [
        GoodsReceiptSummary(
            **receipt.model_dump(),
            supplier=suppliers[receipt.supplier_id],
            correction=corrections.get(receipt.id),
            received_by_name=names[receipt.received_by],
        )
        for receipt in receipts
    ]


def read_receipt(context: Context, receipt: GoodsReceipt) -> GoodsReceiptRead:
    lines = load_receipt_lines(context, receipt)
    items = load_items(context, (line.variant_id for line in lines))
    rolls = load_rolls(context, (line.roll_id for line in lines))
    order = context.get_record(PurchaseOrder, receipt.po_id) if receipt.po_id else None
    return GoodsReceiptRead(
        **summarize_receipts(context, [receipt])[0].model_dump(),
        po_number=order.number if order else None,
        lines=[
            GoodsReceiptLineRead(
                **line.model_dump(),
                item=items[line.variant_id].to_summary(),
                roll_no=rolls[line.roll_id].roll_no if line.roll_id else None,
                dye_lot=rolls[line.roll_id].dye_lot if line.roll_id else None,
                line_total=compute_line_total(line),
            )
            for line in lines
        ],
    )
