"""Builds the catalogue's responses."""

from collections.abc import Sequence

from sqlmodel import col, select

from app.catalogue.models import BranchPrice, Product, Variant
from app.catalogue.schemas import BranchPriceRead, ProductQuery, ProductRead, VariantRead
from app.core.context import Context
from app.core.grouping import group_by
from app.core.pagination import Page, fetch_page
from app.core.search import match_words

SEARCH_COLUMNS = (Product.name, Product.brand, Product.fabric_type, Variant.color, Variant.barcode)


def list_products(context: Context, *, query: ProductQuery) -> Page[ProductRead]:
    statement = select(Product).where(Product.archived == query.archived)
    if query.search:
        matching_variants = select(Variant.id).where(
            context.match_business(Variant),
            Variant.product_id == Product.id,
            match_words(query.search, *SEARCH_COLUMNS),
        )
        statement = statement.where(matching_variants.exists())
    products, next_cursor = fetch_page(
        context.session, statement, page=query, order_by=[Product.name, Product.id]
    )
    return Page(items=read_products(context, products), next_cursor=next_cursor)


def read_products(context: Context, products: Sequence[Product]) -> list[ProductRead]:
    is_listed = col(Variant.product_id).in_([product.id for product in products])
    variants = context.session.exec(
        select(Variant).where(is_listed).order_by(col(Variant.sequence))
    )
    variants_by_product = group_by(variants, lambda variant: variant.product_id)
    prices = context.session.exec(select(BranchPrice).join(Variant).where(is_listed))
    prices_by_variant = group_by(
        map(BranchPriceRead.model_validate, prices), lambda price: price.variant_id
    )
    return [
        ProductRead(
            **product.model_dump(exclude={"cost_price"}),
            cost_price=context.filter_cost(product.cost_price),
            variants=[
                VariantRead(**variant.model_dump(), branch_prices=prices_by_variant[variant.id])
                for variant in variants_by_product[product.id]
            ],
        )
        for product in products
    ]


def read_product(context: Context, product: Product) -> ProductRead:
    return read_products(context, [product])[0]
