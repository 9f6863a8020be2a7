"""Base classes and field types of request and response bodies."""

from decimal import Decimal
from typing import Annotated, Any, ClassVar

from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    EmailStr,
    Field,
    StringConstraints,
    WithJsonSchema,
    model_validator,
)
from pydantic.alias_generators import to_camel, to_snake

from app.core.money import MAX_AMOUNT, MAX_QUANTITY, round_amount

MAX_LINE_COUNT = 1000
MAX_NAME_LENGTH = 200
MAX_NOTE_LENGTH = 2000
WITHOUT_NUL = r"^[^\x00]*$"


class ApiModel(BaseModel):
    """A body whose JSON keys are camelCase."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
    )


class RequestModel(ApiModel):
    """A request body. Null means "not given", except in `clearable_fields`, where it is a value."""

    clearable_fields: ClassVar[frozenset[str]] = frozenset()

    @model_validator(mode="before")
    @classmethod
    def drop_null_fields(cls, data: Any) -> Any:
        if not isinstance(data, dict):
            raise ValueError(f"expected a JSON object, received {type(data).__name__}")
        return {
            key: value
            for key, value in data.items()
            if value is not None or to_snake(key) in cls.clearable_fields
        }

    def get_changes(self, *, exclude: set[str] | None = None) -> dict[str, Any]:
        """Return the fields that the client sent, by attribute name."""
        return self.model_dump(exclude_unset=True, by_alias=False, exclude=exclude)


def describe_decimal(pattern: str) -> WithJsonSchema:
    return WithJsonSchema({"type": "string", "pattern": pattern})


def quantize_percent(value: Decimal) -> Decimal:
    return abs(value.quantize(Decimal("0.001")))


def normalize_email(value: Any) -> Any:
    return value.strip().lower() if isinstance(value, str) else value


# Request fields.
Amount = Annotated[
    Decimal,
    Field(ge=0, le=MAX_AMOUNT, decimal_places=2),
    AfterValidator(round_amount),
    describe_decimal(r"^\d{1,9}(\.\d{1,2})?$"),
]
PositiveAmount = Annotated[Amount, Field(gt=0)]
SignedAmount = Annotated[
    Decimal,
    Field(ge=-MAX_AMOUNT, le=MAX_AMOUNT, decimal_places=2),
    AfterValidator(round_amount),
    describe_decimal(r"^-?\d{1,9}(\.\d{1,2})?$"),
]
Quantity = Annotated[
    Decimal,
    Field(ge=0, le=MAX_QUANTITY, decimal_places=2),
    AfterValidator(round_amount),
    describe_decimal(r"^\d{1,6}(\.\d{1,2})?$"),
]
PositiveQuantity = Annotated[Quantity, Field(gt=0)]
SignedQuantity = Annotated[
    Decimal,
    Field(ge=-MAX_QUANTITY, le=MAX_QUANTITY, decimal_places=2),
    AfterValidator(round_amount),
    describe_decimal(r"^-?\d{1,6}(\.\d{1,2})?$"),
]
Percent = Annotated[
    Decimal,
    Field(ge=0, le=100, decimal_places=3),
    AfterValidator(quantize_percent),
    describe_decimal(r"^\d{1,3}(\.\d{1,3})?$"),
]
ShortText = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=MAX_NAME_LENGTH, pattern=WITHOUT_NUL)
]
Name = Annotated[ShortText, StringConstraints(min_length=1)]
Note = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=MAX_NOTE_LENGTH, pattern=WITHOUT_NUL)
]
Reason = Annotated[Note, StringConstraints(min_length=1)]
Email = Annotated[EmailStr, BeforeValidator(normalize_email)]

# Response fields.
DecimalString = Annotated[Decimal, AfterValidator(round_amount), WithJsonSchema({"type": "string"})]
# A cost or balance. None omits the key, for a role that may not see it (`Context.filter_cost`).
RestrictedAmount = Annotated[DecimalString | None, Field(exclude_if=lambda value: value is None)]
