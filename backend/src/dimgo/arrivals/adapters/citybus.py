"""Citybus: one request per stop and route, or one batch request for every route at a stop."""

import re
from contextlib import suppress

from pydantic import Field

from dimgo.arrivals.adapters.bus_eta import EtaReply, EtaRow, read_eta_rows
from dimgo.arrivals.adapters.wire import Text, WireModel
from dimgo.arrivals.feed_client import FeedClient, FeedUnavailableError
from dimgo.arrivals.models import StopLink
from dimgo.arrivals.readings import CYCLE_PATTERN, Reading


class _BatchRow(EtaRow):
    """The batch feed answers in one language, English here."""

    dest_en: Text = Field(alias="dest")
    rmk_en: Text = Field("", alias="rmk")

    def needs_translation(self, link: StopLink) -> bool:
        if self.eta is None and re.search(CYCLE_PATTERN, self.rmk_en):
            return False
        return bool(self.rmk_en) or self.find_other_destination(link) is not None


class _BatchReply(WireModel):
    # One malformed row fails the reply, because the request per route can replace it.
    data: list[_BatchRow]


async def read_citybus_stop(feed: FeedClient, link: StopLink) -> Reading:
    reply = await feed.get(EtaReply, f"/eta/CTB/{link.operator_stop_id}/{link.operator_route}")
    return read_eta_rows(reply.body.data, link, reply.sent_at)


async def read_citybus_batch(batch_feed: FeedClient, feed: FeedClient, link: StopLink) -> Reading:
    """Use the bilingual `feed` only if the batch fails, or has a remark or another destination."""
    with suppress(FeedUnavailableError):
        path = f"/stop-eta/CTB/{link.operator_stop_id}"
        reply = await batch_feed.get(_BatchReply, path, lang="en")
        rows = [row for row in reply.body.data if row.belongs_to(link)]
        if not any(row.needs_translation(link) for row in rows):
            return read_eta_rows(rows, link, reply.sent_at)
    return await read_citybus_stop(feed, link)
