import pytest

from tests.support.statements import record_statements
from tests.support.stock import get_stock_qty


def test_opening_stock_of_fabric_becomes_rolls(owner_client, branch_id, create_product):
    create_product(variants=[{"openingStock": {"branchId": branch_id, "quantities": ["50", "8"]}}])

    rolls = owner_client.list_items("/rolls")

    assert [roll["remainingMeters"] for roll in rolls] == ["8.00", "50.00"]


def test_opening_stock_of_pieces_becomes_stock_level(owner_client, branch_id, create_product):
    variants = [{"openingStock": {"branchId": branch_id, "quantities": ["6"]}}]

    product = create_product(unit="piece", variants=variants)

    assert get_stock_qty(owner_client, branch_id, product["variants"][0]) == "6.00"


@pytest.mark.parametrize("unit", ["meter", "piece"])
def test_statement_count_does_not_grow_with_variants(app, branch_id, create_product, unit):
    def count_statements(variant_count):
        variant = {"openingStock": {"branchId": branch_id, "quantities": ["6"]}}
        with record_statements(app) as statements:
            create_product(unit=unit, variants=[variant] * variant_count)
        return len(statements)

    assert count_statements(variant_count=12) == count_statements(variant_count=2)
