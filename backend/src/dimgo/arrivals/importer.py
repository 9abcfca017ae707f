"""Stores the links between the timetable and the operators' feeds."""

import json
from collections import defaultdict
from collections.abc import Iterator, Sequence

from sqlmodel import Session, delete

from dimgo.arrivals.addresses import list_feed_addresses
from dimgo.arrivals.alignment import StopMatch, compute_match_shares
from dimgo.arrivals.models import StopLink
from dimgo.bulk_insert import copy_rows
from dimgo.timetable.network import Network, Pattern, Route


def publish_operator_stops(
    session: Session, network: Network, matches: Sequence[StopMatch]
) -> dict[str, float]:
    """Replace every link, and return the share of matched pattern stops per operator."""
    session.exec(delete(StopLink))
    copy_rows(session, StopLink, _build_link_rows(network, matches))
    return compute_match_shares(network, matches)


def _build_link_rows(network: Network, matches: Sequence[StopMatch]) -> Iterator[dict[str, object]]:
    matches_by_pattern = defaultdict(list)
    for match in matches:
        matches_by_pattern[match.pattern_id].append(match)

    for route in network.routes:
        for rank, (pattern, seqs) in enumerate(_number_visits(route)):
            pattern_matches = matches_by_pattern[pattern.id]
            for address in list_feed_addresses(network, route, pattern, pattern_matches):
                index = address.pattern_seq - 1
                if pattern.can_board[index] and address.pattern_seq < len(pattern.stop_ids):
                    yield address._asdict() | {
                        "pattern_id": pattern.id,
                        "pattern_rank": rank,
                        "route_id": route.id,
                        "direction": pattern.direction,
                        "stop_id": pattern.stop_ids[index],
                        "seq": seqs[index],
                        "destination_en": pattern.destination.en,
                        "destination_zh": pattern.destination.zh,
                        "other_operator_seqs": list(address.other_operator_seqs),
                        "onward_stops": json.dumps(address.onward_stops),
                    }


def _number_visits(route: Route) -> Iterator[tuple[Pattern, list[int]]]:
    """Yield each pattern, main ones first, with the `seq` that the API reports for its stops.

    A pattern's nth call at a stop takes the `seq` of the first pattern to make an nth call there.
    """
    seq_by_visit: dict[tuple[int, str, int], int] = {}
    for pattern in sorted(route.patterns, key=lambda pattern: pattern.kind != "main"):
        seqs = []
        for index, stop_id in enumerate(pattern.stop_ids):
            visit = (pattern.direction, stop_id, pattern.stop_ids[:index].count(stop_id))
            seqs.append(seq_by_visit.setdefault(visit, index + 1))
        yield pattern, seqs
