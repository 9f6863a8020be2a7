"""Reads and writes XLSX cells.

Import this module inside a function: openpyxl takes 8 MB, which most workers never need.
"""

import re
from collections.abc import Iterator
from contextlib import closing, contextmanager
from datetime import datetime
from decimal import Decimal
from io import BytesIO
from typing import Any

from openpyxl import Workbook, load_workbook
from openpyxl.cell.cell import ILLEGAL_CHARACTERS_RE, WriteOnlyCell
from openpyxl.styles.numbers import FORMAT_TEXT
from openpyxl.utils import get_column_letter
from openpyxl.utils.escape import unescape

from app.imports.cells import BOOLEAN_TEXTS, Cell
from app.imports.columns import EXPORTED_FIELDS, get_export_header
from app.imports.exports import ExportRows
from app.imports.models import ImportField as Field
from app.imports.models import ImportKind

ZERO_PADDED_FORMAT = re.compile(r"0{2,}")
# Formatted as text, so that a spreadsheet keeps every digit that is typed into them.
CODE_FIELDS = {Field.BARCODE, Field.PRODUCT_BARCODE, Field.ROLL_BARCODE, Field.ROLL_NO, Field.PHONE}
COLUMN_WIDTH = 18
# A control character, such as a GS1 barcode's separator, or a "_" that would start an escape.
ESCAPED_CHARACTER = re.compile(rf"{ILLEGAL_CHARACTERS_RE.pattern}|_(?=x[0-9A-Fa-f]{{4}}_)")


def escape_text(text: str) -> str:
    return ESCAPED_CHARACTER.sub(lambda match: f"_x{ord(match[0]):04X}_", text)


def unescape_text(text: str) -> str:
    """An escape is one UTF-16 code unit, so join surrogate pairs and replace lone surrogates."""
    return unescape(text).encode("utf-16", "surrogatepass").decode("utf-16", "replace")


@contextmanager
def open_worksheets(content: bytes) -> Iterator[list[Any]]:
    """Yield the visible worksheets."""
    workbook = load_workbook(BytesIO(content), read_only=True, data_only=True, keep_links=False)
    with closing(workbook):
        yield [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]


def iterate_worksheet_rows(worksheet: Any) -> Iterator[list[Cell]]:
    # Some programs declare a range that is smaller or far larger than their data.
    worksheet.reset_dimensions()
    for cells in worksheet.iter_rows():
        yield [convert_workbook_cell(cell) for cell in cells]


def convert_workbook_cell(cell: Any) -> Cell:
    value = cell.value
    if value is None:
        return ""
    if isinstance(value, datetime):
        return value.date()
    if cell.data_type != "n":
        return unescape_text(str(value))
    # Spreadsheets show 15 significant digits; the rest is floating-point noise.
    number = Decimal(f"{value:.15g}")
    number_format = cell.number_format
    if number_format.endswith("%"):
        return f"{number.scaleb(2):f}%"
    if isinstance(value, int) and ZERO_PADDED_FORMAT.fullmatch(number_format):
        return str(value).zfill(len(number_format))
    return number


def write_workbook(kind: ImportKind, rows: ExportRows) -> bytes:
    fields = EXPORTED_FIELDS[kind]
    workbook = Workbook(write_only=True)
    worksheet = workbook.create_sheet(kind.title())
    worksheet.freeze_panes = "A2"
    for number, field in enumerate(fields, start=1):
        column = worksheet.column_dimensions[get_column_letter(number)]
        column.width = COLUMN_WIDTH
        if field in CODE_FIELDS:
            column.number_format = FORMAT_TEXT
    worksheet.append([get_export_header(field) for field in fields])
    for row in rows:
        worksheet.append([build_cell(worksheet, field, row.get(field)) for field in fields])
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def build_cell(worksheet: Any, field: Field, value: object) -> object:
    if isinstance(value, bool):
        return BOOLEAN_TEXTS[value]
    if not isinstance(value, str):
        return value
    if not value and field not in CODE_FIELDS:
        return None
    cell = WriteOnlyCell(worksheet, escape_text(value))
    # openpyxl would store text that starts with "=" as a formula.
    cell.data_type = "s"
    if field in CODE_FIELDS:
        cell.number_format = FORMAT_TEXT
    return cell
