import subprocess
from datetime import UTC, datetime

import pytest
from fastapi.testclient import TestClient

from app.backups.service import create_backup
from dev.databases import create_temporary_database
from dev.server import create_dev_app
from tests.support.accounts import sign_up
from tests.support.client import MemberClient, parse_success
from tests.support.staff import log_in
from tests.support.tills import Till

RESTORE_COMMAND = ["pg_restore", "--no-owner", "--single-transaction"]


@pytest.fixture
def empty_database_url():
    with create_temporary_database() as url:
        yield url


def test_restored_database_signs_in_sells_and_verifies(
    app, http_client, empty_database_url, tmp_path
):
    till = Till(http_client)
    first_slip_id = till.sell_meter()
    settings = app.state.settings.model_copy(update={"backup_directory": tmp_path})
    backup_path = create_backup(settings, now=datetime.now(UTC))

    subprocess.run([*RESTORE_COMMAND, f"--dbname={empty_database_url}", backup_path], check=True)

    with TestClient(create_dev_app(empty_database_url)) as restored_client:
        tokens = parse_success(log_in(restored_client, till.owner["email"]))
        till.client = MemberClient(restored_client, tokens)
        till.assert_sold_once([first_slip_id, till.sell_meter()])
        assert sign_up(restored_client).get("/slips")["items"] == []
