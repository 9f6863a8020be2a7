"""Schedules each day's shifts and sales."""

from datetime import datetime, timedelta
from functools import partial
from typing import NamedTuple

from dev.demo.sales import make_random_sale, send_random_slip
from dev.demo.shifts import close_daily_shift, open_daily_shift
from dev.demo.shop import DemoBranch, DemoShop
from dev.demo.timeline import HISTORY_DAY_COUNT, Timeline

OPENING_HOUR, CLOSING_HOUR = 10, 21
DAILY_GROSS_SALES = 65_000
DAILY_GROWTH = 0.002
# Monday first.
WEEKDAY_FACTORS = [0.8, 0.85, 0.95, 1.05, 0.75, 1.4, 1.2]
# Home compares today with this weekday last week.
COMPARED_DAYS_AGO = (0, 7)
COMPARED_SLIP_VALUE = 5500
MIN_TRADING_TIME = timedelta(hours=6)
PENDING_SLIP_VALUES_BY_MINUTES_AGO = {11: 9000, 6: 3000, 2: 14_000}


class TradingPeriod(NamedTuple):
    start_time: datetime
    end_time: datetime
    # The period's share of the day's sales.
    sales_share: float
    slip_value: int


def schedule_trading_days(shop: DemoShop) -> None:
    timeline = shop.timeline
    for days_ago in range(HISTORY_DAY_COUNT, -1, -1):
        periods = list_trading_periods(timeline, days_ago)
        for branch in shop.branches:
            timeline.schedule_at(periods[0].start_time, partial(open_daily_shift, shop, branch))
            for period in periods:
                schedule_sales(shop, branch, period, days_ago)
            if days_ago > 0:
                action = partial(close_daily_shift, shop, branch, days_ago)
                timeline.schedule_at(periods[-1].end_time, action)
    for minutes_ago, value in PENDING_SLIP_VALUES_BY_MINUTES_AGO.items():
        action_time = timeline.end_time - timedelta(minutes=minutes_ago)
        timeline.schedule_at(action_time, partial(send_random_slip, shop, shop.branches[0], value))


def list_trading_periods(timeline: Timeline, days_ago: int) -> list[TradingPeriod]:
    opening_time = timeline.get_time(days_ago=days_ago, hour=OPENING_HOUR)
    closing_time = timeline.get_time(days_ago=days_ago, hour=CLOSING_HOUR)
    # Seeding time grows with the slip count, so older days have fewer and larger slips.
    slip_value = 17_000 + 450 * days_ago
    if days_ago not in COMPARED_DAYS_AGO:
        return [TradingPeriod(opening_time, closing_time, 1, slip_value)]

    # The compared days open early if need be, so that both have sales before the current time.
    cutoff_time = timeline.end_time - timedelta(days=days_ago)
    midnight = timeline.get_time(days_ago=days_ago, hour=0)
    trading_time = max(cutoff_time - opening_time, MIN_TRADING_TIME)
    share = min(trading_time / (closing_time - opening_time), 1)
    start_time = max(cutoff_time - trading_time, midnight)
    periods = [TradingPeriod(start_time, cutoff_time, share, COMPARED_SLIP_VALUE)]
    if cutoff_time < closing_time:
        periods.append(TradingPeriod(cutoff_time, closing_time, 1 - share, slip_value))
    return periods


def schedule_sales(
    shop: DemoShop, branch: DemoBranch, period: TradingPeriod, days_ago: int
) -> None:
    random = shop.random
    day_factor = WEEKDAY_FACTORS[period.start_time.weekday()] * (1 - DAILY_GROWTH * days_ago)
    gross_sales = DAILY_GROSS_SALES * branch.scale * day_factor * period.sales_share
    slip_count = max(round(gross_sales / period.slip_value), 1)
    weights = [random.uniform(0.3, 1.7) for _ in range(slip_count)]
    interval = (period.end_time - period.start_time) / slip_count
    for index, weight in enumerate(weights):
        sale_time = period.start_time + interval * (index + random.uniform(0.1, 0.9))
        value = max(round(gross_sales * weight / sum(weights)), 1000)
        shop.timeline.schedule_at(sale_time, partial(make_random_sale, shop, branch, value))
