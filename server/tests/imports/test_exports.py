import csv
from io import BytesIO, StringIO

import pytest
from openpyxl import load_workbook

from app.imports.models import ImportKind
from tests.support.catalogue import create_tax_rate
from tests.support.imports import download_file, import_file

FORMATS = ["csv", "xlsx"]


@pytest.fixture
def stocked_shop(owner_client, branch_id, create_product, create_piece_variant, create_roll):
    tax_rate = create_tax_rate(owner_client, percent="17")
    variants = [{"color": "سرخ", "barcode": "0012"}, {"color": "'=A1", "barcode": "91\x1d112"}]
    fabric = create_product(name="=1+1", brand="@Noor", taxRateId=tax_rate["id"], variants=variants)
    create_roll("17.25", variant=fabric["variants"][0], dyeLot="-4")
    kurta = create_piece_variant()
    owner_client.put(
        "/branch-prices", {"branchId": branch_id, "variantId": kurta["id"], "price": "1250.50"}
    )
    opening = {"openingBalance": "1250", "openingBalanceDate": "2026-02-01"}
    owner_client.post("/customers", {"name": "Ali", "phone": "+92 300 1234567", **opening})
    owner_client.post("/customers", {"name": "Hina", "openingBalance": "-20"})
    owner_client.post("/suppliers", {"name": "Mills", "note": 'a,\n"b"', "openingPayable": "80"})


def export_files(client, **params):
    return {kind: download_file(client, f"/imports/{kind}/export", **params) for kind in ImportKind}


@pytest.mark.parametrize("file_format", FORMATS)
def test_export_imports_back_unchanged(owner_client, stocked_shop, file_format):
    files = export_files(owner_client, format=file_format)

    reports = [import_file(owner_client, kind, content) for kind, content in files.items()]

    assert [report["unchangedCount"] for report in reports] == [3, 1, 2, 1]
    assert all(report["errors"] == report["warnings"] == [] for report in reports)


@pytest.mark.parametrize("file_format", FORMATS)
def test_export_recreates_the_records_in_another_business(
    owner_client, other_business_client, stocked_shop, file_format
):
    for kind, content in export_files(owner_client, format=file_format).items():
        import_file(other_business_client, kind, content)

    assert export_files(other_business_client) == export_files(owner_client)


def test_csv_export_marks_a_formula_as_text(owner_client, stocked_shop):
    content = download_file(owner_client, "/imports/products/export")

    rows = csv.DictReader(StringIO(content.decode("utf-8-sig")))
    assert ("'=1+1", "'@Noor") in [(row["Product"], row["Brand"]) for row in rows]


def test_workbook_export_stores_a_formula_as_text(owner_client, stocked_shop):
    content = download_file(owner_client, "/imports/rolls/export", format="xlsx")

    cell = load_workbook(BytesIO(content)).active["A2"]
    assert (cell.value, cell.data_type) == ("=1+1", "s")


def test_workbook_export_keeps_text_that_resembles_an_escape(owner_client, other_business_client):
    owner_client.post("/customers", {"name": "Shop_x2024_A"})
    content = download_file(owner_client, "/imports/customers/export", format="xlsx")

    report = import_file(other_business_client, "customers", content)

    assert report["created"][0]["name"] == "Shop_x2024_A"


@pytest.mark.parametrize("file_format", FORMATS)
def test_templates_import_without_problems(owner_client, file_format):
    templates = {
        kind: download_file(owner_client, f"/imports/{kind}/template", format=file_format)
        for kind in ImportKind
    }

    reports = [import_file(owner_client, kind, content) for kind, content in templates.items()]

    assert [report["createdCount"] for report in reports] == [3, 2, 1, 1]
    assert all(report["errors"] == report["warnings"] == [] for report in reports)
