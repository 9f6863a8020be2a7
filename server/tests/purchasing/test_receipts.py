from functools import partial

import pytest

from tests.support.client import get_error, run_concurrently
from tests.support.purchasing import (
    build_purchase,
    build_purchase_line,
    correct_receipt,
    get_payable,
    receive_goods,
    request_receipt,
)
from tests.support.statements import record_statements
from tests.support.stock import get_roll, get_stock_qty


def test_fabric_lines_become_numbered_rolls(owner_client, supplier, fabric):
    receipt = receive_goods(owner_client, supplier, [build_purchase_line(fabric, "50")] * 2)

    assert [line["rollNo"] for line in receipt["lines"]] == ["R-0001", "R-0002"]


def test_roll_takes_billed_cost_and_dye_lot(owner_client, supplier, fabric, get_cost_price):
    line = build_purchase_line(fabric, "50", "700", dyeLot="7B")

    receipt = receive_goods(owner_client, supplier, [line])

    roll = get_roll(owner_client, {"id": receipt["lines"][0]["rollId"]})
    assert (roll["remainingMeters"], roll["unitCost"], roll["dyeLot"]) == ("50.00", "700.00", "7B")
    assert get_cost_price(fabric) == "600.00"


def test_payable_sums_rounded_lines(owner_client, supplier, fabric):
    receive_goods(owner_client, supplier, [build_purchase_line(fabric, "1.15", "449.50")] * 2)

    assert get_payable(owner_client, supplier) == "1033.86"


def test_unrolled_fabric_goes_to_stock_level(owner_client, branch_id, supplier, fabric):
    receive_goods(owner_client, supplier, [build_purchase_line(fabric, "12.5", unrolled=True)])

    assert get_stock_qty(owner_client, branch_id, fabric) == "12.50"


def test_cost_price_averages_over_all_branches(
    owner_client, other_branch_id, supplier, create_piece_variant, get_cost_price
):
    variant = create_piece_variant(qty="10", costPrice="600")
    lines = [build_purchase_line(variant, "5", "900")]

    receive_goods(owner_client, supplier, lines, branchId=other_branch_id)

    assert get_cost_price(variant) == "700.00"


def test_concurrent_repeats_of_receipt_apply_once(owner_client, supplier, fabric):
    body = build_purchase(owner_client, supplier, [build_purchase_line(fabric, "50")])
    send = partial(owner_client.post, "/goods-receipts", body, idempotency_key="key")

    run_concurrently([send] * 3)

    assert len(owner_client.list_items("/rolls")) == 1
    assert get_payable(owner_client, supplier) == "30000.00"


def test_edited_receipt_with_saved_id_is_refused(owner_client, supplier, fabric):
    receipt = receive_goods(owner_client, supplier, [build_purchase_line(fabric, "50")])
    lines = [build_purchase_line(fabric, "48")]

    response = request_receipt(owner_client, supplier, lines, id=receipt["id"])

    assert get_error(response) == (409, "duplicate_record")


@pytest.mark.parametrize(
    ("qty", "cost", "expected_code"),
    [
        ("1.5", "600", "fractional_piece"),
        ("0", "600", "invalid_input"),
        ("999999", "1100", "amount_too_large"),
    ],
)
def test_receipt_rejects_invalid_line(
    owner_client, supplier, create_piece_variant, qty, cost, expected_code
):
    line = build_purchase_line(create_piece_variant(), qty, cost)

    assert get_error(request_receipt(owner_client, supplier, [line])) == (422, expected_code)


def test_receipt_rejects_existing_roll(owner_client, supplier, fabric, create_roll):
    line = build_purchase_line(fabric, "50", rollId=create_roll(variant=fabric)["id"])

    assert get_error(request_receipt(owner_client, supplier, [line])) == (422, "invalid_input")


def test_manager_cannot_receive_in_other_branch(manager_client, other_branch_id, supplier, fabric):
    lines = [build_purchase_line(fabric, "50")]

    response = request_receipt(manager_client, supplier, lines, branchId=other_branch_id)

    assert get_error(response) == (403, "not_allowed")


@pytest.mark.parametrize(
    ("cost", "expected_status"), [("299.99", 409), ("300", 201), ("1200", 201), ("1200.01", 409)]
)
def test_cost_beyond_half_or_double_needs_confirmation(
    owner_client, supplier, fabric, cost, expected_status
):
    response = request_receipt(owner_client, supplier, [build_purchase_line(fabric, "50", cost)])

    assert response.status_code == expected_status


def test_unusual_cost_names_last_billed_cost_once(owner_client, supplier, fabric):
    receive_goods(owner_client, supplier, [build_purchase_line(fabric, "50", "1100")])

    response = request_receipt(
        owner_client, supplier, [build_purchase_line(fabric, "50", "500")] * 3
    )

    assert response.json()["unusualCosts"] == [
        {"itemName": "Lawn", "cost": "500.00", "lastCost": "1100.00"}
    ]


def test_last_cost_ignores_corrected_receipt(owner_client, supplier, fabric):
    receive_goods(owner_client, supplier, [build_purchase_line(fabric, "50", "700")])
    mistake = receive_goods(owner_client, supplier, [build_purchase_line(fabric, "50", "900")])

    correct_receipt(owner_client, mistake, None)

    assert owner_client.get(f"/variants/{fabric['id']}/last-cost") == {"cost": "700.00"}


def test_statement_count_does_not_grow_with_lines(app, owner_client, supplier, create_product):
    def count_statements(product_count):
        products = [create_product(unit=unit) for unit in ["meter", "piece"] * product_count]
        lines = [build_purchase_line(product["variants"][0], "5", "700") for product in products]
        with record_statements(app) as statements:
            receive_goods(owner_client, supplier, lines * product_count)
        return len(statements)

    assert count_statements(product_count=5) == count_statements(product_count=1)
