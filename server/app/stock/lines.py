"""Names the item and the roll of each line of a transfer or stocktake."""

from collections.abc import Sequence
from typing import Any, Protocol
from uuid import UUID

from app.catalogue.items import load_items
from app.core.context import Context
from app.stock.availability import load_rolls


class StockLine(Protocol):
    variant_id: UUID
    roll_id: UUID | None

    def model_dump(self) -> dict[str, Any]: ...


def describe_stock_lines(context: Context, lines: Sequence[StockLine]) -> list[dict[str, Any]]:
    """Return each line's columns together with the other fields of `StockLineRead`."""
    items = load_items(context, (line.variant_id for line in lines))
    rolls = load_rolls(context, (line.roll_id for line in lines))
    return [
        {
            **line.model_dump(),
            "item": items[line.variant_id].to_summary(),
            "roll": rolls[line.roll_id] if line.roll_id else None,
        }
        for line in lines
    ]
