"""A return at a branch other than the one that made the sale."""

import pytest
from sqlmodel import select

from app.payments.models import Payment, PaymentKind
from app.sales.models import SoldLine, SoldLineKind
from tests.support.accounts import build_approval
from tests.support.client import get_error
from tests.support.reversals import create_return, get_remnant, request_return
from tests.support.shifts import create_shift


@pytest.fixture
def other_manager_client(create_member_client, other_branch_id):
    return create_member_client("manager", [other_branch_id])


@pytest.fixture(autouse=True)
def other_shift(other_manager_client, other_branch_id):
    return create_shift(other_manager_client, other_branch_id, "5000")


def test_cash_and_stock_move_in_returning_branch(
    other_manager_client, other_branch_id, other_shift, cut_slip
):
    reversal = create_return(other_manager_client, cut_slip)

    assert reversal["shiftId"] == other_shift["id"]
    assert get_remnant(other_manager_client, reversal)["branchId"] == other_branch_id


def test_sale_reverses_in_selling_branch(other_manager_client, session, branch_id, cut_slip):
    create_return(other_manager_client, cut_slip)

    sold_line = session.exec(select(SoldLine).filter_by(kind=SoldLineKind.REVERSAL)).one()
    refund = session.exec(select(Payment).filter_by(kind=PaymentKind.REFUND)).one()
    assert {str(sold_line.branch_id), str(refund.branch_id)} == {branch_id}


def test_owner_chooses_returning_branch(owner_client, other_branch_id, cut_slip):
    reversal = create_return(owner_client, cut_slip, branchId=other_branch_id)

    assert reversal["branchId"] == other_branch_id


def test_return_rejects_unassigned_branch(other_manager_client, branch_id, cut_slip):
    response = request_return(other_manager_client, cut_slip, branchId=branch_id)

    assert get_error(response) == (403, "not_allowed")


def test_approver_must_work_in_returning_branch(cashier_client, other_manager_client, cut_slip):
    approval = build_approval(other_manager_client)

    response = request_return(cashier_client, cut_slip, approval=approval)

    assert get_error(response) == (403, "not_allowed")
