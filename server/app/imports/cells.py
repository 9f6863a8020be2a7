"""Cell values, and the text in them."""

import re
import unicodedata
from datetime import date
from decimal import Decimal

# Only a workbook has typed cells. An empty cell is "".
Cell = str | Decimal | date

BOOLEAN_TEXTS = {True: "Yes", False: "No"}
INVISIBLE_CHARACTERS = re.compile(r"[\x00\u200b\u200e\u200f\u202a-\u202e\ufeff]")
SPACE_LIKE_CHARACTERS = re.compile(r"[\x01-\x1f\x7f\xa0\u202f]+")
# A leading apostrophe marks a CSV cell as text. Shopify also writes one before a barcode.
NEEDS_TEXT_MARKER = re.compile(r"'*[=+\-@\t\r]|'+\d")
HAS_TEXT_MARKER = re.compile(r"'+[=+\-@\t\r\d]")


def format_cell(cell: Cell) -> str:
    if isinstance(cell, str):
        return INVISIBLE_CHARACTERS.sub("", cell).strip()
    return f"{cell:f}" if isinstance(cell, Decimal) else cell.isoformat()


def clean_line(text: str) -> str:
    """Return `text` on one line, with plain spaces and composed accents.

    Limit the length of `text` first: normalizing a run of accents takes quadratic time.
    """
    return unicodedata.normalize("NFC", SPACE_LIKE_CHARACTERS.sub(" ", text)).strip()


def build_key(text: str | None) -> str:
    """Return the form in which two spellings of one name are equal."""
    if not text:
        return ""
    return " ".join(unicodedata.normalize("NFKC", format_cell(text)).casefold().split())


def add_text_marker(text: str) -> str:
    """Keep a spreadsheet from running the CSV cell `text` as a formula."""
    return f"'{text}" if NEEDS_TEXT_MARKER.match(text) else text


def remove_text_marker(text: str) -> str:
    return text[1:] if text.startswith("'") and HAS_TEXT_MARKER.match(text) else text
