"""These tests share two businesses, which `Shop.send` leaves unchanged."""

import pytest

from tests.access.shop import Shop


@pytest.fixture(scope="session")
def shop(http_client):
    return Shop(http_client)


@pytest.fixture(scope="session")
def other_shop(http_client):
    return Shop(http_client)
