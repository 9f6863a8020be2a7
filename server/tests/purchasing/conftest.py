import pytest

from tests.support.purchasing import create_supplier


@pytest.fixture
def supplier(owner_client):
    return create_supplier(owner_client)


@pytest.fixture
def fabric(create_product):
    """A variant without stock that costs 600 per meter."""
    return create_product()["variants"][0]


@pytest.fixture
def get_cost_price(owner_client):
    return lambda variant: owner_client.get(f"/products/{variant['productId']}")["costPrice"]
