import os
import sys

import pytest
from fastapi.testclient import TestClient
from sqlmodel import Session, SQLModel

from dev.check_prerequisites import check_database
from dev.temporary_database import create_temporary_database
from dimgo.config import Settings
from dimgo.db import create_database_engine
from dimgo.main import create_app

LOOPBACK_HOSTS = {None, "localhost", "127.0.0.1", "::1"}


def refuse_remote_host(event, arguments):
    """An audit hook on Python's sockets. It does not affect PostgreSQL (libpq)."""
    if event == "socket.getaddrinfo":
        host = arguments[0]
    elif event == "socket.connect" and isinstance(arguments[1], tuple):
        host = arguments[1][0]
    else:
        return
    if (host.decode() if isinstance(host, bytes) else host) not in LOOPBACK_HOSTS:
        raise RuntimeError(f"a test may connect only to loopback, got host {host!r}")


def pytest_configure():
    """Ignore every setting of `.env` except the database, also in the tests' child processes."""
    sys.addaudithook(refuse_remote_host)
    for name in Settings.model_fields.keys() - {"database_url"}:
        os.environ.pop(name.upper(), None)
    # In megabytes. GDAL allocates this for each OpenStreetMap file; the default of 100 is slow.
    os.environ["OSM_MAX_TMPFILE_SIZE"] = "4"


@pytest.fixture(scope="session")
def database_url():
    try:
        check_database()
    except SystemExit:
        pytest.exit("the tests need PostgreSQL with PostGIS at DATABASE_URL", returncode=1)
    with create_temporary_database() as url:
        yield url


@pytest.fixture
def engine(database_url):
    """An engine on the test database, whose tables are empty."""
    engine = create_database_engine(database_url)
    with engine.begin() as connection:
        for table in reversed(SQLModel.metadata.sorted_tables):
            connection.execute(table.delete())
    yield engine
    engine.dispose()


@pytest.fixture
def session(engine):
    with Session(engine) as session:
        yield session


@pytest.fixture
def settings(database_url):
    return Settings(database_url=database_url)


@pytest.fixture
def client(engine, settings):
    with TestClient(create_app(settings)) as client:
        yield client
