from decimal import Decimal

from hypothesis import strategies
from hypothesis.stateful import Bundle, consumes, multiple, rule

from tests.scenarios.shop_machine import AMOUNTS, INDEXES, SOURCE_INDEXES, UNIT_COUNTS, ShopMachine


class StockRules(ShopMachine):
    sent_transfers = Bundle("sent_transfers")
    goods_receipts = Bundle("goods_receipts")

    @rule(
        source_index=SOURCE_INDEXES,
        branch_index=INDEXES,
        qty_change=strategies.integers(-5, 5).filter(bool),
    )
    def adjust_stock(self, source_index, branch_index, qty_change):
        branch_id = self.branch_ids[branch_index]
        source = self.get_stock_source(branch_id, source_index)
        body = {
            **source,
            "branchId": branch_id,
            "qtyChange": str(qty_change),
            "reason": "remeasure",
        }
        if self.try_post("/stock-adjustments", body, "insufficient_stock"):
            self.expected_stock[source["variantId"]] += qty_change

    @rule(target=sent_transfers, source_index=SOURCE_INDEXES, branch_index=INDEXES, qty=UNIT_COUNTS)
    def send_transfer(self, source_index, branch_index, qty):
        from_branch, to_branch = self.branch_ids[branch_index], self.branch_ids[1 - branch_index]
        source = self.get_stock_source(from_branch, source_index)
        lines = [source if "rollId" in source else {**source, "qty": str(qty)}]
        body = {"fromBranch": from_branch, "toBranch": to_branch, "lines": lines}
        draft = self.client.post("/transfers", body)
        sent = self.try_post(f"/transfers/{draft['id']}/send", {}, "insufficient_stock")
        if not sent:
            return multiple()
        self.expected_stock[source["variantId"]] -= Decimal(sent["lines"][0]["qty"])
        return sent

    @rule(transfer=consumes(sent_transfers), shortage=strategies.integers(0, 1))
    def receive_transfer(self, transfer, shortage):
        [line] = transfer["lines"]
        received_qty = max(Decimal(line["qty"]) - shortage, 0)
        body = {"lines": [{"lineId": line["id"], "receivedQty": str(received_qty)}]}
        self.client.post(f"/transfers/{transfer['id']}/receive", body)
        self.expected_stock[line["variantId"]] += received_qty

    @rule(transfer=consumes(sent_transfers))
    def cancel_transfer(self, transfer):
        [line] = transfer["lines"]
        self.client.post(f"/transfers/{transfer['id']}/cancel")
        self.expected_stock[line["variantId"]] += Decimal(line["qty"])

    @rule(
        target=goods_receipts,
        branch_index=INDEXES,
        is_fabric=strategies.booleans(),
        qty=UNIT_COUNTS,
        cost=AMOUNTS,
    )
    def receive_goods(self, branch_index, is_fabric, qty, cost):
        variant_id = self.fabric_id if is_fabric else self.garment_id
        content = self.build_receipt_content(variant_id, qty, cost)
        body = {**content, "branchId": self.branch_ids[branch_index]}
        receipt = self.client.post("/goods-receipts", body)
        self.expected_stock[variant_id] += qty
        self.expected_payable += qty * cost
        return receipt

    @rule(receipt=consumes(goods_receipts), qty=UNIT_COUNTS, cost=AMOUNTS)
    def correct_goods_receipt(self, receipt, qty, cost):
        [line] = receipt["lines"]
        replacement = self.build_receipt_content(line["variantId"], qty, cost, line["rollId"])
        body = {"reason": "Mistake", "replacement": replacement}
        path = f"/goods-receipts/{receipt['id']}/correct"
        if self.try_post(path, body, "received_stock_used", "received_roll_in_transit"):
            self.expected_stock[line["variantId"]] += qty - Decimal(line["qty"])
            self.expected_payable += qty * cost - Decimal(receipt["total"])

    def build_receipt_content(self, variant_id, qty, cost, roll_id=None):
        line = {"variantId": variant_id, "qty": str(qty), "cost": str(cost), "rollId": roll_id}
        return {"supplierId": self.supplier_id, "lines": [line], "acceptUnusualCosts": True}
