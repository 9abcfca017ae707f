import asyncio

import httpx
import pytest

from dimgo.arrivals import feed_client
from dimgo.arrivals.adapters.bus_eta import EtaReply
from dimgo.arrivals.backoff import FAILURE_COUNT_THRESHOLD, FIRST_PAUSE_SECONDS, Backoff
from dimgo.arrivals.feed_client import (
    MAX_CONCURRENT_REQUESTS,
    FeedClient,
    FeedUnavailableError,
)

pytestmark = pytest.mark.anyio


@pytest.fixture
def anyio_backend():
    return "asyncio"


class StubFeed:
    def __init__(self, status_code=200, content=b'{"data": []}', latency_seconds=0.001):
        self.status_code, self.content, self.latency_seconds = status_code, content, latency_seconds
        self.request_count = self.in_flight_count = self.max_in_flight_count = 0
        http_client = httpx.AsyncClient(transport=httpx.MockTransport(self.handle_request))
        self.client = FeedClient(http_client, "https://feed.invalid")

    async def handle_request(self, request):
        self.request_count += 1
        self.in_flight_count += 1
        self.max_in_flight_count = max(self.max_in_flight_count, self.in_flight_count)
        await asyncio.sleep(self.latency_seconds)
        self.in_flight_count -= 1
        return httpx.Response(self.status_code, content=self.content)

    async def get_concurrently(self, paths):
        requests = (self.client.get(EtaReply, path) for path in paths)
        return await asyncio.gather(*requests, return_exceptions=True)

    async def get_sequentially(self, paths):
        for path in paths:
            await self.get_concurrently([path])


def make_paths(count):
    return [f"/{index}" for index in range(count)]


async def test_coalesces_concurrent_requests_for_one_url():
    feed = StubFeed()

    await feed.get_concurrently(["/a"] * 50)

    assert feed.request_count == 1


async def test_requests_again_when_the_cache_has_expired(monkeypatch):
    monkeypatch.setattr(feed_client, "CACHE_SECONDS", 0.01)
    feed = StubFeed()

    await feed.get_sequentially(["/a"])
    await asyncio.sleep(0.03)
    await feed.get_sequentially(["/a"])

    assert feed.request_count == 2


async def test_bounds_the_requests_in_flight():
    feed = StubFeed()

    await feed.get_concurrently(make_paths(50))

    assert (feed.request_count, feed.max_in_flight_count) == (50, MAX_CONCURRENT_REQUESTS)


async def test_starts_the_timeout_only_when_a_request_has_a_slot(monkeypatch):
    monkeypatch.setattr(feed_client, "MAX_CONCURRENT_REQUESTS", 1)
    monkeypatch.setattr(feed_client, "REQUEST_TIMEOUT_SECONDS", 0.01)
    feed = StubFeed(latency_seconds=60)

    await feed.get_concurrently(make_paths(3))

    assert feed.request_count == 3


@pytest.mark.parametrize("content", [b"", b"<html>Forbidden</html>", b'{"data": 1}', b"\xff\xfe"])
async def test_reports_a_malformed_reply_as_unavailable(content):
    with pytest.raises(FeedUnavailableError):
        await StubFeed(content=content).client.get(EtaReply, "/a")


async def test_reads_a_reply_with_a_byte_order_mark():
    reply = await StubFeed(content=b'\xef\xbb\xbf{"data": []}').client.get(EtaReply, "/a")

    assert reply.body.data == []


async def test_does_not_retry_a_failed_url_on_every_poll():
    feed = StubFeed(status_code=500)

    await feed.get_sequentially(["/a"] * 3)

    assert feed.request_count == 1


async def test_pauses_the_whole_feed_after_one_429():
    feed = StubFeed(status_code=429)

    await feed.get_sequentially(make_paths(3))

    assert feed.request_count == 1


@pytest.mark.parametrize("status_code", [403, 503])
async def test_pauses_the_whole_feed_after_repeated_errors(status_code):
    feed = StubFeed(status_code)

    await feed.get_sequentially(make_paths(20))

    assert feed.request_count == FAILURE_COUNT_THRESHOLD


class StubClock:
    seconds = 0

    def __call__(self):
        return self.seconds


def measure_pause(backoff, clock, min_seconds=0):
    started_at = clock.seconds
    backoff.start_pause(min_seconds)
    while backoff.is_paused:
        clock.seconds += 1
    return clock.seconds - started_at


def test_doubles_each_pause_up_to_two_minutes():
    backoff = Backoff(clock := StubClock())

    assert [measure_pause(backoff, clock) for _ in range(7)] == [5, 10, 20, 40, 80, 120, 120]


def test_pauses_as_long_as_retry_after_specifies():
    backoff = Backoff(clock := StubClock())

    assert measure_pause(backoff, clock, min_seconds=45) == 45


def test_returns_to_the_first_pause_after_a_success():
    backoff = Backoff(clock := StubClock())
    measure_pause(backoff, clock)

    backoff.record_success()

    assert measure_pause(backoff, clock) == FIRST_PAUSE_SECONDS
