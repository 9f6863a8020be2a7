from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field, Index, UniqueConstraint

from app.audit.models import AuditAction
from app.core.models import (
    AMOUNT,
    PERCENT,
    QUANTITY,
    BusinessRecord,
    build_enum_type,
    build_foreign_key,
    build_sequence_field,
)
from app.core.search import WITHOUT_SEARCH_COLUMN, build_search_column

PRODUCT_SEARCH_TEXT = build_search_column("name", "brand", "fabric_type")
VARIANT_SEARCH_TEXT = build_search_column("color", "size", "barcode")


class Unit(StrEnum):
    METER = "meter"
    PIECE = "piece"


class CatalogueAction(AuditAction):
    PRODUCT_CREATED = "product.created"
    PRODUCT_UPDATED = "product.updated"
    VARIANT_CREATED = "variant.created"
    VARIANT_UPDATED = "variant.updated"
    BRANCH_PRICE_SET = "branch_price.set"
    TAX_RATE_CREATED = "tax_rate.created"
    TAX_RATE_UPDATED = "tax_rate.updated"


class TaxRate(BusinessRecord, table=True):
    __tablename__ = "tax_rate"
    __table_args__ = (Index(None, "business_id", "name"),)

    name: str
    percent: Decimal = Field(sa_type=PERCENT)
    inclusive: bool


class Product(BusinessRecord, table=True):
    __table_args__ = (
        Index(None, "business_id", "name", "id"),
        build_foreign_key("tax_rate_id", "tax_rate"),
        PRODUCT_SEARCH_TEXT,
    )
    __mapper_args__ = WITHOUT_SEARCH_COLUMN

    name: str
    fabric_type: str = ""
    brand: str = ""
    unit: Unit = Field(sa_type=build_enum_type(Unit))
    cost_price: Decimal = Field(sa_type=AMOUNT)
    base_price: Decimal = Field(sa_type=AMOUNT)
    tax_rate_id: UUID | None = None
    archived: bool = False


class Variant(BusinessRecord, table=True):
    __table_args__ = (
        UniqueConstraint("barcode", "business_id", deferrable=True, initially="DEFERRED"),
        Index(None, "business_id", "revision"),
        build_foreign_key("product_id", "product"),
        VARIANT_SEARCH_TEXT,
    )
    __mapper_args__ = WITHOUT_SEARCH_COLUMN

    sequence: int = build_sequence_field()
    # Renumbered whenever the variant's name, price or stock changes. Phones sync by it.
    revision: int = build_sequence_field()
    product_id: UUID = Field(index=True)
    size: str | None = None
    color: str | None = None
    # "#RRGGBB". Without it, the app derives the swatch from `color`.
    swatch_color: str | None = None
    barcode: str
    # None uses the business's threshold.
    low_stock_threshold: Decimal | None = Field(default=None, sa_type=QUANTITY)
    archived: bool = False


class BranchPrice(BusinessRecord, table=True):
    __tablename__ = "branch_price"
    __table_args__ = (
        UniqueConstraint("variant_id", "branch_id"),
        build_foreign_key("variant_id", "variant"),
        build_foreign_key("branch_id", "branch"),
    )

    variant_id: UUID
    branch_id: UUID
    price: Decimal = Field(sa_type=AMOUNT)
