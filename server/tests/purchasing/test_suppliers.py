from functools import partial

import pytest

from tests.support.client import get_error, parse_success, run_concurrently
from tests.support.corrections import request_record_correction
from tests.support.purchasing import create_supplier, get_payable
from tests.support.shifts import close_shift, get_expected_cash


@pytest.fixture
def supplier(owner_client):
    return create_supplier(owner_client, openingPayable="5000", openingPayableDate="2026-01-15")


@pytest.fixture
def request_payment(owner_client, branch_id, supplier):
    def request(amount="200", *, idempotency_key=None, **fields):
        body = {"branchId": branch_id, "method": "cash", "amount": amount, **fields}
        path = f"/suppliers/{supplier['id']}/payments"
        return owner_client.request("POST", path, body, idempotency_key=idempotency_key)

    return request


def list_entries(client, supplier):
    return client.list_items(f"/suppliers/{supplier['id']}/entries")


def request_correction(client, entry, **replacement):
    collection = "opening-payables" if entry["type"] == "opening" else "supplier-payments"
    return request_record_correction(client, f"/{collection}/{entry['id']}", replacement or None)


def test_opening_payable_is_dated_entry(owner_client, supplier):
    [entry] = list_entries(owner_client, supplier)

    assert (entry["payableAfter"], entry["businessDate"]) == ("5000.00", "2026-01-15")


def test_opening_payable_rejects_future_date(owner_client):
    body = {"name": "Mill", "openingPayable": "1", "openingPayableDate": "2999-01-01"}

    assert get_error(owner_client.request("POST", "/suppliers", body)) == (422, "invalid_input")


def test_manager_cannot_set_opening_payable(manager_client):
    response = manager_client.request("POST", "/suppliers", {"name": "Mill", "openingPayable": "1"})

    assert get_error(response) == (403, "not_allowed")


def test_opening_payable_can_be_added_once(owner_client):
    path = f"/suppliers/{create_supplier(owner_client)['id']}/opening-payable"
    owner_client.post(path, {"openingPayable": "100"})

    response = owner_client.request("POST", path, {"openingPayable": "200"})

    assert get_error(response) == (409, "opening_payable_exists")


def test_opening_payable_correction_replaces_amount(owner_client, supplier):
    [entry] = list_entries(owner_client, supplier)

    request_correction(owner_client, entry, openingPayable="500")

    assert get_payable(owner_client, supplier) == "500.00"


def test_manager_cannot_correct_opening_payable(manager_client, supplier):
    [entry] = list_entries(manager_client, supplier)

    assert get_error(request_correction(manager_client, entry)) == (403, "not_allowed")


def test_opening_payable_is_not_corrected_as_payment(manager_client, supplier):
    [entry] = list_entries(manager_client, supplier)

    assert request_correction(manager_client, {**entry, "type": "payment"}).status_code == 404


def test_search_finds_renamed_supplier(owner_client, supplier):
    create_supplier(owner_client)
    owner_client.patch(f"/suppliers/{supplier['id']}", {"name": "Sitara Weaving"})

    matches = owner_client.list_items("/suppliers", search="weav")

    assert [match["id"] for match in matches] == [supplier["id"]]


def test_total_payable_excludes_advances(owner_client, supplier):
    create_supplier(owner_client, openingPayable="-300")

    assert owner_client.get("/payables") == {
        "totalPayable": supplier["payable"],
        "totalAdvance": "300.00",
        "owedSupplierCount": 1,
    }


@pytest.mark.parametrize("path", ["/suppliers", "/payables", "/purchase-orders", "/goods-receipts"])
def test_cashier_cannot_see_purchasing(cashier_client, path):
    assert get_error(cashier_client.request("GET", path)) == (403, "not_allowed")


def test_other_business_cannot_see_supplier(other_business_client, supplier):
    response = other_business_client.request("GET", f"/suppliers/{supplier['id']}/entries")

    assert get_error(response) == (404, "not_found")


def test_repeated_payment_applies_once(owner_client, supplier, request_payment):
    request_payment("2000", idempotency_key="key")
    request_payment("2000", idempotency_key="key")

    assert get_payable(owner_client, supplier) == "3000.00"


@pytest.mark.parametrize(("from_drawer", "expected_cash"), [(True, "300.00"), (False, "500.00")])
def test_only_drawer_payment_lowers_expected_cash(
    owner_client, open_shift, request_payment, from_drawer, expected_cash
):
    parse_success(request_payment("200", fromDrawer=from_drawer))

    assert get_expected_cash(owner_client, open_shift) == expected_cash


def test_drawer_payment_needs_open_shift(request_payment):
    assert get_error(request_payment(fromDrawer=True)) == (409, "no_open_shift")


def test_drawer_payment_must_be_cash(request_payment):
    assert get_error(request_payment(method="card", fromDrawer=True)) == (422, "invalid_input")


def test_history_shows_corrected_payment_beside_replacement(
    owner_client, supplier, request_payment
):
    payment = request_payment("2000").json()

    request_correction(
        owner_client, payment, supplierId=supplier["id"], method="card", amount="200"
    )

    entries = list_entries(owner_client, supplier)
    assert [(entry["type"], entry["payableAfter"]) for entry in entries[:3]] == [
        ("payment", "4800.00"),
        ("reversal", "5000.00"),
        ("payment", "3000.00"),
    ]
    assert entries[2]["correction"]["replacementId"] == entries[0]["id"]


def test_payment_correction_moves_it_to_other_supplier(owner_client, supplier, request_payment):
    other = create_supplier(owner_client, openingPayable="5000")
    payment = request_payment("2000").json()

    request_correction(owner_client, payment, supplierId=other["id"], method="cash", amount="2000")

    assert get_payable(owner_client, supplier) == "5000.00"
    assert get_payable(owner_client, other) == "3000.00"


def test_payment_correction_restores_expected_cash(
    owner_client, open_shift, supplier, request_payment
):
    payment = request_payment("200", fromDrawer=True).json()
    replacement = {"supplierId": supplier["id"], "method": "cash", "fromDrawer": True}

    request_correction(owner_client, payment, **replacement, amount="20")

    assert get_expected_cash(owner_client, open_shift) == "480.00"


def test_payment_correction_leaves_closed_shift_unchanged(
    owner_client, cashier_client, open_shift, request_payment
):
    payment = request_payment("200", fromDrawer=True).json()
    close_shift(cashier_client, open_shift, "300")

    parse_success(request_correction(owner_client, payment))

    assert get_expected_cash(owner_client, open_shift) == "300.00"


def test_concurrent_payment_corrections_apply_once(owner_client, supplier, request_payment):
    payment = request_payment().json()

    responses = run_concurrently([partial(request_correction, owner_client, payment)] * 3)

    assert sorted(response.status_code for response in responses) == [200, 409, 409]
    assert get_payable(owner_client, supplier) == "5000.00"
