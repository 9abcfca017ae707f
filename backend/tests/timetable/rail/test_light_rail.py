import pytest

from dimgo.sources.errors import SourceError
from tests.timetable.clock_times import parse_time
from tests.timetable.rail.schedule_queries import list_departures
from tests.timetable.rail.source_builder import build_network


def test_joins_the_two_halves_of_a_circular_route(tmp_path):
    paths = {"705 1": "TSL TIT TWI", "705 2": "TWI TIY TSL"}

    [route] = build_network(tmp_path, light_rail=paths).routes

    assert route.is_circular
    assert [pattern.stop_ids for pattern in route.patterns] == [
        ["LRT-1", "LRT-2", "LRT-3", "LRT-4", "LRT-1"]
    ]


def test_calls_once_at_a_terminus_that_is_listed_twice(tmp_path):
    [route] = build_network(tmp_path, light_rail={"507 2": "TNK TNK LEK"}).routes

    assert route.patterns[0].stop_ids == ["LRT-1", "LRT-2"]


def test_has_a_first_train_for_each_direction(tmp_path):
    [route] = build_network(tmp_path, light_rail={"505 1": "SAS SHL", "505 2": "SHL SAS"}).routes

    assert list_departures(route, "LRT-1", "LRT-2")[0] == parse_time("05:30")
    assert list_departures(route, "LRT-2", "LRT-1")[0] == parse_time("05:26")


def test_takes_longer_over_a_longer_hop(tmp_path):
    records = [("LRA", name) for name in ("LR-SAS", "LR-SIL", "LR-Not served", "LR-ONT")]

    [route] = build_network(tmp_path, light_rail={"505 1": "SAS SIL ONT"}, records=records).routes

    _, second_offset, third_offset = route.patterns[0].offset_seconds
    assert third_offset - second_offset > second_offset


def test_distinguishes_a_stop_from_the_mtr_station_of_the_same_name(tmp_path):
    network = build_network(
        tmp_path,
        mtr={"TML UT": "SIH TUM"},
        light_rail={"505 1": "SAS SHL"},
        names={"SIH": ("Siu Hong", "兆康"), "SHL": ("Siu Hong", "兆康")},
    )

    assert network.stops["LRT-4"].name == ("Siu Hong (Light Rail)", "兆康（輕鐵）")


def test_finds_a_renamed_stop_under_both_names(tmp_path):
    network = build_network(
        tmp_path,
        light_rail={"507 1": "TSP GOG"},
        names={"TSP": ("Tuen Mun Swimming Pool", "屯門泳池")},
        records=[("LRA", "LR-Hoi Wong Road"), ("LRA", "LR-GOG")],
    )

    assert network.stops["LRT-1"].name.en == "Hoi Wong Road"
    assert "Tuen Mun Swimming Pool" in network.stops["LRT-1"].aliases


@pytest.mark.parametrize(
    ("paths", "expected_cause"),
    [
        ({"999 1": "SAS SHL"}, "route 999 is not in service_facts"),
        ({"505 3": "SAS SHL"}, "Direction of route 505 must be 1 or 2"),
    ],
)
def test_rejects_a_route_that_the_service_facts_cannot_time(tmp_path, paths, expected_cause):
    with pytest.raises(SourceError, match=expected_cause):
        build_network(tmp_path, light_rail=paths)
