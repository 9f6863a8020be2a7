"""Builds the reversal responses."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select

from app.core.context import Context
from app.core.grouping import group_by
from app.core.pagination import Page
from app.customers.models import Customer
from app.members.names import load_member_names
from app.payments.models import Payment
from app.reversals.models import Reversal, ReversalLine
from app.reversals.plans import ReversalPlan
from app.reversals.schemas import (
    RefundPaymentRead,
    RefundRead,
    ReversalLineRead,
    ReversalPreview,
    ReversalPreviewLine,
    ReversalRead,
    VoidRead,
)
from app.sales.models import Slip, SlipLine
from app.stock.availability import load_rolls
from app.stock.models import Roll


def list_slip_reversals(context: Context, slip_id: UUID) -> Page[ReversalRead]:
    slip = context.get_record(Slip, slip_id)
    statement = select(Reversal).where(Reversal.slip_id == slip.id).order_by(col(Reversal.sequence))
    reversals = context.session.exec(statement).all()
    return Page(items=read_reversals(context, slip, reversals), next_cursor=None)


def read_reversal(context: Context, reversal: Reversal) -> ReversalRead:
    return read_reversals(context, context.get_record(Slip, reversal.slip_id), [reversal])[0]


def read_void(context: Context, reversal: Reversal) -> VoidRead:
    slip = context.get_record(Slip, reversal.slip_id)
    return VoidRead(**dict(read_reversal(context, reversal)), status=slip.status)


def read_reversals(
    context: Context, slip: Slip, reversals: Sequence[Reversal]
) -> list[ReversalRead]:
    if not reversals:
        return []
    lines_by_reversal = read_lines(context, reversals)
    payments = context.session.exec(
        select(Payment).where(Payment.slip_id == slip.id).order_by(col(Payment.sequence))
    )
    payments_by_reversal = group_by(payments, lambda payment: payment.reversal_id)
    member_ids = [
        member_id
        for reversal in reversals
        for member_id in (reversal.created_by, reversal.approved_by)
    ]
    names = load_member_names(context, member_ids)
    customer = context.get_record(Customer, slip.customer_id) if slip.customer_id else None
    return [
        ReversalRead(
            **reversal.model_dump(),
            slip_number=slip.number,
            lines=lines_by_reversal[reversal.id],
            refunds=[
                RefundPaymentRead(
                    method=payment.method, amount=-payment.amount, card_ref=payment.card_ref
                )
                for payment in payments_by_reversal[reversal.id]
            ],
            customer_name=customer.name if customer else None,
            created_by_name=names[reversal.created_by],
            approved_by_name=names[reversal.approved_by] if reversal.approved_by else None,
        )
        for reversal in reversals
    ]


def read_lines(
    context: Context, reversals: Sequence[Reversal]
) -> dict[UUID, list[ReversalLineRead]]:
    """Map each reversal's id to its lines, in the slip's order."""
    rows = context.session.exec(
        select(ReversalLine, SlipLine)
        .join(SlipLine)
        .where(col(ReversalLine.reversal_id).in_([reversal.id for reversal in reversals]))
        .order_by(col(SlipLine.position))
    ).all()
    remnants = load_rolls(context, (line.remnant_roll_id for line, _ in rows))
    return {
        reversal_id: [build_line_read(line, slip_line, remnants) for line, slip_line in group]
        for reversal_id, group in group_by(rows, lambda row: row[0].reversal_id).items()
    }


def build_line_read(
    line: ReversalLine, slip_line: SlipLine, remnants: dict[UUID, Roll]
) -> ReversalLineRead:
    """Combine the names and tax rate of `slip_line` with the id and figures of `line`."""
    return ReversalLineRead(
        **(slip_line.model_dump() | line.model_dump()),
        line_id=slip_line.id,
        remnant_roll_no=remnants[line.remnant_roll_id].roll_no if line.remnant_roll_id else None,
    )


def read_preview(plan: ReversalPlan) -> ReversalPreview:
    return ReversalPreview(
        lines=[
            ReversalPreviewLine(line_id=share.line.id, qty=share.qty, total=share.total)
            for share in plan.shares
        ],
        total=plan.total,
        refunds=[
            RefundRead(method=method, amount=amount) for method, amount in plan.refunds.items()
        ],
    )
