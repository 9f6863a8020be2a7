"""Server processes that a test starts on the loopback interface."""

import os
import random
import signal
import socket
import subprocess
import time
from contextlib import contextmanager, suppress

LOOPBACK_HOST = "127.0.0.1"
TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.1
# Below the ephemeral ports, so that no outgoing connection takes a stopped server's port.
PORT_RANGE = range(20_000, 32_000)


def find_free_port():
    while True:
        port = random.SystemRandom().choice(PORT_RANGE)
        with suppress(OSError), socket.create_server((LOOPBACK_HOST, port)):
            return port


def wait_until(get_result):
    """Call `get_result` until it returns a true value, and return that."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (result := get_result()):
        assert time.monotonic() < deadline, f"no result within timeout_seconds={TIMEOUT_SECONDS}"
        time.sleep(POLL_INTERVAL_SECONDS)
    return result


class ServerProcess:
    """A context manager for a command and its children. `is_ready` is polled after each start."""

    def __init__(self, command, *, log_path, is_ready, stop_signal=signal.SIGKILL, **popen_options):
        self.command = command
        self.log_path = log_path
        self.is_ready = is_ready
        self.stop_signal = stop_signal
        self.popen_options = popen_options

    def __enter__(self):
        self.start()
        return self

    def __exit__(self, *exception_info):
        self.stop()

    def start(self):
        with self.log_path.open("ab") as log:
            self.process = subprocess.Popen(
                self.command, stdout=log, stderr=log, start_new_session=True, **self.popen_options
            )
        try:
            wait_until(lambda: self.has_exited() or self.is_ready())
            assert not self.has_exited(), self.read_log()
        except BaseException:
            self.stop()
            raise

    def stop(self):
        with suppress(ProcessLookupError):
            os.killpg(self.process.pid, self.stop_signal)
        self.process.wait(TIMEOUT_SECONDS)

    @contextmanager
    def stop_temporarily(self):
        self.stop()
        try:
            yield
        finally:
            self.start()

    def has_exited(self):
        return self.process.poll() is not None

    def read_log(self):
        return self.log_path.read_text()
