from hypothesis import HealthCheck, seed, settings
from hypothesis.stateful import run_state_machine_as_test

from tests.scenarios.cash_rules import CashRules
from tests.scenarios.sales_rules import SalesRules
from tests.scenarios.stock_rules import StockRules

SETTINGS = settings(
    max_examples=6,
    stateful_step_count=30,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.too_slow],
)


class TradingMachine(SalesRules, CashRules, StockRules):
    pass


def test_random_operations_keep_invariants(http_client):
    @seed(1)
    def create_machine():
        return TradingMachine(http_client)

    run_state_machine_as_test(create_machine, settings=SETTINGS)
