from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field, Index, UniqueConstraint, text

from app.audit.models import AuditAction
from app.catalogue.models import Unit
from app.core.models import (
    AMOUNT,
    APPEND_ONLY,
    PERCENT,
    QUANTITY,
    BusinessRecord,
    build_enum_type,
    build_foreign_key,
    build_sequence_field,
)
from app.core.money import ZERO


class SlipStatus(StrEnum):
    """A draft lives on the phone, so a stored slip starts as pending."""

    PENDING = "pending"
    SETTLED = "settled"
    VOIDED = "voided"
    CANCELLED = "cancelled"


class SlipAction(AuditAction):
    CREATED = "slip.created"
    UPDATED = "slip.updated"
    CANCELLED = "slip.cancelled"
    SETTLED = "slip.settled"
    DISCOUNT_APPROVED = "slip.discount_approved"


class Slip(BusinessRecord, table=True):
    __table_args__ = (
        UniqueConstraint("number", "branch_id"),
        Index(None, "business_id", "sequence"),
        Index(None, "branch_id", "status", "sequence"),
        Index(None, "status", "business_id", "sequence"),
        Index(None, "business_id", "business_date", "sequence"),
        Index(None, "customer_id", "sequence"),
        Index(None, "created_by", "sequence"),
        # For the exceptions report.
        Index("ix_slip_discounted", "business_date", postgresql_where=text("discount_total > 0")),
        Index(
            "ix_slip_approved", "business_date", postgresql_where=text("approved_by IS NOT NULL")
        ),
        Index(
            "ix_slip_cancelled", "business_date", postgresql_where=text("cancelled_at IS NOT NULL")
        ),
        build_foreign_key("branch_id", "branch"),
        build_foreign_key("customer_id", "customer"),
        build_foreign_key("created_by", "member"),
        build_foreign_key("shift_id", "shift"),
    )

    sequence: int = build_sequence_field()
    branch_id: UUID
    number: int
    status: SlipStatus = Field(default=SlipStatus.PENDING, sa_type=build_enum_type(SlipStatus))
    customer_id: UUID | None = None
    # Rises with each edit, so that one phone cannot overwrite another's edit unseen.
    revision: int = 1

    # The whole-slip discount as it was entered; at most one is set.
    discount: Decimal | None = Field(default=None, sa_type=AMOUNT)
    discount_percent: Decimal | None = Field(default=None, sa_type=PERCENT)
    target_total: Decimal | None = Field(default=None, sa_type=AMOUNT)

    subtotal: Decimal = Field(default=ZERO, sa_type=AMOUNT)
    discount_total: Decimal = Field(default=ZERO, sa_type=AMOUNT)
    tax_total: Decimal = Field(default=ZERO, sa_type=AMOUNT)
    total: Decimal = Field(default=ZERO, sa_type=AMOUNT)

    created_by: UUID
    created_at: datetime
    # The day on which it was settled or cancelled; until then, the day on which it was created.
    business_date: date

    settled_by: UUID | None = None
    settled_at: datetime | None = None
    shift_id: UUID | None = None
    # Whose PIN let the settlement pass a credit limit or the discount cap.
    approved_by: UUID | None = None
    # The customer's balance after this slip's ledger charge, as the receipt shows it.
    customer_balance: Decimal | None = Field(default=None, sa_type=AMOUNT)

    cancelled_by: UUID | None = None
    cancelled_at: datetime | None = None
    cancel_reason: str | None = None


class SlipLine(BusinessRecord, table=True):
    """A line keeps its own names, price, tax and cost, so later edits never change history."""

    __tablename__ = "slip_line"
    __table_args__ = (
        Index(None, "slip_id", "position"),
        Index(None, "variant_id"),
        build_foreign_key("slip_id", "slip"),
        build_foreign_key("variant_id", "variant"),
        build_foreign_key("roll_id", "roll"),
    )

    slip_id: UUID
    position: int
    variant_id: UUID
    roll_id: UUID | None = None
    product_name: str
    size: str | None = None
    color: str | None = None
    swatch_color: str | None = None
    unit: Unit = Field(sa_type=build_enum_type(Unit))
    roll_no: str | None = None
    dye_lot: str | None = None

    qty: Decimal = Field(sa_type=QUANTITY)
    unit_price: Decimal = Field(sa_type=AMOUNT)
    unit_cost: Decimal = Field(sa_type=AMOUNT)
    # What corrections of goods receipts have added to `unit_cost` since the sale.
    unit_cost_correction: Decimal = Field(default=ZERO, sa_type=AMOUNT)
    discount_percent: Decimal | None = Field(default=None, sa_type=PERCENT)
    # `discount` is the line's own discount plus `allocated_discount`, its share of the slip's.
    discount: Decimal = Field(sa_type=AMOUNT)
    allocated_discount: Decimal = Field(sa_type=AMOUNT)
    line_total: Decimal = Field(sa_type=AMOUNT)
    tax_name: str | None = None
    tax_percent: Decimal = Field(sa_type=PERCENT)
    tax_inclusive: bool
    tax: Decimal = Field(sa_type=AMOUNT)
    total_with_tax: Decimal = Field(sa_type=AMOUNT)
    # How much of `qty` was returned or voided.
    returned_qty: Decimal = Field(default=ZERO, sa_type=QUANTITY)


class SoldLineKind(StrEnum):
    SALE = "sale"
    REVERSAL = "reversal"
    COST_CORRECTION = "cost_correction"


class SoldLine(BusinessRecord, table=True):
    """What reports sum. A reversal's figures are negative; a cost correction has only `cost`."""

    __tablename__ = "sold_line"
    __table_args__ = (
        Index(None, "business_id", "business_date"),
        # For the top items report.
        Index(None, "product_id", "business_date"),
        Index(
            None,
            "business_id",
            "business_date",
            "product_id",
            postgresql_include=["branch_id", "unit", "qty", "net_amount"],
        ),
        build_foreign_key("slip_id", "slip"),
        APPEND_ONLY,
    )

    kind: SoldLineKind = Field(sa_type=build_enum_type(SoldLineKind))
    branch_id: UUID
    slip_id: UUID | None = None
    slip_line_id: UUID | None = None
    # 1 on a settled slip's first line and otherwise 0, so that counting slips is a plain sum.
    slip_count: int = 0
    # The slip's creator, whom the staff ranking credits.
    member_id: UUID | None = None
    product_id: UUID
    variant_id: UUID
    unit: Unit = Field(sa_type=build_enum_type(Unit))
    qty: Decimal = Field(default=ZERO, sa_type=QUANTITY)
    # After discounts and without tax.
    net_amount: Decimal = Field(default=ZERO, sa_type=AMOUNT)
    discount: Decimal = Field(default=ZERO, sa_type=AMOUNT)
    tax_percent: Decimal = Field(default=ZERO, sa_type=PERCENT)
    tax: Decimal = Field(default=ZERO, sa_type=AMOUNT)
    cost: Decimal = Field(sa_type=AMOUNT)
    at: datetime
    business_date: date
