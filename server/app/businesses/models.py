from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from app.audit.models import AuditAction
from app.core.models import PERCENT, QUANTITY, build_enum_type


class BrandColor(StrEnum):
    INDIGO = "indigo"
    BLUE = "blue"
    TEAL = "teal"
    GREEN = "green"
    RUST = "rust"
    MAROON = "maroon"
    PLUM = "plum"


class BusinessAction(AuditAction):
    CREATED = "business.created"
    UPDATED = "business.updated"


class Business(SQLModel, table=True):
    id: UUID = Field(default_factory=uuid4, primary_key=True)
    name: str
    currency: str
    time_zone: str
    brand_color: BrandColor = Field(default=BrandColor.INDIGO, sa_type=build_enum_type(BrandColor))
    # A slip discounted by more needs a manager PIN. None means no cap.
    discount_cap_percent: Decimal | None = Field(default=None, sa_type=PERCENT)
    # Applies to each variant that has no threshold of its own.
    low_stock_threshold: Decimal = Field(default=Decimal("5.00"), sa_type=QUANTITY)
    payment_terms_days: int = 30
    created_at: datetime
