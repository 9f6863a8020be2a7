from decimal import Decimal
from typing import Any

from sqlalchemy import ColumnElement
from sqlmodel import func

from app.core.money import ZERO


def build_sum(column: Any, *conditions: Any) -> ColumnElement[Decimal]:
    """Sum `column` over the rows that meet `conditions`. No rows sum to zero."""
    total = func.sum(column)
    return func.coalesce(total.filter(*conditions) if conditions else total, ZERO)
