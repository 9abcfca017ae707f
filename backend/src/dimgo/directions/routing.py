"""Builds a walking or cycling route between two coordinates."""

import math

import numpy as np
import shapely
from shapely.ops import substring

from dimgo.directions.mode_graph import (
    CYCLING_METRES_PER_MINUTE,
    WALKING_METRES_PER_MINUTE,
    ModeGraph,
)
from dimgo.directions.schemas import LatLon, StreetRoute
from dimgo.directions.search import EdgeSection, find_cheapest_path
from dimgo.directions.snapping import Snaps, find_snaps
from dimgo.geometry import FloatArray, compute_haversine_m

# The larger radius is for points in the countryside.
SNAP_RADII_M = (100, 500)
# Per metre of straight line. Most paths in Hong Kong cost less.
EXPECTED_COSTS_PER_METRE = {
    "walk": 1.5 / WALKING_METRES_PER_MINUTE,
    "cycle": 2 / CYCLING_METRES_PER_MINUTE,
}
EXPECTED_BASE_COST = 3
POLYLINE_TOLERANCE_M = 0.5
POLYLINE_DECIMALS = 6


def find_route(graph: ModeGraph, origin: LatLon, destination: LatLon) -> StreetRoute | None:
    start, end = points = graph.streets.projection.project_lat_lons([origin, destination])
    snaps = snap_to_common_component(graph, points)
    if snaps is None:
        return None
    start_snaps, end_snaps = (snaps.select_rows(snaps.point_indexes == index) for index in (0, 1))

    straight_metres = math.dist(start, end)
    snap_metres = start_snaps.distances.min() + end_snaps.distances.min()
    is_water_between = graph.streets.is_water_between(points[:1], points[1:])[0]
    if straight_metres <= snap_metres and not is_water_between:
        return build_route(graph, points, [])

    expected_cost = straight_metres * EXPECTED_COSTS_PER_METRE[graph.mode] + EXPECTED_BASE_COST
    path = find_cheapest_path(graph, start_snaps, end_snaps, expected_cost)
    return build_route(graph, points, path)


def snap_to_common_component(graph: ModeGraph, points: FloatArray) -> Snaps | None:
    """Snap the two `points` to the component that is nearest to both, if one is near both."""
    for radius_m in SNAP_RADII_M:
        snaps = find_snaps(graph, points, radius_m)
        components = graph.components[snaps.edge_indexes]
        is_start = snaps.point_indexes == 0
        candidates = [
            snaps.select_rows(components == component).select_nearest()
            for component in np.intersect1d(components[is_start], components[~is_start])
        ]
        if candidates:
            return min(candidates, key=lambda candidate: candidate.distances.max())
    return None


def build_route(graph: ModeGraph, endpoints: FloatArray, path: list[EdgeSection]) -> StreetRoute:
    """The straight lines between `endpoints` and the ends of `path` are covered on foot."""
    pieces = [endpoints[:1], *(cut_section(graph, section) for section in path), endpoints[1:]]
    points = np.concatenate(pieces)
    point_speeds = np.repeat(
        [
            WALKING_METRES_PER_MINUTE,
            *(graph.speeds[section.edge_index] for section in path),
            WALKING_METRES_PER_MINUTE,
        ],
        [len(piece) for piece in pieces],
    )
    lat_lons = graph.streets.projection.unproject_points(points)
    metres = compute_haversine_m(*lat_lons[:-1].T, *lat_lons[1:].T)
    minutes = metres / np.minimum(point_speeds[:-1], point_speeds[1:])

    line = shapely.simplify(
        shapely.linestrings(points), POLYLINE_TOLERANCE_M, preserve_topology=False
    )
    polyline = graph.streets.projection.unproject_points(shapely.get_coordinates(line))
    return StreetRoute(
        distance_m=round(metres.sum()),
        duration_min=max(1, round(minutes.sum())),
        polyline=polyline.round(POLYLINE_DECIMALS).tolist(),
    )


def cut_section(graph: ModeGraph, section: EdgeSection) -> FloatArray:
    line = graph.streets.lines[section.edge_index]
    start, end = sorted([section.from_offset, section.to_offset])
    if end - start < graph.streets.lengths[section.edge_index]:
        line = substring(line, start, end)
    points: FloatArray = shapely.get_coordinates(line)
    return points if section.from_offset <= section.to_offset else points[::-1]
