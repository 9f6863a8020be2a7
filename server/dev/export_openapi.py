"""Writes openapi.json, from which the app's API client is generated."""

import json
from pathlib import Path

from dev.server import create_dev_app
from dev.settings import DATABASE_URL

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"

if __name__ == "__main__":
    OPENAPI_PATH.write_text(json.dumps(create_dev_app(DATABASE_URL).openapi(), indent=2) + "\n")
