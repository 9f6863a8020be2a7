"""Creates and changes products and their variants."""

from collections import defaultdict
from collections.abc import Mapping
from uuid import UUID

from app.audit.service import apply_changes, record_event
from app.catalogue.barcodes import assign_barcodes, normalize_barcode
from app.catalogue.items import Item, load_product_variants
from app.catalogue.models import CatalogueAction, Product, TaxRate, Variant
from app.catalogue.revisions import mark_variants_changed
from app.catalogue.schemas import ProductCreate, ProductUpdate, VariantCreate, VariantUpdate
from app.core.changes import Topic
from app.core.context import Context
from app.core.errors import NotFoundError
from app.stock.availability import StockChange
from app.stock.level_totals import refresh_variant_levels
from app.stock.service import add_opening_stock


def create_product(context: Context, *, body: ProductCreate) -> Product:
    if body.tax_rate_id:
        context.get_record(TaxRate, body.tax_rate_id)
    product = Product(business_id=context.business_id, **body.get_changes(exclude={"variants"}))
    context.session.add(product)
    add_variants(context, product=product, bodies_by_index=dict(enumerate(body.variants)))
    record_event(
        context,
        CatalogueAction.PRODUCT_CREATED,
        product.id,
        name=product.name,
        base_price=product.base_price,
        cost_price=product.cost_price,
    )
    context.publish_change(Topic.CATALOGUE)
    return product


def add_variants(
    context: Context, *, product: Product, bodies_by_index: Mapping[int, VariantCreate]
) -> list[Variant]:
    bodies = bodies_by_index.values()
    barcodes = assign_variant_barcodes(context, bodies_by_index)
    variants = [
        Variant(
            business_id=context.business_id,
            product_id=product.id,
            barcode=barcode,
            **body.get_changes(exclude={"barcode", "opening_stock"}),
        )
        for body, barcode in zip(bodies, barcodes, strict=True)
    ]
    context.session.add_all(variants)
    changes_by_branch: defaultdict[UUID, list[StockChange]] = defaultdict(list)
    for body, variant in zip(bodies, variants, strict=True):
        if stock := body.opening_stock:
            changes = [StockChange(Item(variant, product), qty) for qty in stock.quantities]
            changes_by_branch[stock.branch_id] += changes
    for branch_id, changes in changes_by_branch.items():
        add_opening_stock(context, branch_id=branch_id, changes=changes)
    return variants


def update_product(context: Context, *, product_id: UUID, body: ProductUpdate) -> Product:
    product = context.get_record(Product, product_id)
    if body.tax_rate_id:
        context.get_record(TaxRate, body.tax_rate_id)
    if changes := apply_changes(product, body.get_changes(exclude={"variants"})):
        if id_change := changes.pop("taxRateId", None):
            changes["taxRate"] = {
                key: context.get_record(TaxRate, id).name if id else None
                for key, id in id_change.items()
            }
        record_event(
            context, CatalogueAction.PRODUCT_UPDATED, product.id, name=product.name, changes=changes
        )

    stored = load_product_variants(context, [product])[product.id]
    variants = {variant.id: variant for variant in stored}
    new_bodies = {}
    for index, variant_body in enumerate(body.variants):
        if variant_body.id is None:
            new_bodies[index] = variant_body
        elif variant_body.id in variants:
            item = Item(variants[variant_body.id], product)
            update_variant(context, item=item, body=variant_body, index=index)
        else:
            raise NotFoundError(f"product_id={product.id} has no variant_id={variant_body.id}")

    for variant in add_variants(context, product=product, bodies_by_index=new_bodies):
        name = Item(variant, product).name
        record_event(context, CatalogueAction.VARIANT_CREATED, variant.id, name=name)

    refresh_variant_levels(context, variants.keys())
    mark_variants_changed(context, variants.keys())
    context.publish_change(Topic.CATALOGUE)
    return product


def update_variant(context: Context, *, item: Item, body: VariantUpdate, index: int) -> None:
    variant = item.variant
    values = body.get_changes(exclude={"id", "barcode", "opening_stock"})
    if body.barcode and normalize_barcode(body.barcode) != normalize_barcode(variant.barcode):
        [values["barcode"]] = assign_variant_barcodes(context, {index: body})
    if changes := apply_changes(variant, values):
        record_event(
            context, CatalogueAction.VARIANT_UPDATED, variant.id, name=item.name, changes=changes
        )


def assign_variant_barcodes(
    context: Context, bodies_by_index: Mapping[int, VariantCreate]
) -> list[str]:
    """The keys of `bodies_by_index` are positions in the request's `variants`."""
    return assign_barcodes(
        context,
        [body.barcode for body in bodies_by_index.values()],
        fields=[f"variants.{index}.barcode" for index in bodies_by_index],
    )
