from alembic import context
from sqlalchemy import Connection
from sqlmodel import SQLModel

import dimgo.main  # noqa: F401  Imports every table model into SQLModel.metadata.
from dimgo.config import Settings
from dimgo.db import create_database_engine


def include_name(name: str | None, kind: str, parent_names: object) -> bool:
    """Keep autogenerate away from the tables that PostGIS owns."""
    return not (kind == "table" and name == "spatial_ref_sys")


def run_migrations(connection: Connection) -> None:
    context.configure(connection, target_metadata=SQLModel.metadata, include_name=include_name)
    context.run_migrations()


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    with create_database_engine(Settings().database_url).begin() as new_connection:
        run_migrations(new_connection)
