"""An item is a variant together with its product. Other domains load the catalogue as items."""

from collections.abc import Iterable
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from sqlmodel import any_, bindparam, col, select

from app.catalogue.errors import FractionalPieceError
from app.catalogue.models import Product, Unit, Variant
from app.catalogue.schemas import ItemSummary
from app.core.context import Context, require_records
from app.core.grouping import group_by
from app.core.models import UUID_LIST

NAME_SEPARATOR = " · "

SELECT_ITEMS = (
    select(Variant, Product)
    .join(Product)
    .where(Variant.id == any_(bindparam("variant_ids", type_=UUID_LIST)))
)
SELECT_PRODUCT_VARIANTS = (
    select(Variant)
    .where(Variant.product_id == any_(bindparam("product_ids", type_=UUID_LIST)))
    .order_by(col(Variant.sequence))
)


def join_name_parts(*parts: str | None) -> str:
    return NAME_SEPARATOR.join(part for part in parts if part)


@dataclass(frozen=True)
class Item:
    variant: Variant
    product: Product

    @property
    def name(self) -> str:
        return join_name_parts(self.product.name, self.variant.color, self.variant.size)

    def to_summary(self) -> ItemSummary:
        return ItemSummary(
            variant_id=self.variant.id,
            product_id=self.product.id,
            product_name=self.product.name,
            unit=self.product.unit,
            size=self.variant.size,
            color=self.variant.color,
            swatch_color=self.variant.swatch_color,
            barcode=self.variant.barcode,
        )

    def require_whole_pieces(self, qty: Decimal) -> None:
        if self.product.unit is Unit.PIECE and qty % 1 != 0:
            raise FractionalPieceError(
                f"qty={qty} is not a whole number of pieces for variant_id={self.variant.id}"
            )


def load_items(context: Context, variant_ids: Iterable[UUID]) -> dict[UUID, Item]:
    """Map each of `variant_ids` to its item with one query; 404 if one does not exist."""
    unique_ids = set(variant_ids)
    rows = context.session.exec(SELECT_ITEMS, params={"variant_ids": list(unique_ids)})
    items = {variant.id: Item(variant, product) for variant, product in rows}
    require_records(Variant, expected_ids=unique_ids, found_ids=items)
    return items


def load_item(context: Context, variant_id: UUID) -> Item:
    return load_items(context, [variant_id])[variant_id]


def load_product_variants(
    context: Context, products: Iterable[Product]
) -> dict[UUID, list[Variant]]:
    """Map the id of each of `products` to its variants, in the order of their creation."""
    parameters = {"product_ids": [product.id for product in products]}
    variants = context.session.exec(SELECT_PRODUCT_VARIANTS, params=parameters)
    return group_by(variants, lambda variant: variant.product_id)
