"""Synthetic operator replies, and a stub that serves them. None of the data was recorded."""

import asyncio
from datetime import datetime

import httpx

from dev.clock import format_http_date
from dimgo.arrivals.adapters.registry import STOP_ADAPTERS
from dimgo.arrivals.board import LinkReading, build_board
from dimgo.arrivals.feed_client import FeedClient
from dimgo.arrivals.models import StopLink


def make_time(clock_time):
    return datetime.fromisoformat(f"2027-01-13T{clock_time}+08:00")


NOW = make_time("10:00:00")


def make_response(body, now=NOW):
    return httpx.Response(200, json=body, headers={"Date": format_http_date(now)})


def make_link(operator, **columns):
    defaults = {
        "pattern_id": "10-1",
        "pattern_seq": 2,
        "pattern_rank": 0,
        "route_id": "10",
        "direction": 1,
        "stop_id": "B",
        "seq": 2,
        "destination_en": "East",
        "destination_zh": "東",
        "operator_route": "7",
        "operator_variant": "1" if operator in ("KMB", "NLB") else "",
        "operator_bound": "O",
        "operator_stop_id": "b",
        "operator_seq": 2,
        "other_operator_seqs": [],
        "onward_stops": {},
    }
    return StopLink(operator=operator, **defaults | columns)


def make_citybus_row(clock_time, remark="", **fields):
    return {
        "route": "7",
        "dir": "O",
        "seq": 2,
        "dest_en": "EAST",
        "dest_tc": "東",
        "eta": clock_time and make_time(clock_time).isoformat(),
        "rmk_en": remark,
        "rmk_tc": "",
        "data_timestamp": "2027-01-13T09:59:20+08:00",
    } | fields


def make_kmb_row(clock_time, remark="", **fields):
    return make_citybus_row(clock_time, remark, **{"service_type": 1} | fields)


def read_board(links, body, now=NOW, adapters=STOP_ADAPTERS):
    """Return the board of `links` when the feed answers `body`, or `body(request)`."""

    def handle_request(request):
        return make_response(body(request) if callable(body) else body, now)

    async def read_links():
        async with httpx.AsyncClient(transport=httpx.MockTransport(handle_request)) as http_client:
            feed = FeedClient(http_client, "https://feed.invalid")
            return [LinkReading(link, await adapters[link.operator](feed, link)) for link in links]

    return build_board(asyncio.run(read_links()))


def list_times(board):
    return [f"{prediction.eta_at:%H:%M:%S}" for prediction in board.predictions]
