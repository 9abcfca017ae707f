"""The published feed, against the source files and the values that riders know."""

import csv
import gzip
import io
import random
import re
from dataclasses import replace
from itertools import pairwise
from zipfile import ZipFile

import pytest
from sqlmodel import Session

from dimgo.config import Settings
from dimgo.db import create_database_engine
from dimgo.search_key import make_search_key
from dimgo.sources.files import locate_source_files
from dimgo.timetable.importer import import_timetable
from dimgo.timetable.limits import ImportLimits
from dimgo.timetable.network import HOLIDAY
from dimgo.timetable.service import find_published_feed
from tests.timetable.clock_times import format_time, parse_time
from tests.timetable.feed_reader import FeedReader

SETTINGS = Settings()
FILES = locate_source_files(SETTINGS.data_dir)
LATER_KMB_DIRECTORY = SETTINGS.data_dir.parent / "reference" / "kmb-2027-01"
MONDAY, WEDNESDAY = 1, 4
FARE_ARRAYS = "('patternFareStarts', 'fares', 'throughFareKeys', 'throughFares')"


@pytest.fixture(scope="module")
def session():
    """A session whose changes are rolled back."""
    engine = create_database_engine(SETTINGS.database_url)
    with Session(engine) as session:
        yield session
    engine.dispose()


@pytest.fixture(scope="module")
def gzip_content(session):
    return find_published_feed(session).gzip_content


@pytest.fixture(scope="module")
def feed(gzip_content):
    return FeedReader(gzip.decompress(gzip_content))


def read_gtfs_rows(member):
    with ZipFile(FILES.gtfs_en) as archive, archive.open(member) as file:
        yield from csv.DictReader(io.TextIOWrapper(file, encoding="utf-8-sig"))


def list_departures_from(feed, route_id, stop_id, day_bit):
    return sorted(
        format_time(seconds)
        for pattern in feed.list_patterns(feed.find_route(route_id))
        if feed.list_stop_ids(pattern["pattern_index"])[0] == stop_id
        for seconds in feed.list_departure_seconds(pattern["pattern_index"], day_bit)
    )


def find_routes_by_number(feed, number):
    return [route for route in feed.routes if route["short_name"] == number]


def search_rows(rows, text):
    return [row["id"] for row in rows if make_search_key(text) in row["search_keys"]]


def find_stop_names_by_code(feed, code):
    return [stop["name_en"] for stop in feed.stops if code in stop["codes"].split("|")]


def test_fits_the_size_limits_with_and_without_fares(gzip_content):
    database = FeedReader(gzip.decompress(gzip_content)).database
    database.executescript(f'DELETE FROM "array" WHERE name IN {FARE_ARRAYS}; VACUUM')
    size_without_fares = len(gzip.compress(database.serialize()))
    assert size_without_fares <= 3_500_000
    assert len(gzip_content) - size_without_fares <= 400_000


def test_fares_equal_the_source_table_on_10000_random_stop_pairs(feed):
    fare_rows = [(row["fare_id"], row["price"]) for row in read_gtfs_rows("fare_attributes.txt")]
    source_stops = {}
    for row in read_gtfs_rows("stop_times.txt"):
        route_id, bound = row["trip_id"].split("-")[:2]
        source_stops.setdefault((route_id, bound), {})[int(row["stop_sequence"])] = row["stop_id"]
    pattern_indexes = {}
    for pattern in feed.patterns:
        route, index = feed.routes[pattern["route_index"]], pattern["pattern_index"]
        for route_id in [route["id"], *route["variant_ids"].split("|")]:
            pattern_indexes.setdefault((route_id, *feed.list_stop_ids(index)), []).append(index)

    for fare_id, price in random.Random(1).sample(fare_rows, 10_000):
        route_id, bound, from_seq, to_seq = fare_id.split("-")
        stop_ids = [stop_id for _, stop_id in sorted(source_stops[route_id, bound].items())]
        # Variants of one route can have the same stops, and the feed does not keep their ids.
        indexes = pattern_indexes[route_id, *stop_ids]
        fares = [feed.get_fare_hkd(index, int(from_seq), int(to_seq)) for index in indexes]
        assert float(price) in fares, fare_id


def test_charges_6_7_from_the_first_stop_of_kmb_1(feed):
    pattern = feed.list_patterns(feed.find_route("1001"))[0]
    assert feed.get_fare_hkd(pattern["pattern_index"], 1, 25) == 6.7


def test_charges_10_6_from_central_to_tsim_sha_tsui(feed):
    entry, exit = (feed.find_stop(id)["stop_index"] for id in ("MTR-CEN", "MTR-TST"))
    position = feed.arrays["throughFareKeys"].index(entry * 65536 + exit)
    assert feed.arrays["throughFares"][position] == 106


def test_resolves_every_source_route_to_one_route(feed):
    ids = [
        id for r in feed.routes for id in [r["id"], *r["variant_ids"].split("|")] if id.isdigit()
    ]
    assert sorted(ids) == sorted(row["route_id"] for row in read_gtfs_rows("routes.txt"))


def test_distinguishes_the_five_routes_numbered_1(feed):
    assert [(route["agency_ids"], route["region"]) for route in feed.routes[:5]] == [
        ("KMB", None),
        ("CTB", None),
        ("NLB", None),
        ("GMB", "HKI"),
        ("GMB", "NT"),
    ]


def test_lists_joint_route_101_once(feed):
    routes = [r for r in find_routes_by_number(feed, "101") if r["agency_ids"] != "GMB"]
    assert [route["agency_ids"] for route in routes] == ["KMB|CTB"]


def test_lists_87d_once_with_labelled_special_departures(feed):
    [route] = find_routes_by_number(feed, "87D")
    assert route["id"] == "1371"
    assert any("Ma On Shan" in (p["label_en"] or "") for p in feed.list_patterns(route))


def test_labels_each_variant_of_a_direction_differently(feed):
    variants = [p for p in feed.patterns if p["kind"] == "variant"]
    labels = {(p["route_index"], p["direction"], p["label_en"], p["label_zh"]) for p in variants}
    assert len(labels) == len(variants)
    assert all(p["label_en"] and p["label_zh"] for p in variants)


def test_shows_the_destination_signs_of_kmb_1a(feed):
    [route] = [r for r in find_routes_by_number(feed, "1A") if r["agency_ids"] == "KMB"]
    main_patterns = [p for p in feed.list_patterns(route) if p["kind"] == "main"]
    assert [p["destination_en"] for p in main_patterns] == ["Star Ferry", "Sau Mau Ping"]


def test_leaves_no_source_markup_in_names(feed):
    names = [row[column] for row in feed.stops for column in ("name_en", "name_zh")]
    names += [p[column] for p in feed.patterns for column in ("destination_en", "destination_zh")]
    assert [name for name in names if re.search(r"[\[\]|<>\t]|  |^$|\b(ROAD|STREET)\b", name)] == []


@pytest.mark.parametrize(
    ("text", "stop_id"),
    [
        ("铜锣湾", "MTR-CAB"),
        ("causeway  bay", "MTR-CAB"),
        ("荔枝角", "MTR-LCK"),
        ("中港城第6座", "20000446"),
    ],
)
def test_has_search_keys_for_a_stop(feed, text, stop_id):
    assert stop_id in search_rows(feed.stops, text)


@pytest.mark.parametrize(
    ("text", "route_ids"),
    [
        ("tram", {"4001", "5001"}),
        ("電車", {"4001"}),
        ("star ferry", {"7030", "7031"}),
        ("天星", {"7030", "7031"}),
    ],
)
def test_has_search_keys_for_a_route_without_a_number(feed, text, route_ids):
    assert route_ids <= set(search_rows(feed.routes, text))


def test_includes_the_last_kmb_1(feed):
    assert list_departures_from(feed, "1001", "4001", WEDNESDAY)[-1] == "23:40"


def test_keeps_kmb_6_after_midnight_on_the_previous_service_day(feed):
    assert "24:35" in list_departures_from(feed, "1253", "4025", WEDNESDAY)


def test_runs_n21_at_night(feed):
    assert {"01:30", "02:00", "02:30"} <= set(list_departures_from(feed, "1695", "4025", WEDNESDAY))


def test_does_not_run_287p_on_a_holiday_that_the_gtfs_lacks(feed):
    assert {"date": "2027-02-08"} in feed.select_rows("holiday")
    assert list_departures_from(feed, "1000035", "13214", HOLIDAY) == []
    assert "07:20" in list_departures_from(feed, "1000035", "13214", MONDAY)


def test_gives_circular_kmb_10_one_direction(feed):
    route = feed.find_route("1002")
    assert route["is_circular"]
    assert {pattern["direction"] for pattern in feed.list_patterns(route)} == {1}


def test_gives_the_morning_and_evening_trips_of_4x_opposite_directions(feed):
    patterns = feed.list_patterns(feed.find_route("8257"))
    main_patterns = [pattern for pattern in patterns if pattern["kind"] == "main"]
    assert [pattern["destination_en"] for pattern in main_patterns] == ["Central", "Wah Fu"]


def test_runs_no_minibus_all_night_for_a_mistyped_window(feed):
    patterns = feed.list_patterns(feed.find_route("2004091"))
    departures = [feed.list_departure_seconds(p["pattern_index"], MONDAY) for p in patterns]
    assert max(seconds for times in departures for seconds in times) < parse_time("25:00")


def test_increases_the_time_at_every_stop(feed):
    for index in range(len(feed.patterns)):
        offsets = feed.get_items("patternStopStarts", "patternStopOffsets", index)
        assert all(earlier < later for earlier, later in pairwise(offsets))


def test_has_a_shape_for_nine_in_ten_patterns(feed):
    has_shape = [
        any(feed.get_items("patternStopStarts", "patternStopShapes", index))
        for index in range(len(feed.patterns))
    ]
    assert sum(has_shape) >= 0.9 * len(has_shape)


@pytest.mark.skipif(not LATER_KMB_DIRECTORY.exists(), reason=f"needs {LATER_KMB_DIRECTORY}")
def test_keeps_pole_codes_after_importing_lists_without_them(session, feed):
    files = replace(FILES, kmb_directory=LATER_KMB_DIRECTORY)
    later_feed = import_timetable(session, files, ImportLimits()).feed
    session.rollback()
    for reader in (feed, FeedReader(gzip.decompress(later_feed.gzip_content))):
        assert find_stop_names_by_code(reader, "KC738") == ["La Salle Road"]
