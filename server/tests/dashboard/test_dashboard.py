from datetime import datetime

import pytest

from tests.support.client import get_error
from tests.support.sales import build_cut_line, create_slip, make_sale, settle_slip


@pytest.fixture
def sale(cashier_client, open_shift, create_roll):
    """3,500, of which 2,000 by card and the rest in cash with change."""
    slip = create_slip(cashier_client, [build_cut_line(create_roll(), "3.5")])
    return settle_slip(cashier_client, slip, card="2000", cash="2000")


def backdate_sale(admin_connection, sale, interval):
    admin_connection.execute(
        "UPDATE sold_line SET business_date = business_date - 7, at = at - %s::interval "
        "WHERE slip_id = %s",
        [interval, sale["id"]],
    )


def test_sales_split_by_method_without_change(owner_client, sale):
    by_method = owner_client.get("/dashboard")["sales"]["byMethod"]

    assert [entry["amount"] for entry in by_method] == ["1500.00", "2000.00", "0.00", "0.00"]


def test_hourly_totals_end_at_gross_sales(owner_client, sale):
    assert owner_client.get("/dashboard")["sales"]["hourlyTotals"][-1] == "3500.00"


def test_hourly_totals_follow_hours_of_business_time_zone(
    owner_client, cashier_client, open_shift, create_roll, time_machine
):
    owner_client.patch("/business", {"timeZone": "Asia/Calcutta"})
    roll = create_roll()
    for local_time in ("10:55", "11:05", "13:00"):
        time_machine.move_to(datetime.fromisoformat(f"2026-03-20T{local_time}+05:30"))
        make_sale(cashier_client, [build_cut_line(roll, "1")])

    hourly_totals = owner_client.get("/dashboard")["sales"]["hourlyTotals"]

    assert hourly_totals == ["1000.00", "2000.00", "2000.00", "3000.00"]


def test_void_is_subtracted_from_gross_sales(owner_client, sale):
    owner_client.post(f"/slips/{sale['id']}/void", {"reason": "Mistake"})

    assert owner_client.get("/dashboard")["sales"]["grossSales"] == "0.00"


@pytest.mark.parametrize(
    ("interval", "expected"), [("169 hours", "3500.00"), ("167 hours", "0.00")]
)
def test_last_week_counts_up_to_same_time(admin_connection, owner_client, sale, interval, expected):
    backdate_sale(admin_connection, sale, interval)

    assert owner_client.get("/dashboard")["sales"]["lastWeekGrossSales"] == expected


def test_cashier_sees_gross_sales_without_split(cashier_client, sale):
    sales = cashier_client.get("/dashboard")["sales"]

    assert (sales["grossSales"], sales["byMethod"]) == ("3500.00", [])


def test_salesperson_sees_no_sales(salesperson_client, sale):
    assert salesperson_client.get("/dashboard")["sales"] is None


def test_manager_sees_only_own_branches(create_member_client, other_branch_id, sale):
    manager_client = create_member_client("manager", [other_branch_id])

    assert manager_client.get("/dashboard")["sales"]["grossSales"] == "0.00"


def test_unassigned_branch_is_refused(manager_client, other_branch_id):
    response = manager_client.request("GET", "/dashboard", params={"branchId": other_branch_id})

    assert get_error(response) == (403, "not_allowed")


def test_low_stock_count_skips_items_above_threshold(owner_client, create_piece_variant):
    create_piece_variant(qty="5")
    create_piece_variant(qty="6")

    assert owner_client.get("/dashboard")["lowStockCount"] == 1


def test_shift_counted_by_manager_waits_for_owner_only(owner_client, manager_client, open_shift):
    manager_client.post(f"/shifts/{open_shift['id']}/close", {"countedCash": "450"})

    counts = [
        client.get("/dashboard")["shiftApprovalCount"] for client in (owner_client, manager_client)
    ]

    assert counts == [1, 0]
