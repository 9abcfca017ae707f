"""Finds the walkable crossings of the water: bridges, subways and dams."""

from typing import NamedTuple

import numpy as np
import shapely
from scipy.sparse.csgraph import dijkstra
from shapely.geometry.base import BaseGeometry

from dimgo.directions.access import WayFlag
from dimgo.directions.edges import GeometryArray
from dimgo.directions.mode_graph import build_adjacency_matrix
from dimgo.directions.street_map import StreetMap
from dimgo.geometry import FloatArray

MAX_BRIDGE_LENGTH_M = 800
# Crossings whose ends are this close, such as a road and its two pavements, count as one.
MERGE_DISTANCE_M = 30
SHORE_MARGIN_M = 1


class Bridges(NamedTuple):
    # Indexed by bridge, end and (east, north).
    ends: FloatArray
    metres: FloatArray


def find_bridges(streets: StreetMap, barrier_area: BaseGeometry) -> Bridges:
    """Return the walks over or under the water between shore points separated by `barrier_area`."""
    spans = list_spans(streets)
    endpoints = [shapely.get_coordinates(shapely.get_point(spans, index)) for index in (0, -1)]
    positions, nodes = np.unique(np.concatenate(endpoints), axis=0, return_inverse=True)
    from_nodes, to_nodes = nodes.reshape(2, -1)
    matrix, _ = build_adjacency_matrix(from_nodes, to_nodes, shapely.length(spans), len(positions))

    land_nodes = np.flatnonzero(~streets.is_in_water(positions))
    metres = dijkstra(matrix, directed=False, indices=land_nodes, limit=MAX_BRIDGE_LENGTH_M)
    metres = metres[:, land_nodes]
    pairs = np.argwhere(np.triu(np.isfinite(metres), k=1))
    ends = positions[land_nodes[pairs]]
    shapely.prepare(barrier_area)
    is_crossing = shapely.intersects(barrier_area, shapely.linestrings(ends))
    return merge_parallel_bridges(Bridges(ends[is_crossing], metres[*pairs[is_crossing].T]))


def list_spans(streets: StreetMap) -> GeometryArray:
    """Return the walkable lines that touch the water.

    A bridge or a tunnel stays whole, since it cannot be left at the shore. Other ways are clipped.
    """
    edges = streets.find_walk_edges(streets.water)
    edges = edges[~streets.edges.has_flag(WayFlag.WALK_RESTRICTED)[edges]]
    is_bridge_or_tunnel = streets.edges.has_flag(WayFlag.BRIDGE | WayFlag.TUNNEL)[edges]
    clipped = [
        clip_to_water(line, streets.water) for line in streets.lines[edges[~is_bridge_or_tunnel]]
    ]
    spans = shapely.get_parts([*streets.lines[edges[is_bridge_or_tunnel]], *clipped])
    return np.asarray(spans[shapely.length(spans) > 0])


def clip_to_water(line: BaseGeometry, water: BaseGeometry) -> BaseGeometry:
    nearby_water = shapely.clip_by_rect(water, *line.buffer(2 * SHORE_MARGIN_M).bounds)
    return line.intersection(nearby_water.buffer(SHORE_MARGIN_M))


def merge_parallel_bridges(bridges: Bridges) -> Bridges:
    """Keep the shortest bridge of each group."""
    kept_indexes: list[int] = []
    for index in np.argsort(bridges.metres, kind="stable"):
        both_orders = np.stack([bridges.ends[index], bridges.ends[index, ::-1]])
        gaps = np.linalg.norm(bridges.ends[kept_indexes, None] - both_orders, axis=-1).max(axis=-1)
        if not (gaps < MERGE_DISTANCE_M).any():
            kept_indexes.append(index)
    return Bridges(bridges.ends[kept_indexes], bridges.metres[kept_indexes])
