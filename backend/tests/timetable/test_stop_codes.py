import pytest

from dev.sample.osm_xml import write_osm_xml
from dimgo.arrivals.alignment import StopMatch
from dimgo.arrivals.operator_lists import OperatorRoute, OperatorStop
from dimgo.timetable.publishing import update_pole_codes
from dimgo.timetable.stop_codes import (
    assign_stop_codes,
    merge_pole_codes,
    parse_pole_codes,
    read_osm_pole_codes,
)
from tests.timetable.gtfs_builder import SourceRoute, import_gtfs


def build_stop(stop_id, name="LA SALLE ROAD", lat=22.3):
    return OperatorStop(stop_id, "O", 1, name, lat, 114.17)


def build_match(operator, operator_stop_id):
    return StopMatch(
        "1-1", 1, "1", OperatorRoute(operator, "1", "", ()), build_stop(operator_stop_id)
    )


def write_osm_pole(directory, lat, key="ref"):
    tags = {"highway": "bus_stop", key: "KC738"}
    return write_osm_xml(directory / "poles.osm", {1: ((lat, 114.17), tags)})


def test_parses_the_code_that_ends_a_kmb_name():
    names = ["LA SALLE ROAD (KC738)", "TUNNEL (ST790a)", "TSZ WAN SHAN (NORTH)"]
    stops = [build_stop(str(index), name) for index, name in enumerate(names)]
    assert parse_pole_codes(stops) == {"0": "KC738", "1": "ST790A"}


def test_lists_kmb_codes_then_citybus_numbers_then_the_department_id(tmp_path):
    network = import_gtfs(tmp_path, SourceRoute("1"))
    matches = [build_match("CTB", "002403"), *(build_match("KMB", id) for id in "ABB")]
    assign_stop_codes(network, matches, {"A": "KC739", "B": "KC738"})
    assert network.stops["1"].codes == ["KC738", "KC739", "002403", "1"]


def test_keeps_the_codes_of_an_earlier_import(session):
    update_pole_codes(session, {"A": "KC738"})
    assert update_pole_codes(session, {}) == {"A": "KC738"}


def test_replaces_an_earlier_code_with_a_listed_one(session):
    update_pole_codes(session, {"A": "KC738"})
    assert update_pole_codes(session, {"A": "KC740"}) == {"A": "KC740"}


@pytest.mark.parametrize("key", ["ref", "local_ref", "local_ref:kmb"])
def test_gives_an_openstreetmap_code_to_the_nearest_kmb_stop(tmp_path, key):
    stops = [build_stop("near"), build_stop("far", lat=22.3002)]
    assert read_osm_pole_codes(write_osm_pole(tmp_path, 22.30005, key), stops) == {"near": "KC738"}


def test_prefers_kmb_codes_to_openstreetmap_codes():
    osm_codes = {"A": "KC111", "B": "KC738", "C": "KC739"}
    assert merge_pole_codes({"A": "KC738"}, osm_codes) == {"A": "KC738", "C": "KC739"}


def test_ignores_an_openstreetmap_pole_far_from_every_kmb_stop(tmp_path):
    assert read_osm_pole_codes(write_osm_pole(tmp_path, 22.301), [build_stop("A")]) == {}
