"""Computes the walks between nearby stops along the streets."""

from collections.abc import Iterator, Sequence
from typing import NamedTuple

import numpy as np
import polars as pl
from scipy.sparse.csgraph import dijkstra
from scipy.spatial import KDTree
from sqlmodel import Session

from dimgo.directions.edges import BoolArray, IntArray
from dimgo.directions.mode_graph import ModeGraph
from dimgo.directions.stop_graph import StopGraph, build_stop_graph
from dimgo.directions.stop_points import list_stop_points
from dimgo.directions.street_map import StreetMap, load_street_map
from dimgo.geometry import FloatArray
from dimgo.timetable.network import Stop
from dimgo.timetable.rail.links import LINKED_STATION_METRES

MAX_TRANSFER_M = 400
# Between piers and MTR stations, and from a pier that no bus or train would otherwise reach.
MAX_LONG_TRANSFER_M = 800
# OpenStreetMap lacks many crossings and most indoor termini. A walk on land is therefore taken
# to be at most this multiple of its straight line, which connects all stops within 100 m.
MAX_DETOUR_FACTOR = 4
# Searches run on the subgraph around a square of this size, since each returns a dense row.
TILE_SIZE_M = 1000


class Transfers(NamedTuple):
    """Walks in both directions, ordered by `from_indexes` and then `to_indexes`."""

    from_indexes: IntArray
    to_indexes: IntArray
    metres: IntArray


class PointWalks(NamedTuple):
    from_points: IntArray
    to_points: IntArray
    metres: FloatArray


def compute_transfers(session: Session, stops: Sequence[Stop]) -> Transfers:
    """Return the walks between `stops`. The indexes are positions in `stops`."""
    streets = load_street_map(session)
    points = list_stop_points(stops, streets.projection)
    graph = build_stop_graph(ModeGraph(streets, "walk"), points.positions)
    all_points = np.arange(len(points.positions))
    walks = [
        find_direct_walks(streets, points.positions),
        *find_street_walks(graph, all_points, MAX_TRANSFER_M),
    ]
    walks += find_long_walks(graph, [stops[index] for index in points.stop_indexes], walks)

    pairs = group_by_stop_pair(concatenate_walks(walks), points.stop_indexes)
    pairs = pl.concat([pairs, list_station_links(stops)]).group_by("low", "high").max()
    reversed_pairs = pairs.select(low="high", high="low", metres="metres")
    rows = pl.concat([pairs, reversed_pairs]).sort("low", "high")
    return Transfers(*(column.to_numpy() for column in rows))


def concatenate_walks(walks: list[PointWalks]) -> PointWalks:
    return PointWalks(*(np.concatenate(arrays) for arrays in zip(*walks, strict=True)))


def find_long_walks(
    graph: StopGraph, point_stops: list[Stop], short_walks: list[PointWalks]
) -> list[PointWalks]:
    is_ferry_point = np.array([stop.mode == "ferry" for stop in point_stops])
    is_hub_point = is_ferry_point | [stop.id.startswith("MTR-") for stop in point_stops]
    isolated_piers = find_isolated_piers(concatenate_walks(short_walks), is_ferry_point)
    long_walks = []
    for walks in find_street_walks(graph, np.flatnonzero(is_hub_point), MAX_LONG_TRANSFER_M):
        is_kept = is_hub_point[walks.to_points] | np.isin(walks.from_points, isolated_piers)
        long_walks.append(PointWalks._make(array[is_kept] for array in walks))
    return long_walks


def find_isolated_piers(walks: PointWalks, is_ferry_point: BoolArray) -> IntArray:
    """Return the ferry points that have no walk to a stop of another mode."""
    is_mixed = is_ferry_point[walks.from_points] != is_ferry_point[walks.to_points]
    connected_points = np.union1d(walks.from_points[is_mixed], walks.to_points[is_mixed])
    return np.setdiff1d(np.flatnonzero(is_ferry_point), connected_points)


def group_by_stop_pair(walks: PointWalks, stop_indexes: IntArray) -> pl.DataFrame:
    """Return the shortest walk of each pair of stops, as the columns low, high and metres."""
    from_stops, to_stops = stop_indexes[walks.from_points], stop_indexes[walks.to_points]
    columns = {
        "low": np.minimum(from_stops, to_stops),
        "high": np.maximum(from_stops, to_stops),
        "metres": np.round(walks.metres).astype(np.int64),
    }
    return pl.DataFrame(columns).filter(from_stops != to_stops).group_by("low", "high").min()


def find_street_walks(graph: StopGraph, points: IntArray, limit_m: float) -> Iterator[PointWalks]:
    """Yield the walks of at most `limit_m` from `points` to every stop point."""
    point_tiles = graph.node_tree.data[points] // TILE_SIZE_M
    for tile in np.unique(point_tiles, axis=0):
        sources = points[(point_tiles == tile).all(axis=1)]
        tile_centre, reach_m = (tile + 0.5) * TILE_SIZE_M, TILE_SIZE_M / 2 + limit_m
        nodes = np.sort(graph.node_tree.query_ball_point(tile_centre, reach_m, p=np.inf))
        subgraph = graph.matrix[nodes][:, nodes]
        metres = dijkstra(subgraph, indices=nodes.searchsorted(sources), limit=limit_m)
        rows, columns = np.nonzero(np.isfinite(metres[:, nodes < graph.point_count]))
        yield PointWalks(sources[rows], nodes[columns], metres[rows, columns])


def find_direct_walks(streets: StreetMap, positions: FloatArray) -> PointWalks:
    pairs = KDTree(positions).query_pairs(MAX_TRANSFER_M / MAX_DETOUR_FACTOR, output_type="ndarray")
    starts, ends = positions[pairs[:, 0]], positions[pairs[:, 1]]
    is_on_land = ~streets.is_water_between(starts, ends) & ~streets.is_water_between(ends, starts)
    metres = np.linalg.norm(starts - ends, axis=1) * MAX_DETOUR_FACTOR
    return PointWalks(pairs[is_on_land, 0], pairs[is_on_land, 1], metres[is_on_land])


def list_station_links(stops: Sequence[Stop]) -> pl.DataFrame:
    """Return the indoor links between stations, which are longer than their exits are apart."""
    stop_indexes = {stop.id: index for index, stop in enumerate(stops)}
    rows = [
        (*sorted(stop_indexes[stop_id] for stop_id in stop_ids), metres)
        for stop_ids, metres in LINKED_STATION_METRES.items()
        if stop_indexes.keys() >= set(stop_ids)
    ]
    return pl.DataFrame(rows, schema={"low": int, "high": int, "metres": int}, orient="row")
