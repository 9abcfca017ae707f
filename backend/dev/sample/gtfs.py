"""Writes the Transport Department's two GTFS archives and the holiday calendar."""

from collections.abc import Iterator
from datetime import date
from itertools import combinations

from dev.sample.files import Row, format_csv, write_json, write_zip
from dev.sample.transit import SamplePattern, list_served_stops
from dimgo.sources.files import SourceFiles

# The Department's service ids are bit masks: Monday 1 to Sunday 64, and holidays 128.
SERVICE_IDS = {"daily": 511, "weekdays": 287}
WEEKDAYS = ("monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday")
ROUTE_TYPES = {"TRAM": 0, "FERRY": 4, "PTRAM": 7}
BUS_ROUTE_TYPE = 3
# Boarding in the last third of a bus route costs this share of the full fare.
SECTION_FARE_SHARE = 0.7

FIXED_HOLIDAYS = ("0101", "0501", "0701", "1001", "1225")
LUNAR_NEW_YEAR_HOLIDAYS = ("20270206", "20270208", "20270209")


def write_gtfs(files: SourceFiles, patterns: list[SamplePattern]) -> None:
    holidays = _list_holidays()
    tables: dict[str, list[Row]] = {
        "trips": [_describe_trip(pattern) for pattern in patterns],
        "stop_times": [row for pattern in patterns for row in _list_stop_times(pattern)],
        "frequencies": [_describe_frequency(pattern) for pattern in patterns],
        "fare_attributes": [row for pattern in patterns for row in _list_fares(pattern)],
        "calendar": [
            {"service_id": id} | {day: id >> bit & 1 for bit, day in enumerate(WEEKDAYS)}
            for id in SERVICE_IDS.values()
        ],
        "calendar_dates": [
            {"service_id": SERVICE_IDS["weekdays"], "date": day, "exception_type": 2}
            for day in holidays
        ],
    }
    for path, is_chinese in ((files.gtfs_en, False), (files.gtfs_zh, True)):
        members = tables | _build_named_tables(patterns, is_chinese=is_chinese)
        write_zip(path, {f"{name}.txt": format_csv(rows) for name, rows in members.items()})
    events = [{"dtstart": [day, {"value": "DATE"}]} for day in holidays]
    write_json(files.holidays, {"vcalendar": [{"vevent": events}]})


def _list_holidays() -> list[str]:
    this_year = date.today().year  # noqa: DTZ011  Either side of midnight gives a usable sample.
    years = (this_year, this_year + 1)
    return [*LUNAR_NEW_YEAR_HOLIDAYS, *(f"{year}{day}" for year in years for day in FIXED_HOLIDAYS)]


def _build_named_tables(patterns: list[SamplePattern], *, is_chinese: bool) -> dict[str, list[Row]]:
    routes = {pattern.route_id: pattern.route for pattern in patterns}
    agency_ids = sorted({route.agency for route in routes.values()})
    return {
        "agency": [{"agency_id": id, "agency_name": id} for id in agency_ids],
        "routes": [
            {
                "route_id": route_id,
                "agency_id": route.agency,
                "route_short_name": route.number,
                "route_long_name": route.name.zh if is_chinese else route.name.en,
                "route_type": ROUTE_TYPES.get(route.agency, BUS_ROUTE_TYPE),
            }
            for route_id, route in routes.items()
        ],
        "stops": [
            {
                "stop_id": stop.id,
                "stop_name": stop.name_zh if is_chinese else stop.name_en,
                "stop_lat": stop.lat,
                "stop_lon": stop.lon,
            }
            for stop in list_served_stops(patterns)
        ],
    }


def _make_trip_id(pattern: SamplePattern) -> str:
    start = pattern.route.hours[0].replace(":", "")
    return f"{pattern.route_id}-{pattern.bound}-{SERVICE_IDS[pattern.route.days]}-{start}"


def _describe_trip(pattern: SamplePattern) -> Row:
    return {
        "route_id": pattern.route_id,
        "service_id": SERVICE_IDS[pattern.route.days],
        "trip_id": _make_trip_id(pattern),
    }


def _describe_frequency(pattern: SamplePattern) -> Row:
    first, last = pattern.route.hours
    return {
        "trip_id": _make_trip_id(pattern),
        "start_time": f"{first}:00",
        "end_time": f"{last}:00",
        "headway_secs": 60 * pattern.route.headway_minutes,
    }


def _list_stop_times(pattern: SamplePattern) -> Iterator[Row]:
    """As in the real feed, only the two terminals have a time."""
    start = pattern.route.hours[0]
    end_minutes = int(start[:2]) * 60 + int(start[3:]) + pattern.route.duration_minutes
    times = {
        1: f"{start}:00",
        len(pattern.stops): f"{end_minutes // 60:02}:{end_minutes % 60:02}:00",
    }
    for seq, stop in enumerate(pattern.stops, start=1):
        yield {
            "trip_id": _make_trip_id(pattern),
            "arrival_time": times.get(seq),
            "departure_time": times.get(seq),
            "stop_id": stop.id,
            "stop_sequence": seq,
        }


def _list_fares(pattern: SamplePattern) -> Iterator[Row]:
    stop_count, route = len(pattern.stops), pattern.route
    for from_seq, to_seq in combinations(range(1, stop_count + 1), 2):
        is_section = route.agency not in ROUTE_TYPES and from_seq > stop_count * 2 / 3
        yield {
            "fare_id": f"{pattern.route_id}-{pattern.bound}-{from_seq}-{to_seq}",
            "price": round(route.fare * (SECTION_FARE_SHARE if is_section else 1), 1),
            "currency_type": "HKD",
        }
