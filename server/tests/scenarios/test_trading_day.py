import pytest

from tests.support.trading_day import TRADING_DAY, open_trading_day


@pytest.fixture
def trading_day(http_client):
    with open_trading_day(http_client) as day:
        yield day


def test_each_operation_gives_exact_figures(trading_day):
    for operation in TRADING_DAY["operations"]:
        result = trading_day.run_operation(operation["input"])

        assert result == operation["expected"], operation["input"]
        assert trading_day.get_state() == operation["expected_state"], operation["input"]


def test_day_ends_with_exact_aging(trading_day):
    trading_day.run_all_operations()

    aging = trading_day.client.get(f"/customers/{trading_day.customer['id']}/aging")

    buckets = {
        "0-30": aging["days0To30"],
        "31-60": aging["days31To60"],
        "61-90": aging["days61To90"],
        "over_90": aging["daysOver90"],
    }
    assert buckets == TRADING_DAY["expected_summary"]["aging"]
