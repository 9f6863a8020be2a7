"""Recomputes a business's audit chain, a batch at a time, without blocking writers."""

from uuid import UUID

from rfc8785 import CanonicalizationError
from sqlmodel import col, func, select

from app.audit.chain import compute_event_hash, has_valid_signature
from app.audit.models import AuditEvent, AuditHead
from app.audit.schemas import ChainFault, VerificationRead
from app.core.context import Context

BATCH_SIZE = 1000

# One statement sees one snapshot, so the two agree however many writes are under way.
SELECT_CHAIN_END = select(
    AuditHead, select(func.coalesce(func.max(AuditEvent.sequence), 0)).scalar_subquery()
)


def verify_chain(context: Context) -> VerificationRead:
    verified_count, last_hash = 0, ""

    def build_result(fault: ChainFault | None, event_id: UUID | None = None) -> VerificationRead:
        return VerificationRead(
            valid=fault is None,
            fault=fault,
            first_invalid_event_id=event_id,
            verified_count=verified_count,
            at=context.now,
        )

    chain_end = context.session.exec(SELECT_CHAIN_END).first()
    if chain_end is None:
        return build_result(ChainFault.HEAD_MISMATCH)
    head, last_sequence = chain_end
    statement = (
        select(AuditEvent)
        .where(AuditEvent.sequence <= last_sequence)
        .order_by(col(AuditEvent.sequence))
        .execution_options(yield_per=BATCH_SIZE)
    )
    with context.session.exec(statement) as events:
        for event in events:
            if not has_valid_hash(event):
                return build_result(ChainFault.ALTERED_EVENT, event.id)
            if event.prev_hash != last_hash:
                return build_result(ChainFault.MISSING_EVENTS, event.id)
            verified_count, last_hash = verified_count + 1, event.hash

    is_chain_end = (head.sequence, head.hash) == (verified_count, last_hash)
    is_valid = is_chain_end and has_valid_signature(context.settings, head)
    return build_result(None if is_valid else ChainFault.HEAD_MISMATCH)


def has_valid_hash(event: AuditEvent) -> bool:
    try:
        return compute_event_hash(event) == event.hash
    except CanonicalizationError:
        return False
