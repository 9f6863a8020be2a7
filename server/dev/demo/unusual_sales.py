"""Cancelled slips, voids, returns and discounts above the cap."""

from datetime import timedelta
from decimal import Decimal
from functools import partial

from app.payments.models import PaymentMethod
from app.reversals.schemas import ReturnCreate, ReturnLine, SlipVoid
from app.reversals.service import create_return, void_slip
from app.sales.cancellation import cancel_slip
from app.sales.schemas import SlipCancellation
from dev.demo.sales import build_cut_slip, build_random_slip, send_slip, take_payment
from dev.demo.shop import DemoBranch, DemoShop

# Short enough that the drawer's float covers the cash refund of any fabric.
RETURNED_METERS = Decimal("2.5")
CUT_METERS = Decimal(5)


def schedule_unusual_sales(shop: DemoShop) -> None:
    liberty_market, anarkali, model_town = shop.branches
    uncut_cancellation = SlipCancellation(reason="Customer left without paying")
    cut_cancellation = SlipCancellation(reason="Chose another colour", fabric_was_cut=True)
    uncut_void = SlipVoid(reason="Rang up the wrong fabric")
    cut_void = SlipVoid(reason="Cut to the wrong length", fabric_was_cut=True)
    actions_by_days_ago = {
        72: partial(sell_and_return, shop, anarkali, "Bought too much"),
        55: partial(sell_and_void, shop, liberty_market, cut_void),
        38: partial(sell_with_large_discount, shop, model_town, 15),
        27: partial(send_and_cancel, shop, anarkali, cut_cancellation),
        23: partial(sell_and_return, shop, model_town, "Weaving fault", damaged=True),
        16: partial(sell_and_void, shop, anarkali, cut_void),
        13: partial(sell_and_return, shop, liberty_market, "Bought too much"),
        11: partial(sell_with_large_discount, shop, anarkali, 25),
        5: partial(sell_and_void, shop, liberty_market, uncut_void),
        4: partial(sell_with_large_discount, shop, liberty_market, 20),
        3: partial(sell_and_return, shop, liberty_market, "Shade does not match the dupatta"),
        1: partial(send_and_cancel, shop, liberty_market, uncut_cancellation),
    }
    for days_ago, action in actions_by_days_ago.items():
        shop.timeline.schedule_on(action, days_ago=days_ago, hour=shop.random.uniform(12, 19))


def send_and_cancel(shop: DemoShop, branch: DemoBranch, body: SlipCancellation) -> None:
    slip = send_slip(shop, branch, build_cut_slip(shop, branch, CUT_METERS))
    cancel_slip(shop.build_context(branch.cashier), slip_id=slip.id, body=body)


def sell_and_void(shop: DemoShop, branch: DemoBranch, body: SlipVoid) -> None:
    slip = send_slip(shop, branch, build_cut_slip(shop, branch, CUT_METERS))
    take_payment(shop, branch, slip, PaymentMethod.CASH)

    def void_sale() -> None:
        context = shop.build_context(branch.cashier, approver=branch.supervisor)
        void_slip(context, slip_id=slip.id, body=body)

    shop.timeline.schedule_after(timedelta(minutes=8), void_sale)


def sell_and_return(
    shop: DemoShop, branch: DemoBranch, reason: str, *, damaged: bool = False
) -> None:
    content = build_cut_slip(shop, branch, CUT_METERS)
    slip = send_slip(shop, branch, content)
    take_payment(shop, branch, slip, PaymentMethod.CASH)

    def take_return() -> None:
        line = ReturnLine(line_id=content.lines[0].id, qty=RETURNED_METERS, damaged=damaged)
        body = ReturnCreate(lines=[line], refund_method=PaymentMethod.CASH, reason=reason)
        context = shop.build_context(branch.cashier, approver=branch.supervisor)
        create_return(context, slip_id=slip.id, body=body)

    shop.timeline.schedule_after(timedelta(hours=23), take_return)


def sell_with_large_discount(shop: DemoShop, branch: DemoBranch, percent: int) -> None:
    body, _ = build_random_slip(shop, branch, 12_000)
    body.discount_percent = Decimal(percent)
    slip = send_slip(shop, branch, body)
    take_payment(shop, branch, slip, PaymentMethod.CARD, approver=branch.supervisor)
