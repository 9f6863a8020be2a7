import pytest
from alembic import command
from fastapi.testclient import TestClient
from sqlalchemy import NullPool, create_engine, inspect

from app.core.database import parse_database_url
from dev.databases import build_alembic_config, create_temporary_database, migrate_database
from dev.server import create_dev_app
from tests.support.accounts import sign_up
from tests.support.imports import import_file

PRODUCTS_CSV = """Product,Colour,Unit,Price,Cost,Stock
Raw silk,Maroon,meter,1000,600,2
Kurta,Ivory,piece,1000,300,4"""


def test_downgrade_removes_every_table():
    with create_temporary_database() as database_url:
        migrate_database(database_url)

        command.downgrade(build_alembic_config(database_url), "base")

        engine = create_engine(parse_database_url(database_url), poolclass=NullPool)
        assert inspect(engine).get_table_names() == ["alembic_version"]


@pytest.fixture(scope="module")
def upgraded_client():
    """The owner of a shop whose roll and pieces were stored at revision 0001."""
    with create_temporary_database() as database_url:
        migrate_database(database_url)
        with TestClient(create_dev_app(database_url)) as http_client:
            client = sign_up(http_client)
            import_file(client, "products", PRODUCTS_CSV)
            import_file(client, "rolls", "Product,Colour,Meters,Cost\nRaw silk,Maroon,10.5,500")
            command.downgrade(build_alembic_config(database_url), "0001")
            migrate_database(database_url)
            yield client


def test_upgrade_values_stored_stock(upgraded_client):
    [value] = upgraded_client.list_items("/reports/stock-value")

    assert (value["meters"], value["pieces"], value["cost"]) == ("12.50", "4.00", "7650.00")


def test_upgrade_makes_stored_products_searchable(upgraded_client):
    products = upgraded_client.list_items("/products", search="MAROON silk")

    assert [product["name"] for product in products] == ["Raw silk"]
