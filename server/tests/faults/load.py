"""Clients that sell without a pause and, like the app, retry with the same idempotency key."""

from concurrent.futures import ThreadPoolExecutor
from threading import Event
from uuid import uuid4

import httpx2

from tests.support.client import parse_success
from tests.support.processes import wait_until

CLIENT_COUNT = 4
MAX_SALES_PER_CLIENT = 240
SALES_PER_PHASE = 12


class SalesLoad:
    """Sells for as long as its `with` block runs, and then finishes each sale that it began."""

    def __init__(self, till):
        self.till = till
        self.acknowledged_ids = []
        self.failed_paths = []
        self.stop_event = Event()
        self.executor = ThreadPoolExecutor(CLIENT_COUNT)

    def __enter__(self):
        self.futures = [self.executor.submit(self.run_client) for _ in range(CLIENT_COUNT)]
        return self

    def __exit__(self, *exception_info):
        self.stop_event.set()
        self.executor.shutdown()
        for future in self.futures:
            future.result()

    def wait_for_sales(self):
        expected_count = len(self.acknowledged_ids) + SALES_PER_PHASE
        wait_until(lambda: len(self.acknowledged_ids) >= expected_count)

    def wait_for_failure(self):
        wait_until(lambda: self.failed_paths)

    def run_client(self):
        for _ in range(MAX_SALES_PER_CLIENT):
            if self.stop_event.is_set():
                return
            slip = self.post_with_retries("/slips", self.till.build_slip())
            payments = [{"method": "cash", "amount": slip["total"]}]
            settlement = {"expectedTotal": slip["total"], "payments": payments}
            self.post_with_retries(f"/slips/{slip['id']}/settle", settlement)
            self.acknowledged_ids.append(slip["id"])

    def post_with_retries(self, path, body):
        idempotency_key = str(uuid4())
        return wait_until(lambda: self.post_once(path, body, idempotency_key))

    def post_once(self, path, body, idempotency_key):
        """Return None after a lost connection or a 503. Any other error fails the test."""
        try:
            response = self.till.client.request("POST", path, body, idempotency_key=idempotency_key)
        except httpx2.TransportError:
            response = None
        if response is None or response.status_code == 503:
            self.failed_paths.append(path)
            return None
        return parse_success(response)
