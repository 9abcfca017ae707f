"""Walks that lead from a pier around its bay.

A pier is often an island's only stop, and the straight line from it to the village crosses the
bay. The feed stores these walks as bridges, so that the phone can follow the shore.
"""

import numpy as np
import shapely
from scipy.sparse.csgraph import dijkstra
from shapely.geometry.base import BaseGeometry

from dimgo.directions.bridges import MAX_BRIDGE_LENGTH_M, Bridges
from dimgo.directions.edges import BoolArray, IntArray
from dimgo.directions.mode_graph import ModeGraph
from dimgo.directions.stop_graph import build_stop_graph
from dimgo.directions.street_map import StreetMap
from dimgo.geometry import FloatArray

MAX_APPROACH_COUNT = 4
MAX_CANDIDATE_COUNT = 20
# Bounds the number of junctions that each candidate is tested against.
MAX_SAMPLE_COUNT = 150


def find_pier_approaches(streets: StreetMap, piers: FloatArray, barriers: BaseGeometry) -> Bridges:
    graph = build_stop_graph(ModeGraph(streets, "walk"), piers)
    positions = graph.node_tree.data
    shapely.prepare(barriers)
    ends, lengths = [], []
    for pier in range(len(piers)):
        metres = dijkstra(graph.matrix, indices=pier, limit=MAX_BRIDGE_LENGTH_M)
        nodes = np.flatnonzero(np.isfinite(metres))
        nodes = nodes[~streets.is_in_water(positions[nodes])]
        nodes = sample_evenly(nodes[np.argsort(metres[nodes])], MAX_SAMPLE_COUNT)
        blocked_nodes = nodes[is_blocked(piers[pier], positions[nodes], barriers)]
        for node in blocked_nodes[select_waypoints(positions[blocked_nodes], barriers)]:
            ends.append(positions[[pier, node]])
            lengths.append(metres[node])
    return Bridges(np.reshape(ends, (-1, 2, 2)), np.array(lengths))


def select_waypoints(points: FloatArray, barriers: BaseGeometry) -> list[int]:
    """Return the indexes of a few of `points` that have a clear line to most of the others.

    `points` are ordered by distance from the pier. Of similar candidates the nearest is selected.
    """
    waypoints: list[int] = []
    uncovered = np.arange(len(points))
    while len(uncovered) > 0 and len(waypoints) < MAX_APPROACH_COUNT:
        candidates = sample_evenly(uncovered, MAX_CANDIDATE_COUNT)
        blocked = np.array(
            [is_blocked(start, points[uncovered], barriers) for start in points[candidates]]
        )
        # A waypoint serves only the points beyond it.
        blocked |= uncovered < candidates[:, None]
        best = np.argmin(blocked.sum(axis=1))
        waypoints.append(candidates[best])
        uncovered = uncovered[blocked[best]]
    return waypoints


def is_blocked(start: FloatArray, ends: FloatArray, barriers: BaseGeometry) -> BoolArray:
    lines = shapely.linestrings(np.stack([np.broadcast_to(start, ends.shape), ends], axis=1))
    return np.asarray(shapely.intersects(barriers, lines))


def sample_evenly(indexes: IntArray, max_count: int) -> IntArray:
    return indexes[:: len(indexes) // max_count + 1]
