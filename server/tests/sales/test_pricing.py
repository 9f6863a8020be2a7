from decimal import Decimal

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from pydantic import TypeAdapter
from pydantic.alias_generators import to_snake

from app.core.money import CENT, round_amount
from app.sales.cuts import is_valid_cut
from app.sales.errors import DiscountTooLargeError
from app.sales.pricing import PricingLine, SlipDiscount, compute_discount_cap, price_slip
from tests.support.data import load_test_data

VECTORS = load_test_data("pricing_vectors.json")
DETERMINISTIC_SETTINGS = settings(derandomize=True, deadline=None)

fractions = st.decimals(0, 1, places=3)
pricing_lines = st.lists(
    st.builds(
        PricingLine,
        qty=st.decimals("0.1", 200, places=2),
        unit_price=st.decimals(0, 20000, places=2),
        discount_percent=st.decimals(0, 100, places=3),
        tax_percent=st.decimals(0, 30, places=3),
        tax_inclusive=st.booleans(),
    ),
    min_size=1,
    max_size=6,
)


def parse_fields(data_class, fields):
    return TypeAdapter(data_class).validate_python({to_snake(key): fields[key] for key in fields})


@pytest.mark.parametrize("vector", VECTORS, ids=lambda vector: vector["name"])
def test_price_slip_matches_vector(vector):
    lines = [parse_fields(PricingLine, line) for line in vector["lines"]]

    priced = price_slip(lines, parse_fields(SlipDiscount, vector.get("slipDiscount", {})))

    assert vector["expected"] == {
        "subtotal": str(priced.subtotal),
        "discountTotal": str(priced.discount_total),
        "taxTotal": str(priced.tax_total),
        "total": str(priced.total),
        "lineTotals": [str(line.line_total) for line in priced.lines],
    }


def test_price_slip_rejects_discount_above_line_amount():
    line = PricingLine(qty=Decimal(1), unit_price=Decimal(100), discount=Decimal("100.01"))

    with pytest.raises(DiscountTooLargeError):
        price_slip([line], SlipDiscount())


@DETERMINISTIC_SETTINGS
@given(pricing_lines, fractions)
def test_allocated_discounts_sum_to_slip_discount(lines, fraction):
    undiscounted = price_slip(lines, SlipDiscount())
    discount = round_amount((undiscounted.subtotal - undiscounted.discount_total) * fraction)

    priced = price_slip(lines, SlipDiscount(discount=discount))

    assert sum(line.allocated_discount for line in priced.lines) == discount


@DETERMINISTIC_SETTINGS
@given(pricing_lines, fractions)
def test_slip_discount_never_makes_line_negative(lines, fraction):
    priced = price_slip(lines, SlipDiscount(discount_percent=fraction * 100))

    assert min(line.line_total for line in priced.lines) >= 0


@DETERMINISTIC_SETTINGS
@given(pricing_lines, fractions)
def test_target_total_is_reached_or_missed_by_rounding_only(lines, fraction):
    target_total = round_amount(price_slip(lines, SlipDiscount()).total * fraction)

    priced = price_slip(lines, SlipDiscount(target_total=target_total))

    assert target_total - CENT * len(lines) <= priced.total <= target_total


@DETERMINISTIC_SETTINGS
@given(st.integers(0, 100_000))
def test_cut_is_valid_from_10_centimeters_in_steps_of_5(centimeters):
    assert is_valid_cut(centimeters * CENT) == (centimeters >= 10 and centimeters % 5 == 0)


def test_discount_cap_allows_per_line_rounding():
    line_amounts = [Decimal("10.05"), Decimal("10.05")]

    assert compute_discount_cap(line_amounts, Decimal(10)) == Decimal("2.02")
