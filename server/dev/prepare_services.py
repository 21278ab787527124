"""Creates and migrates the development database, and reports which services are reachable.

Prints `{"database": bool, "broker": bool}` to stdout and advice to stderr.
"""

import json
import sys

import django
import psycopg
from django.conf import settings
from django.core.management import call_command
from django.db import connection
from psycopg import sql

CONNECT_TIMEOUT_SECONDS = 3


def create_database() -> None:
    parameters = connection.get_connection_params()
    database_name = parameters["dbname"]
    parameters.update(dbname="postgres", connect_timeout=CONNECT_TIMEOUT_SECONDS)
    with psycopg.connect(**parameters, autocommit=True) as maintenance_connection:
        existing_row = maintenance_connection.execute(
            "SELECT 1 FROM pg_database WHERE datname = %s", [database_name]
        ).fetchone()
        if existing_row is None:
            maintenance_connection.execute(
                sql.SQL("CREATE DATABASE {}").format(sql.Identifier(database_name))
            )


def prepare_database() -> bool:
    try:
        create_database()
    except psycopg.Error as error:
        print(
            f"PostgreSQL is unreachable: {error}\n"
            "Start it, or set DATABASE_URL (postgres://user:password@host:5432/criss_dev).",
            file=sys.stderr,
        )
        return False
    call_command("migrate", verbosity=0)
    return True


def check_broker() -> bool:
    # Django REST framework reads the settings on import, so this follows django.setup().
    from core.health import is_broker_reachable

    if is_broker_reachable(settings.REDIS_URL):
        return True
    print(
        "Redis is unreachable. Start it, or set REDIS_URL (redis://host:6379/0).", file=sys.stderr
    )
    return False


if __name__ == "__main__":
    django.setup()
    print(json.dumps({"database": prepare_database(), "broker": check_broker()}))
