"""Each input limit, at its boundary. Import files have theirs in tests/imports."""

from dataclasses import replace

import pytest

from tests.access.route_table import get_case
from tests.support.client import get_error

MEBIBYTE = 1024 * 1024
CUT = {"variantId": "$fabric", "rollId": "$roll", "qty": "0.1"}
PURCHASE_LINE = {"variantId": "$piece", "qty": "1", "cost": "60"}

# The route, the field, a value at the limit, one past it, and what the message names.
FIELD_LIMITS = [
    ("POST /customers", "name", "n" * 200, "n" * 201, "200"),
    ("POST /customers", "name", "ab", "a\0b", r"\x00"),
    ("POST /suppliers", "note", "n" * 2000, "n" * 2001, "2000"),
    ("POST /suppliers", "note", "ab", "a\0b", r"\x00"),
    ("POST /expenses", "amount", "999999999.99", "1000000000", "999999999.99"),
    ("POST /expenses", "amount", "0.01", "0.001", "2 decimal places"),
    ("POST /shifts", "openingFloat", "0", "-0.01", "greater than or equal to 0"),
    ("POST /rolls", "initialMeters", "999999.99", "1000000", "999999.99"),
    ("POST /rolls", "initialMeters", "0.1", "-0.1", "greater than"),
    ("POST /stock-adjustments", "qtyChange", "-1", "-1000000", "-999999.99"),
    ("POST /tax-rates", "percent", "100", "100.001", "100"),
    ("POST /tax-rates", "percent", "0", "-0.001", "greater than or equal to 0"),
    ("POST /tax-rates", "percent", "0.001", "0.0001", "3 decimal places"),
    ("POST /auth/signup", "password", "p" * 8, "p" * 7, "8 characters"),
    ("POST /auth/signup", "password", "پ" * 36, "پ" * 36 + "p", "72 bytes"),
    ("PUT /members/me/pin", "pin", "1234", "123", "{4,6}"),
    ("PUT /members/me/pin", "pin", "123456", "1234567", "{4,6}"),
    ("POST /slips", "lines", [CUT] * 1000, [CUT] * 1001, "1000"),
]


def send_field(shop, route, field, value):
    case = get_case(route)
    return shop.send(replace(case, body={**case.body, field: value}))


def build_json_body(byte_count):
    return b'{"refreshToken": "unknown"}'.ljust(byte_count)


def post_json_body(http_client, content):
    headers = {"Content-Type": "application/json"}
    return http_client.post("/auth/logout", content=content, headers=headers)


@pytest.mark.parametrize("limit", FIELD_LIMITS, ids=lambda limit: f"{limit[0]} {limit[1]}")
def test_field_is_accepted_up_to_its_limit(shop, limit):
    route, field, value_at_limit, value_past_limit, expected_text = limit

    accepted_response = send_field(shop, route, field, value_at_limit)
    refused_response = send_field(shop, route, field, value_past_limit)

    assert accepted_response.is_success, accepted_response.text
    assert (refused_response.status_code, refused_response.json()["field"]) == (422, field)
    assert expected_text in refused_response.json()["message"]


@pytest.mark.parametrize(
    "route", ["POST /transfers", "POST /purchase-orders", "POST /goods-receipts"]
)
def test_document_above_line_limit_is_refused(shop, route):
    response = send_field(shop, route, "lines", [PURCHASE_LINE] * 1001)

    assert response.status_code == 422
    assert "at most 1000 items" in response.json()["message"]


def test_json_body_at_limit_is_accepted(http_client):
    assert post_json_body(http_client, build_json_body(MEBIBYTE)).is_success


@pytest.mark.parametrize("is_chunked", [False, True])
def test_json_body_above_limit_is_refused(http_client, is_chunked):
    body = build_json_body(MEBIBYTE + 1)

    response = post_json_body(http_client, iter([body]) if is_chunked else body)

    assert get_error(response) == (413, "body_too_large")
    assert f"max_bytes={MEBIBYTE}" in response.json()["message"]


@pytest.mark.parametrize(
    ("route", "max_bytes"),
    [("PUT /branches/$branch/logo", 2 * MEBIBYTE), ("POST /imports/products", 10 * MEBIBYTE)],
)
@pytest.mark.parametrize("excess_bytes", [1, MEBIBYTE])
def test_file_above_limit_is_refused(shop, route, max_bytes, excess_bytes):
    response = shop.send(replace(get_case(route), body=bytes(max_bytes + excess_bytes)))

    assert get_error(response) == (413, "body_too_large")
    assert f"{max_bytes // MEBIBYTE} MB" in response.json()["message"]
