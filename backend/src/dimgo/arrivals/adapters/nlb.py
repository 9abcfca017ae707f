"""New Lantao Bus: one request per stop, route direction and language."""

from functools import partial

from pydantic import Field, OnErrorOmit

from dimgo.arrivals.adapters.wire import (
    OptionalTime,
    Text,
    Time,
    WireModel,
    await_translation,
    pair_texts,
)
from dimgo.arrivals.feed_client import FeedClient
from dimgo.arrivals.models import StopLink
from dimgo.arrivals.readings import Departure, Reading, classify_notice


class _Arrival(WireModel):
    time: Time = Field(alias="estimatedArrivalTime")
    generated_at: OptionalTime = Field(None, alias="generateTime")
    variant_name: Text = Field("", alias="routeVariantName")
    has_departed: bool = Field(False, alias="departed")
    has_no_gps: bool = Field(False, alias="noGPS")


class _NlbReply(WireModel):
    arrivals: list[OnErrorOmit[_Arrival]] = Field([], alias="estimatedArrivals")
    message: Text = ""


async def read_nlb_stop(feed: FeedClient, link: StopLink) -> Reading:
    request = partial(
        feed.get,
        _NlbReply,
        "/stop.php",
        action="estimatedArrivals",
        routeId=link.operator_variant,
        stopId=link.operator_stop_id,
    )
    reply = await request(language="en")
    english = chinese = reply.body
    if english.message or any(arrival.variant_name for arrival in english.arrivals):
        chinese = await await_translation(request(language="zh"), english)

    variant_names_zh = {arrival.time: arrival.variant_name for arrival in chinese.arrivals}
    departures = [
        Departure(
            eta_at=arrival.time,
            generated_at=arrival.generated_at or reply.sent_at,
            is_scheduled=not arrival.has_departed or arrival.has_no_gps,
            remark=pair_texts(arrival.variant_name, variant_names_zh.get(arrival.time, "")),
        )
        for arrival in english.arrivals
    ]
    notice = classify_notice(pair_texts(english.message, chinese.message), reply.sent_at)
    return Reading(reply.sent_at, departures, notice)
