import pytest

from tests.support.catalogue import create_tax_rate
from tests.support.client import get_error, run_concurrently
from tests.support.sales import (
    build_cut_line,
    build_piece_line,
    build_slip,
    create_slip,
    make_sale,
    request_slip,
    settle_slip,
)


def test_create_slip_ignores_client_price(cashier_client, create_roll):
    slip = create_slip(cashier_client, [build_cut_line(create_roll(), "3.5", unitPrice="1")])

    assert slip["total"] == "3500.00"


def test_create_slip_uses_branch_price(owner_client, branch_id, create_roll):
    roll = create_roll()
    price = {"branchId": branch_id, "variantId": roll["variantId"], "price": "1200"}
    owner_client.put("/branch-prices", price)

    slip = create_slip(owner_client, [build_cut_line(roll, "1")])

    assert slip["total"] == "1200.00"


def test_create_slip_adds_exclusive_tax(owner_client, create_piece_variant):
    rate = create_tax_rate(owner_client, name="VAT", percent="5", inclusive=False)

    slip = create_slip(owner_client, [build_piece_line(create_piece_variant(taxRateId=rate["id"]))])

    assert (slip["taxTotal"], slip["total"]) == ("50.00", "1050.00")


def test_slip_numbers_count_per_branch(owner_client, other_branch_id, create_roll):
    roll = create_roll()
    other_roll = create_roll(branchId=other_branch_id)

    slips = [
        create_slip(owner_client, [build_cut_line(roll, "1")]),
        create_slip(owner_client, [build_cut_line(other_roll, "1")], branchId=other_branch_id),
        create_slip(owner_client, [build_cut_line(roll, "1")]),
    ]

    assert [slip["number"] for slip in slips] == [1, 1, 2]


def test_slip_sent_twice_is_stored_once(salesperson_client, create_roll):
    body = build_slip(salesperson_client, [build_cut_line(create_roll(), "1")])

    salesperson_client.post("/slips", body)
    salesperson_client.post("/slips", body)

    assert len(salesperson_client.list_items("/slips")) == 1


def test_slip_sent_again_after_its_stock_sold_out_is_returned(
    cashier_client, open_shift, create_roll
):
    body = build_slip(cashier_client, [build_cut_line(create_roll("3"), "3")])
    settle_slip(cashier_client, cashier_client.post("/slips", body))

    assert cashier_client.post("/slips", body)["status"] == "settled"


def test_concurrent_slips_get_distinct_numbers(cashier_client, create_roll):
    roll = create_roll()

    slips = run_concurrently([lambda: create_slip(cashier_client, [build_cut_line(roll, "1")])] * 6)

    assert sorted(slip["number"] for slip in slips) == [1, 2, 3, 4, 5, 6]


def test_create_slip_rejects_known_id_with_other_lines(cashier_client, create_roll):
    roll = create_roll()
    slip = create_slip(cashier_client, [build_cut_line(roll, "1")])

    response = request_slip(cashier_client, [build_cut_line(roll, "2")], id=slip["id"])

    assert get_error(response) == (409, "duplicate_record")


@pytest.mark.parametrize("qty", ["0.05", "1.23"])
def test_create_slip_rejects_invalid_cut(cashier_client, create_roll, qty):
    response = request_slip(cashier_client, [build_cut_line(create_roll(), qty)])

    assert get_error(response) == (422, "invalid_cut")


def test_create_slip_rejects_fractional_piece(cashier_client, create_piece_variant):
    response = request_slip(cashier_client, [build_piece_line(create_piece_variant(), "1.5")])

    assert get_error(response) == (422, "fractional_piece")


def test_create_slip_sums_cuts_from_one_roll(cashier_client, create_roll):
    roll = create_roll(initial_meters="5")
    lines = [build_cut_line(roll, "3"), build_cut_line(roll, "3")]

    response = request_slip(cashier_client, lines)

    assert get_error(response) == (409, "insufficient_stock")
    assert response.json()["lineIds"] == [line["id"] for line in lines]


def test_create_slip_rejects_roll_of_other_branch(cashier_client, other_branch_id, create_roll):
    roll = create_roll(branchId=other_branch_id)

    response = request_slip(cashier_client, [build_cut_line(roll, "1")])

    assert get_error(response) == (409, "insufficient_stock")


def test_create_slip_rejects_unassigned_branch(cashier_client, other_branch_id, create_roll):
    roll = create_roll(branchId=other_branch_id)

    response = request_slip(cashier_client, [build_cut_line(roll, "1")], branchId=other_branch_id)

    assert get_error(response) == (403, "not_allowed")


def test_create_slip_rejects_archived_product(owner_client, create_piece_variant):
    variant = create_piece_variant()
    owner_client.patch(f"/products/{variant['productId']}", {"archived": True})

    response = request_slip(owner_client, [build_piece_line(variant)])

    assert get_error(response) == (409, "product_archived")


def test_pending_slip_keeps_its_price(owner_client, create_piece_variant):
    variant = create_piece_variant()
    slip = create_slip(owner_client, [build_piece_line(variant)])

    owner_client.patch(f"/products/{variant['productId']}", {"basePrice": "2000"})

    assert owner_client.get(f"/slips/{slip['id']}")["total"] == "1000.00"


def test_edited_slip_is_priced_again_under_its_number(owner_client, create_piece_variant):
    variant = create_piece_variant()
    body = build_slip(owner_client, [build_piece_line(variant)])
    slip = owner_client.post("/slips", body)
    owner_client.patch(f"/products/{variant['productId']}", {"basePrice": "2000"})

    edited = owner_client.put(f"/slips/{slip['id']}", body)

    assert (edited["number"], edited["total"]) == (slip["number"], "2000.00")


def test_slip_lines_hold_no_cost_for_cashier(cashier_client, create_roll):
    slip = create_slip(cashier_client, [build_cut_line(create_roll(), "1")])

    assert "unitCost" not in slip["lines"][0]


def test_salesperson_does_not_list_settled_slips_of_others(
    salesperson_client, cashier_client, open_shift, create_roll
):
    make_sale(cashier_client, [build_cut_line(create_roll(), "1")])

    assert salesperson_client.list_items("/slips") == []


def test_quick_picks_start_with_most_sold_variant(
    cashier_client, branch_id, open_shift, create_roll
):
    rare_roll, frequent_roll = create_roll(), create_roll()
    lines = [build_cut_line(roll, "1") for roll in (rare_roll, frequent_roll, frequent_roll)]
    make_sale(cashier_client, lines)

    picks = cashier_client.get("/quick-picks", branchId=branch_id)

    assert picks["variantIds"] == [frequent_roll["variantId"], rare_roll["variantId"]]


def test_edit_of_outdated_revision_is_refused(owner_client, create_piece_variant):
    body = build_slip(owner_client, [build_piece_line(create_piece_variant())])
    slip = owner_client.post("/slips", body)
    edit = {**body, "expectedRevision": slip["revision"]}
    owner_client.put(f"/slips/{slip['id']}", {**edit, "discount": "100"})

    response = owner_client.request("PUT", f"/slips/{slip['id']}", edit)

    assert get_error(response) == (409, "slip_edited")
