"""Branch checks for other domains' services."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, true

from app.branches.errors import BranchInactiveError
from app.branches.models import Branch
from app.core.context import Context
from app.core.permissions import Role


def get_branch(context: Context, branch_id: UUID) -> Branch:
    """Return a branch of the actor: 404 for another business's, 403 for an unassigned one."""
    branch = context.get_record(Branch, branch_id)
    context.actor.require_branch(branch_id)
    return branch


def get_active_branch(context: Context, branch_id: UUID) -> Branch:
    branch = get_branch(context, branch_id)
    if not branch.active:
        raise BranchInactiveError(f"branch_id={branch_id} is deactivated")
    return branch


def match_branch(context: Context, column: Any, branch_id: UUID | None) -> ColumnElement[bool]:
    """Limit `column` to `branch_id` or, without one, to all branches of the actor."""
    if branch_id:
        # The session drops a record that nothing references, and the next filter would reload it.
        context.session.info["filtered_branch"] = get_branch(context, branch_id)
        return col(column) == branch_id
    if context.actor.role is Role.OWNER:
        return true()
    return col(column).in_(context.actor.branch_ids)
