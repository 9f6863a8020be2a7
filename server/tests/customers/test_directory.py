from tests.support.customers import create_customer, take_repayment


def get_checksum(client):
    return client.get("/customer-directory/checksum")["checksum"]


def test_directory_lists_contacts_without_balances(owner_client, salesperson_client):
    customer = create_customer(owner_client, balance="5000")

    contacts = salesperson_client.list_items("/customer-directory")

    assert contacts == [{field: customer[field] for field in ("id", "name", "phone")}]


def test_checksum_changes_with_phone(owner_client):
    customer = create_customer(owner_client)
    old_checksum = get_checksum(owner_client)

    owner_client.patch(f"/customers/{customer['id']}", {"phone": "0321 7654321"})

    assert get_checksum(owner_client) != old_checksum


def test_checksum_ignores_balance(owner_client, cashier_client, open_shift):
    customer = create_customer(owner_client, balance="5000")
    old_checksum = get_checksum(owner_client)

    take_repayment(cashier_client, customer, "500")

    assert get_checksum(owner_client) == old_checksum
