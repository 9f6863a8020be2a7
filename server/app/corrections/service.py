"""What every kind of correction shares. Each domain reverses and replaces its own entries."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from sqlmodel import col, select

from app.audit.service import record_event
from app.core.context import Context
from app.corrections.errors import AlreadyCorrectedError
from app.corrections.models import Correction, CorrectionAction, CorrectionKind
from app.corrections.schemas import CorrectionRead
from app.members.names import load_member_names


@dataclass(frozen=True)
class EntrySummary:
    id: UUID
    subject: str
    amount: Decimal


def require_uncorrected(context: Context, entry_id: UUID) -> None:
    if context.session.exec(select(Correction.id).filter_by(original_id=entry_id)).first():
        raise AlreadyCorrectedError(f"entry_id={entry_id} is corrected; correct its replacement")


def record_correction(
    context: Context,
    *,
    kind: CorrectionKind,
    original: EntrySummary,
    replacement: EntrySummary | None,
    reason: str,
    branch_id: UUID | None,
    shift_id: UUID | None = None,
) -> Correction:
    """Store the link between `original` and `replacement`, with its audit event."""
    correction = Correction(
        business_id=context.business_id,
        kind=kind,
        original_id=original.id,
        replacement_id=replacement.id if replacement else None,
        subject=original.subject,
        old_amount=original.amount,
        new_amount=replacement.amount if replacement else None,
        reason=reason,
        branch_id=branch_id,
        shift_id=shift_id,
        created_by=context.actor.id,
        at=context.now,
        business_date=context.today,
    )
    context.session.add(correction)
    record_event(
        context,
        CorrectionAction.CREATED,
        correction.id,
        kind=kind,
        reason=reason,
        old_subject=original.subject,
        new_subject=replacement.subject if replacement else None,
        old_amount=correction.old_amount,
        new_amount=correction.new_amount,
    )
    return correction


def read_corrections(context: Context, corrections: Sequence[Correction]) -> list[CorrectionRead]:
    names = load_member_names(context, (correction.created_by for correction in corrections))
    return [
        CorrectionRead(**correction.model_dump(), created_by_name=names[correction.created_by])
        for correction in corrections
    ]


def load_corrections(context: Context, entry_ids: Iterable[UUID]) -> dict[UUID, CorrectionRead]:
    """Map each of `entry_ids` that was corrected to its correction."""
    statement = select(Correction).where(col(Correction.original_id).in_(list(entry_ids)))
    corrections = read_corrections(context, context.session.exec(statement).all())
    return {correction.original_id: correction for correction in corrections}
