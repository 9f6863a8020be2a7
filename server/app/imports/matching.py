"""Finds the stored record that a row means, in constant time."""

from collections import defaultdict, deque
from collections.abc import Collection, Iterable
from itertools import product
from typing import Generic, TypeVar

RecordT = TypeVar("RecordT")
# A name, then details that distinguish equal names, such as a phone number. A detail may be blank.
RecordKey = tuple[str, ...]
# A key in which None stands for any detail.
KeyPattern = tuple[str | None, ...]


class AmbiguousMatchError(Exception):
    pass


class RecordMatcher(Generic[RecordT]):
    """Returns each record once: for its own key, or else for one that differs only by blanks."""

    def __init__(
        self, records: Iterable[tuple[RecordKey, RecordT]], file_keys: Collection[RecordKey]
    ) -> None:
        self.records_by_key: defaultdict[RecordKey, deque[RecordT]] = defaultdict(deque)
        self.keys_by_pattern: defaultdict[KeyPattern, set[RecordKey]] = defaultdict(set)
        for key, record in records:
            self.records_by_key[key].append(record)
            # A record that some row names exactly is reserved for that row.
            if key not in file_keys:
                for pattern in list_patterns(key):
                    self.keys_by_pattern[pattern].add(key)

    def claim_exact_record(self, key: RecordKey) -> RecordT | None:
        records = self.records_by_key.get(key)
        return records.popleft() if records else None

    def claim_record(self, key: RecordKey) -> RecordT | None:
        if record := self.claim_exact_record(key):
            return record
        name, *details = key
        choices: list[KeyPattern] = [(detail, "") if detail else (None,) for detail in details]
        key_sets = [self.keys_by_pattern.get(pattern, ()) for pattern in product([name], *choices)]
        match_count = sum(map(len, key_sets))
        if match_count == 0:
            return None
        stored_key = next(stored_key for keys in key_sets for stored_key in keys)
        if match_count > 1 or len(self.records_by_key[stored_key]) > 1:
            raise AmbiguousMatchError(f"key={key} matches several records")
        for pattern in list_patterns(stored_key):
            self.keys_by_pattern[pattern].remove(stored_key)
        return self.records_by_key[stored_key].popleft()


def list_patterns(key: RecordKey) -> Iterable[KeyPattern]:
    name, *details = key
    return product([name], *((detail, None) for detail in details))
