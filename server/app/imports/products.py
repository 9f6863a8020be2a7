"""Plans and stores an import of products, variants and opening stock."""

from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlmodel import col

from app.branches.service import list_branches
from app.catalogue.barcodes import assign_barcodes, list_barcode_forms
from app.catalogue.models import BranchPrice, Product, TaxRate, Variant
from app.catalogue.revisions import mark_variants_changed
from app.catalogue.schemas import TaxRateCreate
from app.catalogue.tax_rates import create_tax_rate
from app.core.changes import Topic
from app.core.context import Context
from app.imports.catalogue import format_item_name
from app.imports.drafts import Draft, create_draft, load_drafts, save_drafts
from app.imports.models import ImportField as Field
from app.imports.models import ProblemCode
from app.imports.outcomes import Change, Outcome
from app.imports.product_matching import ItemMatcher
from app.imports.product_rows import ProductRow
from app.imports.taxes import TaxPlan
from app.stock.level_totals import refresh_variant_levels
from app.stock.opening import OpeningQty, insert_opening_quantities, load_level_quantities

SELECT_BRANCH_PRICES = select(
    col(BranchPrice.id),
    col(BranchPrice.variant_id),
    col(BranchPrice.branch_id),
    col(BranchPrice.price),
)
PRODUCT_COLUMNS = {
    Field.BRAND: "brand",
    Field.FABRIC_TYPE: "fabric_type",
    Field.COST: "cost_price",
    Field.ARCHIVED: "archived",
    Field.TAX_RATE: "tax_rate_id",
}


class ProductPlan:
    """Building a plan only reads. `save` stores it."""

    def __init__(
        self, context: Context, branch_id: UUID, rows: list[ProductRow], outcome: Outcome
    ) -> None:
        self.context = context
        self.branch_id = branch_id
        self.branch_ids = [branch.id for branch in list_branches(context)]
        self.matcher = ItemMatcher(context, rows)
        self.taxes = TaxPlan(context)
        self.stored_quantities = load_level_quantities(context, branch_id)
        self.branch_prices = {
            (price.values["variant_id"], price.values["branch_id"]): price
            for price in load_drafts(context, SELECT_BRANCH_PRICES)
        }
        # Each product of the file, with the fields that one of its rows has set.
        self.products: dict[Draft, set[Field]] = {}
        self.variants: list[Draft] = []
        self.opening_quantities: list[tuple[Draft, Draft, Decimal]] = []
        for row in rows:
            self.plan_row(row, outcome)

    def plan_row(self, row: ProductRow, outcome: Outcome) -> None:
        tax_rate_id = self.taxes.resolve_rate_id(row.source, row.tax) if row.tax else None
        item = self.matcher.match_row(row)
        if item is None:
            return
        product, variant = item
        self.products.setdefault(product, set())
        self.variants.append(variant)
        changed_fields = [
            *self.update_product(row, product, tax_rate_id),
            *self.update_prices(row, product, variant),
            *update_variant(row, variant),
            *self.plan_stock(row, product, variant),
        ]
        change = Change(
            row.source.number,
            format_item_name(product, variant),
            changed_fields,
            amount=product.values["base_price"] if row.price is None else row.price,
            qty=row.stock if Field.STOCK in changed_fields else None,
            unit=product.values["unit"],
        )
        outcome.add_valid_row(change, is_new=variant.is_new)

    def update_product(
        self, row: ProductRow, product: Draft, tax_rate_id: UUID | None
    ) -> list[Field]:
        """Of a product's rows, the first with a value for a field sets it."""
        cells = {
            Field.BRAND: row.brand,
            Field.FABRIC_TYPE: row.fabric_type,
            Field.COST: row.cost,
            Field.ARCHIVED: row.archived,
        }
        values: dict[Field, Any] = {
            field: value for field, value in cells.items() if value not in (None, "")
        }
        if row.tax:
            values[Field.TAX_RATE] = tax_rate_id
        changed_fields = []
        for field, value in values.items():
            if field in self.products[product]:
                if not product.has_value(PRODUCT_COLUMNS[field], value):
                    row.source.add_warning(ProblemCode.CONFLICTING_VALUE, field)
            elif product.set_value(PRODUCT_COLUMNS[field], value):
                changed_fields.append(field)
        self.products[product].update(values)
        return changed_fields

    def update_prices(self, row: ProductRow, product: Draft, variant: Draft) -> list[Field]:
        """A product has one price, so a variant with another gets it as a price in each branch."""
        changed_fields = []
        prices_by_branch = {}
        if row.price is not None and not self.has_own_price(row, product, variant):
            is_added_variant = variant.is_new and not product.is_new
            if Field.PRICE not in self.products[product] and not is_added_variant:
                self.products[product].add(Field.PRICE)
                if product.set_value("base_price", row.price):
                    changed_fields.append(Field.PRICE)
            elif not product.has_value("base_price", row.price):
                row.source.add_warning(ProblemCode.VARIANT_PRICE, Field.PRICE)
                prices_by_branch = dict.fromkeys(self.branch_ids, row.price)
        if row.branch_price is not None:
            prices_by_branch[self.branch_id] = row.branch_price
        if self.set_branch_prices(variant, prices_by_branch):
            changed_fields.append(Field.BRANCH_PRICE)
        return changed_fields

    def has_own_price(self, row: ProductRow, product: Draft, variant: Draft) -> bool:
        """Whether the row's price only repeats the branch price that the variant already has."""
        stored = self.branch_prices.get((variant.id, self.branch_id))
        return (
            stored is not None
            and row.branch_price is None
            and stored.has_value("price", row.price)
            and not product.has_value("base_price", row.price)
        )

    def set_branch_prices(self, variant: Draft, prices_by_branch: dict[UUID, Decimal]) -> bool:
        is_changed = False
        for branch_id, price in prices_by_branch.items():
            new_draft = create_draft(variant_id=variant.id, branch_id=branch_id, price=None)
            draft = self.branch_prices.setdefault((variant.id, branch_id), new_draft)
            is_changed |= draft.set_value("price", price)
        return is_changed

    def plan_stock(self, row: ProductRow, product: Draft, variant: Draft) -> list[Field]:
        """Stock opens once per variant and branch, so a second import cannot undo sales."""
        stored_qty = self.stored_quantities.get(variant.id)
        if stored_qty is None and row.stock:
            self.opening_quantities.append((product, variant, row.stock))
            return [Field.STOCK]
        if stored_qty is not None and row.stock not in (None, stored_qty):
            row.source.add_warning(ProblemCode.VALUE_KEPT, Field.STOCK)
        return []

    def list_new_tax_rates(self) -> list[TaxRate]:
        used_ids = {product.values["tax_rate_id"] for product in self.products}
        return [rate for rate in self.taxes.new_rates if rate.id in used_ids]

    def save(self) -> None:
        context = self.context
        self.save_tax_rates()
        save_drafts(context, Product, list(self.products))
        self.save_variants()
        save_drafts(context, BranchPrice, list(self.branch_prices.values()))
        openings = [
            OpeningQty(variant.id, qty, product.values["cost_price"])
            for product, variant, qty in self.opening_quantities
        ]
        insert_opening_quantities(context, branch_id=self.branch_id, openings=openings)

        catalogue = self.matcher.catalogue
        stored_ids = {
            variant.id
            for variant in catalogue.variants
            if catalogue.get_product(variant) in self.products
        }
        refresh_variant_levels(context, stored_ids | {opening.variant_id for opening in openings})
        mark_variants_changed(context, stored_ids)
        context.publish_change(Topic.CATALOGUE)

    def save_tax_rates(self) -> None:
        for planned in self.list_new_tax_rates():
            body = TaxRateCreate.model_validate(planned.model_dump())
            stored = create_tax_rate(self.context, body=body)
            for product in self.products:
                if product.has_value("tax_rate_id", planned.id):
                    product.set_value("tax_rate_id", stored.id)

    def save_variants(self) -> None:
        # Changed barcodes are stored first, so that none of them is generated again.
        save_drafts(self.context, Variant, [draft for draft in self.variants if not draft.is_new])
        new_variants = [draft for draft in self.variants if draft.is_new]
        requested = [variant.values["barcode"] for variant in new_variants]
        barcodes = assign_barcodes(self.context, requested)
        for variant, barcode in zip(new_variants, barcodes, strict=True):
            variant.values["barcode"] = barcode
        save_drafts(self.context, Variant, new_variants)


def update_variant(row: ProductRow, variant: Draft) -> list[Field]:
    changed_fields = []
    is_new_code = row.barcode and variant.values["barcode"] not in list_barcode_forms(row.barcode)
    if is_new_code and variant.set_value("barcode", row.barcode):
        changed_fields.append(Field.BARCODE)
    if variant.set_unless_blank("low_stock_threshold", row.low_stock):
        changed_fields.append(Field.LOW_STOCK)
    return changed_fields
