import pytest
from fastapi.testclient import TestClient
from sqlmodel import Session, SQLModel, text

from dev.temporary_database import create_temporary_database
from dimgo.config import Settings
from dimgo.db import create_database_engine
from dimgo.main import create_app


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture
def engine(database_url):
    """An engine on the test database, whose tables are empty."""
    engine = create_database_engine(database_url)
    table_names = ", ".join(f'"{name}"' for name in SQLModel.metadata.tables)
    with engine.begin() as connection:
        connection.execute(text(f"TRUNCATE {table_names} RESTART IDENTITY"))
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
