import pytest
import shapely

from dimgo.directions.water import load_water_barriers
from tests.directions.osm_builder import (
    STRAIT,
    STRAIT_BRIDGE,
    build_rectangle,
    build_stop,
    build_street,
    build_way,
    to_lat_lon,
)

INLAND_STREET = build_street((-1000, -20), (1000, -20))
SHORE_STOPS = (build_stop((0, -20)),)


@pytest.fixture
def load_water(session, import_ways):
    def import_and_load(ways, stops=SHORE_STOPS):
        import_ways(ways)
        return load_water_barriers(session, stops)

    return import_and_load


def is_blocked(water, start, end):
    walk = shapely.LineString([to_lat_lon(start), to_lat_lon(end)])
    return any(walk.intersects(shapely.LineString(barrier)) for barrier in water.barriers)


def test_blocks_a_walk_across_the_sea(load_water):
    assert is_blocked(load_water(STRAIT), (0, -20), (0, 220))


@pytest.mark.parametrize(("width_m", "expected"), [(40, True), (10, False)])
def test_blocks_a_river_but_not_a_drain(load_water, width_m, expected):
    channel = build_rectangle(-900, 0, 900, width_m, natural="water", water="river")
    assert is_blocked(load_water([INLAND_STREET, channel]), (0, -20), (0, 60)) == expected


def test_keeps_every_point_of_a_jagged_shore_on_the_land_side(load_water):
    shore = [(east, east % 15) for east in range(500, -501, -10)]
    water = load_water([INLAND_STREET, build_way(*shore, natural="coastline")])
    assert is_blocked(water, (0, -20), (0, 100))
    assert not any(is_blocked(water, point, (point[0], -20)) for point in shore)


def test_keeps_a_building_over_the_water_on_the_land_side(load_water):
    water = load_water([*STRAIT, build_rectangle(-30, -5, 30, 80, building="yes")])
    assert not is_blocked(water, (0, 70), (0, -20))


def test_keeps_a_stop_in_the_water_on_the_land_side(load_water):
    assert not is_blocked(load_water(STRAIT, [build_stop((0, 50))]), (0, 50), (0, -20))


def test_lists_a_bridge_by_its_ends_and_length(load_water):
    water = load_water([*STRAIT, STRAIT_BRIDGE])
    expected_ends = [pytest.approx(to_lat_lon(end), abs=2e-6) for end in [(300, -20), (300, 220)]]
    assert sorted(map(tuple, water.bridge_ends)) == expected_ends
    assert water.bridge_metres.tolist() == [240]


def test_lists_no_bridge_that_is_closed_to_pedestrians(load_water):
    motorway = build_street((300, -20), (300, 220), highway="motorway", bridge="yes")
    assert len(load_water([*STRAIT, motorway]).bridge_metres) == 0


def test_lists_parallel_bridges_once(load_water):
    pavement = build_street((310, -20), (310, 220), highway="footway", bridge="yes")
    assert len(load_water([*STRAIT, STRAIT_BRIDGE, pavement]).bridge_metres) == 1


def test_leads_from_a_pier_around_its_bay(load_water):
    bay = [(900, 0), (200, 0), (200, -150), (0, -150), (0, 0), (-900, 0)]
    ways = [
        build_way(*bay, natural="coastline"),
        build_street((-10, -10), (-10, -160), (210, -160), (210, -10)),
    ]
    water = load_water(ways, [build_stop((-10, -10), "ferry")])
    assert water.bridge_metres.tolist() == [520]


def test_an_inland_region_has_no_barriers(load_water):
    water = load_water([INLAND_STREET])
    assert (water.barriers, len(water.bridge_ends)) == ([], 0)
