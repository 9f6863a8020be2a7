from uuid import UUID

from sqlmodel import BigInteger, Field, SQLModel


class Counter(SQLModel, table=True):
    """The last number given out in a series, such as one branch's slips."""

    name: str = Field(primary_key=True)
    business_id: UUID = Field(foreign_key="business.id", primary_key=True)
    value: int = Field(sa_type=BigInteger)
