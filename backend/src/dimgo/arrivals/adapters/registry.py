"""The adapter and the address setting of each operator."""

from collections.abc import Awaitable, Callable
from functools import partial
from typing import NamedTuple

import httpx

from dimgo.arrivals.adapters.citybus import read_citybus_batch, read_citybus_stop
from dimgo.arrivals.adapters.kmb import read_kmb_route, read_kmb_stop
from dimgo.arrivals.adapters.light_rail import read_light_rail_stop
from dimgo.arrivals.adapters.minibus import read_minibus_stop
from dimgo.arrivals.adapters.mtr import read_mtr_station
from dimgo.arrivals.adapters.mtr_bus import read_mtr_bus_stop
from dimgo.arrivals.adapters.nlb import read_nlb_stop
from dimgo.arrivals.feed_client import FeedClient
from dimgo.arrivals.models import StopLink
from dimgo.arrivals.readings import Adapter, Reading
from dimgo.config import Settings

STOP_ADAPTERS: dict[str, Adapter] = {
    "KMB": read_kmb_stop,
    "CTB": read_citybus_stop,
    "NLB": read_nlb_stop,
    "GMB": read_minibus_stop,
    "MTR": read_mtr_station,
    "LRT": read_light_rail_stop,
    "MTRB": read_mtr_bus_stop,
}
ROUTE_ADAPTERS: dict[str, Adapter] = {**STOP_ADAPTERS, "KMB": read_kmb_route}

LinkReader = Callable[[StopLink], Awaitable[Reading]]


class LinkReaders(NamedTuple):
    """The reader of each operator that has an address, by the kind of query."""

    for_stop: dict[str, LinkReader]
    for_route: dict[str, LinkReader]


def create_link_readers(
    create_http_client: Callable[[], httpx.AsyncClient], settings: Settings
) -> LinkReaders:
    """Each feed has its own HTTP client, since httpx scans a client's whole pool per request."""
    urls = {
        "KMB": settings.kmb_eta_url,
        "CTB": settings.citybus_eta_url,
        "NLB": settings.nlb_eta_url,
        "GMB": settings.minibus_eta_url,
        "MTR": settings.mtr_eta_url,
        "LRT": settings.light_rail_eta_url,
        "MTRB": settings.mtr_bus_eta_url,
    }
    feeds = {
        operator: FeedClient(create_http_client(), str(url))
        for operator, url in urls.items()
        if url
    }
    readers = LinkReaders(
        for_stop={name: partial(STOP_ADAPTERS[name], feed) for name, feed in feeds.items()},
        for_route={name: partial(ROUTE_ADAPTERS[name], feed) for name, feed in feeds.items()},
    )
    if "CTB" in feeds and settings.citybus_batch_eta_url:
        batch_feed = FeedClient(create_http_client(), str(settings.citybus_batch_eta_url))
        readers.for_stop["CTB"] = partial(read_citybus_batch, batch_feed, feeds["CTB"])
    return readers
