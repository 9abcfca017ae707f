"""The walking graph with the stops spliced in. Costs are metres."""

from typing import NamedTuple

import numpy as np
from scipy.sparse import csr_array
from scipy.spatial import KDTree

from dimgo.directions.access import WayFlag
from dimgo.directions.mode_graph import ModeGraph, build_adjacency_matrix
from dimgo.directions.snapping import find_snaps
from dimgo.geometry import FloatArray

STOP_SNAP_RADIUS_M = 100


class StopGraph(NamedTuple):
    """The nodes are the stop points, then one node for each of their snaps, then the junctions."""

    point_count: int
    matrix: csr_array
    node_tree: KDTree


def build_stop_graph(graph: ModeGraph, points: FloatArray) -> StopGraph:
    streets, edges = graph.streets, graph.streets.edges
    snaps = find_snaps(graph, points, STOP_SNAP_RADIUS_M).select_nearest()
    snap_nodes = len(points) + np.arange(len(snaps.offsets))
    first_street_node = len(points) + len(snap_nodes)
    node_positions = np.concatenate([points, snaps.positions, streets.locate_nodes()])

    # A private way is no shortcut between stops, unless a stop is on it.
    is_public = graph.allows_forward & ~edges.has_flag(WayFlag.WALK_RESTRICTED)
    walk_edges = np.union1d(np.flatnonzero(is_public), snaps.edge_indexes)
    # Each edge becomes a chain: its start, its snaps in order of offset, its end.
    chain_edges = np.concatenate([walk_edges, snaps.edge_indexes, walk_edges])
    offsets = np.concatenate(
        [np.zeros(len(walk_edges)), snaps.offsets, streets.lengths[walk_edges]]
    )
    chain_nodes = np.concatenate(
        [
            first_street_node + edges.from_nodes[walk_edges],
            snap_nodes,
            first_street_node + edges.to_nodes[walk_edges],
        ]
    )
    order = np.lexsort((offsets, chain_edges))
    is_link = np.diff(chain_edges[order]) == 0

    from_nodes = np.concatenate([chain_nodes[order][:-1][is_link], snaps.point_indexes])
    to_nodes = np.concatenate([chain_nodes[order][1:][is_link], snap_nodes])
    metres = np.concatenate([np.diff(offsets[order])[is_link], snaps.distances])
    matrix, _ = build_adjacency_matrix(
        np.concatenate([from_nodes, to_nodes]),
        np.concatenate([to_nodes, from_nodes]),
        np.tile(metres, 2),
        len(node_positions),
    )
    return StopGraph(len(points), matrix, KDTree(node_positions))
