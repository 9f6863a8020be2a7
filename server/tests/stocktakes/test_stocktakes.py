from functools import partial

import pytest

from tests.support.client import get_error, parse_success, run_concurrently
from tests.support.sales import build_piece_line, make_sale
from tests.support.stock import get_roll, get_stock_qty


@pytest.fixture
def stocktake_path(owner_client, branch_id):
    """The path of an open stocktake."""
    return f"/stocktakes/{owner_client.post('/stocktakes', {'branchId': branch_id})['id']}"


@pytest.fixture
def variant(create_piece_variant):
    return create_piece_variant(qty="10")


@pytest.fixture
def count_pieces(owner_client, stocktake_path, variant):
    def count(qty, client=owner_client, **fields):
        return client.post(
            f"{stocktake_path}/counts", {"variantId": variant["id"], "qty": qty, **fields}
        )

    return count


@pytest.fixture
def request_roll_count(owner_client, stocktake_path):
    def request(roll, qty, **fields):
        body = {"variantId": roll["variantId"], "rollId": roll["id"], "qty": qty, **fields}
        return owner_client.request("POST", f"{stocktake_path}/counts", body)

    return request


@pytest.fixture
def sell_pieces(cashier_client, open_shift, variant):
    def sell(qty):
        make_sale(cashier_client, [build_piece_line(variant, qty)])

    return sell


@pytest.fixture
def get_piece_qty(owner_client, branch_id, variant):
    return partial(get_stock_qty, owner_client, branch_id, variant)


def test_sale_after_count_is_no_difference(
    owner_client, stocktake_path, count_pieces, sell_pieces, get_piece_qty
):
    count_pieces("10")
    sell_pieces("3")

    stocktake = owner_client.post(f"{stocktake_path}/post")

    assert stocktake["differenceCount"] == 0
    assert get_piece_qty() == "7.00"


def test_loss_is_posted_on_top_of_later_sale(
    owner_client, stocktake_path, count_pieces, sell_pieces, get_piece_qty
):
    count_pieces("8")
    sell_pieces("3")

    stocktake = owner_client.post(f"{stocktake_path}/post")

    assert stocktake["differenceValue"] == "-1200.00"
    assert get_piece_qty() == "5.00"


def test_roll_difference_is_posted_as_stocktake_movement(
    owner_client, stocktake_path, create_roll, request_roll_count
):
    roll = create_roll("50")
    request_roll_count(roll, "50.5")

    owner_client.post(f"{stocktake_path}/post")

    movement = owner_client.list_items(f"/rolls/{roll['id']}/movements")[0]
    assert (movement["kind"], movement["qtyChange"]) == ("stocktake", "0.50")


def test_recount_replaces_count_and_recorded_qty(
    owner_client, stocktake_path, count_pieces, sell_pieces
):
    count_pieces("4")
    sell_pieces("3")

    count = count_pieces("7")

    stocktake = owner_client.get(stocktake_path)
    assert owner_client.list_items(f"{stocktake_path}/counts") == [count]
    assert (stocktake["countedCount"], stocktake["differenceCount"]) == (1, 0)


def test_addition_after_sale_is_no_difference(count_pieces, sell_pieces):
    count_pieces("6")
    sell_pieces("1")

    count = count_pieces("4", isAddition=True)

    assert (count["qty"], count["difference"]) == ("10.00", "0.00")


def test_concurrent_additions_are_summed(
    owner_client, manager_client, stocktake_path, count_pieces
):
    clients = [owner_client, manager_client] * 2

    run_concurrently([partial(count_pieces, "1", client, isAddition=True) for client in clients])

    assert [count["qty"] for count in owner_client.list_items(f"{stocktake_path}/counts")] == [
        "4.00"
    ]


def test_review_lists_only_differences(
    owner_client, stocktake_path, count_pieces, create_roll, request_roll_count
):
    parse_success(request_roll_count(create_roll("50"), "50"))
    count = count_pieces("9")

    assert owner_client.list_items(f"{stocktake_path}/counts", onlyDifferences=True) == [count]


def test_uncounted_stock_is_listed_by_product(
    owner_client, stocktake_path, variant, create_roll, request_roll_count
):
    counted_roll = create_roll("50")
    uncounted_roll = create_roll("20", variant={"id": counted_roll["variantId"]})
    request_roll_count(counted_roll, "50")

    first_page = owner_client.get(f"{stocktake_path}/uncounted", limit=1)
    second_page = owner_client.get(f"{stocktake_path}/uncounted", cursor=first_page["nextCursor"])

    assert [line["id"] for line in first_page["items"]] == [variant["id"]]
    assert [line["id"] for line in second_page["items"]] == [uncounted_roll["id"]]


def test_uncounted_page_skips_counted_products(
    owner_client, stocktake_path, count_pieces, create_roll
):
    count_pieces("10")
    roll = create_roll()

    lines = owner_client.list_items(f"{stocktake_path}/uncounted", limit=1)

    assert [line["id"] for line in lines] == [roll["id"]]


def test_posting_leaves_uncounted_stock_unchanged(owner_client, stocktake_path, get_piece_qty):
    stocktake = owner_client.post(f"{stocktake_path}/post")

    assert stocktake["uncountedCount"] == 1
    assert get_piece_qty() == "10.00"


def test_roll_counted_as_zero_is_depleted(
    owner_client, stocktake_path, create_roll, request_roll_count
):
    roll = create_roll()
    request_roll_count(roll, "0")

    owner_client.post(f"{stocktake_path}/post")

    assert get_roll(owner_client, roll)["status"] == "depleted"


def test_removed_count_is_uncounted_again(owner_client, count_pieces):
    count = count_pieces("3")

    stocktake = owner_client.delete(f"/stocktake-counts/{count['id']}")

    assert (stocktake["uncountedCount"], stocktake["differenceValue"]) == (1, "0.00")


def test_count_below_later_sales_is_outdated(
    owner_client, stocktake_path, count_pieces, sell_pieces
):
    count = count_pieces("2")
    sell_pieces("5")

    response = owner_client.request("POST", f"{stocktake_path}/post")

    assert get_error(response) == (409, "count_outdated")
    assert response.json()["lineIds"] == [count["id"]]


@pytest.mark.parametrize("reason", ["remeasure", "opening"])
def test_count_before_correction_is_outdated(
    reason, owner_client, stocktake_path, branch_id, variant, count_pieces
):
    count_pieces("12")
    adjustment = {"variantId": variant["id"], "qtyChange": "2", "reason": reason}
    owner_client.post("/stock-adjustments", {**adjustment, "branchId": branch_id})

    assert get_error(owner_client.request("POST", f"{stocktake_path}/post")) == (
        409,
        "count_outdated",
    )


def test_count_with_stale_expected_qty_is_refused(create_roll, request_roll_count):
    response = request_roll_count(create_roll("46.5"), "50", expectedQty="50")

    assert get_error(response) == (409, "qty_changed")


def test_roll_of_other_branch_cannot_be_counted(create_roll, request_roll_count, other_branch_id):
    response = request_roll_count(create_roll(branchId=other_branch_id), "50")

    assert get_error(response) == (409, "insufficient_stock")


def test_posting_twice_applies_once(owner_client, stocktake_path, count_pieces, get_piece_qty):
    count_pieces("8")

    responses = run_concurrently(
        [partial(owner_client.request, "POST", f"{stocktake_path}/post")] * 2
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert get_piece_qty() == "8.00"


def test_cancelling_changes_no_stock(owner_client, stocktake_path, count_pieces, get_piece_qty):
    count_pieces("8")

    stocktake = owner_client.post(f"{stocktake_path}/cancel")

    assert stocktake["status"] == "cancelled"
    assert get_piece_qty() == "10.00"


def test_branch_has_one_open_stocktake(owner_client, stocktake_path, branch_id):
    response = owner_client.request("POST", "/stocktakes", {"branchId": branch_id})

    assert get_error(response) == (409, "stocktake_already_open")


def test_manager_of_other_branch_has_no_access(
    create_member_client, stocktake_path, other_branch_id
):
    client = create_member_client("manager", [other_branch_id])

    assert client.request("POST", f"{stocktake_path}/post").status_code == 403
    assert client.list_items("/stocktakes") == []
