"""A shop with two branches, and the invariants that hold after every operation.

The rules keep a model of the stock, balances, payable and cash. Each invariant compares a stored
figure with the sum of its entries and with that model.
"""

from collections import defaultdict
from decimal import Decimal
from uuid import UUID

from hypothesis import strategies
from hypothesis.stateful import RuleBasedStateMachine, invariant
from sqlmodel import select

from app.core.database import open_session, set_business
from app.customers.models import Customer, LedgerEntry, UnpaidCharge
from app.stock.models import Roll, RollStatus, StockLevel, StockMovement
from app.suppliers.models import Supplier, SupplierEntry
from tests.support.accounts import sign_up
from tests.support.client import get_error, parse_success
from tests.support.shifts import create_shift

AMOUNTS = strategies.decimals("0.01", "5000", places=2)
# Selects one of the two branches or customers.
INDEXES = strategies.integers(0, 1)
# Selects the garment, which is 0, or a roll.
SOURCE_INDEXES = strategies.integers(0, 5)
UNIT_COUNTS = strategies.integers(1, 5)
OPENING_FLOAT = Decimal(5000)
OPENING_QTY = Decimal(30)


class ShopMachine(RuleBasedStateMachine):
    def __init__(self, http_client):
        super().__init__()
        self.client = sign_up(http_client)
        self.client.post("/branches", {"name": "Second"})
        owner = self.client.get("/members/me")
        self.session = open_session(http_client.app.state.engine)
        set_business(self.session, UUID(owner["businessId"]))
        self.branch_ids = owner["branchIds"]
        customer = {"name": "Customer", "creditLimit": "20000"}
        self.customer_ids = [self.client.post("/customers", customer)["id"] for _ in range(2)]
        self.supplier_id = self.client.post("/suppliers", {"name": "Mill"})["id"]
        self.fabric_id = self.create_variant("meter", "849.55", tax_inclusive=True)
        self.garment_id = self.create_variant("piece", "1234.57", tax_inclusive=False)

        # By variant id, over both branches and without stock in transit.
        self.expected_stock = defaultdict(Decimal)
        self.expected_balances = dict.fromkeys(self.customer_ids, Decimal(0))
        self.expected_payable = Decimal(0)
        # By shift id, closed shifts included.
        self.expected_cash = {}
        self.open_shifts = {}
        for branch_id in self.branch_ids:
            self.open_shift(branch_id)
            self.add_opening_stock(branch_id)

    def teardown(self):
        self.session.close()

    def create_variant(self, unit, price, *, tax_inclusive):
        tax_rate = {"name": f"Tax per {unit}", "percent": "17", "inclusive": tax_inclusive}
        product = {"name": unit, "unit": unit, "costPrice": "520.25", "basePrice": price}
        product.update(taxRateId=self.client.post("/tax-rates", tax_rate)["id"], variants=[{}])
        return self.client.post("/products", product)["variants"][0]["id"]

    def add_opening_stock(self, branch_id):
        roll = {"variantId": self.fabric_id, "initialMeters": str(OPENING_QTY)}
        pieces = {"variantId": self.garment_id, "qtyChange": str(OPENING_QTY), "reason": "opening"}
        for path, body in (("/rolls", roll), ("/stock-adjustments", pieces)):
            self.client.post(path, {"branchId": branch_id, **body})
            self.expected_stock[body["variantId"]] += OPENING_QTY

    def open_shift(self, branch_id):
        shift = create_shift(self.client, branch_id, str(OPENING_FLOAT))
        self.open_shifts[branch_id] = shift
        self.expected_cash[shift["id"]] = OPENING_FLOAT

    def add_cash(self, shift, amount):
        """Change the expected cash of `shift`, unless it has been closed."""
        if shift in self.open_shifts.values():
            self.expected_cash[shift["id"]] += amount

    def try_post(self, path, body, *refusal_codes):
        """Return the response's body, or None after a refusal with one of `refusal_codes`."""
        response = self.client.request("POST", path, body)
        if response.is_error and get_error(response)[1] in refusal_codes:
            return None
        return parse_success(response)

    def load_rows(self, model):
        return self.session.exec(select(model).execution_options(populate_existing=True)).all()

    def get_stock_source(self, branch_id, source_index):
        """Return the garment or one of the branch's rolls, as the fields of a request's line."""
        rolls = sorted(self.load_rows(Roll), key=lambda roll: roll.sequence)
        sources = [{"variantId": self.garment_id}] + [
            {"variantId": self.fabric_id, "rollId": str(roll.id)}
            for roll in rolls
            if str(roll.branch_id) == branch_id
        ]
        return sources[source_index % len(sources)]

    @invariant()
    def check_stored_figures(self):
        self.check_stock_equals_movements()
        self.check_balances_equal_ledgers()
        self.check_payable_equals_entries()
        self.check_expected_cash_equals_cash_movements()

    def check_stock_equals_movements(self):
        movement_sums = defaultdict(Decimal)
        for row in self.load_rows(StockMovement):
            movement_sums[row.roll_id or (row.variant_id, row.branch_id)] += row.qty_change

        stock = defaultdict(Decimal)
        for level in self.load_rows(StockLevel):
            assert level.qty == movement_sums[level.variant_id, level.branch_id]
            stock[str(level.variant_id)] += level.qty
        for roll in self.load_rows(Roll):
            assert roll.remaining_meters == movement_sums[roll.id]
            if roll.status is not RollStatus.IN_TRANSIT:
                stock[str(roll.variant_id)] += roll.remaining_meters
        assert stock == self.expected_stock

    def check_balances_equal_ledgers(self):
        entries, charges = self.load_rows(LedgerEntry), self.load_rows(UnpaidCharge)
        for customer in self.load_rows(Customer):
            entry_sum = sum(row.balance_change for row in entries if row.customer_id == customer.id)
            unpaid_sum = sum(row.amount for row in charges if row.customer_id == customer.id)

            assert customer.balance == entry_sum == self.expected_balances[str(customer.id)]
            assert unpaid_sum == max(customer.balance, 0)

    def check_payable_equals_entries(self):
        [supplier] = self.load_rows(Supplier)
        entry_sum = sum(entry.payable_change for entry in self.load_rows(SupplierEntry))

        assert supplier.payable == entry_sum == self.expected_payable

    def check_expected_cash_equals_cash_movements(self):
        shifts = self.client.list_items("/shifts", limit=1000)
        assert {
            shift["id"]: Decimal(shift["expectedCash"]) for shift in shifts
        } == self.expected_cash
