from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field, Index, UniqueConstraint, text

from app.audit.models import AuditAction
from app.core.models import AMOUNT, QUANTITY, BusinessRecord, build_enum_type, build_foreign_key
from app.core.money import ZERO


class StocktakeStatus(StrEnum):
    OPEN = "open"
    POSTED = "posted"
    CANCELLED = "cancelled"


class StocktakeAction(AuditAction):
    STARTED = "stocktake.started"
    POSTED = "stocktake.posted"
    CANCELLED = "stocktake.cancelled"


class Stocktake(BusinessRecord, table=True):
    __table_args__ = (
        UniqueConstraint("business_id", "number"),
        Index(None, "branch_id", "number"),
        # Two open stocktakes would each post the same difference.
        Index(
            "ix_stocktake_open", "branch_id", unique=True, postgresql_where=text("status = 'open'")
        ),
        build_foreign_key("branch_id", "branch"),
    )

    number: int
    branch_id: UUID
    status: StocktakeStatus = Field(
        default=StocktakeStatus.OPEN, sa_type=build_enum_type(StocktakeStatus)
    )
    started_by: UUID
    started_at: datetime
    # Set when the stocktake is posted or cancelled; `status` says which.
    closed_by: UUID | None = None
    closed_at: datetime | None = None
    uncounted_count: int | None = None
    # Running totals of the counts, so that a list reads none of them.
    counted_count: int = 0
    difference_count: int = 0
    difference_value: Decimal = Field(default=ZERO, sa_type=AMOUNT)


class StocktakeCount(BusinessRecord, table=True):
    """What was found of one roll or, without `roll_id`, of one stock level."""

    __tablename__ = "stocktake_count"
    __table_args__ = (
        UniqueConstraint("variant_id", "stocktake_id", "roll_id"),
        Index(None, "stocktake_id", "counted_at", "id"),
        build_foreign_key("stocktake_id", "stocktake"),
        build_foreign_key("variant_id", "variant"),
        build_foreign_key("roll_id", "roll"),
    )

    stocktake_id: UUID
    variant_id: UUID
    roll_id: UUID | None = None
    qty: Decimal = Field(sa_type=QUANTITY)
    # The recorded quantity at the time of the count. Later sales leave `difference` as it is.
    expected_qty: Decimal = Field(sa_type=QUANTITY)
    unit_cost: Decimal = Field(sa_type=AMOUNT)
    counted_by: UUID
    counted_at: datetime
    # When `expected_qty` was read. Adding to a count moves only `counted_at`.
    expected_at: datetime

    @property
    def difference(self) -> Decimal:
        return self.qty - self.expected_qty
