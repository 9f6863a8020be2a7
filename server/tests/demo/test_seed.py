import pytest
from fastapi.testclient import TestClient

from dev.databases import create_temporary_database, migrate_database
from dev.demo.business import load_accounts
from dev.demo.seed import seed_demo_shop
from dev.server import create_dev_app
from dev.settings import build_dev_settings
from tests.support.client import MemberClient, parse_success
from tests.support.customers import AGE_BUCKET_NAMES, BUCKET_NAMES


@pytest.fixture
def demo_owner_client():
    with create_temporary_database() as database_url:
        migrate_database(database_url)
        seed_demo_shop(build_dev_settings(database_url))
        with TestClient(create_dev_app(database_url)) as http_client:
            login = load_accounts()[0].model_dump(include={"email", "password"})
            tokens = parse_success(http_client.post("/auth/login", json=login))
            yield MemberClient(http_client, tokens)


def test_seeded_history_verifies_and_fills_every_aging_bucket(demo_owner_client):
    verification = demo_owner_client.get("/audit/verify")
    by_charge_date = demo_owner_client.get("/aging/totals", basis="charge_date")
    by_due_date = demo_owner_client.get("/aging/totals", basis="due_date")

    assert verification["valid"]
    assert "0.00" not in [by_charge_date[bucket] for bucket in AGE_BUCKET_NAMES]
    assert "0.00" not in [by_due_date[bucket] for bucket in BUCKET_NAMES]
