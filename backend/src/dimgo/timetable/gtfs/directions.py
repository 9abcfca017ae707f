"""Gives each variant the direction of the main pattern that it follows.

A variant's own bound is no guide: a one-way special departure is bound 1 whichever way it runs.
"""

from collections.abc import Mapping, Sequence
from itertools import pairwise

import numpy as np

from dimgo.geometry import FloatArray, project_to_metres
from dimgo.timetable.gtfs.source_routes import SourceRoute
from dimgo.timetable.network import Pattern, Stop

# The share of a variant's hops that its overlap must reach to decide the direction. Opposite
# patterns use opposite kerbs, so the few stops that they share are on one-way loops, in one order.
MIN_OVERLAP_SHARE = 0.5


def assign_directions(variants: Sequence[SourceRoute], stops: Mapping[str, Stop]) -> None:
    """Set `direction` on the patterns of `variants`, of which the first is the main one."""
    main = variants[0]
    for direction, pattern in enumerate(main.patterns, start=1):
        pattern.direction = direction
    for variant in variants[1:]:
        is_reversed = not main.is_circular and _is_reversed(variant, main, stops)
        for pattern, direction in zip(
            variant.patterns, (2, 1) if is_reversed else (1, 2), strict=False
        ):
            pattern.direction = 1 if main.is_circular else direction


def _is_reversed(variant: SourceRoute, main: SourceRoute, stops: Mapping[str, Stop]) -> bool:
    """Whether the first pattern of `variant` runs against the first pattern of `main`."""
    overlap = sum(
        (1 if index == main_index else -1) * _measure_overlap(pattern, main_pattern)
        for index, pattern in enumerate(variant.patterns)
        for main_index, main_pattern in enumerate(main.patterns)
    )
    hop_count = sum(len(pattern.stop_ids) - 1 for pattern in variant.patterns)
    if abs(overlap) >= MIN_OVERLAP_SHARE * hop_count and not variant.is_circular:
        return overlap < 0
    headings = [_compute_heading(route.patterns[0], stops) for route in (variant, main)]
    return bool(np.dot(*headings) < 0)


def _measure_overlap(pattern: Pattern, reference: Pattern) -> int:
    """Count successive shared stops in the order of `reference`, less those in reverse order."""
    positions = {stop_id: position for position, stop_id in enumerate(reference.stop_ids)}
    shared = [positions[stop_id] for stop_id in pattern.stop_ids if stop_id in positions]
    return sum((second > first) - (second < first) for first, second in pairwise(shared))


def _compute_heading(pattern: Pattern, stops: Mapping[str, Stop]) -> FloatArray:
    """Return the vector from the first stop to the stop furthest from it."""
    pattern_stops = [stops[stop_id] for stop_id in pattern.stop_ids]
    points = project_to_metres([s.lat for s in pattern_stops], [s.lon for s in pattern_stops])
    vectors = points - points[0]
    return np.asarray(vectors[np.argmax(np.linalg.norm(vectors, axis=1))])
