"""Files as people and spreadsheets save them."""

from datetime import date

import pytest

from tests.support.client import get_error
from tests.support.imports import (
    build_workbook,
    import_file,
    request_import,
    save_workbook,
    summarize_problems,
)

CLEAN = "Name,Balance,Date\nCafé Noor,1234.50,2026-03-25\nHina,70,2026-01-02\n"
EXPECTED = [("Café Noor", "1234.50", "2026-03-25"), ("Hina", "70.00", "2026-01-02")]
VARIATIONS = {
    "clean": CLEAN,
    "byte-order mark": CLEAN.encode("utf-8-sig"),
    "Windows code page": CLEAN.replace("\n", "\r\n").encode("cp1252"),
    "Unicode text": CLEAN.replace(",", "\t").encode("utf-16"),
    "decimal comma": CLEAN.replace(",", ";").replace("1234.50", "1.234,50"),
    "separator line": "sep=;\n" + CLEAN.replace(",", ";"),
    "currency": CLEAN.replace("1234.50", '"Rs 1,234.50"'),
    "header spelling": CLEAN.replace("Name,Balance", " NAME ,balance (Rs)"),
    "title": f"Customer\nPrinted on,1 May 2026,by,Noor\n\n{CLEAN}",
    "empty rows": CLEAN.replace("\n", "\n,,\n \n"),
    "total row": f"{CLEAN}Total,1304.50,",
    "day first": CLEAN.replace("2026-03-25", "25/03/2026").replace("2026-01-02", "02/01/2026"),
    "month first": CLEAN.replace("2026-03-25", "3/25/2026").replace("2026-01-02", "1/2/2026"),
}


@pytest.fixture
def preview_customers(owner_client):
    def preview(content, **params):
        return import_file(owner_client, "customers", content, dryRun=True, **params)

    return preview


def list_created(report):
    return [(row["name"], row["amount"], row["balanceDate"]) for row in report["created"]]


@pytest.mark.parametrize("content", VARIATIONS.values(), ids=VARIATIONS)
def test_variation_reads_like_the_clean_file(preview_customers, content):
    report = preview_customers(content)

    assert (list_created(report), report["errors"]) == (EXPECTED, [])


@pytest.mark.parametrize(
    ("name", "encoding"), [("سوتی کپڑا", "utf-8"), ("सूती कपड़ा", "utf-8"), ("محمد اسلم", "cp1256")]
)
def test_name_keeps_its_script(preview_customers, name, encoding):
    report = preview_customers(f"Name,Balance\n{name},5".encode(encoding))

    assert report["created"][0]["name"] == name


def test_workbook_is_read_from_the_sheet_with_the_table(preview_customers):
    workbook = build_workbook(
        [
            ["Name", "Balance", "Date"],
            ["Café Noor", 1234.4999999999998, date(2026, 3, 25)],
            ["Hina", 70, "2 Jan 2026"],
        ]
    )
    workbook.create_sheet("Instructions", 0).append(["Fill in the next sheet"])

    report = preview_customers(save_workbook(workbook))

    assert (list_created(report), report["warnings"]) == (EXPECTED, [])


def test_workbook_number_keeps_the_zeros_of_its_format(owner_client):
    workbook = build_workbook([["Name", "Phone"], ["Hina", 3001234567]])
    workbook.active["B2"].number_format = "00000000000"

    import_file(owner_client, "customers", save_workbook(workbook))

    assert owner_client.list_items("/customers")[0]["phone"] == "03001234567"


@pytest.mark.parametrize(
    ("text", "expected_name"), [("Hina _xD83C__xDF38_", "Hina 🌸"), ("Hina _xD83C_", "Hina \ufffd")]
)
def test_workbook_surrogate_escapes_are_decoded(preview_customers, text, expected_name):
    report = preview_customers(save_workbook(build_workbook([["Name", "Phone"], [text, "042"]])))

    assert report["created"][0]["name"] == expected_name


def test_workbook_barcode_that_lost_digits_is_an_error(owner_client):
    rows = [["Name", "Price", "Barcode"], ["Kurta", 1, 8964000000011], ["Shawl", 1, 4.687e11]]

    report = import_file(owner_client, "products", save_workbook(build_workbook(rows)))

    assert summarize_problems(report["errors"]) == [(3, "Barcode", "scientific_notation")]


def test_ambiguous_values_are_named(preview_customers):
    report = preview_customers("Name;Balance;Date\nHina;1.250;01/02/2026")

    assert [(error["code"], error["value"]) for error in report["errors"]] == [
        ("ambiguous_number", "1.250"),
        ("ambiguous_date", "01/02/2026"),
    ]
    assert (report["ambiguousNumber"], report["ambiguousDate"]) == ("1.250", "01/02/2026")


def test_options_resolve_ambiguous_values(preview_customers):
    content = "Name;Balance;Date\nHina;1.250;01/02/2026"

    report = preview_customers(content, decimalSeparator="comma", dateOrder="day_first")

    assert list_created(report) == [("Hina", "1250.00", "2026-02-01")]


def test_comma_groups_digits_in_a_comma_separated_file(preview_customers):
    assert preview_customers('Name,Balance\nHina,"1,250"')["openingTotal"] == "1250.00"


def test_extra_decimals_are_rounded_with_a_warning(preview_customers):
    report = preview_customers("Name,Balance\nHina,0.125")

    assert report["openingTotal"] == "0.13"
    assert summarize_problems(report["warnings"]) == [(2, "Balance", "rounded")]


def test_unknown_headers_are_offered_for_mapping(preview_customers):
    report = preview_customers("Gahak,Baqaya\nHina,70")

    assert summarize_problems(report["errors"]) == [(1, None, "missing_column")]
    assert report["columns"] == [
        {"header": "Gahak", "sample": "Hina"},
        {"header": "Baqaya", "sample": "70"},
    ]


def test_mapping_overrides_the_matching(preview_customers):
    mapping = ["account_name:0", "balance:1", "phone:"]

    report = preview_customers("Gahak,Limit,Phone\nHina,70,4.6E+11", mapping=mapping)

    assert (report["openingTotal"], report["errors"]) == ("70.00", [])
    assert {"field": "credit_limit", "columnIndex": None} in report["mapping"]


@pytest.mark.parametrize("entry", ["balance:9", "price:1", "balance"])
def test_invalid_mapping_is_refused(owner_client, entry):
    response = request_import(owner_client, "customers", CLEAN, mapping=[entry])

    assert get_error(response) == (422, "invalid_input")
