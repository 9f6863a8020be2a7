"""Base class, column types and constraints shared by all tables."""

from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import (
    BigInteger,
    Column,
    Enum,
    ForeignKeyConstraint,
    Identity,
    Numeric,
    String,
    Uuid,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import Field, SQLModel

SQLModel.metadata.naming_convention = {
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
    "fk": "fk_%(table_name)s_%(column_0_name)s",
    "pk": "pk_%(table_name)s",
}

AMOUNT = Numeric(16, 2)
QUANTITY = Numeric(12, 2)
PERCENT = Numeric(6, 3)
UUID_LIST = ARRAY(Uuid())
TEXT_LIST = ARRAY(String())

# The last item of `__table_args__`. The table's migration then grants no UPDATE or DELETE.
APPEND_ONLY = {"info": {"append_only": True}}


class BusinessRecord(SQLModel):
    """A row of one business. Row-level security hides it from every other business."""

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    business_id: UUID = Field(foreign_key="business.id", primary_key=True)


def build_foreign_key(column: str, table: str) -> ForeignKeyConstraint:
    """Reference a row of `table` in the same business.

    The check runs at commit, so rows can be added to a session in any order.
    """
    return ForeignKeyConstraint(
        [column, "business_id"],
        [f"{table}.id", f"{table}.business_id"],
        deferrable=True,
        initially="DEFERRED",
    )


def build_enum_type(enum_class: type[StrEnum]) -> Enum:
    """Store `enum_class` as text with a CHECK. Row-level security ignores a native enum's index."""
    return Enum(
        enum_class,
        native_enum=False,
        create_constraint=True,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )


def build_sequence_field() -> Any:
    """Return a field that PostgreSQL numbers in insertion order."""
    return Field(default=None, sa_column=Column(BigInteger, Identity(), nullable=False))
