"""The state that the demo's actions share."""

from dataclasses import dataclass, field, replace
from datetime import UTC
from decimal import Decimal
from random import Random
from uuid import UUID

from app.branches.models import Branch
from app.catalogue.items import Item
from app.core.context import Actor, Context
from app.customers.models import Customer
from app.suppliers.models import Supplier
from dev.demo.timeline import Timeline


@dataclass(frozen=True)
class DemoBranch:
    # Holding the record keeps it in the identity map, which saves most services a query.
    record: Branch
    # Scales the branch's sales, stock and expenses. The main branch has 1.
    scale: float
    # The branch's manager, or the owner if it has none.
    supervisor: Actor
    cashier: Actor
    salespeople: list[Actor]

    @property
    def id(self) -> UUID:
        return self.record.id


@dataclass(frozen=True)
class DemoItem(Item):
    supplier_name: str
    # The relative probability of being in a random sale. An item with 0 is never reordered.
    sales_weight: int


@dataclass
class DemoShop:
    signup_context: Context
    timeline: Timeline
    branches: list[DemoBranch] = field(default_factory=list)
    items: list[DemoItem] = field(default_factory=list)
    suppliers: dict[str, Supplier] = field(default_factory=dict)
    regular_customers: list[Customer] = field(default_factory=list)
    # By branch id: the cash that its last shift left in the drawer.
    retained_cash: dict[UUID, Decimal] = field(default_factory=dict)
    random: Random = field(default_factory=lambda: Random(1))

    @property
    def owner(self) -> Actor:
        return self.signup_context.actor

    def build_context(self, actor: Actor, *, approver: Actor | None = None) -> Context:
        """Act as `actor` at the timeline's current time, with the PIN of `approver`."""
        now = self.timeline.now.astimezone(UTC)
        return replace(self.signup_context, actor=actor, approver=approver, now=now)

    def list_product_items(self, product_name: str) -> list[DemoItem]:
        return [item for item in self.items if item.product.name == product_name]

    def generate_reference(self, prefix: str) -> str:
        return f"{prefix}-{self.random.randint(10_000, 99_999)}"
