from dimgo.arrivals.alignment import align_network, compute_match_shares
from tests.arrivals.network_builder import (
    make_network,
    make_operator_route,
    make_pattern,
    make_route,
)


def align_pattern(stop_ids, *operator_routes, agency_ids=("KMB",)):
    network = make_network(make_route("10", list(agency_ids), make_pattern("10-1", stop_ids)))
    return align_network(network, operator_routes)


def list_pairs(matches):
    return [(match.seq, match.operator_stop.id) for match in matches]


def test_chooses_the_list_that_runs_the_same_way_whatever_its_bound():
    outbound = make_operator_route("KMB", "O", "CBA")
    inbound = make_operator_route("KMB", "I", "ABC")

    assert list_pairs(align_pattern("ABC", outbound, inbound)) == [(1, "a'"), (2, "b'"), (3, "c'")]


def test_matches_nothing_when_only_the_opposite_direction_is_listed():
    assert align_pattern("ABCD", make_operator_route("KMB", "O", "DCBA")) == []


def test_does_not_match_a_two_stop_pattern_to_its_reverse():
    assert align_pattern("AB", make_operator_route("KMB", "O", "BA")) == []


def test_does_not_match_a_return_trip_that_shares_a_one_way_loop():
    assert align_pattern("ACDEZ", make_operator_route("KMB", "O", "ZCDEA")) == []


def test_skips_stops_that_only_one_side_has():
    matches = align_pattern("ABDE", make_operator_route("KMB", "O", "ACDE"))

    assert list_pairs(matches) == [(1, "a"), (3, "d"), (4, "e")]


def test_ignores_a_route_of_the_same_number_elsewhere():
    assert align_pattern("ABC", make_operator_route("KMB", "O", "XYZ")) == []


def test_ignores_another_operators_route_of_the_same_number():
    assert align_pattern("ABC", make_operator_route("CTB", "O", "ABC")) == []


def test_matches_a_special_departure_to_its_own_service_type():
    usual = make_operator_route("KMB", "O", "ABCD", variant="1")
    special = make_operator_route("KMB", "O", "ACD", variant="2")

    assert {match.operator_route.variant for match in align_pattern("ACD", usual, special)} == {"2"}


def test_matches_each_visit_of_a_loop_to_its_own_position():
    matches = align_pattern("ABCBA", make_operator_route("KMB", "O", "ABCBA"))

    assert [match.operator_stop.seq for match in matches] == [1, 2, 3, 4, 5]


def test_joins_the_two_halves_of_a_citybus_loop():
    halves = make_operator_route("CTB", "O", "ABC"), make_operator_route("CTB", "I", "DBA")

    matches = align_pattern("ABCDBA", *halves, agency_ids=["CTB"])

    assert [match.operator_stop.bound for match in matches] == list("OOOIII")


def test_matches_a_joint_route_to_both_operators():
    lists = make_operator_route("KMB", "O", "AB"), make_operator_route("CTB", "I", "AB")

    matches = align_pattern("AB", *lists, agency_ids=["KMB", "CTB"])

    assert [match.operator_route.operator for match in matches] == ["CTB", "CTB", "KMB", "KMB"]


def test_matches_long_win_to_kmbs_lists():
    assert len(align_pattern("AB", make_operator_route("KMB", "O", "AB"), agency_ids=["LWB"])) == 2


def test_matches_a_feeder_route_filed_under_kmb_to_mtr_bus():
    assert len(align_pattern("AB", make_operator_route("MTRB", "O", "AB"))) == 2


def test_reports_the_share_of_matched_pattern_stops_per_operator():
    network = make_network(make_route("10", ["KMB", "CTB"], make_pattern("10-1", "ABCD")))
    matches = align_network(network, [make_operator_route("KMB", "O", "ABC")])

    assert compute_match_shares(network, matches) == {"KMB": 0.75, "CTB": 0}
