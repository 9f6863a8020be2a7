"""Appends cash movements. Other domains pay from a drawer through the payout functions."""

from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from sqlmodel import col, select

from app.core.changes import Topic
from app.core.context import Context
from app.shifts.access import require_drawer_shift
from app.shifts.models import CashMovement, CashMovementKind, Shift


@dataclass(frozen=True)
class CashEntry:
    """A movement to post. `amount` is positive; `kind` gives its direction."""

    kind: CashMovementKind
    amount: Decimal
    reason: str
    source_id: UUID | None = None


def record_drawer_payout(context: Context, *, branch_id: UUID, entry: CashEntry) -> CashMovement:
    """Pay `entry` from the branch's drawer. The caller records the audit event."""
    return post_movement(context, require_drawer_shift(context, branch_id), entry)


def replace_drawer_payout(
    context: Context, *, branch_id: UUID, source_id: UUID, replacement: CashEntry | None
) -> CashMovement | None:
    """Reverse the payout of `source_id`, if it has one, then post and return `replacement`.

    Both go to the original's shift, so expected cash changes only while that shift is open.
    Without an original, `replacement` is paid from the branch's current drawer.
    """
    original = find_drawer_payout(context, source_id)
    if original:
        return replace_movement(context, original, replacement)
    if replacement:
        return record_drawer_payout(context, branch_id=branch_id, entry=replacement)
    return None


def find_drawer_payout(context: Context, source_id: UUID) -> CashMovement | None:
    """Return the unreversed movement that paid `source_id`."""
    statement = (
        select(CashMovement)
        .filter_by(source_id=source_id)
        .order_by(col(CashMovement.sequence).desc())
    )
    latest = context.session.exec(statement).first()
    return latest if latest and latest.reversed_movement_id is None else None


def replace_movement(
    context: Context, original: CashMovement, replacement: CashEntry | None
) -> CashMovement | None:
    shift = context.get_record(Shift, original.shift_id)
    original_entry = CashEntry(
        original.kind, abs(original.amount), original.reason, original.source_id
    )
    post_movement(context, shift, original_entry, reversed_movement_id=original.id)
    return post_movement(context, shift, replacement) if replacement else None


def post_movement(
    context: Context, shift: Shift, entry: CashEntry, *, reversed_movement_id: UUID | None = None
) -> CashMovement:
    """Append `entry` to `shift`, with the opposite sign if `reversed_movement_id` is given."""
    amount = entry.amount if entry.kind is CashMovementKind.PAID_IN else -entry.amount
    approver = context.find_approver(shift.branch_id)
    movement = CashMovement(
        business_id=context.business_id,
        kind=entry.kind,
        amount=-amount if reversed_movement_id else amount,
        reason=entry.reason,
        source_id=entry.source_id,
        reversed_movement_id=reversed_movement_id,
        is_after_close=shift.closed_at is not None,
        branch_id=shift.branch_id,
        shift_id=shift.id,
        created_by=context.actor.id,
        approved_by=approver.id if approver else None,
        at=context.now,
        business_date=context.today,
    )
    context.session.add(movement)
    context.publish_change(Topic.SHIFTS, shift.branch_id)
    return movement
