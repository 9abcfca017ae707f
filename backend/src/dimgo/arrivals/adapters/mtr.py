"""MTR Next Train: one request per line and station."""

from datetime import datetime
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
from dimgo.arrivals.feed_client import FeedClient, FeedUnavailableError
from dimgo.arrivals.models import StopLink
from dimgo.arrivals.readings import Departure, Notice, Reading, classify_notice
from dimgo.text import BilingualText

DELAY_TEXT = BilingualText("Trains on this line may be delayed.", "本綫列車服務可能延誤。")
VIA_RACECOURSE_TEXT = BilingualText("Via Racecourse", "經馬場")
# Racecourse opens only on race days, and is in no station list.
UNLISTED_STATIONS = {"RAC": ["Racecourse", "馬場"]}


class _Train(WireModel):
    dest: str
    plat: Text = ""
    time: Time
    valid: bool = True
    route: Text = ""


class _Station(WireModel):
    curr_time: OptionalTime = None
    up: list[OnErrorOmit[_Train]] = Field([], alias="UP")
    down: list[OnErrorOmit[_Train]] = Field([], alias="DOWN")


class _MtrReply(WireModel):
    status: int
    message: Text = ""
    url: Text = ""
    error: object = None
    isdelay: bool = False
    data: dict[str, _Station] = Field({})


async def read_mtr_station(feed: FeedClient, link: StopLink) -> Reading:
    line, station_code = link.operator_route, link.operator_stop_id
    request = partial(feed.get, _MtrReply, "/getSchedule.php", line=line, sta=station_code)
    reply = await request(lang="EN")
    body = reply.body
    if body.error:
        raise FeedUnavailableError(f"line={line}, sta={station_code}: {body.message}")
    if body.status == 0:
        chinese = await await_translation(request(lang="TC"), body)
        url = body.url if body.url.startswith(("https://", "http://")) else None
        notice = classify_notice(pair_texts(body.message, chinese.message), reply.sent_at, url)
        return Reading(reply.sent_at, notice=notice)

    station = body.data.get(f"{line}-{station_code}", _Station())
    generated_at = station.curr_time or reply.sent_at
    trains = station.up if link.operator_bound == "UP" else station.down
    # Branches share one list, so each link keeps the trains that end on its own pattern.
    termini = UNLISTED_STATIONS | link.onward_stops
    departures = [
        _build_departure(train, BilingualText(*termini[train.dest][:2]), generated_at)
        for train in trains
        if train.valid and train.dest in termini
    ]
    # A reply without data has "-" for its time, and also sets `isdelay`.
    is_delayed = body.isdelay and station.curr_time is not None
    delay = Notice("delay", DELAY_TEXT, generated_at) if is_delayed else None
    return Reading(reply.sent_at, departures, delay)


def _build_departure(train: _Train, terminus: BilingualText, generated_at: datetime) -> Departure:
    return Departure(
        eta_at=train.time,
        generated_at=generated_at,
        destination=terminus,
        platform=train.plat or None,
        remark=VIA_RACECOURSE_TEXT if train.route == "RAC" else None,
    )
