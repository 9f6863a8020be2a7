import os
import stat
from datetime import UTC, datetime, timedelta

import pytest

from app.backups.service import create_backup, create_due_backup
from dev.databases import create_temporary_database, replace_database_name
from dev.settings import build_dev_settings

BACKUP_TIME = datetime(2026, 3, 10, 21, tzinfo=UTC)


@pytest.fixture(scope="module")
def empty_database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture
def settings(empty_database_url, tmp_path):
    settings = build_dev_settings(empty_database_url)
    settings.backup_directory = tmp_path / "backups"
    settings.backup_hour_utc = BACKUP_TIME.hour
    settings.backup_retention_days = 2
    return settings


@pytest.fixture
def replace_pg_dump(tmp_path, monkeypatch):
    """Replace pg_dump with a shell `script`, which finds the dump's path in `$output_path`."""

    def replace(script):
        parser = "for option; do case $option in --file=*) output_path=${option#*=};; esac; done"
        program_path = tmp_path / "pg_dump"
        program_path.write_text(f"#!/bin/sh\n{parser}\n{script}\n")
        program_path.chmod(0o700)
        monkeypatch.setenv("PATH", str(tmp_path), prepend=os.pathsep)

    return replace


def read_files(settings):
    return {path.name: path.read_bytes() for path in settings.backup_directory.iterdir()}


def list_errors(caplog):
    return [record.getMessage() for record in caplog.records if record.levelname == "ERROR"]


def test_hourly_runs_make_one_backup_a_night(settings):
    for hour_count in range(30):
        create_due_backup(settings, now=BACKUP_TIME + timedelta(hours=hour_count))

    expected_names = {"thaan-20260310T210000Z.dump", "thaan-20260311T210000Z.dump"}
    assert set(read_files(settings)) == expected_names


def test_missed_backup_is_made_at_next_run(settings):
    create_due_backup(settings, now=BACKUP_TIME)

    create_due_backup(settings, now=BACKUP_TIME + timedelta(days=1, hours=5))

    assert "thaan-20260312T020000Z.dump" in read_files(settings)


def test_only_backups_past_retention_are_deleted(settings):
    create_backup(settings, now=BACKUP_TIME - timedelta(days=3))
    retained_path = create_backup(settings, now=BACKUP_TIME - timedelta(days=2))
    (settings.backup_directory / "thaan-1999-copy.dump").touch()

    new_path = create_backup(settings, now=BACKUP_TIME)

    assert set(read_files(settings)) == {retained_path.name, new_path.name, "thaan-1999-copy.dump"}


def test_only_owner_can_read_backup(settings):
    backup_path = create_backup(settings, now=BACKUP_TIME)

    assert stat.S_IMODE(backup_path.stat().st_mode) == 0o600
    assert stat.S_IMODE(backup_path.parent.stat().st_mode) == 0o700


@pytest.mark.parametrize("age_days", [0, 10])
def test_interrupted_dump_replaces_and_deletes_nothing(settings, replace_pg_dump, age_days):
    create_backup(settings, now=BACKUP_TIME - timedelta(days=age_days))
    expected_files = read_files(settings)
    replace_pg_dump('echo truncated > "$output_path"; exit 1')

    assert create_backup(settings, now=BACKUP_TIME) is None
    assert read_files(settings) == expected_files


def test_failed_dump_is_logged_as_error(settings, caplog):
    settings.database_url = replace_database_name(settings.database_url, "thaan_test_missing")

    create_backup(settings, now=BACKUP_TIME)

    [message] = list_errors(caplog)
    assert "thaan_test_missing" in message


def test_unusable_directory_is_logged_as_error(settings, caplog):
    settings.backup_directory.touch()

    create_due_backup(settings, now=BACKUP_TIME)

    [message] = list_errors(caplog)
    assert str(settings.backup_directory) in message


def test_password_is_passed_only_in_environment(settings, replace_pg_dump):
    settings.database_url = "postgresql://thaan:hunter2%20%40@/thaan"
    replace_pg_dump('printf "%s\\n" "$PGPASSWORD" "$*" > "$output_path"')

    password, arguments = create_backup(settings, now=BACKUP_TIME).read_text().splitlines()

    assert password == "hunter2 @"
    assert "hunter2" not in arguments
