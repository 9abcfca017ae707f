import threading
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from itertools import cycle, takewhile

import pytest
from anyio.from_thread import start_blocking_portal
from fastapi.testclient import TestClient
from sqlalchemy import make_url
from tenacity import retry, stop_after_delay, wait_fixed

from dimgo.config import Settings
from dimgo.main import create_app
from tests.operations.sample_requests import READ_URLS, SEARCH_URL, read_every_endpoint
from tests.operations.tcp_proxy import TcpProxy

LOAD_THREAD_COUNT = 8
RESPONSES_PER_PHASE = 60


class ProxiedDatabase:
    def __init__(self, database_url, portal):
        url = make_url(database_url).difference_update_query(["host", "port"])
        self.portal = portal
        self.proxy = TcpProxy(database_url)
        proxied_url = url.set(host="127.0.0.1", port=self.proxy.port)
        self.settings = Settings(database_url=proxied_url.render_as_string(hide_password=False))

    def start(self):
        self.portal.call(self.proxy.start)

    def stop(self):
        self.portal.call(self.proxy.stop)


@pytest.fixture
def database(sample_url):
    with start_blocking_portal() as portal:
        database = ProxiedDatabase(sample_url, portal)
        database.start()
        yield database
        database.stop()


@pytest.fixture
def client(database):
    with TestClient(create_app(database.settings)) as client:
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


def test_survives_a_database_restart_under_load(client, database):
    expected_answers = read_every_endpoint(client)
    with generate_load(client) as statuses:
        for change_state in (database.stop, database.start):
            wait_for_length(statuses, len(statuses) + RESPONSES_PER_PHASE)
            change_state()
        wait_for_length(statuses, len(statuses) + RESPONSES_PER_PHASE)
    assert set(statuses) == {200, 503}
    assert read_every_endpoint(client) == expected_answers


def test_asks_for_a_retry_while_the_database_is_down(client, database):
    database.stop()
    response = client.get(SEARCH_URL)
    assert (response.status_code, response.headers["Retry-After"]) == (503, "5")


def test_is_live_but_not_ready_while_the_database_is_down(client, database):
    database.stop()
    assert (client.get("/health").status_code, client.get("/ready").status_code) == (200, 503)


def test_starts_while_the_database_is_down_and_becomes_ready(database):
    database.stop()
    with TestClient(create_app(database.settings)) as client:
        database.start()
        assert client.get("/ready").status_code == 200
