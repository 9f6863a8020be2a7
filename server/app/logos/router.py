from uuid import UUID

from fastapi import APIRouter, Response, UploadFile

from app.auth.dependencies import ReadContext, WriteContext, begin_write, require_permission
from app.branches.schemas import BranchRead
from app.core.body_limit import MULTIPART_OVERHEAD_BYTES, read_upload
from app.core.changes import Topic
from app.core.permissions import Permission
from app.logos import service
from app.logos.images import MAX_UPLOAD_BYTES, normalize_logo
from app.logos.models import Logo

PNG_MEDIA_TYPE = "image/png"

router = APIRouter(tags=[Topic.BUSINESS])

CAN_MANAGE = [require_permission(Permission.MANAGE_BUSINESS)]


@router.put(
    "/branches/{id}/logo",
    max_body_size=MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES,
    dependencies=CAN_MANAGE,
)
def upload_logo(context: ReadContext, id: UUID, file: UploadFile) -> BranchRead:
    png = normalize_logo(read_upload(file, max_bytes=MAX_UPLOAD_BYTES))
    branch = service.replace_logo(begin_write(context), branch_id=id, png=png)
    return BranchRead.model_validate(branch)


@router.delete("/branches/{id}/logo", dependencies=CAN_MANAGE)
def remove_logo(context: WriteContext, id: UUID) -> BranchRead:
    return BranchRead.model_validate(service.remove_logo(context, branch_id=id))


@router.get(
    "/logos/{id}",
    response_class=Response,
    responses={200: {"content": {PNG_MEDIA_TYPE: {}}}},
    dependencies=[require_permission(Permission.USE_ACCOUNT)],
)
def download_logo(context: ReadContext, id: UUID) -> Response:
    return Response(context.get_record(Logo, id).png, media_type=PNG_MEDIA_TYPE)
