from decimal import Decimal
from typing import NamedTuple

from hypothesis import strategies
from hypothesis.stateful import Bundle, consumes, rule

from tests.scenarios.shop_machine import AMOUNTS, INDEXES, ShopMachine
from tests.support.shifts import close_shift, create_cash_movement

MOVEMENT_SIGNS = {"paid_in": 1, "paid_out": -1, "bank_deposit": -1}


class CashRecord(NamedTuple):
    """A correctable record, with the shift whose cash it changed by `cash_change`."""

    body: dict
    shift: dict
    cash_change: Decimal


class CashRules(ShopMachine):
    repayments = Bundle("repayments")
    cash_movements = Bundle("cash_movements")
    supplier_payments = Bundle("supplier_payments")

    def track_cash(self, body, branch_id, cash_change):
        self.add_cash(self.open_shifts[branch_id], cash_change)
        return CashRecord(body, self.open_shifts[branch_id], cash_change)

    def correct_record(self, collection, record, replacement=None):
        body = {"reason": "Mistake", "replacement": replacement}
        self.client.post(f"/{collection}/{record.body['id']}/correct", body)
        self.add_cash(record.shift, -record.cash_change)

    @rule(target=repayments, branch_index=INDEXES, customer_index=INDEXES, amount=AMOUNTS)
    def take_repayment(self, branch_index, customer_index, amount):
        branch_id, customer_id = self.branch_ids[branch_index], self.customer_ids[customer_index]
        body = {"branchId": branch_id, "method": "cash", "amount": str(amount)}
        repayment = self.client.post(f"/customers/{customer_id}/repayments", body)
        self.expected_balances[customer_id] -= amount
        return self.track_cash(repayment, branch_id, amount)

    @rule(repayment=consumes(repayments), customer_index=INDEXES, amount=AMOUNTS)
    def correct_repayment(self, repayment, customer_index, amount):
        customer_id = self.customer_ids[customer_index]
        replacement = {"customerId": customer_id, "method": "cash", "amount": str(amount)}
        self.correct_record("repayments", repayment, replacement)
        self.add_cash(repayment.shift, amount)
        self.expected_balances[repayment.body["customerId"]] += repayment.cash_change
        self.expected_balances[customer_id] -= amount

    @rule(
        target=cash_movements,
        branch_index=INDEXES,
        kind=strategies.sampled_from(list(MOVEMENT_SIGNS)),
        amount=AMOUNTS,
    )
    def move_cash(self, branch_index, kind, amount):
        branch_id = self.branch_ids[branch_index]
        movement = create_cash_movement(self.client, self.open_shifts[branch_id], kind, str(amount))
        return self.track_cash(movement, branch_id, MOVEMENT_SIGNS[kind] * amount)

    @rule(movement=consumes(cash_movements), amount=AMOUNTS)
    def correct_cash_movement(self, movement, amount):
        replacement = {"kind": "paid_out", "amount": str(amount), "reason": "Tea"}
        self.correct_record("cash-movements", movement, replacement)
        self.add_cash(movement.shift, -amount)

    @rule(target=supplier_payments, branch_index=INDEXES, amount=AMOUNTS)
    def pay_supplier(self, branch_index, amount):
        branch_id = self.branch_ids[branch_index]
        body = {"branchId": branch_id, "method": "cash", "amount": str(amount), "fromDrawer": True}
        payment = self.client.post(f"/suppliers/{self.supplier_id}/payments", body)
        self.expected_payable -= amount
        return self.track_cash(payment, branch_id, -amount)

    @rule(payment=consumes(supplier_payments))
    def correct_supplier_payment(self, payment):
        self.correct_record("supplier-payments", payment)
        self.expected_payable -= payment.cash_change

    @rule(branch_index=INDEXES, counted_cash=AMOUNTS)
    def start_next_shift(self, branch_index, counted_cash):
        branch_id = self.branch_ids[branch_index]
        close_shift(self.client, self.open_shifts[branch_id], str(counted_cash))
        self.open_shift(branch_id)
