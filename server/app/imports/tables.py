"""Finds the table in a sheet: its header, the field of each column, and its notation."""

import re
from collections.abc import Iterable, Iterator
from decimal import Decimal
from functools import partial

from app.core.errors import InvalidInputError
from app.imports.cells import Cell, format_cell
from app.imports.columns import list_fields, match_columns
from app.imports.errors import EmptyFileError
from app.imports.limits import HEADER_SEARCH_ROW_COUNT, require_rows_within_limit
from app.imports.models import DecimalSeparator, ImportKind, ProblemCode
from app.imports.models import ImportField as Field
from app.imports.notation import Notation, parse_date, parse_number, remove_meter_suffix
from app.imports.outcomes import Outcome, Problem
from app.imports.schemas import ImportOptions
from app.imports.sheets import SheetRow, read_sheet

QUANTITY_FIELDS = [Field.STOCK, Field.LOW_STOCK, Field.METERS, Field.INITIAL_METERS]
AMOUNT_FIELDS = [
    Field.PRICE,
    Field.BRANCH_PRICE,
    Field.COST,
    Field.CREDIT_LIMIT,
    Field.BALANCE,
    Field.PAYABLE,
]
TOTAL_LABEL = re.compile(r"(grand |sub ?)?totals?:?", re.IGNORECASE)


class Table:
    """The data rows of a file, and the `outcome` that reading and planning them adds to."""

    def __init__(self, content: bytes, kind: ImportKind, options: ImportOptions) -> None:
        score_row = partial(score_header, kind)
        sheet = read_sheet(content, score_row)
        if not sheet.rows:
            raise EmptyFileError("file has no rows")
        self.kind = kind
        self.outcome = Outcome()
        self.delimiter = sheet.delimiter
        self.header = max(sheet.rows[:HEADER_SEARCH_ROW_COUNT], key=score_row)
        self.rows = [row for row in sheet.rows if self.is_data_row(row)]
        self.remove_total_row()
        require_rows_within_limit(len(self.rows))
        self.headers = [format_cell(cell) for cell in self.header.cells]
        self.mapping = self.build_mapping(options.parse_mapping())
        self.numbers = self.build_number_notation(options.decimal_separator)
        dates = (format_cell(self.get_cell(row, Field.BALANCE_DATE)) for row in self.rows)
        self.dates = Notation(dates, parse_date, options.date_order)

    @property
    def invalid_row_count(self) -> int:
        return len(self.rows) - self.outcome.valid_count

    def is_data_row(self, row: SheetRow) -> bool:
        """A printed report repeats its header on each page."""
        return row.number > self.header.number and row.cells != self.header.cells

    def remove_total_row(self) -> None:
        labels = map(format_cell, self.rows[-1].cells if self.rows else [])
        if label := next(filter(TOTAL_LABEL.fullmatch, labels), None):
            problem = Problem(self.rows.pop().number, ProblemCode.TOTAL_ROW, value=label)
            self.outcome.warnings.append(problem)

    def build_mapping(self, overrides: dict[Field, int | None]) -> dict[Field, int]:
        mapping = {field: index for field, index in overrides.items() if index is not None}
        for field, index in mapping.items():
            if field not in list_fields(self.kind) or index >= len(self.headers):
                message = f"mapping={field}:{index} names no field of {self.kind} or no column"
                raise InvalidInputError(message, field="mapping")
        for field, (index, *other_indexes) in match_columns(self.kind, self.headers).items():
            if field in overrides or index in overrides.values():
                continue
            mapping[field] = index
            if other_indexes:
                code, header = ProblemCode.SEVERAL_COLUMNS, self.headers[index]
                self.outcome.warnings.append(Problem(self.header.number, code, field, header))
        return mapping

    def build_number_notation(
        self, chosen: DecimalSeparator | None
    ) -> Notation[DecimalSeparator, Decimal]:
        quantities = map(remove_meter_suffix, self.iterate_texts(QUANTITY_FIELDS))
        texts = [*self.iterate_texts(AMOUNT_FIELDS), *quantities]
        # A locale with a decimal comma separates cells otherwise, so "1,250" is grouped here.
        has_group_commas = self.delimiter == "," and any("," in text for text in texts)
        default = DecimalSeparator.POINT if has_group_commas else None
        return Notation(texts, parse_number, chosen, default)

    def check_column(self, field: Field, *alternatives: Field) -> bool:
        """Return whether one of the fields has a column. Without one, no row is valid."""
        if self.mapping.keys() & {field, *alternatives}:
            return True
        self.outcome.errors.append(Problem(self.header.number, ProblemCode.MISSING_COLUMN, field))
        return False

    def get_cell(self, row: SheetRow, field: Field) -> Cell:
        index = self.mapping.get(field)
        return "" if index is None else row.get_cell(index)

    def iterate_texts(self, fields: Iterable[Field]) -> Iterator[str]:
        """Yield the cells of `fields` that a workbook does not already hold as numbers."""
        indexes = [self.mapping[field] for field in fields if field in self.mapping]
        cells = (row.get_cell(index) for row in self.rows for index in indexes)
        return (format_cell(cell) for cell in cells if not isinstance(cell, Decimal))


def score_header(kind: ImportKind, row: SheetRow) -> tuple[int, int]:
    """Rank a row by its known headers, then by its width. One match alone may be a title."""
    texts = [format_cell(cell) for cell in row.cells]
    match_count = len(match_columns(kind, texts))
    return match_count if match_count > 1 else 0, sum(map(bool, texts))
