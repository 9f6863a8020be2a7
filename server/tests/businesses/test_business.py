import pytest

from tests.support.client import get_field_error


def test_update_reaches_every_member(owner_client, salesperson_client):
    body = {"name": "Noor", "brandColor": "teal", "timeZone": "Asia/Dubai", "paymentTermsDays": 45}

    owner_client.patch("/business", body)

    assert salesperson_client.get("/members/me")["business"].items() >= body.items()


def test_null_removes_discount_cap(owner_client):
    owner_client.patch("/business", {"discountCapPercent": "10"})

    business = owner_client.patch("/business", {"discountCapPercent": None})

    assert business["discountCapPercent"] is None


@pytest.mark.parametrize(
    ("field", "value"),
    [("brandColor", "#FFFF00"), ("discountCapPercent", "101"), ("paymentTermsDays", -1)],
)
def test_update_names_invalid_field(owner_client, field, value):
    response = owner_client.request("PATCH", "/business", {field: value})

    assert get_field_error(response) == (422, field)
