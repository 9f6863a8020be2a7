from uuid import UUID

from app.branches.models import Language
from app.core.schemas import ApiModel, Name, Note, RequestModel, ShortText


class BranchCreate(RequestModel):
    name: Name
    receipt_header: Note = ""
    receipt_footer: Note = ""
    receipt_language: Language = Language.ENGLISH
    tax_number: ShortText = ""


class BranchRead(ApiModel):
    id: UUID
    name: str
    receipt_header: str
    receipt_footer: str
    receipt_language: Language
    tax_number: str
    logo_url: str | None
    tax_rate_ids: list[UUID]
    active: bool


class BranchQuery(ApiModel):
    branch_id: UUID
