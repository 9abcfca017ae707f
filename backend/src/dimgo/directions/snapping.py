"""Joins arbitrary points to the street graph with short straight lines."""

from typing import NamedTuple

import numpy as np
import shapely

from dimgo.directions.access import WayFlag
from dimgo.directions.edges import BoolArray, IntArray
from dimgo.directions.mode_graph import NO_COMPONENT, ModeGraph
from dimgo.geometry import FloatArray

# The nearest edge can be a footbridge overhead or the wrong carriageway, so a point is joined to
# every edge that is at most this much farther away than the nearest.
SNAP_TOLERANCE_M = 15


class Snaps(NamedTuple):
    """Straight lines from points to edges, as parallel arrays."""

    point_indexes: IntArray
    edge_indexes: IntArray
    distances: FloatArray
    # Where the line meets the edge: as (east, north), and as metres from the edge's start.
    positions: FloatArray
    offsets: FloatArray

    def select_rows(self, mask: BoolArray) -> "Snaps":
        return Snaps._make(array[mask] for array in self)

    def select_nearest(self) -> "Snaps":
        """Keep the snaps that are within SNAP_TOLERANCE_M of the shortest snap of their point."""
        shortest = np.full(self.point_indexes.max(initial=0) + 1, np.inf)
        np.minimum.at(shortest, self.point_indexes, self.distances)
        return self.select_rows(self.distances <= shortest[self.point_indexes] + SNAP_TOLERANCE_M)


def find_snaps(graph: ModeGraph, points: FloatArray, radius_m: float) -> Snaps:
    """Return the snaps within `radius_m` that neither cross water nor end in a tunnel."""
    streets = graph.streets
    geometries = shapely.points(points)
    pairs = streets.line_tree.query(geometries, predicate="dwithin", distance=radius_m)
    is_tunnel = streets.edges.has_flag(WayFlag.TUNNEL)[pairs[1]]
    is_connected = graph.components[pairs[1]] != NO_COMPONENT
    point_indexes, edge_indexes = pairs[:, is_connected & ~is_tunnel]

    lines = streets.lines[edge_indexes]
    offsets = shapely.line_locate_point(lines, geometries[point_indexes])
    positions = shapely.get_coordinates(shapely.line_interpolate_point(lines, offsets))
    distances = np.linalg.norm(positions - points[point_indexes], axis=1)
    snaps = Snaps(point_indexes, edge_indexes, distances, positions, offsets)
    return snaps.select_rows(~streets.is_water_between(points[point_indexes], positions))
