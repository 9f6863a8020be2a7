"""Executes a statement directly in the database of the latest `python -m dev --temporary`."""

import argparse
from pathlib import Path

import psycopg
from sqlalchemy import make_url

from dev.databases import replace_database_name
from dev.settings import DATABASE_URL

DATABASE_NAME_PATH = Path(__file__).parents[1] / "build" / "temporary_database_name"


def write_database_name(database_url: str) -> None:
    DATABASE_NAME_PATH.parent.mkdir(exist_ok=True)
    DATABASE_NAME_PATH.write_text(str(make_url(database_url).database))


def execute_statement(statement: str, parameters: list[str]) -> None:
    database_url = replace_database_name(DATABASE_URL, DATABASE_NAME_PATH.read_text())
    with psycopg.connect(database_url) as connection:
        connection.execute(statement, parameters)


if __name__ == "__main__":
    parser = argparse.ArgumentParser(prog="python -m dev.execute_sql", description=__doc__)
    parser.add_argument("statement")
    parser.add_argument("parameters", nargs="*", help="a value for each %%s in the statement")
    arguments = parser.parse_args()
    execute_statement(arguments.statement, arguments.parameters)
