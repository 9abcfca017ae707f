"""The alignment of the whole timetable with the operators' lists."""

import os
from collections import defaultdict
from pathlib import Path

import pytest

from dimgo.arrivals.alignment import align_network, compute_match_shares
from dimgo.arrivals.operator_lists import read_operator_routes
from dimgo.sources.files import locate_source_files
from dimgo.timetable.gtfs.network import build_gtfs_network
from dimgo.timetable.report import ImportReport

FILES = locate_source_files(Path(os.environ["DATA_DIR"]))


@pytest.fixture(scope="module")
def network():
    return build_gtfs_network(FILES, ImportReport())


@pytest.fixture(scope="module")
def matches(network):
    return align_network(network, read_operator_routes(FILES))


def group_lists_by_pattern(matches):
    """Return the (variant, bound) of the matched lists, by (pattern id, operator)."""
    lists = defaultdict(set)
    for match in matches:
        key = (match.pattern_id, match.operator_route.operator)
        lists[key].add((match.operator_route.variant, match.operator_stop.bound))
    return lists


def list_two_way_patterns(network):
    """Return the main outbound and inbound pattern of each numbered two-way route."""
    mains = ([p for p in route.patterns if p.kind == "main"] for route in network.routes)
    return [patterns for patterns in mains if len(patterns) == 2]


@pytest.mark.parametrize("operator", ["KMB", "CTB", "NLB", "MTRB"])
def test_matches_at_least_97_percent_of_pattern_stops(network, matches, operator):
    assert compute_match_shares(network, matches)[operator] >= 0.97


def test_never_matches_both_directions_of_a_route_to_one_list(network, matches):
    lists = group_lists_by_pattern(matches)

    shared = [
        (outbound.id, operator)
        for outbound, inbound in list_two_way_patterns(network)
        for operator in ("KMB", "CTB", "NLB", "MTRB")
        if lists[outbound.id, operator] & lists[inbound.id, operator]
    ]

    assert shared == []


def test_refuses_the_opposite_direction_when_the_right_list_is_missing(network, matches):
    outbound_ids = {outbound.id for outbound, _ in list_two_way_patterns(network)}
    inbound_ids = {inbound.id for _, inbound in list_two_way_patterns(network)}
    inbound_lists = {m.operator_route for m in matches if m.pattern_id in inbound_ids}

    wrong_matches = align_network(network, list(inbound_lists))

    assert {match.pattern_id for match in wrong_matches} & outbound_ids == set()
