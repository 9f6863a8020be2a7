from decimal import Decimal

import pytest
from hypothesis import HealthCheck, seed, settings
from hypothesis.stateful import run_state_machine_as_test

from tests.scenarios.cash_rules import CashRules
from tests.scenarios.sales_rules import SalesRules
from tests.scenarios.stock_rules import StockRules

SETTINGS = settings(
    max_examples=3,
    stateful_step_count=30,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.too_slow],
)


class TradingMachine(SalesRules, CashRules, StockRules):
    pass


@pytest.fixture
def machine(http_client):
    machine = TradingMachine(http_client)
    yield machine
    machine.teardown()


def test_every_operation_keeps_invariants(machine):
    """A random run may skip a rule, so this one runs each once."""

    def run_step(rule, *records, **arguments):
        result = rule(*records, **arguments)
        machine.check_stored_figures()
        return result

    old_amount, new_amount = Decimal("700.25"), Decimal("70.25")
    sale = {"line_inputs": [(0, 3), (1, 5)], "method_weights": (1, 1, 1, 2), "change": 9}
    refund = {"unit_count": 1, "method": "cash", "damaged": False}

    receipt = run_step(
        machine.receive_goods, branch_index=0, is_fabric=False, qty=5, cost=old_amount
    )
    slip = run_step(machine.make_sale, branch_index=0, customer_index=0, **sale)
    run_step(machine.correct_goods_receipt, receipt, qty=4, cost=new_amount)
    repayment = run_step(
        machine.take_repayment, branch_index=0, customer_index=0, amount=old_amount
    )
    movement = run_step(machine.move_cash, branch_index=1, kind="paid_in", amount=old_amount)
    payment = run_step(machine.pay_supplier, branch_index=1, amount=old_amount)
    run_step(machine.return_part_of_each_line, slip, branch_index=1, **refund)
    run_step(machine.start_next_shift, branch_index=0, counted_cash=old_amount)
    run_step(machine.correct_repayment, repayment, customer_index=1, amount=new_amount)
    run_step(machine.correct_cash_movement, movement, amount=new_amount)
    run_step(machine.correct_supplier_payment, payment)
    run_step(machine.adjust_stock, source_index=1, branch_index=0, qty_change=-2)
    transfer = run_step(machine.send_transfer, source_index=0, branch_index=0, qty=2)
    run_step(machine.cancel_transfer, transfer)
    transfer = run_step(machine.send_transfer, source_index=1, branch_index=0, qty=1)
    run_step(machine.receive_transfer, transfer, shortage=1)
    run_step(machine.void_slip, slip, fabric_was_cut=False, damaged=False)


def test_random_operations_keep_invariants(http_client):
    @seed(1)
    def create_machine():
        return TradingMachine(http_client)

    run_state_machine_as_test(create_machine, settings=SETTINGS)
