import pytest

from dev.prepare_database import prepare_database
from dev.temporary_database import create_temporary_database
from dimgo.db import create_database_engine


@pytest.fixture(scope="session")
def sample_engine(database_url):
    with create_temporary_database() as url:
        engine = create_database_engine(url)
        prepare_database(engine)
        yield engine
        engine.dispose()
