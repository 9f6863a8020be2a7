import pytest

from tests.support.sales import build_piece_line, create_slip


@pytest.fixture
def create_pending_slip(cashier_client, create_piece_variant):
    def create(total):
        variant = create_piece_variant(basePrice=total)
        return create_slip(cashier_client, [build_piece_line(variant)])

    return create
