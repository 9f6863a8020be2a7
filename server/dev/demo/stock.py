"""Opening stock, adjustments, a stocktake and low-stock alerts."""

from decimal import Decimal
from functools import partial

from app.catalogue.models import Unit
from app.core.money import ZERO
from app.notifications.service import mark_notifications_read
from app.payments.models import PaymentMethod
from app.sales.schemas import SlipCreate, SlipLineCreate
from app.stock.availability import StockChange
from app.stock.schemas import AdjustmentReason, RollFields, StockAdjustmentCreate
from app.stock.service import add_opening_stock, add_rolls, adjust_stock
from app.stocktakes.counts import record_count
from app.stocktakes.schemas import StocktakeCountCreate
from app.stocktakes.service import post_stocktake, start_stocktake
from dev.demo.catalogue import LOW_STOCK_PRODUCT_NAME, LOW_STOCK_THRESHOLDS
from dev.demo.inventory import find_largest_source, list_restock_quantities, load_stock
from dev.demo.sales import send_slip, take_payment
from dev.demo.shop import DemoBranch, DemoItem, DemoShop

# One cut takes a roll of this length to the low-stock threshold.
SLOW_ROLL_METERS = LOW_STOCK_THRESHOLDS[Unit.METER] + 2
# Keyed by the index of the count.
COUNT_DIFFERENCES = {2: Decimal("-0.6"), 9: Decimal("0.25"), 15: Decimal("-1.5")}


def create_opening_stock(shop: DemoShop, branch: DemoBranch) -> None:
    context = shop.build_context(branch.supervisor)
    piece_changes = []
    rolls = []
    for item in shop.items:
        quantities = list_restock_quantities(item, branch, ZERO)
        if item.product.unit is Unit.PIECE:
            piece_changes += [StockChange(item, qty) for qty in quantities]
        else:
            rolls += [
                RollFields(variant_id=item.variant.id, initial_meters=meters, dye_lot="7A")
                for meters in (quantities if item.sales_weight else [SLOW_ROLL_METERS])
            ]
    add_opening_stock(context, branch_id=branch.id, changes=piece_changes)
    add_rolls(context, branch_id=branch.id, bodies=rolls)


def schedule_stock_changes(shop: DemoShop) -> None:
    timeline = shop.timeline
    liberty_market, anarkali, model_town = shop.branches
    for days_ago, branch, reason, meters, note in [
        (58, model_town, AdjustmentReason.DAMAGE, "-2", "Faded in the window"),
        (29, anarkali, AdjustmentReason.DAMAGE, "-3.5", "Rain came through the roof"),
        (19, liberty_market, AdjustmentReason.REMEASURE, "-0.5", ""),
        (12, anarkali, AdjustmentReason.REMEASURE, "0.5", ""),
        (2, liberty_market, AdjustmentReason.SAMPLE, "-0.5", "Swatches for Mehr Boutique"),
    ]:
        action = partial(adjust_roll, shop, branch, reason, Decimal(meters), note)
        timeline.schedule_on(action, days_ago=days_ago, hour=11.3)
    timeline.schedule_on(partial(count_stock, shop, liberty_market), days_ago=22, hour=9.2)

    timeline.schedule_on(partial(mark_alerts_read, shop), days_ago=2, hour=9)
    for branch in shop.branches:
        for days_ago, item in enumerate(shop.list_product_items(LOW_STOCK_PRODUCT_NAME), start=1):
            action = partial(sell_below_threshold, shop, branch, item)
            timeline.schedule_on(action, days_ago=days_ago, hour=shop.random.uniform(14, 20))


def adjust_roll(
    shop: DemoShop, branch: DemoBranch, reason: AdjustmentReason, qty_change: Decimal, note: str
) -> None:
    roll = find_largest_source(shop, branch, Unit.METER)
    body = StockAdjustmentCreate(
        branch_id=branch.id,
        variant_id=roll.variant_id,
        roll_id=roll.roll_id,
        qty_change=qty_change,
        reason=reason,
        note=note,
    )
    adjust_stock(shop.build_context(branch.supervisor), body=body)


def count_stock(shop: DemoShop, branch: DemoBranch) -> None:
    """Post a stocktake of the longest roll of each fabric."""
    context = shop.build_context(branch.supervisor)
    stock = load_stock(shop, branch)
    largest = [stock[item.variant.id][-1] for item in shop.items if stock[item.variant.id]]
    stocktake = start_stocktake(context, branch_id=branch.id)
    for index, roll in enumerate(source for source in largest if source.roll_id):
        qty = max(roll.qty + COUNT_DIFFERENCES.get(index, ZERO), ZERO)
        body = StocktakeCountCreate(variant_id=roll.variant_id, roll_id=roll.roll_id, qty=qty)
        record_count(context, stocktake_id=stocktake.id, body=body)
    post_stocktake(context, stocktake_id=stocktake.id)


def mark_alerts_read(shop: DemoShop) -> None:
    for branch in shop.branches:
        mark_notifications_read(shop.build_context(branch.supervisor), notification_id=None)


def sell_below_threshold(shop: DemoShop, branch: DemoBranch, item: DemoItem) -> None:
    [roll] = load_stock(shop, branch)[item.variant.id]
    meters = Decimal(shop.random.choice(["2.5", "3", "4.5"]))
    line = SlipLineCreate(variant_id=roll.variant_id, roll_id=roll.roll_id, qty=meters)
    slip = send_slip(shop, branch, SlipCreate(branch_id=branch.id, lines=[line]))
    take_payment(shop, branch, slip, PaymentMethod.CASH)
