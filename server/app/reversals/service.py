"""Voids and returns: stock, refunds, the ledger and sold lines, in one transaction."""

from uuid import UUID

from app.audit.service import record_event
from app.branches.access import get_active_branch
from app.branches.models import Branch
from app.core.changes import Topic
from app.core.context import Actor, Context
from app.counters.service import allocate_number
from app.customers.ledger import reverse_slip_charge
from app.payments.models import PaymentMethod
from app.reversals.models import Reversal, ReversalAction, ReversalKind
from app.reversals.plans import ReversalPlan, plan_return, plan_void
from app.reversals.restocking import (
    Dispositions,
    choose_return_dispositions,
    choose_void_dispositions,
    restock_goods,
)
from app.reversals.rows import build_refund_payments, build_reversal_lines, build_sold_lines
from app.reversals.schemas import ReturnCreate, SlipVoid
from app.sales.models import Slip, SlipStatus
from app.shifts.access import find_drawer_shift, require_drawer_shift
from app.stock.models import MovementKind

MOVEMENT_KINDS = {ReversalKind.VOID: MovementKind.VOID, ReversalKind.RETURN: MovementKind.RETURN}
ACTIONS = {ReversalKind.VOID: ReversalAction.VOIDED, ReversalKind.RETURN: ReversalAction.RETURNED}


def void_slip(context: Context, *, slip_id: UUID, body: SlipVoid) -> Reversal:
    plan = plan_void(context, slip_id=slip_id)
    reversal = apply_plan(
        context,
        plan,
        kind=ReversalKind.VOID,
        branch=get_active_branch(context, plan.slip.branch_id),
        dispositions=choose_void_dispositions(context, plan, body),
        reason=body.reason,
    )
    plan.slip.status = SlipStatus.VOIDED
    return reversal


def create_return(context: Context, *, slip_id: UUID, body: ReturnCreate) -> Reversal:
    plan = plan_return(context, slip_id=slip_id, content=body)
    branch_id = body.branch_id or choose_default_branch_id(context.actor, plan.slip)
    return apply_plan(
        context,
        plan,
        kind=ReversalKind.RETURN,
        branch=get_active_branch(context, branch_id),
        dispositions=choose_return_dispositions(plan, body),
        reason=body.reason,
        card_ref=body.card_ref or None,
    )


def choose_default_branch_id(actor: Actor, slip: Slip) -> UUID:
    if not actor.has_branch(slip.branch_id) and len(actor.branch_ids) == 1:
        return next(iter(actor.branch_ids))
    return slip.branch_id


def apply_plan(
    context: Context,
    plan: ReversalPlan,
    *,
    kind: ReversalKind,
    branch: Branch,
    dispositions: Dispositions,
    reason: str,
    card_ref: str | None = None,
) -> Reversal:
    # The shift is checked before the approval, so that a manager enters their PIN only once.
    shift = (
        require_drawer_shift(context, branch.id)
        if PaymentMethod.CASH in plan.refunds
        else find_drawer_shift(context, branch.id)
    )
    approver = context.require_approval(branch.id)
    reversal = Reversal(
        business_id=context.business_id,
        number=allocate_number(context, series=f"reversal:{branch.id}"),
        kind=kind,
        slip_id=plan.slip.id,
        branch_id=branch.id,
        selling_branch_id=plan.slip.branch_id,
        shift_id=shift.id if shift else None,
        reason=reason,
        total=plan.total,
        created_by=context.actor.id,
        approved_by=approver.id if approver else None,
        at=context.now,
        business_date=context.today,
    )
    credit_ledger(context, plan, reversal)
    remnant_roll_ids = restock_goods(
        context, plan, branch_id=branch.id, kind=MOVEMENT_KINDS[kind], dispositions=dispositions
    )
    for share in plan.shares:
        share.line.returned_qty += share.qty
    context.session.add(reversal)
    context.session.add_all(build_reversal_lines(plan, reversal, dispositions, remnant_roll_ids))
    context.session.add_all(build_refund_payments(plan, reversal, card_ref))
    context.session.add_all(build_sold_lines(plan, reversal))

    record_event(
        context,
        ACTIONS[kind],
        plan.slip.id,
        number=plan.slip.number,
        reversal_number=reversal.number,
        branch_name=branch.name,
        total=plan.total,
        reason=reason,
        refunds=[{"method": method, "amount": amount} for method, amount in plan.refunds.items()],
    )
    for branch_id in (branch.id, plan.slip.branch_id):
        context.publish_change(Topic.SLIPS, branch_id)
    context.publish_change(Topic.SHIFTS, branch.id)
    return reversal


def credit_ledger(context: Context, plan: ReversalPlan, reversal: Reversal) -> None:
    if plan.customer is None or PaymentMethod.LEDGER not in plan.refunds:
        return
    entry = reverse_slip_charge(
        context,
        customer=plan.customer,
        amount=plan.refunds[PaymentMethod.LEDGER],
        branch_id=reversal.branch_id,
        slip_id=plan.slip.id,
        slip_number=plan.slip.number,
    )
    reversal.customer_balance = entry.balance_after
