"""Matches the stops of each bus pattern to an operator's stop list.

The two sources share only the route number. Two stops can pair when they are near each other, and
the alignment is the order-preserving set of pairs with the highest score. Order rules out the
opposite direction: its stops are just across the road, but they come in reverse.
"""

from collections import Counter, defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import replace
from itertools import permutations
from typing import NamedTuple

import numpy as np

from dimgo.arrivals.operator_lists import Operator, OperatorRoute, OperatorStop
from dimgo.geometry import FloatArray, compute_haversine_m
from dimgo.timetable.network import Network, Pattern, Route, Stop

OPERATOR_BY_AGENCY: dict[str, Operator] = {
    "KMB": "KMB",
    "LWB": "KMB",
    "CTB": "CTB",
    "NLB": "NLB",
    "MTRB": "MTRB",
}

MAX_PAIR_DISTANCE_M = 150
# A list that covers less of the pattern describes another journey.
MIN_MATCHED_SHARE = 0.6
# Two ends of a line this near each other are one terminus.
TERMINUS_SIZE_M = 300
# Of two lists that both contain the pattern, the one with fewer other stops is its variant.
LIST_STOP_PENALTY = 0.01


class StopMatch(NamedTuple):
    pattern_id: str
    seq: int
    stop_id: str
    operator_route: OperatorRoute
    operator_stop: OperatorStop


def align_network(network: Network, operator_routes: Sequence[OperatorRoute]) -> list[StopMatch]:
    """Return at most one match per pattern stop and operator; a joint route has two operators."""
    lists = defaultdict(list)
    for operator_route in operator_routes:
        lists[operator_route.operator, operator_route.number.upper()].append(operator_route)

    matches = []
    for route in network.routes:
        number = route.short_name.upper()
        for operator in _get_operators(route):
            candidates = lists[operator, number]
            if operator == "KMB" and not candidates:
                # The Transport Department files MTR's East Rail feeder buses under KMB.
                candidates = lists["MTRB", number]
            for pattern in route.patterns:
                matches += _align_pattern(network, route, pattern, candidates)
    return matches


def compute_match_shares(network: Network, matches: Sequence[StopMatch]) -> dict[str, float]:
    """Return, per operator, the share of its pattern stops that matched one of its own lists."""
    matched_counts = Counter((match.pattern_id, match.operator_route.operator) for match in matches)
    matched_totals: Counter[str] = Counter()
    stop_totals: Counter[str] = Counter()
    for route in network.routes:
        for operator in _get_operators(route):
            for pattern in route.patterns:
                matched_totals[operator] += matched_counts[pattern.id, operator]
                stop_totals[operator] += len(pattern.stop_ids)
    return {operator: matched_totals[operator] / total for operator, total in stop_totals.items()}


def _get_operators(route: Route) -> list[Operator]:
    return sorted({OPERATOR_BY_AGENCY[id] for id in route.agency_ids if id in OPERATOR_BY_AGENCY})


def _align_pattern(
    network: Network, route: Route, pattern: Pattern, candidates: Sequence[OperatorRoute]
) -> list[StopMatch]:
    stops = [network.stops[stop_id] for stop_id in pattern.stop_ids]
    points = np.array([(stop.lat, stop.lon) for stop in stops])
    if route.is_circular or _is_same_terminus(stops[0], stops[-1]):
        candidates = [*candidates, *_join_directions(candidates)]
    else:
        candidates = [other for other in candidates if not _is_return_trip(stops, other)]
    if not candidates:
        return []

    best_route, best_scores = max(
        ((candidate, _score_prefixes(points, candidate)) for candidate in candidates),
        key=lambda scored: scored[1][-1, -1] - LIST_STOP_PENALTY * len(scored[0].stops),
    )
    pairs = _trace_pairs(best_scores)
    if len(pairs) < max(2, MIN_MATCHED_SHARE * len(stops)):
        return []
    return [
        StopMatch(pattern.id, index + 1, stops[index].id, best_route, best_route.stops[list_index])
        for index, list_index in pairs
    ]


def _is_same_terminus(first: Stop, second: Stop | OperatorStop) -> bool:
    return bool(
        compute_haversine_m(first.lat, first.lon, second.lat, second.lon) <= TERMINUS_SIZE_M
    )


def _is_return_trip(stops: Sequence[Stop], candidate: OperatorRoute) -> bool:
    """Order alone misses a route whose two directions run round the same one-way streets."""
    first, last = candidate.stops[0], candidate.stops[-1]
    return _is_same_terminus(stops[0], last) and _is_same_terminus(stops[-1], first)


def _join_directions(candidates: Sequence[OperatorRoute]) -> Iterator[OperatorRoute]:
    """Yield whole loops, which Citybus and MTR Bus publish as an outbound and an inbound half."""
    for first, second in permutations(candidates, 2):
        if first.variant == second.variant:
            yield replace(first, stops=first.stops + second.stops)


def _score_prefixes(points: FloatArray, candidate: OperatorRoute) -> FloatArray:
    """Return the best score of the first `i` points and first `j` listed stops, at `[i, j]`."""
    listed_points = np.array([(stop.lat, stop.lon) for stop in candidate.stops])
    distances_m = compute_haversine_m(points[:, :1], points[:, 1:], *listed_points.T)
    # A pair is worth 1 at no distance and 0.5 at the limit, so two pairs never lose to one.
    pair_scores = np.where(
        distances_m <= MAX_PAIR_DISTANCE_M, 1 - distances_m / (2 * MAX_PAIR_DISTANCE_M), 0
    )
    scores = np.zeros((len(points) + 1, len(listed_points) + 1))
    for index, row in enumerate(pair_scores):
        previous = scores[index]
        scores[index + 1, 1:] = np.maximum.accumulate(np.maximum(previous[1:], previous[:-1] + row))
    return scores


def _trace_pairs(scores: FloatArray) -> list[tuple[int, int]]:
    """Return the (pattern index, list index) pairs behind the final score, in stop order."""
    pairs = []
    row, column = scores.shape[0] - 1, scores.shape[1] - 1
    while row > 0 and column > 0:
        if scores[row, column] == scores[row, column - 1]:
            column -= 1
        elif scores[row, column] == scores[row - 1, column]:
            row -= 1
        else:
            row, column = row - 1, column - 1
            pairs.append((row, column))
    return pairs[::-1]
