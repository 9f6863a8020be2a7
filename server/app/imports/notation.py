"""Numbers and dates as people write them.

A parser returns a text's value under each convention that can read it. `Notation` picks one.
"""

import re
import unicodedata
from collections.abc import Callable, Iterable
from contextlib import suppress
from datetime import date, timedelta
from decimal import Decimal
from typing import Generic, TypeVar

from app.imports.models import DateOrder, DecimalSeparator

ConventionT = TypeVar("ConventionT")
ValueT = TypeVar("ValueT")

MAX_VALUE_LENGTH = 50

NUMBER_PUNCTUATION = str.maketrans("−–٫٬’", "--.,'")
CURRENCY_OR_UNIT = re.compile(
    r"[$€£¥₹৳₦]|/[-=]$|روپے|रु\.?|(?<![a-z])"
    r"(?:rs|pkr|inr|bdt|tk|npr|lkr|aed|sar|kes|ksh|ngn|gbp|eur|cad|usd|pcs?|pieces?)(?![a-z])\.?"
)
METER_SUFFIX = re.compile(r"(?<=\d)\s?(?:m|mtrs?|meters?|metres?)\.?$", re.IGNORECASE)
NEGATIVE_NUMBER = re.compile(r"-(.+)|(.+)-|\((.+)\)")


def build_number_pattern(*, decimal: str, group: str) -> re.Pattern[str]:
    """Match `1234.5`, `1,234.5`, `1,23,456`, `1 234` and `1.2e3`."""
    grouped = rf"(?!0)\d{{1,3}}(?:[{group} ']\d{{2,3}})*[{group} ']\d{{3}}"
    return re.compile(rf"(?=[{decimal}]?\d)({grouped}|\d*)(?:[{decimal}](\d*))?(e[+-]?\d\d?)?")


NUMBER_PATTERNS = {
    DecimalSeparator.POINT: build_number_pattern(decimal=".", group=","),
    DecimalSeparator.COMMA: build_number_pattern(decimal=",", group="."),
}

MONTH_NAMES = [
    "january",
    "february",
    "march",
    "april",
    "may",
    "june",
    "july",
    "august",
    "september",
    "october",
    "november",
    "december",
]
TIME_OF_DAY = re.compile(r"[t ]\d{1,2}:\d\d.*")
ORDINAL_SUFFIX = re.compile(r"(?<=\d)(?:st|nd|rd|th)\b")
SERIAL_DATE_EPOCH = date(1899, 12, 30)
MIN_YEAR = 1970


def parse_number(text: str) -> dict[DecimalSeparator, Decimal]:
    if text.isdecimal():
        return dict.fromkeys(NUMBER_PATTERNS, Decimal(text))
    text = unicodedata.normalize("NFKC", text).casefold().translate(NUMBER_PUNCTUATION)
    text = CURRENCY_OR_UNIT.sub("", text).strip().removeprefix("+")
    sign = ""
    if negative := NEGATIVE_NUMBER.fullmatch(text):
        sign, text = "-", "".join(negative.groups("")).strip()
    values = {}
    for separator, pattern in NUMBER_PATTERNS.items():
        if match := pattern.fullmatch(text):
            whole, fraction, exponent = match.groups("")
            digits = "".join(filter(str.isdecimal, whole))
            values[separator] = Decimal(f"{sign}0{digits}.{fraction}{exponent}")
    return values


def remove_meter_suffix(text: str) -> str:
    """For quantities only: after an amount, "m" would mean millions."""
    return METER_SUFFIX.sub("", text)


def parse_date(text: str) -> dict[DateOrder, date]:
    text = unicodedata.normalize("NFKC", text).casefold()
    if re.fullmatch(r"[3-6]\d{4}(\.\d+)?", text):
        return dict.fromkeys(DateOrder, SERIAL_DATE_EPOCH + timedelta(days=int(text[:5])))
    parts = re.findall(r"\d+|[^\W\d]+", ORDINAL_SUFFIX.sub("", TIME_OF_DAY.sub("", text)))
    values = {}
    for order in DateOrder:
        with suppress(ValueError):
            values[order] = build_date(parts, order)
    return values


def build_date(parts: list[str], order: DateOrder) -> date:
    """Raise ValueError for invalid `parts`. A month name or leading year overrides `order`."""
    first, second, third = parts
    if first.isdecimal() and len(first) == 4:
        year, month, day = first, second, third
    elif first.isalpha() or (second.isdecimal() and order is DateOrder.MONTH_FIRST):
        month, day, year = first, second, third
    else:
        day, month, year = first, second, third
    full_year = int(f"20{year}" if len(year) == 2 else year)
    if full_year < MIN_YEAR:
        raise ValueError(f"year={full_year} is before {MIN_YEAR}")
    return date.fromisoformat(f"{full_year}-{parse_month(month):02}-{int(day):02}")


def parse_month(text: str) -> int:
    for number, name in enumerate(MONTH_NAMES, start=1):
        if len(text) >= 3 and name.startswith(text):
            return number
    return int(text)


class Notation(Generic[ConventionT, ValueT]):
    """Reads one file's numbers or dates.

    A text with two values, such as 01/02/2026, follows the `chosen` convention, or else the one
    that the file's other texts prove, as 25/03/2026 does, or else `default`.
    """

    def __init__(
        self,
        texts: Iterable[str],
        parse_text: Callable[[str], dict[ConventionT, ValueT]],
        chosen: ConventionT | None,
        default: ConventionT | None = None,
    ) -> None:
        self.values_by_text = {
            text: parse_text(text) if len(text) <= MAX_VALUE_LENGTH else {}
            for text in dict.fromkeys(texts)
        }
        proven = {next(iter(values)) for values in self.values_by_text.values() if len(values) == 1}
        inferred = None if len(proven) > 1 else next(iter(proven), default)
        self.convention = chosen or inferred
        # The first text that the file itself does not disambiguate.
        self.ambiguous_text = (
            None if inferred else next(filter(self.is_ambiguous, self.values_by_text), None)
        )

    def is_ambiguous(self, text: str) -> bool:
        return len(set(self.values_by_text[text].values())) > 1

    def find_value(self, text: str) -> ValueT | None:
        """Return None if `text` is invalid, or ambiguous without a convention."""
        values = self.values_by_text[text]
        if self.convention is not None and self.convention in values:
            return values[self.convention]
        return None if self.is_ambiguous(text) else next(iter(values.values()), None)
