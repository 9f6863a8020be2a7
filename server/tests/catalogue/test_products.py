from app.catalogue.barcodes import build_ean13
from tests.support.catalogue import create_tax_rate
from tests.support.client import get_error


def request_product(client, *barcodes):
    body = {"name": "Silk", "unit": "meter", "costPrice": "1", "basePrice": "2"}
    variants = [{"barcode": barcode} for barcode in barcodes]
    return client.request("POST", "/products", {**body, "variants": variants})


def list_names(client, **params):
    return [product["name"] for product in client.list_items("/products", **params)]


def test_catalogue_starts_empty(owner_client):
    assert owner_client.get("/products") == {"items": [], "nextCursor": None}


def test_blank_barcode_becomes_ean13(create_product):
    assert create_product(variants=[{"barcode": None}])["variants"][0]["barcode"] == "2000000000015"


def test_generated_barcode_skips_typed_one(create_product):
    create_product(variants=[{"barcode": build_ean13(1)}])

    assert create_product()["variants"][0]["barcode"] == build_ean13(2)


def test_upc_barcode_collides_with_its_13_digit_form(owner_client):
    request_product(owner_client, "075678164125")

    assert get_error(request_product(owner_client, "0075678164125")) == (409, "barcode_taken")


def test_barcode_repeated_in_request_is_refused(owner_client):
    assert get_error(request_product(owner_client, "A1", "A1")) == (409, "barcode_taken")


def test_barcode_of_roll_is_refused(owner_client, create_roll):
    response = request_product(owner_client, create_roll()["barcode"])

    assert get_error(response) == (409, "barcode_taken")


def test_refusal_names_new_variant_with_taken_barcode(owner_client, create_roll):
    response = request_product(owner_client, "", create_roll()["barcode"])

    assert response.json()["field"] == "variants.1.barcode"


def test_refusal_names_edited_variant_with_taken_barcode(owner_client, create_product):
    product = create_product(variants=[{"barcode": "A1"}, {"barcode": "A2"}, {"barcode": "A3"}])
    variants = product["variants"]
    variants[1]["barcode"] = "A3"

    response = owner_client.request("PATCH", f"/products/{product['id']}", {"variants": variants})

    assert response.json()["field"] == "variants.1.barcode"


def test_product_holds_no_cost_for_salesperson(salesperson_client, create_product):
    assert "costPrice" not in salesperson_client.get(f"/products/{create_product()['id']}")


def test_manager_cannot_create_product(manager_client):
    assert get_error(request_product(manager_client, "A1")) == (403, "not_allowed")


def test_archived_product_moves_to_archived_list(owner_client, create_product):
    owner_client.patch(f"/products/{create_product(name='Lawn')['id']}", {"archived": True})

    assert (list_names(owner_client), list_names(owner_client, archived=True)) == ([], ["Lawn"])


def test_search_matches_name_and_colour_together(owner_client, create_product):
    create_product(name="Raw silk", variants=[{"color": "Maroon"}])
    create_product(name="Pure silk", variants=[{"color": "Teal"}])

    assert list_names(owner_client, search="maroon SILK") == ["Raw silk"]


def test_search_treats_percent_sign_as_text(owner_client, create_product):
    create_product(name="100% cotton")
    create_product(name="100 count cotton")

    assert list_names(owner_client, search="100%") == ["100% cotton"]


def test_cursor_continues_product_list(owner_client, create_product):
    for name in ("C", "A", "B"):
        create_product(name=name)

    cursor = owner_client.get("/products", limit=2)["nextCursor"]

    assert list_names(owner_client, cursor=cursor) == ["C"]


def test_update_product_changes_and_adds_variants(owner_client, create_product):
    product = create_product(variants=[{"color": "Red"}])
    variants = [{"id": product["variants"][0]["id"], "color": "Rust"}, {"color": "Teal"}]

    updated = owner_client.patch(f"/products/{product['id']}", {"variants": variants})

    assert [variant["color"] for variant in updated["variants"]] == ["Rust", "Teal"]


def test_null_tax_rate_removes_tax(owner_client, create_product):
    rate = create_tax_rate(owner_client, percent="18")
    product = create_product(taxRateId=rate["id"])

    updated = owner_client.patch(f"/products/{product['id']}", {"taxRateId": None})

    assert updated["taxRateId"] is None


def test_null_branch_price_restores_base_price(manager_client, branch_id, create_product):
    key = {"branchId": branch_id, "variantId": create_product()["variants"][0]["id"]}
    manager_client.put("/branch-prices", {**key, "price": "1200"})

    product = manager_client.put("/branch-prices", {**key, "price": None})

    assert product["variants"][0]["branchPrices"] == []
