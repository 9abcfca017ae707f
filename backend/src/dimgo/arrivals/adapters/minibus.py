"""Green minibuses: one request covers every route at a stop."""

from pydantic import OnErrorOmit

from dimgo.arrivals.adapters.wire import (
    Text,
    Time,
    WireModel,
    is_linked_visit,
    pair_texts,
    split_remark,
)
from dimgo.arrivals.feed_client import FeedClient
from dimgo.arrivals.models import StopLink
from dimgo.arrivals.readings import Departure, Reading, classify_notice


class _Eta(WireModel):
    timestamp: Time
    remarks_en: Text = ""
    remarks_tc: Text = ""


class _RouteStop(WireModel):
    route_id: str
    route_seq: str
    stop_seq: int
    enabled: bool = True
    eta: list[OnErrorOmit[_Eta]] | None = None
    description_en: Text = ""
    description_tc: Text = ""

    def belongs_to(self, link: StopLink) -> bool:
        return (
            self.route_id == link.operator_route
            and self.route_seq == link.operator_bound
            and is_linked_visit(link, self.stop_seq)
        )


class _MinibusReply(WireModel):
    generated_timestamp: Time
    data: list[OnErrorOmit[_RouteStop]]


async def read_minibus_stop(feed: FeedClient, link: StopLink) -> Reading:
    reply = await feed.get(_MinibusReply, f"/eta/stop/{link.operator_stop_id}")
    generated_at = reply.body.generated_timestamp
    row = next((row for row in reply.body.data if row.belongs_to(link)), None)
    if row is None:
        return Reading(reply.sent_at)
    if not row.enabled:
        reason = pair_texts(row.description_en, row.description_tc)
        return Reading(reply.sent_at, notice=classify_notice(reason, generated_at))

    departures = []
    for eta in row.eta or []:
        is_scheduled, remark = split_remark(eta.remarks_en, eta.remarks_tc)
        departures.append(Departure(eta.timestamp, generated_at, is_scheduled, remark=remark))
    return Reading(reply.sent_at, departures)
