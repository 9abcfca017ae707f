import pytest

from dimgo.directions.piers import add_pier_entrances
from dimgo.directions.transfers import compute_transfers
from tests.directions.osm_builder import (
    STRAIT,
    build_rectangle,
    build_stop,
    build_street,
    to_lat_lon,
)

CORNER = [build_street((-1000, 0), (0, 0), (0, 1000))]


@pytest.fixture
def find_walks(session, import_ways):
    def import_and_find(ways, stops):
        import_ways(ways)
        add_pier_entrances(session, stops)
        rows = zip(*compute_transfers(session, stops), strict=True)
        return {(from_index, to_index): metres for from_index, to_index, metres in rows}

    return import_and_find


def test_measures_along_the_streets_in_both_directions(find_walks):
    stops = [build_stop((-150, 0)), build_stop((0, 200))]
    assert find_walks(CORNER, stops) == {(0, 1): 350, (1, 0): 350}


def test_omits_a_walk_longer_than_400_m(find_walks):
    assert find_walks(CORNER, [build_stop((-210, 0)), build_stop((0, 200))]) == {}


def test_ends_at_the_nearest_entrance(find_walks):
    station = build_stop((-800, 0), "rail", entrances=[(-900, 0), (-300, 0)])
    assert find_walks(CORNER, [station, build_stop((-100, 0))])[0, 1] == 200


def test_connects_adjacent_stops_that_no_street_reaches(find_walks):
    assert find_walks(CORNER, [build_stop((-500, 500)), build_stop((-510, 500))])[0, 1] == 40


def test_connects_stops_at_the_same_position(find_walks):
    assert find_walks(CORNER, [build_stop((-500, 5)), build_stop((-500, 5))])[0, 1] == 0


def test_does_not_connect_adjacent_stops_across_a_river(find_walks):
    river = build_rectangle(-900, 10, -100, 40, natural="water", water="river")
    assert find_walks([*CORNER, river], [build_stop((-500, 0)), build_stop((-500, 50))]) == {}


def test_linked_stations_use_the_length_of_their_passage(find_walks):
    stops = [build_stop((0, 0), "rail", "MTR-CEN"), build_stop((0, 50), "rail", "MTR-HOK")]
    assert find_walks(CORNER, stops)[0, 1] == 160


def test_connects_a_pier_to_its_own_shore_only(find_walks):
    stops = [build_stop((0, 60), "ferry"), build_stop((150, -20)), build_stop((0, 220))]
    assert find_walks(STRAIT, stops) == {(0, 1): 150, (1, 0): 150}


def test_connects_an_isolated_pier_to_a_stop_beyond_400_m(find_walks):
    assert find_walks(STRAIT, [build_stop((0, 60), "ferry"), build_stop((600, -20))])[1, 0] == 600


def test_only_piers_and_stations_connect_beyond_400_m(find_walks):
    pier, station = build_stop((0, 60), "ferry"), build_stop((700, -20), "rail", "MTR-HOK")
    walks = find_walks(STRAIT, [pier, station, build_stop((50, -20))])
    assert (walks[0, 1], (1, 2) in walks) == (700, False)


def test_gives_a_pier_an_entrance_on_the_nearest_street(session, import_ways):
    import_ways(STRAIT)
    pier = build_stop((0, 60), "ferry")
    add_pier_entrances(session, [pier])
    (entrance,) = pier.entrances
    assert (entrance.lat, entrance.lon) == pytest.approx(to_lat_lon((0, -20)), abs=2e-6)


def test_counts_the_walk_along_a_pier_as_its_platform_time(session, import_ways):
    import_ways(STRAIT)
    pier = build_stop((0, 60), "ferry")
    add_pier_entrances(session, [pier])
    assert pier.platform_seconds == 60


def test_gives_a_pier_far_from_any_street_an_entrance_on_the_shore(session, import_ways):
    import_ways(STRAIT)
    pier = build_stop((2000, 60), "ferry")
    add_pier_entrances(session, [pier])
    assert pier.entrances[0].lat == pytest.approx(to_lat_lon((2000, 0))[0], abs=2e-5)
