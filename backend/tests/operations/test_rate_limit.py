from contextlib import ExitStack
from datetime import timedelta

import pytest
from fastapi import Depends
from fastapi.testclient import TestClient
from sqlmodel import func, select, update

from dimgo.config import Settings
from dimgo.main import create_app
from dimgo.operations.models import RateLimitCounter
from dimgo.operations.rate_limit import RateLimit, delete_expired_counters

# Addresses from the ranges that are reserved for documentation. Nothing connects to them.
PROXY, RIDER, OTHER_RIDER = "192.0.2.1", "198.51.100.1", "198.51.100.2"
ONE_PER_MINUTE = RateLimit(scope="test", max_request_count=1, window=timedelta(minutes=1))


@pytest.fixture
def start_replica(engine, database_url):
    with ExitStack() as stack:

        def start(trusted_proxies=PROXY):
            app = create_app(Settings(database_url=database_url, trusted_proxies=trusted_proxies))
            app.post("/limited", dependencies=[Depends(ONE_PER_MINUTE)])(lambda: None)
            return stack.enter_context(TestClient(app, client=(PROXY, 50000)))

        yield start


def post_as(client, forwarded_for):
    return client.post("/limited", headers={"X-Forwarded-For": forwarded_for})


def list_statuses(client, addresses):
    return [post_as(client, address).status_code for address in addresses]


def expire_counters(session):
    session.exec(update(RateLimitCounter).values(expires_at=func.now()))
    session.commit()


def test_refuses_a_request_over_the_limit_with_the_time_to_wait(start_replica):
    client = start_replica()
    post_as(client, RIDER)
    response = post_as(client, RIDER)
    assert response.status_code == 429
    assert 0 < int(response.headers["Retry-After"]) <= 60


def test_replicas_share_the_count(start_replica):
    assert [post_as(start_replica(), RIDER).status_code for _ in range(2)] == [200, 429]


def test_counts_each_client_behind_a_trusted_proxy(start_replica):
    assert list_statuses(start_replica(), [RIDER, OTHER_RIDER]) == [200, 200]


def test_ignores_the_forwarding_header_by_default(start_replica):
    assert list_statuses(start_replica(trusted_proxies=""), [RIDER, OTHER_RIDER]) == [200, 429]


def test_ignores_an_address_that_the_client_prepends(start_replica):
    assert list_statuses(start_replica(), [RIDER, f"{OTHER_RIDER}, {RIDER}"]) == [200, 429]


def test_counts_an_ipv6_network_as_one_client(start_replica):
    addresses = ["2001:db8::1", "2001:db8::2", "2001:db8:1::1"]
    assert list_statuses(start_replica(), addresses) == [200, 429, 200]


def test_allows_requests_again_in_the_next_window(start_replica, session):
    client = start_replica()
    post_as(client, RIDER)
    expire_counters(session)
    assert list_statuses(client, [RIDER, RIDER]) == [200, 429]


def test_stores_no_raw_address(start_replica, session):
    post_as(start_replica(), RIDER)
    assert RIDER.encode() not in session.exec(select(RateLimitCounter.key_hash)).one()


def test_deletes_only_the_expired_counters(start_replica, engine, session):
    client = start_replica()
    post_as(client, RIDER)
    expire_counters(session)
    post_as(client, OTHER_RIDER)
    delete_expired_counters(engine)
    assert len(session.exec(select(RateLimitCounter)).all()) == 1
