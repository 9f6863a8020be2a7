import re
from dataclasses import replace

import pytest

from tests.access.cases import ALL_ROLES, MANAGERS
from tests.access.route_table import ALL_CASES, PROTECTED_CASES, get_case
from tests.support.client import get_error

COST_KEY = re.compile(r'"(\w*(?:cost|margin|profit|payable|differenceValue)\w*)":', re.IGNORECASE)
READ_CASES = [case for case in PROTECTED_CASES if case.method == "GET"]
BRANCH_CASES = [case for case in PROTECTED_CASES if case.is_branch_scoped]
APPROVAL_CASES = [case for case in BRANCH_CASES if "approval" in (case.body or {})]
NAMES_WITHOUT_LOOKUP = {
    # An unknown id creates a slip, and any change of branch is invalid.
    "PUT /slips/$pending_slip": {"pending_slip", "branch"},
    # The variant is only a filter.
    "GET /stock-movements": {"piece"},
}


def pair_cases(list_values):
    """Pair each protected case with each of `list_values(case)`."""
    return [(case, value) for case in PROTECTED_CASES for value in sorted(list_values(case))]


def list_looked_up_names(case):
    return set(case.list_record_names()) - NAMES_WITHOUT_LOOKUP.get(str(case), set())


def remove_approval(case):
    return replace(case, body={**case.body, "approval": None}) if case in APPROVAL_CASES else case


def test_route_table_holds_every_route(app):
    routes = [(method, path) for path, item in app.openapi()["paths"].items() for method in item]

    missing_routes = [
        route for route in routes if not any(case.matches_route(*route) for case in ALL_CASES)
    ]

    assert missing_routes == []


@pytest.mark.parametrize("case", PROTECTED_CASES, ids=str)
def test_missing_token_is_refused(http_client, shop, case):
    assert get_error(case.send(http_client, shop.record_ids)) == (401, "not_authenticated")


@pytest.mark.parametrize("case", PROTECTED_CASES, ids=str)
def test_token_of_deactivated_member_is_refused(shop, case):
    assert get_error(shop.send(case, "deactivated_owner")) == (401, "not_authenticated")


@pytest.mark.parametrize(("case", "role"), pair_cases(lambda case: ALL_ROLES - case.roles), ids=str)
def test_wrong_role_is_refused(shop, case, role):
    assert shop.send(case, role).status_code == 403


@pytest.mark.parametrize(("case", "role"), pair_cases(lambda case: case.roles & MANAGERS), ids=str)
def test_permitted_manager_or_owner_succeeds(shop, case, role):
    response = shop.send(case, role)

    assert response.is_success, response.text


@pytest.mark.parametrize(("case", "role"), pair_cases(lambda case: case.roles - MANAGERS), ids=str)
def test_permitted_cashier_or_salesperson_succeeds_without_costs(shop, case, role):
    response = shop.send(case, role)

    assert response.is_success, response.text
    assert COST_KEY.findall(response.text) == []


def test_manager_sees_costs(shop):
    response = shop.clients["manager"].request("GET", f"/rolls/{shop.record_ids['roll']}")

    assert "unitCost" in COST_KEY.findall(response.text)


@pytest.mark.parametrize("case", APPROVAL_CASES, ids=str)
def test_cashier_without_pin_is_refused(shop, case):
    assert get_error(shop.send(remove_approval(case), "cashier")) == (403, "approval_required")


@pytest.mark.parametrize("case", BRANCH_CASES, ids=str)
def test_manager_of_other_branch_is_refused(shop, case):
    response = shop.send(remove_approval(case), "other_branch_manager")

    assert get_error(response) == (403, "not_allowed")


@pytest.mark.parametrize(
    "path",
    [
        "/slips",
        "/shifts",
        "/expenses",
        "/stocktakes",
        "/transfers",
        "/purchase-orders",
        "/goods-receipts",
    ],
)
def test_unfiltered_list_holds_nothing_of_other_branch(shop, path):
    assert shop.clients["manager"].get(path)["items"]
    assert shop.clients["other_branch_manager"].get(path)["items"] == []


@pytest.mark.parametrize(("case", "record_name"), pair_cases(list_looked_up_names), ids=str)
def test_record_of_other_business_is_not_found(shop, other_shop, case, record_name):
    response = shop.send(case, **{record_name: other_shop.record_ids[record_name]})

    assert get_error(response) == (404, "not_found")


def test_slip_id_of_other_business_makes_separate_slip(shop, other_shop):
    case = get_case("PUT /slips/$pending_slip")

    response = shop.send(case, pending_slip=other_shop.record_ids["pending_slip"])

    assert (response.json()["branchId"], response.json()["number"]) == (
        shop.record_ids["branch"],
        3,
    )


def test_variant_of_other_business_has_no_movements(shop, other_shop):
    response = shop.send(get_case("GET /stock-movements"), piece=other_shop.record_ids["piece"])

    assert response.json()["items"] == []


@pytest.mark.parametrize("case", READ_CASES, ids=str)
def test_response_holds_no_record_of_other_business(shop, other_shop, case):
    response_text = shop.send(case).text

    assert [name for name, id in other_shop.record_ids.items() if id in response_text] == []
