from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from app.catalogue.models import Unit
from app.core.pagination import PageQuery
from app.core.schemas import (
    MAX_LINE_COUNT,
    Amount,
    ApiModel,
    DecimalString,
    Name,
    Percent,
    PositiveQuantity,
    Quantity,
    RequestModel,
    RestrictedAmount,
    ShortText,
)

HexColor = Annotated[str, StringConstraints(pattern=r"^#[0-9A-Fa-f]{6}$")]


class TaxRateCreate(RequestModel):
    name: Name
    percent: Percent
    inclusive: bool


class TaxRateUpdate(RequestModel):
    name: Name | None = None
    percent: Percent | None = None
    inclusive: bool | None = None


class TaxRateRead(ApiModel):
    id: UUID
    name: str
    percent: Percent
    inclusive: bool


class OpeningStock(RequestModel):
    branch_id: UUID
    quantities: list[PositiveQuantity] = Field(
        max_length=MAX_LINE_COUNT, description="Fabric gets one roll for each; pieces are summed."
    )


class VariantCreate(RequestModel):
    size: ShortText | None = None
    color: ShortText | None = None
    swatch_color: HexColor | None = None
    barcode: ShortText = Field(default="", description="Generated if blank.")
    low_stock_threshold: Quantity | None = None
    opening_stock: OpeningStock | None = Field(default=None, description="For a new variant.")


class VariantUpdate(VariantCreate):
    clearable_fields = frozenset({"size", "color", "swatch_color", "low_stock_threshold"})

    id: UUID | None = Field(default=None, description="Without it, a variant is added.")
    archived: bool = False


class ProductCreate(RequestModel):
    name: Name
    fabric_type: ShortText = ""
    brand: ShortText = ""
    unit: Unit
    cost_price: Amount
    base_price: Amount
    tax_rate_id: UUID | None = None
    variants: list[VariantCreate] = Field(min_length=1, max_length=MAX_LINE_COUNT)


class ProductUpdate(RequestModel):
    clearable_fields = frozenset({"tax_rate_id"})

    name: Name | None = None
    fabric_type: ShortText | None = None
    brand: ShortText | None = None
    cost_price: Amount | None = None
    base_price: Amount | None = None
    tax_rate_id: UUID | None = None
    archived: bool | None = None
    variants: list[VariantUpdate] = Field(
        default=[], max_length=MAX_LINE_COUNT, description="Variants not listed stay unchanged."
    )


class ProductQuery(PageQuery):
    search: ShortText = ""
    archived: bool = False


class BranchPriceUpdate(RequestModel):
    branch_id: UUID
    variant_id: UUID
    price: Amount | None = Field(default=None, description="Null restores the base price.")


class BranchPriceRead(ApiModel):
    id: UUID
    branch_id: UUID
    variant_id: UUID
    price: DecimalString


class VariantRead(ApiModel):
    id: UUID
    product_id: UUID
    size: str | None
    color: str | None
    swatch_color: str | None
    barcode: str
    low_stock_threshold: DecimalString | None
    archived: bool
    branch_prices: list[BranchPriceRead]


class ProductRead(ApiModel):
    id: UUID
    name: str
    fabric_type: str
    brand: str
    unit: Unit
    cost_price: RestrictedAmount = None
    base_price: DecimalString
    tax_rate_id: UUID | None
    archived: bool
    variants: list[VariantRead]


class ItemSummary(ApiModel):
    """What a screen needs to name a variant and draw its swatch."""

    variant_id: UUID
    product_id: UUID
    product_name: str
    unit: Unit
    size: str | None
    color: str | None
    swatch_color: str | None
    barcode: str
