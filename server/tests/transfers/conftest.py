import pytest

from tests.support.client import parse_success


@pytest.fixture
def request_transfer(owner_client, branch_id, other_branch_id):
    def request(*lines, client=owner_client, **fields):
        body = {"fromBranch": branch_id, "toBranch": other_branch_id, "lines": lines, **fields}
        return client.request("POST", "/transfers", body)

    return request


@pytest.fixture
def create_transfer(request_transfer):
    return lambda *lines: parse_success(request_transfer(*lines))


@pytest.fixture
def create_sent_transfer(owner_client, create_transfer):
    return lambda *lines: owner_client.post(f"/transfers/{create_transfer(*lines)['id']}/send")


@pytest.fixture
def receiver_client(create_member_client, other_branch_id):
    return create_member_client("manager", [other_branch_id])


@pytest.fixture
def variant(create_piece_variant):
    return create_piece_variant(qty="25")


@pytest.fixture
def piece_line(variant):
    return {"variantId": variant["id"], "qty": "10"}


@pytest.fixture
def list_branch_values(owner_client):
    """Return one field of a variant's stock, for the sender and then for the receiver."""

    def list_values(variant_id, field="totalQty"):
        branches = owner_client.get(f"/variants/{variant_id}/stock")["branches"]
        return [branch[field] for branch in branches]

    return list_values
