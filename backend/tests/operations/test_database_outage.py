import shutil
import threading
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from itertools import cycle, takewhile

import pytest
from fastapi.testclient import TestClient
from tenacity import retry, stop_after_delay, wait_fixed

from dev.sample.loading import load_sample
from dimgo.config import Settings
from dimgo.db import create_database_engine, migrate_database
from dimgo.main import create_app
from tests.operations.private_cluster import create_private_cluster, get_binary_directory
from tests.operations.sample_requests import READ_URLS, SEARCH_URL, read_every_endpoint

LOAD_THREAD_COUNT = 8
RESPONSES_PER_PHASE = 60


@pytest.fixture(scope="module")
def sample_cluster(database_url):
    binary_directory = get_binary_directory(database_url)
    if not shutil.which("initdb", path=binary_directory):
        pytest.skip(f"PostgreSQL's programs are not on this machine, in {binary_directory}")
    with create_private_cluster(binary_directory) as cluster:
        engine = create_database_engine(cluster.url)
        migrate_database(engine)
        load_sample(engine)
        engine.dispose()
        yield cluster


@pytest.fixture
def cluster(sample_cluster):
    if not sample_cluster.is_running:
        sample_cluster.start()
    return sample_cluster


@pytest.fixture
def client(cluster):
    with TestClient(create_app(Settings(database_url=cluster.url))) as client:
        yield client


@contextmanager
def generate_load(client):
    """Yield the growing list of the statuses that concurrent readers receive."""
    statuses, stop_event = [], threading.Event()

    def read_repeatedly():
        for url in takewhile(lambda _: not stop_event.is_set(), cycle(READ_URLS)):
            statuses.append(client.get(url).status_code)

    with ThreadPoolExecutor(LOAD_THREAD_COUNT) as executor:
        readers = [executor.submit(read_repeatedly) for _ in range(LOAD_THREAD_COUNT)]
        try:
            yield statuses
        finally:
            stop_event.set()
    for reader in readers:
        reader.result()


@retry(stop=stop_after_delay(60), wait=wait_fixed(0.02), reraise=True)
def wait_for_length(items, length):
    assert len(items) >= length


def wait_for_more_responses(statuses):
    wait_for_length(statuses, len(statuses) + RESPONSES_PER_PHASE)


@pytest.mark.parametrize("stop_mode", ["fast", "immediate"])
def test_survives_a_database_restart_under_load(client, cluster, stop_mode):
    expected_answers = read_every_endpoint(client)
    with generate_load(client) as statuses:
        wait_for_more_responses(statuses)
        cluster.stop(stop_mode)
        wait_for_more_responses(statuses)
        cluster.start()
        wait_for_more_responses(statuses)
    assert set(statuses) == {200, 503}
    assert read_every_endpoint(client) == expected_answers


def test_returns_503_with_retry_after_while_the_database_is_down(client, cluster):
    cluster.stop()
    response = client.get(SEARCH_URL)
    assert (response.status_code, response.headers["Retry-After"]) == (503, "5")


def test_is_live_but_not_ready_while_the_database_is_down(client, cluster):
    cluster.stop()
    assert (client.get("/health").status_code, client.get("/ready").status_code) == (200, 503)


def test_starts_while_the_database_is_down_and_becomes_ready(cluster):
    cluster.stop()
    with TestClient(create_app(Settings(database_url=cluster.url))) as client:
        cluster.start()
        assert client.get("/ready").status_code == 200
