"""Builds the catalogue's responses."""

from collections.abc import Sequence

from sqlmodel import any_, bindparam, col, select

from app.catalogue.items import load_product_variants
from app.catalogue.models import (
    PRODUCT_SEARCH_TEXT,
    VARIANT_SEARCH_TEXT,
    BranchPrice,
    Product,
    Variant,
)
from app.catalogue.schemas import BranchPriceRead, ProductQuery, ProductRead, VariantRead
from app.core.context import Context
from app.core.grouping import group_by
from app.core.models import UUID_LIST
from app.core.pagination import Page, fetch_page
from app.core.search import match_word

SELECT_PRICES = (
    select(BranchPrice)
    .join(Variant)
    .where(Variant.product_id == any_(bindparam("product_ids", type_=UUID_LIST)))
)


def list_products(context: Context, *, query: ProductQuery) -> Page[ProductRead]:
    statement = select(Product).where(Product.archived == query.archived)
    for word in query.search.split():
        product_ids = select(Variant.product_id).where(
            context.match_business(Variant), match_word(word, VARIANT_SEARCH_TEXT)
        )
        statement = statement.where(
            match_word(word, PRODUCT_SEARCH_TEXT) | col(Product.id).in_(product_ids)
        )
    products, next_cursor = fetch_page(
        context.session, statement, page=query, order_by=[Product.name, Product.id]
    )
    return Page(items=read_products(context, products), next_cursor=next_cursor)


def read_products(context: Context, products: Sequence[Product]) -> list[ProductRead]:
    variants_by_product = load_product_variants(context, products)
    prices = context.session.exec(SELECT_PRICES, params={"product_ids": list(variants_by_product)})
    prices_by_variant = group_by(
        (BranchPriceRead(**price.model_dump()) for price in prices), lambda price: price.variant_id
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
