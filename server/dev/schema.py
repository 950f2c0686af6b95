"""The OpenAPI document and the consistency of the migrations."""

import json

from alembic import command

from dev.databases import create_temporary_database
from dev.environment import SERVER_DIRECTORY
from kastl.app import create_unbound_app
from kastl.migrations import create_alembic_config, migrate_database

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"


def render_openapi() -> str:
    return json.dumps(create_unbound_app().openapi(), indent=2) + "\n"


def write_openapi() -> None:
    """Write openapi.json."""
    OPENAPI_PATH.write_text(render_openapi())


def check_schema() -> None:
    """Check that openapi.json matches the routes and that the migrations match the models."""
    if OPENAPI_PATH.read_text() != render_openapi():
        raise SystemExit("server/openapi.json is outdated. Run `npm run generate`.")
    with create_temporary_database() as database_url:
        migrate_database(database_url)
        command.check(create_alembic_config(database_url))
