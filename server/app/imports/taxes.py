"""Reads a row's tax, and finds or plans the tax rate for it."""

import re
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from app.catalogue.models import TaxRate
from app.catalogue.tax_rates import list_tax_rates
from app.core.context import Context
from app.imports.cells import build_key, format_cell
from app.imports.models import ImportField as Field
from app.imports.models import ProblemCode
from app.imports.rows import BLANK_VALUES, BOOLEANS, Row

# "17", "17.5%" or "GST@5%".
TAX_CELL = re.compile(r"([^\d@(-]*)[@( ]*(\d{1,3}(?:[.,]\d{1,3})?) ?%?\)?")
# Loyverse and Square have one yes-or-no column per tax, headed `Tax - "GST" (8%)`.
TAX_HEADER = re.compile(r'tax - "?(.{1,100}?)"? \((\d\d?(?:[.,]\d{1,3})?)%\)', re.IGNORECASE)
NO_TAX_WORDS = {"none", "exempt", "exempted", "no tax", "nil"}
# More than these means that the column holds something else, such as tax amounts.
MAX_NEW_RATE_COUNT = 20


class Tax(NamedTuple):
    name: str
    percent: Decimal
    inclusive: bool | None = None


def build_tax(match: re.Match[str]) -> Tax:
    percent = Decimal(match[2].replace(",", "."))
    return Tax(f"{match[1].strip()[:100] or 'Tax'} {percent.normalize():f}%", percent)


def find_tax_columns(headers: list[str]) -> dict[int, Tax]:
    matches = enumerate(map(TAX_HEADER.fullmatch, headers))
    return {index: build_tax(match) for index, match in matches if match}


def read_tax(row: Row, tax_columns: dict[int, Tax]) -> Tax | None:
    text = row.read_line(Field.TAX_RATE)
    if text in BLANK_VALUES:
        return read_tax_columns(row, tax_columns)
    match = TAX_CELL.fullmatch("0" if text.casefold() in NO_TAX_WORDS else text)
    if not match or (tax := build_tax(match)).percent > 100:
        row.add_error(ProblemCode.INVALID_TAX_RATE, Field.TAX_RATE)
        return None
    name = row.read_line(Field.TAX_NAME) or tax.name
    return Tax(name, tax.percent, row.read_boolean(Field.TAX_INCLUSIVE))


def read_tax_columns(row: Row, tax_columns: dict[int, Tax]) -> Tax | None:
    taxes = [
        tax
        for index, tax in tax_columns.items()
        if BOOLEANS.get(format_cell(row.source.get_cell(index)).casefold())
    ]
    if len(taxes) > 1:
        row.add_warning(ProblemCode.SEVERAL_TAXES, Field.TAX_RATE)
    return taxes[0] if taxes else None


class TaxPlan:
    def __init__(self, context: Context) -> None:
        self.business_id = context.business_id
        self.stored_rates = list_tax_rates(context)
        self.new_rates: list[TaxRate] = []

    def resolve_rate_id(self, row: Row, tax: Tax) -> UUID | None:
        """Return the id of a rate that charges `tax`, preferably of its name, or None for 0%."""
        rates = [
            rate
            for rate in (*self.stored_rates, *self.new_rates)
            if rate.percent == tax.percent and tax.inclusive in (None, rate.inclusive)
        ]
        if rates:
            same_name_rates = [
                rate for rate in rates if build_key(rate.name) == build_key(tax.name)
            ]
            return (same_name_rates or rates)[0].id
        if tax.percent == 0:
            return None
        if len(self.new_rates) == MAX_NEW_RATE_COUNT:
            row.add_error(ProblemCode.INVALID_TAX_RATE, Field.TAX_RATE)
            return None
        rate = TaxRate(
            business_id=self.business_id,
            name=tax.name,
            percent=tax.percent,
            inclusive=bool(tax.inclusive),
        )
        self.new_rates.append(rate)
        return rate.id
