"""Lets PostgreSQL build a large response's JSON, since a model for each item doubles the time."""

from itertools import chain
from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import ColumnElement, Numeric, Text, cast, func


def build_json_object(**columns: Any) -> ColumnElement[Any]:
    """Follow the API's conventions: camelCase keys, and decimals as strings."""
    pairs = (
        (to_camel(name), cast(column, Text) if isinstance(column.type, Numeric) else column)
        for name, column in columns.items()
    )
    return func.json_build_object(*chain.from_iterable(pairs))


def build_json_array(element: ColumnElement[Any], *, order_by: Any) -> ColumnElement[Any]:
    elements = func.json_agg(element).aggregate_order_by(order_by)
    return func.coalesce(elements, func.json_build_array())
