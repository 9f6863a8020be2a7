from typing import Any

from sqlalchemy import ColumnElement
from sqlmodel import and_, col

from app.branches.access import match_branch
from app.core.context import Context
from app.reports.schemas import ReportQuery


def match_period(context: Context, model: Any, query: ReportQuery) -> ColumnElement[bool]:
    """Limit `model`, which has `branch_id` and `business_date`, to those of `query`."""
    return and_(
        context.match_business(model),
        match_branch(context, model.branch_id, query.branch_id),
        col(model.business_date).between(query.start_date, query.end_date),
    )
