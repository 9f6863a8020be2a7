"""Sends the requests that Schemathesis generates from openapi.json, as an owner.

`FUZZ_EXAMPLE_COUNT` sets the number of requests to each route, for a deeper run.
"""

import os
from string import Template

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, seed, settings
from hypothesis.strategies import one_of

from tests.access.route_table import ALL_CASES
from tests.support.servers import SERVER_DIRECTORY

SCHEMA = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")
SCHEMA.config.generation.update(allow_extra_parameters=False, with_security_parameters=False)
ROUTES = [(method, path) for path, item in SCHEMA.raw_schema["paths"].items() for method in item]
SETTINGS = settings(
    max_examples=int(os.environ.get("FUZZ_EXAMPLE_COUNT", "5")),
    deadline=None,
    database=None,
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)
RECORD_NAMES_BY_FIELD = {
    "branchId": "branch",
    "customerId": "customer",
    "fromBranch": "branch",
    "lineId": "sold_line",
    "memberId": "manager",
    "poId": "partial_order",
    "rollId": "roll",
    "supplierId": "supplier",
    "taxRateId": "tax_rate",
    "toBranch": "second_branch",
    "variantId": "fabric",
}


def insert_record_ids(value, record_ids, field=None):
    """Replace generated ids with real ones, so that a request gets past its 404."""
    if isinstance(value, dict):
        return {key: insert_record_ids(item, record_ids, key) for key, item in value.items()}
    if isinstance(value, list):
        return [insert_record_ids(item, record_ids) for item in value]
    if isinstance(value, str) and field in RECORD_NAMES_BY_FIELD:
        return record_ids[RECORD_NAMES_BY_FIELD[field]]
    return value


def send_generated_case(shop, case):
    options = insert_record_ids(case.as_transport_kwargs("http://testserver"), shop.record_ids)
    del options["cookies"]
    if "{id}" in case.path:
        route_case = next(item for item in ALL_CASES if item.matches_route(case.method, case.path))
        options["url"] = Template(route_case.path).substitute(shop.record_ids)
    if isinstance(options.get("data"), bytes | str):
        options["content"] = options.pop("data")
    return shop.request(**options)


@pytest.mark.parametrize(("method", "path"), ROUTES)
def test_generated_request_causes_no_server_error(shop, method, path):
    operation = SCHEMA[path][method]

    @seed(1)
    @SETTINGS
    @given(one_of(operation.as_strategy(mode) for mode in schemathesis.GenerationMode))
    def check_case(case):
        assert send_generated_case(shop, case).status_code < 500

    check_case()
