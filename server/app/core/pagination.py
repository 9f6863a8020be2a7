"""Keyset pagination. A cursor is the id of the last row of the previous page."""

from collections.abc import Sequence
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from pydantic import Field
from sqlalchemy import select as select_columns
from sqlmodel import Session, col, tuple_
from sqlmodel.sql.expression import SelectOfScalar

from app.core.context import RecordT
from app.core.schemas import ApiModel

DEFAULT_PAGE_LIMIT = 25

ItemT = TypeVar("ItemT")
PageLimit = Annotated[int, Field(ge=1, le=1000)]


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


class PageQuery(ApiModel):
    """Query parameters of a list route. A subclass adds the route's filters."""

    cursor: UUID | None = None
    limit: PageLimit = DEFAULT_PAGE_LIMIT


def fetch_page(
    session: Session,
    statement: SelectOfScalar[RecordT],
    *,
    page: PageQuery,
    order_by: Sequence[Any],
    descending: bool = False,
) -> tuple[Sequence[RecordT], str | None]:
    """Return one page of `statement` and the next cursor. `order_by` must identify a row."""
    model = statement.column_descriptions[0]["entity"]
    columns = [col(column) for column in order_by]
    if page.cursor:
        key = tuple_(*columns)
        cursor_row = select_columns(*columns).where(model.id == page.cursor).correlate(None)
        cursor_key = cursor_row.scalar_subquery()
        statement = statement.where(key < cursor_key if descending else key > cursor_key)
    ordering = [column.desc() if descending else column.asc() for column in columns]
    rows = session.exec(statement.order_by(*ordering).limit(page.limit + 1)).all()
    if len(rows) <= page.limit:
        return rows, None
    return rows[: page.limit], str(rows[page.limit - 1].id)
