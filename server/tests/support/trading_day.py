"""Replays `trading_day.json` through the API."""

from contextlib import contextmanager
from datetime import datetime
from decimal import Decimal

import time_machine

from app.core.money import round_amount
from tests.support.accounts import sign_up
from tests.support.data import load_test_data
from tests.support.reversals import get_refund_amounts, void_slip
from tests.support.sales import create_slip
from tests.support.shifts import close_shift, get_expected_cash
from tests.support.stock import get_roll, get_stock_qty

TRADING_DAY = load_test_data("trading_day.json")


@contextmanager
def open_trading_day(http_client):
    """Set the clock to the day's date, and yield a new business in the day's opening state."""
    with time_machine.travel(datetime.fromisoformat(f"{TRADING_DAY['business_date']}T06:00Z")):
        yield TradingDay(sign_up(http_client), TRADING_DAY["setup"])


class TradingDay:
    """Acts as the owner. Each operation type in the file has a method of the same name."""

    def __init__(self, client, setup):
        self.client = client
        self.branch_id = client.get_first_branch_id()
        self.shift = None
        self.slips_by_number = {}
        self.tax_rates_by_percent = {}
        self.variants = {
            name: self.create_variant(name, fields, setup["piece_stock"].get(name))
            for name, fields in setup["variants"].items()
        }
        self.rolls = {
            roll_no: self.create_roll(roll_no, fields) for roll_no, fields in setup["rolls"].items()
        }
        self.piece_names = list(setup["piece_stock"])
        self.customer = self.create_customer(setup["customer"])

    def post_in_branch(self, path, **fields):
        return self.client.post(path, {"branchId": self.branch_id, **fields})

    def create_variant(self, name, fields, opening_qty):
        percent = fields["tax_percent"]
        if percent not in self.tax_rates_by_percent:
            rate = {
                "name": f"GST {percent}",
                "percent": percent,
                "inclusive": fields["tax_inclusive"],
            }
            self.tax_rates_by_percent[percent] = self.client.post("/tax-rates", rate)
        product = {
            "name": name,
            "unit": fields["unit"],
            "basePrice": fields["base_price"],
            "costPrice": fields["cost_price"],
            "taxRateId": self.tax_rates_by_percent[percent]["id"],
            "variants": [{}],
        }
        variant = self.client.post("/products", product)["variants"][0]
        keys = {"branchId": self.branch_id, "variantId": variant["id"]}
        if "branch_price" in fields:
            self.client.put("/branch-prices", {**keys, "price": fields["branch_price"]})
        if opening_qty:
            adjustment = {**keys, "qtyChange": opening_qty, "reason": "opening"}
            self.client.post("/stock-adjustments", adjustment)
        return variant

    def create_roll(self, roll_no, fields):
        return self.post_in_branch(
            "/rolls",
            variantId=self.variants[fields["variant_id"]]["id"],
            rollNo=roll_no,
            initialMeters=fields["meters"],
            unitCost=fields["unit_cost"],
        )

    def create_customer(self, fields):
        body = {
            "name": fields["name"],
            "creditLimit": fields["credit_limit"],
            "openingBalance": fields["opening_charge"],
            "openingBalanceDate": fields["opening_charge_date"],
        }
        return self.client.post("/customers", body)

    def run_all_operations(self):
        for operation in TRADING_DAY["operations"]:
            self.run_operation(operation["input"])

    def run_operation(self, operation):
        """Return the operation's result in the shape of the file's `expected`."""
        return getattr(self, operation["type"])(operation) or {}

    def get_state(self):
        """Return the business's state in the shape of the file's `expected_state`."""
        return {
            "expected_cash": get_expected_cash(self.client, self.shift),
            "customer_balance": self.client.get(f"/customers/{self.customer['id']}")["balance"],
            "roll_meters": {
                roll_no: get_roll(self.client, roll)["remainingMeters"]
                for roll_no, roll in self.rolls.items()
            },
            "piece_stock": {name: self.get_piece_count(name) for name in self.piece_names},
        }

    def get_piece_count(self, name):
        return get_stock_qty(self.client, self.branch_id, self.variants[name]).removesuffix(".00")

    def open_shift(self, operation):
        self.shift = self.post_in_branch("/shifts", openingFloat=operation["opening_float"])

    def settle_slip(self, operation):
        slip = create_slip(self.client, [self.build_line(line) for line in operation["lines"]])
        references = {"card": operation.get("card_reference")}
        body = {
            "expectedTotal": slip["total"],
            "customerId": self.customer["id"] if "ledger" in operation["tendered"] else None,
            "payments": [
                {"method": method, "amount": amount, "cardRef": references.get(method)}
                for method, amount in operation["tendered"].items()
            ],
        }
        self.slips_by_number[slip["number"]] = slip
        return summarize_slip(self.client.post(f"/slips/{slip['id']}/settle", body))

    def build_line(self, line):
        return {
            "variantId": self.variants[line["variant_id"]]["id"],
            "rollId": self.rolls[line["roll_id"]]["id"] if "roll_id" in line else None,
            "qty": line["quantity"],
            "discount": line.get("discount_amount"),
            "discountPercent": line.get("discount_percent"),
        }

    def take_repayment(self, operation):
        path = f"/customers/{self.customer['id']}/repayments"
        self.post_in_branch(path, method=operation["method"], amount=operation["amount"])

    def void_slip(self, operation):
        slip = self.slips_by_number[operation["slip_number"]]
        reversal = void_slip(self.client, slip, fabricWasCut=operation["fabric_was_cut"])
        refunds = get_refund_amounts(reversal)
        return {"cash_refund": refunds["cash"], "ledger_reversal": refunds["ledger"]}

    def record_expense(self, operation):
        self.post_in_branch(
            "/expenses",
            category=operation["category"],
            amount=operation["amount"],
            paidFromDrawer=operation["paid_from"] == "drawer",
        )

    def close_shift(self, operation):
        shift = close_shift(self.client, self.shift, operation["counted_cash"])
        requires_approval = shift["status"] == "closed"
        return {"difference": shift["cashDifference"], "requires_approval": requires_approval}


def summarize_slip(slip):
    lines = [summarize_line(line) for line in slip["lines"]]
    applied_amounts = {payment["method"]: payment["amount"] for payment in slip["payments"]}
    summary = {
        "lines": lines,
        "subtotal": slip["subtotal"],
        "discount_total": slip["discountTotal"],
        "tax_total": slip["taxTotal"],
        "total": slip["total"],
        "change": slip["changeDue"],
    }
    for method in ("cash", "card", "ledger"):
        summary[f"{method}_applied"] = applied_amounts.get(method, "0.00")
    for field in ("revenue_net_of_tax", "cost_of_goods"):
        summary[field] = str(sum(Decimal(line[field]) for line in lines))
    return summary


def summarize_line(line):
    return {
        "unit_price": line["unitPrice"],
        "line_amount": str(Decimal(line["lineTotal"]) + Decimal(line["discount"])),
        "discount": line["discount"],
        "line_total": line["lineTotal"],
        "tax": line["tax"],
        "total_with_tax": line["totalWithTax"],
        "revenue_net_of_tax": str(Decimal(line["totalWithTax"]) - Decimal(line["tax"])),
        "cost_of_goods": str(round_amount(Decimal(line["qty"]) * Decimal(line["unitCost"]))),
    }
