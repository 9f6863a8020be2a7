"""Builds the slip responses."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import any_, col, func, literal, or_, select

from app.branches.access import get_branch, match_branch
from app.catalogue.models import Variant
from app.core.context import Context
from app.core.dates import match_dates
from app.core.models import UUID_LIST
from app.core.money import sum_amounts
from app.core.pagination import Page, fetch_page
from app.core.permissions import Permission
from app.core.search import parse_document_number
from app.customers.models import Customer
from app.customers.queries import match_name_or_phone
from app.members.names import load_member_names
from app.payments.models import Payment
from app.payments.schemas import PaymentRead
from app.sales.models import Slip, SlipLine, SlipStatus, SoldLine, SoldLineKind
from app.sales.records import SlipRecord, load_slip_record, load_slip_records
from app.sales.schemas import SlipLineRead, SlipQuery, SlipRead

MAX_LISTED_CUSTOMER_COUNT = 100
QUICK_PICK_COUNT = 12
QUICK_PICK_DAYS = 7


def get_slip(context: Context, slip_id: UUID) -> SlipRecord:
    """Return a slip of the actor's branches. A salesperson sees pending slips and their own.

    A paid slip also opens at the tills of other branches, since any of them may take its return.
    """
    slip = context.get_record(Slip, slip_id)
    if slip.settled_at is None or not context.actor.has_permission(Permission.HANDLE_PAYMENTS):
        context.actor.require_branch(slip.branch_id)
    if slip.status is not SlipStatus.PENDING and slip.created_by != context.actor.id:
        context.actor.require_permission(Permission.HANDLE_PAYMENTS)
    return load_slip_record(context, slip)


def list_slips(context: Context, *, query: SlipQuery) -> Page[SlipRead]:
    equal_values = query.model_dump(
        include={"status", "customer_id", "created_by"}, exclude_none=True, by_alias=False
    )
    statement = (
        select(Slip)
        .filter_by(**equal_values)
        .where(match_branch(context, Slip.branch_id, query.branch_id))
        .where(match_dates(Slip.business_date, query))
    )
    if not context.actor.has_permission(Permission.HANDLE_PAYMENTS):
        statement = statement.where(
            or_(Slip.status == SlipStatus.PENDING, Slip.created_by == context.actor.id)
        )
    if query.product_id:
        statement = statement.where(match_product(query.product_id))
    if query.method:
        payments = select(Payment.id).filter_by(slip_id=Slip.id, method=query.method)
        statement = statement.where(payments.exists())
    if query.tax_percent is not None:
        lines = select(SlipLine.id).filter_by(slip_id=Slip.id, tax_percent=query.tax_percent)
        statement = statement.where(lines.exists())
    if query.search:
        statement = statement.where(match_search(context, query.search))
    # The index that finds a past period then also orders it.
    date_order = [Slip.business_date] if query.start_date or query.end_date else []
    slips, next_cursor = fetch_page(
        context.session,
        statement,
        page=query,
        order_by=[*date_order, Slip.sequence],
        descending=not query.oldest_first,
    )
    items = read_slips(context, load_slip_records(context, slips))
    return Page(items=items, next_cursor=next_cursor)


def match_product(product_id: UUID) -> ColumnElement[bool]:
    lines = select(SlipLine.id).join(Variant)
    return lines.where(SlipLine.slip_id == Slip.id, Variant.product_id == product_id).exists()


def match_search(context: Context, search: str) -> ColumnElement[bool]:
    """Read a short number as a slip number, and anything else as a customer's name or phone."""
    if number := parse_document_number(search):
        return col(Slip.number) == number
    statement = select(Customer.id).where(match_name_or_phone(search))
    ids = context.session.exec(statement.limit(MAX_LISTED_CUSTOMER_COUNT + 1)).all()
    if len(ids) > MAX_LISTED_CUSTOMER_COUNT:
        return col(Slip.customer_id).in_(statement)
    # The planner expects many customers from a subquery, and would read every slip for a few.
    return col(Slip.customer_id) == any_(literal(ids, UUID_LIST))


def list_quick_picks(context: Context, *, branch_id: UUID) -> list[UUID]:
    """Return the variants that the branch has sold most often in `QUICK_PICK_DAYS` days."""
    statement = (
        select(SoldLine.variant_id)
        .where(
            SoldLine.branch_id == get_branch(context, branch_id).id,
            SoldLine.kind == SoldLineKind.SALE,
            SoldLine.business_date > context.today - timedelta(days=QUICK_PICK_DAYS),
        )
        .group_by(col(SoldLine.variant_id))
        .order_by(func.count().desc(), col(SoldLine.variant_id))
        .limit(QUICK_PICK_COUNT)
    )
    return list(context.session.exec(statement))


def read_slip(context: Context, record: SlipRecord) -> SlipRead:
    return read_slips(context, [record])[0]


def read_slips(context: Context, records: Sequence[SlipRecord]) -> list[SlipRead]:
    slips = [record.slip for record in records]
    member_ids = [
        member_id
        for slip in slips
        for member_id in (slip.created_by, slip.settled_by, slip.cancelled_by)
    ]
    names = load_member_names(context, member_ids)
    if customer_ids := {slip.customer_id for slip in slips if slip.customer_id}:
        statement = select(Customer.id, Customer.name).where(col(Customer.id).in_(customer_ids))
        names.update(context.session.exec(statement).all())
    return [build_slip_read(context, record, names) for record in records]


def build_slip_read(context: Context, record: SlipRecord, names: dict[UUID, str]) -> SlipRead:
    slip = record.slip
    sees_ledgers = context.actor.has_permission(Permission.HANDLE_PAYMENTS)
    return SlipRead(
        **slip.model_dump(exclude={"customer_balance"}),
        customer_balance=slip.customer_balance if sees_ledgers else None,
        customer_name=names[slip.customer_id] if slip.customer_id else None,
        created_by_name=names[slip.created_by],
        settled_by_name=names[slip.settled_by] if slip.settled_by else None,
        cancelled_by_name=names[slip.cancelled_by] if slip.cancelled_by else None,
        lines=[
            SlipLineRead(
                **line.model_dump(exclude={"unit_cost"}),
                unit_cost=context.filter_cost(line.unit_cost),
            )
            for line in record.lines
        ],
        payments=[PaymentRead(**payment.model_dump()) for payment in record.payments],
        change_due=sum_amounts(payment.tendered - payment.amount for payment in record.payments),
    )
