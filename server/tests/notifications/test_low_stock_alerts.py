from uuid import UUID

import pytest

from app.notifications.tasks import deliver_pending_notifications
from dev.gateways import FakePushGateway, SentPush
from tests.support.jobs import run_job
from tests.support.sales import build_cut_line, build_piece_line, create_slip, make_sale


@pytest.fixture
def variant(create_piece_variant):
    return create_piece_variant(qty="5", variants=[{"lowStockThreshold": "5"}])


@pytest.fixture
def sell_piece(cashier_client, open_shift, variant):
    return lambda: make_sale(cashier_client, [build_piece_line(variant)])


def list_bodies(client, **params):
    return [notification["body"] for notification in client.list_items("/notifications", **params)]


def test_sale_at_threshold_alerts_manager_and_not_owner(manager_client, owner_client, sell_piece):
    sell_piece()

    assert (list_bodies(manager_client), list_bodies(owner_client)) == (["4 left at Main"], [])


def test_branch_without_manager_alerts_owner(
    owner_client, create_member_client, other_branch_id, sell_piece
):
    create_member_client("manager", [other_branch_id])

    sell_piece()

    assert list_bodies(owner_client) == ["4 left at Main"]


def test_increase_below_threshold_does_not_alert(owner_client, variant):
    assert list_bodies(owner_client) == []


def test_item_alerts_once_a_day(owner_client, sell_piece):
    sell_piece()
    sell_piece()

    assert len(list_bodies(owner_client)) == 1


def test_item_alerts_again_on_next_day(admin_connection, business_id, owner_client, sell_piece):
    sell_piece()
    admin_connection.execute(
        "UPDATE notification SET business_date = business_date - 1 WHERE business_id = %s",
        [business_id],
    )

    sell_piece()

    assert list_bodies(owner_client) == ["3 left at Main", "4 left at Main"]


def test_fabric_alert_sums_rolls(
    owner_client, cashier_client, open_shift, create_product, create_roll
):
    variant = create_product(variants=[{"lowStockThreshold": "15"}])["variants"][0]
    roll = create_roll("10", variant)
    create_roll("10", variant)

    make_sale(cashier_client, [build_cut_line(roll, "5.5")])

    assert list_bodies(owner_client) == ["14.5 m left at Main"]


def test_cut_that_becomes_remnant_does_not_alert(owner_client, create_roll):
    slip = create_slip(owner_client, [build_cut_line(create_roll("8"), "3.5")])

    owner_client.post(f"/slips/{slip['id']}/cancel", {"fabricWasCut": True})

    assert list_bodies(owner_client) == []


def test_job_sends_alert_to_gateway_once(app, owner, sell_piece):
    push = FakePushGateway()
    sell_piece()

    for _ in range(2):
        run_job(app, deliver_pending_notifications, push=push)

    assert push.sent.count(SentPush([UUID(owner["id"])], "Low stock: Kurta", "4 left at Main")) == 1


def test_each_device_collects_alert_once(owner_client, sell_piece):
    for token in ("first", "second"):
        owner_client.put("/devices", {"token": token})
    sell_piece()

    pages = [
        owner_client.post("/notifications/collect", {"token": token})
        for token in ("first", "first", "second")
    ]

    assert [len(page["items"]) for page in pages] == [1, 0, 1]


def test_read_alert_leaves_unread_list(owner_client, sell_piece):
    sell_piece()

    owner_client.post("/notifications/read", {})

    assert list_bodies(owner_client, unreadOnly=True) == []
