from functools import partial

from tests.support.accounts import build_approval
from tests.support.audit_events import get_event_payload
from tests.support.client import get_error, run_concurrently
from tests.support.customers import create_customer, get_balance
from tests.support.sales import build_cut_line, create_slip, request_settlement, settle_slip
from tests.support.shifts import create_shift


def create_customer_near_limit(owner_client):
    return create_customer(owner_client, balance="9000", creditLimit="10000")


def test_acceptance_check_5_charge_above_limit_is_refused_without_pin(
    owner_client, cashier_client, create_customer_slip
):
    customer = create_customer_near_limit(owner_client)
    slip = create_customer_slip(customer, "2")

    response = request_settlement(cashier_client, slip, ledger="2000")

    assert get_error(response) == (409, "credit_limit_exceeded")
    assert get_balance(owner_client, customer) == "9000.00"


def test_owner_also_needs_pin_above_limit(owner_client, branch_id, create_customer_slip):
    slip = create_customer_slip(create_customer(owner_client), "1")
    create_shift(owner_client, branch_id)

    response = request_settlement(owner_client, slip, ledger="1000")

    assert get_error(response) == (409, "credit_limit_exceeded")


def test_split_payment_may_reach_limit_exactly(owner_client, cashier_client, create_customer_slip):
    slip = create_customer_slip(create_customer_near_limit(owner_client), "2")

    settled = settle_slip(cashier_client, slip, cash="1000", ledger="1000")

    assert settled["customerBalance"] == "10000.00"


def test_pin_override_is_logged_with_approver(
    owner_client, cashier_client, manager_client, create_customer_slip, session
):
    slip = create_customer_slip(create_customer_near_limit(owner_client), "2")
    approval = build_approval(manager_client)

    settle_slip(cashier_client, slip, ledger="2000", approval=approval)

    payload = get_event_payload(session, "customer.credit_limit_overridden")
    assert (payload["approverId"], payload["balance"]) == (approval["memberId"], "11000.00")


def test_concurrent_charges_in_two_branches_respect_limit(
    owner_client, branch_id, other_branch_id, create_member_client, create_roll
):
    customer = create_customer_near_limit(owner_client)
    settlements = []
    for slip_branch_id in (branch_id, other_branch_id):
        client = create_member_client("cashier", [slip_branch_id])
        create_shift(client, slip_branch_id)
        lines = [build_cut_line(create_roll(branchId=slip_branch_id), "1")]
        slip = create_slip(client, lines, customerId=customer["id"])
        settlements.append(partial(request_settlement, client, slip, ledger="1000"))

    responses = run_concurrently(settlements)

    assert sorted(map(get_error, responses)) == [(200, None), (409, "credit_limit_exceeded")]
    assert get_balance(owner_client, customer) == "10000.00"
