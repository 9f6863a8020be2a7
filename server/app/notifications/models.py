from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlmodel import BigInteger, Field, Index, UniqueConstraint, text

from app.catalogue.models import Unit
from app.core.models import (
    QUANTITY,
    BusinessRecord,
    build_enum_type,
    build_foreign_key,
    build_sequence_field,
)


class Notification(BusinessRecord, table=True):
    """A low-stock alert for one member."""

    __table_args__ = (
        UniqueConstraint("variant_id", "branch_id", "business_date", "member_id"),
        Index(None, "member_id", "sequence"),
        Index("ix_notification_unsent", "sequence", postgresql_where=text("sent_at IS NULL")),
        build_foreign_key("member_id", "member"),
        build_foreign_key("variant_id", "variant"),
        build_foreign_key("branch_id", "branch"),
    )

    sequence: int = build_sequence_field()
    member_id: UUID
    # In English, for the push gateway. The app words the alert itself, from the fields below.
    title: str
    body: str
    branch_id: UUID
    branch_name: str
    variant_id: UUID
    item_name: str
    unit: Unit = Field(sa_type=build_enum_type(Unit))
    qty: Decimal = Field(sa_type=QUANTITY)
    at: datetime
    business_date: date
    sent_at: datetime | None = None
    read_at: datetime | None = None


class Device(BusinessRecord, table=True):
    """A phone on which a member's notifications are displayed."""

    __table_args__ = (
        UniqueConstraint("token", "member_id"),
        build_foreign_key("member_id", "member"),
    )

    member_id: UUID
    token: str
    # The sequence of the newest notification that the phone has collected.
    collected_sequence: int = Field(default=0, sa_type=BigInteger)
