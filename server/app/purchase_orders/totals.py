"""The arithmetic of order and receipt lines."""

from collections.abc import Iterable
from decimal import Decimal
from typing import Protocol

from app.core.money import require_amount_within_limit, round_amount, sum_amounts


class CostedLine(Protocol):
    qty: Decimal
    cost: Decimal


def compute_line_total(line: CostedLine) -> Decimal:
    return round_amount(line.qty * line.cost)


def compute_total(lines: Iterable[CostedLine]) -> Decimal:
    total = sum_amounts(map(compute_line_total, lines))
    require_amount_within_limit(total, name="total")
    return total
