"""Checks and prices a slip's lines."""

from dataclasses import dataclass
from uuid import UUID

from app.branches.access import get_active_branch
from app.branches.models import Branch
from app.catalogue.errors import ProductArchivedError
from app.catalogue.items import Item
from app.catalogue.models import Unit
from app.core.context import Context
from app.core.errors import ApiError
from app.core.money import ZERO, require_amount_within_limit, sum_amounts
from app.customers.models import Customer
from app.sales.cuts import CUT_STEP_METERS, MIN_CUT_METERS, is_valid_cut
from app.sales.errors import InvalidCutError
from app.sales.models import SlipLine
from app.sales.priced_items import PricedItem, load_priced_items
from app.sales.pricing import PricedSlip, PricingLine, SlipDiscount, price_slip
from app.sales.schemas import SlipContent, SlipLineCreate
from app.stock.availability import StockChange, require_stock


@dataclass(frozen=True)
class PricedContent:
    branch: Branch
    lines: list[SlipLine]
    totals: PricedSlip


def try_price_content(
    context: Context, *, slip_id: UUID, content: SlipContent
) -> PricedContent | None:
    """Price `content` before the business lock, which a slip that reserves no stock can do.

    None leaves a refusal until after the lock, since the request may repeat one that succeeded.
    """
    try:
        return price_content(context, slip_id=slip_id, content=content)
    except ApiError:
        return None


def price_content(context: Context, *, slip_id: UUID, content: SlipContent) -> PricedContent:
    """Check the cuts and stock of `content`, and price it at the branch's current prices."""
    branch = get_active_branch(context, content.branch_id)
    if content.customer_id:
        context.get_record(Customer, content.customer_id)
    items = load_priced_items(context, branch, (line.variant_id for line in content.lines))
    changes = [
        StockChange(items[line.variant_id], -line.qty, line.roll_id, line_id=line.id)
        for line in content.lines
    ]
    for line in content.lines:
        require_sellable(items[line.variant_id], line)
    stock = require_stock(context, branch_id=branch.id, changes=changes)

    inputs = [build_pricing_line(items[line.variant_id], line) for line in content.lines]
    subtotal = sum_amounts(line.qty * line.unit_price for line in inputs)
    require_amount_within_limit(subtotal, name="subtotal")
    priced = price_slip(
        inputs, SlipDiscount(content.discount, content.discount_percent, content.target_total)
    )
    require_amount_within_limit(priced.total, name="total")

    lines = []
    for position, line in enumerate(content.lines):
        item = items[line.variant_id]
        roll = stock.rolls[line.roll_id] if line.roll_id else None
        tax_rate = item.tax_rate
        slip_line = SlipLine(
            id=line.id,
            business_id=context.business_id,
            slip_id=slip_id,
            position=position,
            variant_id=line.variant_id,
            roll_id=line.roll_id,
            product_name=item.product.name,
            size=item.variant.size,
            color=item.variant.color,
            swatch_color=item.variant.swatch_color,
            unit=item.product.unit,
            roll_no=roll.roll_no if roll else None,
            dye_lot=roll.dye_lot if roll else None,
            qty=line.qty,
            unit_price=inputs[position].unit_price,
            unit_cost=stock.get_unit_cost(changes[position]),
            discount_percent=line.discount_percent,
            tax_name=tax_rate.name if tax_rate else None,
            tax_percent=inputs[position].tax_percent,
            tax_inclusive=inputs[position].tax_inclusive,
            **vars(priced.lines[position]),
        )
        lines.append(slip_line)
    return PricedContent(branch, lines, priced)


def build_pricing_line(item: PricedItem, line: SlipLineCreate) -> PricingLine:
    return PricingLine(
        qty=line.qty,
        unit_price=item.price,
        discount=line.discount,
        discount_percent=line.discount_percent,
        tax_percent=item.tax_rate.percent if item.tax_rate else ZERO,
        tax_inclusive=item.tax_rate.inclusive if item.tax_rate else False,
    )


def require_sellable(item: Item, line: SlipLineCreate) -> None:
    if item.product.archived or item.variant.archived:
        raise ProductArchivedError(
            f"variant_id={line.variant_id} is archived", line_ids=[line.id], item_name=item.name
        )
    if item.product.unit is Unit.METER and not is_valid_cut(line.qty):
        raise InvalidCutError(
            f"qty={line.qty} must be at least {MIN_CUT_METERS} in steps of {CUT_STEP_METERS}",
            line_ids=[line.id],
        )
