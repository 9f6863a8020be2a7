"""The demo shop's tax rates, products and prices."""

from dataclasses import dataclass
from decimal import Decimal
from functools import partial
from uuid import UUID

from sqlmodel import col, select

from app.catalogue.branch_prices import set_branch_price
from app.catalogue.models import Unit, Variant
from app.catalogue.schemas import (
    BranchPriceUpdate,
    ProductCreate,
    ProductUpdate,
    TaxRateCreate,
    VariantCreate,
)
from app.catalogue.service import create_product, update_product
from app.catalogue.tax_rates import create_tax_rate
from app.core.context import Context
from dev.demo.shop import DemoItem, DemoShop

RAVI, SHALIMAR, CHENAB = "Ravi Mills", "Shalimar Silk", "Chenab Garments"
SUPPLIER_PHONES = {RAVI: "041 5550 0210", SHALIMAR: "042 5550 0377", CHENAB: "055 5550 0483"}
LOW_STOCK_PRODUCT_NAME = "Organza"
LOW_STOCK_THRESHOLDS = {Unit.METER: Decimal(10), Unit.PIECE: Decimal(2)}
SWATCH_COLORS = {
    "Black": "#1C1C1E",
    "Bottle green": "#14532D",
    "Camel": "#C19A6B",
    "Charcoal": "#3F454D",
    "Cream": "#F1E4C3",
    "Emerald": "#0F8A5F",
    "Gold": "#CFA53A",
    "Grey": "#8E9299",
    "Ivory": "#F7F2E4",
    "Lilac": "#BFA2DB",
    "Magenta": "#C2257F",
    "Maroon": "#7A1F2E",
    "Mint": "#A5DEC5",
    "Navy": "#1E2F5C",
    "Olive": "#6B7436",
    "Peach": "#F6B79B",
    "Purple": "#5B2A86",
    "Rust": "#B4532A",
    "Silver": "#C4C8CE",
    "Sky blue": "#8CC4EC",
    "Teal": "#14868A",
    "White": "#FAFAFA",
}


@dataclass(frozen=True)
class DemoProduct:
    name: str
    fabric_type: str
    supplier_name: str
    cost_price: int
    base_price: int
    sales_weight: int
    colors: list[str]
    # A product with sizes is sold by the piece.
    sizes: list[str] | None = None


PRODUCTS = [
    DemoProduct("Printed lawn", "Cotton", RAVI, 450, 850, 5, ["Teal", "Peach", "Sky blue"]),
    DemoProduct("Khaddar", "Cotton", RAVI, 360, 690, 4, ["Navy", "Olive", "Rust"]),
    DemoProduct("Wash and wear", "Blend", RAVI, 520, 980, 5, ["White", "Charcoal"]),
    DemoProduct("Boski", "Silk", SHALIMAR, 1350, 2400, 5, ["Cream", "Ivory"]),
    DemoProduct("Chiffon", "Silk", SHALIMAR, 610, 1150, 3, ["Magenta", "Black", "Mint"]),
    DemoProduct("Raw silk", "Silk", SHALIMAR, 960, 1800, 4, ["Maroon", "Gold", "Emerald"]),
    DemoProduct("Velvet", "Velvet", SHALIMAR, 1180, 2100, 4, ["Purple", "Bottle green"]),
    DemoProduct("بنارسی جامہ وار", "Brocade", SHALIMAR, 1850, 3600, 3, ["Maroon", "Gold"]),
    DemoProduct(LOW_STOCK_PRODUCT_NAME, "Silk", SHALIMAR, 740, 1400, 0, ["Lilac", "Peach"]),
    DemoProduct("Tissue", "Blend", SHALIMAR, 830, 1600, 0, ["Silver"]),
    DemoProduct("Kurta", "Cotton", CHENAB, 2400, 4500, 2, ["Ivory", "Black"], ["S", "M", "L"]),
    DemoProduct("Waistcoat", "Jamawar", CHENAB, 3100, 5900, 2, ["Navy"], ["M", "L"]),
    DemoProduct("Wool shawl", "Wool", CHENAB, 3600, 6800, 2, ["Camel", "Grey"], [""]),
]
ARCHIVED_PRODUCT = DemoProduct("Eid voile", "Cotton", RAVI, 390, 750, 0, ["Mint", "White"])


def create_catalogue(shop: DemoShop) -> None:
    context = shop.build_context(shop.owner)
    fabric_rate, garment_rate = (
        create_tax_rate(context, body=TaxRateCreate(name=name, percent=percent, inclusive=True))
        for name, percent in [("GST", Decimal(18)), ("GST garments", Decimal(15))]
    )
    for product in PRODUCTS:
        tax_rate = garment_rate if product.sizes else fabric_rate
        shop.items += add_product(context, product, tax_rate.id)
    set_branch_prices(shop)

    archived_item = add_product(context, ARCHIVED_PRODUCT, fabric_rate.id)[0]
    velvet = shop.list_product_items("Velvet")[0]
    for days_ago, item, body in [
        (70, archived_item, ProductUpdate(archived=True)),
        (5, velvet, ProductUpdate(base_price=Decimal(2200))),
    ]:
        action = partial(edit_product, shop, item, body)
        shop.timeline.schedule_on(action, days_ago=days_ago, hour=9.6)


def add_product(context: Context, product: DemoProduct, tax_rate_id: UUID) -> list[DemoItem]:
    unit = Unit.PIECE if product.sizes else Unit.METER
    body = ProductCreate(
        name=product.name,
        fabric_type=product.fabric_type,
        brand=product.supplier_name,
        unit=unit,
        cost_price=Decimal(product.cost_price),
        base_price=Decimal(product.base_price),
        tax_rate_id=tax_rate_id,
        variants=[
            VariantCreate(
                color=color,
                swatch_color=SWATCH_COLORS[color],
                size=size or None,
                low_stock_threshold=LOW_STOCK_THRESHOLDS[unit],
            )
            for color in product.colors
            for size in product.sizes or [""]
        ],
    )
    stored = create_product(context, body=body)
    variants = select(Variant).filter_by(product_id=stored.id).order_by(col(Variant.sequence))
    return [
        DemoItem(variant, stored, product.supplier_name, product.sales_weight)
        for variant in context.session.exec(variants)
    ]


def set_branch_prices(shop: DemoShop) -> None:
    _, anarkali, model_town = shop.branches
    for branch, product_name, price in [(anarkali, "Khaddar", 650), (model_town, "Boski", 2500)]:
        for item in shop.list_product_items(product_name):
            body = BranchPriceUpdate(
                branch_id=branch.id, variant_id=item.variant.id, price=Decimal(price)
            )
            set_branch_price(shop.build_context(branch.supervisor), body=body)


def edit_product(shop: DemoShop, item: DemoItem, body: ProductUpdate) -> None:
    update_product(shop.build_context(shop.owner), product_id=item.product.id, body=body)
