"""Text search for list routes."""

import re
from typing import Any

from sqlalchemy import Column, ColumnElement, Computed
from sqlmodel import String, and_, func, true

# The `__mapper_args__` of a model with a search column, which only queries read.
WITHOUT_SEARCH_COLUMN = {"exclude_properties": ["search_text"]}


def build_search_column(*column_names: str) -> Column[str]:
    """Store the columns' lowercase text. In a large table, lowering it is most of a search."""
    joined_text = " || ' ' || ".join(f"coalesce({name}, '')" for name in column_names)
    return Column("search_text", String, Computed(f"lower({joined_text})", persisted=True))


def match_words(search: str, *columns: Any) -> ColumnElement[bool]:
    """Match the rows in which each word of `search` occurs in one of `columns`."""
    # A word holds no space, so it cannot match across two columns.
    text = func.lower(func.concat_ws(" ", *columns))
    return and_(true(), *(match_word(word, text) for word in search.split()))


def match_word(word: str, lowercase_text: ColumnElement[str]) -> ColumnElement[bool]:
    return func.strpos(lowercase_text, func.lower(word)) > 0


def parse_document_number(search: str) -> int | None:
    """Return `search` as a number, unless its length or a leading 0 suggests a phone number."""
    return int(search) if re.fullmatch(r"[1-9][0-9]{0,6}", search) else None
