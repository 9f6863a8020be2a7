"""Loads purchase orders and builds their responses."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select

from app.branches.access import match_branch
from app.catalogue.items import load_items
from app.core.context import Context
from app.core.pagination import Page, fetch_page
from app.members.names import load_member_names
from app.purchase_orders.models import OPEN_STATUSES, PurchaseOrder, PurchaseOrderLine
from app.purchase_orders.schemas import (
    PurchaseOrderLineRead,
    PurchaseOrderQuery,
    PurchaseOrderRead,
    PurchaseOrderSummary,
)
from app.purchase_orders.totals import compute_line_total
from app.suppliers.queries import load_suppliers, match_number_or_supplier


def get_order(context: Context, order_id: UUID) -> PurchaseOrder:
    order = context.get_record(PurchaseOrder, order_id)
    context.actor.require_branch(order.branch_id)
    return order


def load_order_lines(context: Context, order: PurchaseOrder) -> Sequence[PurchaseOrderLine]:
    statement = select(PurchaseOrderLine).filter_by(order_id=order.id)
    return context.session.exec(statement.order_by(col(PurchaseOrderLine.position))).all()


def list_orders(context: Context, *, query: PurchaseOrderQuery) -> Page[PurchaseOrderSummary]:
    statement = select(PurchaseOrder).where(
        match_branch(context, PurchaseOrder.branch_id, query.branch_id)
    )
    if query.supplier_id:
        statement = statement.filter_by(supplier_id=query.supplier_id)
    if query.open_only:
        statement = statement.where(col(PurchaseOrder.status).in_(OPEN_STATUSES))
    if query.search:
        statement = statement.where(
            match_number_or_supplier(query.search, PurchaseOrder.number, PurchaseOrder.supplier_id)
        )
    orders, next_cursor = fetch_page(
        context.session, statement, page=query, order_by=[PurchaseOrder.number], descending=True
    )
    return Page(items=summarize_orders(context, orders), next_cursor=next_cursor)


def summarize_orders(
    context: Context, orders: Sequence[PurchaseOrder]
) -> list[PurchaseOrderSummary]:
    suppliers = load_suppliers(context, (order.supplier_id for order in orders))
    names = load_member_names(context, (order.created_by for order in orders))
    return [
        PurchaseOrderSummary(
            **order.model_dump(),
            supplier=suppliers[order.supplier_id],
            created_by_name=names[order.created_by],
        )
        for order in orders
    ]


def read_order(context: Context, order: PurchaseOrder) -> PurchaseOrderRead:
    lines = load_order_lines(context, order)
    items = load_items(context, (line.variant_id for line in lines))
    return PurchaseOrderRead(
        **summarize_orders(context, [order])[0].model_dump(),
        lines=[
            PurchaseOrderLineRead(
                **line.model_dump(),
                item=items[line.variant_id].to_summary(),
                line_total=compute_line_total(line),
            )
            for line in lines
        ],
    )
