"""For each kind of exception: the table that holds it, its condition and its columns."""

from dataclasses import dataclass
from typing import Any

from sqlalchemy import ColumnElement
from sqlalchemy.orm import aliased
from sqlmodel import and_, col, func, literal_column, select, true

from app.catalogue.items import NAME_SEPARATOR
from app.catalogue.models import Product, Variant
from app.corrections.models import Correction
from app.customers.models import Customer, LedgerEntry, LedgerEntryType
from app.payments.models import PaymentMethod
from app.reports.schemas import ExceptionKind
from app.reports.stock import IS_WRITE_OFF, WRITE_OFF_COST
from app.reversals.models import Reversal, ReversalKind
from app.sales.models import Slip
from app.shifts.models import CashMovement, Shift
from app.stock.models import StockMovement

LARGE_DISCOUNT_PERCENT = 15


@dataclass(frozen=True)
class ExceptionSource:
    model: Any
    condition: ColumnElement[bool]
    columns: dict[str, Any]


REVERSAL_COLUMNS = {
    "at": Reversal.at,
    "member_id": Reversal.created_by,
    "approver_id": Reversal.approved_by,
    "amount": Reversal.total,
    "slip_number": select(Slip.number).where(Slip.id == Reversal.slip_id).scalar_subquery(),
    "note": Reversal.reason,
}
SETTLEMENT_COLUMNS = {
    "at": Slip.settled_at,
    "approver_id": Slip.approved_by,
    "slip_number": Slip.number,
    "subject": select(Customer.name).where(Customer.id == Slip.customer_id).scalar_subquery(),
}
ITEM_NAME = (
    select(func.concat_ws(NAME_SEPARATOR, Product.name, Variant.color, Variant.size))
    .join_from(Variant, Product)
    .where(Variant.id == StockMovement.variant_id)
    .scalar_subquery()
)
CUSTOMER_NAME = (
    select(Customer.name).where(Customer.id == LedgerEntry.customer_id).scalar_subquery()
)
REVERSING_MOVEMENT = aliased(CashMovement)
IS_REVERSED = (
    select(REVERSING_MOVEMENT.id).where(REVERSING_MOVEMENT.reversed_movement_id == CashMovement.id)
).exists()

EXCEPTION_SOURCES = {
    ExceptionKind.VOID: ExceptionSource(
        Reversal, col(Reversal.kind) == ReversalKind.VOID, REVERSAL_COLUMNS
    ),
    ExceptionKind.RETURN: ExceptionSource(
        Reversal, col(Reversal.kind) == ReversalKind.RETURN, REVERSAL_COLUMNS
    ),
    ExceptionKind.LARGE_DISCOUNT: ExceptionSource(
        Slip,
        and_(
            col(Slip.settled_at).is_not(None),
            # A literal, which a prepared statement can match with the partial index.
            col(Slip.discount_total) > literal_column("0"),
            Slip.discount_total * 100 >= Slip.subtotal * LARGE_DISCOUNT_PERCENT,
        ),
        {**SETTLEMENT_COLUMNS, "member_id": Slip.created_by, "amount": Slip.discount_total},
    ),
    ExceptionKind.PIN_OVERRIDE: ExceptionSource(
        Slip,
        col(Slip.approved_by).is_not(None),
        {**SETTLEMENT_COLUMNS, "member_id": Slip.settled_by, "amount": Slip.total},
    ),
    ExceptionKind.CANCELLED_SLIP: ExceptionSource(
        Slip,
        col(Slip.cancelled_at).is_not(None),
        {
            "at": Slip.cancelled_at,
            "member_id": Slip.cancelled_by,
            "amount": Slip.total,
            "slip_number": Slip.number,
            "note": Slip.cancel_reason,
        },
    ),
    ExceptionKind.WRITE_OFF: ExceptionSource(
        StockMovement,
        IS_WRITE_OFF,
        {
            "at": StockMovement.at,
            "member_id": StockMovement.created_by,
            "amount": WRITE_OFF_COST,
            "subject": ITEM_NAME,
            "detail": StockMovement.kind,
            "note": StockMovement.note,
            "variant_id": StockMovement.variant_id,
            "roll_id": StockMovement.roll_id,
        },
    ),
    ExceptionKind.CASH_DIFFERENCE: ExceptionSource(
        Shift,
        col(Shift.cash_difference) != 0,
        {
            "at": Shift.closed_at,
            "member_id": Shift.cashier_uid,
            "approver_id": Shift.approved_by,
            "amount": Shift.cash_difference,
        },
    ),
    ExceptionKind.FLOAT_DIFFERENCE: ExceptionSource(
        Shift,
        col(Shift.opening_float) != col(Shift.expected_float),
        {
            "at": Shift.opened_at,
            "member_id": Shift.cashier_uid,
            "amount": col(Shift.opening_float) - col(Shift.expected_float),
        },
    ),
    ExceptionKind.CASH_PAID_OUT: ExceptionSource(
        CashMovement,
        and_(
            CashMovement.amount < 0, col(CashMovement.reversed_movement_id).is_(None), ~IS_REVERSED
        ),
        {
            "at": CashMovement.at,
            "member_id": CashMovement.created_by,
            "approver_id": CashMovement.approved_by,
            "amount": -col(CashMovement.amount),
            "detail": CashMovement.kind,
            "note": CashMovement.reason,
        },
    ),
    ExceptionKind.NON_CASH_REPAYMENT: ExceptionSource(
        LedgerEntry,
        and_(
            LedgerEntry.type == LedgerEntryType.REPAYMENT, LedgerEntry.method != PaymentMethod.CASH
        ),
        {
            "at": LedgerEntry.at,
            "member_id": LedgerEntry.created_by,
            "amount": -col(LedgerEntry.balance_change),
            "subject": CUSTOMER_NAME,
            "detail": LedgerEntry.method,
            "note": LedgerEntry.card_ref,
        },
    ),
    ExceptionKind.CORRECTION: ExceptionSource(
        Correction,
        true(),
        {
            "record_id": Correction.original_id,
            "at": Correction.at,
            "member_id": Correction.created_by,
            # Cash paid out is negative, and would cancel other corrections in the total.
            "amount": func.abs(Correction.old_amount),
            "new_amount": func.abs(Correction.new_amount),
            "subject": Correction.subject,
            "detail": Correction.kind,
            "note": Correction.reason,
        },
    ),
}
