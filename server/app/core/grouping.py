from collections import defaultdict
from collections.abc import Callable, Iterable
from typing import TypeVar

KeyT = TypeVar("KeyT")
ValueT = TypeVar("ValueT")


def group_by(
    values: Iterable[ValueT], get_key: Callable[[ValueT], KeyT]
) -> defaultdict[KeyT, list[ValueT]]:
    """Group `values` in their order. A key without values maps to an empty list."""
    groups: defaultdict[KeyT, list[ValueT]] = defaultdict(list)
    for value in values:
        groups[get_key(value)].append(value)
    return groups
