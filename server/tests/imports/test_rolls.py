import pytest

from tests.support.imports import get_counts, import_file, summarize_problems
from tests.support.sales import build_cut_line, make_sale
from tests.support.stock import get_roll


@pytest.fixture
def import_rolls(owner_client, create_product):
    create_product(variants=[{"color": "Mint", "barcode": "MINT"}, {"color": "Rose"}])
    return lambda content, **params: import_file(owner_client, "rolls", content, **params)


def test_import_creates_a_partly_sold_roll(owner_client, import_rolls):
    import_rolls(
        "Product,Colour,Roll no,Barcode,Meters left,Starting meters,Dye lot\n"
        "Lawn,Mint,007,0042,17.5 m,50,24B"
    )

    [roll] = owner_client.list_items("/rolls")
    [movement] = owner_client.list_items(f"/rolls/{roll['id']}/movements")
    assert (roll["rollNo"], roll["barcode"], roll["dyeLot"]) == ("007", "0042", "24B")
    assert (roll["remainingMeters"], roll["initialMeters"]) == ("17.50", "50.00")
    assert roll["unitCost"] == "600.00"
    assert (movement["kind"], movement["qtyChange"]) == ("opening", "17.50")


@pytest.mark.parametrize(
    "rows",
    ["MINT,50,A1,\nMINT,50,A2,", "MINT,50,,B1\nMINT,50,,B2", "MINT,50,,\nMINT,50,,"],
    ids=["by number", "by barcode", "by length"],
)
def test_second_import_after_a_sale_changes_nothing(
    owner_client, cashier_client, open_shift, import_rolls, rows
):
    content = f"Product barcode,Meters,Roll number,Roll barcode\n{rows}"
    import_rolls(content)
    roll = owner_client.list_items("/rolls")[0]
    make_sale(cashier_client, [build_cut_line(roll, "3.5")])

    report = import_rolls(content)

    assert get_counts(report) == (0, 0, 2)
    assert get_roll(owner_client, roll)["remainingMeters"] == "46.50"


def test_further_unnumbered_roll_of_the_same_length_is_created(import_rolls):
    import_rolls("SKU,Meters\nMINT,50")

    report = import_rolls("SKU,Meters\nMINT,50\nMINT,50")

    assert get_counts(report) == (1, 0, 1)
    assert summarize_problems(report["warnings"]) == [(2, "Meters", "roll_matched_by_length")]


def test_update_sets_the_dye_lot_and_keeps_the_length(owner_client, import_rolls):
    import_rolls("SKU,Roll,Meters\nMINT,A1,50")

    report = import_rolls("SKU,Roll,Meters,Lot\nMINT,A1,60,24B")

    [roll] = owner_client.list_items("/rolls")
    assert (roll["dyeLot"], roll["remainingMeters"]) == ("24B", "50.00")
    assert summarize_problems(report["warnings"]) == [(2, "Meters", "value_kept")]


def test_roll_of_another_branch_stays_there(other_branch_id, import_rolls):
    import_rolls("SKU,Roll,Meters\nMINT,A1,50")

    report = import_rolls("SKU,Roll,Meters\nMINT,A1,50", branchId=other_branch_id)

    assert get_counts(report) == (0, 0, 1)
    assert summarize_problems(report["warnings"]) == [(2, "Roll", "roll_in_other_branch")]


def test_roll_number_of_another_fabric_is_an_error(import_rolls):
    import_rolls("SKU,Roll,Meters\nMINT,A1,50")

    report = import_rolls("Product,Colour,Roll,Meters\nLawn,Rose,A1,50")

    assert summarize_problems(report["errors"]) == [(2, "Roll", "roll_number_taken")]


def test_each_invalid_row_names_its_cause(create_product, import_rolls):
    create_product(name="Kurta", unit="piece")
    rows_by_code = {
        "unknown_product": "Velvet,,,,10,",
        "ambiguous_record": "Lawn,,,,10,",
        "not_fabric": "Kurta,,,,10,",
        "duplicate_row": "Lawn,Mint,A1,,10,",
        "barcode_taken": "Lawn,Mint,A2,MINT,10,",
        "empty_roll": "Lawn,Mint,,,0,",
        "meters_exceed_initial": "Lawn,Mint,,,10,5",
    }
    header = "Product,Colour,Roll,Barcode,Meters,Starting meters"

    report = import_rolls("\n".join([header, "Lawn,Mint,A1,,10,", *rows_by_code.values()]))

    assert [error["code"] for error in report["errors"]] == list(rows_by_code)
    assert (report["rollCount"], report["newMeters"]) == (1, "10.00")
