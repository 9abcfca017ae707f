import os
import subprocess
import sys
from contextlib import contextmanager

import pytest
from sqlalchemy import text
from tenacity import retry, stop_after_delay, wait_fixed

from dimgo.importing import ImportStateError, hold_import_lock
from tests.operations.import_changed_sample import import_changed_sample
from tests.operations.sample_requests import read_every_endpoint

# Each is written after the other tables of its transaction.
LAST_GEOGRAPHY_TABLE = "geocode_key"
LAST_TIMETABLE_TABLE = "stop_link"

retry_until_success = retry(stop=stop_after_delay(120), wait=wait_fixed(0.1), reraise=True)


@pytest.fixture
def pause_import(sample_url, sample_engine):
    @contextmanager
    def pause(table_name):
        """Run an import process until it blocks on writing `table_name`; afterwards kill it."""
        environment = {"DATABASE_URL": sample_url, "PYTHONPATH": os.pathsep.join(sys.path)}
        with sample_engine.begin() as connection:
            connection.execute(text(f"LOCK TABLE {table_name} IN SHARE MODE"))
            process = subprocess.Popen(
                [sys.executable, "-m", "tests.operations.import_changed_sample"],
                env=os.environ | environment,
            )
            try:
                wait_for_blocked_writer(connection, table_name)
                yield
            finally:
                process.kill()
                process.wait()
        wait_for_import_lock(sample_engine)

    return pause


@retry_until_success
def wait_for_blocked_writer(connection, table_name):
    query = text(
        "SELECT count(*) FROM pg_locks WHERE relation = to_regclass(:name) AND NOT granted"
    )
    assert connection.scalar(query, {"name": table_name}) > 0


@retry_until_success
def wait_for_import_lock(engine):
    with hold_import_lock(engine):
        pass


def test_an_import_killed_among_the_places_changes_no_answer(sample_client, pause_import):
    expected_answers = read_every_endpoint(sample_client)
    with pause_import(LAST_GEOGRAPHY_TABLE):
        assert read_every_endpoint(sample_client) == expected_answers
    assert read_every_endpoint(sample_client) == expected_answers


def test_an_import_killed_while_publishing_keeps_the_old_timetable(sample_client, pause_import):
    expected_version = sample_client.get("/timetable/version").json()
    with pause_import(LAST_TIMETABLE_TABLE):
        assert sample_client.get("/timetable/version").json() == expected_version
    assert sample_client.get("/timetable/version").json() == expected_version


def test_a_second_import_is_refused_while_the_first_runs(sample_engine, pause_import):
    with (
        pause_import(LAST_GEOGRAPHY_TABLE),
        pytest.raises(ImportStateError, match="another import is running"),
    ):
        import_changed_sample(sample_engine)


def test_the_import_after_a_killed_one_succeeds(sample_client, sample_engine, pause_import):
    with pause_import(LAST_GEOGRAPHY_TABLE):
        pass
    website = import_changed_sample(sample_engine)
    assert sample_client.get("/places/osm-n1").json()["website"] == website
