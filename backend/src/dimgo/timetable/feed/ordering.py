"""Puts stops, routes and patterns in the order of their feed indexes."""

from dataclasses import dataclass

from natsort import natsort_key

from dimgo.timetable.feed.encoding import FeedLimitError
from dimgo.timetable.network import Network, Pattern, Route, Stop

MAX_INDEXED_COUNT = 65_535

_REGION_ORDER = (None, "HKI", "KLN", "NT")
_KIND_ORDER = ("main", "variant", "shortWorking")


@dataclass(frozen=True)
class OrderedNetwork:
    network: Network
    stops: list[Stop]
    stop_indexes: dict[str, int]
    routes: list[Route]
    patterns: list[Pattern]
    # The route index of each pattern.
    route_indexes: list[int]


def order_network(network: Network) -> OrderedNetwork:
    stops = sorted(network.stops.values(), key=lambda stop: (stop.lat, stop.id))
    agency_ids = [agency.id for agency in network.agencies]
    routes = sorted(network.routes, key=lambda route: _rank_route(route, agency_ids))
    patterns = [
        pattern
        for route in routes
        for pattern in sorted(
            route.patterns, key=lambda pattern: (pattern.direction, _KIND_ORDER.index(pattern.kind))
        )
    ]
    for name, count in (("stops", len(stops)), ("patterns", len(patterns))):
        if count > MAX_INDEXED_COUNT:
            raise FeedLimitError(f"a feed holds at most {MAX_INDEXED_COUNT} {name}, got {count}")
    return OrderedNetwork(
        network=network,
        stops=stops,
        stop_indexes={stop.id: index for index, stop in enumerate(stops)},
        routes=routes,
        patterns=patterns,
        route_indexes=[index for index, route in enumerate(routes) for _ in route.patterns],
    )


def _rank_route(route: Route, agency_ids: list[str]) -> tuple[object, ...]:
    return (
        not route.short_name,
        not route.short_name[:1].isdigit(),
        natsort_key(route.short_name),
        agency_ids.index(route.agency_ids[0]),
        _REGION_ORDER.index(route.region),
        (route.line_name or route.long_name).en,
        route.long_name.en,
        route.id,
    )
