from collections.abc import Sequence

from sqlmodel import col, select

from app.audit.service import record_event
from app.branches.models import Branch, BranchAction
from app.branches.schemas import BranchCreate
from app.catalogue.models import TaxRate
from app.core.changes import Topic
from app.core.context import Context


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
