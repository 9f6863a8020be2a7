from fastapi import APIRouter

from app.auth.dependencies import ReadContext, WriteContext, require_permission
from app.businesses import service
from app.businesses.schemas import BusinessRead, BusinessUpdate
from app.core.changes import Topic
from app.core.permissions import Permission

router = APIRouter(tags=[Topic.BUSINESS])


@router.get("/business", dependencies=[require_permission(Permission.USE_ACCOUNT)])
def get_business(context: ReadContext) -> BusinessRead:
    return service.read_business(context)


@router.patch("/business", dependencies=[require_permission(Permission.MANAGE_BUSINESS)])
def update_business(context: WriteContext, body: BusinessUpdate) -> BusinessRead:
    service.update_business(context, body=body)
    return service.read_business(context)
