from collections.abc import Collection, Mapping
from decimal import Decimal
from uuid import UUID

from sqlmodel import col, delete

from app.audit.service import record_event
from app.branches.access import get_active_branch
from app.catalogue.items import load_items
from app.core.changes import Topic
from app.core.context import Context
from app.core.money import ZERO
from app.counters.service import allocate_number
from app.purchase_orders.errors import OrderStatusError
from app.purchase_orders.models import (
    UNRECEIVED_STATUSES,
    PurchaseOrder,
    PurchaseOrderAction,
    PurchaseOrderLine,
    PurchaseOrderStatus,
)
from app.purchase_orders.queries import get_order, load_order_lines
from app.purchase_orders.schemas import PurchaseOrderContent, PurchaseOrderCreate
from app.purchase_orders.totals import compute_total
from app.suppliers.models import Supplier


def get_order_in_status(
    context: Context, order_id: UUID, statuses: Collection[PurchaseOrderStatus]
) -> PurchaseOrder:
    order = get_order(context, order_id)
    if order.status not in statuses:
        raise OrderStatusError(
            f"order_id={order_id} has status={order.status}, expected {' or '.join(statuses)}"
        )
    return order


def create_order(context: Context, *, body: PurchaseOrderCreate) -> PurchaseOrder:
    order = PurchaseOrder(
        business_id=context.business_id,
        branch_id=get_active_branch(context, body.branch_id).id,
        supplier_id=body.supplier_id,
        number=allocate_number(context, series="purchase_order"),
        created_by=context.actor.id,
        created_at=context.now,
    )
    context.session.add(order)
    set_order_content(context, order, body)
    record_order_event(context, PurchaseOrderAction.CREATED, order)
    return order


def update_order(context: Context, *, order_id: UUID, body: PurchaseOrderContent) -> PurchaseOrder:
    order = get_order_in_status(context, order_id, UNRECEIVED_STATUSES)
    is_of_order = col(PurchaseOrderLine.order_id) == order.id
    context.session.exec(delete(PurchaseOrderLine).where(is_of_order))
    set_order_content(context, order, body)
    record_order_event(context, PurchaseOrderAction.UPDATED, order)
    return order


def send_order(context: Context, *, order_id: UUID) -> PurchaseOrder:
    order = get_order_in_status(context, order_id, [PurchaseOrderStatus.DRAFT])
    order.status = PurchaseOrderStatus.SENT
    record_order_event(context, PurchaseOrderAction.SENT, order)
    return order


def cancel_order(context: Context, *, order_id: UUID) -> PurchaseOrder:
    order = get_order_in_status(context, order_id, UNRECEIVED_STATUSES)
    order.status = PurchaseOrderStatus.CANCELLED
    order.is_closed = True
    record_order_event(context, PurchaseOrderAction.CANCELLED, order)
    return order


def close_order(context: Context, *, order_id: UUID) -> PurchaseOrder:
    """Accept a partly received order as complete."""
    order = get_order_in_status(context, order_id, [PurchaseOrderStatus.PARTIAL])
    order.status = PurchaseOrderStatus.RECEIVED
    order.is_closed = True
    record_order_event(context, PurchaseOrderAction.CLOSED, order)
    return order


def set_order_progress(
    context: Context, *, order_id: UUID, received_by_variant: Mapping[UUID, Decimal]
) -> None:
    order = context.get_record(PurchaseOrder, order_id)
    lines = load_order_lines(context, order)
    for line in lines:
        line.received_qty = received_by_variant.get(line.variant_id, ZERO)
    if order.is_closed:
        return
    if all(line.received_qty >= line.qty for line in lines):
        order.status = PurchaseOrderStatus.RECEIVED
    elif received_by_variant:
        order.status = PurchaseOrderStatus.PARTIAL
    else:
        order.status = PurchaseOrderStatus.SENT


def set_order_content(
    context: Context, order: PurchaseOrder, content: PurchaseOrderContent
) -> None:
    items = load_items(context, (line.variant_id for line in content.lines))
    for line in content.lines:
        items[line.variant_id].require_whole_pieces(line.qty)
    order.supplier_id = context.get_record(Supplier, content.supplier_id).id
    order.note = content.note
    order.line_count = len(content.lines)
    order.total = compute_total(content.lines)
    context.session.add_all(
        PurchaseOrderLine(
            business_id=context.business_id,
            order_id=order.id,
            position=position,
            variant_id=line.variant_id,
            qty=line.qty,
            cost=line.cost,
        )
        for position, line in enumerate(content.lines)
    )


def record_order_event(context: Context, action: PurchaseOrderAction, order: PurchaseOrder) -> None:
    supplier = context.get_record(Supplier, order.supplier_id)
    record_event(
        context, action, order.id, number=order.number, name=supplier.name, total=order.total
    )
    context.publish_change(Topic.PURCHASING, order.branch_id)
