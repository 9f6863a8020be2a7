import pytest

from app.core.security import hash_token
from app.jobs.cleanup import delete_expired_records
from tests.support.accounts import generate_email
from tests.support.jobs import run_job
from tests.support.staff import create_invite, log_in, request_password_reset


@pytest.fixture
def expiring_records(http_client, owner_client, owner, branch_id):
    create_invite(owner_client, branch_id)
    request_password_reset(http_client, owner["email"])
    owner_client.post("/branches", {"name": "Second"}, idempotency_key="key")


@pytest.fixture
def count_rows_after_cleanup(app, admin_connection):
    """Backdate `column` by `age` in the rows that match `condition`, and count those kept."""

    def count(table, column, age, condition):
        update = f"UPDATE {table} SET {column} = {column} - %s::interval WHERE {condition}"
        assert admin_connection.execute(update, [age]).rowcount > 0
        run_job(app, delete_expired_records)
        return admin_connection.execute(f"SELECT FROM {table} WHERE {condition}").rowcount

    return count


@pytest.mark.parametrize(
    ("table", "column", "age", "expected_count"),
    [
        ("sign_in", "expires_at", "59 days", 1),
        ("sign_in", "expires_at", "61 days", 0),
        ("invite", "expires_at", "6 days", 1),
        ("invite", "expires_at", "8 days", 0),
        ("password_reset", "expires_at", "20 minutes", 1),
        ("password_reset", "expires_at", "31 minutes", 0),
        ("pending_mail", "expires_at", "20 minutes", 2),
        ("pending_mail", "expires_at", "8 days", 0),
        ("idempotency_record", "created_at", "89 days", 1),
        ("idempotency_record", "created_at", "91 days", 0),
    ],
)
def test_cleanup_deletes_only_expired_records(
    count_rows_after_cleanup, expiring_records, business_id, table, column, age, expected_count
):
    condition = f"business_id = '{business_id}'"

    assert count_rows_after_cleanup(table, column, age, condition) == expected_count


@pytest.mark.parametrize(("age", "expected_count"), [("1 minute", 1), ("6 minutes", 0)])
def test_cleanup_keeps_attempts_that_still_count(
    count_rows_after_cleanup, http_client, age, expected_count
):
    email = generate_email()
    log_in(http_client, email)
    subject_hash = hash_token(f"login:{email}")
    condition = f"subject_hash = '{subject_hash}'"

    assert count_rows_after_cleanup("auth_attempt", "at", age, condition) == expected_count
