from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlmodel import CheckConstraint, Field, Index, UniqueConstraint

from app.audit.models import AuditAction
from app.core.models import (
    QUANTITY,
    BusinessRecord,
    build_enum_type,
    build_foreign_key,
    build_sequence_field,
)
from app.core.money import ZERO


class TransferStatus(StrEnum):
    DRAFT = "draft"
    SENT = "sent"
    RECEIVED = "received"
    CANCELLED = "cancelled"


class TransferAction(AuditAction):
    CREATED = "transfer.created"
    UPDATED = "transfer.updated"
    SENT = "transfer.sent"
    RECEIVED = "transfer.received"
    CANCELLED = "transfer.cancelled"


class Transfer(BusinessRecord, table=True):
    __table_args__ = (
        UniqueConstraint("business_id", "number"),
        Index(None, "from_branch", "status"),
        Index(None, "to_branch", "status"),
        CheckConstraint("from_branch <> to_branch", name="branches"),
        build_foreign_key("from_branch", "branch"),
        build_foreign_key("to_branch", "branch"),
    )

    # Numbered per business, since two branches refer to it.
    number: int
    from_branch: UUID
    to_branch: UUID
    status: TransferStatus = Field(
        default=TransferStatus.DRAFT, sa_type=build_enum_type(TransferStatus)
    )
    note: str = ""
    created_by: UUID
    created_at: datetime
    sent_by: UUID | None = None
    sent_at: datetime | None = None
    # Set when the transfer is received or cancelled; `status` says which.
    closed_by: UUID | None = None
    closed_at: datetime | None = None


class TransferLine(BusinessRecord, table=True):
    __tablename__ = "transfer_line"
    __table_args__ = (
        Index(None, "transfer_id", "sequence"),
        Index(None, "variant_id"),
        CheckConstraint("received_qty BETWEEN 0 AND qty", name="received_qty"),
        build_foreign_key("transfer_id", "transfer"),
        build_foreign_key("variant_id", "variant"),
        build_foreign_key("roll_id", "roll"),
    )

    sequence: int = build_sequence_field()
    transfer_id: UUID
    variant_id: UUID
    roll_id: UUID | None = None
    # For a roll, its length when the draft was saved, and then when it was sent.
    qty: Decimal = Field(sa_type=QUANTITY)
    received_qty: Decimal | None = Field(default=None, sa_type=QUANTITY)

    @property
    def short_qty(self) -> Decimal:
        return ZERO if self.received_qty is None else self.qty - self.received_qty
