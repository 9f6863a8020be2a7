from collections import Counter
from functools import partial

import pytest

from tests.support.accounts import build_approval
from tests.support.client import get_error, run_concurrently
from tests.support.sales import (
    build_cut_line,
    build_piece_line,
    create_slip,
    make_sale,
    request_settlement,
    settle_slip,
)
from tests.support.stock import get_roll, get_stock_qty

pytestmark = pytest.mark.usefixtures("open_shift")


@pytest.fixture
def roll(create_roll):
    return create_roll(initial_meters="50")


@pytest.fixture
def slip(cashier_client, roll):
    """A pending 3.5 m cut with a total of 3,500."""
    return create_slip(cashier_client, [build_cut_line(roll, "3.5")])


def test_settle_slip_deducts_cut_from_roll(cashier_client, roll, slip):
    settle_slip(cashier_client, slip)

    assert get_roll(cashier_client, roll)["remainingMeters"] == "46.50"


def test_roll_history_lists_cut(cashier_client, roll, slip):
    settle_slip(cashier_client, slip)

    cut = cashier_client.list_items(f"/rolls/{roll['id']}/movements")[0]
    assert (cut["kind"], cut["qtyChange"], cut["documentId"]) == ("sale", "-3.50", slip["id"])


def test_settle_slip_deducts_pieces(cashier_client, branch_id, create_piece_variant):
    variant = create_piece_variant(qty="10")

    make_sale(cashier_client, [build_piece_line(variant, "3")])

    assert get_stock_qty(cashier_client, branch_id, variant) == "7.00"


def test_cuts_that_use_whole_roll_deplete_it(cashier_client, create_roll):
    roll = create_roll(initial_meters="0.30")
    lines = [build_cut_line(roll, "0.10"), build_cut_line(roll, "0.20")]

    settle_slip(cashier_client, create_slip(cashier_client, lines))

    stored = get_roll(cashier_client, roll)
    assert (stored["remainingMeters"], stored["status"]) == ("0.00", "depleted")


def test_cuts_from_two_rolls_of_one_variant_stay_apart(cashier_client, create_product, create_roll):
    variant = create_product()["variants"][0]
    rolls = [create_roll("10", variant), create_roll("10", variant)]
    lines = [build_cut_line(rolls[0], "2"), build_cut_line(rolls[1], "3")]

    settle_slip(cashier_client, create_slip(cashier_client, lines))

    assert [get_roll(cashier_client, roll)["remainingMeters"] for roll in rolls] == ["8.00", "7.00"]


def test_cash_above_total_gives_change(cashier_client, slip):
    settled = settle_slip(cashier_client, slip, card="3000", cash="1000")

    cash = settled["payments"][1]
    assert (cash["tendered"], cash["amount"], settled["changeDue"]) == (
        "1000.00",
        "500.00",
        "500.00",
    )


@pytest.mark.parametrize("amounts", [{"cash": "3499.99"}, {"card": "3000", "bank_transfer": "501"}])
def test_settle_slip_rejects_mismatched_payments(cashier_client, slip, amounts):
    response = request_settlement(cashier_client, slip, **amounts)

    assert get_error(response) == (422, "payment_mismatch")


def test_ledger_payment_needs_customer(cashier_client, slip):
    response = request_settlement(cashier_client, slip, ledger="3500")

    assert get_error(response) == (422, "customer_required")


def test_settle_slip_rejects_stale_total(cashier_client, slip):
    response = request_settlement(cashier_client, {**slip, "total": "3600"})

    assert get_error(response) == (409, "total_changed")


def test_settle_slip_needs_own_open_shift(manager_client, slip):
    assert get_error(request_settlement(manager_client, slip)) == (409, "no_open_shift")


def test_salesperson_cannot_settle(salesperson_client, slip):
    assert get_error(request_settlement(salesperson_client, slip)) == (403, "not_allowed")


def test_settled_slip_cannot_be_settled_again(cashier_client, slip):
    settle_slip(cashier_client, slip)

    assert get_error(request_settlement(cashier_client, slip)) == (409, "slip_not_pending")


def test_stock_sold_meanwhile_names_the_line(cashier_client, roll, slip):
    make_sale(cashier_client, [build_cut_line(roll, "48")])

    response = request_settlement(cashier_client, slip)

    assert get_error(response) == (409, "stock_changed")
    assert response.json()["lineIds"] == [slip["lines"][0]["id"]]


def test_repeated_settlement_returns_first_result(cashier_client, slip):
    first = settle_slip(cashier_client, slip, idempotency_key="key")

    assert settle_slip(cashier_client, slip, idempotency_key="key") == first


def test_concurrent_repeats_of_settlement_apply_once(cashier_client, roll, slip):
    run_concurrently([partial(settle_slip, cashier_client, slip, idempotency_key="key")] * 4)

    assert len(cashier_client.get(f"/slips/{slip['id']}")["payments"]) == 1
    assert get_roll(cashier_client, roll)["remainingMeters"] == "46.50"


def test_idempotency_key_rejects_another_body(cashier_client, slip):
    settle_slip(cashier_client, slip, idempotency_key="key")

    response = request_settlement(cashier_client, slip, idempotency_key="key", cash="5000")

    assert get_error(response) == (409, "idempotency_key_reused")


@pytest.mark.parametrize(
    ("initial_meters", "qty", "slip_count", "expected_sale_count", "expected_meters"),
    [("10.5", "3.5", 32, 3, "0.00"), ("5", "3", 2, 1, "2.00")],
)
def test_concurrent_settlements_never_oversell_roll(
    cashier_client,
    create_roll,
    initial_meters,
    qty,
    slip_count,
    expected_sale_count,
    expected_meters,
):
    roll = create_roll(initial_meters)
    slips = [create_slip(cashier_client, [build_cut_line(roll, qty)]) for _ in range(slip_count)]

    responses = run_concurrently(
        [partial(request_settlement, cashier_client, slip) for slip in slips]
    )

    status_counts = Counter(response.status_code for response in responses)
    assert status_counts == {200: expected_sale_count, 409: slip_count - expected_sale_count}
    assert get_roll(cashier_client, roll)["remainingMeters"] == expected_meters


class TestDiscountCap:
    @pytest.fixture
    def slip(self, owner_client, cashier_client, roll):
        owner_client.patch("/business", {"discountCapPercent": "10"})
        return create_slip(cashier_client, [build_cut_line(roll, "1")], discountPercent="11")

    def test_refuses_slip_above_cap(self, cashier_client, slip):
        assert get_error(request_settlement(cashier_client, slip)) == (409, "discount_cap_exceeded")

    def test_accepts_manager_pin(self, cashier_client, manager_client, slip):
        settled = settle_slip(cashier_client, slip, approval=build_approval(manager_client))

        assert settled["status"] == "settled"

    def test_refuses_wrong_pin(self, cashier_client, manager_client, slip):
        approval = build_approval(manager_client, pin="0000")

        response = request_settlement(cashier_client, slip, approval=approval)

        assert get_error(response) == (403, "invalid_pin")

    def test_refuses_manager_of_other_branch(
        self, cashier_client, create_member_client, other_branch_id, slip
    ):
        approval = build_approval(create_member_client("manager", [other_branch_id]))

        response = request_settlement(cashier_client, slip, approval=approval)

        assert get_error(response) == (403, "not_allowed")


def test_settlement_refuses_pin_of_other_branch(
    cashier_client, create_member_client, other_branch_id, slip
):
    approval = build_approval(create_member_client("manager", [other_branch_id]))

    response = request_settlement(cashier_client, slip, approval=approval)

    assert get_error(response) == (403, "not_allowed")
