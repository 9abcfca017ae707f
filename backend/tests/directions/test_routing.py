import pytest

from dimgo.directions.mode_graph import ModeGraph
from dimgo.directions.routing import find_route
from dimgo.directions.street_map import load_street_map
from dimgo.sources.errors import SourceError
from tests.directions.osm_builder import (
    STRAIT,
    STRAIT_BRIDGE,
    build_rectangle,
    build_street,
    build_way,
    to_lat_lon,
)

WEST_END, EAST_END = (-200, 0), (600, 0)
SHORTCUT_METRES, DETOUR_METRES = 800, 1400


@pytest.fixture
def plan_route(session, import_ways):
    def import_and_plan(ways, mode, origin, destination):
        import_ways(ways)
        graph = ModeGraph(load_street_map(session), mode)
        return find_route(graph, to_lat_lon(origin), to_lat_lon(destination))

    return import_and_plan


def build_block(**shortcut_tags):
    """An eastbound shortcut with `shortcut_tags`, and an ordinary street around it."""
    return [
        build_street(WEST_END, (0, 0), (0, 300), (400, 300), (400, 0), EAST_END),
        build_street((0, 0), (400, 0), **shortcut_tags),
    ]


@pytest.mark.parametrize(
    ("mode", "tags"),
    [
        ("walk", {"highway": "steps"}),
        ("walk", {"highway": "footway", "bridge": "yes"}),
        ("walk", {"highway": "footway", "tunnel": "yes"}),
        ("walk", {"oneway": "-1"}),
        ("walk", {"access": "no", "foot": "yes"}),
        ("cycle", {"oneway": "yes"}),
        ("cycle", {"oneway": "-1", "oneway:bicycle": "no"}),
        ("cycle", {"highway": "footway", "bicycle": "designated"}),
    ],
    ids=str,
)
def test_takes_a_permitted_shortcut(plan_route, mode, tags):
    route = plan_route(build_block(**tags), mode, WEST_END, EAST_END)
    assert route.distance_m == SHORTCUT_METRES


@pytest.mark.parametrize(
    ("mode", "tags"),
    [
        ("walk", {"highway": "motorway"}),
        ("walk", {"highway": "trunk", "tunnel": "yes"}),
        ("walk", {"highway": "construction"}),
        ("walk", {"foot": "no"}),
        ("walk", {"access": "private"}),
        ("cycle", {"highway": "steps"}),
        ("cycle", {"bicycle": "no"}),
        ("cycle", {"oneway": "-1"}),
        ("cycle", {"motorroad": "yes"}),
    ],
    ids=str,
)
def test_avoids_a_prohibited_shortcut(plan_route, mode, tags):
    route = plan_route(build_block(**tags), mode, WEST_END, EAST_END)
    assert route.distance_m == DETOUR_METRES


def test_reaches_a_destination_on_a_private_street(plan_route):
    assert plan_route(build_block(access="private"), "walk", WEST_END, (100, 0)).distance_m == 300


@pytest.mark.parametrize(
    ("mode", "highway", "expected_minutes"),
    [("walk", "residential", 25), ("cycle", "residential", 8), ("cycle", "footway", 25)],
)
def test_duration_follows_the_mode_and_the_way(plan_route, mode, highway, expected_minutes):
    ways = [build_street((0, 0), (2000, 0), highway=highway)]
    assert plan_route(ways, mode, (0, 0), (2000, 0)).duration_min == expected_minutes


def test_polyline_runs_from_the_origin_along_the_street_to_the_destination(plan_route):
    route = plan_route([build_street((0, 0), (500, 0), (500, 500))], "walk", (510, 300), (100, 10))
    corners = [(510, 300), (500, 300), (500, 0), (100, 0), (100, 10)]
    assert route.polyline == [pytest.approx(to_lat_lon(corner), abs=2e-6) for corner in corners]


def test_cycles_around_the_block_to_a_point_behind_on_a_one_way_street(plan_route):
    assert plan_route(build_block(oneway="yes"), "cycle", (300, 0), (100, 0)).distance_m == 1200


def test_walks_straight_between_points_that_are_nearer_than_the_street(plan_route):
    assert plan_route(build_block(), "walk", (200, 80), (210, 80)).distance_m == 10


def test_follows_the_outline_of_a_pedestrian_area(plan_route):
    ways = [
        build_street((-300, 0), (0, 0)),
        build_rectangle(0, 0, 200, 100, highway="pedestrian", area="yes"),
        build_street((200, 0), (500, 0)),
    ]
    assert plan_route(ways, "walk", (-300, 0), (500, 0)).distance_m == 800


def test_ignores_a_nearer_fragment_that_joins_no_street(plan_route):
    ways = [*build_block(), build_street((-200, 40), (-150, 40))]
    assert plan_route(ways, "walk", (-200, 40), EAST_END).distance_m == SHORTCUT_METRES + 40


def test_does_not_snap_into_a_tunnel(plan_route):
    route = plan_route(build_block(tunnel="yes"), "walk", (50, 0), (0, 200))
    assert route.polyline[1] == pytest.approx(to_lat_lon((0, 0)), abs=2e-6)


def test_finds_no_path_by_ferry(plan_route):
    ways = [*STRAIT, build_way((0, -20), (0, 220), route="ferry", foot="yes")]
    assert plan_route(ways, "walk", (0, -20), (0, 220)) is None


def test_crosses_water_by_the_bridge(plan_route):
    assert plan_route([*STRAIT, STRAIT_BRIDGE], "walk", (0, -20), (0, 220)).distance_m == 840


def test_routes_on_a_small_island(plan_route):
    ways = [build_rectangle(0, 0, 800, 100, natural="coastline"), build_street((50, 50), (750, 50))]
    assert plan_route(ways, "walk", (100, 50), (700, 50)).distance_m == 600


def test_finds_no_path_to_a_point_far_from_every_street(plan_route):
    assert plan_route(build_block(), "walk", WEST_END, (0, 2000)) is None


def test_keeps_no_node_between_two_equal_ways(session, import_ways):
    import_ways([build_street((0, 0), (100, 0), (200, 50)), build_street((200, 50), (300, 0))])
    assert load_street_map(session).edges.node_count == 2


def test_rejects_an_extract_without_streets(import_ways):
    with pytest.raises(SourceError, match="no way that can be walked"):
        import_ways([build_rectangle(0, 0, 10, 10, building="yes")])
