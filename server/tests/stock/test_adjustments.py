import pytest

from tests.support.client import get_error
from tests.support.sales import build_cut_line, make_sale
from tests.support.stock import get_roll, request_adjustment


@pytest.mark.parametrize("reason", ["damage", "sample", "end_piece"])
def test_write_off_cannot_increase_stock(owner_client, create_roll, reason):
    response = request_adjustment(owner_client, create_roll(), reason, "1")

    assert get_error(response) == (422, "invalid_input")


def test_remeasuring_can_lengthen_roll(owner_client, create_roll):
    roll = create_roll("50")

    request_adjustment(owner_client, roll, "remeasure", "0.4", expectedQty="50")

    assert get_roll(owner_client, roll)["remainingMeters"] == "50.40"


def test_roll_cannot_exceed_quantity_limit(owner_client, create_roll):
    response = request_adjustment(owner_client, create_roll("50"), "remeasure", "999999.99")

    assert get_error(response) == (422, "invalid_input")


def test_writing_off_end_piece_depletes_roll(owner_client, create_roll):
    roll = create_roll("0.07")

    request_adjustment(owner_client, roll, "end_piece", "-0.07")

    assert get_roll(owner_client, roll)["status"] == "depleted"


def test_remeasuring_is_refused_after_unseen_sale(
    owner_client, cashier_client, open_shift, create_roll
):
    roll = create_roll("50")
    make_sale(cashier_client, [build_cut_line(roll, "3.5")])

    response = request_adjustment(owner_client, roll, "remeasure", "-4", expectedQty="50")

    assert get_error(response) == (409, "qty_changed")
    assert response.json()["recordedQty"] == "46.50"


def test_roll_cannot_be_adjusted_through_other_branch(owner_client, create_roll, other_branch_id):
    roll = create_roll()

    response = request_adjustment(owner_client, roll, "remeasure", "1", branchId=other_branch_id)

    assert get_error(response) == (409, "insufficient_stock")


def test_cashier_cannot_adjust_stock(cashier_client, create_roll):
    response = request_adjustment(cashier_client, create_roll(), "damage", "-1")

    assert get_error(response) == (403, "not_allowed")


def test_adjustment_cannot_make_stock_negative(owner_client, branch_id, create_piece_variant):
    variant = create_piece_variant(qty="2")
    body = {
        "branchId": branch_id,
        "variantId": variant["id"],
        "qtyChange": "-3",
        "reason": "damage",
    }

    response = owner_client.request("POST", "/stock-adjustments", body)

    assert get_error(response) == (409, "insufficient_stock")
