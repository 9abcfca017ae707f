"""`/arrivals` and `/alerts` on a joint route, with synthetic replies from KMB and Citybus."""

import asyncio
from datetime import date

import httpx
import pytest
from fastapi.testclient import TestClient

from dimgo.arrivals import feed_client, service
from dimgo.arrivals.alignment import align_network
from dimgo.arrivals.importer import publish_operator_stops
from dimgo.config import Settings
from dimgo.main import create_app
from dimgo.timetable.publishing import publish_feed
from tests.arrivals.feed_stubs import make_citybus_row, make_kmb_row, make_response
from tests.arrivals.network_builder import (
    make_network,
    make_operator_route,
    make_pattern,
    make_route,
)

FEED_URLS = {"kmb_eta_url": "https://kmb.invalid", "citybus_eta_url": "https://citybus.invalid"}


class StubFeeds:
    def __init__(self):
        self.paths = []
        self.kmb_rows = [make_kmb_row("10:09:00")]
        self.citybus_rows = [make_citybus_row("10:04:00"), make_citybus_row("10:14:00")]
        self.citybus_failure = None

    async def handle_request(self, request):
        self.paths.append(request.url.path)
        if request.url.host == "kmb.invalid":
            return make_response({"data": self.kmb_rows})
        if self.citybus_failure:
            return await self.citybus_failure()
        return make_response({"data": self.citybus_rows})


@pytest.fixture(autouse=True)
def joint_route(session):
    route = make_route("10", ["KMB", "CTB"], make_pattern("10-1", "ABC"), variant_ids=["11"])
    network = make_network(route)
    lists = [make_operator_route("KMB", "O", "ABC", "1"), make_operator_route("CTB", "O", "ABC")]
    publish_feed(session, network, b"", date(2027, 1, 1))
    publish_operator_stops(session, network, align_network(network, lists))
    session.commit()


@pytest.fixture
def feeds():
    return StubFeeds()


@pytest.fixture
def api(database_url, feeds):
    settings = Settings(database_url=database_url, **FEED_URLS)
    with TestClient(create_app(settings, httpx.MockTransport(feeds.handle_request))) as client:
        yield client


def list_times(response):
    return [row["etaAt"][11:16] for row in response.json()]


def test_answers_in_the_specs_shape(api):
    assert api.get("/arrivals?stopId=B").json()[0] == {
        "routeId": "10",
        "stopId": "B",
        "direction": 1,
        "seq": 2,
        "etaAt": "2027-01-13T10:04:00+08:00",
        "source": "realtime",
        "fetchedAt": "2027-01-13T09:59:20+08:00",
        "destinationEn": "East",
        "destinationZh": "東",
        "platform": None,
        "remarkEn": None,
        "remarkZh": None,
        "isLastDeparture": False,
    }


def test_merges_both_operators_of_a_joint_route_by_time(api):
    assert list_times(api.get("/arrivals?stopId=B")) == ["10:04", "10:09", "10:14"]


def test_sends_plain_json_to_a_client_without_gzip(api):
    response = api.get("/arrivals?stopId=B", headers={"Accept-Encoding": "identity"})

    assert ("Content-Encoding" in response.headers, len(response.json())) == (False, 3)


def test_answers_for_several_stops_at_once(api):
    rows = api.get("/arrivals?stopId=A&stopId=B&stopId=B").json()

    assert sorted(row["stopId"] for row in rows) == list("AAABBB")


def test_answers_for_the_known_stops_when_another_is_unknown(api):
    rows = api.get("/arrivals?stopId=99&stopId=B").json()

    assert [row["stopId"] for row in rows] == list("BBB")


def test_returns_no_rows_for_an_unknown_stop_and_a_stop_without_a_feed(api):
    assert api.get("/arrivals?stopId=99&stopId=Z").json() == []


def test_sends_one_kmb_request_for_a_whole_route(api, feeds):
    api.get("/arrivals?routeId=10&direction=1")

    assert sorted(feeds.paths) == ["/eta/CTB/a/7", "/eta/CTB/b/7", "/route-eta/7/1"]


def test_resolves_a_variants_id_to_its_route(api):
    assert {row["routeId"] for row in api.get("/arrivals?routeId=11&direction=1").json()} == {"10"}


def test_reports_a_suspension_as_an_alert(api, feeds):
    feeds.kmb_rows, feeds.citybus_rows = [make_kmb_row(None, "Service suspended")], []

    assert [alert["kind"] for alert in api.get("/alerts?stopId=B").json()] == ["suspension"]


def test_shares_the_feeds_replies_between_arrivals_and_alerts(api, feeds):
    api.get("/arrivals?stopId=B")
    api.get("/alerts?stopId=B")

    assert sorted(feeds.paths) == ["/eta/CTB/b/7", "/stop-eta/b"]


async def wait_forever():
    await asyncio.Event().wait()


async def refuse_connection():
    raise httpx.ConnectError("connection refused")


async def return_server_error():
    return httpx.Response(500)


async def return_html():
    return httpx.Response(200, text="<html></html>")


@pytest.mark.parametrize(
    "failure", [wait_forever, refuse_connection, return_server_error, return_html]
)
def test_keeps_the_other_operators_rows_when_one_feed_fails(api, feeds, failure, monkeypatch):
    monkeypatch.setattr(feed_client, "REQUEST_TIMEOUT_SECONDS", 0.5)
    feeds.citybus_failure = failure

    assert list_times(api.get("/arrivals?stopId=B")) == ["10:09"]


def test_answers_at_the_deadline_without_the_feed_that_is_still_pending(api, feeds, monkeypatch):
    monkeypatch.setattr(feed_client, "REQUEST_TIMEOUT_SECONDS", None)
    monkeypatch.setattr(service, "DEADLINE_SECONDS", 1)
    feeds.citybus_failure = wait_forever

    assert list_times(api.get("/arrivals?stopId=B")) == ["10:09"]


def test_does_not_end_a_joint_route_while_the_other_feed_is_down(api, feeds):
    feeds.kmb_rows = [make_kmb_row(None, "The final bus has departed from this stop")]
    feeds.citybus_failure = return_server_error

    assert api.get("/alerts?stopId=B").json() == []


def test_has_no_rows_without_feed_urls(database_url, feeds):
    settings = Settings(database_url=database_url, **dict.fromkeys(FEED_URLS))

    with TestClient(create_app(settings, httpx.MockTransport(feeds.handle_request))) as client:
        assert (client.get("/arrivals?stopId=B").json(), feeds.paths) == ([], [])


def test_has_no_rows_for_a_known_stop_without_a_feed(api):
    assert api.get("/arrivals?stopId=Z").json() == []


@pytest.mark.parametrize("path", ["/arrivals", "/alerts"])
@pytest.mark.parametrize("query", ["stopId=99", "stopId=98&stopId=99", "routeId=99&direction=1"])
def test_returns_404_when_every_id_is_unknown(api, path, query):
    response = api.get(f"{path}?{query}")

    assert response.status_code == 404
    assert "'99' is not in the timetable" in response.json()["detail"]


@pytest.mark.parametrize(
    "query",
    [
        "",
        "stopId=",
        "stopId=%00",
        "routeId=10",
        "routeId=10&direction=3",
        "stopId=B&routeId=10&direction=1",
        "&".join(["stopId=B"] * 11),
    ],
)
def test_rejects_an_invalid_query(api, query):
    assert api.get(f"/arrivals?{query}").status_code == 422
