"""Writes small GTFS archives in the Transport Department's conventions.

Stop `n` lies on a north-south street, about 330 m north of stop `n - 1`.
"""

import csv
import io
import json
from dataclasses import dataclass, field
from zipfile import ZipFile

from dimgo.sources.files import locate_source_files
from dimgo.timetable.gtfs.network import build_gtfs_network
from dimgo.timetable.report import ImportReport
from tests.timetable.clock_times import format_time, parse_time

WEEKDAYS, SATURDAYS, SUNDAYS_AND_HOLIDAYS, DAILY = 287, 288, 448, 511
DAY_NAMES = ["monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday"]
HEADERS = {
    "agency": ["agency_id", "agency_name"],
    "stops": ["stop_id", "stop_name", "stop_lat", "stop_lon"],
    "routes": ["route_id", "agency_id", "route_short_name", "route_long_name", "route_type"],
    "trips": ["route_id", "service_id", "trip_id"],
    "stop_times": [
        "trip_id",
        "departure_time",
        "stop_id",
        "stop_sequence",
        "pickup_type",
        "drop_off_type",
    ],
    "frequencies": ["trip_id", "start_time", "end_time", "headway_secs"],
    "fare_attributes": ["fare_id", "price"],
    "calendar": ["service_id", *DAY_NAMES],
    "calendar_dates": ["service_id", "date", "exception_type"],
}


@dataclass
class Trip:
    start: str = "06:00"
    # With `end`, the trip repeats every `headway_minutes`.
    end: str | None = None
    headway_minutes: int = 10
    service_id: int = DAILY


@dataclass
class SourceRoute:
    id: str
    # The stop numbers of bound 1, and of bound 2 if there is one.
    stops: list[int] = field(default_factory=lambda: [1, 2, 3])
    return_stops: list[int] | None = None
    number: str = "1"
    agency_id: str = "KMB"
    name: tuple[str, str] = ("SOUTH END - NORTH END", "南端 - 北端")
    trips: list[Trip] = field(default_factory=lambda: [Trip("06:00", "22:00")])
    route_type: int = 3
    duration_minutes: int = 30
    no_boarding_stops: tuple[int, ...] = ()
    no_alighting_stops: tuple[int, ...] = ()
    fares: dict[tuple[int, int], float] = field(default_factory=dict)
    region: str | None = None


def list_departures(pattern, day_bit=1):
    return [
        format_time(seconds)
        for seconds in sorted(
            window.first_seconds + index * window.headway_seconds
            for window in pattern.windows
            if window.day_mask & day_bit
            for index in range(window.departure_count)
        )
    ]


def build_tables(routes, language_index=0):
    """Return the rows of each table. `language_index` is 0 for English and 1 for Chinese."""
    tables = {name: [] for name in HEADERS}
    for route in routes:
        name = route.name[language_index]
        tables["routes"].append([route.id, route.agency_id, route.number, name, route.route_type])
        for bound, stops in enumerate(filter(None, [route.stops, route.return_stops]), start=1):
            for trip in route.trips:
                add_trip(tables, route, bound, stops, trip)
        for (from_seq, to_seq), price in route.fares.items():
            tables["fare_attributes"].append([f"{route.id}-1-{from_seq}-{to_seq}", price])
    for stop in sorted({row[2] for row in tables["stop_times"]}):
        name = (f"STREET {stop}", f"第{stop}街")[language_index]
        tables["stops"].append([stop, name, round(22.3 + stop % 100 * 0.003, 5), 114.17])
    for service_id in (WEEKDAYS, SATURDAYS, SUNDAYS_AND_HOLIDAYS, DAILY):
        tables["calendar"].append([service_id, *(service_id >> bit & 1 for bit in range(7))])
    return tables


def add_trip(tables, route, bound, stops, trip):
    trip_id = f"{route.id}-{bound}-{trip.service_id}-{trip.start.replace(':', '')}"
    tables["trips"].append([route.id, trip.service_id, trip_id])
    arrival = format_time(parse_time(trip.start) + route.duration_minutes * 60)
    times = {1: f"{trip.start}:00", len(stops): f"{arrival}:00"}
    for seq, stop in enumerate(stops, start=1):
        restrictions = [int(stop in route.no_boarding_stops), int(stop in route.no_alighting_stops)]
        tables["stop_times"].append([trip_id, times.get(seq), stop, seq, *restrictions])
    if trip.end:
        period = [f"{trip.start}:00", f"{trip.end}:00"]
        tables["frequencies"].append([trip_id, *period, trip.headway_minutes * 60])


def write_gtfs(directory, routes, edit_tables=lambda tables: None, edit_text=lambda text: text):
    files = locate_source_files(directory)
    files.minibus_directory.mkdir(parents=True, exist_ok=True)
    for language_index, path in enumerate([files.gtfs_en, files.gtfs_zh]):
        tables = build_tables(routes, language_index)
        edit_tables(tables)
        with ZipFile(path, "w") as archive:
            for name, rows in tables.items():
                buffer = io.StringIO()
                csv.writer(buffer, lineterminator="\n").writerows([HEADERS[name], *rows])
                archive.writestr(f"{name}.txt", edit_text(buffer.getvalue()))
    regions = [{"route_id": route.id, "region": route.region} for route in routes if route.region]
    (files.minibus_directory / "routes.json").write_text(json.dumps(regions))
    return files


def import_gtfs(directory, *routes, report=None, **edits):
    return build_gtfs_network(write_gtfs(directory, routes, **edits), report or ImportReport())
