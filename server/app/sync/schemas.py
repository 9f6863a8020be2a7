from uuid import UUID

from pydantic import Field

from app.catalogue.schemas import ItemSummary
from app.core.schemas import ApiModel, DecimalString

MAX_REVISION = 2**53 - 1


class CatalogueChangesQuery(ApiModel):
    branch_id: UUID
    since_revision: int = Field(default=0, ge=0, le=MAX_REVISION)


class CatalogueRoll(ApiModel):
    id: UUID
    roll_no: str
    barcode: str
    initial_meters: DecimalString
    remaining_meters: DecimalString
    dye_lot: str | None
    is_remnant: bool


class CatalogueItem(ItemSummary):
    """A variant as one branch sells it. It holds no cost."""

    fabric_type: str
    brand: str
    price: DecimalString
    tax_rate_id: UUID | None
    archived: bool
    low_stock_threshold: DecimalString
    # Pieces, or unrolled meters.
    qty: DecimalString
    is_low: bool
    # The branch's active rolls.
    rolls: list[CatalogueRoll]


class CatalogueChanges(ApiModel):
    items: list[CatalogueItem]
    # Pass it as `sinceRevision` in the next call.
    revision: int
    has_more: bool
    # The phone is ahead of the database, as after a restore. It must discard its copy.
    is_reset: bool
