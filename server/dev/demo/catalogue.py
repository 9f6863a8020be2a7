"""The demo shop's products and opening stock."""

from dataclasses import dataclass
from decimal import Decimal
from random import Random
from uuid import UUID

from sqlmodel import col, select

from app.catalogue.items import Item
from app.catalogue.models import Product, Unit, Variant
from app.catalogue.schemas import OpeningStock, ProductCreate, TaxRateCreate, VariantCreate
from app.catalogue.service import create_product
from app.catalogue.tax_rates import create_tax_rate
from app.core.context import Context
from app.stock.schemas import RollFields
from app.stock.service import add_opening_stock, add_rolls


@dataclass(frozen=True)
class DemoProduct:
    name: str
    fabric_type: str
    brand: str
    cost_price: int
    base_price: int
    colors: list[str]
    # A product with sizes is sold by the piece.
    sizes: list[str] | None = None


PRODUCTS = [
    DemoProduct("Printed lawn", "Cotton", "Ravi Mills", 450, 850, ["Teal", "Peach", "Sky blue"]),
    DemoProduct("Boski", "Silk", "Shalimar Silk", 1350, 2400, ["Cream", "Ivory"]),
    DemoProduct("Khaddar", "Cotton", "Kamalia Looms", 360, 690, ["Navy", "Olive", "Rust"]),
    DemoProduct("Chiffon", "Silk", "Shalimar Silk", 610, 1150, ["Magenta", "Black", "Mint"]),
    DemoProduct("Raw silk", "Silk", "Shalimar Silk", 960, 1800, ["Maroon", "Gold", "Emerald"]),
    DemoProduct("Wash and wear", "Blend", "Chenab Weaves", 520, 980, ["White", "Charcoal"]),
    DemoProduct("Velvet", "Velvet", "Chenab Weaves", 1180, 2200, ["Purple", "Bottle green"]),
    DemoProduct("Kurta", "Cotton", "Noor", 2400, 4500, ["Ivory", "Black"], ["S", "M", "L"]),
    DemoProduct("Waistcoat", "Jamawar", "Noor", 3100, 5900, ["Navy"], ["M", "L"]),
    DemoProduct("Wool shawl", "Wool", "Swat Crafts", 3600, 6800, ["Camel", "Grey"], [""]),
]


def create_catalogue(context: Context) -> list[Item]:
    tax_rate = create_tax_rate(
        context, body=TaxRateCreate(name="GST", percent=Decimal(18), inclusive=True)
    )
    for product in PRODUCTS:
        threshold = Decimal(3 if product.sizes else 15)
        body = ProductCreate(
            name=product.name,
            fabric_type=product.fabric_type,
            brand=product.brand,
            unit=Unit.PIECE if product.sizes else Unit.METER,
            cost_price=Decimal(product.cost_price),
            base_price=Decimal(product.base_price),
            tax_rate_id=tax_rate.id,
            variants=[
                VariantCreate(color=color, size=size or None, low_stock_threshold=threshold)
                for color in product.colors
                for size in product.sizes or [""]
            ],
        )
        create_product(context, body=body)
    statement = select(Variant, Product).join(Product).order_by(col(Variant.sequence))
    return [Item(variant, product) for variant, product in context.session.exec(statement)]


def create_opening_stock(
    context: Context, *, branch_id: UUID, items: list[Item], random: Random
) -> None:
    rolls = [
        RollFields(
            variant_id=item.variant.id,
            initial_meters=Decimal(random.choice([25, 30, 40, 50, 50])),
            dye_lot=random.choice(["7A", "7B"]),
        )
        for item in items
        if item.product.unit is Unit.METER
        for _ in range(random.randint(1, 3))
    ]
    add_rolls(context, branch_id=branch_id, bodies=rolls)
    for item in items:
        if item.product.unit is Unit.PIECE:
            stock = OpeningStock(branch_id=branch_id, quantities=[Decimal(random.randint(3, 12))])
            add_opening_stock(context, item=item, stock=stock)
