"""The feed arrays of hop shapes. Patterns that take one road between two stops share a shape."""

from collections import defaultdict
from itertools import pairwise

import numpy as np
import shapely
from numpy.typing import NDArray

from dimgo.geometry import FloatArray
from dimgo.timetable.feed.encoding import (
    INT16,
    UINT32,
    FeedArrays,
    compute_starts,
    scale_coordinates,
)
from dimgo.timetable.feed.ordering import OrderedNetwork
from dimgo.timetable.network import Stop

# In coordinate units, which are 1.0 to 1.1 m.
SIMPLIFICATION_TOLERANCE = 4.5
SHARING_TOLERANCE = 8
STRAIGHT_SHAPE_INDEX = 0


class _ShapeTable:
    def __init__(self) -> None:
        self.deltas: list[NDArray[np.int64]] = [np.empty((0, 2), dtype=np.int64)]
        self._lines_by_stop_pair: dict[tuple[str, str], dict[int, shapely.LineString]] = (
            defaultdict(dict)
        )

    def add_hop(self, start: Stop, end: Stop, hop_shape: FloatArray) -> int:
        """Return the index of a shape from `start` to `end` that follows `hop_shape`."""
        if len(hop_shape) == 0:
            return STRAIGHT_SHAPE_INDEX
        points = np.vstack([(start.lat, start.lon), hop_shape, (end.lat, end.lon)])
        line = shapely.linestrings(scale_coordinates(points))
        known_lines = self._lines_by_stop_pair[start.id, end.id]
        for index, known_line in known_lines.items():
            if shapely.hausdorff_distance(line, known_line) <= SHARING_TOLERANCE:
                return index
        line = shapely.simplify(line, SIMPLIFICATION_TOLERANCE, preserve_topology=False)
        deltas = np.diff(shapely.get_coordinates(line)[:-1].astype(np.int64), axis=0)
        if len(deltas) == 0:
            return STRAIGHT_SHAPE_INDEX
        known_lines[len(self.deltas)] = line
        self.deltas.append(deltas)
        return len(self.deltas) - 1


def build_shape_arrays(ordered: OrderedNetwork) -> FeedArrays:
    table, shape_indexes = _ShapeTable(), []
    for pattern in ordered.patterns:
        stops = [ordered.network.stops[stop_id] for stop_id in pattern.stop_ids]
        if pattern.hop_shapes is None:
            shape_indexes += [STRAIGHT_SHAPE_INDEX] * len(stops)
            continue
        for (start, end), hop_shape in zip(pairwise(stops), pattern.hop_shapes, strict=True):
            shape_indexes.append(table.add_hop(start, end, hop_shape))
        shape_indexes.append(STRAIGHT_SHAPE_INDEX)
    lat_deltas, lon_deltas = np.concatenate(table.deltas).T
    return {
        "patternStopShapes": (UINT32, shape_indexes),
        "shapeStarts": (UINT32, compute_starts(table.deltas)),
        "shapeLatDeltas": (INT16, lat_deltas),
        "shapeLonDeltas": (INT16, lon_deltas),
    }
