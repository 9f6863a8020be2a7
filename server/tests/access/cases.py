"""A valid request to one route, with the roles that may send it."""

import json
import re
from dataclasses import dataclass
from string import Template

OWNER = frozenset({"owner"})
MANAGERS = OWNER | {"manager"}
TILL_STAFF = MANAGERS | {"cashier"}
ALL_ROLES = TILL_STAFF | {"salesperson"}


@dataclass(frozen=True)
class RouteCase:
    """In `url` and `body`, `$name` stands for the id of one of a `Shop`'s records."""

    method: str
    url: str
    roles: frozenset
    # Whether a member who is assigned only to another branch is refused.
    is_branch_scoped: bool
    # Bytes are uploaded as a file.
    body: dict | bytes | None

    def __str__(self):
        return f"{self.method} {self.path}"

    @property
    def path(self):
        return self.url.partition("?")[0]

    def matches_route(self, method, route_path):
        pattern = re.sub(r"\{\w+\}", r"\\w+", route_path.replace("{id}", r"\$\w+"))
        return method.upper() == self.method and re.fullmatch(pattern, self.path) is not None

    def list_record_names(self):
        body = "" if isinstance(self.body, bytes) else json.dumps(self.body)
        return Template(f"{self.url} {body}").get_identifiers()

    def send(self, http_client, record_ids, access_token=None):
        url = Template(self.url).safe_substitute(record_ids)
        headers = {"Authorization": f"Bearer {access_token}"} if access_token else {}
        options = {}
        if isinstance(self.body, bytes):
            options["files"] = {"file": ("upload.csv", self.body)}
        elif self.body is not None:
            headers["Content-Type"] = "application/json"
            options["content"] = Template(json.dumps(self.body)).safe_substitute(record_ids)
        return http_client.request(self.method, url, headers=headers, **options)


def build_cases(roles, *, own_branch=None, any_branch=None):
    """Each of `own_branch` and `any_branch` maps "METHOD url" to a body."""
    return [
        RouteCase(*request.split(), roles, is_branch_scoped, body)
        for is_branch_scoped, bodies in [(True, own_branch), (False, any_branch)]
        for request, body in (bodies or {}).items()
    ]
