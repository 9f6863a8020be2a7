from datetime import datetime
from uuid import UUID

from app.core.schemas import ApiModel, DecimalString
from app.corrections.models import CorrectionKind


class CorrectionRead(ApiModel):
    id: UUID
    kind: CorrectionKind
    original_id: UUID
    replacement_id: UUID | None
    subject: str
    old_amount: DecimalString
    new_amount: DecimalString | None
    reason: str
    created_by_name: str
    at: datetime
