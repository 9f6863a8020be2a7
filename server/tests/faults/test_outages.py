"""Stops each part of a deployment that this module starts, while clients sell."""

import json
import subprocess
from contextlib import contextmanager
from types import SimpleNamespace

import pytest
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from dev.databases import migrate_database
from tests.faults.load import SalesLoad
from tests.faults.postgresql import run_postgresql
from tests.support.client import get_error
from tests.support.processes import TIMEOUT_SECONDS, wait_until
from tests.support.servers import (
    CELERY_COMMAND,
    SERVER_DIRECTORY,
    ApiProcess,
    RedisProcess,
    WorkerProcess,
    build_environment,
    run_smtp_server,
)
from tests.support.staff import create_invite
from tests.support.tills import Till


@pytest.fixture(scope="module")
def deployment(tmp_path_factory):
    directory = tmp_path_factory.mktemp("deployment")
    with (
        run_postgresql(directory) as postgresql,
        RedisProcess(directory) as redis,
        run_smtp_server() as smtp_server,
    ):
        migrate_database(postgresql.url)
        environment = build_environment(postgresql.url)
        with (
            WorkerProcess(directory, environment, redis=redis, smtp_server=smtp_server) as worker,
            ApiProcess(directory, environment, worker_count=2) as api,
        ):
            yield SimpleNamespace(
                postgresql=postgresql, redis=redis, smtp_server=smtp_server, worker=worker, api=api
            )


@pytest.fixture
def till(deployment):
    """A new business. The worker has connected to Redis and PostgreSQL before any fault."""
    till = Till(deployment.api.http_client)
    assert_mail_arrives(deployment, create_invite(till.client, till.branch_id))
    return till


@contextmanager
def connect_socket(deployment, till):
    with connect(
        deployment.api.live_url, proxy=None, open_timeout=TIMEOUT_SECONDS, max_queue=None
    ) as socket:
        socket.send(json.dumps({"accessToken": till.client.tokens["accessToken"]}))
        assert receive_message(socket) == {"type": "ready"}
        yield socket


def receive_message(socket):
    return json.loads(socket.recv(TIMEOUT_SECONDS))


def assert_change_arrives(socket, till):
    till.client.patch("/business", {"name": "Renamed"})
    heartbeat_count = 0
    while (message := receive_message(socket)).get("topic") != "business":
        heartbeat_count += message["type"] == "heartbeat"
        assert heartbeat_count < 10, "the socket is open and receives no change"


def assert_mail_arrives(deployment, invite):
    message = deployment.smtp_server.wait_for_message(invite["email"])
    assert invite["inviteCode"] in message.get_content()


def test_killed_api_loses_and_doubles_no_sale(deployment, till):
    with SalesLoad(till) as load:
        load.wait_for_sales()
        with deployment.api.stop_temporarily():
            load.wait_for_failure()
        load.wait_for_sales()

    till.assert_sold_once(load.acknowledged_ids)
    with connect_socket(deployment, till) as socket:
        assert_change_arrives(socket, till)


def test_database_crash_loses_and_doubles_no_sale(deployment, till):
    with SalesLoad(till) as load:
        load.wait_for_sales()
        with deployment.postgresql.stop_temporarily():
            load.wait_for_failure()
            health_response = deployment.api.http_client.get("/health")
        load.wait_for_sales()

    assert get_error(health_response) == (503, "service_unavailable")
    till.assert_sold_once(load.acknowledged_ids)


def test_live_updates_and_jobs_resume_after_database_crash(deployment, till):
    with (
        connect_socket(deployment, till) as old_socket,
        deployment.postgresql.stop_temporarily(),
        pytest.raises(ConnectionClosed, match="try again later"),
    ):
        wait_until(lambda: receive_message(old_socket)["type"] != "heartbeat")

    with connect_socket(deployment, till) as socket:
        assert_change_arrives(socket, till)
    assert_mail_arrives(deployment, create_invite(till.client, till.branch_id))


def test_redis_outage_delays_only_jobs(deployment, till):
    with connect_socket(deployment, till) as socket, deployment.redis.stop_temporarily():
        with SalesLoad(till) as load:
            load.wait_for_sales()
        assert_change_arrives(socket, till)
        wait_until(lambda: '"logger": "celery.beat"' in deployment.worker.read_log())
        invite = create_invite(till.client, till.branch_id)

    till.assert_sold_once(load.acknowledged_ids)
    assert_mail_arrives(deployment, invite)


def test_worker_writes_backup(deployment):
    command = [*CELERY_COMMAND, "call", "app.worker.run_due_backup"]

    subprocess.run(command, check=True, cwd=SERVER_DIRECTORY, env=deployment.worker.environment)

    backup_paths = wait_until(lambda: list(deployment.worker.backup_directory.glob("*.dump")))
    assert backup_paths[0].read_bytes().startswith(b"PGDMP")
