"""Gives each stop the numbers that riders see on its poles."""

import re
from collections import Counter, defaultdict
from collections.abc import Mapping, Sequence
from pathlib import Path

from scipy.spatial import KDTree

from dimgo.arrivals.alignment import StopMatch
from dimgo.arrivals.operator_lists import OperatorRoute, OperatorStop
from dimgo.geometry import project_to_metres
from dimgo.sources.osm import read_osm_features
from dimgo.timetable.network import Network

MAX_OSM_POLE_DISTANCE_M = 25

_OSM_POLE_CODE_KEYS = ("local_ref:kmb", "ref", "local_ref")
_POLE_CODE = r"[A-Z]{2}\d{3}[A-Za-z0-9]?"
_NAME_WITH_POLE_CODE = re.compile(rf"\(({_POLE_CODE})\)\s*$")


def list_kmb_stops(operator_routes: Sequence[OperatorRoute]) -> list[OperatorStop]:
    kmb_routes = (route for route in operator_routes if route.operator == "KMB")
    return list({stop.id: stop for route in kmb_routes for stop in route.stops}.values())


def parse_pole_codes(kmb_stops: Sequence[OperatorStop]) -> dict[str, str]:
    """Return the codes that end KMB's stop names, by KMB stop id."""
    matches = {stop.id: _NAME_WITH_POLE_CODE.search(stop.name_en) for stop in kmb_stops}
    return {stop_id: match[1].upper() for stop_id, match in matches.items() if match}


def read_osm_pole_codes(osm_path: Path, kmb_stops: Sequence[OperatorStop]) -> dict[str, str]:
    """Return OpenStreetMap's codes, each under the id of the KMB stop nearest to its pole."""
    tree = KDTree(project_to_metres([s.lat for s in kmb_stops], [s.lon for s in kmb_stops]))
    candidates = []
    for pole in read_osm_features(osm_path, "points", ["highway=bus_stop"]):
        values = (pole.tags.get(key, "") for key in _OSM_POLE_CODE_KEYS)
        if code := next((value for value in values if re.fullmatch(_POLE_CODE, value)), None):
            distance_m, index = tree.query(project_to_metres(pole.geometry.y, pole.geometry.x)[0])
            if distance_m <= MAX_OSM_POLE_DISTANCE_M:
                candidates.append((distance_m, kmb_stops[index].id, code.upper()))
    # The nearest pole comes last, so it replaces the others of its stop.
    return {stop_id: code for _, stop_id, code in sorted(candidates, reverse=True)}


def merge_pole_codes(kmb_codes: Mapping[str, str], osm_codes: Mapping[str, str]) -> dict[str, str]:
    """Add to `kmb_codes` the OpenStreetMap codes that contradict none of them."""
    known_codes = set(kmb_codes.values())
    new_codes = {stop_id: code for stop_id, code in osm_codes.items() if code not in known_codes}
    return {**new_codes, **kmb_codes}


def assign_stop_codes(
    network: Network, matches: Sequence[StopMatch], pole_codes: Mapping[str, str]
) -> None:
    """List KMB's codes, then Citybus's, the most served first, then the Department's stop id."""
    kmb_codes: dict[str, Counter[str]] = defaultdict(Counter)
    citybus_codes: dict[str, Counter[str]] = defaultdict(Counter)
    for match in matches:
        operator, operator_stop_id = match.operator_route.operator, match.operator_stop.id
        if operator == "KMB" and operator_stop_id in pole_codes:
            kmb_codes[match.stop_id][pole_codes[operator_stop_id]] += 1
        elif operator == "CTB":
            citybus_codes[match.stop_id][operator_stop_id] += 1
    for stop in network.stops.values():
        counts = [*kmb_codes[stop.id].most_common(), *citybus_codes[stop.id].most_common()]
        stop.codes = [*(code for code, _ in counts), stop.id]
