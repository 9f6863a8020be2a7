from datetime import UTC, datetime, timedelta

import pytest

from tests.support.imports import get_counts, import_file, summarize_problems

TODAY = datetime.now(UTC).date()
CUSTOMERS = (
    "Name,Phone,Credit limit,Opening balance,Date\n"
    f"Ayesha,03001234567,5000,9000,{TODAY - timedelta(days=45)}\n"
    "Hina,,,-500,"
)


@pytest.fixture
def import_customers(owner_client):
    return lambda content: import_file(owner_client, "customers", content)


def test_opening_balance_ages_from_its_date(owner_client, import_customers):
    report = import_customers(CUSTOMERS)

    ayesha, hina = owner_client.list_items("/customers")
    assert (report["accountCount"], report["openingTotal"]) == (2, "8500.00")
    assert (ayesha["phone"], ayesha["creditLimit"]) == ("03001234567", "5000.00")
    assert (ayesha["balance"], hina["balance"]) == ("9000.00", "-500.00")
    assert owner_client.get(f"/customers/{ayesha['id']}/aging")["days31To60"] == "9000.00"


def test_opening_balance_is_not_revenue(owner_client, import_customers):
    import_customers(CUSTOMERS)

    start_date, end_date = TODAY - timedelta(days=60), TODAY + timedelta(days=1)
    summary = owner_client.get("/reports/summary", startDate=start_date, endDate=end_date)
    assert (summary["grossSales"], summary["revenue"]) == ("0.00", "0.00")


def test_second_import_after_a_repayment_changes_nothing(
    owner_client, cashier_client, open_shift, branch_id, import_customers
):
    import_customers(CUSTOMERS)
    path = f"/customers/{owner_client.list_items('/customers')[0]['id']}"
    repayment = {"branchId": branch_id, "method": "cash", "amount": "9000"}
    cashier_client.post(f"{path}/repayments", repayment)

    report = import_customers(CUSTOMERS)

    assert get_counts(report) == (0, 0, 2)
    assert summarize_problems(report["warnings"]) == [(2, "Opening balance", "value_kept")]
    assert owner_client.get(path)["balance"] == "0.00"


def test_update_keeps_what_the_file_lacks(owner_client, import_customers):
    owner_client.post("/customers", {"name": "Ayesha", "phone": "0300", "creditLimit": "700"})

    import_customers("Customer,Mobile,Balance\nayesha,,250")

    [customer] = owner_client.list_items("/customers")
    assert (customer["phone"], customer["creditLimit"]) == ("0300", "700.00")
    assert customer["balance"] == "250.00"


def test_phone_number_distinguishes_equal_names(import_customers):
    import_customers("Name,Phone\nAli,0300 1234567")

    report = import_customers("Name,Phone\nAli,+92 300 1234567\nAli,0321 7654321")

    assert get_counts(report) == (1, 1, 0)


def test_name_of_several_customers_is_ambiguous(import_customers):
    import_customers("Name,Phone\nAli,111\nAli,222")

    report = import_customers("Name,Balance\nAli,100")

    assert summarize_problems(report["errors"]) == [(2, "Name", "ambiguous_record")]


def test_repeated_customer_names_the_first_row(import_customers):
    report = import_customers("First name,Last name,Balance\nAli,Raza,100\nali,raza,200")

    [error] = report["errors"]
    assert (error["row"], error["code"], error["firstRow"]) == (3, "duplicate_row", 2)


def test_future_date_is_an_error(import_customers):
    report = import_customers(f"Name,Balance,Date\nAli,100,{TODAY + timedelta(days=2)}")

    assert summarize_problems(report["errors"]) == [(2, "Date", "future_date")]


def test_supplier_gets_one_opening_payable_from_two_imports(owner_client):
    content = "Party name,Phone No.,Address,Payable balance,Date\nMills,042,Lahore,80000,2025-12-31"

    for _ in range(2):
        import_file(owner_client, "suppliers", content)

    [supplier] = owner_client.list_items("/suppliers")
    [entry] = owner_client.list_items(f"/suppliers/{supplier['id']}/entries")
    assert (supplier["phone"], supplier["payable"]) == ("042", "80000.00")
    assert (entry["type"], entry["businessDate"]) == ("opening", "2025-12-31")
