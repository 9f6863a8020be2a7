"""One variant's stock in every branch."""

from uuid import UUID

from sqlmodel import col, select

from app.branches.service import list_branches
from app.catalogue.models import Variant
from app.core.context import Context
from app.core.grouping import group_by
from app.core.money import ZERO, sum_amounts
from app.stock.models import Roll, RollStatus, StockLevel
from app.stock.schemas import BranchStockRead, RollSummary, VariantStockRead
from app.transfers.models import Transfer, TransferLine, TransferStatus


def read_variant_stock(context: Context, variant_id: UUID) -> VariantStockRead:
    """List the active branches, and any deactivated one that still holds the variant."""
    session = context.session
    variant = context.get_record(Variant, variant_id)
    levels = session.exec(select(StockLevel).filter_by(variant_id=variant.id))
    levels_by_branch = {level.branch_id: level for level in levels}
    active_rolls = select(Roll).filter_by(variant_id=variant.id, status=RollStatus.ACTIVE)
    rolls_by_branch = group_by(
        session.exec(active_rolls.order_by(col(Roll.sequence))), lambda roll: roll.branch_id
    )
    transit_rows = session.exec(
        select(Transfer.from_branch, Transfer.to_branch, col(TransferLine.qty))
        .join_from(TransferLine, Transfer)
        .where(TransferLine.variant_id == variant.id, Transfer.status == TransferStatus.SENT)
    ).all()

    branch_stocks = []
    for branch in list_branches(context):
        level = levels_by_branch.get(branch.id)
        rolls = rolls_by_branch[branch.id]
        qty = level.qty if level else ZERO
        stock = BranchStockRead(
            branch_id=branch.id,
            qty=qty,
            total_qty=qty + sum_amounts(roll.remaining_meters for roll in rolls),
            is_low=level.is_low if level else False,
            rolls=[RollSummary.model_validate(roll) for roll in rolls],
            outgoing_qty=sum_amounts(qty for sender, _, qty in transit_rows if sender == branch.id),
            incoming_qty=sum_amounts(
                qty for _, receiver, qty in transit_rows if receiver == branch.id
            ),
        )
        if branch.active or stock.total_qty > 0:
            branch_stocks.append(stock)
    return VariantStockRead(id=variant.id, branches=branch_stocks)
