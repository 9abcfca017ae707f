"""Disposable databases on the server at `DATABASE_URL`, for tests and the sample feed."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from dimgo.config import Settings
from dimgo.db import create_database_engine, migrate_database


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, migrated database, and drop the database afterwards."""
    server_url = str(Settings().database_url)
    name = f"dimgo_test_{uuid4().hex}"
    database_url = make_url(server_url).set(database=name).render_as_string(hide_password=False)
    identifier = sql.Identifier(name)
    with psycopg.connect(server_url, autocommit=True) as connection:
        connection.execute(sql.SQL("CREATE DATABASE {}").format(identifier))
    try:
        engine = create_database_engine(database_url)
        migrate_database(engine)
        engine.dispose()
        yield database_url
    finally:
        with psycopg.connect(server_url, autocommit=True) as connection:
            connection.execute(sql.SQL("DROP DATABASE {} WITH (FORCE)").format(identifier))
