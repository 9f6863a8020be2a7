"""The sender's staff draft, send and cancel a transfer, and the receiver's staff receive it."""

from collections.abc import Sequence
from uuid import UUID

from app.audit.service import record_event
from app.branches.access import get_active_branch, get_branch
from app.branches.errors import BranchInactiveError
from app.branches.models import Branch
from app.core.changes import Topic
from app.core.context import Context
from app.core.errors import InvalidInputError
from app.counters.service import allocate_number
from app.transfers.errors import TransferClosedError, TransferNotDraftError, TransferNotSentError
from app.transfers.lines import replace_lines
from app.transfers.models import Transfer, TransferAction, TransferLine, TransferStatus
from app.transfers.schemas import TransferContent, TransferCreate, TransferReceipt
from app.transfers.transit import load_transfer_record, receive_stock, return_stock, send_stock


def create_transfer(context: Context, *, body: TransferCreate) -> Transfer:
    get_active_branch(context, body.from_branch)
    require_destination(context, from_branch=body.from_branch, to_branch=body.to_branch)
    transfer = Transfer(
        business_id=context.business_id,
        number=allocate_number(context, series="transfer"),
        from_branch=body.from_branch,
        to_branch=body.to_branch,
        note=body.note,
        created_by=context.actor.id,
        created_at=context.now,
    )
    context.session.add(transfer)
    lines = replace_lines(context, transfer, body.lines)
    record_transfer_event(context, TransferAction.CREATED, transfer, lines)
    return transfer


def update_transfer(context: Context, *, transfer_id: UUID, body: TransferContent) -> Transfer:
    transfer = get_draft(context, transfer_id)
    require_destination(context, from_branch=transfer.from_branch, to_branch=body.to_branch)
    transfer.to_branch = body.to_branch
    transfer.note = body.note
    lines = replace_lines(context, transfer, body.lines)
    record_transfer_event(context, TransferAction.UPDATED, transfer, lines)
    return transfer


def send_transfer(context: Context, *, transfer_id: UUID) -> Transfer:
    transfer = get_draft(context, transfer_id)
    require_destination(context, from_branch=transfer.from_branch, to_branch=transfer.to_branch)
    record = load_transfer_record(context, transfer)
    send_stock(context, record)
    transfer.status = TransferStatus.SENT
    transfer.sent_by = context.actor.id
    transfer.sent_at = context.now
    record_transfer_event(context, TransferAction.SENT, transfer, record.lines)
    return transfer


def receive_transfer(context: Context, *, transfer_id: UUID, body: TransferReceipt) -> Transfer:
    transfer = context.get_record(Transfer, transfer_id)
    get_active_branch(context, transfer.to_branch)
    require_open(transfer)
    if transfer.status is TransferStatus.DRAFT:
        raise TransferNotSentError(f"transfer_id={transfer.id} has status={transfer.status}")
    record = load_transfer_record(context, transfer)
    set_received_quantities(record.lines, body)
    receive_stock(context, record)
    close_transfer(context, transfer, TransferStatus.RECEIVED)
    record_transfer_event(context, TransferAction.RECEIVED, transfer, record.lines)
    return transfer


def cancel_transfer(context: Context, *, transfer_id: UUID) -> Transfer:
    transfer = context.get_record(Transfer, transfer_id)
    get_branch(context, transfer.from_branch)
    require_open(transfer)
    record = load_transfer_record(context, transfer)
    if transfer.status is TransferStatus.SENT:
        return_stock(context, record)
    close_transfer(context, transfer, TransferStatus.CANCELLED)
    record_transfer_event(context, TransferAction.CANCELLED, transfer, record.lines)
    return transfer


def get_draft(context: Context, transfer_id: UUID) -> Transfer:
    transfer = context.get_record(Transfer, transfer_id)
    get_active_branch(context, transfer.from_branch)
    if transfer.status is not TransferStatus.DRAFT:
        raise TransferNotDraftError(f"transfer_id={transfer.id} has status={transfer.status}")
    return transfer


def require_open(transfer: Transfer) -> None:
    if transfer.closed_at:
        raise TransferClosedError(f"transfer_id={transfer.id} has status={transfer.status}")


def require_destination(context: Context, *, from_branch: UUID, to_branch: UUID) -> None:
    if to_branch == from_branch:
        raise InvalidInputError(f"to_branch={to_branch} equals from_branch", field="toBranch")
    if not context.get_record(Branch, to_branch).active:
        raise BranchInactiveError(f"to_branch={to_branch} is deactivated")


def set_received_quantities(lines: Sequence[TransferLine], receipt: TransferReceipt) -> None:
    quantities = {entry.line_id: entry.received_qty for entry in receipt.lines}
    if len(quantities.keys() & {line.id for line in lines}) != len(receipt.lines):
        raise InvalidInputError("a line_id is repeated or is not of this transfer", field="lines")
    for line in lines:
        received_qty = quantities.get(line.id, line.qty)
        if received_qty > line.qty:
            message = f"received_qty={received_qty} exceeds qty={line.qty} of line_id={line.id}"
            raise InvalidInputError(message, field="lines")
        line.received_qty = received_qty


def close_transfer(context: Context, transfer: Transfer, status: TransferStatus) -> None:
    transfer.status = status
    transfer.closed_by = context.actor.id
    transfer.closed_at = context.now


def record_transfer_event(
    context: Context, action: TransferAction, transfer: Transfer, lines: Sequence[TransferLine]
) -> None:
    record_event(
        context,
        action,
        transfer.id,
        number=transfer.number,
        from_branch_name=context.get_record(Branch, transfer.from_branch).name,
        to_branch_name=context.get_record(Branch, transfer.to_branch).name,
        line_count=len(lines),
        short_line_count=sum(line.short_qty > 0 for line in lines),
    )
    context.publish_change(Topic.TRANSFERS)
