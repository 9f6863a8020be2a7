from uuid import UUID

from sqlmodel import col, delete

from app.audit.service import record_event
from app.branches.access import get_branch
from app.branches.models import Branch
from app.core.changes import Topic
from app.core.context import Context
from app.logos.models import Logo, LogoAction


def replace_logo(context: Context, *, branch_id: UUID, png: bytes) -> Branch:
    branch = get_branch(context, branch_id)
    clear_logo(context, branch)
    logo = Logo(business_id=context.business_id, branch_id=branch.id, png=png)
    context.session.add(logo)
    branch.logo_url = f"/logos/{logo.id}"
    record_event(context, LogoAction.UPLOADED, branch.id, name=branch.name)
    return branch


def remove_logo(context: Context, *, branch_id: UUID) -> Branch:
    branch = get_branch(context, branch_id)
    if branch.logo_url is not None:
        clear_logo(context, branch)
        record_event(context, LogoAction.REMOVED, branch.id, name=branch.name)
    return branch


def clear_logo(context: Context, branch: Branch) -> None:
    context.session.exec(delete(Logo).where(col(Logo.branch_id) == branch.id))
    branch.logo_url = None
    context.publish_change(Topic.BUSINESS)
