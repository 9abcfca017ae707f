"""The directed, weighted graph of one travel mode. Costs are minutes times a penalty."""

from typing import Literal

import numpy as np
from scipy.sparse import csr_array
from scipy.sparse.csgraph import connected_components

from dimgo.directions.access import WayFlag
from dimgo.directions.edges import IntArray
from dimgo.directions.street_map import StreetMap
from dimgo.geometry import FloatArray

TravelMode = Literal["walk", "cycle"]

WALKING_METRES_PER_MINUTE = 80
CYCLING_METRES_PER_MINUTE = 250
RESTRICTED_PENALTY = 10
# Favours pavements and cycle tracks over the carriageway beside them.
MAJOR_ROAD_PENALTY = 1.2
# A smaller component is a mapping fragment, such as a courtyard that is joined to no street.
MIN_COMPONENT_LENGTH_M = 500
NO_COMPONENT = -1


class ModeGraph:
    def __init__(self, streets: StreetMap, mode: TravelMode) -> None:
        edges = streets.edges
        self.streets = streets
        self.mode = mode
        if mode == "walk":
            forward = backward = WayFlag.WALK
            restricted = WayFlag.WALK_RESTRICTED
            is_on_foot = np.ones(len(edges.flags), dtype=bool)
        else:
            forward, backward = WayFlag.CYCLE_FORWARD, WayFlag.CYCLE_BACKWARD
            restricted = WayFlag.CYCLE_RESTRICTED
            is_on_foot = edges.has_flag(WayFlag.PUSH_BICYCLE)

        # These arrays are indexed by edge.
        self.allows_forward = edges.has_flag(forward)
        self.allows_backward = edges.has_flag(backward)
        self.speeds = np.where(is_on_foot, WALKING_METRES_PER_MINUTE, CYCLING_METRES_PER_MINUTE)
        self.costs_per_metre: FloatArray = (
            np.where(edges.has_flag(restricted), RESTRICTED_PENALTY, 1)
            * np.where(edges.has_flag(WayFlag.MAJOR_ROAD), MAJOR_ROAD_PENALTY, 1)
            / self.speeds
        )

        forward_edges = np.flatnonzero(self.allows_forward)
        backward_edges = np.flatnonzero(self.allows_backward)
        arc_edges = np.concatenate([forward_edges, backward_edges])
        self.matrix, kept_arcs = build_adjacency_matrix(
            np.concatenate([edges.from_nodes[forward_edges], edges.to_nodes[backward_edges]]),
            np.concatenate([edges.to_nodes[forward_edges], edges.from_nodes[backward_edges]]),
            (streets.lengths * self.costs_per_metre)[arc_edges],
            edges.node_count,
        )
        # The edge of each stored element of `matrix`.
        self.arc_edges = arc_edges[kept_arcs]
        self.components = self.label_components()

    def label_components(self) -> IntArray:
        """Return each edge's strongly connected component, or NO_COMPONENT."""
        edges = self.streets.edges
        _, node_labels = connected_components(self.matrix, connection="strong")
        labels = node_labels[edges.from_nodes]
        is_open = self.allows_forward | self.allows_backward
        is_member = is_open & (labels == node_labels[edges.to_nodes])
        component_lengths = np.bincount(labels, weights=self.streets.lengths * is_member)
        is_large = component_lengths[labels] >= MIN_COMPONENT_LENGTH_M
        return np.where(is_member & is_large, labels, NO_COMPONENT)

    def get_edge(self, from_node: int, to_node: int) -> int:
        start, end = self.matrix.indptr[from_node : from_node + 2]
        return int(self.arc_edges[start + self.matrix.indices[start:end].searchsorted(to_node)])


def build_adjacency_matrix(
    from_nodes: IntArray, to_nodes: IntArray, costs: FloatArray, node_count: int
) -> tuple[csr_array, IntArray]:
    """Return the matrix, and the arc of each stored element: the cheapest of its parallel arcs."""
    node_pairs = from_nodes * node_count + to_nodes
    order = np.lexsort((costs, node_pairs))
    kept_arcs = order[np.diff(node_pairs[order], prepend=-1) != 0]
    row_starts = from_nodes[kept_arcs].searchsorted(np.arange(node_count + 1))
    # SciPy's searches take 32-bit indexes.
    matrix = csr_array(
        (costs[kept_arcs], to_nodes[kept_arcs].astype(np.int32), row_starts.astype(np.int32)),
        shape=(node_count, node_count),
    )
    return matrix, kept_arcs
