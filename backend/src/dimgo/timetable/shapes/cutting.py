"""Cuts a route line into the hops between a pattern's stops."""

from operator import attrgetter
from typing import NamedTuple

import numpy as np
import shapely
from numpy.typing import NDArray

from dimgo.geometry import FloatArray

TOLERANCE_M = 5
# A stop further than this from the line is not on it, and its two hops are straight.
MAX_STOP_DISTANCE_M = 120
# A line that misses more of the stops than this belongs to another routing.
MAX_MISSED_STOP_SHARE = 0.3
# A stop this near the line is at the roadside, and the line is drawn through it without a spur.
ROADSIDE_DISTANCE_M = 25


class _Projection(NamedTuple):
    """For each stop: its segment of the line, its nearest point there, and the distance."""

    line: FloatArray
    segments: NDArray[np.intp]
    points: FloatArray
    distances: FloatArray

    @property
    def mean_distance_m(self) -> float:
        return float(np.minimum(self.distances, MAX_STOP_DISTANCE_M).mean())


def cut_line(line: FloatArray, stops: FloatArray) -> list[FloatArray | None] | None:
    """Return the points between each two consecutive `stops`, all in metres.

    A hop is None when one of its stops is off the line. The result is None when the line does not
    follow the stops in either direction.
    """
    line = _simplify_line(line, tolerance_m=1)
    projection = _project_in_order(line, stops)
    if projection.mean_distance_m > ROADSIDE_DISTANCE_M:
        reversed_projection = _project_in_order(line[::-1], stops)
        projection = min(projection, reversed_projection, key=attrgetter("mean_distance_m"))
    is_missed = projection.distances > MAX_STOP_DISTANCE_M
    if is_missed.mean() > MAX_MISSED_STOP_SHARE:
        return None
    return [
        None if is_missed[hop] or is_missed[hop + 1] else _cut_hop(projection, hop)
        for hop in range(len(stops) - 1)
    ]


def _simplify_line(points: FloatArray, tolerance_m: float) -> FloatArray:
    line = shapely.simplify(shapely.linestrings(points), tolerance_m, preserve_topology=False)
    simplified: FloatArray = shapely.get_coordinates(line)
    return simplified if len(simplified) >= 2 else points[[0, -1]]


def _project_in_order(line: FloatArray, stops: FloatArray) -> _Projection:
    """Project `stops` in sequence, so that a road which the line uses twice is told apart."""
    starts, vectors = line[:-1], np.diff(line, axis=0)
    offsets = stops[:, np.newaxis] - starts
    squared_lengths = np.maximum((vectors**2).sum(axis=1), 1e-9)
    fractions = np.clip((offsets * vectors).sum(axis=2) / squared_lengths, 0, 1)
    distances = np.linalg.norm(offsets - fractions[..., np.newaxis] * vectors, axis=2)
    segments = _choose_segments(np.minimum(distances, 2 * MAX_STOP_DISTANCE_M))
    rows = np.arange(len(stops))
    points = starts[segments] + fractions[rows, segments, np.newaxis] * vectors[segments]
    return _Projection(line, segments, points, distances[rows, segments])


def _choose_segments(costs: FloatArray) -> NDArray[np.intp]:
    """Return the non-decreasing column for each row of `costs` that has the lowest total."""
    totals = costs.copy()
    for row in range(1, len(totals)):
        totals[row] += np.minimum.accumulate(totals[row - 1])
    segments = np.empty(len(totals), dtype=np.intp)
    last_segment = totals.shape[1] - 1
    for row in reversed(range(len(totals))):
        last_segment = segments[row] = int(np.argmin(totals[row, : last_segment + 1]))
    return segments


def _cut_hop(projection: _Projection, hop: int) -> FloatArray:
    line, segments, points, distances = projection
    vertices = line[segments[hop] + 1 : segments[hop + 1] + 1]
    section = _simplify_line(np.vstack([points[hop], vertices, points[hop + 1]]), TOLERANCE_M)
    start = 1 if distances[hop] <= ROADSIDE_DISTANCE_M else 0
    end = -1 if distances[hop + 1] <= ROADSIDE_DISTANCE_M else None
    return section[start:end]
