from uuid import UUID

from pydantic import Field

from app.branches.models import Language
from app.core.schemas import MAX_LINE_COUNT, ApiModel, Name, Note, RequestModel, ShortText


class BranchCreate(RequestModel):
    name: Name
    receipt_header: Note = ""
    receipt_footer: Note = ""
    receipt_language: Language = Language.ENGLISH
    tax_number: ShortText = ""


class BranchUpdate(RequestModel):
    name: Name | None = None
    receipt_header: Note | None = None
    receipt_footer: Note | None = None
    receipt_language: Language | None = None
    tax_number: ShortText | None = None
    tax_rate_ids: list[UUID] | None = Field(default=None, max_length=MAX_LINE_COUNT)
    active: bool | None = None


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


class BranchFilter(ApiModel):
    branch_id: UUID | None = Field(default=None, description="Default: all of the member's.")
