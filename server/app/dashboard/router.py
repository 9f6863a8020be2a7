from typing import Annotated

from fastapi import APIRouter, Query

from app.auth.dependencies import ReadContext, require_permission
from app.branches.schemas import BranchFilter
from app.core.changes import Topic
from app.core.permissions import Permission
from app.dashboard import queries
from app.dashboard.schemas import DashboardRead

router = APIRouter(tags=[Topic.SLIPS, Topic.STOCK, Topic.SHIFTS, Topic.TRANSFERS])


@router.get("/dashboard", dependencies=[require_permission(Permission.BUILD_SLIPS)])
def get_dashboard(context: ReadContext, query: Annotated[BranchFilter, Query()]) -> DashboardRead:
    return queries.read_dashboard(context, branch_id=query.branch_id)
