import os

from alembic import context
from sqlalchemy import NullPool, create_engine
from sqlmodel import SQLModel

import kastl.app  # noqa: F401 (imports every table model)
from kastl.database import build_driver_url

database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]

with create_engine(build_driver_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(
        connection=connection,
        target_metadata=SQLModel.metadata,
        # The development broker keeps its tables in the same database.
        include_name=lambda name, *_: not str(name).startswith("kombu_"),
    )
    with context.begin_transaction():
        context.run_migrations()
