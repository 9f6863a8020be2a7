from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field, Index, UniqueConstraint

from app.audit.models import AuditAction
from app.core.models import AMOUNT, QUANTITY, BusinessRecord, build_enum_type, build_foreign_key
from app.core.money import ZERO


class PurchaseOrderStatus(StrEnum):
    DRAFT = "draft"
    SENT = "sent"
    PARTIAL = "partial"
    RECEIVED = "received"
    CANCELLED = "cancelled"


UNRECEIVED_STATUSES = (PurchaseOrderStatus.DRAFT, PurchaseOrderStatus.SENT)
OPEN_STATUSES = (*UNRECEIVED_STATUSES, PurchaseOrderStatus.PARTIAL)


class PurchaseOrderAction(AuditAction):
    CREATED = "purchase_order.created"
    UPDATED = "purchase_order.updated"
    SENT = "purchase_order.sent"
    CLOSED = "purchase_order.closed"
    CANCELLED = "purchase_order.cancelled"


class PurchaseOrder(BusinessRecord, table=True):
    __tablename__ = "purchase_order"
    __table_args__ = (
        UniqueConstraint("business_id", "number"),
        Index(None, "branch_id", "number"),
        Index(None, "supplier_id", "number"),
        build_foreign_key("supplier_id", "supplier"),
        build_foreign_key("branch_id", "branch"),
    )

    number: int
    supplier_id: UUID
    branch_id: UUID
    status: PurchaseOrderStatus = Field(
        default=PurchaseOrderStatus.DRAFT, sa_type=build_enum_type(PurchaseOrderStatus)
    )
    # Set once it is cancelled or closed short. A corrected receipt then no longer reopens it.
    is_closed: bool = False
    note: str = ""
    line_count: int = 0
    total: Decimal = Field(default=ZERO, sa_type=AMOUNT)
    created_by: UUID
    created_at: datetime


class PurchaseOrderLine(BusinessRecord, table=True):
    __tablename__ = "purchase_order_line"
    __table_args__ = (
        Index(None, "order_id", "position"),
        build_foreign_key("order_id", "purchase_order"),
        build_foreign_key("variant_id", "variant"),
    )

    order_id: UUID
    position: int
    variant_id: UUID
    qty: Decimal = Field(sa_type=QUANTITY)
    # Per meter or piece.
    cost: Decimal = Field(sa_type=AMOUNT)
    received_qty: Decimal = Field(default=ZERO, sa_type=QUANTITY)
