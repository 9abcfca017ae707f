"""The feed arrays of stops, patterns and departures."""

import numpy as np

from dimgo.timetable.feed.encoding import (
    INT32,
    UINT8,
    UINT16,
    UINT32,
    FeedArrays,
    compute_owner_starts,
    compute_starts,
    scale_coordinates,
)
from dimgo.timetable.feed.ordering import OrderedNetwork
from dimgo.timetable.network import Pattern

BOARDING_FLAG, ALIGHTING_FLAG = 1, 2


def build_stop_arrays(ordered: OrderedNetwork) -> FeedArrays:
    stops = ordered.stops
    return {
        "stopLats": (INT32, scale_coordinates([stop.lat for stop in stops])),
        "stopLons": (INT32, scale_coordinates([stop.lon for stop in stops])),
        "stopPlatformSeconds": (UINT16, [stop.platform_seconds for stop in stops]),
        "stopInterchangeSeconds": (UINT16, [stop.interchange_seconds for stop in stops]),
    }


def build_pattern_arrays(ordered: OrderedNetwork) -> FeedArrays:
    patterns = ordered.patterns
    starts = compute_starts(pattern.stop_ids for pattern in patterns)
    stop_indexes = np.array([ordered.stop_indexes[id] for p in patterns for id in p.stop_ids])
    visits = np.argsort(stop_indexes, kind="stable")
    visit_patterns = np.searchsorted(starts, visits, side="right") - 1
    return {
        "patternStopStarts": (UINT32, starts),
        "patternStops": (UINT16, stop_indexes),
        "patternStopOffsets": (UINT16, [offset for p in patterns for offset in p.offset_seconds]),
        "patternStopFlags": (UINT8, [flags for p in patterns for flags in _list_flags(p)]),
        "stopVisitStarts": (UINT32, compute_owner_starts(stop_indexes[visits], len(ordered.stops))),
        "stopVisitPatterns": (UINT16, visit_patterns),
        "stopVisitPositions": (UINT16, visits - starts[visit_patterns]),
    }


def build_window_arrays(ordered: OrderedNetwork) -> FeedArrays:
    windows = [window for pattern in ordered.patterns for window in pattern.windows]
    return {
        "patternWindowStarts": (UINT32, compute_starts(p.windows for p in ordered.patterns)),
        "windowDayMasks": (UINT8, [window.day_mask for window in windows]),
        "windowFirstSeconds": (UINT32, [window.first_seconds for window in windows]),
        "windowHeadways": (UINT16, [window.headway_seconds for window in windows]),
        "windowDepartureCounts": (UINT16, [window.departure_count for window in windows]),
    }


def _list_flags(pattern: Pattern) -> list[int]:
    flags = [
        BOARDING_FLAG * can_board | ALIGHTING_FLAG * can_alight
        for can_board, can_alight in zip(pattern.can_board, pattern.can_alight, strict=True)
    ]
    flags[0] &= ~ALIGHTING_FLAG
    flags[-1] &= ~BOARDING_FLAG
    return flags
