"""Replaces one value at a time in each valid request of the route table."""

import re
from dataclasses import replace
from urllib.parse import parse_qsl, urlencode

import pytest

from tests.access.route_table import ALL_CASES

EXTREME_DATES = ["0001-01-01", "9999-12-31", 1e300]
EXTREME_NUMBERS = [
    "0",
    "999999.99",
    "999999999.99",
    "NaN",
    float("inf"),
    "1e9999999",
    "1e-9999999",
    "0e9999999",
]
EXTREME_TEXTS = ["\ud800" * 8, "\0" * 8]


def list_extreme_values(value):
    if not isinstance(value, str) or value.startswith("$"):
        return []
    if re.fullmatch(r"\d{4}-\d\d-\d\d", value):
        return EXTREME_DATES
    return EXTREME_NUMBERS if re.fullmatch(r"[\d.]+", value) else EXTREME_TEXTS


def generate_mutations(value):
    if isinstance(value, dict):
        for key, item in value.items():
            yield from ({**value, key: mutation} for mutation in generate_mutations(item))
    elif isinstance(value, list):
        yield from ([mutation, *value[1:]] for mutation in generate_mutations(value[0]))
    else:
        yield from list_extreme_values(value)


def list_mutated_cases(case):
    queries = generate_mutations(dict(parse_qsl(case.url.partition("?")[2])))
    urls = [
        f"{case.path}?{urlencode(query, safe='$', errors='surrogatepass')}" for query in queries
    ]
    return [
        *(replace(case, url=url) for url in urls),
        *(replace(case, body=body) for body in generate_mutations(case.body)),
    ]


@pytest.mark.parametrize("case", [case for case in ALL_CASES if list_mutated_cases(case)], ids=str)
def test_extreme_value_causes_no_server_error(shop, case):
    for mutated_case in list_mutated_cases(case):
        assert shop.send(mutated_case).status_code < 500, repr(mutated_case)


@pytest.mark.parametrize("path", ["/auth/login", "/slips", "/stocktakes/{stocktake}/post"])
@pytest.mark.parametrize(
    "content",
    [b"{", b"\xff", b"[" * 100_000, b"[[1, 2]]", b'{"\\ud800": null}', b"9" * 5000],
    ids=["truncated", "not_utf8", "deeply_nested", "array", "surrogate_key", "long_integer"],
)
def test_malformed_json_causes_no_server_error(shop, path, content):
    headers = {"Content-Type": "application/json"}

    response = shop.request("POST", path.format(**shop.record_ids), headers, content=content)

    assert response.status_code < 500
