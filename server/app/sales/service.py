"""Creates and edits pending slips."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, delete

from app.audit.service import record_event
from app.core.changes import Topic
from app.core.context import Context
from app.core.errors import DuplicateRecordError, InvalidInputError
from app.core.permissions import Permission
from app.counters.service import allocate_number
from app.sales.errors import SlipEditedError, SlipNotPendingError
from app.sales.lines import PricedContent, price_content
from app.sales.models import Slip, SlipAction, SlipLine, SlipStatus
from app.sales.records import SlipRecord, load_slip_record
from app.sales.schemas import SlipContent, SlipCreate, SlipLineCreate, SlipUpdate


def create_slip(
    context: Context, *, body: SlipCreate, priced: PricedContent | None = None
) -> SlipRecord:
    """Store a slip. Sending the same slip again returns the stored one."""
    slip = context.find_record(Slip, body.id)
    if slip is None:
        return insert_slip(context, slip_id=body.id, content=body, priced=priced)
    require_slip_access(context, slip)
    record = load_slip_record(context, slip)
    if list_line_keys(record.lines) != list_line_keys(body.lines):
        raise DuplicateRecordError(f"slip_id={slip.id} exists with other lines; use PUT to edit it")
    return record


def save_slip(
    context: Context, *, slip_id: UUID, content: SlipUpdate, priced: PricedContent | None = None
) -> SlipRecord:
    """Store a slip, or replace the content of a pending one at today's prices."""
    if context.find_record(Slip, slip_id) is None:
        return insert_slip(context, slip_id=slip_id, content=content, priced=priced)
    slip = get_pending_slip(context, slip_id)
    if content.branch_id != slip.branch_id:
        raise InvalidInputError(f"slip_id={slip.id} cannot change its branch", field="branchId")
    if content.expected_revision not in (None, slip.revision):
        raise SlipEditedError(
            f"expected_revision={content.expected_revision} differs from revision={slip.revision}"
        )
    priced = priced or price_content(context, slip_id=slip_id, content=content)
    old_total = slip.total
    slip.revision += 1
    context.session.exec(delete(SlipLine).where(col(SlipLine.slip_id) == slip.id))
    record = store_content(context, slip=slip, content=content, priced=priced)
    record_event(
        context,
        SlipAction.UPDATED,
        slip.id,
        number=slip.number,
        branch_name=priced.branch.name,
        old_total=old_total,
        new_total=slip.total,
    )
    return record


def insert_slip(
    context: Context, *, slip_id: UUID, content: SlipContent, priced: PricedContent | None
) -> SlipRecord:
    priced = priced or price_content(context, slip_id=slip_id, content=content)
    slip = Slip(
        id=slip_id,
        business_id=context.business_id,
        branch_id=content.branch_id,
        number=allocate_number(context, series=f"slip:{content.branch_id}"),
        created_by=context.actor.id,
        created_at=context.now,
        business_date=context.today,
    )
    record = store_content(context, slip=slip, content=content, priced=priced)
    record_event(
        context,
        SlipAction.CREATED,
        slip.id,
        number=slip.number,
        branch_name=priced.branch.name,
        total=slip.total,
    )
    return record


def store_content(
    context: Context, *, slip: Slip, content: SlipContent, priced: PricedContent
) -> SlipRecord:
    slip.customer_id = content.customer_id
    slip.discount = content.discount
    slip.discount_percent = content.discount_percent
    slip.target_total = content.target_total
    slip.subtotal = priced.totals.subtotal
    slip.discount_total = priced.totals.discount_total
    slip.tax_total = priced.totals.tax_total
    slip.total = priced.totals.total
    context.session.add_all([slip, *priced.lines])
    context.publish_change(Topic.SLIPS, slip.branch_id)
    return SlipRecord(slip, priced.lines, payments=[])


def list_line_keys(lines: Sequence[SlipLine | SlipLineCreate]) -> list[object]:
    return [(line.id, line.variant_id, line.roll_id, line.qty) for line in lines]


def require_slip_access(context: Context, slip: Slip) -> None:
    """Limit the actor to slips of their branches, and a salesperson to their own."""
    context.actor.require_branch(slip.branch_id)
    if slip.created_by != context.actor.id:
        context.actor.require_permission(Permission.HANDLE_PAYMENTS)


def get_pending_slip(context: Context, slip_id: UUID) -> Slip:
    slip = context.get_record(Slip, slip_id)
    require_slip_access(context, slip)
    if slip.status is not SlipStatus.PENDING:
        raise SlipNotPendingError(f"slip_id={slip.id} has status={slip.status}", status=slip.status)
    return slip
