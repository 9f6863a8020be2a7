from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from app.auth.dependencies import ReadContext, WriteContext, require_permission
from app.core.changes import Topic
from app.core.pagination import Page
from app.core.permissions import Permission
from app.customers import aging, directory, queries, service
from app.customers.schemas import (
    AgingQuery,
    AgingRead,
    AgingReportQuery,
    AgingRowRead,
    CustomerAccountRead,
    CustomerContact,
    CustomerCreate,
    CustomerQuery,
    CustomerRead,
    CustomerUpdate,
    DirectoryChecksumRead,
)
from app.idempotency.dependencies import IdempotentWriteDep

router = APIRouter(tags=[Topic.CUSTOMERS])

CAN_BUILD_SLIPS = [require_permission(Permission.BUILD_SLIPS)]
CAN_SEE_LEDGERS = [require_permission(Permission.HANDLE_PAYMENTS)]


@router.get("/customers", dependencies=CAN_BUILD_SLIPS)
def list_customers(
    context: ReadContext, query: Annotated[CustomerQuery, Query()]
) -> Page[CustomerRead]:
    return queries.list_customers(context, query=query)


@router.post("/customers", status_code=201, dependencies=CAN_BUILD_SLIPS)
def create_customer(write: IdempotentWriteDep, body: CustomerCreate) -> CustomerRead:
    context = write.begin()
    customer = service.create_customer(context, body=body)
    return write.store_response(queries.read_customers(context, [customer])[0])


@router.get("/customers/{id}", dependencies=CAN_SEE_LEDGERS)
def get_customer(context: ReadContext, id: UUID) -> CustomerAccountRead:
    return queries.read_account(context, id)


@router.patch("/customers/{id}", dependencies=CAN_SEE_LEDGERS)
def update_customer(context: WriteContext, id: UUID, body: CustomerUpdate) -> CustomerAccountRead:
    customer = service.update_customer(context, customer_id=id, body=body)
    return queries.read_account(context, customer.id)


@router.get("/customers/{id}/aging", dependencies=CAN_SEE_LEDGERS)
def get_customer_aging(
    context: ReadContext, id: UUID, query: Annotated[AgingQuery, Query()]
) -> AgingRead:
    return aging.compute_aging(context, basis=query.basis, customer_id=id)


@router.get(
    "/customer-directory", response_model=Page[CustomerContact], dependencies=CAN_BUILD_SLIPS
)
def list_customer_contacts(context: ReadContext) -> Response:
    return Response(directory.read_contacts_json(context), media_type="application/json")


@router.get("/customer-directory/checksum", dependencies=CAN_BUILD_SLIPS)
def get_directory_checksum(context: ReadContext) -> DirectoryChecksumRead:
    return DirectoryChecksumRead(checksum=directory.compute_checksum(context))


@router.get("/aging/totals", dependencies=CAN_SEE_LEDGERS)
def get_aging_totals(context: ReadContext, query: Annotated[AgingQuery, Query()]) -> AgingRead:
    return aging.compute_aging(context, basis=query.basis)


@router.get("/aging/customers", dependencies=[require_permission(Permission.VIEW_REPORTS)])
def list_aging_rows(
    context: ReadContext, query: Annotated[AgingReportQuery, Query()]
) -> Page[AgingRowRead]:
    return aging.list_aging_rows(context, query=query)
