"""The column-alias table, and the matching of a file's headers against it."""

import re
from collections.abc import Sequence

from app.imports.models import ImportField as Field
from app.imports.models import ImportKind

# Each field's headers, best first. The first is the one that templates and exports use.
# Case, spaces and punctuation are ignored. A trailing * stands for a store's name.
COLUMN_ALIASES = {
    Field.NAME: "Product, Product name, Item name, Name, Title, Item, Fabric name, Article",
    Field.HANDLE: "Handle, URL handle",
    Field.FABRIC_TYPE: (
        "Fabric type, Fabric, Material, Fabric (product.metafields.shopify.fabric), Type, "
        "Category, Categories"
    ),
    Field.BRAND: "Brand, Vendor brand, Vendor, Default vendor name, Mill, Manufacturer",
    Field.UNIT: "Unit, Sold by, Base unit, Unit of measure, UOM, Sold by weight",
    Field.COLOR: "Colour, Color, Shade",
    Field.SIZE: "Size",
    Field.VARIATION: "Variation name, Variant name, Variation, Variant",
    Field.OPTION1_NAME: "Option 1 name, Option name 1",
    Field.OPTION1_VALUE: "Option 1 value, Option value 1",
    Field.OPTION2_NAME: "Option 2 name, Option name 2",
    Field.OPTION2_VALUE: "Option 2 value, Option value 2",
    Field.OPTION3_NAME: "Option 3 name, Option name 3",
    Field.OPTION3_VALUE: "Option 3 value, Option value 3",
    Field.BARCODE: "Barcode, Variant barcode, GTIN, EAN, UPC, Item code, SKU, Variant SKU, Code",
    Field.PRICE: (
        "Price, Base price, Sale price, Sales price, Selling price, Variant price, Default price, "
        "Retail price, Unit price, Price per meter, Rate, MRP"
    ),
    Field.BRANCH_PRICE: "Branch price",
    Field.COST: (
        "Cost, Cost price, Unit cost, Cost per item, Cost per meter, Purchase price, "
        "Default unit cost, Purchase cost, Purchase rate"
    ),
    Field.STOCK: (
        "Stock, Opening stock, Opening stock quantity, Current stock quantity, Current stock, "
        "In stock, Variant inventory qty, Inventory quantity, Current quantity*, Stock quantity, "
        "Quantity, Qty, On hand"
    ),
    Field.LOW_STOCK: (
        "Low stock, Low stock threshold, Minimum stock quantity, Minimum stock, Reorder level, "
        "Stock alert count*"
    ),
    Field.TAX_NAME: "Tax name",
    Field.TAX_RATE: "Tax rate, Tax, Tax percent, GST, GST rate, VAT",
    Field.TAX_INCLUSIVE: "Tax included, Inclusive of tax, Tax inclusive",
    Field.ARCHIVED: "Archived",
    Field.PRODUCT_BARCODE: "Product barcode, Variant barcode, Item barcode, Item code, SKU",
    Field.ROLL_NO: "Roll number, Roll no, Roll, Thaan number, Thaan no",
    Field.ROLL_BARCODE: "Roll barcode, Barcode",
    Field.METERS: (
        "Meters left, Remaining meters, Meters, Metres, Meter, Mtrs, Mtr, Length, Quantity, Qty, "
        "Starting meters, Initial meters"
    ),
    Field.INITIAL_METERS: "Starting meters, Initial meters",
    Field.DYE_LOT: "Dye lot, Lot, Lot number, Lot no, Batch",
    Field.ACCOUNT_NAME: (
        "Name, Customer name, Supplier name, Party name, Full name, Customer, Supplier, Party, "
        "Vendor name, Vendor, First name, Company name, Company"
    ),
    Field.LAST_NAME: "Last name, Surname",
    Field.PHONE: (
        "Phone, Phone number, Phone no, Mobile, Mobile number, Mobile no, Contact number, "
        "Contact no, Telephone, WhatsApp"
    ),
    Field.NOTE: "Note, Notes, Remarks, Address",
    Field.CREDIT_LIMIT: "Credit limit, Limit",
    Field.BALANCE: (
        "Opening balance, Balance, Receivable balance, Receivable, Amount due, Outstanding, "
        "Khata, Udhar"
    ),
    Field.PAYABLE: (
        "Opening payable, Payable, Payable balance, Opening balance, Balance, Amount due, "
        "Outstanding"
    ),
    Field.BALANCE_DATE: (
        "Owed since, Opening balance date, Opening payable date, Balance date, Opening date, "
        "As of date, As of, Date"
    ),
}

OPTION_FIELDS = [
    (Field.OPTION1_NAME, Field.OPTION1_VALUE),
    (Field.OPTION2_NAME, Field.OPTION2_VALUE),
    (Field.OPTION3_NAME, Field.OPTION3_VALUE),
]
EXPORTED_FIELDS = {
    ImportKind.PRODUCTS: [
        Field.NAME,
        Field.FABRIC_TYPE,
        Field.BRAND,
        Field.UNIT,
        Field.COLOR,
        Field.SIZE,
        Field.BARCODE,
        Field.PRICE,
        Field.COST,
        Field.STOCK,
        Field.LOW_STOCK,
        Field.TAX_NAME,
        Field.TAX_RATE,
        Field.TAX_INCLUSIVE,
        Field.BRANCH_PRICE,
        Field.ARCHIVED,
    ],
    ImportKind.ROLLS: [
        Field.NAME,
        Field.COLOR,
        Field.SIZE,
        Field.PRODUCT_BARCODE,
        Field.ROLL_NO,
        Field.ROLL_BARCODE,
        Field.METERS,
        Field.INITIAL_METERS,
        Field.COST,
        Field.DYE_LOT,
    ],
    ImportKind.CUSTOMERS: [
        Field.ACCOUNT_NAME,
        Field.PHONE,
        Field.CREDIT_LIMIT,
        Field.BALANCE,
        Field.BALANCE_DATE,
    ],
    ImportKind.SUPPLIERS: [
        Field.ACCOUNT_NAME,
        Field.PHONE,
        Field.NOTE,
        Field.PAYABLE,
        Field.BALANCE_DATE,
    ],
}
# Fields that only third-party exports have.
THIRD_PARTY_FIELDS = {
    ImportKind.PRODUCTS: [
        Field.HANDLE,
        Field.VARIATION,
        *(field for pair in OPTION_FIELDS for field in pair),
    ],
    ImportKind.CUSTOMERS: [Field.LAST_NAME],
}

# A store or a unit, as in "Price [Main]" and "Length (m)". A Shopify metafield such as
# "Size (product.metafields.shopify.size)" is not one: it lists the sizes of all variants.
HEADER_QUALIFIER = re.compile(r"\[[^\[\]]*\]|\((?!product\.)[^()]*\)")
PUNCTUATION = re.compile(r"[\W_]+")


def normalize_header(header: str) -> str:
    return PUNCTUATION.sub("", HEADER_QUALIFIER.sub("", header.casefold()))


ALIAS_PATTERNS = {
    field: [
        re.compile(normalize_header(alias) + (".*" if alias.endswith("*") else ""))
        for alias in aliases.split(", ")
    ]
    for field, aliases in COLUMN_ALIASES.items()
}


def get_export_header(field: Field) -> str:
    return COLUMN_ALIASES[field].partition(",")[0]


def list_fields(kind: ImportKind) -> list[Field]:
    return [*EXPORTED_FIELDS[kind], *THIRD_PARTY_FIELDS.get(kind, [])]


def match_columns(kind: ImportKind, headers: Sequence[str]) -> dict[Field, list[int]]:
    """Map each field to the indexes of the columns with its best alias. No column serves two."""
    unmatched = {index: normalize_header(header) for index, header in enumerate(headers) if header}
    matches = {}
    for field in list_fields(kind):
        for pattern in ALIAS_PATTERNS[field]:
            if indexes := [index for index, name in unmatched.items() if pattern.fullmatch(name)]:
                matches[field] = indexes
                del unmatched[indexes[0]]
                break
    return matches
