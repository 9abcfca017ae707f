"""The street graph as arrays. An edge is the part of a way between two junctions."""

import io
from collections.abc import Sequence
from typing import NamedTuple, Self

import numpy as np
import shapely
from numpy.typing import NDArray

from dimgo.directions.access import WayFlag, classify_way
from dimgo.sources.osm import OsmFeature

IntArray = NDArray[np.int64]
BoolArray = NDArray[np.bool_]
GeometryArray = NDArray[np.object_]

# OpenStreetMap's own precision, so that two ways share a node when their coordinates are equal.
UNITS_PER_DEGREE = 10_000_000


class StreetEdges(NamedTuple):
    # (lon, lat) rows in UNITS_PER_DEGREE: the points of every edge, both ends included.
    points: NDArray[np.int32]
    # The remaining arrays are indexed by edge.
    point_counts: IntArray
    from_nodes: IntArray
    to_nodes: IntArray
    flags: IntArray

    @property
    def node_count(self) -> int:
        return int(max(self.from_nodes.max(), self.to_nodes.max())) + 1

    def has_flag(self, flag: WayFlag) -> BoolArray:
        return (self.flags & flag.value).astype(bool)

    def to_npz(self) -> bytes:
        buffer = io.BytesIO()
        np.savez_compressed(buffer, **self._asdict())
        return buffer.getvalue()

    @classmethod
    def from_npz(cls, data: bytes) -> Self:
        return cls(**np.load(io.BytesIO(data)))


def select_usable_ways(features: Sequence[OsmFeature]) -> tuple[GeometryArray, IntArray]:
    """Return the lines that can be walked or cycled, and their flags. An area gives its outline."""
    flags = np.array([classify_way(feature.tags) for feature in features], dtype=np.int64)
    geometries = np.array([feature.geometry for feature in features], dtype=object)[flags != 0]
    is_area = shapely.get_dimensions(geometries) == 2
    geometries[is_area] = shapely.boundary(geometries[is_area])
    lines, feature_indexes = shapely.get_parts(geometries, return_index=True)
    return lines, flags[flags != 0][feature_indexes]


def merge_consecutive_ways(ways: GeometryArray, flags: IntArray) -> tuple[GeometryArray, IntArray]:
    """Join ways of equal flags end to end, which removes the node between them."""
    distinct_flags = np.unique(flags)
    groups = [
        shapely.line_merge(
            shapely.multilinestrings(ways[flags == value]), directed=is_one_way(WayFlag(value))
        )
        for value in distinct_flags.tolist()
    ]
    merged_ways, group_indexes = shapely.get_parts(groups, return_index=True)
    return merged_ways, distinct_flags[group_indexes]


def is_one_way(flags: WayFlag) -> bool:
    return (WayFlag.CYCLE_FORWARD in flags) != (WayFlag.CYCLE_BACKWARD in flags)


def build_street_edges(ways: GeometryArray, flags: IntArray) -> StreetEdges:
    return split_ways_at_junctions(*merge_consecutive_ways(ways, flags))


def split_ways_at_junctions(ways: GeometryArray, flags: IntArray) -> StreetEdges:
    """Only junctions and way ends become nodes; the points between them become edge geometry."""
    degrees, way_indexes = shapely.get_coordinates(ways, return_index=True)
    points = np.round(degrees * UNITS_PER_DEGREE).astype(np.int32)
    point_keys = points.view(np.int64).ravel()
    _, key_indexes, use_counts = np.unique(point_keys, return_inverse=True, return_counts=True)
    is_first = np.diff(way_indexes, prepend=-1) != 0
    is_last = np.roll(is_first, -1)
    is_node = is_first | is_last | (use_counts[key_indexes] > 1)

    edge_starts = np.flatnonzero(is_node & ~is_last)
    edge_ends = np.flatnonzero(is_node & ~is_first)
    _, nodes = np.unique(point_keys[np.stack([edge_starts, edge_ends])], return_inverse=True)
    # A junction inside a way ends one edge and starts the next.
    copy_counts = np.where(is_node & ~is_first & ~is_last, 2, 1)
    return StreetEdges(
        points=np.repeat(points, copy_counts, axis=0),
        point_counts=edge_ends - edge_starts + 1,
        from_nodes=nodes[0],
        to_nodes=nodes[1],
        flags=flags[way_indexes[edge_starts]],
    )
