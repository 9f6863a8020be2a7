from decimal import Decimal

import pytest

from tests.support.trading_day import TRADING_DAY, open_trading_day

EXPECTED = TRADING_DAY["expected_summary"]
DATE = TRADING_DAY["business_date"]


@pytest.fixture(scope="module")
def get_report(http_client):
    with open_trading_day(http_client) as day:
        day.run_all_operations()
        period = {"startDate": DATE, "endDate": DATE}
        yield lambda name, **params: day.client.get(f"/reports/{name}", **{**period, **params})


def list_values(page, *fields):
    return [tuple(item[field] for field in fields) for item in page["items"]]


def test_summary_matches_trading_day(get_report):
    assert get_report("summary") == {
        "grossSales": EXPECTED["sales_including_tax"],
        "discountTotal": EXPECTED["discount_total"],
        "taxTotal": EXPECTED["tax_total"],
        "revenue": EXPECTED["revenue_net_of_tax"],
        "costOfGoods": EXPECTED["cost_of_goods"],
        "grossProfit": EXPECTED["gross_profit"],
        "grossMarginPercent": EXPECTED["gross_margin_percent"],
        "expenseTotal": EXPECTED["expense_total"],
        "netProfit": EXPECTED["net_profit"],
        "netMarginPercent": EXPECTED["net_margin_percent"],
        "writeOffCost": "0.00",
        "slipCount": 5,
    }


def test_sales_by_method_match_trading_day(get_report):
    amounts = dict(list_values(get_report("payment-methods"), "method", "amount"))

    assert amounts == {**EXPECTED["sales_by_method"], "bank_transfer": "0.00"}


def test_tax_by_rate_matches_trading_day(get_report):
    rates = list_values(get_report("taxes"), "percent", "taxableValue", "tax")

    assert rates == [
        (f"{percent}.000", rate["taxable_value"], rate["tax"])
        for percent, rate in EXPECTED["tax_by_rate"].items()
    ]


def test_daily_sales_show_day_without_sales_as_zero(get_report):
    days = list_values(
        get_report("daily-sales", startDate="2027-01-07"), "revenue", "meters", "pieces"
    )

    assert days == [("0.00", "0.00", "0.00"), (EXPECTED["revenue_net_of_tax"], "11.10", "2.00")]


@pytest.mark.parametrize(
    ("order", "expected_names"),
    [("revenue", ["silk", "suit", "lawn"]), ("meters", ["silk", "lawn"]), ("pieces", ["suit"])],
)
def test_top_items_rank_within_their_unit(get_report, order, expected_names):
    items = get_report("top-items", orderBy=order)["items"]

    assert [item["name"] for item in items] == expected_names


def test_branch_profit_equals_summary(get_report):
    assert list_values(get_report("branches"), "grossProfit") == [(EXPECTED["gross_profit"],)]


def test_register_pages_sum_to_revenue(get_report):
    first = get_report("sales-register", limit=4)
    second = get_report("sales-register", cursor=first["nextCursor"])

    revenue = sum(Decimal(row["netAmount"]) for row in first["items"] + second["items"])
    assert str(revenue) == EXPECTED["revenue_net_of_tax"]


def test_stock_is_valued_at_cost(get_report):
    # 46.5 m at 520.25, 8.95 m at 810.10 and 4 pieces at 3,100.
    assert list_values(get_report("stock-value"), "meters", "pieces", "cost") == [
        ("55.45", "4.00", "43842.02")
    ]


def test_exceptions_hold_void_difference_and_payout(get_report):
    totals = list_values(get_report("exception-totals"), "kind", "amount")

    assert totals == [
        ("void", "2336.13"),
        ("cash_difference", "-53.91"),
        ("cash_paid_out", "350.00"),
    ]
