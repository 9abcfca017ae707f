"""The schema of `service_facts.toml`, whose comments explain each field."""

import tomllib
from pathlib import Path
from typing import Annotated, Literal

from pydantic import BaseModel, BeforeValidator, ConfigDict, Field, PositiveFloat

from dimgo.text import BilingualText

SERVICE_FACTS_PATH = Path(__file__).with_name("service_facts.toml")


def _parse_clock_time(text: str) -> int:
    hours, minutes = text.split(":")
    return int(hours) * 3600 + int(minutes) * 60


# Seconds of the service day, written "HH:MM".
ClockSeconds = Annotated[int, BeforeValidator(_parse_clock_time)]
# The first and the last departure.
ServiceSpan = tuple[ClockSeconds, ClockSeconds]
PeriodName = Literal["am", "pm", "day", "sat_am", "sat", "sun", "night"]
HeadwayMinutes = dict[PeriodName, PositiveFloat]
# Written as an array of pairs, since a TOML inline table cannot span lines.
MinutesByStation = Annotated[dict[str, float], BeforeValidator(dict)]
PeriodStarts = list[tuple[ClockSeconds, PeriodName]]


class _Facts(BaseModel):
    model_config = ConfigDict(extra="forbid", frozen=True)


class Periods(_Facts):
    weekday: PeriodStarts
    saturday: PeriodStarts
    sunday_and_holiday: PeriodStarts


class WalkingMinutes(_Facts):
    default: float
    stations: MinutesByStation

    def get_seconds(self, station_code: str) -> int:
        return round(self.stations.get(station_code, self.default) * 60)


class ServiceFacts(_Facts):
    between: tuple[str, str]
    branch: str = ""
    label: BilingualText | None = None
    up: ServiceSpan | None = None
    down: ServiceSpan | None = None
    headways: HeadwayMinutes


class ExtraTrains(_Facts):
    origin: str = Field(alias="from")
    destination: str = Field(alias="to")
    branch: str = ""
    times: list[ClockSeconds]


class LineFacts(_Facts):
    name: BilingualText
    color: str
    stations: MinutesByStation
    services: list[ServiceFacts]
    extra_trains: list[ExtraTrains] = []
    up_boarding_only: list[str] = []
    down_alighting_only: list[str] = []


class LightRailRouteFacts(_Facts):
    color: str
    up: ServiceSpan
    down: ServiceSpan | None = None
    headways: HeadwayMinutes


class LightRailFacts(_Facts):
    stop_seconds: int
    metres_per_second: PositiveFloat
    platform_minutes: float
    interchange_minutes: float
    renamed_stops: dict[str, BilingualText]
    routes: dict[str, LightRailRouteFacts]


class RailFacts(_Facts):
    periods: Periods
    platform_minutes: WalkingMinutes
    interchange_minutes: WalkingMinutes
    lines: dict[str, LineFacts]
    light_rail: LightRailFacts


def load_rail_facts() -> RailFacts:
    return RailFacts.model_validate(tomllib.loads(SERVICE_FACTS_PATH.read_text(encoding="utf-8")))
