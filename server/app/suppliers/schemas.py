from datetime import date, datetime
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from app.core.money import ZERO
from app.core.pagination import PageQuery
from app.core.schemas import (
    ApiModel,
    DecimalString,
    Name,
    Note,
    PositiveAmount,
    Reason,
    RequestModel,
    ShortText,
    SignedAmount,
)
from app.corrections.schemas import CorrectionRead
from app.suppliers.models import SupplierEntryType, SupplierPaymentMethod


class OpeningPayableFields(RequestModel):
    opening_payable: SignedAmount = Field(description="Negative for an advance.")
    opening_payable_date: date | None = Field(default=None, description="Defaults to today.")


class SupplierCreate(OpeningPayableFields):
    name: Name
    phone: ShortText = ""
    note: Note = ""
    opening_payable: SignedAmount = Field(default=ZERO, description="Negative for an advance.")


class SupplierUpdate(RequestModel):
    name: Name | None = None
    phone: ShortText | None = None
    note: Note | None = None


class OpeningPayableCorrection(RequestModel):
    reason: Reason
    replacement: OpeningPayableFields | None = None


class SupplierPaymentFields(RequestModel):
    method: SupplierPaymentMethod
    amount: PositiveAmount
    reference: ShortText = ""
    from_drawer: bool = Field(default=False, description="Pays the cash out of an open shift.")

    @model_validator(mode="after")
    def require_cash_from_drawer(self) -> Self:
        if self.from_drawer and self.method is not SupplierPaymentMethod.CASH:
            raise ValueError(f"from_drawer needs method=cash, not method={self.method}")
        return self


class SupplierPaymentCreate(SupplierPaymentFields):
    branch_id: UUID


class SupplierPaymentReplacement(SupplierPaymentFields):
    supplier_id: UUID


class SupplierPaymentCorrection(RequestModel):
    reason: Reason
    replacement: SupplierPaymentReplacement | None = None


class SupplierQuery(PageQuery):
    search: ShortText = ""


class SupplierRead(ApiModel):
    id: UUID
    name: str
    phone: str
    note: str
    payable: DecimalString


class PayablesRead(ApiModel):
    # An advance to one supplier does not reduce what is owed to the others.
    total_payable: DecimalString
    total_advance: DecimalString
    owed_supplier_count: int


class SupplierEntryRead(ApiModel):
    id: UUID
    supplier_id: UUID
    type: SupplierEntryType
    payable_change: DecimalString
    payable_after: DecimalString
    branch_id: UUID | None
    method: SupplierPaymentMethod | None
    reference: str
    shift_id: UUID | None
    receipt_id: UUID | None
    receipt_number: int | None
    reversed_entry_id: UUID | None
    correction: CorrectionRead | None
    created_by_name: str
    at: datetime
    business_date: date
