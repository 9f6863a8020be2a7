"""Each worker has one migrated database, and each test signs up a business of its own in it."""

import gc
from uuid import UUID

import psycopg
import pytest
from fastapi.testclient import TestClient

from app.core.database import open_session, set_business
from app.core.permissions import Role
from app.core.security import hash_secret
from app.members.models import Member
from dev.databases import create_temporary_database, migrate_database
from dev.server import create_dev_app
from tests.support.accounts import PASSWORD, PIN, generate_email, sign_up
from tests.support.client import MemberClient, parse_success
from tests.support.shifts import create_shift
from tests.support.staff import log_in


def pytest_collection_finish():
    """Tune garbage collection as `app/main.py` does."""
    gc.freeze()
    gc.set_threshold(10_000)


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        migrate_database(url)
        yield url


@pytest.fixture(scope="session")
def app(database_url):
    return create_dev_app(database_url)


@pytest.fixture(scope="session")
def http_client(app):
    with TestClient(app) as client:
        yield client


@pytest.fixture
def admin_connection(database_url):
    """A connection as the tables' owner, to which no policy applies."""
    with psycopg.connect(database_url, autocommit=True) as connection:
        yield connection


@pytest.fixture
def owner_client(http_client):
    return sign_up(http_client)


@pytest.fixture
def other_business_client(http_client):
    return sign_up(http_client)


@pytest.fixture
def owner(owner_client):
    return owner_client.get("/members/me")


@pytest.fixture
def business_id(owner):
    return owner["businessId"]


@pytest.fixture
def branch_id(owner):
    return owner["branchIds"][0]


@pytest.fixture
def other_branch_id(owner_client, branch_id):
    return owner_client.post("/branches", {"name": "Second"})["id"]


@pytest.fixture
def session(app, business_id):
    """A session as the API has it, confined to the test's business."""
    with open_session(app.state.engine) as session:
        set_business(session, UUID(business_id))
        yield session


@pytest.fixture
def create_member_client(app, http_client, session, business_id, branch_id):
    def create(role, branch_ids=(branch_id,)):
        member = Member(
            business_id=UUID(business_id),
            email=generate_email(),
            display_name=role.title(),
            role=Role(role),
            branch_ids=[UUID(value) for value in branch_ids],
            password_hash=hash_secret(app.state.settings, PASSWORD),
            pin_hash=hash_secret(app.state.settings, PIN) if role == "manager" else None,
        )
        session.add(member)
        session.commit()
        response = log_in(http_client, member.email)
        return MemberClient(http_client, parse_success(response))

    return create


@pytest.fixture
def manager_client(create_member_client):
    return create_member_client("manager")


@pytest.fixture
def cashier_client(create_member_client):
    return create_member_client("cashier")


@pytest.fixture
def salesperson_client(create_member_client):
    return create_member_client("salesperson")


@pytest.fixture
def open_shift(cashier_client, branch_id):
    return create_shift(cashier_client, branch_id, "500")


@pytest.fixture
def create_product(owner_client):
    def create(**fields):
        defaults = {"name": "Lawn", "unit": "meter", "costPrice": "600", "basePrice": "1000"}
        return owner_client.post("/products", {**defaults, "variants": [{}], **fields})

    return create


@pytest.fixture
def create_roll(owner_client, branch_id, create_product):
    """Create a roll of `variant`, or of a new fabric that sells at 1,000 and costs 600."""

    def create(initial_meters="50", variant=None, **fields):
        variant = variant or create_product()["variants"][0]
        body = {"variantId": variant["id"], "branchId": branch_id, "initialMeters": initial_meters}
        return owner_client.post("/rolls", {**body, **fields})

    return create


@pytest.fixture
def create_piece_variant(owner_client, branch_id, create_product):
    """Create a piece product that sells at 1,000 and costs 600, and return its stocked variant."""

    def create(qty="10", **product_fields):
        fields = {"name": "Kurta", "unit": "piece", **product_fields}
        variant = create_product(**fields)["variants"][0]
        body = {"branchId": branch_id, "variantId": variant["id"], "qtyChange": qty}
        owner_client.post("/stock-adjustments", {**body, "reason": "opening"})
        return variant

    return create
