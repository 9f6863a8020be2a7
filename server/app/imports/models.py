from enum import StrEnum

from app.audit.models import AuditAction


class ImportAction(AuditAction):
    COMPLETED = "import.completed"


class ImportKind(StrEnum):
    PRODUCTS = "products"
    ROLLS = "rolls"
    CUSTOMERS = "customers"
    SUPPLIERS = "suppliers"


class ImportField(StrEnum):
    """What a column of a file can hold."""

    NAME = "name"
    HANDLE = "handle"
    FABRIC_TYPE = "fabric_type"
    BRAND = "brand"
    UNIT = "unit"
    COLOR = "color"
    SIZE = "size"
    VARIATION = "variation"
    OPTION1_NAME = "option1_name"
    OPTION1_VALUE = "option1_value"
    OPTION2_NAME = "option2_name"
    OPTION2_VALUE = "option2_value"
    OPTION3_NAME = "option3_name"
    OPTION3_VALUE = "option3_value"
    BARCODE = "barcode"
    PRICE = "price"
    BRANCH_PRICE = "branch_price"
    COST = "cost"
    STOCK = "stock"
    LOW_STOCK = "low_stock"
    TAX_NAME = "tax_name"
    TAX_RATE = "tax_rate"
    TAX_INCLUSIVE = "tax_inclusive"
    ARCHIVED = "archived"
    PRODUCT_BARCODE = "product_barcode"
    ROLL_NO = "roll_no"
    ROLL_BARCODE = "roll_barcode"
    METERS = "meters"
    INITIAL_METERS = "initial_meters"
    DYE_LOT = "dye_lot"
    ACCOUNT_NAME = "account_name"
    LAST_NAME = "last_name"
    PHONE = "phone"
    NOTE = "note"
    CREDIT_LIMIT = "credit_limit"
    BALANCE = "balance"
    PAYABLE = "payable"
    BALANCE_DATE = "balance_date"


class DateOrder(StrEnum):
    DAY_FIRST = "day_first"
    MONTH_FIRST = "month_first"


class DecimalSeparator(StrEnum):
    POINT = "point"
    COMMA = "comma"


class ProblemCode(StrEnum):
    # Errors: the row is not imported.
    MISSING_COLUMN = "missing_column"
    MISSING_VALUE = "missing_value"
    EXTRA_CELLS = "extra_cells"
    FORMULA_ERROR = "formula_error"
    TEXT_TOO_LONG = "text_too_long"
    INVALID_NUMBER = "invalid_number"
    AMBIGUOUS_NUMBER = "ambiguous_number"
    NEGATIVE_NUMBER = "negative_number"
    NUMBER_TOO_LARGE = "number_too_large"
    INVALID_DATE = "invalid_date"
    AMBIGUOUS_DATE = "ambiguous_date"
    FUTURE_DATE = "future_date"
    INVALID_BOOLEAN = "invalid_boolean"
    INVALID_TAX_RATE = "invalid_tax_rate"
    SCIENTIFIC_NOTATION = "scientific_notation"
    DUPLICATE_BARCODE = "duplicate_barcode"
    DUPLICATE_ROW = "duplicate_row"
    BARCODE_TAKEN = "barcode_taken"
    ROLL_NUMBER_TAKEN = "roll_number_taken"
    AMBIGUOUS_RECORD = "ambiguous_record"
    UNIT_MISMATCH = "unit_mismatch"
    FRACTIONAL_PIECE = "fractional_piece"
    TOO_MANY_VARIANTS = "too_many_variants"
    UNKNOWN_PRODUCT = "unknown_product"
    NOT_FABRIC = "not_fabric"
    EMPTY_ROLL = "empty_roll"
    METERS_EXCEED_INITIAL = "meters_exceed_initial"
    # Warnings.
    NEGATIVE_STOCK = "negative_stock"
    ROUNDED = "rounded"
    UNKNOWN_UNIT = "unknown_unit"
    VALUE_KEPT = "value_kept"
    VARIANT_PRICE = "variant_price"
    CONFLICTING_VALUE = "conflicting_value"
    SEVERAL_COLUMNS = "several_columns"
    SEVERAL_TAXES = "several_taxes"
    TOTAL_ROW = "total_row"
    ROLL_MATCHED_BY_LENGTH = "roll_matched_by_length"
    ROLL_IN_OTHER_BRANCH = "roll_in_other_branch"
