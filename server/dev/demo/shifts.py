"""Daily shifts, their cash differences, and cash paid in and out."""

from datetime import timedelta
from decimal import Decimal
from functools import partial

from app.payments.models import PaymentMethod
from app.shifts.access import require_open_shift
from app.shifts.cash_movements import correct_cash_movement, create_cash_movement
from app.shifts.models import CashMovement, CashMovementKind
from app.shifts.schemas import (
    CashMovementContent,
    CashMovementCorrection,
    ShiftClosing,
    ShiftCreate,
)
from app.shifts.service import approve_shift, close_shift, open_shift
from app.shifts.totals import compute_current_totals, compute_expected_cash
from dev.demo.sales import send_random_slip, take_payment
from dev.demo.shop import DemoBranch, DemoShop

DRAWER_FLOAT = Decimal(10_000)
# Keyed by days ago and branch index. Yesterday's difference stays unapproved.
CASH_DIFFERENCES = {
    (64, 1): -500,
    (41, 0): 200,
    (26, 2): -150,
    (17, 0): -1000,
    (9, 1): 100,
    (4, 2): -50,
    (1, 0): -350,
}


def open_daily_shift(shop: DemoShop, branch: DemoBranch) -> None:
    opening_float = shop.retained_cash.get(branch.id, DRAWER_FLOAT)
    body = ShiftCreate(branch_id=branch.id, opening_float=opening_float)
    open_shift(shop.build_context(branch.cashier), body=body)


def close_daily_shift(shop: DemoShop, branch: DemoBranch, days_ago: int) -> None:
    context = shop.build_context(branch.cashier)
    shift = require_open_shift(context, branch.id)
    totals = compute_current_totals(context, [shift])[shift.id]
    difference = CASH_DIFFERENCES.get((days_ago, shop.branches.index(branch)), 0)
    counted_cash = compute_expected_cash(totals.cash) + difference
    shop.retained_cash[branch.id] = min(counted_cash, DRAWER_FLOAT)
    body = ShiftClosing(counted_cash=counted_cash, retained_cash=shop.retained_cash[branch.id])
    close_shift(context, shift_id=shift.id, body=body)
    if difference and days_ago > 1:
        shop.timeline.schedule_after(
            timedelta(hours=14),
            lambda: approve_shift(shop.build_context(branch.supervisor), shift_id=shift.id),
        )


def schedule_cash_movements(shop: DemoShop) -> None:
    liberty_market, anarkali, model_town = shop.branches
    for days_ago, branch, action in [
        (33, anarkali, pay_in_change),
        (20, model_town, deposit_cash),
        (3, liberty_market, correct_mistyped_payout),
        (1, liberty_market, pay_in_change),
        (1, liberty_market, deposit_cash),
    ]:
        hour = shop.random.uniform(11, 16)
        shop.timeline.schedule_on(partial(action, shop, branch), days_ago=days_ago, hour=hour)


def pay_in_change(shop: DemoShop, branch: DemoBranch) -> None:
    content = CashMovementContent(
        kind=CashMovementKind.PAID_IN, amount=Decimal(3000), reason="Small notes for change"
    )
    move_cash(shop, branch, content)


def deposit_cash(shop: DemoShop, branch: DemoBranch) -> None:
    """Make a cash sale first, so that the drawer holds the deposit."""
    take_payment(shop, branch, send_random_slip(shop, branch, 12_000), PaymentMethod.CASH)
    content = CashMovementContent(
        kind=CashMovementKind.BANK_DEPOSIT, amount=Decimal(10_000), reason="Afternoon deposit"
    )
    move_cash(shop, branch, content)


def correct_mistyped_payout(shop: DemoShop, branch: DemoBranch) -> None:
    content = CashMovementContent(
        kind=CashMovementKind.PAID_OUT, amount=Decimal(500), reason="Advance to the tailor"
    )
    movement = move_cash(shop, branch, content.model_copy(update={"amount": content.amount * 10}))
    body = CashMovementCorrection(reason="Typed an extra zero", replacement=content)
    shop.timeline.schedule_after(
        timedelta(minutes=20),
        lambda: correct_cash_movement(
            shop.build_context(branch.supervisor), movement_id=movement.id, body=body
        ),
    )


def move_cash(shop: DemoShop, branch: DemoBranch, content: CashMovementContent) -> CashMovement:
    approver = None if content.kind is CashMovementKind.PAID_IN else branch.supervisor
    context = shop.build_context(branch.cashier, approver=approver)
    shift = require_open_shift(context, branch.id)
    return create_cash_movement(context, shift_id=shift.id, content=content)
