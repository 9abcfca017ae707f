"""The feed arrays of fares."""

from itertools import combinations

from dimgo.timetable.feed.encoding import UINT16, UINT32, FeedArrays, compute_starts
from dimgo.timetable.feed.ordering import OrderedNetwork
from dimgo.timetable.network import Pattern

UNKNOWN_FARE = 65_535
CENTS_PER_FARE_UNIT = 10


def build_fare_arrays(ordered: OrderedNetwork) -> FeedArrays:
    tables = [_list_pattern_fares(pattern) for pattern in ordered.patterns]
    through_fares = sorted(
        (ordered.stop_indexes[entry_id] << 16 | ordered.stop_indexes[exit_id], _encode_fare(cents))
        for (entry_id, exit_id), cents in ordered.network.through_fare_cents.items()
    )
    return {
        "patternFareStarts": (UINT32, compute_starts(tables)),
        "fares": (UINT16, [fare for table in tables for fare in table]),
        "throughFareKeys": (UINT32, [key for key, _ in through_fares]),
        "throughFares": (UINT16, [fare for _, fare in through_fares]),
    }


def _list_pattern_fares(pattern: Pattern) -> list[int]:
    """Return the upper triangle of the pattern's fare table, row by row."""
    if not pattern.fare_cents:
        return []
    seq_pairs = combinations(range(1, len(pattern.stop_ids) + 1), 2)
    return [_encode_fare(pattern.fare_cents.get(seq_pair)) for seq_pair in seq_pairs]


def _encode_fare(cents: int | None) -> int:
    return UNKNOWN_FARE if cents is None else round(cents / CENTS_PER_FARE_UNIT)
