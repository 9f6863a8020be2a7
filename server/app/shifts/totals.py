"""Sums a shift's payments and cash movements."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select as select_columns
from sqlmodel import col, func, select

from app.core.context import Context
from app.core.grouping import group_by
from app.core.money import ZERO, sum_amounts
from app.payments.models import Payment, PaymentKind, PaymentMethod
from app.shifts.models import CashMovement, CashMovementKind, Shift
from app.shifts.schemas import CashTotals, NonCashTotal, ShiftTotals


class PaymentSum(NamedTuple):
    shift_id: UUID
    kind: PaymentKind
    method: PaymentMethod
    amount: Decimal
    # Positive rows less negative rows, so a reversed repayment cancels its original.
    net_row_count: Decimal


def compute_expected_cash(cash: CashTotals) -> Decimal:
    return sum_amounts(amount for _, amount in cash)


def load_shift_totals(context: Context, shifts: Sequence[Shift]) -> dict[UUID, ShiftTotals]:
    """Map shift ids to totals: current for an open shift, and as of closing for any other."""
    totals = {
        shift.id: ShiftTotals.model_validate(shift.closing_totals)
        for shift in shifts
        if shift.closed_at
    }
    if open_shifts := [shift for shift in shifts if shift.closed_at is None]:
        totals.update(compute_current_totals(context, open_shifts))
    return totals


def compute_current_totals(context: Context, shifts: Sequence[Shift]) -> dict[UUID, ShiftTotals]:
    shift_ids = [shift.id for shift in shifts]
    payment_sums = group_by(load_payment_sums(context, shift_ids), lambda row: row.shift_id)
    movement_sums = load_movement_sums(context, shift_ids)
    slip_counts = load_slip_counts(context, shift_ids)
    return {
        shift.id: ShiftTotals(
            slip_count=slip_counts.get(shift.id, 0),
            cash=build_cash_totals(shift, payment_sums[shift.id], movement_sums[shift.id]),
            non_cash=build_non_cash_totals(payment_sums[shift.id]),
        )
        for shift in shifts
    }


def load_payment_sums(context: Context, shift_ids: Sequence[UUID]) -> list[PaymentSum]:
    keys = (col(Payment.shift_id), col(Payment.kind), col(Payment.method))
    statement = (
        select_columns(*keys, func.sum(Payment.amount), func.sum(func.sign(Payment.amount)))
        .where(col(Payment.shift_id).in_(shift_ids))
        .group_by(*keys)
    )
    return [PaymentSum._make(row) for row in context.session.connection().execute(statement)]


def load_movement_sums(
    context: Context, shift_ids: Sequence[UUID]
) -> defaultdict[UUID, dict[CashMovementKind, Decimal]]:
    keys = (col(CashMovement.shift_id), col(CashMovement.kind))
    statement = (
        select(*keys, func.sum(col(CashMovement.amount)))
        .where(col(CashMovement.shift_id).in_(shift_ids))
        .group_by(*keys)
    )
    sums: defaultdict[UUID, dict[CashMovementKind, Decimal]] = defaultdict(dict)
    for shift_id, kind, amount in context.session.exec(statement):
        sums[shift_id][kind] = amount
    return sums


def load_slip_counts(context: Context, shift_ids: Sequence[UUID]) -> dict[UUID | None, int]:
    statement = (
        select(col(Payment.shift_id), func.count(col(Payment.slip_id).distinct()))
        .where(col(Payment.shift_id).in_(shift_ids), Payment.kind == PaymentKind.SALE)
        .group_by(col(Payment.shift_id))
    )
    return dict(context.session.exec(statement).all())


def build_cash_totals(
    shift: Shift, payment_sums: Sequence[PaymentSum], movements: dict[CashMovementKind, Decimal]
) -> CashTotals:
    payments = {row.kind: row.amount for row in payment_sums if row.method is PaymentMethod.CASH}
    return CashTotals(
        opening_float=shift.opening_float,
        sales=payments.get(PaymentKind.SALE, ZERO),
        repayments=payments.get(PaymentKind.REPAYMENT, ZERO),
        refunds=payments.get(PaymentKind.REFUND, ZERO),
        paid_in=movements.get(CashMovementKind.PAID_IN, ZERO),
        paid_out=movements.get(CashMovementKind.PAID_OUT, ZERO),
        expenses=movements.get(CashMovementKind.EXPENSE, ZERO),
        supplier_payments=movements.get(CashMovementKind.SUPPLIER_PAYMENT, ZERO),
        bank_deposits=movements.get(CashMovementKind.BANK_DEPOSIT, ZERO),
    )


def build_non_cash_totals(payment_sums: Sequence[PaymentSum]) -> list[NonCashTotal]:
    return sum_non_cash_totals(
        NonCashTotal(
            method=row.method,
            payment_count=0 if row.kind is PaymentKind.REFUND else int(row.net_row_count),
            amount=row.amount,
        )
        for row in payment_sums
        if row.method is not PaymentMethod.CASH
    )


def sum_non_cash_totals(totals: Iterable[NonCashTotal]) -> list[NonCashTotal]:
    """Return one total for each method in `totals`, in the order of `PaymentMethod`."""
    totals_by_method = group_by(totals, lambda total: total.method)
    return [
        NonCashTotal(
            method=method,
            payment_count=sum(total.payment_count for total in totals_by_method[method]),
            amount=sum_amounts(total.amount for total in totals_by_method[method]),
        )
        for method in PaymentMethod
        if method in totals_by_method
    ]


def sum_shift_totals(totals: Sequence[ShiftTotals]) -> ShiftTotals:
    cash_sums = {
        field: sum_amounts(getattr(total.cash, field) for total in totals)
        for field in CashTotals.model_fields
    }
    return ShiftTotals(
        slip_count=sum(total.slip_count for total in totals),
        cash=CashTotals(**cash_sums),
        non_cash=sum_non_cash_totals(line for total in totals for line in total.non_cash),
    )
