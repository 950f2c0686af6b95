"""Creation of development and temporary databases on a running PostgreSQL server."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg.sql import SQL, Identifier
from sqlalchemy import make_url


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or "postgresql:///kastl_dev"


def replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


def connect_to_server(database_url: str) -> psycopg.Connection:
    try:
        return psycopg.connect(
            replace_database_name(database_url, "postgres"), autocommit=True, connect_timeout=5
        )
    except psycopg.OperationalError as error:
        raise SystemExit(
            f"Cannot connect to PostgreSQL at {make_url(database_url)}: "
            f"{str(error).splitlines()[0]}\n"
            "Start PostgreSQL, or set DATABASE_URL to the address of a running server."
        ) from None


def create_database(database_url: str) -> None:
    """Create the database unless it exists."""
    name = make_url(database_url).database or ""
    with connect_to_server(database_url) as connection:
        if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            return
        try:
            connection.execute(
                SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'").format(
                    Identifier(name)
                )
            )
        except psycopg.errors.InsufficientPrivilege:
            role = connection.info.user
            raise SystemExit(
                f"The PostgreSQL role {role} may not create the database {name}.\n"
                f'As a superuser, run: ALTER ROLE "{role}" CREATEDB;'
            ) from None


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of an empty database on the server of DATABASE_URL."""
    name = f"kastl_test_{uuid4().hex}"
    database_url = replace_database_name(get_database_url(), name)
    create_database(database_url)
    try:
        yield database_url
    finally:
        with connect_to_server(database_url) as connection:
            connection.execute(SQL("DROP DATABASE {} WITH (FORCE)").format(Identifier(name)))
