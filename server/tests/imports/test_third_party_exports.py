"""Files in the shape of Shopify, Loyverse, Square and Vyapar exports."""

from pathlib import Path

from tests.support.imports import build_workbook, import_file, save_workbook, summarize_problems
from tests.support.stock import get_stock_qty

FIXTURE_DIRECTORY = Path(__file__).parent / "fixtures"


def import_fixture(client, file_name):
    return import_file(client, "products", (FIXTURE_DIRECTORY / file_name).read_bytes())


def test_shopify_rows_continue_their_handle(owner_client):
    report = import_fixture(owner_client, "shopify.csv")

    kurta, dupatta = owner_client.list_items("/products")
    assert (report["productCount"], report["variantCount"]) == (2, 3)
    assert report["errors"] == report["warnings"] == []
    assert (kurta["brand"], kurta["basePrice"]) == ("Noor Mills", "2499.00")
    assert [(variant["size"], variant["color"]) for variant in kurta["variants"]] == [
        ("S", "Ivory"),
        ("M", "Ivory"),
    ]
    assert kurta["variants"][0]["barcode"] == "0012345678905"
    assert dupatta["variants"][0]["size"] is None


def test_loyverse_store_and_tax_columns_are_read(owner_client, branch_id):
    report = import_fixture(owner_client, "loyverse.csv")

    lawn, shawl = owner_client.list_items("/products")
    [tax_rate] = owner_client.list_items("/tax-rates")
    variants = [*lawn["variants"], *shawl["variants"]]
    quantities = [get_stock_qty(owner_client, branch_id, variant) for variant in variants]
    assert quantities == ["12.50", "0.00", "1.00"]
    assert summarize_problems(report["warnings"]) == [(3, "In stock [Bazaar]", "negative_stock")]
    assert (lawn["unit"], lawn["taxRateId"], shawl["taxRateId"]) == ("meter", tax_rate["id"], None)
    assert tax_rate["name"] == "GST 8%"


def test_square_variations_become_sizes(owner_client, branch_id):
    report = import_fixture(owner_client, "square.csv")

    scarf, shirt = owner_client.list_items("/products")
    assert report["errors"] == report["warnings"] == []
    assert [variant["size"] for variant in shirt["variants"]] == ["Small", "Large"]
    assert scarf["variants"][0]["size"] is None
    assert scarf["variants"][0]["lowStockThreshold"] == "2.00"
    assert get_stock_qty(owner_client, branch_id, scarf["variants"][0]) == "4.00"


def test_vyapar_workbook_creates_its_inclusive_tax_rate(owner_client):
    header = ["Item name*", "Item code", "Sale price", "Purchase price", "Current stock quantity"]
    workbook = build_workbook(
        [
            [*header, "Tax Rate", "Inclusive Of Tax", "Base Unit (x)"],
            ["Khadi", "00412", 349.5, 200, 18.25, "GST@5%", "Y", "METERS"],
            ["Towel", "00413", 120, 0, -7, "GST@0%", "Y", None],
        ]
    )

    report = import_file(owner_client, "products", save_workbook(workbook))

    khadi, towel = owner_client.list_items("/products")
    assert report["newTaxRates"] == [{"name": "GST 5%", "percent": "5.000", "inclusive": True}]
    assert (khadi["unit"], khadi["basePrice"]) == ("meter", "349.50")
    assert khadi["variants"][0]["barcode"] == "00412"
    assert towel["taxRateId"] is None


def test_first_of_several_stores_is_used_with_a_warning(owner_client):
    report = import_file(owner_client, "products", "Name,Price [A],Price [B]\nShawl,10,20")

    assert report["created"][0]["amount"] == "10.00"
    assert summarize_problems(report["warnings"]) == [(1, "Price [A]", "several_columns")]
