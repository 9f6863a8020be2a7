from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select

from app.audit.service import apply_changes, record_event
from app.branches.errors import BranchHasOpenShiftError, LastBranchError
from app.branches.models import Branch, BranchAction
from app.branches.schemas import BranchCreate, BranchUpdate
from app.catalogue.models import TaxRate
from app.core.changes import Topic
from app.core.context import Context, require_records
from app.shifts.models import Shift


def list_branches(context: Context) -> Sequence[Branch]:
    """List every branch of the business, since all members see the stock of all of them."""
    return context.session.exec(select(Branch).order_by(col(Branch.sequence))).all()


def create_branch(context: Context, *, body: BranchCreate) -> Branch:
    tax_rate_ids = list(context.session.exec(select(TaxRate.id)))
    branch = Branch(
        business_id=context.business_id, tax_rate_ids=tax_rate_ids, **body.get_changes()
    )
    context.session.add(branch)
    record_event(context, BranchAction.CREATED, branch.id, name=branch.name)
    context.publish_change(Topic.BUSINESS)
    return branch


def update_branch(context: Context, *, branch_id: UUID, body: BranchUpdate) -> Branch:
    branch = context.get_record(Branch, branch_id)
    if branch.active and body.active is False:
        require_deactivatable(context, branch)
    changes = apply_changes(branch, body.get_changes(exclude={"tax_rate_ids"}))
    if body.tax_rate_ids is not None and set(body.tax_rate_ids) != set(branch.tax_rate_ids):
        changes["taxRates"] = set_tax_rates(context, branch=branch, tax_rate_ids=body.tax_rate_ids)
    if changes:
        record_event(context, BranchAction.UPDATED, branch.id, name=branch.name, changes=changes)
        context.publish_change(Topic.BUSINESS)
    return branch


def set_tax_rates(
    context: Context, *, branch: Branch, tax_rate_ids: list[UUID]
) -> dict[str, list[str]]:
    """Set the rates that `branch` charges, and return their `{old, new}` names for the event."""
    names = dict(context.session.exec(select(TaxRate.id, TaxRate.name)).all())
    require_records(TaxRate, expected_ids=tax_rate_ids, found_ids=names)
    old_names = [names[id] for id in branch.tax_rate_ids]
    branch.tax_rate_ids = list(dict.fromkeys(tax_rate_ids))
    return {"old": old_names, "new": [names[id] for id in branch.tax_rate_ids]}


def require_deactivatable(context: Context, branch: Branch) -> None:
    if not any(other.active and other.id != branch.id for other in list_branches(context)):
        raise LastBranchError(f"branch_id={branch.id} is the last active branch")
    open_shifts = select(Shift.id).filter_by(branch_id=branch.id, closed_at=None)
    if shift_id := context.session.exec(open_shifts).first():
        raise BranchHasOpenShiftError(f"shift_id={shift_id} is open in branch_id={branch.id}")
