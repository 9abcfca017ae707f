import multiprocessing

import pytest

from tests.directions.osm_builder import ORIGIN, STRAIT, STRAIT_BRIDGE, to_lat_lon

PARIS = (48.85, 2.35)
SOUTH_SHORE, NORTH_SHORE = (0, -20), (0, 220)


def request_walk(client, start, end, origin=ORIGIN):
    start_text, end_text = ("{},{}".format(*to_lat_lon(point, origin)) for point in (start, end))
    return client.get("/route", params={"mode": "walk", "from": start_text, "to": end_text})


def test_returns_the_line_and_the_walking_time(client, import_ways):
    import_ways(STRAIT)
    route = request_walk(client, SOUTH_SHORE, (800, -20)).json()
    assert (route["distanceM"], route["durationMin"], len(route["polyline"])) == (800, 10, 2)


def test_returns_404_where_no_path_exists(client, import_ways):
    import_ways(STRAIT)
    response = request_walk(client, SOUTH_SHORE, NORTH_SHORE)
    assert response.status_code == 404
    assert response.json() == {"detail": "no walk path connects from and to"}


def test_returns_404_outside_every_region(client, import_ways):
    import_ways(STRAIT)
    assert request_walk(client, SOUTH_SHORE, (800, -20), PARIS).status_code == 404


def test_routes_in_each_imported_region(client, import_ways):
    import_ways(STRAIT)
    import_ways([*STRAIT, STRAIT_BRIDGE], "paris", PARIS)
    assert request_walk(client, SOUTH_SHORE, NORTH_SHORE, PARIS).json()["distanceM"] == 840
    assert request_walk(client, SOUTH_SHORE, (800, -20)).json()["distanceM"] == 800


def test_uses_a_new_import_without_a_restart(client, import_ways):
    import_ways(STRAIT)
    assert request_walk(client, SOUTH_SHORE, NORTH_SHORE).status_code == 404
    import_ways([*STRAIT, STRAIT_BRIDGE])
    assert request_walk(client, SOUTH_SHORE, NORTH_SHORE).status_code == 200


def test_replaces_a_search_process_that_was_killed(client, import_ways):
    import_ways(STRAIT)
    earlier_children = set(multiprocessing.active_children())
    request_walk(client, SOUTH_SHORE, (800, -20))
    (search_process,) = set(multiprocessing.active_children()) - earlier_children
    search_process.kill()
    assert request_walk(client, SOUTH_SHORE, (800, -20)).status_code == 200


@pytest.mark.parametrize(
    ("field", "value"),
    [("mode", "drive"), ("from", "22.3"), ("from", "91,114"), ("to", "nan,nan"), ("to", "1,2,3")],
)
def test_names_the_invalid_parameter(client, field, value):
    parameters = {"mode": "walk", "from": "22.3,114.1", "to": "22.3,114.2", field: value}
    response = client.get("/route", params=parameters)
    assert response.status_code == 422
    assert response.json()["detail"][0]["loc"] == ["query", field]
