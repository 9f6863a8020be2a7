"""Checks and filters of business dates."""

from datetime import date
from typing import Any

from sqlalchemy import ColumnElement
from sqlmodel import and_, col, true

from app.core.context import Context
from app.core.errors import InvalidInputError
from app.core.schemas import ApiModel


class DateFilter(ApiModel):
    """Query parameters for an inclusive date range, in which either end may be open."""

    start_date: date | None = None
    end_date: date | None = None


def match_dates(column: Any, query: DateFilter) -> ColumnElement[bool]:
    return and_(
        col(column) >= query.start_date if query.start_date else true(),
        col(column) <= query.end_date if query.end_date else true(),
    )


def require_not_future(context: Context, value: date, *, field: str) -> None:
    if value > context.today:
        raise InvalidInputError(f"{field}={value} is after today={context.today}", field=field)
