"""A business with one record of every kind, created through the API."""

import json
from contextlib import contextmanager
from string import Template

import httpx2

from tests.access import route_table as table
from tests.support.accounts import PASSWORD, PIN, sign_up
from tests.support.client import MemberClient, parse_success
from tests.support.staff import accept_invite, create_invite


@contextmanager
def roll_back_changes(app):
    """Turn the API's commits into savepoints of one transaction, which is then rolled back."""
    engine = app.state.engine
    with engine.connect() as connection:
        connection.begin_nested()
        app.state.engine = connection
        try:
            yield
        finally:
            app.state.engine = engine


class Shop:
    def __init__(self, http_client):
        self.http_client = http_client
        self.owner_client = sign_up(http_client)
        self.clients = {"owner": self.owner_client}
        self.record_ids = {"branch": self.owner_client.get_first_branch_id()}
        self.create_staff()
        self.create_catalogue()
        self.create_customers()
        self.create_shifts()
        self.create_sales()
        self.create_purchases()
        self.create_stock_documents()

    def send(self, case, member_name="owner", **record_ids):
        """Send `case` and undo its changes. `record_ids` replace the shop's own."""
        access_token = self.clients[member_name].tokens["accessToken"]
        with roll_back_changes(self.http_client.app):
            return case.send(self.http_client, {**self.record_ids, **record_ids}, access_token)

    def request(self, method, url, headers, **options):
        """Send any request as the owner, and undo its changes."""
        authorization = f"Bearer {self.owner_client.tokens['accessToken']}"
        headers = httpx2.Headers(headers, encoding="latin-1")
        headers["Authorization"] = authorization
        with roll_back_changes(self.http_client.app):
            return self.http_client.request(method, url, headers=headers, **options)

    def post(self, path, body=None, member_name="owner"):
        request = Template(json.dumps([path, body])).substitute(self.record_ids)
        return self.clients[member_name].post(*json.loads(request))

    def create_record(self, name, path, body, member_name="owner"):
        record = self.post(path, body, member_name)
        self.record_ids[name] = record["id"]
        return record

    def store_first_item_id(self, name, path):
        page = self.owner_client.get(Template(path).substitute(self.record_ids))
        self.record_ids[name] = page["items"][0]["id"]

    def add_member(self, name, role, *branch_names):
        branch_ids = [self.record_ids[branch_name] for branch_name in branch_names]
        invite = create_invite(self.owner_client, None, role=role, branchIds=branch_ids)
        tokens = parse_success(accept_invite(self.http_client, invite["inviteCode"]))
        self.clients[name] = MemberClient(self.http_client, tokens)
        self.record_ids[name] = self.clients[name].get("/members/me")["id"]

    def create_staff(self):
        branch_id = self.record_ids["branch"]
        self.create_record("second_branch", "/branches", {"name": "Second"})
        self.create_record("third_branch", "/branches", {"name": "Third"})
        for role in ("manager", "cashier", "salesperson"):
            self.add_member(role, role, "branch", "second_branch")
        self.add_member("other_branch_manager", "manager", "third_branch")
        self.add_member("deactivated_owner", "owner", "branch")
        for client in self.clients.values():
            client.put("/devices", {"token": "phone"})
        deactivated_path = f"/members/{self.record_ids['deactivated_owner']}"
        self.owner_client.patch(deactivated_path, {"active": False})
        self.clients["manager"].put("/members/me/pin", {"pin": PIN, "password": PASSWORD})
        self.record_ids["invite"] = create_invite(self.owner_client, branch_id)["id"]
        files = {"file": table.build_png()}
        logo_url = self.owner_client.put(f"/branches/{branch_id}/logo", files=files)["logoUrl"]
        self.record_ids["logo"] = logo_url.removeprefix("/logos/")
        self.store_first_item_id("audit_event", "/audit/events")

    def create_catalogue(self):
        self.create_record("tax_rate", "/tax-rates", table.TAX_RATE)
        variants = [{**table.STOCKED_VARIANT, "lowStockThreshold": "500"}]
        for name, unit in [("piece", "piece"), ("fabric", "meter")]:
            body = {**table.PRODUCT, "unit": unit, "variants": variants}
            product = self.create_record("product", "/products", body)
            self.record_ids[name] = product["variants"][0]["id"]
        self.store_first_item_id("roll", "/rolls")

    def create_customers(self):
        self.create_record("new_customer", "/customers", {"name": "Bilal"})
        self.create_record("customer", "/customers", {"name": "Ayesha", "openingBalance": "500"})
        self.store_first_item_id("opening_balance", "/customers/$customer/ledger")

    def create_shifts(self):
        shift = {"branchId": "$branch", "openingFloat": "500"}
        self.create_record("closed_shift", "/shifts", shift, "cashier")
        self.post("/shifts/$closed_shift/close", {"countedCash": "1"}, "cashier")
        self.create_record("open_shift", "/shifts", shift, "cashier")
        self.post("/shifts", shift, "manager")
        self.post("/shifts", shift, "owner")
        for name in ("corrected_movement", "cash_movement"):
            self.create_record(name, "/shifts/$open_shift/cash-movements", table.CASH_MOVEMENT)
        movement = self.post("/cash-movements/$corrected_movement/correct", {"reason": "Twice"})
        self.record_ids["correction"] = movement["correction"]["id"]
        self.create_record("expense", "/expenses", table.EXPENSE)

    def create_sales(self):
        self.create_record("pending_slip", "/slips", table.SLIP, "salesperson")
        slip = self.create_record("settled_slip", "/slips", table.SLIP, "cashier")
        self.record_ids["sold_line"] = slip["lines"][0]["id"]
        self.post("/slips/$settled_slip/settle", table.SETTLEMENT, "cashier")
        self.create_record("reversal", "/slips/$settled_slip/returns", table.RETURN)
        repayment = {**table.CASH, "branchId": "$branch"}
        self.create_record("repayment", "/customers/$customer/repayments", repayment, "cashier")

    def create_purchases(self):
        self.create_record("new_supplier", "/suppliers", {"name": "Indus Mills"})
        supplier = {"name": "Chenab Mills", **table.OPENING_PAYABLE}
        self.create_record("supplier", "/suppliers", supplier)
        self.store_first_item_id("opening_payable", "/suppliers/$supplier/entries")
        order = {**table.PURCHASE, "branchId": "$branch"}
        for name in ("draft_order", "partial_order"):
            self.create_record(name, "/purchase-orders", order)
        self.post("/purchase-orders/$partial_order/send")
        receipt = {**order, "poId": "$partial_order", "lines": [{**order["lines"][0], "qty": "2"}]}
        self.create_record("goods_receipt", "/goods-receipts", receipt)
        payment = {**table.CASH, "branchId": "$branch"}
        self.create_record("supplier_payment", "/suppliers/$supplier/payments", payment)

    def create_stock_documents(self):
        for name in ("draft_transfer", "sent_transfer"):
            self.create_record(name, "/transfers", {**table.TRANSFER, "fromBranch": "$branch"})
        self.post("/transfers/$sent_transfer/send")
        self.create_record("stocktake", "/stocktakes", {"branchId": "$branch"})
        self.post("/stocktakes/$stocktake/counts", {"variantId": "$piece", "qty": "40"})
        self.store_first_item_id("stocktake_count", "/stocktakes/$stocktake/counts")
