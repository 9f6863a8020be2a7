import pytest

from tests.support.catalogue import create_tax_rate


def list_actions(client, **params):
    return [event["action"] for event in client.list_items("/audit/events", **params)]


def test_events_are_listed_newest_first(owner_client, open_shift):
    assert list_actions(owner_client) == ["shift.opened", "branch.created", "business.created"]


def test_events_filter_by_actor(owner_client, open_shift):
    assert list_actions(owner_client, actor=open_shift["cashierUid"]) == ["shift.opened"]


def test_events_filter_by_entities(owner_client, open_shift):
    assert list_actions(owner_client, entity=["shift", "branch"]) == [
        "shift.opened",
        "branch.created",
    ]


def test_events_filter_by_date(owner_client):
    assert list_actions(owner_client, endDate="2020-01-01") == []


def test_product_update_names_its_tax_rate(owner_client, create_product):
    rate = create_tax_rate(owner_client, percent="18")
    product = create_product(taxRateId=rate["id"])

    owner_client.patch(f"/products/{product['id']}", {"taxRateId": None})

    event = owner_client.list_items("/audit/events")[0]
    assert event["payload"]["changes"] == {"taxRate": {"old": "GST", "new": None}}


@pytest.mark.parametrize("query", ["startDate=0001-01-01", "endDate=9999-12-31"])
def test_events_reject_date_that_overflows_in_utc(owner_client, query):
    assert owner_client.request("GET", f"/audit/events?{query}").status_code == 422


def test_unchanged_business_appends_no_event(owner_client):
    owner_client.patch("/business", {"name": "Test Fabrics"})

    assert "business.updated" not in list_actions(owner_client)


def test_unchanged_tax_rate_appends_no_event(owner_client):
    rate = create_tax_rate(owner_client, percent="18")

    owner_client.patch(f"/tax-rates/{rate['id']}", {"percent": "18"})

    assert "tax_rate.updated" not in list_actions(owner_client)
