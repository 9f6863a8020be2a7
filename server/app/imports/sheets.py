"""Reads the rows of a CSV file or an XLSX workbook."""

import csv
import re
from collections.abc import Callable, Iterable, Iterator, Sequence
from dataclasses import dataclass
from io import BytesIO, StringIO
from itertools import islice
from typing import NamedTuple
from zipfile import ZipFile

from app.core.errors import ApiError
from app.imports.cells import Cell, remove_text_marker
from app.imports.errors import InvalidCsvError, UnreadableFileError
from app.imports.limits import (
    HEADER_SEARCH_ROW_COUNT,
    MAX_COLUMN_COUNT,
    MAX_FILE_BYTES,
    require_columns_within_limit,
    require_rows_within_limit,
    require_workbook_within_limits,
)

ZIP_SIGNATURE = b"PK\x03\x04"
# .xls or an encrypted workbook, PDF, PNG and JPEG.
UNSUPPORTED_SIGNATURES = (b"\xd0\xcf\x11\xe0", b"%PDF", b"\x89PNG", b"\xff\xd8\xff")
# What Excel writes: Unicode, or the Windows code page for English or Urdu.
ENCODINGS = ["utf_8", "utf_16", "cp1252", "cp1256"]
DELIMITERS = ",;\t|"
DELIMITER_SAMPLE_LENGTH = 65_536
ALPHANUMERIC = re.compile(r"[^\W_]")

# A product's HTML description can exceed the default limit of 128 KB.
csv.field_size_limit(MAX_FILE_BYTES)


class SheetRow(NamedTuple):
    number: int
    cells: Sequence[Cell]

    def get_cell(self, index: int) -> Cell:
        return self.cells[index] if index < len(self.cells) else ""


@dataclass(frozen=True)
class Sheet:
    # Only the rows that hold a value.
    rows: list[SheetRow]
    # None for a workbook.
    delimiter: str | None


HeaderScorer = Callable[[SheetRow], tuple[int, int]]


def read_sheet(content: bytes, score_header: HeaderScorer) -> Sheet:
    """Read `content` with the delimiter, or from the worksheet, that has the best header."""
    if content.startswith(UNSUPPORTED_SIGNATURES):
        raise UnreadableFileError("file is neither CSV nor an unencrypted XLSX workbook")
    if not content.startswith(ZIP_SIGNATURE):
        return read_csv(content, score_header)
    try:
        return read_workbook(content, score_header)
    except ApiError:
        raise
    # openpyxl passes on whatever its ZIP, XML and value parsers raise.
    except Exception as error:
        raise UnreadableFileError("file is not a valid XLSX workbook") from error


def read_csv(content: bytes, score_header: HeaderScorer) -> Sheet:
    # It takes 3 MB, which most workers never need.
    from charset_normalizer import from_bytes

    decoded = from_bytes(content, cp_isolation=ENCODINGS, threshold=1).best()
    if decoded is None:
        raise UnreadableFileError(f"file is not text in one of encodings={ENCODINGS}")
    text = str(decoded)

    def score_delimiter(delimiter: str) -> tuple[int, int]:
        sample = StringIO(text[:DELIMITER_SAMPLE_LENGTH], newline="")
        rows = csv.reader(sample, delimiter=delimiter, skipinitialspace=True)
        return score_rows((cells[:MAX_COLUMN_COUNT] for cells in rows), score_header)

    delimiter = max(DELIMITERS, key=score_delimiter)
    return Sheet(list(iterate_filled_rows(iterate_csv_rows(text, delimiter))), delimiter)


def iterate_csv_rows(text: str, delimiter: str) -> Iterator[list[str]]:
    # Without `strict`, an unclosed quote would consume all later rows.
    reader = csv.reader(
        StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    row_number = 1
    try:
        for cells in reader:
            yield [remove_text_marker(cell) for cell in cells]
            row_number += 1
    except csv.Error as error:
        raise InvalidCsvError(f"row={row_number} is invalid: {error}", row=row_number) from error


def read_workbook(content: bytes, score_header: HeaderScorer) -> Sheet:
    from app.imports.workbooks import iterate_worksheet_rows, open_worksheets

    with ZipFile(BytesIO(content)) as archive:
        require_workbook_within_limits(archive, file_bytes=len(content))
    with open_worksheets(content) as worksheets:
        worksheet = max(
            worksheets,
            key=lambda sheet: score_rows(iterate_worksheet_rows(sheet), score_header),
        )
        return Sheet(list(iterate_filled_rows(iterate_worksheet_rows(worksheet))), None)


def iterate_filled_rows(rows: Iterable[Sequence[Cell]]) -> Iterator[SheetRow]:
    """Skip the rows without a letter or digit, which are empty or separator lines."""
    filled_count = 0
    for number, cells in enumerate(rows, start=1):
        require_rows_within_limit(filled_count - HEADER_SEARCH_ROW_COUNT, row_number=number)
        require_columns_within_limit(len(cells))
        if any(ALPHANUMERIC.search(str(cell)) for cell in cells if cell != ""):
            filled_count += 1
            yield SheetRow(number, cells)


def score_rows(rows: Iterable[Sequence[Cell]], score_header: HeaderScorer) -> tuple[int, int]:
    first_rows = islice(iterate_filled_rows(rows), HEADER_SEARCH_ROW_COUNT)
    return max(map(score_header, first_rows), default=(0, 0))
