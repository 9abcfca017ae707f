"""Response bodies of `/arrivals` and `/alerts`."""

from typing import Annotated, Literal

from pydantic import AwareDatetime, Field

from dimgo.schemas import ApiSchema

AlertKind = Literal["suspension", "serviceEnded", "notRunningToday", "delay", "notice"]

Direction = Annotated[int, Field(ge=1, le=2)]
Seq = Annotated[
    int,
    Field(
        description="The stop's position on the direction's main pattern, from 1, or on the first"
        " variant that calls there. It tells two visits of one stop apart."
    ),
]
FetchedAt = Annotated[
    AwareDatetime, Field(description="When the operator produced the data, not when it was cached.")
]


class ArrivalPrediction(ApiSchema):
    route_id: str
    stop_id: str
    direction: Direction
    seq: Seq
    eta_at: AwareDatetime
    source: Literal["realtime", "scheduled"] = Field(
        description="`scheduled` when the operator reports a vehicle that it does not track yet."
    )
    fetched_at: FetchedAt
    destination_en: str = Field(description="The terminus of this vehicle.")
    destination_zh: str
    platform: str | None
    remark_en: str | None
    remark_zh: str | None
    is_last_departure: bool


class ServiceAlert(ApiSchema):
    kind: AlertKind = Field(
        description="With `suspension`, `serviceEnded` and `notRunningToday` no vehicle will come,"
        " whatever the timetable says. With `delay` and `notice` the service runs."
    )
    route_id: str
    direction: Direction
    stop_id: str
    seq: Seq
    text_en: str
    text_zh: str
    url: str | None = Field(description="The operator's page about the alert; http or https.")
    fetched_at: FetchedAt
