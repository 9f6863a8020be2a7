"""Slip arithmetic. The app repeats it for drafts, and both are checked by the same vectors."""

from bisect import bisect_left
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from app.core.money import (
    CENT,
    ZERO,
    allocate_amount,
    compute_percentage,
    round_amount,
    sum_amounts,
)
from app.sales.errors import DiscountTooLargeError


@dataclass(frozen=True)
class PricingLine:
    qty: Decimal
    unit_price: Decimal
    discount: Decimal | None = None
    discount_percent: Decimal | None = None
    tax_percent: Decimal = ZERO
    tax_inclusive: bool = False


@dataclass(frozen=True)
class SlipDiscount:
    discount: Decimal | None = None
    discount_percent: Decimal | None = None
    target_total: Decimal | None = None


@dataclass(frozen=True)
class PricedLine:
    discount: Decimal
    allocated_discount: Decimal
    line_total: Decimal
    tax: Decimal
    total_with_tax: Decimal


@dataclass(frozen=True)
class PricedSlip:
    lines: list[PricedLine]
    subtotal: Decimal
    discount_total: Decimal
    tax_total: Decimal
    total: Decimal


def price_slip(lines: Sequence[PricingLine], slip_discount: SlipDiscount) -> PricedSlip:
    line_totals = [price_line(line, ZERO).line_total for line in lines]
    if slip_discount.target_total is None:
        discount = compute_discount(sum_amounts(line_totals), slip_discount)
    else:
        discount = find_discount_for_total(lines, line_totals, slip_discount.target_total)
    return price_with_discount(lines, line_totals, discount)


def price_line(line: PricingLine, allocated_discount: Decimal) -> PricedLine:
    amount = round_amount(line.qty * line.unit_price)
    discount = compute_discount(amount, line) + allocated_discount
    line_total = amount - discount
    if line.tax_inclusive:
        tax = round_amount(line_total * line.tax_percent / (100 + line.tax_percent))
        total_with_tax = line_total
    else:
        tax = compute_percentage(line_total, line.tax_percent)
        total_with_tax = line_total + tax
    return PricedLine(discount, allocated_discount, line_total, tax, total_with_tax)


def compute_discount(amount: Decimal, entered: PricingLine | SlipDiscount) -> Decimal:
    if entered.discount_percent:
        return compute_percentage(amount, entered.discount_percent)
    discount = round_amount(entered.discount or ZERO)
    if discount > amount:
        raise DiscountTooLargeError(f"discount={discount} exceeds amount={amount}")
    return discount


def price_with_discount(
    lines: Sequence[PricingLine], line_totals: Sequence[Decimal], discount: Decimal
) -> PricedSlip:
    shares = allocate_amount(discount, line_totals)
    priced = [price_line(line, share) for line, share in zip(lines, shares, strict=True)]
    return PricedSlip(
        lines=priced,
        subtotal=sum_amounts(line.line_total + line.discount for line in priced),
        discount_total=sum_amounts(line.discount for line in priced),
        tax_total=sum_amounts(line.tax for line in priced),
        total=sum_amounts(line.total_with_tax for line in priced),
    )


def find_discount_for_total(
    lines: Sequence[PricingLine], line_totals: Sequence[Decimal], target_total: Decimal
) -> Decimal:
    """Return the smallest slip discount that brings the total to `target_total` or below."""

    def reaches_target(cents: int) -> bool:
        return price_with_discount(lines, line_totals, cents * CENT).total <= target_total

    max_cents = int(sum_amounts(line_totals) / CENT)
    return bisect_left(range(max_cents), True, key=reaches_target) * CENT


def compute_discount_cap(line_amounts: Sequence[Decimal], cap_percent: Decimal) -> Decimal:
    """Return what `cap_percent` takes off, per line or per slip, whichever rounds higher."""
    per_line = sum_amounts(compute_percentage(amount, cap_percent) for amount in line_amounts)
    return max(per_line, compute_percentage(sum_amounts(line_amounts), cap_percent))
