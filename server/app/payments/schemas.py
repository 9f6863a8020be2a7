from datetime import datetime
from uuid import UUID

from app.core.schemas import Amount, ApiModel, DecimalString, RequestModel, ShortText
from app.payments.models import PaymentMethod


class Tender(RequestModel):
    """What a customer hands over by one method."""

    method: PaymentMethod
    amount: Amount
    card_ref: ShortText | None = None


class PaymentRead(ApiModel):
    id: UUID
    method: PaymentMethod
    amount: DecimalString
    tendered: DecimalString
    card_ref: str | None
    shift_id: UUID | None
    at: datetime
