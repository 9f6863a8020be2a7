import pytest
from sqlmodel import select

from app.expenses.models import Expense
from tests.support.audit_events import get_event_payload
from tests.support.client import get_error, get_field_error
from tests.support.shifts import close_shift, create_shift, get_expected_cash, get_shift


@pytest.fixture
def expense_body(branch_id):
    return {"branchId": branch_id, "category": "transport", "amount": "120"}


@pytest.fixture
def create_expense(owner_client, expense_body):
    return lambda **fields: owner_client.post("/expenses", {**expense_body, **fields})


@pytest.fixture
def drawer_expense_path(create_expense, open_shift):
    return f"/expenses/{create_expense(paidFromDrawer=True)['id']}"


def list_amounts(client, **params):
    return [expense["amount"] for expense in client.list_items("/expenses", **params)]


def test_list_covers_period_with_latest_date_first(owner_client, create_expense):
    for day, amount in [("03", "3"), ("01", "1"), ("04", "4"), ("02", "2")]:
        create_expense(date=f"2025-03-{day}", amount=amount)

    amounts = list_amounts(owner_client, startDate="2025-03-02", endDate="2025-03-03")

    assert amounts == ["3.00", "2.00"]


def test_list_filters_by_category(owner_client, create_expense):
    create_expense(category="rent", amount="9000")
    create_expense()

    assert list_amounts(owner_client, category="rent") == ["9000.00"]


def test_summary_totals_each_category(owner_client, create_expense):
    for category, amount in [("transport", "120"), ("rent", "9000"), ("transport", "80.50")]:
        create_expense(category=category, amount=amount)

    assert owner_client.get("/expenses/summary") == {
        "total": "9200.50",
        "categories": [
            {"category": "rent", "amount": "9000.00"},
            {"category": "transport", "amount": "200.50"},
        ],
    }


def test_manager_has_no_access_to_unassigned_branch(
    manager_client, other_branch_id, create_expense
):
    expense = create_expense(branchId=other_branch_id)

    response = manager_client.request("DELETE", f"/expenses/{expense['id']}")

    assert get_error(response) == (403, "not_allowed")
    assert list_amounts(manager_client) == []


def test_cashier_cannot_record_expense(cashier_client, expense_body):
    response = cashier_client.request("POST", "/expenses", expense_body)

    assert get_error(response) == (403, "not_allowed")


def test_future_date_is_refused(owner_client, expense_body):
    response = owner_client.request("POST", "/expenses", {**expense_body, "date": "2999-01-01"})

    assert get_field_error(response) == (422, "date")


def test_edit_is_audited_with_old_and_new_values(owner_client, session, create_expense):
    expense = create_expense(date="2025-03-01")

    owner_client.patch(f"/expenses/{expense['id']}", {"amount": "210", "date": "2025-03-02"})

    payload = get_event_payload(session, "expense.updated")
    assert payload["changes"] == {
        "amount": {"old": "120.00", "new": "210.00"},
        "date": {"old": "2025-03-01", "new": "2025-03-02"},
    }


def test_deleted_expense_is_hidden_but_keeps_its_row(owner_client, session, create_expense):
    path = f"/expenses/{create_expense()['id']}"

    owner_client.delete(path)

    assert list_amounts(owner_client) == []
    assert owner_client.get("/expenses/summary")["total"] == "0.00"
    assert get_error(owner_client.request("GET", path)) == (404, "not_found")
    assert session.exec(select(Expense)).one().deleted_at is not None


def test_only_drawer_expense_lowers_expected_cash(owner_client, open_shift, create_expense):
    create_expense(amount="120", paidFromDrawer=True)
    create_expense(amount="9000")

    assert get_expected_cash(owner_client, open_shift) == "380.00"


def test_drawer_expense_prefers_own_shift(owner_client, cashier_client, branch_id, create_expense):
    own_shift = create_shift(owner_client, branch_id)
    create_shift(cashier_client, branch_id)

    create_expense(paidFromDrawer=True)

    assert get_expected_cash(owner_client, own_shift) == "380.00"


def test_drawer_expense_needs_open_shift(owner_client, expense_body):
    response = owner_client.request("POST", "/expenses", {**expense_body, "paidFromDrawer": True})

    assert get_error(response) == (409, "no_open_shift")
    assert list_amounts(owner_client) == []


@pytest.mark.parametrize(
    ("edits", "expected_cash"),
    [
        ([{"amount": "200"}, {"amount": "150"}], "350.00"),
        ([{"paidFromDrawer": False}], "500.00"),
        ([{"paidFromDrawer": False}, {"paidFromDrawer": True}], "380.00"),
    ],
)
def test_edits_change_open_shift(
    owner_client, open_shift, drawer_expense_path, edits, expected_cash
):
    for edit in edits:
        owner_client.patch(drawer_expense_path, edit)

    assert get_expected_cash(owner_client, open_shift) == expected_cash


def test_deletion_returns_cash_to_open_shift(owner_client, open_shift, drawer_expense_path):
    owner_client.delete(drawer_expense_path)

    assert get_expected_cash(owner_client, open_shift) == "500.00"


def test_edits_after_close_change_no_shift(
    owner_client, branch_id, open_shift, drawer_expense_path
):
    closed_shift = close_shift(owner_client, open_shift, "380")
    next_shift = create_shift(owner_client, branch_id, "380")

    for edit in [{"amount": "200"}, {"paidFromDrawer": False}, {"paidFromDrawer": True}]:
        owner_client.patch(drawer_expense_path, edit)

    assert get_shift(owner_client, open_shift) == closed_shift
    assert get_expected_cash(owner_client, next_shift) == "380.00"


def test_deletion_after_close_changes_no_shift(owner_client, open_shift, drawer_expense_path):
    closed_shift = close_shift(owner_client, open_shift, "380")

    owner_client.delete(drawer_expense_path)

    assert get_shift(owner_client, open_shift) == closed_shift
