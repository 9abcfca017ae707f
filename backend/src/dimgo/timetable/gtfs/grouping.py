"""Finds the source routes that riders know as one route."""

from collections import defaultdict
from collections.abc import Hashable, Iterable
from itertools import combinations

from scipy.cluster.hierarchy import DisjointSet

from dimgo.timetable.agencies import MINIBUS_AGENCY_ID
from dimgo.timetable.gtfs.source_routes import SourceRoute
from dimgo.timetable.network import Pattern


def group_variants(source_routes: Iterable[SourceRoute]) -> list[list[SourceRoute]]:
    """Return the variants of each route, the main one first."""
    routes_by_name: dict[Hashable, list[SourceRoute]] = defaultdict(list)
    for route in source_routes:
        terminals = frozenset([route.name.origin.zh, route.name.destination.zh])
        routes_by_name[route.number or terminals].append(route)
    groups = [group for routes in routes_by_name.values() for group in _partition_homonyms(routes)]
    return [sorted(group, key=_rank_variant) for group in groups]


def count_weekly_departures(pattern: Pattern) -> int:
    return sum(window.departure_count * window.day_mask.bit_count() for window in pattern.windows)


def _partition_homonyms(routes: list[SourceRoute]) -> list[list[SourceRoute]]:
    indexes = DisjointSet(range(len(routes)))
    for first, second in combinations(range(len(routes)), 2):
        if _is_same_route(routes[first], routes[second]):
            indexes.merge(first, second)
    return [[routes[index] for index in subset] for subset in indexes.subsets()]


def _is_same_route(first: SourceRoute, second: SourceRoute) -> bool:
    """A number is unique within an operator, and for minibuses within a region."""
    if first.minibus_route and second.minibus_route:
        return first.minibus_route.region == second.minibus_route.region
    if first.agency_ids == second.agency_ids and MINIBUS_AGENCY_ID not in first.agency_ids:
        return True
    shares_operator = not set(first.agency_ids).isdisjoint(second.agency_ids)
    return shares_operator and not _collect_stop_ids(first).isdisjoint(_collect_stop_ids(second))


def _collect_stop_ids(route: SourceRoute) -> set[str]:
    return {stop_id for pattern in route.patterns for stop_id in pattern.stop_ids}


def _rank_variant(route: SourceRoute) -> tuple[float, str]:
    """Rank by departures. A variant with a remark needs three times as many to be the main one."""
    departure_count = sum(map(count_weekly_departures, route.patterns))
    return -departure_count / (3 if route.name.is_special else 1), route.id
