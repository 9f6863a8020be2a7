"""Reads the log of a production API process."""

import re

import psycopg
import pytest

from dev.databases import create_temporary_database, migrate_database
from tests.support.accounts import PASSWORD, sign_up
from tests.support.client import get_error
from tests.support.processes import wait_until
from tests.support.servers import ApiProcess, build_environment, parse_log
from tests.support.shifts import create_cash_movement
from tests.support.staff import accept_invite, create_invite, log_in
from tests.support.tills import Till

PIN = "739184"


@pytest.fixture(scope="module")
def private_database_url():
    """A database whose schema a test may break."""
    with create_temporary_database() as url:
        migrate_database(url)
        yield url


@pytest.fixture(scope="module")
def api(private_database_url, tmp_path_factory):
    with ApiProcess(tmp_path_factory.mktemp("api"), build_environment(private_database_url)) as api:
        yield api


def wait_for_record(api, response, logger="app.core.logs"):
    expected_fields = {"request_id": response.headers["X-Request-ID"], "logger": logger}.items()
    [record] = wait_until(
        lambda: [line for line in parse_log(api.read_log()) if expected_fields <= line.items()]
    )
    return record


def test_request_is_logged_with_id_of_its_response(api):
    response = api.http_client.get("/customers", params={"search": "Ayesha"})

    record = wait_for_record(api, response)
    assert (record["method"], record["path"], record["status"]) == ("GET", "/customers", 401)
    assert "Ayesha" not in api.read_log()


def test_log_holds_no_credential(api):
    till = Till(api.http_client)
    invite_code = create_invite(till.client, till.branch_id)["inviteCode"]
    approval = {"memberId": till.owner["id"], "pin": PIN}

    log_in(api.http_client, till.owner["email"])
    log_in(api.http_client, till.owner["email"], f"wrong-{PASSWORD}")
    log_in(api.http_client, "invalid address")
    accept_invite(api.http_client, invite_code)
    till.client.put("/members/me/pin", {"pin": PIN, "password": PASSWORD})
    create_cash_movement(till.client, till.shift, "paid_in", "1", approval=approval)
    wait_for_record(api, api.http_client.post("/auth/refresh", json=till.client.tokens))

    log = api.read_log()
    credentials = [PASSWORD, invite_code, *till.client.tokens.values()]
    assert [credential for credential in credentials if credential in log] == []
    # Ids and timestamps can hold any six digits.
    assert PIN not in re.sub(r'"(process|timestamp)": [^,}]+|\[\d+\]|[0-9a-f-]{32,}', "", log)


def test_unexpected_error_is_json_and_logs_its_traceback(api, private_database_url):
    client = sign_up(api.http_client)
    with psycopg.connect(private_database_url) as connection:
        connection.execute("ALTER TABLE device RENAME TO missing_device")

    response = client.request("PUT", "/devices", {"token": "device-token-value"})

    assert get_error(response) == (500, "unexpected")
    assert wait_for_record(api, response)["status"] == 500
    assert "UndefinedTable" in wait_for_record(api, response, "uvicorn.error")["exc_info"]
    assert "device-token-value" not in api.read_log()
