"""Reads the rows of a product file. Each is one variant."""

from collections.abc import Hashable
from dataclasses import dataclass
from decimal import Decimal
from functools import cached_property

from app.catalogue.barcodes import normalize_barcode
from app.catalogue.models import Unit
from app.core.money import ZERO
from app.core.schemas import MAX_NAME_LENGTH
from app.imports.cells import build_key
from app.imports.columns import OPTION_FIELDS
from app.imports.matching import RecordKey
from app.imports.models import ImportField as Field
from app.imports.models import ProblemCode
from app.imports.rows import Row, iterate_rows
from app.imports.tables import Table
from app.imports.taxes import Tax, find_tax_columns, read_tax

# Y and N answer Loyverse's "Sold by weight", its only way to sell a fraction.
UNITS = {
    **dict.fromkeys(["m", "mtr", "meter", "metre", "میٹر", "मीटर", "y"], Unit.METER),
    **dict.fromkeys(["pc", "piece", "no", "number", "each", "ea", "unit", "n"], Unit.PIECE),
    **dict.fromkeys(["item", "set", "suit", "pair", "pack", "box", "عدد", "पीस"], Unit.PIECE),
}
# Any other option, such as a style, becomes part of the size.
FIELDS_BY_OPTION_NAME = {
    **dict.fromkeys(["color", "colour", "shade"], Field.COLOR),
    **dict.fromkeys(["fabric", "fabric type", "material"], Field.FABRIC_TYPE),
}
# What Shopify and Square call the only variant of a product.
DEFAULT_OPTION_VALUE = "default title"
DEFAULT_VARIATION = "regular"
VARIANT_FIELDS = [
    Field.NAME,
    Field.COLOR,
    Field.SIZE,
    Field.OPTION1_VALUE,
    Field.BARCODE,
    Field.PRICE,
    Field.STOCK,
]

# By handle and column, since only a handle's first row names its options.
OptionNames = dict[tuple[str, Field], str]


@dataclass
class ProductRow:
    source: Row
    handle: str
    name: str
    fabric_type: str
    brand: str
    unit: Unit | None
    color: str
    size: str
    barcode: str
    price: Decimal | None
    branch_price: Decimal | None
    cost: Decimal | None
    stock: Decimal | None
    low_stock: Decimal | None
    tax: Tax | None
    archived: bool | None

    @cached_property
    def product_key(self) -> RecordKey:
        return build_key(self.name), build_key(self.brand), build_key(self.fabric_type)


def read_product_rows(table: Table) -> list[ProductRow]:
    """Return the rows that are valid whatever the catalogue holds."""
    if not table.check_column(Field.NAME):
        return []
    tax_columns = find_tax_columns(table.headers)
    option_names: OptionNames = {}
    first_rows: dict[str, ProductRow] = {}
    barcode_rows: dict[Hashable, int] = {}
    rows = []
    for source in iterate_rows(table):
        if is_continuation_row(source):
            continue
        row = read_product_row(source, tax_columns, option_names)
        if row.handle:
            inherit_product_fields(row, first_rows.setdefault(row.handle, row))
        if not row.name:
            source.check_not_blank(Field.NAME)
        barcode = normalize_barcode(row.barcode)
        source.check_unique(barcode_rows, barcode, ProblemCode.DUPLICATE_BARCODE, Field.BARCODE)
        if source.is_valid:
            rows.append(row)
    return rows


def is_continuation_row(source: Row) -> bool:
    """Shopify adds a row for each further image, and Loyverse for each part of a bundle."""
    has_handles = Field.HANDLE in source.table.mapping
    return has_handles and not any(map(source.get_raw_text, VARIANT_FIELDS))


def inherit_product_fields(row: ProductRow, first_row: ProductRow) -> None:
    """Only the first row of a handle describes its product."""
    row.name = row.name or first_row.name
    row.brand = row.brand or first_row.brand
    row.fabric_type = row.fabric_type or first_row.fabric_type
    row.unit = row.unit or first_row.unit
    row.tax = row.tax or first_row.tax


def read_product_row(
    source: Row, tax_columns: dict[int, Tax], option_names: OptionNames
) -> ProductRow:
    options = read_options(source, option_names)
    return ProductRow(
        source=source,
        handle=source.get_raw_text(Field.HANDLE),
        name=source.read_line(Field.NAME),
        fabric_type=options.get(Field.FABRIC_TYPE) or source.read_line(Field.FABRIC_TYPE),
        brand=source.read_line(Field.BRAND),
        unit=read_unit(source),
        color=options.get(Field.COLOR) or source.read_line(Field.COLOR),
        size=source.read_line(Field.SIZE) or options.get(Field.SIZE, ""),
        barcode=source.read_code(Field.BARCODE),
        price=source.read_number(Field.PRICE),
        branch_price=source.read_number(Field.BRANCH_PRICE),
        cost=source.read_number(Field.COST),
        stock=read_stock(source),
        low_stock=source.read_number(Field.LOW_STOCK),
        tax=read_tax(source, tax_columns),
        archived=source.read_boolean(Field.ARCHIVED),
    )


def read_options(source: Row, option_names: OptionNames) -> dict[Field, str]:
    """Sort the row's named options into colour, fabric type and size."""
    handle = source.get_raw_text(Field.HANDLE)
    options: dict[Field, str] = {}
    for name_field, value_field in OPTION_FIELDS:
        value = source.read_line(value_field)
        if value and value.casefold() != DEFAULT_OPTION_VALUE:
            name = source.read_line(name_field).casefold()
            name = option_names.setdefault((handle, name_field), name) if handle else name
            field = FIELDS_BY_OPTION_NAME.get(name, Field.SIZE)
            options[field] = f"{options[field]} / {value}" if field in options else value
            if len(options[field]) > MAX_NAME_LENGTH:
                source.add_error(ProblemCode.TEXT_TOO_LONG, value_field)
    variation = source.read_line(Field.VARIATION)
    if not options and variation.casefold() != DEFAULT_VARIATION:
        options[Field.SIZE] = variation
    return options


def read_unit(source: Row) -> Unit | None:
    text = build_key(source.read_line(Field.UNIT))
    if not text:
        return None
    unit = UNITS.get(text.split()[0].removesuffix(".").removesuffix("s"))
    if unit is None:
        source.add_warning(ProblemCode.UNKNOWN_UNIT, Field.UNIT)
    return unit


def read_stock(source: Row) -> Decimal | None:
    stock = source.read_number(Field.STOCK, is_signed=True)
    if stock is not None and stock < 0:
        source.add_warning(ProblemCode.NEGATIVE_STOCK, Field.STOCK)
        return ZERO
    return stock
