"""Barcodes, which are unique across a business's variants and rolls."""

import re
from collections.abc import Sequence

from sqlmodel import any_, bindparam, select

from app.catalogue.errors import BarcodeTakenError
from app.catalogue.models import Variant
from app.core.context import Context
from app.core.models import TEXT_LIST
from app.counters.service import generate_unused_codes
from app.stock.models import Roll

# GS1 reserves the prefixes 20 to 29 for use inside one company.
IN_STORE_PREFIX = "20"

BARCODES = bindparam("barcodes", type_=TEXT_LIST)
SELECT_USED_BARCODES = (
    select(Variant.barcode)
    .where(Variant.barcode == any_(BARCODES))
    .union_all(select(Roll.barcode).where(Roll.barcode == any_(BARCODES)))
)


def normalize_barcode(barcode: str) -> str:
    """Return the 13-digit form of a 12-digit UPC-A code, and any other code unchanged."""
    return f"0{barcode}" if re.fullmatch(r"[0-9]{12}", barcode) else barcode


def list_barcode_forms(barcode: str) -> list[str]:
    """Return each spelling under which `barcode` may be stored."""
    normalized = normalize_barcode(barcode)
    return [normalized, normalized[1:]] if re.fullmatch(r"0[0-9]{12}", normalized) else [barcode]


def build_ean13(number: int) -> str:
    digits = f"{IN_STORE_PREFIX}{number:010d}"
    weighted_sum = sum(map(int, digits[0::2])) + 3 * sum(map(int, digits[1::2]))
    return f"{digits}{-weighted_sum % 10}"


def find_used_barcodes(context: Context, barcodes: Sequence[str]) -> set[str]:
    """Return those of `barcodes` that a variant or roll has, in either UPC-A form."""
    forms = [form for barcode in barcodes for form in list_barcode_forms(barcode)]
    stored = context.session.connection().scalars(SELECT_USED_BARCODES, {"barcodes": forms})
    used = {normalize_barcode(barcode) for barcode in stored}
    return {barcode for barcode in barcodes if normalize_barcode(barcode) in used}


def assign_barcodes(
    context: Context, requested: Sequence[str], *, fields: Sequence[str] = ()
) -> list[str]:
    """Check that `requested` barcodes are unused, and generate an EAN-13 for each blank one.

    `fields` holds the path of each barcode in the request body, which an error then names.
    """
    given = {index: barcode for index, barcode in enumerate(requested) if barcode}
    used = find_used_barcodes(context, list(given.values()))
    seen: set[str] = set()
    for index, barcode in given.items():
        if barcode in used or normalize_barcode(barcode) in seen:
            message = f"barcode={barcode} is already in use"
            field = fields[index] if fields else "barcode"
            raise BarcodeTakenError(message, barcode=barcode, field=field)
        seen.add(normalize_barcode(barcode))
    generated = generate_unused_codes(
        context,
        series="barcode",
        count=len(requested) - len(given),
        format_code=build_ean13,
        find_used=lambda candidates: seen | find_used_barcodes(context, candidates),
    )
    return [barcode or next(generated) for barcode in requested]
