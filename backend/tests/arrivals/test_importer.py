from sqlmodel import select

from dimgo.arrivals.alignment import align_network
from dimgo.arrivals.importer import publish_operator_stops
from dimgo.arrivals.models import StopLink
from tests.arrivals.network_builder import (
    make_network,
    make_operator_route,
    make_pattern,
    make_route,
)


def publish_links(session, route, *operator_routes):
    network = make_network(route)
    publish_operator_stops(session, network, align_network(network, operator_routes))
    return session.exec(select(StopLink).order_by("pattern_id", "pattern_seq")).all()


def test_links_no_stop_where_boarding_is_impossible(session):
    pattern = make_pattern("10-1", "ABCD")
    pattern.can_board = [True, False, True, True]

    links = publish_links(session, make_route("10", ["GMB"], pattern))

    assert [link.stop_id for link in links] == ["A", "C"]


def test_addresses_a_minibus_variant_by_its_own_source_id(session):
    route = make_route(
        "10", ["GMB"], make_pattern("10-1", "AB"), make_pattern("11-1", "AC", "variant")
    )

    links = publish_links(session, route)

    assert [(link.route_id, link.operator_route) for link in links] == [("10", "10"), ("10", "11")]


def test_reports_a_variants_stop_at_the_main_patterns_seq(session):
    route = make_route(
        "10", ["GMB"], make_pattern("10-1", "ABCD"), make_pattern("11-1", "CD", "variant")
    )

    variant_link = publish_links(session, route)[-1]

    assert (variant_link.pattern_seq, variant_link.seq) == (1, 3)


def test_records_the_other_visits_of_a_repeated_stop(session):
    route = make_route("10", ["KMB"], make_pattern("10-1", "ABCBA"))

    links = publish_links(session, route, make_operator_route("KMB", "O", "ABCBA"))

    assert [link.other_operator_seqs for link in links] == [[5], [4], [], [2]]


def test_keeps_kmbs_bound_on_a_loop_that_joins_two_lists(session):
    route = make_route("10", ["KMB"], make_pattern("10-1", "ABCDA"))
    halves = make_operator_route("KMB", "O", "AB"), make_operator_route("KMB", "I", "CDA")

    links = publish_links(session, route, *halves)

    assert [link.operator_bound for link in links] == ["O", "O", "I", "I"]


def test_accepts_either_bound_on_a_citybus_loop(session):
    route = make_route("10", ["CTB"], make_pattern("10-1", "ABCDA"))
    halves = make_operator_route("CTB", "O", "AB"), make_operator_route("CTB", "I", "CDA")

    links = publish_links(session, route, *halves)

    assert {link.operator_bound for link in links} == {""}


def test_replaces_the_links_of_the_previous_import(session):
    publish_links(session, make_route("10", ["GMB"], make_pattern("10-1", "AB")))

    links = publish_links(session, make_route("20", ["GMB"], make_pattern("20-1", "AB")))

    assert [link.route_id for link in links] == ["20"]
