import secrets
import subprocess
import sys

import pytest
from pydantic import ValidationError

from app.production import ProductionSettings
from dev.settings import build_dev_settings
from tests.support.servers import SERVER_DIRECTORY, build_environment, parse_log

KEY_NAMES = ["jwt_secret", "audit_hmac_key"]


def build_settings(**fields):
    keys = {name: secrets.token_hex() for name in KEY_NAMES}
    return ProductionSettings(**{"database_url": "postgresql:///thaan", **keys, **fields})


def run_python(code, environment):
    command = [sys.executable, "-c", code]
    return subprocess.run(
        command, cwd=SERVER_DIRECTORY, env=environment, capture_output=True, text=True
    )


@pytest.mark.parametrize("key_name", KEY_NAMES)
@pytest.mark.parametrize(
    ("value", "expected_message"),
    [
        ("", "fewer than 32 characters"),
        ("0123456789abcdefghijklmnopqrstu", "fewer than 32 characters"),
        ("CHANGE-ME-before-going-live-0123456789", "is a placeholder"),
        ("x" * 64, "is a placeholder"),
    ],
)
def test_weak_key_is_refused(key_name, value, expected_message):
    with pytest.raises(ValidationError, match=expected_message):
        build_settings(**{key_name: value})


@pytest.mark.parametrize("key_name", KEY_NAMES)
def test_development_key_is_refused(key_name):
    development_key = getattr(build_dev_settings(""), key_name)

    with pytest.raises(ValidationError, match="is a placeholder"):
        build_settings(**{key_name: development_key})


def test_equal_keys_are_refused():
    with pytest.raises(ValidationError, match="must differ"):
        build_settings(**dict.fromkeys(KEY_NAMES, secrets.token_hex()))


@pytest.mark.parametrize("module", ["app.main", "app.worker"])
def test_entry_names_invalid_variables_without_their_values(module):
    environment = build_environment("postgresql://thaan:db-hunter2", JWT_SECRET="jwt-hunter2")
    del environment["AUDIT_HMAC_KEY"]

    result = run_python(f"import {module}", environment)

    variables = [record["message"].split(":")[0] for record in parse_log(result.stderr)]
    assert result.returncode == 3
    assert variables == ["DATABASE_URL", "JWT_SECRET", "AUDIT_HMAC_KEY"]
    assert "hunter2" not in result.stdout + result.stderr


def test_entries_import_nothing_from_dev(database_url):
    code = "import sys, app.main, app.worker; print(*sys.modules)"

    modules = run_python(code, build_environment(database_url)).stdout.split()

    assert "app.gateways.mail" in modules
    assert {"dev", "tests"}.isdisjoint(modules)
