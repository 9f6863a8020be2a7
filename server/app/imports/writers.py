"""Writes rows as a CSV file or a workbook in which no text runs as a formula."""

import csv
from decimal import Decimal
from io import BytesIO, StringIO
from typing import Any

from openpyxl import Workbook
from openpyxl.cell.cell import ILLEGAL_CHARACTERS_RE, WriteOnlyCell
from openpyxl.styles.numbers import FORMAT_TEXT
from openpyxl.utils import get_column_letter

from app.imports.cells import add_text_marker
from app.imports.columns import EXPORTED_FIELDS, get_export_header
from app.imports.exports import ExportRows
from app.imports.models import ImportField as Field
from app.imports.models import ImportKind

# Formatted as text, so that a spreadsheet keeps every digit that is typed into them.
CODE_FIELDS = {Field.BARCODE, Field.PRODUCT_BARCODE, Field.ROLL_BARCODE, Field.ROLL_NO, Field.PHONE}
COLUMN_WIDTH = 18
BOOLEAN_TEXTS = {True: "Yes", False: "No"}


def write_csv(kind: ImportKind, rows: ExportRows) -> bytes:
    fields = EXPORTED_FIELDS[kind]
    output = StringIO()
    writer = csv.writer(output)
    writer.writerow(map(get_export_header, fields))
    writer.writerows([format_csv_value(row.get(field)) for field in fields] for row in rows)
    # Excel reads UTF-8 only after a byte-order mark.
    return output.getvalue().encode("utf-8-sig")


def format_csv_value(value: object) -> object:
    if isinstance(value, bool):
        return BOOLEAN_TEXTS[value]
    if isinstance(value, Decimal):
        return f"{value.normalize():f}"
    return add_text_marker(value) if isinstance(value, str) else value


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
    # XML cannot hold a control character, such as a GS1 barcode's separator, so XLSX escapes it.
    text = ILLEGAL_CHARACTERS_RE.sub(lambda match: f"_x{ord(match[0]):04X}_", value)
    cell = WriteOnlyCell(worksheet, text)
    # openpyxl would store text that starts with "=" as a formula.
    cell.data_type = "s"
    if field in CODE_FIELDS:
        cell.number_format = FORMAT_TEXT
    return cell
