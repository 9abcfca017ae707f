import asyncio

import httpx
from sqlmodel import func, select

from dimgo.db import SessionDependency
from dimgo.operations.models import RateLimitCounter
from tests.operations.sample_requests import SEARCH_URL

# More than the worker threads and the database connections together.
BURST_REQUEST_COUNT = 150


def test_is_not_ready_before_the_first_import(client):
    assert client.get("/ready").status_code == 503


def test_is_ready_after_an_import(sample_client):
    assert sample_client.get("/ready").json() == {"status": "ok"}


def test_compresses_large_json(sample_client):
    assert sample_client.get(SEARCH_URL).headers["Content-Encoding"] == "gzip"


def test_forbids_caching_unless_the_endpoint_allows_it(sample_client):
    assert sample_client.get("/places/osm-n1").headers["Cache-Control"] == "no-store"
    assert sample_client.get("/timetable/feed").headers["Cache-Control"] == "public, no-cache"


def test_allows_no_cross_origin_access(client):
    response = client.get("/health", headers={"Origin": "https://example.org"})
    assert "Access-Control-Allow-Origin" not in response.headers


def test_refuses_an_oversized_body_that_declares_no_length(client):
    chunks = (b" " * 1024 for _ in range(100))
    assert client.put("/places/osm-n1/review", content=chunks).status_code == 413


def test_a_get_does_not_see_a_commit_between_its_queries(client, engine):
    count_query = select(func.count()).select_from(RateLimitCounter)
    insert_query = RateLimitCounter.__table__.insert().values((b"key", 1, func.now()))

    @client.app.get("/counts")
    def count_twice(session: SessionDependency):
        first_count = session.scalar(count_query)
        with engine.begin() as other_connection:
            other_connection.execute(insert_query)
        return [first_count, session.scalar(count_query)]

    assert client.get("/counts").json() == [0, 0]


def test_answers_every_request_of_a_burst(sample_client):
    async def send_burst():
        transport = httpx.ASGITransport(sample_client.app)
        async with httpx.AsyncClient(transport=transport, base_url="http://testserver") as client:
            requests = (client.get("/ready") for _ in range(BURST_REQUEST_COUNT))
            return await asyncio.gather(*requests)

    assert {response.status_code for response in sample_client.portal.call(send_burst)} == {200}
