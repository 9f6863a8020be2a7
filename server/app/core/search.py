"""Text search for list routes."""

from typing import Any

from sqlalchemy import ColumnElement
from sqlmodel import and_, col, or_, true


def match_words(search: str, *columns: Any) -> ColumnElement[bool]:
    """Match the rows in which each word of `search` occurs in one of `columns`."""
    word_conditions = [
        or_(*(col(column).icontains(word, autoescape=True) for column in columns))
        for word in search.split()
    ]
    return and_(true(), *word_conditions)
