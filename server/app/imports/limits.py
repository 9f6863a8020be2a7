"""Size limits of an import file, each checked before the work that it bounds."""

from zipfile import ZipFile

from app.imports.errors import TooManyColumnsError, TooManyRowsError, WorkbookTooLargeError

MAX_FILE_BYTES = 10 * 1024 * 1024
MAX_ROW_COUNT = 50_000
MAX_COLUMN_COUNT = 500
# The header is one of the first rows that hold a value.
HEADER_SEARCH_ROW_COUNT = 20
# Excel's last row. It bounds the empty rows, which `MAX_ROW_COUNT` does not count.
MAX_ROW_NUMBER = 1_048_576
MAX_EXPANDED_BYTES = 64 * 1024 * 1024
MAX_EXPANSION_RATIO = 100


def require_rows_within_limit(row_count: int, *, row_number: int = 0) -> None:
    if row_count > MAX_ROW_COUNT or row_number > MAX_ROW_NUMBER:
        raise TooManyRowsError(f"file exceeds the limit of {MAX_ROW_COUNT:,} rows")


def require_columns_within_limit(column_count: int) -> None:
    if column_count > MAX_COLUMN_COUNT:
        raise TooManyColumnsError(f"file exceeds the limit of {MAX_COLUMN_COUNT} columns")


def require_workbook_within_limits(archive: ZipFile, *, file_bytes: int) -> None:
    """Refuse an oversized workbook without parsing its XML."""
    # ZipFile never returns more of an entry than its declared size.
    expanded_bytes = sum(entry.file_size for entry in archive.infolist())
    max_bytes = min(MAX_EXPANDED_BYTES, MAX_EXPANSION_RATIO * file_bytes)
    if expanded_bytes > max_bytes:
        raise WorkbookTooLargeError(
            f"workbook has expanded_bytes={expanded_bytes}; the limit is "
            f"{MAX_EXPANDED_BYTES // 1024**2} MB and {MAX_EXPANSION_RATIO} times the file's size "
            f"(max_bytes={max_bytes})"
        )
    for name in archive.namelist():
        if name.startswith("xl/worksheets/"):
            rows = archive.read(name).split(b"</row>", MAX_ROW_NUMBER)
            filled_count = sum(b"</v>" in row or b"</is>" in row for row in rows)
            require_rows_within_limit(filled_count - HEADER_SEARCH_ROW_COUNT)
