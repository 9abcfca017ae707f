from dataclasses import replace
from datetime import date

import numpy as np
import pytest

from dimgo.directions.transfers import Transfers
from dimgo.directions.water import WaterBarriers
from dimgo.geocoding.offline_landmarks import OfflineLandmark
from dimgo.text import BilingualText
from dimgo.timetable.feed.encoding import FeedLimitError
from dimgo.timetable.feed.ordering import order_network
from dimgo.timetable.feed.writer import FeedContent, write_feed
from dimgo.timetable.network import Entrance
from tests.timetable.clock_times import parse_time
from tests.timetable.feed_reader import FeedReader
from tests.timetable.gtfs_builder import SourceRoute, Trip, import_gtfs

NO_TRANSFERS = Transfers(*np.empty((3, 0), dtype=int))
NO_WATER = WaterBarriers([], np.empty((0, 2)), np.empty(0, dtype=int))
DETOUR = np.array([[22.304, 114.171], [22.305, 114.171]])


def serialize_network(network, **fields):
    content = FeedContent(order_network(network), date(2026, 9, 11), [], NO_TRANSFERS, NO_WATER, [])
    return write_feed(replace(content, **fields))


def read_feed(network, **fields):
    return FeedReader(serialize_network(network, **fields))


@pytest.fixture
def network(tmp_path):
    return import_gtfs(tmp_path, SourceRoute("1001", fares={(1, 2): 0, (1, 3): 6.7}))


def test_writes_the_format_version(network):
    assert read_feed(network).database.execute("PRAGMA user_version").fetchone()[0] == 1


def test_writes_the_same_bytes_whatever_the_order_of_the_source(tmp_path):
    routes = [SourceRoute("1"), SourceRoute("2", [3, 4], number="2"), SourceRoute("3", [2, 3])]
    forward, backward = import_gtfs(tmp_path, *routes), import_gtfs(tmp_path, *routes[::-1])
    assert serialize_network(forward) == serialize_network(backward)


def test_orders_routes_by_number_then_agency_with_unnumbered_ones_last(tmp_path):
    keys = ["1 KMB", "1 CTB", "1A KMB", "1M KMB", "2 KMB", "10 KMB", "A11 CTB", " TRAM"]
    routes = [
        SourceRoute(str(index), number=number, agency_id=agency_id)
        for index, (number, agency_id) in enumerate(key.split(" ") for key in reversed(keys))
    ]
    feed = read_feed(import_gtfs(tmp_path, *routes))
    assert [f"{route['short_name']} {route['agency_ids']}" for route in feed.routes] == keys


def test_writes_a_line_feed_in_a_name_as_a_space(network):
    stop = next(iter(network.stops.values()))
    network.stops[stop.id] = replace(stop, name=BilingualText("Star\nFerry", "天星碼頭"))
    assert read_feed(network).find_stop(stop.id)["name_en"] == "Star Ferry"


def test_orders_stops_by_latitude(tmp_path):
    feed = read_feed(import_gtfs(tmp_path, SourceRoute("1", [9, 102, 5])))
    assert [stop["id"] for stop in feed.stops] == ["102", "5", "9"]


def test_ranks_stop_names_with_numbers_in_numeric_order(tmp_path):
    feed = read_feed(import_gtfs(tmp_path, SourceRoute("1", [101, 10, 9])))
    assert [feed.find_stop(id)["name_rank"] for id in ("9", "10", "101")] == [0, 1, 2]


def test_indexes_both_visits_of_a_circular_route_to_its_terminus(tmp_path):
    feed = read_feed(import_gtfs(tmp_path, SourceRoute("1", [1, 2, 3, 1])))
    assert feed.get_items("stopVisitStarts", "stopVisitPositions", 0) == [0, 3]


def test_allows_no_alighting_at_the_first_stop_or_boarding_at_the_last(network):
    pattern = network.routes[0].patterns[0]
    pattern.can_board = pattern.can_alight = [True] * 3
    assert read_feed(network).arrays["patternStopFlags"] == [1, 3, 2]


def test_stores_departures(tmp_path):
    feed = read_feed(import_gtfs(tmp_path, SourceRoute("1", trips=[Trip("23:50", "24:10")])))
    assert feed.list_departure_seconds(0, 1) == [*map(parse_time, ["23:50", "24:00", "24:10"])]


def test_distinguishes_a_free_fare_from_an_unknown_one(network):
    feed = read_feed(network)
    assert [feed.get_fare_hkd(0, *seqs) for seqs in [(1, 2), (1, 3), (2, 3)]] == [0, 6.7, None]


def test_keys_through_fares_by_both_stop_indexes(network):
    network.through_fare_cents = {("3", "1"): 1060, ("1", "2"): 490}
    arrays = read_feed(network).arrays
    assert (arrays["throughFareKeys"], arrays["throughFares"]) == ([1, 2 * 65536], [49, 106])


def test_stores_a_hop_shape_without_its_collinear_points(network):
    dense_detour = np.linspace(*DETOUR, num=20)
    network.routes[0].patterns[0].hop_shapes = [dense_detour, np.empty((0, 2))]
    assert read_feed(network).list_shape_points(0, 1) == [*map(tuple, DETOUR)]


@pytest.mark.parametrize(("offset_degrees", "shape_count"), [(0.00002, 1), (0.001, 2)])
def test_shares_a_shape_between_routes_on_the_same_road(tmp_path, offset_degrees, shape_count):
    network = import_gtfs(tmp_path, SourceRoute("1", [1, 2]), SourceRoute("2", [1, 2], number="2"))
    network.routes[0].patterns[0].hop_shapes = [DETOUR]
    network.routes[1].patterns[0].hop_shapes = [DETOUR + np.array([0, offset_degrees])]
    assert max(read_feed(network).arrays["patternStopShapes"]) == shape_count


def test_folds_search_keys_and_skips_aliases_that_another_key_contains(network):
    network.stops["1"].name = BilingualText("Lai Chi Kok", "茘枝角")
    network.stops["1"].aliases = ["LAI CHI", "MEI FOO", "荔枝角"]
    assert read_feed(network).find_stop("1")["search_keys"] == "laichikok|荔枝角|meifoo"


def test_makes_the_star_ferry_searchable_by_its_name(tmp_path):
    ferry = SourceRoute("7030", number="", agency_id="FERRY", route_type=4)
    [route] = read_feed(import_gtfs(tmp_path, ferry)).routes
    assert route["search_keys"].startswith("starferry|天星")


def test_stores_transfers_by_stop(network):
    transfers = Transfers(np.array([0, 2]), np.array([2, 0]), np.array([150, 150]))
    arrays = read_feed(network, transfers=transfers).arrays
    assert (arrays["stopTransferStarts"], arrays["transferStops"]) == ([0, 1, 1, 2], [2, 0])


def test_stores_barriers_and_bridges(network):
    arrays = read_feed(network, water=WaterBarriers([DETOUR], DETOUR, np.array([111]))).arrays
    assert arrays["barrierStarts"] == [0, 2]
    assert arrays["barrierLats"] == arrays["bridgeLats"] == [2230400, 2230500]


def test_stores_entrances(network):
    network.stops["2"].entrances = [Entrance("A1", 22.3061234, 114.17)]
    assert read_feed(network).select_rows("entrance") == [
        {"stop_index": 1, "label": "A1", "lat": 22.30612, "lon": 114.17}
    ]


def test_stores_landmarks_with_search_keys(network):
    landmark = OfflineLandmark(BilingualText("The Peak", "山頂"), "landmark", 22.27, 114.15, [])
    [row] = read_feed(network, landmarks=[landmark]).select_rows("landmark")
    assert row["search_keys"].startswith("thepeak|")


def test_refuses_more_stops_than_the_format_can_index(network):
    network.stops |= {f"x{index}": network.stops["1"] for index in range(65_533)}
    with pytest.raises(FeedLimitError, match="at most 65535 stops, got 65536"):
        order_network(network)


def test_refuses_a_value_that_overflows_its_array(network):
    network.routes[0].patterns[0].offset_seconds[-1] = 70_000
    with pytest.raises(FeedLimitError, match="patternStopOffsets must be 0 to 65535, got 70000"):
        serialize_network(network)
