"""A business of one owner, with an open shift and one roll that sells at 100 a meter."""

from decimal import Decimal
from uuid import uuid4

from tests.support.accounts import sign_up
from tests.support.sales import build_cut_line, settle_slip
from tests.support.shifts import create_shift, get_expected_cash
from tests.support.stock import get_roll

INITIAL_METERS = 5000
METER_PRICE = 100


class Till:
    def __init__(self, http_client):
        self.client = sign_up(http_client)
        self.owner = self.client.get("/members/me")
        self.branch_id = self.owner["branchIds"][0]
        self.shift = create_shift(self.client, self.branch_id, opening_float="0")
        prices = {"costPrice": "60", "basePrice": str(METER_PRICE)}
        stock = {"branchId": self.branch_id, "quantities": [str(INITIAL_METERS)]}
        product = {"name": "Lawn", "unit": "meter", "variants": [{"openingStock": stock}]}
        self.client.post("/products", {**product, **prices})
        [self.roll] = self.client.list_items("/rolls")

    def build_slip(self):
        lines = [build_cut_line(self.roll, "1")]
        return {"id": str(uuid4()), "branchId": self.branch_id, "lines": lines}

    def sell_meter(self):
        return settle_slip(self.client, self.client.post("/slips", self.build_slip()))["id"]

    def assert_sold_once(self, slip_ids):
        """Assert that the slips, stock, cash and audit chain hold exactly the sales `slip_ids`."""
        sale_count = len(slip_ids)
        slips = self.client.list_items("/slips", limit=1000)
        remaining_meters = Decimal(get_roll(self.client, self.roll)["remainingMeters"])
        assert {slip["id"]: slip["status"] for slip in slips} == dict.fromkeys(slip_ids, "settled")
        assert sorted(slip["number"] for slip in slips) == list(range(1, sale_count + 1))
        assert remaining_meters == INITIAL_METERS - sale_count
        assert Decimal(get_expected_cash(self.client, self.shift)) == sale_count * METER_PRICE
        assert self.client.get("/audit/verify")["valid"]
