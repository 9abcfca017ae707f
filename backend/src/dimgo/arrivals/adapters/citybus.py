"""Citybus: one request per stop and route, which covers both directions."""

from dimgo.arrivals.adapters.bus_eta import EtaReply, read_eta_rows
from dimgo.arrivals.feed_client import FeedClient
from dimgo.arrivals.models import StopLink
from dimgo.arrivals.readings import Reading


async def read_citybus_stop(feed: FeedClient, link: StopLink) -> Reading:
    reply = await feed.get(EtaReply, f"/eta/CTB/{link.operator_stop_id}/{link.operator_route}")
    return read_eta_rows(reply.body.data, link, reply.sent_at)
