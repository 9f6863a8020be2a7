from datetime import date
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from app.catalogue.models import Unit
from app.core.schemas import ApiModel, DecimalString, Percent
from app.imports.models import DateOrder, DecimalSeparator, ImportField, ProblemCode

MappingEntry = Annotated[
    str, StringConstraints(pattern=rf"^({'|'.join(ImportField)}):[0-9]{{0,3}}$")
]


class FileFormat(StrEnum):
    CSV = "csv"
    XLSX = "xlsx"


class ImportOptions(ApiModel):
    dry_run: bool = Field(default=False, description="Reports the result and stores nothing.")
    mapping: list[MappingEntry] = Field(
        default=[],
        max_length=len(ImportField),
        description="`price:3` reads the price from column index 3, and `price:` from none.",
    )
    date_order: DateOrder | None = Field(default=None, description="For dates like 01/02/2026.")
    decimal_separator: DecimalSeparator | None = Field(
        default=None, description="For numbers like 1.250."
    )

    def parse_mapping(self) -> dict[ImportField, int | None]:
        entries = (entry.split(":") for entry in self.mapping)
        return {ImportField(field): int(index) if index else None for field, index in entries}


class BranchImportOptions(ImportOptions):
    branch_id: UUID = Field(description="The branch that receives the stock.")


class ImportProblem(ApiModel):
    row: int = Field(description="As a spreadsheet numbers it, from 1.")
    column: str | None = Field(description="The column's header in the file.")
    field: ImportField | None
    code: ProblemCode
    value: str
    first_row: int | None = Field(description="The earlier row that this one repeats.")


class FileColumn(ApiModel):
    header: str
    sample: str = Field(description="The column's first value.")


class FieldMatch(ApiModel):
    field: ImportField
    column_index: int | None


class RowChange(ApiModel):
    row: int
    name: str
    changed_fields: list[ImportField] = Field(description="Empty for a new record.")
    amount: DecimalString | None = Field(description="The price or opening balance.")
    qty: DecimalString | None
    unit: Unit | None
    balance_date: date | None


class NewTaxRate(ApiModel):
    name: str
    percent: Percent
    inclusive: bool


class ImportReport(ApiModel):
    """The counts cover the whole file. Each list of rows or problems holds only the first ones."""

    created_count: int
    updated_count: int
    unchanged_count: int
    invalid_row_count: int
    created: list[RowChange]
    updated: list[RowChange]
    error_count: int
    warning_count: int
    errors: list[ImportProblem]
    warnings: list[ImportProblem]
    columns: list[FileColumn]
    mapping: list[FieldMatch]
    ambiguous_date: str | None = Field(description="A value that only `dateOrder` settles.")
    ambiguous_number: str | None = Field(description="One that only `decimalSeparator` settles.")


class ProductImportReport(ImportReport):
    product_count: int
    variant_count: int
    new_tax_rates: list[NewTaxRate]


class RollImportReport(ImportReport):
    roll_count: int
    new_meters: DecimalString


class AccountImportReport(ImportReport):
    account_count: int
    opening_total: DecimalString = Field(description="The sum of the new opening balances.")
