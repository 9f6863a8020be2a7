"""Writes rows as a CSV file or a workbook in which no text runs as a formula."""

import csv
from decimal import Decimal
from io import StringIO

from app.imports.cells import BOOLEAN_TEXTS, add_text_marker
from app.imports.columns import EXPORTED_FIELDS, get_export_header
from app.imports.exports import ExportRows
from app.imports.models import ImportKind
from app.imports.schemas import FileFormat


def write_file(kind: ImportKind, rows: ExportRows, file_format: FileFormat) -> bytes:
    if file_format is FileFormat.CSV:
        return write_csv(kind, rows)
    from app.imports.workbooks import write_workbook

    return write_workbook(kind, rows)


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
