import pytest

from dimgo.sources.errors import SourceError
from tests.timetable.rail.schedule_queries import get_route
from tests.timetable.rail.source_builder import build_network

MTR_FARES = "mtr_lines_fares.csv"


def test_prices_a_pattern_by_sequence_and_leaves_unlisted_fares_unknown(tmp_path):
    fares = {MTR_FARES: [("CEN", "TST", 10.6)]}

    [route] = build_network(tmp_path, mtr={"TWL UT": "CEN ADM TST"}, fares=fares).routes

    assert route.patterns[0].fare_cents == {(1, 3): 1060}


def test_treats_a_zero_fare_as_unknown(tmp_path):
    fares = {MTR_FARES: [("CEN", "ADM", 0)]}

    network = build_network(tmp_path, mtr={"TWL UT": "CEN ADM"}, fares=fares)

    assert network.through_fare_cents == {}


def test_has_a_through_fare_between_lines(tmp_path):
    paths = {"TWL UT": "CEN TST", "TML DT": "ETS HUH"}

    network = build_network(tmp_path, mtr=paths, fares={MTR_FARES: [("CEN", "HUH", 12.2)]})

    assert network.through_fare_cents["MTR-CEN", "MTR-HUH"] == 1220


def test_marks_linked_stations_with_a_through_fare_of_zero(tmp_path):
    network = build_network(tmp_path, mtr={"TWL UT": "CEN TST", "TML DT": "ETS HUH"})

    assert network.through_fare_cents == {("MTR-TST", "MTR-ETS"): 0, ("MTR-ETS", "MTR-TST"): 0}


def test_prices_airport_express_from_its_own_table_outside_any_fare_network(tmp_path):
    fares = {MTR_FARES: [("HOK", "AIR", 9)], "airport_express_fares.csv": [("HOK", "AIR", 120)]}

    network = build_network(tmp_path, mtr={"AEL UT": "HOK AIR"}, fares=fares)

    route = get_route(network, "MTR-AEL")
    assert route.patterns[0].fare_cents == {(1, 2): 12000}
    assert (route.fare_network, network.through_fare_cents) == (None, {})


def test_prices_light_rail_in_its_own_fare_network(tmp_path):
    fares = {"light_rail_fares.csv": [("SAS", "SHL", 5.1)]}

    network = build_network(tmp_path, light_rail={"505 1": "SAS SHL"}, fares=fares)

    assert network.routes[0].fare_network == "lightRail"
    assert network.through_fare_cents == {("LRT-1", "LRT-2"): 510}


def test_rejects_a_negative_fare(tmp_path):
    with pytest.raises(SourceError, match=r"OCT_ADT_FARE from station 1 to 2 .* got -4\.9"):
        build_network(
            tmp_path, mtr={"TWL UT": "CEN ADM"}, fares={MTR_FARES: [("CEN", "ADM", -4.9)]}
        )
