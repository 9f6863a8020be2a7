"""Exits with a one-line message if PostgreSQL cannot be reached, before anything else starts."""

from dev.databases import connect_to_server
from dev.settings import DATABASE_URL

if __name__ == "__main__":
    connect_to_server(DATABASE_URL).close()
