from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.auth.dependencies import ReadContext, WriteContext, require_permission
from app.catalogue import branch_prices, queries, service, tax_rates
from app.catalogue.models import Product
from app.catalogue.schemas import (
    BranchPriceUpdate,
    ProductCreate,
    ProductQuery,
    ProductRead,
    ProductUpdate,
    TaxRateCreate,
    TaxRateRead,
    TaxRateUpdate,
)
from app.core.changes import Topic
from app.core.pagination import Page
from app.core.permissions import Permission
from app.idempotency.dependencies import IdempotentWriteDep

router = APIRouter(tags=[Topic.CATALOGUE])

CAN_READ = [require_permission(Permission.BUILD_SLIPS)]
CAN_MANAGE = [require_permission(Permission.MANAGE_CATALOGUE)]


@router.get("/tax-rates", tags=[Topic.BUSINESS], dependencies=CAN_READ)
def list_tax_rates(context: ReadContext) -> Page[TaxRateRead]:
    items = [TaxRateRead.model_validate(rate) for rate in tax_rates.list_tax_rates(context)]
    return Page(items=items, next_cursor=None)


@router.post("/tax-rates", status_code=201, dependencies=CAN_MANAGE)
def create_tax_rate(write: IdempotentWriteDep, body: TaxRateCreate) -> TaxRateRead:
    context = write.begin()
    tax_rate = tax_rates.create_tax_rate(context, body=body)
    return write.store_response(TaxRateRead.model_validate(tax_rate))


@router.patch("/tax-rates/{id}", dependencies=CAN_MANAGE)
def update_tax_rate(context: WriteContext, id: UUID, body: TaxRateUpdate) -> TaxRateRead:
    return TaxRateRead.model_validate(tax_rates.update_tax_rate(context, tax_rate_id=id, body=body))


@router.get("/products", dependencies=CAN_READ)
def list_products(
    context: ReadContext, query: Annotated[ProductQuery, Query()]
) -> Page[ProductRead]:
    return queries.list_products(context, query=query)


@router.post("/products", status_code=201, dependencies=CAN_MANAGE)
def create_product(write: IdempotentWriteDep, body: ProductCreate) -> ProductRead:
    context = write.begin()
    product = service.create_product(context, body=body)
    return write.store_response(queries.read_product(context, product))


@router.get("/products/{id}", dependencies=CAN_READ)
def get_product(context: ReadContext, id: UUID) -> ProductRead:
    return queries.read_product(context, context.get_record(Product, id))


@router.patch("/products/{id}", dependencies=CAN_MANAGE)
def update_product(write: IdempotentWriteDep, id: UUID, body: ProductUpdate) -> ProductRead:
    context = write.begin()
    product = service.update_product(context, product_id=id, body=body)
    return write.store_response(queries.read_product(context, product))


@router.put("/branch-prices", dependencies=[require_permission(Permission.SET_BRANCH_PRICES)])
def set_branch_price(context: WriteContext, body: BranchPriceUpdate) -> ProductRead:
    return queries.read_product(context, branch_prices.set_branch_price(context, body=body))
