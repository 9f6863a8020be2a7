import pytest

from tests.support.client import get_error, run_concurrently
from tests.support.sales import (
    build_cut_line,
    create_slip,
    make_sale,
    request_settlement,
    request_slip,
)
from tests.support.stock import get_roll
from tests.support.transfers import (
    build_roll_transfer_line,
    receive_transfer,
    request_transfer_action,
)


@pytest.fixture
def roll(create_roll):
    return create_roll("50")


@pytest.fixture
def draft(create_transfer, roll):
    return create_transfer(build_roll_transfer_line(roll))


@pytest.fixture
def sent_transfer(create_sent_transfer, roll):
    return create_sent_transfer(build_roll_transfer_line(roll))


def get_roll_state(client, roll):
    stored = get_roll(client, roll)
    return stored["branchId"], stored["status"], stored["remainingMeters"]


def test_sent_roll_is_in_transit_with_its_meters(owner_client, roll, sent_transfer, branch_id):
    assert get_roll_state(owner_client, roll) == (branch_id, "inTransit", "50.00")


def test_roll_in_transit_counts_in_neither_branch(roll, sent_transfer, list_branch_values):
    assert list_branch_values(roll["variantId"]) == ["0.00", "0.00"]
    assert list_branch_values(roll["variantId"], "isLow") == [True, False]


def test_sending_last_roll_raises_low_stock_alert(owner_client, sent_transfer):
    assert len(owner_client.list_items("/notifications")) == 1


def test_roll_in_transit_cannot_be_sold(cashier_client, roll, sent_transfer):
    assert request_slip(cashier_client, [build_cut_line(roll, "1")]).status_code == 409


def test_roll_in_transit_cannot_be_sent_again(owner_client, draft, sent_transfer):
    response = request_transfer_action(owner_client, draft, "send")

    assert get_error(response) == (409, "insufficient_stock")


def test_received_roll_reaches_receiver_catalogue(
    owner_client, roll, sent_transfer, other_branch_id
):
    revision = owner_client.get("/catalogue/changes", branchId=other_branch_id)["revision"]

    receive_transfer(owner_client, sent_transfer)

    page = owner_client.get("/catalogue/changes", branchId=other_branch_id, sinceRevision=revision)
    assert [received["id"] for received in page["items"][0]["rolls"]] == [roll["id"]]


def test_shorter_roll_arrives_and_sender_writes_off_the_rest(
    owner_client, roll, sent_transfer, branch_id, other_branch_id
):
    receive_transfer(owner_client, sent_transfer, "48.5")

    movements = owner_client.list_items(f"/rolls/{roll['id']}/movements")
    assert get_roll_state(owner_client, roll) == (other_branch_id, "active", "48.50")
    assert [(row["kind"], row["branchId"], row["qtyChange"]) for row in movements] == [
        ("transfer_in", other_branch_id, "0.00"),
        ("transfer_shortage", branch_id, "-1.50"),
        ("transfer_out", branch_id, "0.00"),
        ("opening", branch_id, "50.00"),
    ]


def test_sender_stays_low_after_shorter_roll_arrives(
    owner_client, roll, sent_transfer, list_branch_values
):
    receive_transfer(owner_client, sent_transfer, "48.5")

    assert list_branch_values(roll["variantId"], "isLow") == [True, False]


def test_missing_roll_is_depleted_at_sender(owner_client, roll, sent_transfer, branch_id):
    receive_transfer(owner_client, sent_transfer, "0")

    assert get_roll_state(owner_client, roll) == (branch_id, "depleted", "0.00")


def test_cancelling_returns_roll_to_sender(
    owner_client, roll, sent_transfer, branch_id, list_branch_values
):
    owner_client.post(f"/transfers/{sent_transfer['id']}/cancel")

    assert get_roll_state(owner_client, roll) == (branch_id, "active", "50.00")
    assert list_branch_values(roll["variantId"], "isLow") == [False, False]


def test_draft_shows_remaining_meters_of_cut_roll(
    owner_client, cashier_client, open_shift, roll, draft
):
    make_sale(cashier_client, [build_cut_line(roll, "3.5")])

    assert owner_client.get(f"/transfers/{draft['id']}")["lines"][0]["qty"] == "46.50"


def test_roll_cut_after_drafting_is_sent_with_its_rest(
    owner_client, cashier_client, open_shift, roll, draft
):
    make_sale(cashier_client, [build_cut_line(roll, "3.5")])

    transfer = owner_client.post(f"/transfers/{draft['id']}/send")

    assert transfer["lines"][0]["qty"] == "46.50"


def test_roll_sold_out_after_drafting_cannot_be_sent(
    owner_client, cashier_client, open_shift, roll, draft
):
    make_sale(cashier_client, [build_cut_line(roll, "50")])

    response = request_transfer_action(owner_client, draft, "send")

    assert get_error(response) == (409, "insufficient_stock")


def test_concurrent_send_and_sale_conserve_meters(
    owner_client, cashier_client, open_shift, roll, draft, branch_id
):
    slip = create_slip(cashier_client, [build_cut_line(roll, "3.5")])

    transfer, settlement = run_concurrently(
        [
            lambda: owner_client.post(f"/transfers/{draft['id']}/send"),
            lambda: request_settlement(cashier_client, slip),
        ]
    )

    expected_meters = {200: "46.50", 409: "50.00"}[settlement.status_code]
    assert transfer["lines"][0]["qty"] == expected_meters
    assert get_roll_state(owner_client, roll) == (branch_id, "inTransit", expected_meters)
