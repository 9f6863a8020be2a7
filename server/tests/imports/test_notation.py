from datetime import date
from decimal import Decimal

import pytest

from app.imports.notation import Notation, parse_date, parse_number


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("1,25,000", "125000"),
        ("1,234.50", "1234.5"),
        ("1.234,50", "1234.5"),
        ("1\u00a0234,5", "1234.5"),
        ("3,5", "3.5"),
        ("0.125", "0.125"),
        (".5", "0.5"),
        ("Rs. 450/-", "450"),
        ("Rs.450", "450"),
        ("₹1,250.00", "1250"),
        ("450 PKR", "450"),
        ("-Rs 20", "-20"),
        ("−20", "-20"),
        ("(20.50)", "-20.5"),
        ("20-", "-20"),
        ("۱۲۵۰", "1250"),
        ("१२.५", "12.5"),
        ("1.25E+04", "12500"),
    ],
)
def test_number_has_one_value(text, expected):
    assert set(parse_number(text).values()) == {Decimal(expected)}


@pytest.mark.parametrize("text", ["Rs", ".", "inf", "ca. 5", "1,2,3", "5 5", "5m", "10%", "1e999"])
def test_text_that_is_no_number_has_no_value(text):
    assert parse_number(text) == {}


@pytest.mark.parametrize(
    "text",
    [
        "2026-03-25",
        "2026/3/25",
        "2026-03-25T10:00:00",
        "25/03/2026",
        "3/25/26 9:30 AM",
        "25.03.2026",
        "25 Mar 2026",
        "25-Mar-26",
        "March 25th, 2026",
        "46106",
        "۲۵/۰۳/۲۰۲۶",
    ],
)
def test_date_has_one_value(text):
    assert set(parse_date(text).values()) == {date(2026, 3, 25)}


@pytest.mark.parametrize("text", ["31/02/2026", "March 2026", "yesterday", "2026", "1/1/1900"])
def test_text_that_is_no_date_has_no_value(text):
    assert parse_date(text) == {}


@pytest.mark.parametrize(
    ("other_texts", "expected"),
    [
        (["25.00"], Decimal(1)),
        (["25,00"], Decimal(1000)),
        (["25"], None),
        (["25.00", "25,00"], None),
    ],
)
def test_ambiguous_text_follows_what_the_other_texts_prove(other_texts, expected):
    notation = Notation(["1.000", *other_texts], parse_number, chosen=None)

    assert notation.find_value("1.000") == expected
