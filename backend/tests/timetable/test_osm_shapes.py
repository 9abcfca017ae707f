from dataclasses import replace

import numpy as np
import pytest

from dev.sample.osm_xml import write_osm_xml
from dimgo.sources.files import locate_source_files
from dimgo.text import BilingualText
from dimgo.timetable.network import Network, Pattern, Route, Stop
from dimgo.timetable.osm_shapes import trace_osm_shapes

NAME = BilingualText("Name", "名稱")
WEST, EAST = (22.3, 114.1), (22.3, 114.12)
NORTH_BEND, SOUTH_BEND = (22.305, 114.11), (22.292, 114.11)
SUBWAY = {"railway": "subway"}


def trace_hop(directory, ways, mode="rail", destination=EAST):
    """Return the points of the hop from WEST to `destination`, or None if it has no shape."""
    files = replace(locate_source_files(directory), osm_extract=directory / "extract.osm")
    write_osm_xml(files.osm_extract, {}, [(points, tags) for tags, points in ways])
    stops = {"A": Stop("A", NAME, *WEST, mode), "B": Stop("B", NAME, *destination, mode)}
    pattern = Pattern(
        "1-1", 1, "main", NAME, NAME, ["A", "B"], [0, 60], [True, False], [False, True], []
    )
    trace_osm_shapes(Network([], stops, [Route("1", [], "", NAME, mode, [pattern])]), files)
    if pattern.hop_shapes is None:
        return None
    return [tuple(point) for point in np.round(pattern.hop_shapes[0], 6)]


@pytest.mark.parametrize(
    ("mode", "tags"),
    [
        ("rail", SUBWAY),
        ("tram", {"railway": "tram"}),
        ("tram", {"railway": "funicular"}),
        ("ferry", {"route": "ferry"}),
    ],
)
def test_follows_the_way_of_its_mode_from_stop_to_stop(tmp_path, mode, tags):
    points = trace_hop(tmp_path, [(tags, [WEST, NORTH_BEND, EAST])], mode)

    assert (points[0], points[-1]) == (WEST, EAST)
    assert NORTH_BEND in points


def test_takes_the_shortest_path_over_joined_ways_drawn_in_any_direction(tmp_path):
    ways = [
        (SUBWAY, [WEST, SOUTH_BEND, EAST]),
        (SUBWAY, [WEST, NORTH_BEND]),
        (SUBWAY, [EAST, NORTH_BEND]),
    ]

    assert NORTH_BEND in trace_hop(tmp_path, ways)


@pytest.mark.parametrize("tags", [{"railway": "tram"}, SUBWAY | {"service": "yard"}])
def test_ignores_a_shorter_track_that_trains_do_not_use(tmp_path, tags):
    ways = [(tags, [WEST, EAST]), (SUBWAY, [WEST, NORTH_BEND, EAST])]

    assert NORTH_BEND in trace_hop(tmp_path, ways)


def test_draws_a_straight_line_instead_of_an_implausible_detour(tmp_path):
    assert trace_hop(tmp_path, [(SUBWAY, [WEST, (22.4, 114.11), EAST])]) == [WEST, EAST]


def test_draws_a_straight_line_to_a_stop_far_from_any_track(tmp_path):
    assert trace_hop(tmp_path, [(SUBWAY, [WEST, NORTH_BEND])]) == [WEST, EAST]


def test_bends_gradually_towards_a_stop_beside_the_track(tmp_path):
    points = trace_hop(tmp_path, [(SUBWAY, [WEST, EAST])], destination=(22.301, 114.12))

    (previous_lat, previous_lon), (stop_lat, stop_lon) = points[-2:]
    assert stop_lon - previous_lon > 2 * (stop_lat - previous_lat)


def test_gives_a_bus_pattern_no_track_shape(tmp_path):
    assert trace_hop(tmp_path, [(SUBWAY, [WEST, NORTH_BEND, EAST])], mode="bus") is None
