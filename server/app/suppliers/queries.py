"""Builds the supplier responses. A payable belongs to the business, so it spans all branches."""

from collections.abc import Iterable, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, func, select

from app.core.aggregates import build_sum
from app.core.context import Context
from app.core.pagination import Page, PageQuery, fetch_page
from app.core.search import match_words, parse_document_number
from app.corrections.service import load_corrections
from app.members.names import load_member_names
from app.suppliers.models import Supplier, SupplierEntry, SupplierEntryType
from app.suppliers.schemas import PayablesRead, SupplierEntryRead, SupplierQuery, SupplierRead


def list_suppliers(context: Context, *, query: SupplierQuery) -> Page[SupplierRead]:
    statement = select(Supplier).where(match_words(query.search, Supplier.name, Supplier.phone))
    suppliers, next_cursor = fetch_page(
        context.session, statement, page=query, order_by=[Supplier.name, Supplier.id]
    )
    items = [SupplierRead.model_validate(supplier) for supplier in suppliers]
    return Page(items=items, next_cursor=next_cursor)


def load_suppliers(context: Context, supplier_ids: Iterable[UUID]) -> dict[UUID, SupplierRead]:
    statement = select(Supplier).where(col(Supplier.id).in_(set(supplier_ids)))
    suppliers = context.session.exec(statement)
    return {supplier.id: SupplierRead.model_validate(supplier) for supplier in suppliers}


def match_number_or_supplier(
    search: str, number_column: Any, supplier_column: Any
) -> ColumnElement[bool]:
    """Read a short number as a document's number, and anything else as a supplier's name."""
    if number := parse_document_number(search):
        return col(number_column) == number
    return col(supplier_column).in_(select(Supplier.id).where(match_words(search, Supplier.name)))


def sum_payables(context: Context) -> PayablesRead:
    payable = col(Supplier.payable)
    statement = select(
        build_sum(payable, payable > 0),
        build_sum(-payable, payable < 0),
        func.count().filter(payable > 0),
    )
    total_payable, total_advance, supplier_count = context.session.exec(statement).one()
    return PayablesRead(
        total_payable=total_payable, total_advance=total_advance, owed_supplier_count=supplier_count
    )


def list_entries(
    context: Context, *, supplier_id: UUID, query: PageQuery
) -> Page[SupplierEntryRead]:
    supplier = context.get_record(Supplier, supplier_id)
    statement = select(SupplierEntry).filter_by(supplier_id=supplier.id)
    entries, next_cursor = fetch_page(
        context.session, statement, page=query, order_by=[SupplierEntry.sequence], descending=True
    )
    return Page(items=read_entries(context, entries), next_cursor=next_cursor)


def get_original_id(entry: SupplierEntry) -> UUID:
    """Return the id by which a correction refers to `entry`."""
    is_receipt = entry.type is SupplierEntryType.RECEIPT
    return entry.receipt_id if is_receipt and entry.receipt_id else entry.id


def read_entries(context: Context, entries: Sequence[SupplierEntry]) -> list[SupplierEntryRead]:
    names = load_member_names(context, (entry.created_by for entry in entries))
    corrections = load_corrections(context, map(get_original_id, entries))
    return [
        SupplierEntryRead(
            **entry.model_dump(),
            correction=corrections.get(get_original_id(entry)),
            created_by_name=names[entry.created_by],
        )
        for entry in entries
    ]


def read_entry(context: Context, entry: SupplierEntry) -> SupplierEntryRead:
    return read_entries(context, [entry])[0]
