"""Builds MTR's heavy rail lines."""

from pathlib import Path

from dimgo.sources.errors import SourceError
from dimgo.text import BilingualText
from dimgo.timetable.network import Agency, Network, Route, Stop
from dimgo.timetable.rail.facts import SERVICE_FACTS_PATH, RailFacts
from dimgo.timetable.rail.fares import read_fare_table, select_through_fares
from dimgo.timetable.rail.gazetteer import STATION_TYPE, RailGazetteer
from dimgo.timetable.rail.links import build_link_fares
from dimgo.timetable.rail.mtr_patterns import Line, build_line_patterns, make_stop_id
from dimgo.timetable.rail.route_names import build_long_name
from dimgo.timetable.rail.run_times import compute_positions
from dimgo.timetable.rail.station_lists import Station, list_stations, read_station_list

AGENCY = Agency("MTR", BilingualText("MTR", "港鐵"), "rail")
AIRPORT_EXPRESS_CODE = "AEL"


def build_mtr_network(directory: Path, facts: RailFacts, gazetteer: RailGazetteer) -> Network:
    list_path = directory / "mtr_lines_and_stations.csv"
    fares = read_fare_table(directory / "mtr_lines_fares.csv")
    airport_fares = read_fare_table(directory / "airport_express_fares.csv")
    stops: dict[str, Stop] = {}
    routes = []
    stop_ids_by_number = {}
    for code, paths in read_station_list(list_path, "Station").items():
        if code not in facts.lines:
            raise SourceError(list_path, f"line {code} is not in {SERVICE_FACTS_PATH.name}")
        is_airport_express = code == AIRPORT_EXPRESS_CODE
        for station in list_stations(paths):
            stop = _build_stop(station, facts, gazetteer)
            stops[stop.id] = stop
            if not is_airport_express:
                stop_ids_by_number[station.number] = stop.id
        line = Line(
            route_id=f"MTR-{code}",
            facts=facts.lines[code],
            paths=paths,
            positions=compute_positions(list_path, facts.lines[code], paths, stops),
            fares=airport_fares if is_airport_express else fares,
        )
        routes.append(_build_route(list_path, code, line, facts))
    through_fares = select_through_fares(fares, stop_ids_by_number) | build_link_fares(stops)
    return Network([AGENCY], stops, routes, through_fares)


def _build_stop(station: Station, facts: RailFacts, gazetteer: RailGazetteer) -> Stop:
    name = station.name
    lat, lon = gazetteer.get_position(STATION_TYPE, name.en)
    return Stop(
        id=make_stop_id(station.code),
        name=name,
        lat=lat,
        lon=lon,
        mode="rail",
        codes=[station.code],
        aliases=[
            f"{name.en} Station",
            f"{name.en} MTR Station",
            f"{name.zh}站",
            f"港鐵{name.zh}站",
            *station.aliases,
        ],
        entrances=gazetteer.get_exits(name.en),
        platform_seconds=facts.platform_minutes.get_seconds(station.code),
        interchange_seconds=facts.interchange_minutes.get_seconds(station.code),
    )


def _build_route(list_path: Path, code: str, line: Line, facts: RailFacts) -> Route:
    patterns = build_line_patterns(line, facts.periods)
    served_stop_ids = {stop_id for pattern in patterns for stop_id in pattern.stop_ids}
    for station in list_stations(line.paths):
        if make_stop_id(station.code) not in served_stop_ids:
            cause = f"no {code} service in {SERVICE_FACTS_PATH.name} calls at {station.code}"
            raise SourceError(list_path, cause)
    return Route(
        id=line.route_id,
        agency_ids=[AGENCY.id],
        short_name="",
        long_name=build_long_name(patterns),
        mode="rail",
        patterns=patterns,
        line_name=line.facts.name,
        color=line.facts.color,
        fare_network=None if code == AIRPORT_EXPRESS_CODE else "mtr",
        aliases=[code, *AGENCY.name, "地鐵", line.facts.name.zh.replace("綫", "線")],
    )
