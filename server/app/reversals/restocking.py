"""Takes a reversal's goods back into stock."""

from collections.abc import Mapping
from uuid import UUID

from app.catalogue.models import Unit
from app.core.context import Context
from app.core.grouping import group_by
from app.reversals.amounts import LineShare
from app.reversals.models import Disposition
from app.reversals.plans import ReversalPlan
from app.reversals.schemas import ReturnContent, SlipVoid
from app.sales.models import SlipLine
from app.stock.availability import StockChange, load_rolls
from app.stock.models import MovementKind, RollStatus
from app.stock.movements import apply_stock_changes
from app.stock.rolls import NewRoll, create_rolls

# Keyed by slip line id.
Dispositions = Mapping[UUID, Disposition]


def choose_void_dispositions(context: Context, plan: ReversalPlan, body: SlipVoid) -> Dispositions:
    """Uncut meters go back on their roll, or become a remnant if it has left the branch."""
    rolls = load_rolls(context, (share.line.roll_id for share in plan.shares))
    transferred_roll_ids = {
        roll.id
        for roll in rolls.values()
        if roll.branch_id != plan.slip.branch_id or roll.status is RollStatus.IN_TRANSIT
    }

    def choose_disposition(line: SlipLine) -> Disposition:
        if line.unit is Unit.METER and body.fabric_was_cut:
            return Disposition.WRITTEN_OFF if body.damaged else Disposition.REMNANT
        if line.roll_id in transferred_roll_ids:
            return Disposition.REMNANT
        return Disposition.RESTOCKED

    return {share.line.id: choose_disposition(share.line) for share in plan.shares}


def choose_return_dispositions(plan: ReversalPlan, content: ReturnContent) -> Dispositions:
    damaged_line_ids = {line.line_id for line in content.lines if line.damaged}

    def choose_disposition(line: SlipLine) -> Disposition:
        if line.id in damaged_line_ids:
            return Disposition.WRITTEN_OFF
        return Disposition.REMNANT if line.unit is Unit.METER else Disposition.RESTOCKED

    return {share.line.id: choose_disposition(share.line) for share in plan.shares}


def restock_goods(
    context: Context,
    plan: ReversalPlan,
    *,
    branch_id: UUID,
    kind: MovementKind,
    dispositions: Dispositions,
) -> dict[UUID, UUID]:
    """Apply `dispositions` in `branch_id`, and return the remnants' roll ids by slip line id."""
    shares = group_by(plan.shares, lambda share: dispositions[share.line.id])

    def build_change(share: LineShare, *, sign: int, roll_id: UUID | None = None) -> StockChange:
        item = plan.items[share.line.variant_id]
        return StockChange(item, sign * share.qty, roll_id, unit_cost=share.unit_cost)

    restocked = [
        build_change(share, sign=1, roll_id=share.line.roll_id)
        for share in shares[Disposition.RESTOCKED]
    ]
    # Damaged goods enter the stock level first, so that their write-off is a movement at cost.
    damaged = [build_change(share, sign=1) for share in shares[Disposition.WRITTEN_OFF]]
    write_offs = [build_change(share, sign=-1) for share in shares[Disposition.WRITTEN_OFF]]
    for movement_kind, changes in ((kind, restocked + damaged), (MovementKind.DAMAGE, write_offs)):
        apply_stock_changes(
            context, branch_id=branch_id, kind=movement_kind, changes=changes, document=plan.slip
        )

    cuts = shares[Disposition.REMNANT]
    remnants = [
        NewRoll(
            item=plan.items[cut.line.variant_id],
            meters=cut.qty,
            unit_cost=cut.unit_cost,
            dye_lot=cut.line.dye_lot,
            parent_roll_id=cut.line.roll_id,
        )
        for cut in cuts
    ]
    rolls = create_rolls(
        context, branch_id=branch_id, kind=kind, new_rolls=remnants, document=plan.slip
    )
    return {cut.line.id: roll.id for cut, roll in zip(cuts, rolls, strict=True)}
