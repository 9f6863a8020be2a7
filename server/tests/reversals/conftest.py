import pytest

from tests.support.sales import build_cut_line, build_piece_line, create_slip, settle_slip


@pytest.fixture
def sell_lines(cashier_client, open_shift):
    """Create and settle a slip, with `payments` by method or else with exact cash."""

    def sell(lines, payments=None, **fields):
        slip = create_slip(cashier_client, lines, **fields)
        return settle_slip(cashier_client, slip, **(payments or {}))

    return sell


@pytest.fixture
def roll(create_roll):
    return create_roll("50", unitCost="550", dyeLot="7B")


@pytest.fixture
def piece_variant(create_piece_variant):
    return create_piece_variant(qty="10")


@pytest.fixture
def cut_slip(sell_lines, roll):
    """A 3.5 m cut, settled with 3,500 in cash."""
    return sell_lines([build_cut_line(roll, "3.5")])


@pytest.fixture
def piece_slip(sell_lines, piece_variant):
    """3 of 10 pieces, settled with 3,000 in cash."""
    return sell_lines([build_piece_line(piece_variant, "3")])
