"""Writes the bus operators' own route and stop lists, with ids unlike the timetable's."""

from collections import Counter
from pathlib import Path

from dev.sample.files import Row, format_csv, write_json, write_text
from dev.sample.transit import SamplePattern, SampleStop, list_served_stops
from dimgo.sources.files import SourceFiles

BOUNDS = {1: "O", 2: "I"}


def write_operator_lists(files: SourceFiles, patterns: list[SamplePattern]) -> None:
    def select_patterns(*agencies: str) -> list[SamplePattern]:
        return [pattern for pattern in patterns if pattern.route.agency in agencies]

    _write_kmb(files.kmb_directory, select_patterns("KMB", "LWB", "KMB+CTB"))
    _write_citybus(files.citybus_directory, select_patterns("CTB", "KMB+CTB"))
    _write_nlb(files.nlb_directory, select_patterns("NLB"))
    _write_mtr_bus(files.mtr_directory, select_patterns("LRTFeeder"))
    regions = {int(pattern.route_id): pattern.route.region for pattern in select_patterns("GMB")}
    minibus_routes = [{"route_id": id, "region": region} for id, region in regions.items()]
    write_json(files.minibus_directory / "routes.json", minibus_routes)


def _describe_stop(stop: SampleStop, operator_stop_id: str, suffix: str = "") -> Row:
    return {
        "stop": operator_stop_id,
        "name_en": stop.name_en + suffix,
        "name_tc": stop.name_zh + suffix,
        "lat": str(stop.lat),
        "long": str(stop.lon),
    }


def _write_kmb(directory: Path, patterns: list[SamplePattern]) -> None:
    variant_counts: Counter[tuple[str, int]] = Counter()
    route_stops = []
    for pattern in patterns:
        variant_counts[pattern.route.number, pattern.bound] += 1
        key = {
            "route": pattern.route.number,
            "bound": BOUNDS[pattern.bound],
            "service_type": str(variant_counts[pattern.route.number, pattern.bound]),
        }
        for seq, stop in enumerate(pattern.stops, start=1):
            route_stops.append(key | {"seq": str(seq), "stop": f"{stop.id:016X}"})
    stops = [
        _describe_stop(stop, f"{stop.id:016X}", f" ({stop.pole_code})" if stop.pole_code else "")
        for stop in list_served_stops(patterns)
    ]
    write_json(directory / "route_stops.json", route_stops)
    write_json(directory / "stops.json", stops)


def _write_citybus(directory: Path, patterns: list[SamplePattern]) -> None:
    route_stops = [
        {
            "route": pattern.route.number,
            "dir": BOUNDS[pattern.bound],
            "seq": seq,
            "stop": f"{stop.id:06}",
        }
        for pattern in patterns
        for seq, stop in enumerate(pattern.stops, start=1)
    ]
    stops = [_describe_stop(stop, f"{stop.id:06}") for stop in list_served_stops(patterns)]
    write_json(directory / "route_stops.json", route_stops)
    write_json(directory / "stops.json", stops)


def _write_nlb(directory: Path, patterns: list[SamplePattern]) -> None:
    routes, route_stops = [], []
    for route_id, pattern in enumerate(patterns, start=1):
        step = 1 if pattern.bound == 1 else -1
        name_en, name_zh = (" > ".join(name.split(" - ")[::step]) for name in pattern.route.name)
        routes.append(
            {
                "routeId": str(route_id),
                "routeNo": pattern.route.number,
                "routeName_e": name_en,
                "routeName_c": name_zh,
            }
        )
        stops = [
            {
                "stopId": stop.id,
                "stopName_e": stop.name_en,
                "stopName_c": stop.name_zh,
                "latitude": str(stop.lat),
                "longitude": str(stop.lon),
            }
            for stop in pattern.stops
        ]
        route_stops.append({"routeId": route_id, "stops": stops})
    write_json(directory / "routes.json", routes)
    write_json(directory / "route_stops.json", route_stops)


def _write_mtr_bus(directory: Path, patterns: list[SamplePattern]) -> None:
    rows = [
        {
            "ROUTE_ID": pattern.route.number,
            "DIRECTION": BOUNDS[pattern.bound],
            "STATION_SEQNO": seq,
            "STATION_ID": f"{pattern.route.number}-{'U' if pattern.bound == 1 else 'D'}{seq:02}0",
            "STATION_LATITUDE": stop.lat,
            "STATION_LONGITUDE": stop.lon,
            "STATION_NAME_CHI": stop.name_zh,
            "STATION_NAME_ENG": stop.name_en,
            "REFERENCE_ID": pattern.route.number,
        }
        for pattern in patterns
        for seq, stop in enumerate(pattern.stops, start=1)
    ]
    write_text(directory / "mtr_bus_stops.csv", format_csv(rows))
