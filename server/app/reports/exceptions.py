"""The exceptions report: voids, large discounts, write-offs and other entries to review."""

from collections.abc import Iterable
from typing import Any

from sqlalchemy import (
    Integer,
    Select,
    String,
    Subquery,
    Uuid,
    cast,
    func,
    literal,
    select,
    union_all,
)
from sqlmodel import UTCDateTime

from app.core.context import Context
from app.core.models import AMOUNT
from app.core.pagination import Page
from app.members.names import load_member_names
from app.reports.exception_sources import EXCEPTION_SOURCES
from app.reports.filters import match_period
from app.reports.schemas import (
    ExceptionKind,
    ExceptionRow,
    ExceptionsQuery,
    ExceptionTotal,
    ReportQuery,
)

# A column that a source does not have is NULL.
COLUMN_TYPES: dict[str, Any] = {
    "at": UTCDateTime,
    "member_id": Uuid,
    "approver_id": Uuid,
    "amount": AMOUNT,
    "new_amount": AMOUNT,
    "slip_number": Integer,
    "subject": String,
    "detail": String,
    "note": String,
    "variant_id": Uuid,
    "roll_id": Uuid,
}


def select_exceptions(
    context: Context, query: ReportQuery, kinds: Iterable[ExceptionKind]
) -> Subquery:
    def select_kind(kind: ExceptionKind) -> Select[Any]:
        source = EXCEPTION_SOURCES[kind]
        return select(
            literal(kind.value).label("kind"),
            source.columns.get("record_id", source.model.id).label("record_id"),
            source.model.branch_id,
            *(
                cast(source.columns.get(name), type_).label(name)
                for name, type_ in COLUMN_TYPES.items()
            ),
        ).where(match_period(context, source.model, query), source.condition)

    return union_all(*map(select_kind, kinds)).subquery()


def list_exception_totals(context: Context, *, query: ReportQuery) -> list[ExceptionTotal]:
    columns = select_exceptions(context, query, ExceptionKind).columns
    statement = select(
        columns.kind, func.count().label("row_count"), func.sum(columns.amount).label("amount")
    ).group_by(columns.kind)
    totals = map(ExceptionTotal.model_validate, context.session.connection().execute(statement))
    return sorted(totals, key=lambda total: list(ExceptionKind).index(total.kind))


def list_exceptions(context: Context, *, query: ExceptionsQuery) -> Page[ExceptionRow]:
    """List the newest first. The rows come from many tables, so the cursor is an offset."""
    exceptions = select_exceptions(context, query, [query.kind] if query.kind else ExceptionKind)
    columns = exceptions.columns
    offset = int(query.cursor)
    statement = (
        select(exceptions)
        .order_by(columns.at.desc(), columns.record_id, columns.kind)
        .offset(offset)
        .limit(query.limit + 1)
    )
    if query.cause:
        statement = statement.where(
            columns.kind == ExceptionKind.WRITE_OFF.value, columns.detail == query.cause.value
        )
    rows = context.session.connection().execute(statement).mappings().all()
    names = load_member_names(
        context, (row[key] for row in rows for key in ("member_id", "approver_id"))
    )
    items = [
        ExceptionRow(
            **row,
            id=f"{row['kind']}:{row['record_id']}",
            member_name=names[row["member_id"]],
            approver_name=names.get(row["approver_id"]),
        )
        for row in rows[: query.limit]
    ]
    has_more = len(rows) > query.limit
    return Page(items=items, next_cursor=str(offset + query.limit) if has_more else None)
