"""Cash that staff pay into or out of a drawer by hand, and its corrections."""

from uuid import UUID

from app.audit.service import record_event
from app.branches.access import get_branch
from app.core.context import Context
from app.corrections.models import CorrectionKind
from app.corrections.service import EntrySummary, record_correction, require_uncorrected
from app.shifts.access import get_writable_shift
from app.shifts.drawer import CashEntry, post_movement, replace_movement
from app.shifts.errors import CashMovementNotCorrectableError
from app.shifts.models import CashMovement, CashMovementAction, CashMovementKind
from app.shifts.schemas import CashMovementContent, CashMovementCorrection


def get_cash_movement(context: Context, movement_id: UUID) -> CashMovement:
    movement = context.get_record(CashMovement, movement_id)
    context.actor.require_branch(movement.branch_id)
    return movement


def create_cash_movement(
    context: Context, *, shift_id: UUID, content: CashMovementContent
) -> CashMovement:
    shift = get_writable_shift(context, shift_id)
    if content.kind is not CashMovementKind.PAID_IN:
        context.require_approval(shift.branch_id)
    movement = post_movement(context, shift, build_entry(content))
    record_event(
        context,
        CashMovementAction.CREATED,
        movement.id,
        branch_name=get_branch(context, shift.branch_id).name,
        kind=movement.kind,
        amount=movement.amount,
        reason=movement.reason,
    )
    return movement


def correct_cash_movement(
    context: Context, *, movement_id: UUID, body: CashMovementCorrection
) -> CashMovement:
    """Reverse the movement, post its replacement, if any, and return the original."""
    original = get_cash_movement(context, movement_id)
    if original.source_id or original.reversed_movement_id:
        raise CashMovementNotCorrectableError(
            f"movement_id={original.id} was posted for another record; change that record"
        )
    require_uncorrected(context, original.id)
    entry = build_entry(body.replacement) if body.replacement else None
    replacement = replace_movement(context, original, entry)
    record_correction(
        context,
        kind=CorrectionKind.CASH_MOVEMENT,
        original=summarize_movement(original),
        replacement=summarize_movement(replacement) if replacement else None,
        reason=body.reason,
        branch_id=original.branch_id,
        shift_id=original.shift_id,
    )
    return original


def build_entry(content: CashMovementContent) -> CashEntry:
    return CashEntry(content.kind, content.amount, content.reason)


def summarize_movement(movement: CashMovement) -> EntrySummary:
    return EntrySummary(movement.id, movement.reason, movement.amount)
