"""Finds the cheapest path between two sets of snaps."""

from collections.abc import Iterator
from itertools import pairwise
from typing import NamedTuple

import numpy as np
from scipy.sparse import csr_array
from scipy.sparse.csgraph import dijkstra

from dimgo.directions.edges import IntArray
from dimgo.directions.mode_graph import (
    RESTRICTED_PENALTY,
    WALKING_METRES_PER_MINUTE,
    ModeGraph,
)
from dimgo.directions.snapping import Snaps

# A straight line to a street may pass through a wall, so it is no substitute for a mapped way.
SNAP_COST_PER_METRE = RESTRICTED_PENALTY / WALKING_METRES_PER_MINUTE
# A search widens in these multiples of the expected cost until its result is optimal.
SEARCH_LIMIT_FACTORS = (1, 1.6, 3, np.inf)


class EdgeSection(NamedTuple):
    """A traversal of an edge between two offsets from its start, in either direction."""

    edge_index: int
    from_offset: float
    to_offset: float


class Link(NamedTuple):
    """Connects a requested point to `node` through a snap and a part of its edge."""

    cost: float
    node: int
    section: EdgeSection


def find_cheapest_path(
    graph: ModeGraph, origin: Snaps, destination: Snaps, expected_cost: float
) -> list[EdgeSection]:
    """All snaps must be in one component. A good `expected_cost` only shortens the search."""
    # Sorted so that the dictionary keeps the cheapest link of each node.
    origin_links = sorted(list_links(graph, origin, is_origin=True), reverse=True)
    departures = {link.node: link for link in origin_links}
    arrivals = list(list_links(graph, destination, is_origin=False))
    matrix = append_source_node(graph.matrix, departures)
    source_node = graph.matrix.shape[0]

    min_departure_cost, min_arrival_cost = min(departures.values()).cost, min(arrivals).cost
    for factor in SEARCH_LIMIT_FACTORS:
        limit = min_departure_cost + expected_cost * factor
        costs, predecessors = dijkstra(
            matrix, indices=source_node, limit=limit, return_predecessors=True
        )
        cost, arrival = min((costs[link.node] + link.cost, link) for link in arrivals)
        # No path through a node beyond the limit can be cheaper than this.
        if cost <= limit + min_arrival_cost:
            break

    nodes = trace_nodes(predecessors, source_node, arrival.node)
    sections = [traverse_edge(graph, *node_pair) for node_pair in pairwise(nodes)]
    path = [departures[nodes[0]].section, *sections, arrival.section]
    return min([(cost, path), *list_single_edge_paths(graph, origin, destination)])[1]


def list_links(graph: ModeGraph, snaps: Snaps, *, is_origin: bool) -> Iterator[Link]:
    edges, lengths = graph.streets.edges, graph.streets.lengths
    for edge, distance, offset in zip(
        snaps.edge_indexes, snaps.distances, snaps.offsets, strict=True
    ):
        for node, node_offset in (
            (edges.from_nodes[edge], 0),
            (edges.to_nodes[edge], lengths[edge]),
        ):
            offsets = (offset, node_offset) if is_origin else (node_offset, offset)
            section = EdgeSection(edge, *offsets)
            cost = distance * SNAP_COST_PER_METRE + compute_section_cost(graph, section)
            if np.isfinite(cost):
                yield Link(cost, int(node), section)


def list_single_edge_paths(
    graph: ModeGraph, origin: Snaps, destination: Snaps
) -> Iterator[tuple[float, list[EdgeSection]]]:
    for start, end in np.argwhere(origin.edge_indexes[:, None] == destination.edge_indexes):
        section = EdgeSection(
            origin.edge_indexes[start], origin.offsets[start], destination.offsets[end]
        )
        snap_cost = (origin.distances[start] + destination.distances[end]) * SNAP_COST_PER_METRE
        yield snap_cost + compute_section_cost(graph, section), [section]


def compute_section_cost(graph: ModeGraph, section: EdgeSection) -> float:
    """Return infinity for a section against a one-way street."""
    metres = section.to_offset - section.from_offset
    is_allowed = graph.allows_forward if metres > 0 else graph.allows_backward
    if not is_allowed[section.edge_index] and not np.isclose(metres, 0, atol=1e-3):
        return np.inf
    return float(abs(metres) * graph.costs_per_metre[section.edge_index])


def append_source_node(matrix: csr_array, links: dict[int, Link]) -> csr_array:
    """Return a copy of `matrix` with one more node, which has an arc for each of `links`."""
    costs = np.append(matrix.data, [link.cost for link in links.values()])
    to_nodes = np.append(matrix.indices, np.array(list(links), dtype=np.int32))
    row_starts = np.append(matrix.indptr, np.int32(len(costs)))
    return csr_array((costs, to_nodes, row_starts), shape=(matrix.shape[0] + 1,) * 2)


def trace_nodes(predecessors: IntArray, source_node: int, last_node: int) -> list[int]:
    """Return the nodes of the path to `last_node`, without `source_node`."""
    nodes = [last_node]
    while predecessors[nodes[-1]] != source_node:
        nodes.append(int(predecessors[nodes[-1]]))
    return nodes[::-1]


def traverse_edge(graph: ModeGraph, from_node: int, to_node: int) -> EdgeSection:
    edge = graph.get_edge(from_node, to_node)
    length = graph.streets.lengths[edge]
    is_forward = graph.streets.edges.from_nodes[edge] == from_node
    return EdgeSection(edge, 0, length) if is_forward else EdgeSection(edge, length, 0)
