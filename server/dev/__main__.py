"""Development entry: creates, migrates and seeds the database, then serves the API."""

import argparse
import os
from contextlib import nullcontext

from dev.databases import create_database, create_temporary_database, migrate_database
from dev.demo.seed import seed_demo_shop
from dev.execute_sql import write_database_name
from dev.server import run_dev_server
from dev.settings import DATABASE_URL, build_dev_settings

parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
parser.add_argument(
    "--temporary", action="store_true", help="use a database that is dropped on exit"
)
parser.add_argument("--empty", action="store_true", help="do not seed the demo shop")
arguments = parser.parse_args()

database = create_temporary_database() if arguments.temporary else nullcontext(DATABASE_URL)
with database as database_url:
    create_database(database_url)
    migrate_database(database_url)
    if arguments.temporary:
        write_database_name(database_url)
    if not arguments.empty:
        seed_demo_shop(build_dev_settings(database_url))
    run_dev_server(
        database_url,
        host=os.environ.get("API_HOST", "127.0.0.1"),
        port=int(os.environ.get("API_PORT", "8000")),
    )
