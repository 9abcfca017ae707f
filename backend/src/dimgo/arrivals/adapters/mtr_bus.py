"""MTR Bus: one POST per route and language, with times in seconds from the reply."""

from datetime import datetime, timedelta
from functools import partial
from typing import Annotated

from pydantic import BeforeValidator, Field, OnErrorOmit

from dimgo.arrivals.adapters.wire import (
    OptionalTime,
    Text,
    WireModel,
    await_translation,
    pair_texts,
)
from dimgo.arrivals.feed_client import FeedClient, Reply
from dimgo.arrivals.models import StopLink
from dimgo.arrivals.readings import Departure, Notice, Reading, classify_notice
from dimgo.text import BilingualText

# The arrival time at a first stop, where a bus only departs.
NO_ARRIVAL_SECONDS = 108_000

SUSPENDED_TEXT = BilingualText("Buses do not call at this stop for now.", "此站暫停服務。")
DELAYED_TEXT = BilingualText("Delayed", "班次延誤")

Seconds = Annotated[int, Field(ge=-NO_ARRIVAL_SECONDS, le=NO_ARRIVAL_SECONDS)]
SlashedTime = Annotated[
    OptionalTime, BeforeValidator(lambda text: str(text or "").replace("/", "-"))
]


class _Bus(WireModel):
    arrival_seconds: Seconds = Field(alias="arrivalTimeInSecond")
    departure_seconds: Seconds = Field(alias="departureTimeInSecond")
    is_scheduled: bool = Field(False, alias="isScheduled")
    is_delayed: bool = Field(False, alias="isDelayed")

    @property
    def wait(self) -> timedelta:
        # The arrival time stays at 0 once the bus is at the stop or past it.
        is_approaching = 0 < self.arrival_seconds < NO_ARRIVAL_SECONDS
        return timedelta(seconds=self.arrival_seconds if is_approaching else self.departure_seconds)


class _Stop(WireModel):
    id: str = Field(alias="busStopId")
    is_suspended: bool = Field(False, alias="isSuspended")
    remark: Text = Field("", alias="busStopRemark")
    buses: list[OnErrorOmit[_Bus]] = Field([], alias="bus")


class _MtrBusReply(WireModel):
    status_time: SlashedTime = Field(None, alias="routeStatusTime")
    status_title: Text = Field("", alias="routeStatusRemarkTitle")
    status_content: Text = Field("", alias="routeStatusRemarkContent")
    stops: list[OnErrorOmit[_Stop]] = Field(alias="busStop")

    def find_stop(self, link: StopLink) -> _Stop | None:
        return next((stop for stop in self.stops if stop.id == link.operator_stop_id), None)

    def get_remark(self, link: StopLink) -> str:
        stop = self.find_stop(link)
        return (stop.remark if stop else "") or self.status_content or self.status_title


async def read_mtr_bus_stop(feed: FeedClient, link: StopLink) -> Reading:
    request = partial(feed.post, _MtrBusReply, "/getSchedule", routeName=link.operator_route)
    reply = await request(language="en")
    generated_at = _estimate_generated_at(reply)
    remark = None
    if remark_en := reply.body.get_remark(link):
        chinese = await await_translation(request(language="zh"), reply.body)
        remark = pair_texts(remark_en, chinese.get_remark(link))

    stop = reply.body.find_stop(link)
    if stop and stop.is_suspended:
        # The feed still lists times for the buses that pass without stopping.
        suspension = Notice("suspension", remark or SUSPENDED_TEXT, generated_at)
        return Reading(reply.sent_at, notice=suspension)
    departures = [
        Departure(
            eta_at=generated_at + bus.wait,
            generated_at=generated_at,
            is_scheduled=bus.is_scheduled,
            remark=DELAYED_TEXT if bus.is_delayed else None,
        )
        for bus in (stop.buses if stop else [])
    ]
    return Reading(reply.sent_at, departures, classify_notice(remark, generated_at))


def _estimate_generated_at(reply: Reply[_MtrBusReply]) -> datetime:
    """The reply states only its minute. A copy from a cache is sent after that minute has ended."""
    minute = reply.body.status_time
    if minute is None:
        return reply.sent_at
    return min(reply.sent_at, minute + timedelta(seconds=59))
