from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from tests.support.client import parse_success

AGE_BUCKET_NAMES = ["days0To30", "days31To60", "days61To90", "daysOver90"]
BUCKET_NAMES = ["notYetDue", *AGE_BUCKET_NAMES]


def format_days_ago(day_count):
    """Return the business date `day_count` days ago, in the time zone of the test business."""
    return str(datetime.now(ZoneInfo("Asia/Karachi")).date() - timedelta(days=day_count))


def create_customer(client, name="Ayesha", *, balance="0", age_days=0, **fields):
    """Create a customer whose opening `balance` is `age_days` old."""
    opening = {"openingBalance": balance, "openingBalanceDate": format_days_ago(age_days)}
    return client.post("/customers", {"name": name, **opening, **fields})


def get_customer(client, customer):
    return client.get(f"/customers/{customer['id']}")


def get_balance(client, customer):
    return get_customer(client, customer)["balance"]


def list_ledger(client, customer):
    return client.list_items(f"/customers/{customer['id']}/ledger")


def get_buckets(client, customer, **params):
    """Return the customer's aging buckets that are not zero."""
    aging = client.get(f"/customers/{customer['id']}/aging", **params)
    return {name: aging[name] for name in BUCKET_NAMES if aging[name] != "0.00"}


def request_repayment(client, customer, amount, *, idempotency_key=None, **fields):
    """Repay in cash at the first branch of the client's member, unless `fields` differ."""
    branch_id = client.get_first_branch_id()
    body = {"branchId": branch_id, "method": "cash", "amount": amount, **fields}
    path = f"/customers/{customer['id']}/repayments"
    return client.request("POST", path, body, idempotency_key=idempotency_key)


def take_repayment(client, customer, amount, **options):
    return parse_success(request_repayment(client, customer, amount, **options))
