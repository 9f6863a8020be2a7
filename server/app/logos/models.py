from uuid import UUID

from sqlmodel import Index

from app.audit.models import AuditAction
from app.core.models import BusinessRecord, build_foreign_key


class LogoAction(AuditAction):
    UPLOADED = "branch.logo_uploaded"
    REMOVED = "branch.logo_removed"


class Logo(BusinessRecord, table=True):
    """Each upload is a new row with a new URL, so a phone can cache it indefinitely."""

    __table_args__ = (
        build_foreign_key("branch_id", "branch"),
        Index(None, "business_id", "branch_id"),
    )

    branch_id: UUID
    png: bytes
