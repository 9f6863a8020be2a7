"""Lets PostgreSQL build a large response's JSON, since a model for each item doubles the time."""

from itertools import chain
from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import ColumnElement, Numeric, Select, Text, cast, func, select


def select_json_fields(**columns: Any) -> Select[*tuple[Any, ...]]:
    """Follow the API's conventions: camelCase keys, and decimals as strings."""
    fields = (
        (cast(column, Text) if isinstance(column.type, Numeric) else column).label(to_camel(name))
        for name, column in columns.items()
    )
    return select(*fields)


def build_json_array(statement: Select[*tuple[Any, ...]]) -> ColumnElement[Any]:
    """Return the rows of `statement` as JSON objects, in its order."""
    elements = func.json_agg(statement.subquery().table_valued())
    return select(func.coalesce(elements, func.json_build_array())).scalar_subquery()


def select_json_text(**values: Any) -> Select[str]:
    pairs = ((to_camel(name), value) for name, value in values.items())
    return select(cast(func.json_build_object(*chain.from_iterable(pairs)), Text))
