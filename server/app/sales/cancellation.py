"""Cancels a pending slip, and accounts for fabric that was already cut for it."""

from collections.abc import Sequence
from uuid import UUID

from app.audit.service import record_event
from app.branches.access import get_branch
from app.catalogue.items import load_items
from app.catalogue.models import Unit
from app.core.changes import Topic
from app.core.context import Context
from app.sales.models import Slip, SlipAction, SlipLine, SlipStatus
from app.sales.records import SlipRecord, load_slip_record
from app.sales.schemas import SlipCancellation
from app.sales.service import get_pending_slip
from app.stock.availability import StockChange
from app.stock.models import MovementKind, Roll
from app.stock.movements import apply_stock_changes
from app.stock.rolls import NewRoll, create_rolls


def cancel_slip(
    context: Context, *, slip_id: UUID, body: SlipCancellation
) -> tuple[SlipRecord, list[Roll]]:
    """Return the cancelled slip, and the remnants made of its cuts."""
    slip = get_pending_slip(context, slip_id)
    record = load_slip_record(context, slip)
    remnants: list[Roll] = []
    if body.fabric_was_cut:
        cuts = [line for line in record.lines if line.unit is Unit.METER]
        remnants = remove_cuts_from_stock(context, slip=slip, cuts=cuts, damaged=body.damaged)
    slip.status = SlipStatus.CANCELLED
    slip.cancelled_by = context.actor.id
    slip.cancelled_at = context.now
    slip.cancel_reason = body.reason
    slip.business_date = context.today
    record_event(
        context,
        SlipAction.CANCELLED,
        slip.id,
        number=slip.number,
        branch_name=get_branch(context, slip.branch_id).name,
        total=slip.total,
        reason=body.reason,
        fabric_was_cut=body.fabric_was_cut,
        damaged=body.fabric_was_cut and body.damaged,
    )
    context.publish_change(Topic.SLIPS, slip.branch_id)
    return record, remnants


def remove_cuts_from_stock(
    context: Context, *, slip: Slip, cuts: Sequence[SlipLine], damaged: bool
) -> list[Roll]:
    """Take `cuts` off their rolls. Unless they are `damaged`, each becomes a remnant roll."""
    items = load_items(context, (cut.variant_id for cut in cuts))
    kind = MovementKind.DAMAGE if damaged else MovementKind.CANCELLED_CUT
    changes = [
        StockChange(items[cut.variant_id], -cut.qty, cut.roll_id, line_id=cut.id) for cut in cuts
    ]
    movements = apply_stock_changes(
        context, branch_id=slip.branch_id, kind=kind, changes=changes, document=slip
    )
    if damaged:
        return []
    remnants = [
        NewRoll(
            item=items[cut.variant_id],
            meters=cut.qty,
            unit_cost=movement.unit_cost,
            dye_lot=cut.dye_lot,
            parent_roll_id=cut.roll_id,
        )
        for cut, movement in zip(cuts, movements, strict=True)
    ]
    return create_rolls(
        context, branch_id=slip.branch_id, kind=kind, new_rolls=remnants, document=slip
    )
