"""Query parameters and response bodies of `/arrivals` and `/alerts`."""

from typing import Annotated, Literal

from pydantic import AwareDatetime, BaseModel, Field

from dimgo.schemas import ApiSchema

MAX_STOP_COUNT = 10

AlertKind = Literal["suspension", "serviceEnded", "notRunningToday", "delay", "notice"]

Id = Annotated[str, Field(max_length=64, pattern=r"^[^\x00]+$")]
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


class BoardParameters(BaseModel):
    """FastAPI extracts a model's parameters once per request, and separate parameters twice."""

    stop_ids: list[Id] | None = Field(None, alias="stopId", max_length=MAX_STOP_COUNT)
    route_id: Id | None = Field(None, alias="routeId")
    direction: Direction | None = None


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
