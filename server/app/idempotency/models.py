from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel


class IdempotencyRecord(SQLModel, table=True):
    """The response to a write, stored in the same transaction as the write."""

    __tablename__ = "idempotency_record"

    key: str = Field(primary_key=True)
    business_id: UUID = Field(foreign_key="business.id", primary_key=True)
    request_hash: str
    status_code: int
    response_body: str
    created_at: datetime
