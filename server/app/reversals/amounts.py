"""The arithmetic of a reversal: each line's share, and the methods that pay it back."""

from collections.abc import Mapping
from dataclasses import dataclass
from decimal import Decimal

from app.core.money import ZERO, round_amount, sum_amounts
from app.payments.models import PaymentMethod
from app.sales.models import SlipLine

ELECTRONIC_METHODS = (PaymentMethod.CARD, PaymentMethod.BANK_TRANSFER)


@dataclass(frozen=True)
class LineShare:
    """The part of a slip line that one reversal takes back."""

    line: SlipLine
    qty: Decimal
    # Includes `tax`.
    total: Decimal
    tax: Decimal
    discount: Decimal
    cost: Decimal
    unit_cost: Decimal


def compute_line_share(line: SlipLine, qty: Decimal) -> LineShare:
    def compute_part(amount: Decimal) -> Decimal:
        # Rounding the running total, and not each part, makes the parts sum to `amount` exactly.
        reversed_before = round_amount(amount * line.returned_qty / line.qty)
        return round_amount(amount * (line.returned_qty + qty) / line.qty) - reversed_before

    unit_cost = line.unit_cost + line.unit_cost_correction
    return LineShare(
        line=line,
        qty=qty,
        total=compute_part(line.total_with_tax),
        tax=compute_part(line.tax),
        discount=compute_part(line.discount),
        cost=compute_part(round_amount(line.qty * unit_cost)),
        unit_cost=unit_cost,
    )


def split_refund(
    total: Decimal,
    *,
    unreversed_amounts: Mapping[PaymentMethod, Decimal],
    customer_balance: Decimal,
    refund_method: PaymentMethod | None,
) -> dict[PaymentMethod, Decimal]:
    """Split `total` by method. It first reduces the customer's debt, up to the slip's charge.

    The rest goes to `refund_method`. Without one it goes to the slip's own methods, and a charge
    that was repaid is refunded in cash.
    """
    debt = min(customer_balance, unreversed_amounts.get(PaymentMethod.LEDGER, ZERO))
    limits = {PaymentMethod.LEDGER: debt}
    if refund_method is None:
        for method in ELECTRONIC_METHODS:
            limits[method] = unreversed_amounts.get(method, ZERO)
    limits[refund_method or PaymentMethod.CASH] = total

    refunds: dict[PaymentMethod, Decimal] = {}
    for method, limit in limits.items():
        amount = min(limit, total - sum_amounts(refunds.values()))
        if amount > 0:
            refunds[method] = amount
    return refunds
