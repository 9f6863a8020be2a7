from uuid import UUID

from app.audit.service import record_event
from app.branches.access import get_active_branch
from app.catalogue.items import load_items
from app.core.context import Context
from app.core.errors import DuplicateRecordError, InvalidInputError
from app.counters.service import allocate_number
from app.goods_receipts.average_costs import update_cost_prices
from app.goods_receipts.models import GoodsReceipt, GoodsReceiptAction
from app.goods_receipts.posting import post_receipt, refresh_order_progress
from app.goods_receipts.schemas import GoodsReceiptCreate
from app.purchase_orders.models import OPEN_STATUSES
from app.purchase_orders.service import get_order_in_status
from app.purchase_orders.totals import compute_total
from app.stock.availability import StockChange
from app.stock.models import MovementKind
from app.stock.movements import apply_stock_changes
from app.suppliers.models import Supplier


def receive_goods(context: Context, *, body: GoodsReceiptCreate) -> GoodsReceipt:
    branch = get_active_branch(context, body.branch_id)
    if context.find_record(GoodsReceipt, body.id):
        raise DuplicateRecordError(f"GoodsReceipt with id={body.id} already exists")
    supplier = context.get_record(Supplier, body.supplier_id)
    if body.po_id:
        require_matching_order(context, body.po_id, body)
    items = load_items(context, (line.variant_id for line in body.lines))
    receipt = GoodsReceipt(
        id=body.id,
        business_id=context.business_id,
        number=allocate_number(context, series="goods_receipt"),
        supplier_id=supplier.id,
        branch_id=branch.id,
        po_id=body.po_id,
        reference=body.reference,
        total=compute_total(body.lines),
        received_by=context.actor.id,
        at=context.now,
    )
    lines = post_receipt(context, receipt=receipt, content=body, items=items)

    if level_lines := [line for line in lines if not line.roll_id]:
        update_cost_prices(context, receipt=receipt, lines=level_lines, items=items)
        apply_stock_changes(
            context,
            branch_id=branch.id,
            kind=MovementKind.RECEIPT,
            changes=[
                StockChange(items[line.variant_id], line.qty, unit_cost=line.cost)
                for line in level_lines
            ],
            document=receipt,
        )
    if receipt.po_id:
        refresh_order_progress(context, receipt.po_id)
    record_event(
        context,
        GoodsReceiptAction.CREATED,
        receipt.id,
        number=receipt.number,
        name=supplier.name,
        branch_name=branch.name,
        line_count=len(lines),
        total=receipt.total,
    )
    return receipt


def require_matching_order(context: Context, order_id: UUID, body: GoodsReceiptCreate) -> None:
    order = get_order_in_status(context, order_id, OPEN_STATUSES)
    if (order.supplier_id, order.branch_id) != (body.supplier_id, body.branch_id):
        message = (
            f"po_id={order.id} is for supplier_id={order.supplier_id} "
            f"and branch_id={order.branch_id}"
        )
        raise InvalidInputError(message, field="poId")
