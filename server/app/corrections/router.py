from uuid import UUID

from fastapi import APIRouter

from app.auth.dependencies import ReadContext, require_permission
from app.core.permissions import Permission
from app.corrections import service
from app.corrections.models import Correction
from app.corrections.schemas import CorrectionRead

router = APIRouter(tags=["corrections"])


@router.get("/corrections/{id}", dependencies=[require_permission(Permission.CORRECT_ENTRIES)])
def get_correction(context: ReadContext, id: UUID) -> CorrectionRead:
    correction = context.get_record(Correction, id)
    if correction.branch_id:
        context.actor.require_branch(correction.branch_id)
    return service.read_corrections(context, [correction])[0]
