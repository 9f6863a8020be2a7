"""Text search for list routes."""

import re
from typing import Any

from sqlalchemy import ColumnElement
from sqlmodel import String, and_, func, true


def match_words(search: str, *columns: Any) -> ColumnElement[bool]:
    """Match the rows in which each word of `search` occurs in one of `columns`."""
    # A word holds no space, so it cannot match across two columns.
    joined_text = func.concat_ws(" ", *columns, type_=String)
    return and_(true(), *(joined_text.icontains(word, autoescape=True) for word in search.split()))


def parse_document_number(search: str) -> int | None:
    """Return `search` as a number, unless its length or a leading 0 suggests a phone number."""
    return int(search) if re.fullmatch(r"[1-9][0-9]{0,6}", search) else None
