from decimal import Decimal

MIN_CUT_METERS = Decimal("0.10")
CUT_STEP_METERS = Decimal("0.05")


def is_valid_cut(meters: Decimal) -> bool:
    return meters >= MIN_CUT_METERS and meters % CUT_STEP_METERS == 0
