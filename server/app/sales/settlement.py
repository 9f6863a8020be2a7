"""Settles a pending slip: stock, payments, the ledger and sold lines, in one transaction."""

from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from app.audit.service import record_event
from app.branches.access import get_active_branch
from app.businesses.service import get_business
from app.catalogue.items import Item, load_items
from app.core.changes import Topic
from app.core.context import Context
from app.core.money import round_amount, sum_amounts
from app.customers.ledger import charge_slip
from app.customers.models import Customer
from app.payments.models import Payment, PaymentKind, PaymentMethod
from app.payments.schemas import Tender
from app.sales.errors import (
    CustomerRequiredError,
    DiscountCapExceededError,
    StockChangedError,
    TotalChangedError,
)
from app.sales.models import Slip, SlipAction, SlipLine, SlipStatus, SoldLine, SoldLineKind
from app.sales.pricing import compute_discount_cap
from app.sales.records import SlipRecord, load_slip_record
from app.sales.schemas import SlipSettlement
from app.sales.service import get_pending_slip
from app.sales.tenders import compute_applied_amounts
from app.shifts.access import require_open_shift
from app.stock.availability import StockChange
from app.stock.errors import InsufficientStockError
from app.stock.models import MovementKind
from app.stock.movements import apply_stock_changes


def settle_slip(context: Context, *, slip_id: UUID, body: SlipSettlement) -> SlipRecord:
    slip = get_pending_slip(context, slip_id)
    branch = get_active_branch(context, slip.branch_id)
    shift = require_open_shift(context, branch.id)
    if body.expected_total != slip.total:
        message = f"expected_total={body.expected_total} differs from total={slip.total}"
        raise TotalChangedError(message, total=slip.total)
    applied_amounts = compute_applied_amounts(slip.total, body.payments)
    lines = load_slip_record(context, slip).lines
    require_discount_approval(context, slip, lines)
    items = load_items(context, (line.variant_id for line in lines))
    deduct_stock(context, slip, lines, items)

    if body.customer_id:
        slip.customer_id = context.get_record(Customer, body.customer_id).id
    slip.status = SlipStatus.SETTLED
    slip.shift_id = shift.id
    slip.settled_by = context.actor.id
    slip.settled_at = context.now
    slip.business_date = context.today
    approver = context.find_approver(branch.id)
    slip.approved_by = approver.id if approver else None
    payments = [
        build_payment(context, slip, tender, applied)
        for tender, applied in zip(body.payments, applied_amounts, strict=True)
        if tender.amount > 0
    ]
    charge_ledger(context, slip, payments)
    context.session.add_all(payments)
    context.session.add_all(
        build_sold_line(context, slip, line, items[line.variant_id]) for line in lines
    )

    record_event(
        context,
        SlipAction.SETTLED,
        slip.id,
        number=slip.number,
        branch_name=branch.name,
        total=slip.total,
        payments=[{"method": payment.method, "amount": payment.amount} for payment in payments],
    )
    context.publish_change(Topic.SLIPS, branch.id)
    context.publish_change(Topic.SHIFTS, branch.id)
    return SlipRecord(slip, lines, payments)


def require_discount_approval(context: Context, slip: Slip, lines: Sequence[SlipLine]) -> None:
    if slip.discount_total == 0:
        return
    cap_percent = get_business(context).discount_cap_percent
    if cap_percent is None:
        return
    cap = compute_discount_cap([line.line_total + line.discount for line in lines], cap_percent)
    if slip.discount_total <= cap:
        return
    if context.find_approver(slip.branch_id) is None:
        raise DiscountCapExceededError(
            f"discount_total={slip.discount_total} exceeds cap_percent={cap_percent}"
        )
    record_event(
        context,
        SlipAction.DISCOUNT_APPROVED,
        slip.id,
        number=slip.number,
        discount_total=slip.discount_total,
        cap_percent=cap_percent,
    )


def deduct_stock(
    context: Context, slip: Slip, lines: Sequence[SlipLine], items: dict[UUID, Item]
) -> None:
    """Take the lines out of stock, and give each the cost that its stock has now."""
    changes = [
        StockChange(items[line.variant_id], -line.qty, line.roll_id, line_id=line.id)
        for line in lines
    ]
    try:
        movements = apply_stock_changes(
            context,
            branch_id=slip.branch_id,
            kind=MovementKind.SALE,
            changes=changes,
            document=slip,
        )
    except InsufficientStockError as error:
        raise StockChangedError("Stock changed", **error.details) from error
    for line, movement in zip(lines, movements, strict=True):
        line.unit_cost = movement.unit_cost


def charge_ledger(context: Context, slip: Slip, payments: Sequence[Payment]) -> None:
    amount = sum_amounts(
        payment.amount for payment in payments if payment.method is PaymentMethod.LEDGER
    )
    if amount == 0:
        return
    if slip.customer_id is None:
        raise CustomerRequiredError("a ledger payment needs customer_id")
    entry = charge_slip(
        context,
        customer=context.get_record(Customer, slip.customer_id),
        amount=amount,
        branch_id=slip.branch_id,
        slip_id=slip.id,
        slip_number=slip.number,
    )
    slip.customer_balance = entry.balance_after


def build_payment(context: Context, slip: Slip, tender: Tender, applied: Decimal) -> Payment:
    return Payment(
        business_id=context.business_id,
        kind=PaymentKind.SALE,
        method=tender.method,
        amount=applied,
        tendered=tender.amount,
        card_ref=tender.card_ref or None,
        branch_id=slip.branch_id,
        shift_id=slip.shift_id,
        slip_id=slip.id,
        customer_id=slip.customer_id,
        created_by=context.actor.id,
        at=context.now,
        business_date=context.today,
    )


def build_sold_line(context: Context, slip: Slip, line: SlipLine, item: Item) -> SoldLine:
    return SoldLine(
        business_id=context.business_id,
        kind=SoldLineKind.SALE,
        branch_id=slip.branch_id,
        slip_id=slip.id,
        slip_line_id=line.id,
        slip_count=1 if line.position == 0 else 0,
        member_id=slip.created_by,
        product_id=item.product.id,
        variant_id=line.variant_id,
        unit=line.unit,
        qty=line.qty,
        net_amount=line.total_with_tax - line.tax,
        discount=line.discount,
        tax_percent=line.tax_percent,
        tax=line.tax,
        cost=round_amount(line.qty * line.unit_cost),
        at=context.now,
        business_date=context.today,
    )
