"""The points at which a walk to or from a stop ends."""

from collections.abc import Sequence
from typing import NamedTuple

import numpy as np

from dimgo.directions.edges import IntArray
from dimgo.directions.projection import Projection
from dimgo.geometry import FloatArray
from dimgo.timetable.network import Entrance, Stop


class StopPoints(NamedTuple):
    stop_indexes: IntArray
    # (east, north) rows.
    positions: FloatArray


def list_stop_points(stops: Sequence[Stop], projection: Projection) -> StopPoints:
    """Return each stop's entrances, or its own position where it has none."""
    rows = np.array(
        [
            (stop_index, point.lat, point.lon)
            for stop_index, stop in enumerate(stops)
            for point in stop.entrances or [Entrance("", stop.lat, stop.lon)]
        ]
    ).reshape(-1, 3)
    return StopPoints(rows[:, 0].astype(np.int64), projection.project_lat_lons(rows[:, 1:]))
