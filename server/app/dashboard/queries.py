from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, func, select, true

from app.branches.access import match_branch
from app.branches.models import Branch
from app.core.context import Context
from app.core.permissions import Permission, Role
from app.dashboard.sales import read_today_sales
from app.dashboard.schemas import DashboardRead
from app.sales.models import Slip, SlipStatus, SoldLine
from app.shifts.models import Shift, ShiftStatus
from app.stock.models import StockLevel
from app.transfers.models import Transfer, TransferStatus


def read_dashboard(context: Context, *, branch_id: UUID | None) -> DashboardRead:
    sees_sales = context.actor.has_permission(Permission.HANDLE_PAYMENTS)
    first_sale_date = context.session.exec(select(func.min(SoldLine.business_date))).one()
    return DashboardRead(
        sales=read_today_sales(context, branch_id) if sees_sales else None,
        has_sold=first_sale_date is not None,
        pending_slip_count=count_rows(
            context,
            match_branch(context, Slip.branch_id, branch_id),
            col(Slip.status) == SlipStatus.PENDING,
        ),
        low_stock_count=count_rows(
            context,
            match_branch(context, StockLevel.branch_id, branch_id),
            col(StockLevel.branch_id).in_(select(Branch.id).where(col(Branch.active))),
            col(StockLevel.is_low) == true(),
        ),
        open_shift_branch_ids=list_open_shift_branch_ids(context, branch_id) if sees_sales else [],
        shift_approval_count=count_shifts_to_approve(context),
        incoming_transfer_count=count_incoming_transfers(context),
    )


def count_rows(context: Context, *conditions: ColumnElement[bool]) -> int:
    return context.session.exec(select(func.count()).where(*conditions)).one()


def list_open_shift_branch_ids(context: Context, branch_id: UUID | None) -> list[UUID]:
    statement = select(Shift.branch_id).where(
        match_branch(context, Shift.branch_id, branch_id), Shift.status == ShiftStatus.OPEN
    )
    return list(context.session.exec(statement.distinct()))


def count_shifts_to_approve(context: Context) -> int:
    actor = context.actor
    if not actor.has_permission(Permission.APPROVE):
        return 0
    conditions = [
        match_branch(context, Shift.branch_id, None),
        col(Shift.status) == ShiftStatus.CLOSED,
    ]
    if actor.role is not Role.OWNER:
        conditions += [col(Shift.cashier_uid) != actor.id, col(Shift.closed_by) != actor.id]
    return count_rows(context, *conditions)


def count_incoming_transfers(context: Context) -> int:
    if not context.actor.has_permission(Permission.MANAGE_STOCK):
        return 0
    return count_rows(
        context,
        match_branch(context, Transfer.to_branch, None),
        col(Transfer.status) == TransferStatus.SENT,
    )
