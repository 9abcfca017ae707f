"""The water barriers of the feed: outlines that a straight walk on the phone must not cross."""

from collections.abc import Sequence
from typing import NamedTuple

import numpy as np
import shapely
from shapely.geometry.base import BaseGeometry
from sqlmodel import Session

from dimgo.directions.access import WayFlag
from dimgo.directions.bridges import find_bridges
from dimgo.directions.edges import GeometryArray, IntArray
from dimgo.directions.pier_approaches import find_pier_approaches
from dimgo.directions.stop_points import list_stop_points
from dimgo.directions.street_map import StreetMap, load_street_map
from dimgo.geometry import FloatArray
from dimgo.timetable.network import Stop

# The planner's longest walk to or from a stop, with a margin.
BARRIER_REACH_M = 1000
# The water shrinks by more than the tolerance, so a simplified outline never covers any land.
# A channel narrower than twice the inset, such as a drain, disappears.
INSET_M = 8
SIMPLIFY_TOLERANCE_M = 6.5
MIN_WATER_AREA_M2 = 300
# Half the width of a path, or of the strip that joins a stop in the water to the shore.
PATH_MARGIN_M = 2


class WaterBarriers(NamedTuple):
    # Polylines of (lat, lon) rows.
    barriers: list[FloatArray]
    # (lat, lon) rows; rows `2i` and `2i + 1` are the ends of bridge `i`.
    bridge_ends: FloatArray
    bridge_metres: IntArray


def load_water_barriers(session: Session, stops: Sequence[Stop]) -> WaterBarriers:
    """Return the barriers and bridges within walking distance of `stops`."""
    streets = load_street_map(session)
    stop_positions = list_stop_points(stops, streets.projection).positions
    reach = shapely.union_all(
        shapely.buffer(shapely.points(stop_positions), BARRIER_REACH_M, quad_segs=4)
    )
    water = streets.water.intersection(reach.buffer(10 * INSET_M))
    open_water = water.difference(build_walkable_surface(streets, water, stop_positions))

    outlines = shapely.multilinestrings(shapely.get_rings(simplify_inwards(open_water)))
    barriers = shapely.get_parts(shapely.line_merge(outlines.intersection(reach)))
    piers = list_stop_points([stop for stop in stops if stop.mode == "ferry"], streets.projection)
    bridges = find_bridges(streets, shapely.multipolygons(simplify_inwards(water)))
    approaches = find_pier_approaches(streets, piers.positions, outlines)
    ends, metres = (np.concatenate(arrays) for arrays in zip(bridges, approaches, strict=True))
    unproject_points = streets.projection.unproject_points
    return WaterBarriers(
        barriers=[unproject_points(shapely.get_coordinates(barrier)) for barrier in barriers],
        bridge_ends=unproject_points(ends.reshape(-1, 2)),
        bridge_metres=np.round(metres).astype(np.int64),
    )


def build_walkable_surface(
    streets: StreetMap, water: BaseGeometry, stop_positions: FloatArray
) -> BaseGeometry:
    """Return where people stand above `water`: piers, buildings, boardwalks, bridges and stops."""
    edges = streets.find_walk_edges(water)
    paths = streets.lines[edges[~streets.edges.has_flag(WayFlag.TUNNEL)[edges]]]
    stops_in_water = shapely.points(stop_positions[streets.is_in_water(stop_positions)])
    gangways = shapely.shortest_line(stops_in_water, streets.water.boundary)
    strips = shapely.buffer(np.concatenate([paths, gangways]), PATH_MARGIN_M, quad_segs=1)
    return shapely.union_all([streets.structures, *strips])


def simplify_inwards(water: BaseGeometry) -> GeometryArray:
    polygons = shapely.get_parts(shapely.buffer(shapely.get_parts(water), -INSET_M, quad_segs=2))
    polygons = polygons[shapely.area(polygons) >= MIN_WATER_AREA_M2]
    return np.asarray(shapely.simplify(polygons, SIMPLIFY_TOLERANCE_M))
