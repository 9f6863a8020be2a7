from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from tests.support.accounts import build_approval
from tests.support.client import get_error, parse_success
from tests.support.customers import create_customer, take_repayment
from tests.support.sales import build_cut_line, create_slip, make_sale, settle_slip
from tests.support.shifts import create_cash_movement, create_shift
from tests.support.stock import request_adjustment

# 02:00 on 20 March in Asia/Karachi.
NOW = datetime(2026, 3, 19, 21, tzinfo=UTC)
TODAY = "2026-03-20"


@pytest.fixture
def clock(owner_client, cashier_client):
    """Go back to `NOW` after signing in, so that the tokens stay valid as the clock moves on."""
    with time_machine.travel(NOW) as traveller:
        yield traveller


@pytest.fixture
def roll(clock, open_shift, create_roll):
    return create_roll()


def get_report(client, name, date=TODAY, **params):
    return client.get(f"/reports/{name}", startDate=date, endDate=date, **params)


def sell_meter(client, roll, **fields):
    return make_sale(client, [build_cut_line(roll, "1")], **fields)


def list_exceptions(client, *fields):
    rows = get_report(client, "exceptions")["items"]
    return [tuple(row[field] for field in ("kind", "memberName", *fields)) for row in rows]


def write_off_meters(client, roll, meters):
    parse_success(request_adjustment(client, roll, "damage", f"-{meters}"))


def take_card_repayment(client):
    return take_repayment(client, create_customer(client), "500", method="card", cardRef="T-1")


def test_sale_is_reported_on_date_of_business_time_zone(owner_client, cashier_client, roll):
    sell_meter(cashier_client, roll)

    sales = [
        get_report(owner_client, "summary", date)["grossSales"] for date in ("2026-03-19", TODAY)
    ]

    assert sales == ["0.00", "1000.00"]


def test_void_counts_on_its_own_date(clock, owner_client, cashier_client, roll):
    slip = sell_meter(cashier_client, roll)
    clock.shift(timedelta(days=1))

    owner_client.post(f"/slips/{slip['id']}/void", {"reason": "Mistake"})

    sales = [
        get_report(owner_client, "summary", date)["grossSales"] for date in (TODAY, "2026-03-21")
    ]
    assert sales == ["1000.00", "-1000.00"]


def test_repayment_is_no_revenue(owner_client, cashier_client, roll):
    take_card_repayment(cashier_client)

    summary = get_report(owner_client, "summary")

    assert (summary["revenue"], summary["netMarginPercent"]) == ("0.00", None)


def test_staff_ranking_credits_creator_of_slip(
    salesperson_client, owner_client, cashier_client, roll
):
    settle_slip(cashier_client, create_slip(salesperson_client, [build_cut_line(roll, "1")]))

    assert [row["name"] for row in get_report(owner_client, "staff")["items"]] == ["Salesperson"]


def test_manager_report_covers_only_own_branches(
    create_member_client, other_branch_id, cashier_client, roll
):
    sell_meter(cashier_client, roll)

    summary = get_report(create_member_client("manager", [other_branch_id]), "summary")

    assert summary["grossSales"] == "0.00"


def test_reversed_dates_are_refused(owner_client):
    params = {"startDate": "2026-03-21", "endDate": TODAY}

    assert get_error(owner_client.request("GET", "/reports/summary", params=params)) == (
        422,
        "invalid_input",
    )


def test_write_off_shows_at_cost_by_branch_and_cause(owner_client, branch_id, roll):
    write_off_meters(owner_client, roll, "0.75")

    assert get_report(owner_client, "write-offs")["items"] == [
        {"branchId": branch_id, "cause": "damage", "cost": "450.00"}
    ]


def test_slow_rolls_leave_out_roll_with_recent_sale(
    clock, owner_client, cashier_client, roll, create_roll
):
    idle_roll = create_roll()
    clock.shift(timedelta(days=61))

    sell_meter(cashier_client, roll)

    assert [row["id"] for row in owner_client.list_items("/reports/slow-rolls")] == [
        idle_roll["id"]
    ]


def test_exceptions_list_only_large_discount(owner_client, cashier_client, roll):
    sell_meter(cashier_client, roll, discountPercent="14")
    sell_meter(cashier_client, roll, discountPercent="15")

    assert list_exceptions(owner_client, "amount") == [("large_discount", "Cashier", "150.00")]


def test_exceptions_name_customer_of_pin_override(
    manager_client, owner_client, cashier_client, roll
):
    customer = create_customer(owner_client, name="Ayesha", creditLimit="500")
    slip = create_slip(cashier_client, [build_cut_line(roll, "1")], customerId=customer["id"])

    settle_slip(cashier_client, slip, ledger="1000", approval=build_approval(manager_client))

    assert list_exceptions(owner_client, "subject") == [("pin_override", "Cashier", "Ayesha")]


def test_exceptions_list_cancelled_slip(owner_client, cashier_client, roll):
    slip = create_slip(owner_client, [build_cut_line(roll, "1")])

    cashier_client.post(f"/slips/{slip['id']}/cancel", {"reason": "Left"})

    assert list_exceptions(owner_client, "recordId") == [("cancelled_slip", "Cashier", slip["id"])]


def test_exceptions_name_written_off_item(owner_client, roll):
    write_off_meters(owner_client, roll, "1")

    assert list_exceptions(owner_client, "subject") == [("write_off", "Owner", "Lawn")]


def test_exceptions_list_card_repayment_and_its_correction(owner_client, cashier_client, roll):
    repayment = take_card_repayment(cashier_client)

    owner_client.post(f"/repayments/{repayment['id']}/correct", {"reason": "Never paid"})

    assert list_exceptions(owner_client, "note") == [
        ("correction", "Owner", "Never paid"),
        ("non_cash_repayment", "Cashier", "T-1"),
    ]


def test_correction_row_points_to_original_entry(owner_client, cashier_client, roll):
    repayment = take_card_repayment(cashier_client)

    owner_client.post(f"/repayments/{repayment['id']}/correct", {"reason": "Never paid"})

    [row] = get_report(owner_client, "exceptions", kind="correction")["items"]
    assert (row["recordId"], row["newAmount"]) == (repayment["id"], None)


@pytest.mark.parametrize(("cause", "expected_count"), [("damage", 1), ("sample", 0)])
def test_exceptions_filter_write_offs_by_cause(owner_client, roll, cause, expected_count):
    write_off_meters(owner_client, roll, "1")

    assert len(get_report(owner_client, "exceptions", cause=cause)["items"]) == expected_count


@pytest.mark.parametrize(
    ("field", "value", "other_value"), [("method", "cash", "card"), ("taxPercent", "0.00", "17")]
)
def test_slips_behind_report_row_are_filtered(cashier_client, roll, field, value, other_value):
    slip = sell_meter(cashier_client, roll)

    assert [row["id"] for row in cashier_client.list_items("/slips", **{field: value})] == [
        slip["id"]
    ]
    assert cashier_client.list_items("/slips", **{field: other_value}) == []


def test_exceptions_list_float_that_differs_from_cash_left(
    owner_client, cashier_client, branch_id, roll, open_shift
):
    cashier_client.post(
        f"/shifts/{open_shift['id']}/close", {"countedCash": "500", "retainedCash": "500"}
    )

    create_shift(cashier_client, branch_id, "300")

    assert list_exceptions(owner_client, "amount") == [("float_difference", "Cashier", "-200.00")]


def test_corrected_payout_counts_only_its_replacement(owner_client, open_shift, clock):
    payout = create_cash_movement(owner_client, open_shift, "paid_out", "500")
    replacement = {"kind": "paid_out", "amount": "50", "reason": "Tea"}

    owner_client.post(
        f"/cash-movements/{payout['id']}/correct", {"reason": "Typo", "replacement": replacement}
    )

    rows = get_report(owner_client, "exceptions", kind="cash_paid_out")["items"]
    assert [row["amount"] for row in rows] == ["50.00"]
