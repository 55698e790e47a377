from argparse import ArgumentParser
from typing import Any

import psycopg
from django.core.management import BaseCommand, CommandError, call_command
from django.db import connection
from psycopg import sql


class Command(BaseCommand):
    help = "Create the database at DATABASE_URL if it does not exist, then apply the migrations."
    requires_system_checks = []

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("--recreate", action="store_true", help="Drop the database first.")

    def handle(self, *args: Any, recreate: bool, **options: Any) -> None:
        database_name = connection.settings_dict["NAME"]
        identifier = sql.Identifier(database_name)
        with connect_to_maintenance_database() as maintenance:
            if recreate:
                maintenance.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(identifier))
            if not maintenance.execute("SELECT 1 FROM pg_database WHERE datname = %s", [database_name]).fetchone():
                maintenance.execute(sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0").format(identifier))
        call_command("migrate", verbosity=0)


def connect_to_maintenance_database() -> psycopg.Connection:
    parameters = {**connection.get_connection_params(), "dbname": "postgres", "cursor_factory": psycopg.Cursor}
    try:
        return psycopg.connect(**parameters, autocommit=True)
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0]
        raise CommandError(f"Cannot connect to PostgreSQL. Start it or set DATABASE_URL ({cause})") from error
