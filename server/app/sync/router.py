from typing import Annotated

from fastapi import APIRouter, Query, Response

from app.auth.dependencies import ReadContext, require_permission
from app.core.changes import Topic
from app.core.permissions import Permission
from app.sync import queries
from app.sync.schemas import CatalogueChanges, CatalogueChangesQuery

router = APIRouter(tags=[Topic.CATALOGUE, Topic.STOCK])


@router.get(
    "/catalogue/changes",
    response_model=CatalogueChanges,
    dependencies=[require_permission(Permission.BUILD_SLIPS)],
)
def list_catalogue_changes(
    context: ReadContext, query: Annotated[CatalogueChangesQuery, Query()]
) -> Response:
    changes_json = queries.read_changes_json(context, query=query)
    return Response(changes_json, media_type="application/json")
