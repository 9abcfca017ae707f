"""Estimates the stop times that the source leaves blank."""

from collections.abc import Sequence

import numpy as np

from dimgo.geometry import compute_haversine_m
from dimgo.timetable.network import Stop

# Serving a stop takes as long as covering this distance.
STOP_PENALTY_M = 1200
MIN_HOP_SECONDS = 20


def interpolate_offsets(stops: Sequence[Stop], seconds: Sequence[int | None]) -> list[int]:
    """Return each stop's seconds after the first, given `seconds` of at least the terminals.

    The time between two timed stops is split in proportion to each hop's straight-line length
    plus STOP_PENALTY_M.
    """
    lats, lons = np.array([(stop.lat, stop.lon) for stop in stops]).T
    hop_weights = compute_haversine_m(lats[:-1], lons[:-1], lats[1:], lons[1:]) + STOP_PENALTY_M
    progress = np.concatenate([[0], np.cumsum(hop_weights)])
    times = np.array(seconds, dtype=float)
    is_timed = ~np.isnan(times)
    estimates = np.rint(np.interp(progress, progress[is_timed], times[is_timed]))
    hop_seconds = np.maximum(np.diff(estimates), MIN_HOP_SECONDS).astype(int)
    return [0, *np.cumsum(hop_seconds).tolist()]
