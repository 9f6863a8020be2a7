from uuid import UUID

import pytest
from sqlalchemy.exc import OperationalError, ProgrammingError
from sqlmodel import delete, func, select

from app.branches.models import Branch
from app.core.database import bypass_row_security, open_session
from app.stock.models import StockMovement
from tests.support.client import get_error


def test_unfiltered_query_returns_only_own_rows(session, branch_id, other_business_client):
    assert session.exec(select(Branch.id)).all() == [UUID(branch_id)]


def test_session_stays_confined_after_commit(session, branch_id, other_business_client):
    session.exec(select(Branch.id))
    session.commit()

    assert session.exec(select(Branch.id)).all() == [UUID(branch_id)]


def test_session_without_business_sees_no_rows(app, branch_id):
    with open_session(app.state.engine) as session:
        assert session.exec(select(Branch.id)).all() == []


def test_row_of_other_business_cannot_be_inserted(session, other_business_client):
    other_business_id = UUID(other_business_client.get("/business")["id"])
    session.add(Branch(business_id=other_business_id, name="Branch", tax_rate_ids=[]))

    with pytest.raises(ProgrammingError, match="row-level security"):
        session.commit()


def test_append_only_table_refuses_delete(session):
    with pytest.raises(ProgrammingError, match="permission denied"):
        session.exec(delete(StockMovement))


def test_every_business_table_has_row_security(admin_connection):
    unprotected = admin_connection.execute(
        "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND NOT rowsecurity"
    )

    assert {name for (name,) in unprotected} == {"alembic_version", "auth_attempt"}


def test_record_of_other_business_is_not_found(other_business_client, create_roll):
    response = other_business_client.request("GET", f"/rolls/{create_roll()['id']}")

    assert get_error(response) == (404, "not_found")


def test_session_is_confined_after_error_in_bypass(session, branch_id, other_business_client):
    with pytest.raises(LookupError), bypass_row_security(session):
        raise LookupError

    assert session.exec(select(Branch.id)).all() == [UUID(branch_id)]


def test_connection_lost_in_bypass_raises_operational_error(session):
    with pytest.raises(OperationalError), bypass_row_security(session):
        session.exec(select(func.pg_terminate_backend(func.pg_backend_pid())))
