"""The sample's bus, tram and ferry routes, with the stops of each direction."""

from dataclasses import dataclass, replace
from typing import Literal

from dev.sample.files import read_csv_rows, read_toml
from dimgo.text import BilingualText

BUS_AGENCIES = ("KMB", "CTB", "KMB+CTB", "LWB", "NLB", "LRTFeeder")
OPPOSITE_KERB_ID_OFFSET = 1000
# About 20 m.
OPPOSITE_KERB_DEGREES = 0.00013


@dataclass(frozen=True)
class SampleStop:
    key: str
    id: int
    name_en: str
    name_zh: str
    lat: float
    lon: float
    pole_code: str


@dataclass(frozen=True)
class SampleRoute:
    agency: str
    name: BilingualText
    stops: list[str]
    hours: tuple[str, str]
    headway_minutes: int
    duration_minutes: int
    fare: float
    number: str = ""
    days: Literal["daily", "weekdays"] = "daily"
    is_one_way: bool = False
    region: str | None = None


@dataclass(frozen=True)
class SamplePattern:
    route_id: str
    route: SampleRoute
    bound: int
    stops: list[SampleStop]


def read_sample_patterns() -> list[SamplePattern]:
    stops_by_key = {stop.key: stop for stop in read_csv_rows("stops.csv", SampleStop)}
    patterns = []
    for route_id, route in read_toml("routes.toml", dict[str, SampleRoute]).items():
        outbound = [stops_by_key[key] for key in route.stops]
        directions = [outbound] if route.is_one_way else [outbound, outbound[::-1]]
        for bound, stops in enumerate(directions, start=1):
            kerbs = _choose_kerbs(stops) if route.agency in BUS_AGENCIES else stops
            patterns.append(SamplePattern(route_id, route, bound, kerbs))
    return patterns


def list_served_stops(patterns: list[SamplePattern]) -> list[SampleStop]:
    return list(dict.fromkeys(stop for pattern in patterns for stop in pattern.stops))


def _choose_kerbs(stops: list[SampleStop]) -> list[SampleStop]:
    """Between its terminals, a bus that heads north or east calls across the road."""
    kerbs = [
        _make_opposite_stop(stop) if after.lat + after.lon > before.lat + before.lon else stop
        for before, stop, after in zip(stops, stops[1:], stops[2:], strict=False)
    ]
    return [stops[0], *kerbs, stops[-1]]


def _make_opposite_stop(stop: SampleStop) -> SampleStop:
    return replace(
        stop,
        id=stop.id + OPPOSITE_KERB_ID_OFFSET,
        lat=round(stop.lat + OPPOSITE_KERB_DEGREES, 5),
        lon=round(stop.lon - OPPOSITE_KERB_DEGREES, 5),
        pole_code=stop.pole_code and f"{stop.pole_code[:2]}{int(stop.pole_code[2:]) + 1}",
    )
