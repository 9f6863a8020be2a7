"""Builds the stocktake responses."""

from collections.abc import Sequence

from sqlmodel import select

from app.branches.access import match_branch
from app.core.context import Context
from app.core.pagination import Page, fetch_page
from app.members.names import load_member_names
from app.stock.lines import describe_stock_lines
from app.stocktakes.differences import HAS_DIFFERENCE
from app.stocktakes.models import Stocktake, StocktakeCount
from app.stocktakes.schemas import (
    StocktakeCountQuery,
    StocktakeCountRead,
    StocktakeQuery,
    StocktakeRead,
    StocktakeSummary,
)
from app.stocktakes.uncounted import count_uncounted_lines


def list_stocktakes(context: Context, *, query: StocktakeQuery) -> Page[StocktakeSummary]:
    statement = select(Stocktake).where(match_branch(context, Stocktake.branch_id, query.branch_id))
    stocktakes, next_cursor = fetch_page(
        context.session, statement, page=query, order_by=[Stocktake.number], descending=True
    )
    items = [StocktakeSummary.model_validate(stocktake) for stocktake in stocktakes]
    return Page(items=items, next_cursor=next_cursor)


def read_stocktake(context: Context, stocktake: Stocktake) -> StocktakeRead:
    fields = stocktake.model_dump()
    if stocktake.uncounted_count is None:
        fields["uncounted_count"] = count_uncounted_lines(context, stocktake)
    names = load_member_names(context, [stocktake.closed_by])
    closed_by_name = names[stocktake.closed_by] if stocktake.closed_by else None
    return StocktakeRead(**fields, closed_by_name=closed_by_name)


def list_counts(
    context: Context, stocktake: Stocktake, *, query: StocktakeCountQuery
) -> Page[StocktakeCountRead]:
    statement = select(StocktakeCount).filter_by(stocktake_id=stocktake.id)
    if query.variant_id:
        statement = statement.filter_by(variant_id=query.variant_id, roll_id=query.roll_id)
    if query.only_differences:
        statement = statement.where(HAS_DIFFERENCE)
    counts, next_cursor = fetch_page(
        context.session,
        statement,
        page=query,
        order_by=[StocktakeCount.counted_at, StocktakeCount.id],
        descending=True,
    )
    return Page(items=read_counts(context, counts), next_cursor=next_cursor)


def read_counts(context: Context, counts: Sequence[StocktakeCount]) -> list[StocktakeCountRead]:
    names = load_member_names(context, (count.counted_by for count in counts))
    return [
        StocktakeCountRead(
            **fields, difference=count.difference, counted_by_name=names[count.counted_by]
        )
        for count, fields in zip(counts, describe_stock_lines(context, counts), strict=True)
    ]
