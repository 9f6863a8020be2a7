from functools import partial

import pytest
from sqlmodel import select

from app.stock.models import MovementKind, StockMovement
from tests.support.accounts import build_approval
from tests.support.client import get_error, run_concurrently
from tests.support.reversals import (
    build_return,
    create_return,
    get_remnant,
    request_return,
    void_slip,
)
from tests.support.sales import build_piece_line
from tests.support.stock import get_roll, get_stock_qty


def test_return_responds_with_created_record(manager_client, cut_slip):
    response = request_return(manager_client, cut_slip, "1.5")

    assert (response.status_code, response.json()["total"]) == (201, "1500.00")


def test_return_refunds_discounted_price(manager_client, sell_lines, create_piece_variant):
    variant = create_piece_variant(basePrice="20")
    slip = sell_lines([build_piece_line(variant, discountPercent="25")])

    assert create_return(manager_client, slip)["total"] == "15.00"


def test_return_deducts_share_of_slip_discount(manager_client, sell_lines, create_piece_variant):
    lines = [build_piece_line(create_piece_variant(basePrice=price)) for price in ("350", "200")]
    slip = sell_lines(lines, discount="70")

    assert create_return(manager_client, slip, line_index=1)["total"] == "174.55"


def test_returned_fabric_becomes_remnant(manager_client, roll, cut_slip):
    remnant = get_remnant(manager_client, create_return(manager_client, cut_slip, "1.5"))

    assert (remnant["remainingMeters"], remnant["parentRollId"]) == ("1.50", roll["id"])
    assert (remnant["unitCost"], remnant["dyeLot"]) == ("550.00", "7B")
    assert get_roll(manager_client, roll)["remainingMeters"] == "46.50"


def test_returned_pieces_are_restocked(manager_client, branch_id, piece_variant, piece_slip):
    create_return(manager_client, piece_slip, "2")

    assert get_stock_qty(manager_client, branch_id, piece_variant) == "9.00"


def test_damaged_pieces_are_not_restocked(manager_client, branch_id, piece_variant, piece_slip):
    create_return(manager_client, piece_slip, "2", damaged=True)

    assert get_stock_qty(manager_client, branch_id, piece_variant) == "7.00"


def test_damaged_fabric_is_written_off_at_its_cost(manager_client, session, cut_slip):
    reversal = create_return(manager_client, cut_slip, "2", damaged=True)

    write_off = session.exec(select(StockMovement).filter_by(kind=MovementKind.DAMAGE)).one()
    assert (write_off.qty_change, write_off.unit_cost) == (-2, 550)
    assert reversal["lines"][0]["remnantRollId"] is None


def test_returns_cannot_exceed_sold_qty(manager_client, cut_slip):
    create_return(manager_client, cut_slip, "2")

    response = request_return(manager_client, cut_slip, "1.55")

    assert get_error(response) == (409, "return_exceeds_sale")
    assert response.json()["lineIds"] == [cut_slip["lines"][0]["id"]]


def test_return_rejects_repeated_line(manager_client, cut_slip):
    response = request_return(manager_client, cut_slip, lines=build_return(cut_slip)["lines"] * 2)

    assert get_error(response) == (422, "invalid_input")


def test_return_rejects_line_of_another_slip(manager_client, cut_slip, piece_slip):
    response = request_return(manager_client, cut_slip, lines=build_return(piece_slip)["lines"])

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize("qty", ["0", "-1", "1.5"])
def test_return_rejects_invalid_piece_qty(manager_client, piece_slip, qty):
    assert request_return(manager_client, piece_slip, qty).status_code == 422


def test_voided_slip_takes_no_return(manager_client, cut_slip):
    void_slip(manager_client, cut_slip)

    assert get_error(request_return(manager_client, cut_slip)) == (409, "slip_not_settled")


def test_cashier_needs_pin_for_return(cashier_client, cut_slip):
    assert get_error(request_return(cashier_client, cut_slip)) == (403, "approval_required")


def test_salesperson_cannot_return_even_with_pin(salesperson_client, manager_client, cut_slip):
    response = request_return(salesperson_client, cut_slip, approval=build_approval(manager_client))

    assert get_error(response) == (403, "not_allowed")


def test_repeated_return_applies_once(manager_client, cut_slip):
    first = create_return(manager_client, cut_slip, "1", idempotency_key="key")

    assert create_return(manager_client, cut_slip, "1", idempotency_key="key") == first
    assert manager_client.list_items(f"/slips/{cut_slip['id']}/reversals") == [first]


def test_concurrent_returns_do_not_exceed_line(manager_client, owner_client, cut_slip):
    clients = [manager_client, owner_client]

    responses = run_concurrently(
        [partial(request_return, client, cut_slip, "2") for client in clients]
    )

    assert sorted(response.status_code for response in responses) == [201, 409]
    assert manager_client.get(f"/slips/{cut_slip['id']}")["lines"][0]["returnedQty"] == "2.00"


def test_preview_needs_no_pin_and_stores_nothing(cashier_client, cut_slip):
    path = f"/slips/{cut_slip['id']}"

    preview = cashier_client.post(f"{path}/returns/preview", build_return(cut_slip, "1.5"))

    assert preview["refunds"] == [{"method": "cash", "amount": "1500.00"}]
    assert cashier_client.get(path) == cut_slip


def test_reversal_is_hidden_from_other_business(manager_client, other_business_client, cut_slip):
    reversal = create_return(manager_client, cut_slip)

    response = other_business_client.request("GET", f"/reversals/{reversal['id']}")

    assert get_error(response) == (404, "not_found")
