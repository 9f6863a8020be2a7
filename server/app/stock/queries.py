"""Builds the stock responses. Every member may read the quantities of every branch."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.sql.expression import SelectOfScalar

from app.branches.models import Branch
from app.catalogue.barcodes import list_barcode_forms
from app.catalogue.items import load_items
from app.core.context import Context, RecordT
from app.core.pagination import Page, PageQuery, fetch_page
from app.members.names import load_member_names
from app.stock.availability import load_rolls
from app.stock.models import Roll, StockLevel, StockMovement
from app.stock.schemas import (
    MovementQuery,
    RollQuery,
    RollRead,
    StockLevelRead,
    StockMovementRead,
    StockQuery,
)


def filter_stock(
    context: Context, statement: SelectOfScalar[RecordT], query: StockQuery | MovementQuery
) -> SelectOfScalar[RecordT]:
    if query.branch_id:
        statement = statement.filter_by(branch_id=context.get_record(Branch, query.branch_id).id)
    if query.variant_id:
        statement = statement.filter_by(variant_id=query.variant_id)
    return statement


def list_stock_levels(context: Context, *, query: StockQuery) -> Page[StockLevelRead]:
    statement = filter_stock(context, select(StockLevel), query)
    levels, next_cursor = fetch_page(
        context.session, statement, page=query, order_by=[StockLevel.id]
    )
    items = [StockLevelRead.model_validate(level) for level in levels]
    return Page(items=items, next_cursor=next_cursor)


def list_rolls(context: Context, *, query: RollQuery) -> Page[RollRead]:
    statement = filter_stock(context, select(Roll), query)
    if query.status:
        statement = statement.where(Roll.status == query.status)
    if query.code:
        has_barcode = col(Roll.barcode).in_(list_barcode_forms(query.code))
        has_number = col(Roll.roll_no).in_([query.code, query.code.upper()])
        statement = statement.where(has_barcode | has_number)
    rolls, next_cursor = fetch_page(
        context.session, statement, page=query, order_by=[Roll.sequence], descending=True
    )
    return Page(items=read_rolls(context, rolls), next_cursor=next_cursor)


def read_rolls(context: Context, rolls: Sequence[Roll]) -> list[RollRead]:
    items = load_items(context, (roll.variant_id for roll in rolls))
    return [
        RollRead(
            **roll.model_dump(exclude={"unit_cost"}),
            unit_cost=context.filter_cost(roll.unit_cost),
            item=items[roll.variant_id].to_summary(),
        )
        for roll in rolls
    ]


def list_roll_movements(
    context: Context, *, roll_id: UUID, query: PageQuery
) -> Page[StockMovementRead]:
    roll = context.get_record(Roll, roll_id)
    return fetch_movement_page(context, select(StockMovement).filter_by(roll_id=roll.id), query)


def list_variant_movements(context: Context, *, query: MovementQuery) -> Page[StockMovementRead]:
    return fetch_movement_page(context, filter_stock(context, select(StockMovement), query), query)


def fetch_movement_page(
    context: Context, statement: SelectOfScalar[StockMovement], page: PageQuery
) -> Page[StockMovementRead]:
    movements, next_cursor = fetch_page(
        context.session, statement, page=page, order_by=[StockMovement.sequence], descending=True
    )
    return Page(items=read_movements(context, movements), next_cursor=next_cursor)


def read_movements(context: Context, movements: Sequence[StockMovement]) -> list[StockMovementRead]:
    names = load_member_names(context, (movement.created_by for movement in movements))
    rolls = load_rolls(context, (movement.roll_id for movement in movements))
    return [
        StockMovementRead(
            **movement.model_dump(),
            roll_no=rolls[movement.roll_id].roll_no if movement.roll_id else None,
            created_by_name=names[movement.created_by],
        )
        for movement in movements
    ]
