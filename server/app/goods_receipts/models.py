from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlmodel import Field, Index, UniqueConstraint

from app.audit.models import AuditAction
from app.core.models import AMOUNT, APPEND_ONLY, QUANTITY, BusinessRecord, build_foreign_key


class GoodsReceiptAction(AuditAction):
    CREATED = "goods_receipt.created"


class GoodsReceipt(BusinessRecord, table=True):
    """A replacement keeps `number`, `received_by` and `at`, and has the next `revision`."""

    __tablename__ = "goods_receipt"
    __table_args__ = (
        UniqueConstraint("business_id", "number", "revision"),
        Index(None, "branch_id", "number", "revision"),
        Index(None, "supplier_id", "number", "revision"),
        build_foreign_key("supplier_id", "supplier"),
        build_foreign_key("branch_id", "branch"),
        build_foreign_key("po_id", "purchase_order"),
        APPEND_ONLY,
    )

    number: int
    revision: int = 0
    supplier_id: UUID
    branch_id: UUID
    po_id: UUID | None = Field(default=None, index=True)
    # The number on the supplier's bill.
    reference: str = ""
    total: Decimal = Field(sa_type=AMOUNT)
    received_by: UUID
    at: datetime


class GoodsReceiptLine(BusinessRecord, table=True):
    """One roll or, without `roll_id`, pieces or unrolled meters."""

    __tablename__ = "goods_receipt_line"
    __table_args__ = (
        Index(None, "receipt_id", "position"),
        build_foreign_key("receipt_id", "goods_receipt"),
        build_foreign_key("variant_id", "variant"),
        build_foreign_key("roll_id", "roll"),
        APPEND_ONLY,
    )

    receipt_id: UUID
    position: int
    product_id: UUID = Field(index=True)
    variant_id: UUID
    roll_id: UUID | None = Field(default=None, index=True)
    qty: Decimal = Field(sa_type=QUANTITY)
    # Billed per meter or piece.
    cost: Decimal = Field(sa_type=AMOUNT)
    # The product's cost price before the goods came in. A correction averages from it again.
    prior_cost_price: Decimal = Field(sa_type=AMOUNT)
