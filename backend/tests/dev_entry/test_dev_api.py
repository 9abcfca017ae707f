"""The dev entry on the dev sample: real importers, fake feeds and the real adapters."""

import asyncio
import json
from datetime import datetime, timedelta

import httpx
import pytest
from fastapi.testclient import TestClient

from dev.fake_feeds.transport import FAKE_FEED_URLS, FakeFeedTransport
from dev.serve import create_dev_app
from dimgo.arrivals.adapters.registry import create_link_readers
from dimgo.arrivals.links import StopQuery
from dimgo.arrivals.service import ArrivalsService
from dimgo.config import Settings
from dimgo.places.categories import PlaceCategory

WEDNESDAY_MORNING = datetime.fromisoformat("2027-01-13T09:41:00+08:00")
TSIM_SHA_TSUI = {"lat": 22.2975, "lon": 114.1722}


@pytest.fixture(scope="module")
def api(sample_engine):
    with TestClient(create_dev_app(sample_engine, lambda: WEDNESDAY_MORNING)) as client:
        yield client


def get_board_at(engine, now, stop_id, disrupted_route_ids=()):
    """Return (predictions, alerts) from a new service, whose caches are empty."""
    transport = FakeFeedTransport(engine, lambda: now, disrupted_route_ids)
    settings = Settings.model_validate(FAKE_FEED_URLS)
    readers = create_link_readers(lambda: httpx.AsyncClient(transport=transport), settings)
    board = asyncio.run(ArrivalsService(engine, readers).get_board_json([StopQuery(stop_id)]))
    return json.loads(board.predictions), json.loads(board.alerts)


@pytest.mark.parametrize(
    "route_id", ["1001", "1480", "1500", "1720", "1800", "1870", "2006408", "MTR-TWL", "LRT-751"]
)
@pytest.mark.parametrize("direction", [1, 2])
def test_every_operator_has_live_predictions(api, route_id, direction):
    rows = api.get("/arrivals", params={"routeId": route_id, "direction": direction}).json()

    assert "realtime" in {row["source"] for row in rows}


def test_trams_stay_scheduled(api):
    assert api.get("/arrivals?routeId=4005&direction=1").json() == []


def test_a_bus_keeps_its_time_from_one_poll_to_the_next(sample_engine):
    earlier, _ = get_board_at(sample_engine, WEDNESDAY_MORNING, "4006")
    later, _ = get_board_at(sample_engine, WEDNESDAY_MORNING + timedelta(seconds=30), "4006")

    assert earlier[-1]["etaAt"] in {row["etaAt"] for row in later}


def test_marks_the_last_bus(sample_engine):
    now = WEDNESDAY_MORNING.replace(hour=23, minute=38)

    rows, _ = get_board_at(sample_engine, now, "4001")

    assert [(row["etaAt"][11:16], row["isLastDeparture"]) for row in rows] == [("23:40", True)]


def test_reports_the_end_of_service_after_the_last_bus(sample_engine):
    now = WEDNESDAY_MORNING.replace(hour=23, minute=50)

    _, alerts = get_board_at(sample_engine, now, "4001")

    assert [alert["kind"] for alert in alerts] == ["serviceEnded"]


def test_suspends_a_disrupted_route(sample_engine):
    _, alerts = get_board_at(sample_engine, WEDNESDAY_MORNING, "4001", ["1001"])

    assert [alert["kind"] for alert in alerts] == ["suspension"]


def test_lets_the_browser_preview_read_the_shifted_clock(api):
    headers = api.get("/timetable/version", headers={"Origin": "http://localhost:8082"}).headers

    assert headers["Date"] == "Wed, 13 Jan 2027 01:41:00 GMT"
    assert "Date" in headers["Access-Control-Expose-Headers"]


def test_has_places_in_every_category(api):
    def count_places(category):
        params = TSIM_SHA_TSUI | {"radiusM": 7000, "category": category.value}
        return api.get("/places/search", params=params).json()["totalCount"]

    counts = [count_places(category) for category in PlaceCategory]

    assert min(counts) >= 1
    assert sum(counts) >= 150


def test_serves_a_places_photos_and_panorama(api):
    place = api.get("/places/osm-n1").json()

    urls = [*place["photoUrls"], place["streetViewUrl"]]

    assert [api.get(url).headers["Content-Type"] for url in urls] == ["image/jpeg"] * 4
