from collections.abc import Callable, Iterator

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col

from app.core.context import Context
from app.counters.models import Counter

INSERT_COUNTER = insert(Counter)
INCREMENT_COUNTER = INSERT_COUNTER.on_conflict_do_update(
    index_elements=["name", "business_id"],
    set_={"value": Counter.value + INSERT_COUNTER.excluded.value},
).returning(col(Counter.value))


def allocate_numbers(context: Context, *, series: str, count: int) -> range:
    """Return the next `count` numbers of `series`. A rollback leaves no gap."""
    parameters = {"name": series, "business_id": context.business_id, "value": count}
    last_number = context.session.connection().execute(INCREMENT_COUNTER, parameters).scalar_one()
    return range(last_number - count + 1, last_number + 1)


def allocate_number(context: Context, *, series: str) -> int:
    return allocate_numbers(context, series=series, count=1)[0]


def generate_unused_codes(
    context: Context,
    *,
    series: str,
    count: int,
    format_code: Callable[[int], str],
    find_used: Callable[[list[str]], set[str]],
) -> Iterator[str]:
    """Return `count` codes numbered from `series`, skipping those that a user already typed."""
    codes: list[str] = []
    while len(codes) < count:
        numbers = allocate_numbers(context, series=series, count=count - len(codes))
        candidates = [format_code(number) for number in numbers]
        used = find_used(candidates)
        codes.extend(code for code in candidates if code not in used)
    return iter(codes)
