"""Suppliers, purchase orders, goods receipts and supplier payments."""

from collections import defaultdict
from datetime import timedelta
from decimal import Decimal
from functools import partial
from uuid import UUID

from app.catalogue.models import Unit
from app.core.money import ZERO, sum_amounts
from app.goods_receipts.models import GoodsReceipt
from app.goods_receipts.schemas import GoodsReceiptCreate, GoodsReceiptLineFields
from app.goods_receipts.service import receive_goods
from app.purchase_orders.models import PurchaseOrder, PurchaseOrderStatus
from app.purchase_orders.schemas import PurchaseLineFields, PurchaseOrderCreate
from app.purchase_orders.service import cancel_order, create_order, send_order
from app.suppliers.models import SupplierPaymentMethod
from app.suppliers.payments import pay_supplier
from app.suppliers.schemas import SupplierCreate, SupplierPaymentCreate
from app.suppliers.service import create_supplier
from dev.demo.catalogue import CHENAB, RAVI, SHALIMAR, SUPPLIER_PHONES
from dev.demo.inventory import list_restock_quantities, load_stock
from dev.demo.shop import DemoBranch, DemoItem, DemoShop

RESTOCK_DAYS_AGO = (70, 49, 28, 8)
DELIVERY_DELAY = timedelta(days=2, hours=3)
PAYMENT_DELAY = timedelta(days=14)
OPENING_PAYABLES = {RAVI: Decimal(85_000)}


def create_suppliers(shop: DemoShop) -> None:
    for name, phone in SUPPLIER_PHONES.items():
        payable = OPENING_PAYABLES.get(name, ZERO)
        body = SupplierCreate(name=name, phone=phone, opening_payable=payable)
        shop.suppliers[name] = create_supplier(shop.build_context(shop.owner), body=body)


def schedule_purchases(shop: DemoShop) -> None:
    for index, branch in enumerate(shop.branches):
        for supplier_name in shop.suppliers:
            for days_ago in RESTOCK_DAYS_AGO:
                action = partial(restock_branch, shop, branch, supplier_name)
                hour = shop.random.uniform(11, 14)
                shop.timeline.schedule_on(action, days_ago=days_ago + index, hour=hour)
    for days_ago, supplier_name, status in [
        (15, CHENAB, PurchaseOrderStatus.CANCELLED),
        (4, RAVI, PurchaseOrderStatus.PARTIAL),
        (2, SHALIMAR, PurchaseOrderStatus.SENT),
        (1, CHENAB, PurchaseOrderStatus.DRAFT),
    ]:
        action = partial(create_order_in_status, shop, supplier_name, status)
        shop.timeline.schedule_on(action, days_ago=days_ago, hour=12.7)


def restock_branch(shop: DemoShop, branch: DemoBranch, supplier_name: str) -> None:
    stock = load_stock(shop, branch)
    lines = []
    for item in list_supplied_items(shop, supplier_name):
        qty_on_hand = sum_amounts(source.qty for source in stock[item.variant.id])
        lines += build_delivery_lines(shop, branch, item, qty_on_hand)
    if lines:
        order = draft_order(shop, branch, supplier_name, lines)
        send_order(shop.build_context(branch.supervisor), order_id=order.id)
        schedule_delivery(shop, branch, order, lines)


def create_order_in_status(shop: DemoShop, supplier_name: str, status: PurchaseOrderStatus) -> None:
    branch = shop.branches[0]
    context = shop.build_context(branch.supervisor)
    items = shop.random.sample(list_supplied_items(shop, supplier_name), 3)
    lines = [line for item in items for line in build_delivery_lines(shop, branch, item, ZERO)]
    order = draft_order(shop, branch, supplier_name, lines)
    if status is not PurchaseOrderStatus.DRAFT:
        send_order(context, order_id=order.id)
    if status is PurchaseOrderStatus.CANCELLED:
        cancel_order(context, order_id=order.id)
    if status is PurchaseOrderStatus.PARTIAL:
        schedule_delivery(shop, branch, order, lines[: len(lines) // 2])


def list_supplied_items(shop: DemoShop, supplier_name: str) -> list[DemoItem]:
    return [
        item for item in shop.items if item.supplier_name == supplier_name and item.sales_weight
    ]


def build_delivery_lines(
    shop: DemoShop, branch: DemoBranch, item: DemoItem, qty_on_hand: Decimal
) -> list[GoodsReceiptLineFields]:
    is_fabric = item.product.unit is Unit.METER
    dye_lot = f"{shop.timeline.now.month}{shop.random.choice('ABC')}" if is_fabric else None
    return [
        GoodsReceiptLineFields(
            variant_id=item.variant.id, qty=qty, cost=item.product.cost_price, dye_lot=dye_lot
        )
        for qty in list_restock_quantities(item, branch, qty_on_hand)
    ]


def draft_order(
    shop: DemoShop, branch: DemoBranch, supplier_name: str, lines: list[GoodsReceiptLineFields]
) -> PurchaseOrder:
    """Draft the order that `lines` will fill. It has one line per variant, not per roll."""
    quantities: dict[tuple[UUID, Decimal], Decimal] = defaultdict(Decimal)
    for line in lines:
        quantities[line.variant_id, line.cost] += line.qty
    body = PurchaseOrderCreate(
        branch_id=branch.id,
        supplier_id=shop.suppliers[supplier_name].id,
        lines=[
            PurchaseLineFields(variant_id=variant_id, qty=qty, cost=cost)
            for (variant_id, cost), qty in quantities.items()
        ],
    )
    return create_order(shop.build_context(branch.supervisor), body=body)


def schedule_delivery(
    shop: DemoShop, branch: DemoBranch, order: PurchaseOrder, lines: list[GoodsReceiptLineFields]
) -> None:
    def receive_delivery() -> None:
        body = GoodsReceiptCreate(
            branch_id=branch.id,
            supplier_id=order.supplier_id,
            po_id=order.id,
            reference=shop.generate_reference("INV"),
            lines=lines,
        )
        receipt = receive_goods(shop.build_context(branch.supervisor), body=body)
        shop.timeline.schedule_after(PAYMENT_DELAY, partial(pay_receipt, shop, receipt))

    shop.timeline.schedule_after(DELIVERY_DELAY, receive_delivery)


def pay_receipt(shop: DemoShop, receipt: GoodsReceipt) -> None:
    body = SupplierPaymentCreate(
        branch_id=receipt.branch_id,
        method=SupplierPaymentMethod.BANK_TRANSFER,
        amount=receipt.total,
        reference=shop.generate_reference("IBFT"),
    )
    pay_supplier(shop.build_context(shop.owner), supplier_id=receipt.supplier_id, body=body)
