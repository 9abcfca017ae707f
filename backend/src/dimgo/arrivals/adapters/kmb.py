"""KMB and Long Win: one request covers a whole stop, or a whole route."""

from dimgo.arrivals.adapters.bus_eta import EtaReply, read_eta_rows
from dimgo.arrivals.feed_client import FeedClient
from dimgo.arrivals.models import StopLink
from dimgo.arrivals.readings import Reading


async def read_kmb_stop(feed: FeedClient, link: StopLink) -> Reading:
    reply = await feed.get(EtaReply, f"/stop-eta/{link.operator_stop_id}")
    return read_eta_rows(reply.body.data, link, reply.sent_at)


async def read_kmb_route(feed: FeedClient, link: StopLink) -> Reading:
    """The route's rows name no stop, so `seq` alone selects them."""
    reply = await feed.get(EtaReply, f"/route-eta/{link.operator_route}/{link.operator_variant}")
    rows = [row for row in reply.body.data if row.seq == link.operator_seq]
    return read_eta_rows(rows, link, reply.sent_at)
