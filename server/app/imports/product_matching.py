"""Decides which product and variant each row of a product file means."""

from collections import Counter
from uuid import UUID

from app.catalogue.barcodes import find_used_barcodes
from app.catalogue.models import Unit
from app.core.context import Context
from app.core.grouping import group_by
from app.core.money import ZERO
from app.core.schemas import MAX_LINE_COUNT
from app.imports.catalogue import StoredCatalogue, build_draft_key
from app.imports.cells import build_key
from app.imports.drafts import Draft, create_draft
from app.imports.matching import AmbiguousMatchError, KeyPattern, RecordMatcher, list_patterns
from app.imports.models import ImportField as Field
from app.imports.models import ProblemCode
from app.imports.product_rows import ProductRow


class ItemMatcher:
    """Matches by barcode, or else by product, colour and size. What has no match is new."""

    def __init__(self, context: Context, rows: list[ProductRow]) -> None:
        self.catalogue = StoredCatalogue(context)
        barcodes = [row.barcode for row in rows if row.barcode]
        self.used_barcodes = find_used_barcodes(context, barcodes)
        self.stored_products = RecordMatcher(
            (
                (build_draft_key(product, "name", "brand", "fabric_type"), product)
                for product in self.catalogue.products.values()
            ),
            {row.product_key for row in rows},
        )
        named_variants = {self.catalogue.find_variant(row.barcode) for row in rows}
        # Newest first, since they are claimed from the end.
        self.unclaimed_variants = group_by(
            (draft for draft in reversed(self.catalogue.variants) if draft not in named_variants),
            lambda draft: (draft.values["product_id"], *build_draft_key(draft, "color", "size")),
        )
        self.variant_counts = Counter(
            variant.values["product_id"] for variant in self.catalogue.variants
        )
        self.file_products: dict[tuple[str, KeyPattern], Draft] = {}
        self.first_rows: dict[tuple[UUID, str, str], int] = {}

    def match_row(self, row: ProductRow) -> tuple[Draft, Draft] | None:
        """Return the row's product and variant, or None after reporting an error."""
        variant = self.catalogue.find_variant(row.barcode)
        product = self.catalogue.get_product(variant) if variant else None
        if row.barcode in self.used_barcodes and not (
            product and product.has_value("name", row.name)
        ):
            row.source.add_error(ProblemCode.BARCODE_TAKEN, Field.BARCODE)
            return None
        try:
            product = product or self.find_product(row) or create_product_draft(row)
        except AmbiguousMatchError:
            row.source.add_error(ProblemCode.AMBIGUOUS_RECORD, Field.NAME)
            return None
        report_row_errors(row, product)
        if row.source.is_valid or not product.is_new:
            for pattern in list_patterns(row.product_key):
                self.file_products.setdefault((row.handle, pattern), product)
        if not row.source.is_valid:
            return None
        variant = self.claim_variant(row, product, variant)
        return (product, variant) if variant else None

    def find_product(self, row: ProductRow) -> Draft | None:
        """A blank brand or fabric type may also continue an earlier row's product."""
        pattern = tuple(part or None for part in row.product_key)
        return (
            self.file_products.get((row.handle, row.product_key))
            or self.stored_products.claim_exact_record(row.product_key)
            or self.file_products.get((row.handle, pattern))
            or self.stored_products.claim_record(row.product_key)
        )

    def claim_variant(self, row: ProductRow, product: Draft, variant: Draft | None) -> Draft | None:
        key = (product.id, build_key(row.color), build_key(row.size))
        first_row = self.first_rows.setdefault(key, row.source.number)
        if variant:
            return variant
        if variants := self.unclaimed_variants.get(key):
            return variants.pop()
        if first_row != row.source.number and not row.barcode:
            row.source.add_error(ProblemCode.DUPLICATE_ROW, Field.NAME, first_row)
            return None
        if self.variant_counts[product.id] >= MAX_LINE_COUNT:
            row.source.add_error(ProblemCode.TOO_MANY_VARIANTS, Field.NAME)
            return None
        self.variant_counts[product.id] += 1
        return create_draft(
            product_id=product.id,
            color=row.color or None,
            size=row.size or None,
            barcode=row.barcode,
            low_stock_threshold=None,
        )


def create_product_draft(row: ProductRow) -> Draft:
    return create_draft(
        name=row.name,
        brand=row.brand,
        fabric_type=row.fabric_type,
        unit=row.unit or Unit.PIECE,
        base_price=row.price,
        cost_price=ZERO,
        tax_rate_id=None,
        archived=False,
    )


def report_row_errors(row: ProductRow, product: Draft) -> None:
    unit = product.values["unit"]
    if product.values["base_price"] is None:
        row.source.add_error(ProblemCode.MISSING_VALUE, Field.PRICE)
    if row.unit not in (None, unit):
        row.source.add_error(ProblemCode.UNIT_MISMATCH, Field.UNIT)
    elif unit is Unit.PIECE and row.stock and row.stock % 1:
        row.source.add_error(ProblemCode.FRACTIONAL_PIECE, Field.STOCK)
