"""The address of each pattern stop in its operator's feed."""

from collections.abc import Iterator, Mapping, Sequence
from typing import NamedTuple

from dimgo.arrivals.alignment import StopMatch
from dimgo.arrivals.operator_lists import Operator
from dimgo.timetable.network import Network, Pattern, Route


class FeedAddress(NamedTuple):
    """The operator's side of a `StopLink`, whose columns have the same names."""

    pattern_seq: int
    operator: Operator
    operator_route: str
    operator_bound: str
    operator_stop_id: str
    operator_seq: int
    operator_variant: str = ""
    other_operator_seqs: Sequence[int] = ()
    onward_stops: Mapping[str, Sequence[str]] = {}


def list_feed_addresses(
    network: Network, route: Route, pattern: Pattern, matches: Sequence[StopMatch]
) -> list[FeedAddress]:
    """Return the addresses of `pattern`, whose alignment is `matches`."""
    match route.agency_ids[0]:
        case "GMB":
            return list(_build_minibus_addresses(pattern))
        case "MTR":
            bound = "UP" if pattern.direction == 1 else "DOWN"
            return list(_build_rail_addresses(network, route, pattern, "MTR", bound))
        case "LRT":
            bound = "" if route.is_circular else str(pattern.direction)
            return list(_build_rail_addresses(network, route, pattern, "LRT", bound))
        case _:
            return [_build_match_address(match) for match in matches]


def _build_match_address(match: StopMatch) -> FeedAddress:
    operator_route, stop = match.operator_route, match.operator_stop
    other_visits = [
        other for other in operator_route.stops if other.id == stop.id and other != stop
    ]
    # On a loop of two lists Citybus's feed can report either bound. KMB's reply for a route names
    # no stops, so its rows always need the bound.
    is_joined_loop = operator_route.stops[0].bound != operator_route.stops[-1].bound
    accepts_either_bound = operator_route.operator == "CTB" and is_joined_loop and not other_visits
    return FeedAddress(
        pattern_seq=match.seq,
        operator=operator_route.operator,
        operator_route=operator_route.number,
        operator_bound="" if accepts_either_bound else stop.bound,
        operator_stop_id=stop.id,
        operator_seq=stop.seq,
        operator_variant=operator_route.variant,
        other_operator_seqs=[other.seq for other in other_visits if other.bound == stop.bound],
    )


def _build_minibus_addresses(pattern: Pattern) -> Iterator[FeedAddress]:
    """The minibus feed uses the Transport Department's own ids."""
    source_route_id, source_bound = pattern.id.split("-")
    for seq, stop_id in enumerate(pattern.stop_ids, start=1):
        other_seqs = [
            other_seq
            for other_seq, other_id in enumerate(pattern.stop_ids, start=1)
            if other_id == stop_id and other_seq != seq
        ]
        yield FeedAddress(
            seq, "GMB", source_route_id, source_bound, stop_id, seq, other_operator_seqs=other_seqs
        )


def _build_rail_addresses(
    network: Network, route: Route, pattern: Pattern, operator: Operator, bound: str
) -> Iterator[FeedAddress]:
    """Rail ids are the feed's own behind a prefix: `MTR-TWL`, `MTR-TST`, `LRT-505`, `LRT-920`."""
    prefix = f"{operator}-"
    stops = [network.stops[stop_id] for stop_id in pattern.stop_ids]
    for seq, stop_id in enumerate(pattern.stop_ids, start=1):
        onward_stops = {
            stop.id.removeprefix(prefix): [*stop.name, *stop.aliases] for stop in stops[seq:]
        }
        yield FeedAddress(
            pattern_seq=seq,
            operator=operator,
            operator_route=route.id.removeprefix(prefix),
            operator_bound=bound,
            operator_stop_id=stop_id.removeprefix(prefix),
            operator_seq=seq,
            onward_stops=onward_stops,
        )
