"""Shapes of rail, tram and ferry patterns, which the Transport Department does not publish."""

from collections.abc import Sequence
from itertools import pairwise
from typing import NamedTuple

import numpy as np
import shapely
import structlog

from dimgo.geometry import HONG_KONG_BOUNDS, FloatArray
from dimgo.sources.files import SourceFiles
from dimgo.sources.osm import OsmFeature, read_osm_features
from dimgo.timetable.network import Network, Pattern, Route, Stop
from dimgo.timetable.track_graph import TraceLimits, TrackGraph

logger = structlog.get_logger()


class TrackKind(NamedTuple):
    tag_key: str
    tag_values: tuple[str, ...]
    limits: TraceLimits


HEAVY_RAIL = TrackKind("railway", ("rail", "subway"), TraceLimits(250, max_detour_ratio=2))
LIGHT_RAIL = TrackKind("railway", ("light_rail",), TraceLimits(100, max_detour_ratio=3))
TRAMWAY = TrackKind("railway", ("tram", "funicular"), TraceLimits(100, max_detour_ratio=3))
FERRY_LANE = TrackKind("route", ("ferry",), TraceLimits(400, max_detour_ratio=3))


def trace_osm_shapes(network: Network, files: SourceFiles) -> None:
    """Fill `hop_shapes` of the rail, tram and ferry patterns that have none.

    A hop follows the shortest path along OpenStreetMap's ways. It is a straight line where a stop
    is far from any way, or the path is implausibly long.
    """
    patterns_by_kind: dict[TrackKind, list[Pattern]] = {}
    for route in network.routes:
        if kind := _get_track_kind(route):
            patterns = [pattern for pattern in route.patterns if pattern.hop_shapes is None]
            patterns_by_kind.setdefault(kind, []).extend(patterns)
    features = read_osm_features(files.osm_extract, "lines", ["railway", "route=ferry"])
    for kind, patterns in patterns_by_kind.items():
        ways = _select_ways(features, kind)
        if ways and patterns:
            _trace_patterns(patterns, network.stops, ways, kind)


def _get_track_kind(route: Route) -> TrackKind | None:
    if route.mode == "rail":
        return LIGHT_RAIL if route.fare_network == "lightRail" else HEAVY_RAIL
    return {"tram": TRAMWAY, "ferry": FERRY_LANE}.get(route.mode)


def _select_ways(features: Sequence[OsmFeature], kind: TrackKind) -> list[shapely.Geometry]:
    """Return the ways of `kind` without depot tracks, cut where they leave Hong Kong."""
    ways = (
        shapely.clip_by_rect(feature.geometry, *HONG_KONG_BOUNDS)
        for feature in features
        if feature.tags.get(kind.tag_key) in kind.tag_values
        and feature.tags.get("service") != "yard"
    )
    return [way for way in ways if not way.is_empty]


def _trace_patterns(
    patterns: Sequence[Pattern],
    stops: dict[str, Stop],
    ways: Sequence[shapely.Geometry],
    kind: TrackKind,
) -> None:
    hops = sorted({hop for pattern in patterns for hop in pairwise(pattern.stop_ids)})
    stop_ids = sorted({stop_id for hop in hops for stop_id in hop})
    graph = TrackGraph(ways, [stops[stop_id] for stop_id in stop_ids], kind.limits)
    shapes: dict[tuple[str, str], FloatArray] = {}
    straight_hop_count = 0
    for hop in hops:
        start, end = ((stops[stop_id].lat, stops[stop_id].lon) for stop_id in hop)
        points = graph.trace_hop(*hop)
        straight_hop_count += points is None
        shapes[hop] = np.vstack([start, end] if points is None else [start, points, end])
    for pattern in patterns:
        pattern.hop_shapes = [shapes[hop] for hop in pairwise(pattern.stop_ids)]
    logger.info(
        "osm_shapes_traced",
        ways="|".join(kind.tag_values),
        hop_count=len(hops),
        straight_hop_count=straight_hop_count,
    )
