"""What differs between importing customers and importing suppliers."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID, uuid4

from sqlmodel import select
from sqlmodel.sql.expression import SelectOfScalar

from app.core.bulk import insert_rows
from app.core.changes import Topic
from app.core.context import Context
from app.core.models import BusinessRecord
from app.core.money import ZERO
from app.customers.allocation import allocate_balances
from app.customers.ledger import get_payment_terms
from app.customers.models import Customer, LedgerEntry, LedgerEntryType
from app.imports.models import ImportField, ImportKind
from app.suppliers.models import Supplier, SupplierEntry, SupplierEntryType


class OpeningBalance(NamedTuple):
    """The first entry of a ledger, so its amount is also the balance after it."""

    account_id: UUID
    amount: Decimal
    business_date: date


@dataclass(frozen=True)
class Ledger:
    kind: ImportKind
    topic: Topic
    model: type[BusinessRecord]
    # The columns of a new account, apart from its name.
    defaults: dict[str, object]
    # Named like the column of `model` that holds the balance.
    balance_field: ImportField
    select_ids_with_entries: SelectOfScalar[UUID]
    insert_openings: Callable[[Context, list[OpeningBalance]], None]


def insert_customer_openings(context: Context, openings: list[OpeningBalance]) -> None:
    payment_terms = get_payment_terms(context)
    entries = [
        {
            "id": uuid4(),
            "customer_id": opening.account_id,
            "type": LedgerEntryType.CHARGE,
            "balance_change": opening.amount,
            "balance_after": opening.amount,
            "created_by": context.actor.id,
            "at": context.now,
            "business_date": opening.business_date,
            "due_date": opening.business_date + payment_terms,
        }
        for opening in openings
    ]
    insert_rows(context, LedgerEntry, entries)
    allocate_balances(context, [opening.account_id for opening in openings])


def insert_supplier_openings(context: Context, openings: list[OpeningBalance]) -> None:
    entries = [
        {
            "id": uuid4(),
            "supplier_id": opening.account_id,
            "type": SupplierEntryType.OPENING,
            "payable_change": opening.amount,
            "payable_after": opening.amount,
            "created_by": context.actor.id,
            "at": context.now,
            "business_date": opening.business_date,
        }
        for opening in openings
    ]
    insert_rows(context, SupplierEntry, entries)


CUSTOMER_LEDGER = Ledger(
    kind=ImportKind.CUSTOMERS,
    topic=Topic.CUSTOMERS,
    model=Customer,
    defaults={"phone": "", "credit_limit": ZERO, "balance": ZERO},
    balance_field=ImportField.BALANCE,
    select_ids_with_entries=select(LedgerEntry.customer_id).distinct(),
    insert_openings=insert_customer_openings,
)
SUPPLIER_LEDGER = Ledger(
    kind=ImportKind.SUPPLIERS,
    topic=Topic.PURCHASING,
    model=Supplier,
    defaults={"phone": "", "note": "", "payable": ZERO},
    balance_field=ImportField.PAYABLE,
    select_ids_with_entries=select(SupplierEntry.supplier_id).distinct(),
    insert_openings=insert_supplier_openings,
)
