from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field, Index

from app.audit.models import AuditAction
from app.core.models import (
    AMOUNT,
    APPEND_ONLY,
    BusinessRecord,
    build_enum_type,
    build_foreign_key,
    build_sequence_field,
)
from app.core.money import ZERO


class SupplierEntryType(StrEnum):
    OPENING = "opening"
    RECEIPT = "receipt"
    PAYMENT = "payment"
    REVERSAL = "reversal"


class SupplierPaymentMethod(StrEnum):
    CASH = "cash"
    CARD = "card"
    BANK_TRANSFER = "bank_transfer"


class SupplierAction(AuditAction):
    CREATED = "supplier.created"
    UPDATED = "supplier.updated"
    OPENING_PAYABLE_SET = "supplier.opening_payable_set"
    PAID = "supplier.paid"


class Supplier(BusinessRecord, table=True):
    __table_args__ = (Index(None, "business_id", "name", "id"),)

    name: str
    phone: str = ""
    note: str = ""
    # Negative if the shop has paid in advance.
    payable: Decimal = Field(default=ZERO, sa_type=AMOUNT)


class SupplierEntry(BusinessRecord, table=True):
    __tablename__ = "supplier_entry"
    __table_args__ = (
        Index(None, "supplier_id", "sequence"),
        build_foreign_key("supplier_id", "supplier"),
        build_foreign_key("branch_id", "branch"),
        build_foreign_key("shift_id", "shift"),
        build_foreign_key("receipt_id", "goods_receipt"),
        build_foreign_key("reversed_entry_id", "supplier_entry"),
        APPEND_ONLY,
    )

    sequence: int = build_sequence_field()
    supplier_id: UUID
    type: SupplierEntryType = Field(sa_type=build_enum_type(SupplierEntryType))
    # The change to the payable, so a payment is negative.
    payable_change: Decimal = Field(sa_type=AMOUNT)
    payable_after: Decimal = Field(sa_type=AMOUNT)
    branch_id: UUID | None = None
    method: SupplierPaymentMethod | None = Field(
        default=None, sa_type=build_enum_type(SupplierPaymentMethod)
    )
    reference: str = ""
    # Set on a payment whose cash left this shift's drawer.
    shift_id: UUID | None = None
    receipt_id: UUID | None = Field(default=None, index=True)
    receipt_number: int | None = None
    reversed_entry_id: UUID | None = None
    created_by: UUID
    at: datetime
    business_date: date
