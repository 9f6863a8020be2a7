import pytest

from tests.support.audit_events import get_last_event
from tests.support.catalogue import create_tax_rate
from tests.support.client import get_error


def deactivate_branch(client, branch_id):
    return client.request("PATCH", f"/branches/{branch_id}", {"active": False})


def test_repeated_creation_adds_one_branch(owner_client):
    for _ in range(2):
        owner_client.post("/branches", {"name": "Second"}, idempotency_key="key")

    assert len(owner_client.list_items("/branches")) == 2


def test_update_changes_only_given_fields(owner_client, owner, branch_id):
    body = {"receiptHeader": "<b>&</b>", "receiptLanguage": "ur", "taxNumber": "12-3"}

    owner_client.patch(f"/branches/{branch_id}", {**body, "name": None})

    assert owner_client.list_items("/branches") == [{**owner["branches"][0], **body}]


def test_unlisted_tax_rate_is_not_charged(owner_client, branch_id, create_piece_variant):
    variant = create_piece_variant(
        taxRateId=create_tax_rate(owner_client, percent="18", inclusive=False)["id"]
    )

    owner_client.patch(f"/branches/{branch_id}", {"taxRateIds": []})

    body = {"branchId": branch_id, "lines": [{"variantId": variant["id"], "qty": "1"}]}
    assert owner_client.post("/slips", body)["total"] == "1000.00"


def test_tax_rate_change_is_audited_with_names(session, owner_client, branch_id):
    create_tax_rate(owner_client, percent="18", inclusive=False)

    owner_client.patch(f"/branches/{branch_id}", {"taxRateIds": []})

    changes = {"taxRates": {"old": ["GST"], "new": []}}
    assert get_last_event(session) == ("branch.updated", {"name": "Main", "changes": changes})


def test_tax_rate_of_other_business_is_not_found(owner_client, other_business_client, branch_id):
    body = {
        "taxRateIds": [create_tax_rate(other_business_client, percent="18", inclusive=False)["id"]]
    }

    assert owner_client.request("PATCH", f"/branches/{branch_id}", body).status_code == 404


def test_branch_of_other_business_is_not_found(other_business_client, other_branch_id):
    assert deactivate_branch(other_business_client, other_branch_id).status_code == 404


def test_last_active_branch_cannot_be_deactivated(owner_client, branch_id, other_branch_id):
    deactivate_branch(owner_client, other_branch_id)

    assert get_error(deactivate_branch(owner_client, branch_id)) == (409, "last_branch")


def test_open_shift_blocks_deactivation(owner_client, branch_id, other_branch_id, open_shift):
    assert get_error(deactivate_branch(owner_client, branch_id)) == (409, "branch_has_open_shift")


@pytest.mark.parametrize(("active", "expected_status"), [(False, 409), (True, 201)])
def test_deactivated_branch_opens_shift_only_once_reactivated(
    owner_client, other_branch_id, active, expected_status
):
    deactivate_branch(owner_client, other_branch_id)

    owner_client.patch(f"/branches/{other_branch_id}", {"active": active})

    body = {"branchId": other_branch_id, "openingFloat": "0"}
    assert owner_client.request("POST", "/shifts", body).status_code == expected_status
