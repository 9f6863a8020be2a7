"""Exact decimal arithmetic for amounts and quantities."""

from collections.abc import Iterable, Sequence
from decimal import ROUND_HALF_UP, Decimal

from app.core.errors import AmountTooLargeError

ZERO = Decimal("0.00")
CENT = Decimal("0.01")
MAX_AMOUNT = Decimal("999999999.99")
MAX_QUANTITY = Decimal("999999.99")


def round_amount(value: Decimal) -> Decimal:
    """Round `value` half up to 2 places. Adding zero turns -0.00 into 0.00."""
    return value.quantize(CENT, rounding=ROUND_HALF_UP) + ZERO


def sum_amounts(values: Iterable[Decimal]) -> Decimal:
    return sum(values, ZERO)


def compute_percentage(amount: Decimal, percent: Decimal) -> Decimal:
    return round_amount(amount * percent / 100)


def allocate_amount(amount: Decimal, weights: Sequence[Decimal]) -> list[Decimal]:
    """Split `amount` in proportion to `weights`, so that the parts sum to it exactly.

    The cents left after rounding down go to the largest remainders, the earliest first.
    """
    amount_cents = int(amount / CENT)
    weight_cents = [int(weight / CENT) for weight in weights]
    total_weight = sum(weight_cents)
    if total_weight == 0:
        return [ZERO for _ in weights]
    parts = [amount_cents * weight // total_weight for weight in weight_cents]
    remainders = [amount_cents * weight % total_weight for weight in weight_cents]
    indexes = sorted(range(len(weights)), key=lambda index: -remainders[index])
    for index in indexes[: amount_cents - sum(parts)]:
        parts[index] += 1
    return [part * CENT for part in parts]


def require_amount_within_limit(amount: Decimal, *, name: str) -> None:
    if amount > MAX_AMOUNT:
        raise AmountTooLargeError(f"{name}={amount} exceeds the limit of {MAX_AMOUNT}")
