"""Loads slips together with their lines and payments."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlmodel import any_, bindparam, col, select

from app.core.context import Context
from app.core.grouping import group_by
from app.core.models import UUID_LIST
from app.payments.models import Payment, PaymentKind
from app.sales.models import Slip, SlipLine

SLIP_IDS = bindparam("slip_ids", type_=UUID_LIST)
SELECT_LINES = (
    select(SlipLine).where(SlipLine.slip_id == any_(SLIP_IDS)).order_by(col(SlipLine.position))
)
SELECT_PAYMENTS = (
    select(Payment)
    .where(Payment.slip_id == any_(SLIP_IDS), Payment.kind == PaymentKind.SALE)
    .order_by(col(Payment.sequence))
)


@dataclass(frozen=True)
class SlipRecord:
    slip: Slip
    lines: Sequence[SlipLine]
    # The settlement's payments, without refunds.
    payments: Sequence[Payment]


def load_slip_records(context: Context, slips: Sequence[Slip]) -> list[SlipRecord]:
    lines = context.session.exec(SELECT_LINES, params={"slip_ids": [slip.id for slip in slips]})
    lines_by_slip = group_by(lines, lambda line: line.slip_id)
    payments: Sequence[Payment] = []
    if settled_ids := [slip.id for slip in slips if slip.settled_at]:
        payments = context.session.exec(SELECT_PAYMENTS, params={"slip_ids": settled_ids}).all()
    payments_by_slip = group_by(payments, lambda payment: payment.slip_id)
    return [SlipRecord(slip, lines_by_slip[slip.id], payments_by_slip[slip.id]) for slip in slips]


def load_slip_record(context: Context, slip: Slip) -> SlipRecord:
    return load_slip_records(context, [slip])[0]
