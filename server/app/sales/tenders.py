from collections.abc import Sequence
from decimal import Decimal

from app.core.money import sum_amounts
from app.payments.models import PaymentMethod
from app.payments.schemas import Tender
from app.sales.errors import PaymentMismatchError


def compute_applied_amounts(total: Decimal, tenders: Sequence[Tender]) -> list[Decimal]:
    """Return how much of each tender pays `total`. The rest is change, which only cash gives."""
    tendered = sum_amounts(tender.amount for tender in tenders)
    non_cash = sum_amounts(
        tender.amount for tender in tenders if tender.method is not PaymentMethod.CASH
    )
    if non_cash > total:
        raise PaymentMismatchError(f"non-cash payments={non_cash} exceed total={total}")
    if tendered < total:
        raise PaymentMismatchError(f"payments={tendered} do not cover total={total}")

    cash_due = total - non_cash
    applied_amounts = []
    for tender in tenders:
        applied = tender.amount
        if tender.method is PaymentMethod.CASH:
            applied = min(applied, cash_due)
            cash_due -= applied
        applied_amounts.append(applied)
    return applied_amounts
