"""Citybus's batch feed and its fallback. Every reply here is synthetic."""

from dimgo.arrivals.adapters.citybus import read_citybus_batch
from tests.arrivals.feed_stubs import (
    list_times,
    make_citybus_row,
    make_link,
    make_time,
    read_board,
)

ADAPTERS = {"CTB": lambda feed, link: read_citybus_batch(feed, feed, link)}


def make_batch_row(**fields):
    return {
        "route": "7",
        "dir": "O",
        "seq": 2,
        "dest": "East (Pier)",
        "rmk": None,
        "eta": make_time("10:05:00").isoformat(),
        "data_timestamp": make_time("10:00:00").isoformat(),
    } | fields


def read_times(*batch_rows):
    """The request per route answers 10:30, which distinguishes it from the batch."""

    def handle_request(request):
        is_batch = request.url.path.startswith("/stop-eta")
        return {"data": batch_rows if is_batch else [make_citybus_row("10:30:00")]}

    return list_times(read_board([make_link("CTB")], handle_request, adapters=ADAPTERS))


def test_takes_ordinary_rows_from_the_batch():
    assert read_times(make_batch_row(), make_batch_row(route="8", rmk="Delayed")) == ["10:05:00"]


def test_needs_no_other_request_for_kmbs_cycle():
    assert read_times(make_batch_row(), make_batch_row(eta="", rmk="KMB Cycle")) == ["10:05:00"]


def test_requests_the_route_when_a_row_has_a_remark():
    assert read_times(make_batch_row(rmk="Diverted")) == ["10:30:00"]


def test_requests_the_route_when_a_bus_has_another_destination():
    assert read_times(make_batch_row(dest="North Point")) == ["10:30:00"]


def test_requests_the_route_when_the_batch_is_malformed():
    assert read_times({"route": "7"}) == ["10:30:00"]
