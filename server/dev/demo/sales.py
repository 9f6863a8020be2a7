"""Builds and settles slips."""

from collections.abc import Sequence
from decimal import Decimal
from math import ceil

from app.catalogue.models import Unit
from app.core.context import Actor
from app.core.money import ZERO
from app.customers.models import Customer
from app.payments.models import PaymentMethod
from app.payments.schemas import Tender
from app.sales.models import Slip
from app.sales.schemas import SlipCreate, SlipLineCreate, SlipSettlement
from app.sales.service import create_slip
from app.sales.settlement import settle_slip
from dev.demo.inventory import find_largest_source, load_stock
from dev.demo.shop import DemoBranch, DemoItem, DemoShop

TYPICAL_LINE_VALUE = 8000
MAX_QUANTITIES = {Unit.METER: Decimal(14), Unit.PIECE: Decimal(3)}
METHOD_WEIGHTS = {
    PaymentMethod.CASH: 54,
    PaymentMethod.CARD: 24,
    PaymentMethod.BANK_TRANSFER: 10,
    PaymentMethod.LEDGER: 12,
}
REFERENCE_PREFIXES = {PaymentMethod.CARD: "POS", PaymentMethod.BANK_TRANSFER: "RAAST"}


def make_random_sale(shop: DemoShop, branch: DemoBranch, value: int) -> None:
    """Sell goods worth about `value`, with a random discount, customer and payment method."""
    random = shop.random
    body, subtotal = build_random_slip(shop, branch, value)
    if subtotal > 3000 and random.random() < 0.25:
        body.discount = subtotal - subtotal * Decimal("0.95") // 100 * 100
    slip = send_slip(shop, branch, body)

    [method] = random.choices(list(METHOD_WEIGHTS), list(METHOD_WEIGHTS.values()))
    customer = random.choice(shop.regular_customers)
    if method is PaymentMethod.LEDGER and customer.balance + slip.total > customer.credit_limit:
        method = PaymentMethod.CARD
    has_customer = method is PaymentMethod.LEDGER or random.random() < 0.2
    cash_part = slip.total // 2000 * 1000 if random.random() < 0.15 else ZERO
    take_payment(
        shop, branch, slip, method, customer=customer if has_customer else None, cash_part=cash_part
    )


def build_random_slip(shop: DemoShop, branch: DemoBranch, value: int) -> tuple[SlipCreate, Decimal]:
    """Return a slip of goods in stock, and its subtotal at base prices, which is near `value`."""
    stock = load_stock(shop, branch)
    items = [item for item in shop.items if item.sales_weight and stock[item.variant.id]]
    lines = []
    subtotal = ZERO
    while items and subtotal < value * 0.85:
        item = items.pop(choose_item_index(shop, items))
        line_value = round(max(TYPICAL_LINE_VALUE, value / 2) * shop.random.uniform(0.5, 1.5))
        qty = compute_qty(item, min(value - subtotal, Decimal(line_value)))
        if source := next((source for source in stock[item.variant.id] if source.qty >= qty), None):
            lines.append(
                SlipLineCreate(variant_id=item.variant.id, roll_id=source.roll_id, qty=qty)
            )
            subtotal += qty * item.product.base_price
    return SlipCreate(branch_id=branch.id, lines=lines), subtotal


def choose_item_index(shop: DemoShop, items: Sequence[DemoItem]) -> int:
    return shop.random.choices(range(len(items)), [item.sales_weight for item in items])[0]


def compute_qty(item: DemoItem, value: Decimal) -> Decimal:
    """Return the whole pieces or half meters of `item` that cost about `value`."""
    unit = item.product.unit
    step = Decimal("0.5") if unit is Unit.METER else Decimal(1)
    qty = round(value / item.product.base_price / step) * step
    return min(max(qty, Decimal(1)), MAX_QUANTITIES[unit])


def send_slip(shop: DemoShop, branch: DemoBranch, body: SlipCreate) -> Slip:
    return create_slip(shop.build_context(shop.random.choice(branch.salespeople)), body=body).slip


def send_random_slip(shop: DemoShop, branch: DemoBranch, value: int) -> Slip:
    body, _ = build_random_slip(shop, branch, value)
    return send_slip(shop, branch, body)


def build_cut_slip(shop: DemoShop, branch: DemoBranch, meters: Decimal) -> SlipCreate:
    roll = find_largest_source(shop, branch, Unit.METER)
    line = SlipLineCreate(variant_id=roll.variant_id, roll_id=roll.roll_id, qty=meters)
    return SlipCreate(branch_id=branch.id, lines=[line])


def take_payment(
    shop: DemoShop,
    branch: DemoBranch,
    slip: Slip,
    method: PaymentMethod,
    *,
    customer: Customer | None = None,
    cash_part: Decimal = ZERO,
    approver: Actor | None = None,
) -> None:
    """Settle `slip` with `cash_part` in cash and the rest by `method`."""
    if method is PaymentMethod.CASH:
        tenders = [Tender(method=method, amount=Decimal(ceil(slip.total / 500) * 500))]
    else:
        prefix = REFERENCE_PREFIXES.get(method)
        reference = shop.generate_reference(prefix) if prefix else None
        tenders = [
            Tender(method=PaymentMethod.CASH, amount=cash_part),
            Tender(method=method, amount=slip.total - cash_part, card_ref=reference),
        ]
    body = SlipSettlement(
        expected_total=slip.total, payments=tenders, customer_id=customer.id if customer else None
    )
    settle_slip(shop.build_context(branch.cashier, approver=approver), slip_id=slip.id, body=body)
