"""Light Rail: one request covers every platform of a stop."""

import re
from datetime import timedelta

from pydantic import Field, OnErrorOmit

from dimgo.arrivals.adapters.wire import OptionalTime, Text, WireModel, pair_texts
from dimgo.arrivals.feed_client import FeedClient
from dimgo.arrivals.models import StopLink
from dimgo.arrivals.readings import Departure, Notice, Reading
from dimgo.search_key import make_search_key
from dimgo.text import BilingualText

SERVICE_ENDED_TEXT = BilingualText("The last train has departed.", "尾班車已開出。")


class _Train(WireModel):
    route_no: str
    dest_en: Text = ""
    dest_ch: Text = ""
    time_en: Text
    is_cancelled: bool = Field(False, alias="stop")
    special: bool = False
    special_route_no: Text = Field("", alias="additionalInfo1")
    remark_en: Text = Field("", alias="routeRemarkEng2")
    remark_zh: Text = Field("", alias="routeRemarkChi2")

    def belongs_to(self, link: StopLink) -> bool:
        """The feed has no direction, so the terminus must be one of the later stops."""
        if (self.special_route_no if self.special else self.route_no) != link.operator_route:
            return False
        is_circular = not link.operator_bound
        terminus_keys = {make_search_key(self.dest_en), make_search_key(self.dest_ch)}
        return is_circular or any(
            make_search_key(name) in terminus_keys
            for names in link.onward_stops.values()
            for name in names
        )

    def parse_wait(self) -> timedelta | None:
        if self.time_en.lower() in ("arriving", "departing", "-"):
            return timedelta()
        match = re.fullmatch(r"(\d{1,3}) ?mins?", self.time_en.lower())
        return timedelta(minutes=int(match[1])) if match else None


class _Platform(WireModel):
    platform_id: str
    end_service_status: bool = False
    route_list: list[OnErrorOmit[_Train]] = Field([])


class _LightRailReply(WireModel):
    status: int
    system_time: OptionalTime = None
    platform_list: list[OnErrorOmit[_Platform]] = Field([])


async def read_light_rail_stop(feed: FeedClient, link: StopLink) -> Reading:
    reply = await feed.get(
        _LightRailReply, "/getSchedule", station_id=link.operator_stop_id, with_special="1"
    )
    generated_at = reply.body.system_time or reply.sent_at
    platforms = reply.body.platform_list
    if platforms and all(platform.end_service_status for platform in platforms):
        return Reading(
            reply.sent_at, notice=Notice("serviceEnded", SERVICE_ENDED_TEXT, generated_at)
        )

    departures = [
        Departure(
            eta_at=generated_at + wait,
            generated_at=generated_at,
            destination=pair_texts(train.dest_en, train.dest_ch),
            platform=platform.platform_id,
            remark=pair_texts(train.remark_en, train.remark_zh),
        )
        for platform in platforms
        for train in platform.route_list
        if not train.is_cancelled
        and train.belongs_to(link)
        and (wait := train.parse_wait()) is not None
    ]
    return Reading(reply.sent_at, departures)
