"""Pairs of MTR stations that are joined by an indoor passage and count as one interchange."""

from collections.abc import Collection
from itertools import permutations

# Walking distance between the two concourses, valid in both directions. With the platform time at
# each end, both interchanges take about seven minutes. The stations' nearest exits are closer
# together than this, so a walk measured along the streets is too short.
LINKED_STATION_METRES: dict[tuple[str, str], int] = {
    ("MTR-CEN", "MTR-HOK"): 160,
    ("MTR-TST", "MTR-ETS"): 240,
}


def build_link_fares(stop_ids: Collection[str]) -> dict[tuple[str, str], int]:
    """Return the through fare of 0 cents that marks each linked pair of `stop_ids` in the feed."""
    return {
        (entry_id, exit_id): 0
        for pair in LINKED_STATION_METRES
        for entry_id, exit_id in permutations(pair)
        if entry_id in stop_ids and exit_id in stop_ids
    }
