"""The rail network built from DATA_DIR, against MTR's published times where they are at hand."""

import csv
import json
import os
from itertools import pairwise, permutations
from pathlib import Path

import pytest

from dimgo.geometry import compute_haversine_m
from dimgo.sources.files import locate_source_files
from dimgo.timetable.network import MONDAY_TO_FRIDAY, SATURDAY, SUNDAY
from dimgo.timetable.osm_shapes import trace_osm_shapes
from dimgo.timetable.rail.builder import build_rail_network
from tests.timetable.clock_times import parse_time
from tests.timetable.rail.schedule_queries import get_route, list_departures, select_between

DATA_DIRECTORY = Path(os.environ["DATA_DIR"])
FILES = locate_source_files(DATA_DIRECTORY)
REFERENCE_DIRECTORY = DATA_DIRECTORY.parent / "reference" / "mtr"
DAY_MASKS = [MONDAY_TO_FRIDAY, SATURDAY, SUNDAY]
TOLERANCE_SECONDS = 4 * 60

requires_reference = pytest.mark.skipif(
    not REFERENCE_DIRECTORY.exists(), reason=f"{REFERENCE_DIRECTORY} does not exist"
)


@pytest.fixture(scope="module")
def network():
    return build_rail_network(FILES)


def read_rows(path):
    return list(csv.DictReader(path.read_text(encoding="utf-8-sig").splitlines()))


def parse_published_time(text):
    """Parse "0050" or "00:50" into seconds of the service day."""
    seconds = parse_time(f"{text[:2]}:{text[-2:]}")
    return seconds + parse_time("24:00") if seconds < parse_time("04:00") else seconds


def parse_stop_name(text):
    return " ".join(text.split()).split(" (Platform")[0]


def compute_span_error(departures, row):
    return max(
        abs(departures[0] - parse_published_time(row["first_train"])),
        abs(departures[-1] - parse_published_time(row["last_train"])),
    )


def test_has_every_line_and_station(network):
    assert (len(network.routes), len(network.stops)) == (10 + 11, 97 + 68)


def test_gives_every_mtr_station_a_lettered_exit_nearby(network):
    for stop in network.stops.values():
        if stop.id.startswith("MTR"):
            assert stop.entrances, stop.id
        for label, lat, lon in stop.entrances:
            assert label, stop.id
            assert compute_haversine_m(stop.lat, stop.lon, lat, lon) < 700, (stop.id, label)


def test_runs_no_train_between_0200_and_0500(network):
    for route in network.routes:
        for pattern in route.patterns:
            for _, first_seconds, headway_seconds, count in pattern.windows:
                arrival = first_seconds + (count - 1) * headway_seconds + pattern.offset_seconds[-1]
                assert parse_time("05:00") <= first_seconds < arrival < parse_time("26:00")


def test_last_train_from_university_to_lok_ma_chau_leaves_at_2155(network):
    departures = list_departures(get_route(network, "MTR-EAL"), "MTR-UNI", "MTR-LMC")

    assert departures[-1] == parse_time("21:55")


@pytest.mark.parametrize("day_mask", DAY_MASKS)
def test_keeps_every_wait_between_1_and_30_minutes(network, day_mask):
    for route in network.routes:
        for hop in {hop for pattern in route.patterns for hop in pairwise(pattern.stop_ids)}:
            departures = list_departures(route, *hop, day_mask)
            waits = [later - earlier for earlier, later in pairwise(departures)]
            assert 60 <= min(waits) <= max(waits) <= 30 * 60, (route.id, hop)


@pytest.mark.parametrize(
    ("line_code", "hop", "expected_minutes"),
    [
        ("KTL", ("MTR-MOK", "MTR-PRE"), 2.1),
        ("TKL", ("MTR-NOP", "MTR-QUB"), 2.2),
        ("TCL", ("MTR-HOK", "MTR-KOW"), 3.5),
        ("EAL", ("MTR-TAW", "MTR-KOT"), 3),
    ],
)
def test_shared_sections_have_the_published_peak_headway(network, line_code, hop, expected_minutes):
    departures = list_departures(get_route(network, f"MTR-{line_code}"), *hop)

    hourly_count = len(select_between(departures, "08:00", "09:00"))
    assert 60 / hourly_count == pytest.approx(expected_minutes, rel=0.1)


def test_central_to_tsim_sha_tsui_costs_10_60(network):
    assert network.through_fare_cents["MTR-CEN", "MTR-TST"] == 1060


def test_has_a_through_fare_between_any_two_stops_of_a_fare_network(network):
    for fare_network in ("mtr", "lightRail"):
        routes = [route for route in network.routes if route.fare_network == fare_network]
        stop_ids = {s for route in routes for pattern in route.patterns for s in pattern.stop_ids}
        assert set(permutations(stop_ids, 2)) <= network.through_fare_cents.keys()


def test_prices_every_airport_express_journey_that_is_allowed(network):
    to_airport = get_route(network, "MTR-AEL").patterns[0]

    assert to_airport.fare_cents[1, 4] == 12000
    assert to_airport.fare_cents.keys() == {
        (from_seq, to_seq)
        for from_seq, to_seq in permutations(range(1, 6), 2)
        if from_seq < to_seq and to_airport.can_alight[to_seq - 1]
    }


def test_traces_every_hop_along_the_tracks(network):
    trace_osm_shapes(network, FILES)

    for route in network.routes:
        for pattern in route.patterns:
            assert min(len(shape) for shape in pattern.hop_shapes) > 2, pattern.id


@requires_reference
@pytest.mark.parametrize("day_mask", DAY_MASKS)
def test_mtr_first_and_last_trains_match_the_published_ones(network, day_mask):
    # MTR lists these journeys with a change of train.
    indirect_pairs = [
        {"LOW", "LMC"},
        *({"LHP", code} for code in ("NOP", "QUB", "YAT", "HAH", "POA")),
    ]
    for row in read_rows(REFERENCE_DIRECTORY / "first_last_trains.csv"):
        codes = (row["station_code"], row["destination_code"])
        if set(codes) not in indirect_pairs:
            route = get_route(network, f"MTR-{row['line_code']}")
            departures = list_departures(route, *(f"MTR-{code}" for code in codes), day_mask)
            assert compute_span_error(departures, row) <= TOLERANCE_SECONDS, row


@requires_reference
def test_light_rail_first_and_last_trains_match_the_published_ones(network):
    schedule = json.loads((REFERENCE_DIRECTORY / "light_rail_schedule.json").read_text())
    for number, directions in schedule.items():
        route = get_route(network, f"LRT-{number}")
        for pattern in route.patterns:
            rows = directions["circular" if route.is_circular else f"To {pattern.destination.en}"]
            for stop_id in pattern.stop_ids[:-1]:
                stop = network.stops[stop_id]
                names = {stop.name.en, *stop.aliases}
                row = next(row for row in rows if parse_stop_name(row["stop"]) in names)
                departures = list_departures(route, stop_id, pattern.stop_ids[-1])
                assert compute_span_error(departures, row) <= TOLERANCE_SECONDS, (number, row)


@requires_reference
def test_station_positions_match_an_independent_source(network):
    for row in read_rows(REFERENCE_DIRECTORY / "stations.csv"):
        if stop := network.stops.get(f"MTR-{row['station_code']}"):
            position = float(row["latitude"]), float(row["longitude"])
            assert compute_haversine_m(stop.lat, stop.lon, *position) < 300, stop.id
