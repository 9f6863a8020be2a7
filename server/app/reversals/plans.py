"""Works out what a void or return refunds. The preview and the write use the same plan."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from sqlmodel import col, func, select

from app.catalogue.items import Item, load_items
from app.core.context import Context
from app.core.errors import NotFoundError
from app.core.money import ZERO, sum_amounts
from app.customers.models import Customer
from app.payments.models import Payment, PaymentMethod
from app.reversals.amounts import LineShare, compute_line_share, split_refund
from app.reversals.errors import ReturnExceedsSaleError, SlipFullyReturnedError, SlipNotSettledError
from app.reversals.schemas import ReturnContent
from app.sales.errors import CustomerRequiredError
from app.sales.models import Slip, SlipStatus
from app.sales.records import load_slip_record


@dataclass(frozen=True)
class ReversalPlan:
    slip: Slip
    customer: Customer | None
    items: dict[UUID, Item]
    shares: Sequence[LineShare]
    total: Decimal
    refunds: dict[PaymentMethod, Decimal]


def plan_void(context: Context, *, slip_id: UUID) -> ReversalPlan:
    slip = context.get_record(Slip, slip_id)
    context.actor.require_branch(slip.branch_id)
    require_settled(slip)
    shares = [
        compute_line_share(line, line.qty - line.returned_qty)
        for line in load_slip_record(context, slip).lines
        if line.returned_qty < line.qty
    ]
    if not shares:
        raise SlipFullyReturnedError(f"every line of slip_id={slip.id} has been returned")
    return build_plan(context, slip=slip, shares=shares, refund_method=None)


def plan_return(context: Context, *, slip_id: UUID, content: ReturnContent) -> ReversalPlan:
    slip = context.get_record(Slip, slip_id)
    require_settled(slip)
    if content.refund_method is PaymentMethod.LEDGER and slip.customer_id is None:
        raise CustomerRequiredError(f"refund_method=ledger needs a customer on slip_id={slip.id}")
    quantities = {line.line_id: line.qty for line in content.lines}
    lines = [line for line in load_slip_record(context, slip).lines if line.id in quantities]
    if unknown_ids := quantities.keys() - {line.id for line in lines}:
        raise NotFoundError(f"line_id={unknown_ids.pop()} is not on slip_id={slip.id}")
    if line_ids := [
        line.id for line in lines if line.returned_qty + quantities[line.id] > line.qty
    ]:
        message = f"qty={quantities[line_ids[0]]} exceeds what is left of line_id={line_ids[0]}"
        raise ReturnExceedsSaleError(message, line_ids=line_ids)
    shares = [compute_line_share(line, quantities[line.id]) for line in lines]
    return build_plan(context, slip=slip, shares=shares, refund_method=content.refund_method)


def require_settled(slip: Slip) -> None:
    if slip.status is not SlipStatus.SETTLED:
        raise SlipNotSettledError(f"slip_id={slip.id} has status={slip.status}", status=slip.status)


def build_plan(
    context: Context,
    *,
    slip: Slip,
    shares: Sequence[LineShare],
    refund_method: PaymentMethod | None,
) -> ReversalPlan:
    items = load_items(context, (share.line.variant_id for share in shares))
    for share in shares:
        items[share.line.variant_id].require_whole_pieces(share.qty)
    customer = context.get_record(Customer, slip.customer_id) if slip.customer_id else None
    total = sum_amounts(share.total for share in shares)
    refunds = split_refund(
        total,
        unreversed_amounts=load_unreversed_amounts(context, slip),
        customer_balance=customer.balance if customer else ZERO,
        refund_method=refund_method,
    )
    return ReversalPlan(slip, customer, items, shares, total, refunds)


def load_unreversed_amounts(context: Context, slip: Slip) -> dict[PaymentMethod, Decimal]:
    """Return what each method paid for `slip`, less what it has refunded."""
    statement = (
        select(col(Payment.method), func.sum(col(Payment.amount)))
        .where(Payment.slip_id == slip.id)
        .group_by(col(Payment.method))
    )
    return dict(context.session.exec(statement).all())
