"""Transfers in every status."""

from datetime import timedelta
from decimal import Decimal
from functools import partial
from typing import NamedTuple

from sqlmodel import select

from app.catalogue.models import Unit
from app.transfers.models import Transfer, TransferLine, TransferStatus
from app.transfers.schemas import (
    ReceivedTransferLine,
    TransferCreate,
    TransferLineFields,
    TransferReceipt,
)
from app.transfers.service import cancel_transfer, create_transfer, receive_transfer, send_transfer
from dev.demo.inventory import find_largest_source
from dev.demo.shop import DemoBranch, DemoShop

PIECE_COUNT = Decimal(3)


class TransferPlan(NamedTuple):
    days_ago: int
    sender: DemoBranch
    receiver: DemoBranch
    status: TransferStatus
    note: str = ""
    missing_piece_count: int = 0


def schedule_transfers(shop: DemoShop) -> None:
    liberty_market, anarkali, model_town = shop.branches
    for plan in [
        TransferPlan(60, liberty_market, model_town, TransferStatus.RECEIVED),
        TransferPlan(39, anarkali, liberty_market, TransferStatus.RECEIVED, "For the weekend"),
        TransferPlan(21, liberty_market, model_town, TransferStatus.CANCELLED),
        TransferPlan(18, liberty_market, anarkali, TransferStatus.RECEIVED, missing_piece_count=1),
        TransferPlan(2, liberty_market, model_town, TransferStatus.DRAFT, "With the next van"),
        TransferPlan(1, anarkali, liberty_market, TransferStatus.SENT, "For a wedding order"),
    ]:
        action = partial(start_transfer, shop, plan)
        shop.timeline.schedule_on(action, days_ago=plan.days_ago, hour=17.2)


def start_transfer(shop: DemoShop, plan: TransferPlan) -> None:
    context = shop.build_context(plan.sender.supervisor)
    roll = find_largest_source(shop, plan.sender, Unit.METER)
    pieces = find_largest_source(shop, plan.sender, Unit.PIECE)
    body = TransferCreate(
        from_branch=plan.sender.id,
        to_branch=plan.receiver.id,
        note=plan.note,
        lines=[
            TransferLineFields(variant_id=roll.variant_id, roll_id=roll.roll_id),
            TransferLineFields(variant_id=pieces.variant_id, qty=PIECE_COUNT),
        ],
    )
    transfer = create_transfer(context, body=body)
    if plan.status is not TransferStatus.DRAFT:
        send_transfer(context, transfer_id=transfer.id)
    if plan.status is TransferStatus.CANCELLED:
        cancel_transfer(context, transfer_id=transfer.id)
    if plan.status is TransferStatus.RECEIVED:
        action = partial(confirm_arrival, shop, plan, transfer)
        shop.timeline.schedule_after(timedelta(hours=2), action)


def confirm_arrival(shop: DemoShop, plan: TransferPlan, transfer: Transfer) -> None:
    context = shop.build_context(plan.receiver.supervisor)
    piece_line_id = context.session.exec(
        select(TransferLine.id).filter_by(transfer_id=transfer.id, roll_id=None)
    ).one()
    line = ReceivedTransferLine(
        line_id=piece_line_id, received_qty=PIECE_COUNT - plan.missing_piece_count
    )
    receive_transfer(context, transfer_id=transfer.id, body=TransferReceipt(lines=[line]))
