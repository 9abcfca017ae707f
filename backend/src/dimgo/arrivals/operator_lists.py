"""The bus operators' own stop lists, whose ids their arrival feeds use."""

from collections import defaultdict
from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from pathlib import Path
from typing import Literal, NamedTuple

from pydantic import BaseModel, ConfigDict, Field

from dimgo.sources.csv_table import read_csv_table
from dimgo.sources.errors import SourceError
from dimgo.sources.files import SourceFiles
from dimgo.sources.json_file import read_json_file

# The publisher of an arrival feed. KMB's feed includes Long Win.
Operator = Literal["KMB", "CTB", "NLB", "GMB", "MTR", "LRT", "MTRB"]


class OperatorStop(NamedTuple):
    """One position of an operator's list. `bound` is "O", "I", or empty for NLB."""

    id: str
    bound: str
    seq: int
    name_en: str
    lat: float
    lon: float


@dataclass(frozen=True)
class OperatorRoute:
    operator: Operator
    number: str
    # KMB's service type, NLB's route id or MTR Bus's reference id. Citybus has no variants.
    variant: str
    stops: tuple[OperatorStop, ...]


class _Record(BaseModel):
    model_config = ConfigDict(coerce_numbers_to_str=True, str_strip_whitespace=True)


class _Stop(_Record):
    stop: str
    name_en: str
    lat: float
    long: float


class _KmbRouteStop(_Record):
    route: str
    bound: str
    service_type: str
    seq: int
    stop: str


class _CitybusRouteStop(_KmbRouteStop):
    bound: str = Field(alias="dir")
    service_type: str = ""


class _NlbRoute(_Record):
    id: str = Field(alias="routeId")
    number: str = Field(alias="routeNo")


class _NlbStop(_Record):
    id: str = Field(alias="stopId")
    name_en: str = Field(alias="stopName_e")
    latitude: float
    longitude: float


class _NlbRouteStops(_Record):
    route_id: str = Field(alias="routeId")
    stops: list[_NlbStop]


def read_operator_routes(files: SourceFiles) -> list[OperatorRoute]:
    """Return the lists of KMB, Citybus, NLB and MTR Bus: one per direction and variant."""
    kmb_route_stops = read_json_file(files.kmb_directory / "route_stops.json", list[_KmbRouteStop])
    citybus_route_stops = read_json_file(
        files.citybus_directory / "route_stops.json", list[_CitybusRouteStop]
    )
    return [
        *_join_stops("KMB", files.kmb_directory, kmb_route_stops),
        *_join_stops("CTB", files.citybus_directory, citybus_route_stops),
        *_read_nlb_routes(files.nlb_directory),
        *_read_mtr_bus_routes(files.mtr_directory / "mtr_bus_stops.csv"),
    ]


def _join_stops(
    operator: Operator, directory: Path, route_stops: Iterable[_KmbRouteStop]
) -> list[OperatorRoute]:
    stops = {stop.stop: stop for stop in read_json_file(directory / "stops.json", list[_Stop])}
    lists = defaultdict(list)
    for row in route_stops:
        # The two files are separate requests, so a new stop can be in only one of them.
        if stop := stops.get(row.stop):
            lists[row.route, row.service_type, row.bound].append(
                OperatorStop(row.stop, row.bound, row.seq, stop.name_en, stop.lat, stop.long)
            )
    return _build_routes(operator, directory, lists)


def _read_nlb_routes(directory: Path) -> list[OperatorRoute]:
    routes = read_json_file(directory / "routes.json", list[_NlbRoute])
    numbers = {route.id: route.number for route in routes}
    lists = {
        (numbers[route.route_id], route.route_id, ""): [
            OperatorStop(stop.id, "", seq, stop.name_en, stop.latitude, stop.longitude)
            for seq, stop in enumerate(route.stops, start=1)
        ]
        for route in read_json_file(directory / "route_stops.json", list[_NlbRouteStops])
        if route.route_id in numbers and route.stops
    }
    return _build_routes("NLB", directory, lists)


def _read_mtr_bus_routes(path: Path) -> list[OperatorRoute]:
    table = read_csv_table(
        path,
        {
            "ROUTE_ID": str,
            "REFERENCE_ID": str,
            "STATION_ID": str,
            "DIRECTION": str,
            "STATION_SEQNO": int,
            "STATION_NAME_ENG": str,
            "STATION_LATITUDE": float,
            "STATION_LONGITUDE": float,
        },
    )
    lists = defaultdict(list)
    for number, reference_id, *stop_fields in table.iter_rows():
        stop = OperatorStop(*stop_fields)
        lists[number, reference_id, stop.bound].append(stop)
    return _build_routes("MTRB", path, lists)


def _build_routes(
    operator: Operator, source: Path, lists: Mapping[tuple[str, str, str], list[OperatorStop]]
) -> list[OperatorRoute]:
    """Return a route for each of `lists`, whose keys are (number, variant, bound)."""
    if not lists:
        raise SourceError(source, "lists no route with stops")
    return [
        OperatorRoute(operator, number, variant, tuple(sorted(stops, key=lambda stop: stop.seq)))
        for (number, variant, _), stops in sorted(lists.items())
    ]
