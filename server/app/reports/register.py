"""The sales register: one row for each sold, reversed or cost-corrected line."""

from sqlmodel import col, select

from app.catalogue.items import load_items
from app.core.context import Context
from app.core.pagination import Page, fetch_page
from app.members.names import load_member_names
from app.reports.filters import match_period
from app.reports.schemas import RegisterQuery, RegisterRow
from app.sales.models import Slip, SoldLine


def list_register_rows(context: Context, *, query: RegisterQuery) -> Page[RegisterRow]:
    lines, next_cursor = fetch_page(
        context.session,
        select(SoldLine).where(match_period(context, SoldLine, query)),
        page=query,
        order_by=[SoldLine.business_date, SoldLine.at, SoldLine.id],
    )
    items = load_items(context, (line.variant_id for line in lines))
    names = load_member_names(context, (line.member_id for line in lines))
    slips = select(Slip.id, Slip.number).where(col(Slip.id).in_({line.slip_id for line in lines}))
    slip_numbers = dict(context.session.exec(slips).all())
    rows = [
        RegisterRow(
            **line.model_dump(),
            item_name=items[line.variant_id].name,
            member_name=names[line.member_id] if line.member_id else None,
            slip_number=slip_numbers[line.slip_id] if line.slip_id else None,
        )
        for line in lines
    ]
    return Page(items=rows, next_cursor=next_cursor)
