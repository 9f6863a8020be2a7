"""The stored catalogue, indexed for matching rows against it."""

from uuid import UUID

from sqlalchemy import select
from sqlmodel import col

from app.catalogue.barcodes import normalize_barcode
from app.catalogue.items import join_name_parts
from app.catalogue.models import Product, Variant
from app.core.context import Context
from app.imports.cells import build_key
from app.imports.drafts import Draft, load_drafts
from app.imports.matching import RecordKey

SELECT_PRODUCTS = select(
    col(Product.id),
    col(Product.name),
    col(Product.brand),
    col(Product.fabric_type),
    col(Product.unit),
    col(Product.base_price),
    col(Product.cost_price),
    col(Product.tax_rate_id),
    col(Product.archived),
)
SELECT_VARIANTS = select(
    col(Variant.id),
    col(Variant.product_id),
    col(Variant.color),
    col(Variant.size),
    col(Variant.barcode),
    col(Variant.low_stock_threshold),
).order_by(col(Variant.archived), col(Variant.sequence))


class StoredCatalogue:
    def __init__(self, context: Context) -> None:
        # Variants first: in a preview, which takes no lock, each then finds its product.
        self.variants = load_drafts(context, SELECT_VARIANTS)
        products = {product.id: product for product in load_drafts(context, SELECT_PRODUCTS)}
        product_ids = (variant.values["product_id"] for variant in self.variants)
        # Oldest first, so that equal names match a file's rows in the order that created them.
        self.products: dict[UUID, Draft] = {id: products[id] for id in product_ids}
        self.variants_by_barcode = {
            normalize_barcode(variant.values["barcode"]): variant for variant in self.variants
        }

    def get_product(self, variant: Draft) -> Draft:
        return self.products[variant.values["product_id"]]

    def find_variant(self, barcode: str) -> Draft | None:
        return self.variants_by_barcode.get(normalize_barcode(barcode)) if barcode else None


def build_draft_key(draft: Draft, *columns: str) -> RecordKey:
    return tuple(build_key(draft.values[column]) for column in columns)


def format_item_name(product: Draft, variant: Draft) -> str:
    return join_name_parts(product.values["name"], variant.values["color"], variant.values["size"])
