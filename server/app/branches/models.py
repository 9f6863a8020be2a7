from enum import StrEnum
from uuid import UUID

from sqlmodel import Field, Index

from app.audit.models import AuditAction
from app.core.models import UUID_LIST, BusinessRecord, build_enum_type, build_sequence_field


class Language(StrEnum):
    ENGLISH = "en"
    URDU = "ur"
    HINDI = "hi"


class BranchAction(AuditAction):
    CREATED = "branch.created"
    UPDATED = "branch.updated"


class Branch(BusinessRecord, table=True):
    __table_args__ = (Index(None, "business_id", "sequence"),)

    sequence: int = build_sequence_field()
    name: str
    receipt_header: str = ""
    receipt_footer: str = ""
    receipt_language: Language = Field(default=Language.ENGLISH, sa_type=build_enum_type(Language))
    tax_number: str = ""
    logo_url: str | None = None
    # The rates that this branch charges. A product's rate that is not listed is not charged.
    tax_rate_ids: list[UUID] = Field(sa_type=UUID_LIST)
    active: bool = True
