import pytest

from app.core.permissions import PERMISSIONS_BY_ROLE
from app.live.visibility import PERMISSIONS_BY_TOPIC
from tests.access.route_table import PROTECTED_CASES


def list_topic_permissions(operation):
    return {PERMISSIONS_BY_TOPIC[tag] for tag in operation["tags"] if tag in PERMISSIONS_BY_TOPIC}


@pytest.mark.parametrize("role", PERMISSIONS_BY_ROLE)
def test_role_receives_topic_of_each_live_route_that_it_reads(app, role):
    cases = [case for case in PROTECTED_CASES if role in case.roles]
    permissions_by_path = {
        path: list_topic_permissions(item["get"])
        for path, item in app.openapi()["paths"].items()
        if any(case.matches_route("GET", path) for case in cases)
    }

    stale_paths = [
        path
        for path, permissions in permissions_by_path.items()
        if permissions and permissions.isdisjoint(PERMISSIONS_BY_ROLE[role])
    ]

    assert stale_paths == []
