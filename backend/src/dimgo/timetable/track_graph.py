"""Shortest paths between stops along tracks or ferry lanes."""

from collections.abc import Sequence
from typing import NamedTuple

import numpy as np
import shapely
from numpy.typing import NDArray
from scipy.sparse import csr_array
from scipy.sparse.csgraph import dijkstra
from scipy.spatial import KDTree
from shapely.geometry.base import BaseGeometry

from dimgo.geometry import FloatArray, project_to_metres
from dimgo.timetable.network import Stop

METRES_PER_DEGREE = 111_000
# A metre between a stop and the track costs this many metres of track, so that a path runs up to
# the stop and does not leave the track at the edge of the snap radius.
SNAP_COST_FACTOR = 4
# A drawn line passes through its stops. It leaves the track this many times the stop's distance
# from the track before the stop, which makes a shallow bend instead of a spike.
APPROACH_FACTOR = 3


class TraceLimits(NamedTuple):
    # The farthest that a stop may be from its track.
    snap_radius_m: float
    # The longest plausible path, as a multiple of the straight line.
    max_detour_ratio: float


class TrackGraph:
    """Ways joined where they share a point. Each stop is linked to every track point near it."""

    def __init__(
        self, ways: Sequence[BaseGeometry], stops: Sequence[Stop], limits: TraceLimits
    ) -> None:
        self._limits = limits
        self._stop_indexes = {stop.id: index for index, stop in enumerate(stops)}
        self._stop_metres = project_to_metres([s.lat for s in stops], [s.lon for s in stops])
        spacing_degrees = limits.snap_radius_m / 8 / METRES_PER_DEGREE
        self._points, segments = _split_ways(ways, spacing_degrees)
        self._point_metres = project_to_metres(self._points[:, 0], self._points[:, 1])
        self._graph = self._build_graph(segments)

    def trace_hop(self, from_stop_id: str, to_stop_id: str) -> FloatArray | None:
        """Return the (lat, lon) rows between the stops, or None when no plausible path exists."""
        from_index, to_index = self._stop_indexes[from_stop_id], self._stop_indexes[to_stop_id]
        straight_m = np.linalg.norm(self._stop_metres[from_index] - self._stop_metres[to_index])
        snap_cost = SNAP_COST_FACTOR * self._limits.snap_radius_m
        source = len(self._points) + from_index
        _, predecessors = dijkstra(
            self._graph,
            indices=source,
            limit=straight_m * self._limits.max_detour_ratio + snap_cost,
            return_predecessors=True,
        )
        nodes = []
        node = predecessors[len(self._points) + len(self._stop_indexes) + to_index]
        while node >= 0 and node != source:
            nodes.append(node)
            node = predecessors[node]
        if not nodes:
            return None
        path = np.array(nodes[::-1])
        from_m = np.linalg.norm(self._point_metres[path] - self._stop_metres[from_index], axis=1)
        to_m = np.linalg.norm(self._point_metres[path] - self._stop_metres[to_index], axis=1)
        is_kept = (from_m > APPROACH_FACTOR * from_m[0]) & (to_m > APPROACH_FACTOR * to_m[-1])
        return np.asarray(self._points[path[is_kept]])

    def _build_graph(self, segments: NDArray[np.intp]) -> csr_array:
        """Nodes are the track points, then a source node per stop, then a target node per stop.

        With separate source and target nodes, a path cannot change tracks through a third stop.
        """
        point_count, stop_count = len(self._points), len(self._stop_metres)
        point_metres = self._point_metres
        starts, ends = segments.T
        lengths = np.linalg.norm(point_metres[starts] - point_metres[ends], axis=1)
        links = KDTree(self._stop_metres).sparse_distance_matrix(
            KDTree(point_metres), self._limits.snap_radius_m, output_type="ndarray"
        )
        sources, link_points = point_count + links["i"], links["j"]
        link_costs = SNAP_COST_FACTOR * links["v"]
        from_nodes = np.concatenate([starts, ends, sources, link_points])
        to_nodes = np.concatenate([ends, starts, link_points, sources + stop_count])
        costs = np.concatenate([lengths, lengths, link_costs, link_costs])
        node_count = point_count + 2 * stop_count
        return csr_array((costs, (from_nodes, to_nodes)), shape=(node_count, node_count))


def _split_ways(
    ways: Sequence[BaseGeometry], spacing_degrees: float
) -> tuple[FloatArray, NDArray[np.intp]]:
    """Return the distinct (lat, lon) points, and the distinct segments as pairs of indexes."""
    lines = shapely.get_parts(shapely.segmentize(ways, spacing_degrees))
    coordinates, line_indexes = shapely.get_coordinates(lines, return_index=True)
    points, point_indexes = np.unique(coordinates[:, ::-1], axis=0, return_inverse=True)
    segments = np.column_stack([point_indexes[:-1], point_indexes[1:]])
    is_within_line = line_indexes[:-1] == line_indexes[1:]
    return points, np.unique(np.sort(segments[is_within_line], axis=1), axis=0)
