"""Disposable databases on the server at `DATABASE_URL`, for tests and the sample feed."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy import make_url

from dimgo.config import Settings
from dimgo.db import create_database_engine, migrate_database


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, migrated database, and drop the database afterwards."""
    server_url = Settings().database_url
    name = f"dimgo_test_{uuid4().hex}"
    database_url = make_url(server_url).set(database=name).render_as_string(hide_password=False)
    _execute_statement(server_url, f"CREATE DATABASE {name}")
    try:
        engine = create_database_engine(database_url)
        migrate_database(engine)
        engine.dispose()
        yield database_url
    finally:
        _execute_statement(server_url, f"DROP DATABASE {name} WITH (FORCE)")


def _execute_statement(database_url: str, statement: str) -> None:
    engine = create_database_engine(database_url)
    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        connection.exec_driver_sql(statement)
    engine.dispose()
