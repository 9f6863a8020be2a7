import pytest

from tests.support.sales import build_piece_line, create_slip


@pytest.fixture
def create_customer_slip(cashier_client, open_shift, create_piece_variant):
    """Create a pending slip of `qty` pieces at 1,000 each."""
    variant = create_piece_variant(qty="100")

    def create(customer, qty):
        lines = [build_piece_line(variant, qty)]
        return create_slip(cashier_client, lines, customerId=customer["id"])

    return create
