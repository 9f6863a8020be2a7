from app.sales.queries import MAX_LISTED_CUSTOMER_COUNT
from tests.support.customers import create_customer
from tests.support.imports import import_file
from tests.support.sales import build_cut_line, create_slip


def test_digits_find_slip_of_phone_saved_with_separators(owner_client, create_roll):
    customer = create_customer(owner_client, phone="0300 123-4567")
    slip = create_slip(
        owner_client, [build_cut_line(create_roll(), "1")], customerId=customer["id"]
    )

    assert owner_client.list_items("/slips", search="03001234567") == [slip]


def test_list_slips_finds_number(cashier_client, create_roll):
    roll = create_roll()
    for _ in range(3):
        create_slip(cashier_client, [build_cut_line(roll, "1")])

    assert [slip["number"] for slip in cashier_client.list_items("/slips", search="2")] == [2]


def test_name_of_many_customers_finds_slip_of_last_one(owner_client, create_roll):
    names = [f"Khan {number}" for number in range(MAX_LISTED_CUSTOMER_COUNT + 1)]
    import_file(owner_client, "customers", "\n".join(["Name", *names]))
    customer = create_customer(owner_client, name="Zara Khan")
    lines = [build_cut_line(create_roll(), "1")]
    slip = create_slip(owner_client, lines, customerId=customer["id"])

    assert owner_client.list_items("/slips", search="khan") == [slip]
