import pytest

from app.imports.product_rows import read_product_rows
from tests.support.audit_events import get_last_event
from tests.support.catalogue import create_tax_rate
from tests.support.client import get_error, run_concurrently
from tests.support.imports import get_counts, import_file, request_import, summarize_problems
from tests.support.sales import build_piece_line, create_slip, make_sale
from tests.support.stock import get_stock_qty

KURTAS = "Product,Size,Barcode,Price,Cost,Stock\nKurta,M,007123,3200,1900,12\nKurta,L,,3200,1900,8"


@pytest.fixture
def import_products(owner_client):
    return lambda content, **params: import_file(owner_client, "products", content, **params)


def test_import_creates_variants_with_barcodes_and_stock(owner_client, branch_id, import_products):
    report = import_products(KURTAS)

    [product] = owner_client.list_items("/products")
    medium, large = product["variants"]
    assert (report["productCount"], report["variantCount"]) == (1, 2)
    assert (product["basePrice"], product["costPrice"]) == ("3200.00", "1900.00")
    assert (medium["barcode"], large["barcode"]) == ("007123", "2000000000015")
    assert get_stock_qty(owner_client, branch_id, medium) == "12.00"


def test_dry_run_reports_the_import_and_stores_nothing(owner_client, import_products):
    preview = import_products(KURTAS, dryRun=True)

    assert owner_client.list_items("/products") == []
    assert preview == import_products(KURTAS)


def test_import_appends_one_audit_event(owner_client, session, import_products):
    import_products(KURTAS)

    action, payload = get_last_event(session)
    assert (action, payload["kind"], payload["createdCount"]) == ("import.completed", "products", 2)
    assert owner_client.get("/audit/verify")["valid"]


def test_second_import_after_a_sale_changes_nothing(
    owner_client, cashier_client, open_shift, branch_id, import_products
):
    import_products(KURTAS)
    variant = owner_client.list_items("/products")[0]["variants"][1]
    make_sale(cashier_client, [build_piece_line(variant, "8")])

    report = import_products(KURTAS)

    assert get_counts(report) == (0, 0, 2)
    assert summarize_problems(report["warnings"]) == [(3, "Stock", "value_kept")]
    assert get_stock_qty(owner_client, branch_id, variant) == "0.00"


def test_concurrent_imports_of_one_file_create_it_once(import_products):
    reports = run_concurrently([lambda: import_products(KURTAS)] * 2)

    assert sorted(map(get_counts, reports)) == [(0, 0, 2), (2, 0, 0)]


def test_import_keeps_tax_rate_created_while_file_is_parsed(
    monkeypatch, owner_client, import_products
):
    def create_rate_and_read_rows(table):
        create_tax_rate(owner_client, name="VAT", percent="5")
        return read_product_rows(table)

    monkeypatch.setattr("app.imports.service.read_product_rows", create_rate_and_read_rows)

    import_products("Name,Price,Tax\nKurta,3200,17")

    [branch] = owner_client.list_items("/branches")
    assert len(branch["taxRateIds"]) == 2


def test_import_into_another_branch_opens_its_stock(owner_client, other_branch_id, import_products):
    import_products(KURTAS)

    report = import_products(KURTAS, branchId=other_branch_id)

    variant = owner_client.list_items("/products")[0]["variants"][0]
    assert get_counts(report) == (0, 2, 0)
    assert get_stock_qty(owner_client, other_branch_id, variant) == "12.00"


def test_update_keeps_what_the_file_lacks(owner_client, create_product, import_products):
    tax_rate = create_tax_rate(owner_client, percent="5")
    variants = [{"color": "Mint", "lowStockThreshold": "3"}]
    product = create_product(brand="Noor", taxRateId=tax_rate["id"], variants=variants)

    report = import_products("Name,Colour,Price,Cost,Barcode\nLAWN,mint,1100,,")

    assert report["updated"][0]["changedFields"] == ["price"]
    assert owner_client.list_items("/products") == [{**product, "basePrice": "1100.00"}]


def test_equal_names_of_two_brands_stay_two_products(import_products):
    content = "Name,Brand,Price\nLawn,Noor,400\nLawn,Sitara,500"

    first_report, second_report = import_products(content), import_products(content)

    assert first_report["productCount"] == 2
    assert get_counts(second_report) == (0, 0, 2)


def test_row_without_product_fields_continues_its_product(import_products):
    content = "Name,Brand,Size,Price\nKurta,Noor,M,400\nKurta,,L,"

    first_report, second_report = import_products(content), import_products(content)

    assert (first_report["productCount"], first_report["variantCount"]) == (1, 2)
    assert get_counts(second_report) == (0, 0, 2)


def test_variant_with_another_price_sells_at_it(owner_client, import_products):
    report = import_products("Name,Size,Price,Stock\nKurta,M,3000,1\nKurta,XL,3400,1")

    variant = owner_client.list_items("/products")[0]["variants"][1]
    assert summarize_problems(report["warnings"]) == [(3, "Price", "variant_price")]
    assert create_slip(owner_client, [build_piece_line(variant)])["total"] == "3400.00"


def test_added_variant_never_reprices_its_product(owner_client, import_products):
    import_products(KURTAS)

    for _ in range(2):
        import_products("Name,Size,Price\nKurta,XL,3600")

    assert owner_client.list_items("/products")[0]["basePrice"] == "3200.00"


@pytest.mark.parametrize(
    ("row", "column", "code"),
    [
        ("Shawl,4.687E+11,10,1,", "Barcode", "scientific_notation"),
        ("Shawl,0075678164125,10,1,", "Barcode", "duplicate_barcode"),
        (",,10,1,", "Name", "missing_value"),
        ("Shawl,,,1,", "Price", "missing_value"),
        (f"{'x' * 201},,10,1,", "Name", "text_too_long"),
        # Normalization splits U+0958 into two characters.
        ("\u0958" * 101 + ",,10,1,", "Name", "text_too_long"),
        ("#REF!,,10,1,", "Name", "formula_error"),
        ("Shawl,,NaN,1,", "Price", "invalid_number"),
        ("Shawl,,-10,1,", "Price", "negative_number"),
        ("Shawl,,1000000000,1,", "Price", "number_too_large"),
        ("Shawl,,10,1.5,", "Stock", "fractional_piece"),
        ("Shawl,,10,1,150%", "Tax", "invalid_tax_rate"),
        ("kurta,,10,1,", "Name", "duplicate_row"),
        ("Shawl,,1,250,1,5%", None, "extra_cells"),
    ],
)
def test_invalid_row_is_reported_and_the_others_import(import_products, row, column, code):
    report = import_products(f"Name,Barcode,Price,Stock,Tax\nKurta,075678164125,10,1,\n{row}")

    assert summarize_problems(report["errors"]) == [(3, column, code)]
    assert (report["productCount"], report["variantCount"], report["invalidRowCount"]) == (1, 1, 1)


def test_barcode_of_another_product_or_a_roll_is_an_error(
    create_product, create_roll, import_products
):
    variant = create_product()["variants"][0]
    roll = create_roll(variant=variant)

    report = import_products(
        f"Name,Barcode,Price\nShawl,{variant['barcode']},1\nLawn,{roll['barcode']},1"
    )

    assert [error["code"] for error in report["errors"]] == ["barcode_taken", "barcode_taken"]


def test_unit_is_read_in_any_spelling(import_products):
    units = ["Mtrs.", "ｍｅｔｅｒ", "میٹر", "PCS", "kg"]
    rows = [f"Item {index},1,{unit}" for index, unit in enumerate(units)]

    report = import_products("\n".join(["Name,Price,Unit", *rows]))

    assert [row["unit"] for row in report["created"]] == ["meter"] * 3 + ["piece"] * 2
    assert summarize_problems(report["warnings"]) == [(6, "Unit", "unknown_unit")]


def test_thousands_of_rows_are_counted_and_the_first_listed(owner_client, import_products):
    rows = [f"Item-{index},100,{index % 10}" for index in range(2000)]

    report = import_products("\n".join(["Name,Price,Stock", *rows]))

    assert (report["createdCount"], len(report["created"])) == (2000, 200)
    assert len(owner_client.list_items("/products", search="Item-1999")) == 1


def test_unit_of_a_stored_product_cannot_change(create_product, import_products):
    create_product()

    report = import_products("Name,Unit\nLawn,pcs")

    assert summarize_problems(report["errors"]) == [(2, "Unit", "unit_mismatch")]


def test_only_the_owner_imports_and_exports(manager_client):
    responses = [
        request_import(manager_client, "products", KURTAS),
        manager_client.request("GET", "/imports/customers/export"),
    ]

    assert [get_error(response) for response in responses] == [(403, "not_allowed")] * 2


def test_branch_of_another_business_is_not_found(other_business_client, branch_id):
    response = request_import(other_business_client, "products", KURTAS, branchId=branch_id)

    assert get_error(response) == (404, "not_found")
