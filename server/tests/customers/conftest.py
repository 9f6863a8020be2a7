import pytest
from sqlmodel import select

from app.audit.models import AuditEvent
from tests.support.sales import build_piece_line, create_slip


@pytest.fixture
def create_customer_slip(cashier_client, open_shift, create_piece_variant):
    """Create a pending slip of `qty` pieces at 1,000 each."""
    variant = create_piece_variant(qty="100")

    def create(customer, qty):
        lines = [build_piece_line(variant, qty)]
        return create_slip(cashier_client, lines, customerId=customer["id"])

    return create


@pytest.fixture
def list_audit_payloads(session):
    def list_payloads(action):
        return session.exec(select(AuditEvent.payload).filter_by(action=action)).all()

    return list_payloads
