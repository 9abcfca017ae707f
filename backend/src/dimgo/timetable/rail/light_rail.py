"""Builds the Light Rail routes of Tuen Mun, Yuen Long and Tin Shui Wai."""

from collections.abc import Collection, Mapping
from itertools import accumulate, pairwise
from pathlib import Path

from dimgo.geometry import compute_haversine_m
from dimgo.sources.errors import SourceError
from dimgo.text import BilingualText
from dimgo.timetable.network import Agency, Network, Pattern, Route, Stop
from dimgo.timetable.rail.departures import build_departure_windows
from dimgo.timetable.rail.facts import SERVICE_FACTS_PATH, LightRailFacts, RailFacts
from dimgo.timetable.rail.fares import (
    FareTable,
    read_fare_table,
    select_pattern_fares,
    select_through_fares,
)
from dimgo.timetable.rail.gazetteer import LIGHT_RAIL_TYPE, RailGazetteer
from dimgo.timetable.rail.route_names import build_long_name
from dimgo.timetable.rail.station_lists import LinePaths, Station, list_stations, read_station_list

AGENCY = Agency("LRT", BilingualText("Light Rail", "輕鐵"), "rail")


def build_light_rail_network(
    directory: Path, facts: RailFacts, gazetteer: RailGazetteer, mtr_names: Collection[str]
) -> Network:
    """Build the network. A stop whose English name is in `mtr_names` gets a distinct one."""
    list_path = directory / "light_rail_routes_and_stops.csv"
    fares = read_fare_table(directory / "light_rail_fares.csv")
    stops_by_number: dict[int, Stop] = {}
    routes = []
    for route_number, paths in read_station_list(list_path, "Stop").items():
        if route_number not in facts.light_rail.routes:
            cause = f"route {route_number} is not in {SERVICE_FACTS_PATH.name}"
            raise SourceError(list_path, cause)
        if not paths.keys() <= {"1", "2"}:
            cause = f"Direction of route {route_number} must be 1 or 2, got {sorted(paths)}"
            raise SourceError(list_path, cause)
        for station in list_stations(paths):
            stop = _build_stop(station, facts.light_rail, gazetteer, mtr_names)
            stops_by_number[station.number] = stop
        routes.append(_build_route(route_number, paths, facts, stops_by_number, fares))
    stop_ids = {number: stop.id for number, stop in stops_by_number.items()}
    return Network(
        agencies=[AGENCY] if routes else [],
        stops={stop.id: stop for stop in stops_by_number.values()},
        routes=routes,
        through_fare_cents=select_through_fares(fares, stop_ids),
    )


def _build_stop(
    station: Station, facts: LightRailFacts, gazetteer: RailGazetteer, mtr_names: Collection[str]
) -> Stop:
    name = facts.renamed_stops.get(station.code, station.name)
    lat, lon = gazetteer.get_position(LIGHT_RAIL_TYPE, name.en)
    aliases = [f"{name.en} Light Rail Stop", f"{name.zh}站", f"輕鐵{name.zh}站"]
    if name.en in mtr_names:
        name = BilingualText(f"{name.en} (Light Rail)", f"{name.zh}（輕鐵）")
    return Stop(
        id=f"LRT-{station.number}",
        name=name,
        lat=lat,
        lon=lon,
        mode="rail",
        codes=[station.code, f"{station.number:03}"],
        aliases=aliases if name == station.name else [*aliases, *station.name],
        platform_seconds=round(facts.platform_minutes * 60),
        interchange_seconds=round(facts.interchange_minutes * 60),
    )


def _build_route(
    route_number: str,
    paths: LinePaths,
    facts: RailFacts,
    stops: Mapping[int, Stop],
    fares: FareTable,
) -> Route:
    route_id = f"LRT-{route_number}"
    route_facts = facts.light_rail.routes[route_number]
    if route_facts.down is None:
        paths = {"1": _join_circle(paths)}
    patterns = [
        Pattern(
            id=f"{route_id}-{stations[0].code}-{stations[-1].code}",
            direction=int(direction_code),
            kind="main",
            origin=stations[0].name,
            destination=stations[-1].name,
            stop_ids=[stops[station.number].id for station in stations],
            offset_seconds=_estimate_offsets(
                [stops[station.number] for station in stations], facts.light_rail
            ),
            can_board=[True] * (len(stations) - 1) + [False],
            can_alight=[False] + [True] * (len(stations) - 1),
            windows=build_departure_windows(
                facts.periods,
                route_facts.headways,
                route_facts.up if direction_code == "1" else route_facts.down,
            ),
            fare_cents=select_pattern_fares(fares, stations),
        )
        for direction_code, stations in paths.items()
    ]
    origin = patterns[0].origin
    is_circular = origin == patterns[0].destination
    circular_name = BilingualText(f"{origin.en} Circular", f"{origin.zh}循環綫")
    return Route(
        id=route_id,
        agency_ids=[AGENCY.id],
        short_name=route_number,
        long_name=circular_name if is_circular else build_long_name(patterns),
        mode="rail",
        patterns=patterns,
        color=route_facts.color,
        is_circular=is_circular,
        fare_network="lightRail",
        aliases=[*AGENCY.name, "LRT"],
    )


def _join_circle(paths: LinePaths) -> list[Station]:
    """MTR lists a circle as two directions, of which the second starts where the first ends."""
    first_half, second_half = paths.get("1", []), paths.get("2", [])
    return first_half + second_half[1 if first_half[-1:] == second_half[:1] else 0 :]


def _estimate_offsets(stops: list[Stop], facts: LightRailFacts) -> list[int]:
    hop_metres = (
        float(compute_haversine_m(origin.lat, origin.lon, destination.lat, destination.lon))
        for origin, destination in pairwise(stops)
    )
    hop_seconds = (
        facts.stop_seconds + round(metres / facts.metres_per_second) for metres in hop_metres
    )
    return list(accumulate(hop_seconds, initial=0))
