import json

import pytest
from fastapi.testclient import TestClient

from dev.sample.loading import load_sample
from dev.temporary_database import create_temporary_database
from dimgo.config import Settings
from dimgo.db import create_database_engine
from dimgo.main import create_app


@pytest.fixture(scope="session")
def sample_url(database_url):
    """The URL of a database that holds the dev sample."""
    with create_temporary_database() as url:
        engine = create_database_engine(url)
        load_sample(engine)
        engine.dispose()
        yield url


@pytest.fixture
def sample_engine(sample_url):
    engine = create_database_engine(sample_url)
    yield engine
    engine.dispose()


@pytest.fixture(scope="session")
def sample_client(sample_url):
    settings = Settings(database_url=sample_url, trusted_proxies="testclient")
    with TestClient(create_app(settings)) as client:
        yield client


@pytest.fixture
def read_log_events(capsys):
    return lambda: [json.loads(line) for line in capsys.readouterr().out.splitlines()]
