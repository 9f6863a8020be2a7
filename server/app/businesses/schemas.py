from datetime import datetime
from functools import cache
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field, StringConstraints

from app.businesses.models import BrandColor
from app.core.schemas import ApiModel, DecimalString, Name, Percent, Quantity, RequestModel

list_time_zones = cache(available_timezones)


def validate_time_zone(time_zone: str) -> str:
    if time_zone not in list_time_zones():
        raise ValueError("expected an IANA time zone, such as Asia/Karachi")
    return time_zone


TimeZone = Annotated[Name, AfterValidator(validate_time_zone)]
Currency = Annotated[
    str, StringConstraints(strip_whitespace=True, to_upper=True, pattern=r"^[A-Za-z]{3}$")
]


class BusinessUpdate(RequestModel):
    clearable_fields = frozenset({"discount_cap_percent"})

    name: Name | None = None
    time_zone: TimeZone | None = None
    brand_color: BrandColor | None = None
    discount_cap_percent: Percent | None = None
    low_stock_threshold: Quantity | None = None
    payment_terms_days: Annotated[int, Field(ge=0, le=3650)] | None = None


class BusinessRead(ApiModel):
    id: UUID
    name: str
    currency: str
    time_zone: str
    brand_color: BrandColor
    discount_cap_percent: Percent | None
    low_stock_threshold: DecimalString
    payment_terms_days: int
    created_at: datetime
