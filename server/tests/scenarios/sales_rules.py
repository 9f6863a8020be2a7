from decimal import Decimal

from hypothesis import strategies
from hypothesis.stateful import Bundle, consumes, initialize, multiple, rule

from app.core.money import CENT, allocate_amount
from app.payments.models import PaymentMethod
from tests.scenarios.shop_machine import INDEXES, SOURCE_INDEXES, UNIT_COUNTS, ShopMachine
from tests.support.reversals import build_return, get_refund_amounts

METHODS = [method.value for method in PaymentMethod]
METHOD_WEIGHTS = strategies.tuples(*[strategies.integers(0, 2) for _ in METHODS]).filter(any)
METERS_PER_UNIT = Decimal("0.65")


def convert_to_qty(line, unit_count):
    return str(unit_count * METERS_PER_UNIT if line.get("rollId") else unit_count)


class SalesRules(ShopMachine):
    slips = Bundle("slips")

    @initialize(target=slips)
    def make_first_sales(self):
        """Give returns and voids a slip from each branch to work on from the first step."""
        return multiple(
            *(self.make_sale(index, index, [(0, 5), (1, 3)], (1, 1, 0, 2), 0) for index in range(2))
        )

    @rule(
        target=slips,
        branch_index=INDEXES,
        customer_index=INDEXES,
        line_inputs=strategies.lists(
            strategies.tuples(SOURCE_INDEXES, UNIT_COUNTS), min_size=1, max_size=3
        ),
        method_weights=METHOD_WEIGHTS,
        change=strategies.integers(0, 100),
    )
    def make_sale(self, branch_index, customer_index, line_inputs, method_weights, change):
        branch_id, customer_id = self.branch_ids[branch_index], self.customer_ids[customer_index]
        lines = []
        for source_index, unit_count in line_inputs:
            source = self.get_stock_source(branch_id, source_index)
            lines.append({**source, "qty": convert_to_qty(source, unit_count)})
        body = {"branchId": branch_id, "customerId": customer_id, "lines": lines, "discount": "10"}
        if not (slip := self.try_post("/slips", body, "insufficient_stock")):
            return multiple()

        parts = allocate_amount(
            Decimal(slip["total"]), [weight * CENT for weight in method_weights]
        )
        amounts = dict(zip(METHODS, parts, strict=True))
        tendered = {**amounts, "cash": amounts["cash"] + change}
        payments = [{"method": method, "amount": str(tendered[method])} for method in METHODS]
        body = {"expectedTotal": slip["total"], "payments": payments}
        if not self.try_post(f"/slips/{slip['id']}/settle", body, "credit_limit_exceeded"):
            return multiple()

        self.add_cash(self.open_shifts[branch_id], amounts["cash"])
        self.expected_balances[customer_id] += amounts["ledger"]
        for line in lines:
            self.expected_stock[line["variantId"]] -= Decimal(line["qty"])
        return slip

    @rule(
        slip=slips,
        branch_index=INDEXES,
        unit_count=strategies.integers(1, 2),
        method=strategies.sampled_from(METHODS),
        damaged=strategies.booleans(),
    )
    def return_part_of_each_line(self, slip, branch_index, unit_count, method, damaged):
        path = f"/slips/{slip['id']}/returns"
        fields = {"refundMethod": method, "branchId": self.branch_ids[branch_index]}
        for line_index, line in enumerate(slip["lines"]):
            qty = convert_to_qty(line, unit_count)
            body = build_return(slip, qty, line_index=line_index, damaged=damaged, **fields)
            if reversal := self.try_post(path, body, "return_exceeds_sale"):
                self.apply_reversal(slip, reversal)

    @rule(slip=consumes(slips), fabric_was_cut=strategies.booleans(), damaged=strategies.booleans())
    def void_slip(self, slip, fabric_was_cut, damaged):
        body = {"reason": "Mistake", "fabricWasCut": fabric_was_cut, "damaged": damaged}
        if reversal := self.try_post(f"/slips/{slip['id']}/void", body, "slip_fully_returned"):
            self.apply_reversal(slip, reversal)

        reversals = self.client.list_items(f"/slips/{slip['id']}/reversals")
        refunds = [refund for reversal in reversals for refund in reversal["refunds"]]
        assert sum(Decimal(refund["amount"]) for refund in refunds) == Decimal(slip["total"])

    def apply_reversal(self, slip, reversal):
        refunds = get_refund_amounts(reversal)
        self.add_cash(self.open_shifts[reversal["branchId"]], -Decimal(refunds.get("cash", 0)))
        self.expected_balances[slip["customerId"]] -= Decimal(refunds.get("ledger", 0))
        variant_ids = {line["id"]: line["variantId"] for line in slip["lines"]}
        for line in reversal["lines"]:
            if line["disposition"] != "written_off":
                self.expected_stock[variant_ids[line["lineId"]]] += Decimal(line["qty"])
