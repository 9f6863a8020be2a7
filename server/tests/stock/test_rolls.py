from tests.support.client import get_error, get_field_error
from tests.support.stock import get_stock_qty


def request_roll(client, branch_id, variant_id, **fields):
    body = {"branchId": branch_id, "variantId": variant_id, "initialMeters": "10", **fields}
    return client.request("POST", "/rolls", body)


def test_generated_roll_number_skips_typed_one(create_roll):
    create_roll(rollNo="R-0001")

    assert create_roll()["rollNo"] == "R-0002"


def test_used_roll_number_is_refused(owner_client, branch_id, create_roll):
    roll = create_roll()

    response = request_roll(owner_client, branch_id, roll["variantId"], rollNo=roll["rollNo"])

    assert get_error(response) == (409, "roll_number_taken")


def test_used_barcode_is_refused_with_its_field(owner_client, branch_id, create_roll):
    roll = create_roll()

    response = request_roll(owner_client, branch_id, roll["variantId"], barcode=roll["barcode"])

    assert get_field_error(response) == (409, "barcode")


def test_roll_cost_defaults_to_product_cost(create_product, create_roll):
    variant = create_product(costPrice="520.25")["variants"][0]

    assert create_roll(variant=variant)["unitCost"] == "520.25"


def test_piece_product_has_no_rolls(owner_client, branch_id, create_piece_variant):
    response = request_roll(owner_client, branch_id, create_piece_variant()["id"])

    assert get_error(response) == (422, "not_fabric")


def test_roll_meters_are_not_counted_in_stock_level(owner_client, branch_id, create_roll):
    variant = {"id": create_roll()["variantId"]}

    assert get_stock_qty(owner_client, branch_id, variant) == "0.00"


def test_list_rolls_finds_upc_barcode_by_13_digit_form(owner_client, create_roll):
    roll = create_roll(barcode="075678164125")
    create_roll()

    assert owner_client.list_items("/rolls", code="0075678164125") == [roll]
