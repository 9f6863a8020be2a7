"""Builds the transfer responses."""

from uuid import UUID

from sqlmodel import and_, col, func, or_, select

from app.branches.access import match_branch
from app.branches.models import Branch
from app.catalogue.models import Product, Variant
from app.core.context import Context
from app.core.pagination import Page, fetch_page
from app.core.search import match_words
from app.members.names import load_member_names
from app.stock.lines import describe_stock_lines
from app.stock.models import Roll
from app.transfers.lines import load_lines
from app.transfers.models import Transfer, TransferLine, TransferStatus
from app.transfers.schemas import (
    TransferLineRead,
    TransferQuery,
    TransferRead,
    TransferSummary,
    TransitLineRead,
    TransitQuery,
)

SEARCH_COLUMNS = (Product.name, Variant.color, Variant.size, Roll.roll_no)


def get_transfer(context: Context, transfer_id: UUID) -> Transfer:
    transfer = context.get_record(Transfer, transfer_id)
    if not context.actor.has_branch(transfer.to_branch):
        context.actor.require_branch(transfer.from_branch)
    return transfer


def read_transfer(context: Context, transfer: Transfer) -> TransferRead:
    lines = load_lines(context, transfer)
    line_reads = [TransferLineRead(**fields) for fields in describe_stock_lines(context, lines)]
    if transfer.status is TransferStatus.DRAFT:
        # A drafted roll can still be cut, so its line shows what would be sent now.
        for line_read in line_reads:
            if line_read.roll:
                line_read.qty = line_read.roll.remaining_meters
    names = load_member_names(context, [transfer.created_by, transfer.sent_by, transfer.closed_by])
    return TransferRead(
        **transfer.model_dump(),
        line_count=len(lines),
        has_shortage=any(line.short_qty for line in lines),
        created_by_name=names[transfer.created_by],
        sent_by_name=names[transfer.sent_by] if transfer.sent_by else None,
        closed_by_name=names[transfer.closed_by] if transfer.closed_by else None,
        lines=line_reads,
    )


def list_transfers(context: Context, *, query: TransferQuery) -> Page[TransferSummary]:
    """List a branch's transfers. The receiver's list holds a transfer only once it was sent."""
    is_outgoing = match_branch(context, Transfer.from_branch, query.branch_id)
    is_incoming = match_branch(context, Transfer.to_branch, query.branch_id)
    statement = select(Transfer).where(
        or_(is_outgoing, and_(is_incoming, col(Transfer.sent_at).is_not(None)))
    )
    if query.status:
        statement = statement.where(Transfer.status == query.status)
    transfers, next_cursor = fetch_page(
        context.session, statement, page=query, order_by=[Transfer.number], descending=True
    )
    is_short = col(TransferLine.received_qty) < TransferLine.qty
    rows = context.session.exec(
        select(TransferLine.transfer_id, func.count(), func.count().filter(is_short))
        .where(col(TransferLine.transfer_id).in_([transfer.id for transfer in transfers]))
        .group_by(col(TransferLine.transfer_id))
    )
    totals = {
        transfer_id: {"line_count": line_count, "has_shortage": short_count > 0}
        for transfer_id, line_count, short_count in rows
    }
    items = [
        TransferSummary.model_validate(transfer.model_dump() | totals[transfer.id])
        for transfer in transfers
    ]
    return Page(items=items, next_cursor=next_cursor)


def list_transit_lines(context: Context, *, query: TransitQuery) -> Page[TransitLineRead]:
    branch_id = context.get_record(Branch, query.branch_id).id
    sent_transfers = select(Transfer).where(
        Transfer.status == TransferStatus.SENT,
        or_(Transfer.from_branch == branch_id, Transfer.to_branch == branch_id),
    )
    transfers = {transfer.id: transfer for transfer in context.session.exec(sent_transfers)}
    statement = select(TransferLine).where(col(TransferLine.transfer_id).in_(transfers))
    if query.search:
        statement = (
            statement.join_from(TransferLine, Variant)
            .join_from(Variant, Product)
            .outerjoin_from(TransferLine, Roll, col(Roll.id) == TransferLine.roll_id)
            .where(match_words(query.search, *SEARCH_COLUMNS))
        )
    lines, next_cursor = fetch_page(
        context.session, statement, page=query, order_by=[TransferLine.sequence]
    )
    items = [
        TransitLineRead(
            **fields,
            from_branch=transfers[fields["transfer_id"]].from_branch,
            to_branch=transfers[fields["transfer_id"]].to_branch,
        )
        for fields in describe_stock_lines(context, lines)
    ]
    return Page(items=items, next_cursor=next_cursor)
