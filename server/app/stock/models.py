from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlmodel import CheckConstraint, Field, Index, Numeric, UniqueConstraint, text

from app.audit.models import AuditAction
from app.catalogue.models import Unit
from app.core.models import (
    AMOUNT,
    APPEND_ONLY,
    QUANTITY,
    BusinessRecord,
    build_enum_type,
    build_foreign_key,
    build_sequence_field,
)
from app.core.money import ZERO


class RollStatus(StrEnum):
    ACTIVE = "active"
    DEPLETED = "depleted"
    IN_TRANSIT = "inTransit"


class MovementKind(StrEnum):
    OPENING = "opening"
    SALE = "sale"
    VOID = "void"
    RETURN = "return"
    # Fabric that was cut for a slip which was then cancelled.
    CANCELLED_CUT = "cancelled_cut"
    RECEIPT = "receipt"
    RECEIPT_CORRECTION = "receipt_correction"
    TRANSFER_OUT = "transfer_out"
    TRANSFER_IN = "transfer_in"
    # Stock that comes back to the sender, because it did not arrive or the transfer was cancelled.
    TRANSFER_RETURN = "transfer_return"
    TRANSFER_SHORTAGE = "transfer_shortage"
    DAMAGE = "damage"
    SAMPLE = "sample"
    REMEASURE = "remeasure"
    END_PIECE = "end_piece"
    STOCKTAKE = "stocktake"


class StockAction(AuditAction):
    ROLL_CREATED = "roll.created"
    ADJUSTED = "stock.adjusted"


class StockLevel(BusinessRecord, table=True):
    """A variant's pieces or unrolled meters in a branch that has stocked it."""

    __tablename__ = "stock_level"
    __table_args__ = (
        UniqueConstraint("variant_id", "branch_id"),
        Index(None, "branch_id", "id"),
        Index("ix_stock_level_is_low", "branch_id", "business_id", postgresql_where=text("is_low")),
        CheckConstraint("qty >= 0", name="qty"),
        build_foreign_key("variant_id", "variant"),
        build_foreign_key("branch_id", "branch"),
    )

    variant_id: UUID
    branch_id: UUID
    qty: Decimal = Field(default=ZERO, sa_type=QUANTITY)

    # Derived in `stock/level_totals.py`. The totals cover `qty` and the branch's active rolls.
    unit: Unit = Field(default=Unit.PIECE, sa_type=build_enum_type(Unit))
    total_qty: Decimal = Field(default=ZERO, sa_type=Numeric)
    total_cost: Decimal = Field(default=ZERO, sa_type=Numeric)
    # Whether `total_qty` is at or below the threshold.
    is_low: bool = False


class Roll(BusinessRecord, table=True):
    __table_args__ = (
        UniqueConstraint("roll_no", "business_id"),
        UniqueConstraint("barcode", "business_id"),
        Index(None, "variant_id", "branch_id"),
        Index(None, "branch_id", "sequence"),
        Index(None, "sequence", "business_id"),
        Index(
            "ix_roll_not_active", "status", "sequence", postgresql_where=text("status <> 'active'")
        ),
        CheckConstraint("remaining_meters >= 0", name="remaining_meters"),
        build_foreign_key("variant_id", "variant"),
        build_foreign_key("branch_id", "branch"),
        build_foreign_key("parent_roll_id", "roll"),
    )

    sequence: int = build_sequence_field()
    variant_id: UUID
    branch_id: UUID
    roll_no: str
    barcode: str
    initial_meters: Decimal = Field(sa_type=QUANTITY)
    remaining_meters: Decimal = Field(default=ZERO, sa_type=QUANTITY)
    status: RollStatus = Field(default=RollStatus.ACTIVE, sa_type=build_enum_type(RollStatus))
    unit_cost: Decimal = Field(sa_type=AMOUNT)
    dye_lot: str | None = None
    # Set on a remnant: the roll that it was cut from.
    parent_roll_id: UUID | None = None
    created_at: datetime


class StockMovement(BusinessRecord, table=True):
    __tablename__ = "stock_movement"
    __table_args__ = (
        Index(None, "roll_id", "sequence"),
        Index(None, "variant_id", "branch_id", "sequence"),
        # For the reports of write-offs.
        Index(
            "ix_stock_movement_not_sale", "business_date", postgresql_where=text("kind <> 'sale'")
        ),
        build_foreign_key("variant_id", "variant"),
        build_foreign_key("branch_id", "branch"),
        build_foreign_key("roll_id", "roll"),
        APPEND_ONLY,
    )

    sequence: int = build_sequence_field()
    branch_id: UUID
    variant_id: UUID
    roll_id: UUID | None = None
    kind: MovementKind = Field(sa_type=build_enum_type(MovementKind))
    qty_change: Decimal = Field(sa_type=QUANTITY)
    # What the roll, or else the stock level, held after this movement.
    qty_after: Decimal = Field(sa_type=QUANTITY)
    unit_cost: Decimal = Field(sa_type=AMOUNT)
    # The slip, transfer, goods receipt or stocktake that caused the movement; `kind` says which.
    document_id: UUID | None = None
    document_number: int | None = None
    note: str = ""
    created_by: UUID
    at: datetime
    business_date: date
