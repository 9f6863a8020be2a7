"""Reads typed values from a row, and reports each cell that holds none."""

import re
from collections.abc import Hashable, Iterator
from datetime import date
from decimal import Decimal

from app.core.money import MAX_AMOUNT, MAX_QUANTITY, round_amount
from app.core.schemas import MAX_NAME_LENGTH
from app.imports.cells import clean_line, format_cell
from app.imports.models import ImportField as Field
from app.imports.models import ProblemCode
from app.imports.notation import remove_meter_suffix
from app.imports.outcomes import Problem
from app.imports.sheets import SheetRow
from app.imports.tables import QUANTITY_FIELDS, Table

FORMULA_ERROR = re.compile(r"#(N/A|REF!|VALUE!|DIV/0!|NAME\?|NUM!|NULL!|ERROR!|##+)")
SCIENTIFIC_NOTATION = re.compile(r"\d([.,]\d+E\+?|E\+)\d+", re.IGNORECASE)
# A numeric cell that lost digits: more than 15 of them, or 4.687E+11 saved again as a number.
TRUNCATED_NUMBER = re.compile(r"\d{16,}|\d{6}0{6,}")
# How a program that took a code for a number writes it.
WHOLE_FLOAT = re.compile(r"\d{6,}\.0")
BOOLEANS = {
    **dict.fromkeys(["y", "yes", "true", "1", "inclusive", "included"], True),
    **dict.fromkeys(["n", "no", "false", "0", "exclusive", "excluded"], False),
}
# Accounting formats show a dash for nothing.
BLANK_VALUES = {"", "-", "–", "—"}


class Row:
    """Each `read_` method returns "" or None for a blank cell, a missing column or an error."""

    def __init__(self, table: Table, source: SheetRow) -> None:
        self.table = table
        self.source = source
        self.number = source.number
        self.is_valid = True

    def get_raw_text(self, field: Field) -> str:
        cell = self.table.get_cell(self.source, field)
        return "" if cell == "" else format_cell(cell)

    def add_error(self, code: ProblemCode, field: Field, first_row: int | None = None) -> None:
        self.is_valid = False
        problem = Problem(self.number, code, field, self.get_raw_text(field), first_row)
        self.table.outcome.errors.append(problem)

    def add_warning(self, code: ProblemCode, field: Field) -> None:
        problem = Problem(self.number, code, field, self.get_raw_text(field))
        self.table.outcome.warnings.append(problem)

    def check_not_blank(self, field: Field) -> None:
        text = self.get_raw_text(field)
        if len(text) <= MAX_NAME_LENGTH and clean_line(text) in BLANK_VALUES:
            self.add_error(ProblemCode.MISSING_VALUE, field)

    def check_unique(
        self, first_rows: dict[Hashable, int], key: Hashable, code: ProblemCode, field: Field
    ) -> None:
        """Note this row as the first with `key`, or report that an earlier one has it."""
        first_row = first_rows.setdefault(key, self.number)
        if key and first_row != self.number:
            self.add_error(code, field, first_row)

    def read_text(self, field: Field, max_length: int = MAX_NAME_LENGTH) -> str:
        text = self.get_raw_text(field)
        if len(text) > max_length:
            self.add_error(ProblemCode.TEXT_TOO_LONG, field)
        elif text and FORMULA_ERROR.fullmatch(text):
            self.add_error(ProblemCode.FORMULA_ERROR, field)
        else:
            return text
        return ""

    def read_line(self, field: Field) -> str:
        line = clean_line(self.read_text(field)) if field in self.table.mapping else ""
        # Normalization can lengthen a text.
        if len(line) > MAX_NAME_LENGTH:
            self.add_error(ProblemCode.TEXT_TOO_LONG, field)
            return ""
        return line

    def read_code(self, field: Field) -> str:
        """Read a barcode, roll number or phone number, in which every digit counts."""
        text = self.read_text(field)
        is_number = isinstance(self.table.get_cell(self.source, field), Decimal)
        if SCIENTIFIC_NOTATION.fullmatch(text) or (is_number and TRUNCATED_NUMBER.fullmatch(text)):
            self.add_error(ProblemCode.SCIENTIFIC_NOTATION, field)
            return ""
        if WHOLE_FLOAT.fullmatch(text):
            return text.removesuffix(".0")
        return "" if text in BLANK_VALUES else text

    def read_boolean(self, field: Field) -> bool | None:
        text = self.get_raw_text(field).casefold()
        if text not in BOOLEANS and text not in BLANK_VALUES:
            self.add_error(ProblemCode.INVALID_BOOLEAN, field)
        return BOOLEANS.get(text)

    def read_number(self, field: Field, *, is_signed: bool = False) -> Decimal | None:
        """Read an amount or a quantity, rounded to 2 places."""
        number = self.read_exact_number(field) if field in self.table.mapping else None
        if number is None:
            return None
        if abs(number) > (MAX_QUANTITY if field in QUANTITY_FIELDS else MAX_AMOUNT):
            self.add_error(ProblemCode.NUMBER_TOO_LARGE, field)
            return None
        if number < 0 and not is_signed:
            self.add_error(ProblemCode.NEGATIVE_NUMBER, field)
            return None
        rounded = round_amount(number)
        if rounded != number:
            self.add_warning(ProblemCode.ROUNDED, field)
        return rounded

    def read_exact_number(self, field: Field) -> Decimal | None:
        cell = self.table.get_cell(self.source, field)
        if isinstance(cell, Decimal):
            return cell
        text = format_cell(cell)
        if text in BLANK_VALUES:
            return None
        if field in QUANTITY_FIELDS:
            text = remove_meter_suffix(text)
        number = self.table.numbers.find_value(text)
        if number is None and self.table.numbers.is_ambiguous(text):
            self.add_error(ProblemCode.AMBIGUOUS_NUMBER, field)
        elif number is None:
            self.add_error(ProblemCode.INVALID_NUMBER, field)
        return number

    def read_date(self, field: Field, *, today: date) -> date | None:
        text = self.get_raw_text(field)
        if text in BLANK_VALUES:
            return None
        value = self.table.dates.find_value(text)
        if value is None and self.table.dates.is_ambiguous(text):
            self.add_error(ProblemCode.AMBIGUOUS_DATE, field)
        elif value is None:
            self.add_error(ProblemCode.INVALID_DATE, field)
        elif value > today:
            self.add_error(ProblemCode.FUTURE_DATE, field)
        return value


def iterate_rows(table: Table) -> Iterator[Row]:
    """Leave out each CSV row that is wider than the header: an unquoted delimiter shifted it."""
    for source in table.rows:
        extra_text = " ".join(map(format_cell, source.cells[len(table.headers) :])).strip()
        if extra_text and table.delimiter:
            problem = Problem(source.number, ProblemCode.EXTRA_CELLS, value=extra_text)
            table.outcome.errors.append(problem)
        else:
            yield Row(table, source)
