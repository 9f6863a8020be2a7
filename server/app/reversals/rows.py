"""Builds the rows that record a reversal."""

from collections.abc import Mapping
from uuid import UUID

from app.payments.models import Payment, PaymentKind
from app.reversals.amounts import ELECTRONIC_METHODS
from app.reversals.models import Reversal, ReversalLine
from app.reversals.plans import ReversalPlan
from app.reversals.restocking import Dispositions
from app.sales.models import SoldLine, SoldLineKind


def build_reversal_lines(
    plan: ReversalPlan,
    reversal: Reversal,
    dispositions: Dispositions,
    remnant_roll_ids: Mapping[UUID, UUID],
) -> list[ReversalLine]:
    return [
        ReversalLine(
            business_id=reversal.business_id,
            reversal_id=reversal.id,
            slip_line_id=share.line.id,
            qty=share.qty,
            total=share.total,
            tax=share.tax,
            disposition=dispositions[share.line.id],
            remnant_roll_id=remnant_roll_ids.get(share.line.id),
        )
        for share in plan.shares
    ]


def build_refund_payments(
    plan: ReversalPlan, reversal: Reversal, card_ref: str | None
) -> list[Payment]:
    return [
        Payment(
            business_id=reversal.business_id,
            kind=PaymentKind.REFUND,
            method=method,
            amount=-amount,
            tendered=-amount,
            card_ref=card_ref if method in ELECTRONIC_METHODS else None,
            branch_id=reversal.selling_branch_id,
            shift_id=reversal.shift_id,
            slip_id=reversal.slip_id,
            reversal_id=reversal.id,
            customer_id=plan.slip.customer_id,
            created_by=reversal.created_by,
            at=reversal.at,
            business_date=reversal.business_date,
        )
        for method, amount in plan.refunds.items()
    ]


def build_sold_lines(plan: ReversalPlan, reversal: Reversal) -> list[SoldLine]:
    return [
        SoldLine(
            business_id=reversal.business_id,
            kind=SoldLineKind.REVERSAL,
            branch_id=reversal.selling_branch_id,
            slip_id=reversal.slip_id,
            slip_line_id=share.line.id,
            member_id=plan.slip.created_by,
            product_id=plan.items[share.line.variant_id].product.id,
            variant_id=share.line.variant_id,
            unit=share.line.unit,
            qty=-share.qty,
            net_amount=-(share.total - share.tax),
            discount=-share.discount,
            tax_percent=share.line.tax_percent,
            tax=-share.tax,
            cost=-share.cost,
            at=reversal.at,
            business_date=reversal.business_date,
        )
        for share in plan.shares
    ]
