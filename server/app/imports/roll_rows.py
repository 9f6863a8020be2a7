"""Reads the rows of a roll file."""

from collections.abc import Hashable
from dataclasses import dataclass
from decimal import Decimal

from app.catalogue.barcodes import normalize_barcode
from app.core.money import ZERO
from app.imports.models import ImportField as Field
from app.imports.models import ProblemCode
from app.imports.rows import Row, iterate_rows
from app.imports.tables import Table


@dataclass
class RollRow:
    source: Row
    name: str
    color: str
    size: str
    product_barcode: str
    roll_no: str
    barcode: str
    meters: Decimal
    initial_meters: Decimal
    cost: Decimal | None
    dye_lot: str


def read_roll_rows(table: Table) -> list[RollRow]:
    """Return the rows that are valid whatever the catalogue holds."""
    has_product = table.check_column(Field.NAME, Field.PRODUCT_BARCODE)
    has_meters = table.check_column(Field.METERS)
    if not (has_product and has_meters):
        return []
    number_rows: dict[Hashable, int] = {}
    barcode_rows: dict[Hashable, int] = {}
    rows = []
    for source in iterate_rows(table):
        row = read_roll_row(source)
        barcode = normalize_barcode(row.barcode)
        source.check_unique(number_rows, row.roll_no, ProblemCode.DUPLICATE_ROW, Field.ROLL_NO)
        source.check_unique(
            barcode_rows, barcode, ProblemCode.DUPLICATE_BARCODE, Field.ROLL_BARCODE
        )
        if source.is_valid:
            rows.append(row)
    return rows


def read_roll_row(source: Row) -> RollRow:
    if not source.get_raw_text(Field.PRODUCT_BARCODE):
        source.check_not_blank(Field.NAME)
    source.check_not_blank(Field.METERS)
    meters = source.read_number(Field.METERS)
    initial_meters = source.read_number(Field.INITIAL_METERS)
    if meters == 0:
        source.add_error(ProblemCode.EMPTY_ROLL, Field.METERS)
    elif meters and initial_meters and meters > initial_meters:
        source.add_error(ProblemCode.METERS_EXCEED_INITIAL, Field.METERS)
    return RollRow(
        source=source,
        name=source.read_line(Field.NAME),
        color=source.read_line(Field.COLOR),
        size=source.read_line(Field.SIZE),
        product_barcode=source.read_code(Field.PRODUCT_BARCODE),
        roll_no=source.read_code(Field.ROLL_NO),
        barcode=source.read_code(Field.ROLL_BARCODE),
        meters=meters or ZERO,
        initial_meters=initial_meters or meters or ZERO,
        cost=source.read_number(Field.COST),
        dye_lot=source.read_line(Field.DYE_LOT),
    )
