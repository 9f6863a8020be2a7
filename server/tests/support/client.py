"""An HTTP client that acts as one member."""

from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


class MemberClient:
    """`get`, `post` and the like assert success and return JSON. `request` returns the response."""

    def __init__(self, http_client, tokens):
        self.http_client = http_client
        self.tokens = tokens

    def request(self, method, path, body=None, *, idempotency_key=None, **options):
        headers = {"Authorization": f"Bearer {self.tokens['accessToken']}"}
        if idempotency_key:
            headers["Idempotency-Key"] = idempotency_key
        return self.http_client.request(method, path, json=body, headers=headers, **options)

    def get(self, path, **params):
        return parse_success(self.request("GET", path, params=params))

    def post(self, path, body=None, **options):
        return parse_success(self.request("POST", path, body, **options))

    def put(self, path, body=None, **options):
        return parse_success(self.request("PUT", path, body, **options))

    def patch(self, path, body=None, **options):
        return parse_success(self.request("PATCH", path, body, **options))

    def delete(self, path, **options):
        return parse_success(self.request("DELETE", path, **options))

    def list_items(self, path, **params):
        return self.get(path, **params)["items"]

    def get_first_branch_id(self):
        return self.get("/members/me")["branchIds"][0]


def parse_success(response):
    assert response.is_success, f"{response.status_code}: {response.text}"
    return response.json() if response.content else None


def get_error(response):
    """Return `(status_code, code)` of a refused request."""
    return response.status_code, response.json().get("code")


def get_field_error(response):
    """Return `(status_code, field)` of a request with an invalid value."""
    return response.status_code, response.json()["field"]


def run_concurrently(calls):
    """Start all `calls` at once, and return their results in order."""
    barrier = Barrier(len(calls))

    def run_call(call):
        barrier.wait()
        return call()

    with ThreadPoolExecutor(len(calls)) as executor:
        return list(executor.map(run_call, calls))
