from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.auth.dependencies import ReadContext, WriteContext, require_permission
from app.core.changes import Topic
from app.core.pagination import Page, PageQuery
from app.core.permissions import Permission
from app.idempotency.dependencies import IdempotentWriteDep
from app.suppliers import opening_payables, payments, queries, service
from app.suppliers.models import Supplier, SupplierEntry
from app.suppliers.schemas import (
    OpeningPayableCorrection,
    OpeningPayableFields,
    PayablesRead,
    SupplierCreate,
    SupplierEntryRead,
    SupplierPaymentCorrection,
    SupplierPaymentCreate,
    SupplierQuery,
    SupplierRead,
    SupplierUpdate,
)

router = APIRouter(tags=[Topic.PURCHASING])

CAN_PURCHASE = [require_permission(Permission.MANAGE_PURCHASING)]
CAN_CORRECT = [require_permission(Permission.CORRECT_ENTRIES)]
CAN_SET_OPENING = [require_permission(Permission.MANAGE_CREDIT)]


@router.get("/payables", dependencies=CAN_PURCHASE)
def get_payables(context: ReadContext) -> PayablesRead:
    return queries.sum_payables(context)


@router.get("/suppliers", dependencies=CAN_PURCHASE)
def list_suppliers(
    context: ReadContext, query: Annotated[SupplierQuery, Query()]
) -> Page[SupplierRead]:
    return queries.list_suppliers(context, query=query)


@router.post("/suppliers", status_code=201, dependencies=CAN_PURCHASE)
def create_supplier(write: IdempotentWriteDep, body: SupplierCreate) -> SupplierRead:
    context = write.begin()
    supplier = service.create_supplier(context, body=body)
    return write.store_response(SupplierRead.model_validate(supplier))


@router.get("/suppliers/{id}", dependencies=CAN_PURCHASE)
def get_supplier(context: ReadContext, id: UUID) -> SupplierRead:
    return SupplierRead.model_validate(context.get_record(Supplier, id))


@router.patch("/suppliers/{id}", dependencies=CAN_PURCHASE)
def update_supplier(context: WriteContext, id: UUID, body: SupplierUpdate) -> SupplierRead:
    return SupplierRead.model_validate(service.update_supplier(context, supplier_id=id, body=body))


@router.get("/suppliers/{id}/entries", dependencies=CAN_PURCHASE)
def list_supplier_entries(
    context: ReadContext, id: UUID, query: Annotated[PageQuery, Query()]
) -> Page[SupplierEntryRead]:
    return queries.list_entries(context, supplier_id=id, query=query)


@router.get("/supplier-entries/{id}", dependencies=CAN_PURCHASE)
def get_supplier_entry(context: ReadContext, id: UUID) -> SupplierEntryRead:
    return queries.read_entry(context, context.get_record(SupplierEntry, id))


@router.post("/suppliers/{id}/opening-payable", status_code=201, dependencies=CAN_SET_OPENING)
def set_opening_payable(
    write: IdempotentWriteDep, id: UUID, body: OpeningPayableFields
) -> SupplierEntryRead:
    context = write.begin()
    entry = opening_payables.set_opening_payable(context, supplier_id=id, body=body)
    return write.store_response(queries.read_entry(context, entry))


@router.post("/opening-payables/{id}/correct", dependencies=CAN_SET_OPENING)
def correct_opening_payable(
    write: IdempotentWriteDep, id: UUID, body: OpeningPayableCorrection
) -> SupplierEntryRead:
    context = write.begin()
    entry = opening_payables.correct_opening_payable(context, entry_id=id, body=body)
    return write.store_response(queries.read_entry(context, entry))


@router.post("/suppliers/{id}/payments", status_code=201, dependencies=CAN_PURCHASE)
def pay_supplier(
    write: IdempotentWriteDep, id: UUID, body: SupplierPaymentCreate
) -> SupplierEntryRead:
    context = write.begin()
    entry = payments.pay_supplier(context, supplier_id=id, body=body)
    return write.store_response(queries.read_entry(context, entry))


@router.post("/supplier-payments/{id}/correct", dependencies=CAN_CORRECT)
def correct_supplier_payment(
    write: IdempotentWriteDep, id: UUID, body: SupplierPaymentCorrection
) -> SupplierEntryRead:
    context = write.begin()
    entry = payments.correct_payment(context, entry_id=id, body=body)
    return write.store_response(queries.read_entry(context, entry))
