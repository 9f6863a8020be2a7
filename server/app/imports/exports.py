"""The rows of templates and exports, by field."""

from collections.abc import Mapping, Sequence
from datetime import date
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import Select, and_, func, select
from sqlmodel import col

from app.branches.access import get_branch
from app.catalogue.models import BranchPrice, Product, TaxRate, Unit, Variant
from app.core.context import Context
from app.core.errors import InvalidInputError
from app.customers.models import Customer, UnpaidCharge
from app.imports.models import ImportField as Field
from app.imports.models import ImportKind
from app.stock.models import Roll, RollStatus, StockLevel
from app.suppliers.models import Supplier, SupplierEntry

ExportRows = Sequence[Mapping[Any, Any]]
ExportStatement = Select[*tuple[Any, ...]]

EXAMPLE_FABRIC = {Field.NAME: "Raw silk", Field.COLOR: "Maroon"}
EXAMPLE_GARMENT = {Field.NAME: "Kurta", Field.UNIT: Unit.PIECE, Field.PRICE: 3200, Field.COST: 1900}
EXAMPLE_ACCOUNT = {Field.PHONE: "0300 0000000", Field.BALANCE_DATE: date(2025, 12, 31)}
TEMPLATE_ROWS: dict[ImportKind, ExportRows] = {
    ImportKind.PRODUCTS: [
        {**EXAMPLE_FABRIC, Field.UNIT: Unit.METER, Field.PRICE: 1800, Field.COST: 1100},
        {**EXAMPLE_GARMENT, Field.COLOR: "Ivory", Field.SIZE: "M", Field.STOCK: 12},
        {**EXAMPLE_GARMENT, Field.COLOR: "Ivory", Field.SIZE: "L", Field.STOCK: 8},
    ],
    ImportKind.ROLLS: [
        {**EXAMPLE_FABRIC, Field.ROLL_NO: "A-101", Field.METERS: 50, Field.DYE_LOT: "24B"},
        {**EXAMPLE_FABRIC, Field.ROLL_NO: "A-102", Field.METERS: Decimal("17.5")},
    ],
    ImportKind.CUSTOMERS: [
        {
            **EXAMPLE_ACCOUNT,
            Field.ACCOUNT_NAME: "Example Tailors",
            Field.CREDIT_LIMIT: 50_000,
            Field.BALANCE: 12_500,
        }
    ],
    ImportKind.SUPPLIERS: [
        {**EXAMPLE_ACCOUNT, Field.ACCOUNT_NAME: "Example Mills", Field.PAYABLE: 80_000}
    ],
}


def list_export_rows(context: Context, *, kind: ImportKind, branch_id: UUID | None) -> ExportRows:
    if kind is ImportKind.CUSTOMERS:
        statement = select_customers()
    elif kind is ImportKind.SUPPLIERS:
        statement = select_suppliers()
    elif branch_id is None:
        raise InvalidInputError(f"branchId is required for kind={kind}", field="branchId")
    elif kind is ImportKind.PRODUCTS:
        statement = select_products(get_branch(context, branch_id).id)
    else:
        statement = select_rolls(get_branch(context, branch_id).id)
    return context.session.connection().execute(statement).mappings().all()


def select_fields(columns: dict[Field, Any]) -> ExportStatement:
    return select(*(column.label(field.value) for field, column in columns.items()))


def select_products(branch_id: UUID) -> ExportStatement:
    def match_branch(model: type[StockLevel | BranchPrice]) -> Any:
        return and_(col(model.variant_id) == Variant.id, col(model.branch_id) == branch_id)

    columns = {
        Field.NAME: Product.name,
        Field.FABRIC_TYPE: Product.fabric_type,
        Field.BRAND: Product.brand,
        Field.UNIT: Product.unit,
        Field.COLOR: Variant.color,
        Field.SIZE: Variant.size,
        Field.BARCODE: Variant.barcode,
        Field.PRICE: Product.base_price,
        Field.COST: Product.cost_price,
        Field.STOCK: func.nullif(StockLevel.qty, 0),
        Field.LOW_STOCK: Variant.low_stock_threshold,
        Field.TAX_NAME: TaxRate.name,
        Field.TAX_RATE: TaxRate.percent,
        Field.TAX_INCLUSIVE: TaxRate.inclusive,
        Field.BRANCH_PRICE: BranchPrice.price,
        Field.ARCHIVED: Product.archived,
    }
    return (
        select_fields(columns)
        .join_from(Variant, Product)
        .outerjoin(TaxRate)
        .outerjoin(StockLevel, match_branch(StockLevel))
        .outerjoin(BranchPrice, match_branch(BranchPrice))
        .where(~col(Variant.archived))
        .order_by(col(Product.name), col(Variant.sequence))
    )


def select_rolls(branch_id: UUID) -> ExportStatement:
    columns = {
        Field.NAME: Product.name,
        Field.COLOR: Variant.color,
        Field.SIZE: Variant.size,
        Field.PRODUCT_BARCODE: Variant.barcode,
        Field.ROLL_NO: Roll.roll_no,
        Field.ROLL_BARCODE: Roll.barcode,
        Field.METERS: Roll.remaining_meters,
        # A roll that was measured again can be longer than it started.
        Field.INITIAL_METERS: func.greatest(Roll.initial_meters, Roll.remaining_meters),
        Field.COST: Roll.unit_cost,
        Field.DYE_LOT: Roll.dye_lot,
    }
    return (
        select_fields(columns)
        .join_from(Roll, Variant)
        .join(Product)
        .where(col(Roll.branch_id) == branch_id, col(Roll.status) == RollStatus.ACTIVE)
        .order_by(col(Roll.sequence))
    )


def select_customers() -> ExportStatement:
    oldest_charge_date = select(func.min(UnpaidCharge.charge_date)).where(
        col(UnpaidCharge.customer_id) == Customer.id
    )
    columns = {
        Field.ACCOUNT_NAME: Customer.name,
        Field.PHONE: Customer.phone,
        Field.CREDIT_LIMIT: Customer.credit_limit,
        Field.BALANCE: Customer.balance,
        Field.BALANCE_DATE: oldest_charge_date.scalar_subquery(),
    }
    return select_fields(columns).order_by(col(Customer.name), col(Customer.id))


def select_suppliers() -> ExportStatement:
    first_entry_date = select(func.min(SupplierEntry.business_date)).where(
        col(SupplierEntry.supplier_id) == Supplier.id, col(Supplier.payable) != 0
    )
    columns = {
        Field.ACCOUNT_NAME: Supplier.name,
        Field.PHONE: Supplier.phone,
        Field.NOTE: Supplier.note,
        Field.PAYABLE: Supplier.payable,
        Field.BALANCE_DATE: first_entry_date.scalar_subquery(),
    }
    return select_fields(columns).order_by(col(Supplier.name), col(Supplier.id))
