from itertools import pairwise

import pytest

from dimgo.timetable.network import HOLIDAY, SUNDAY
from tests.timetable.clock_times import parse_time
from tests.timetable.rail.schedule_queries import list_departures, select_between
from tests.timetable.rail.source_builder import build_network

TSUEN_WAN_LINE = {"TWL UT": "CEN TST YMT TSW", "TWL DT": "TSW YMT TST CEN"}
EAST_RAIL_LINE = {"EAL UT": "ADM UNI SHS LOW", "EAL LMC-UT": "ADM UNI SHS LMC"}
TSEUNG_KWAN_O_LINE = {
    "TKL UT": "NOP TIK TKO POA",
    "TKL DT": "POA TKO TIK NOP",
    "TKL TKS-UT": "TIK TKO LHP",
    "TKL TKS-DT": "LHP TKO TIK",
}


def build_route(directory, paths):
    return build_network(directory, mtr=paths).routes[0]


def test_runs_from_the_first_train_to_the_last(tmp_path):
    departures = list_departures(build_route(tmp_path, TSUEN_WAN_LINE), "MTR-CEN", "MTR-TSW")

    assert (departures[0], departures[-1]) == (parse_time("06:06"), parse_time("24:54"))


def test_uses_the_peak_headway_in_the_morning_peak(tmp_path):
    departures = list_departures(build_route(tmp_path, TSUEN_WAN_LINE), "MTR-CEN", "MTR-TSW")

    peak_departures = select_between(departures, "08:00", "09:00")
    assert {later - earlier for earlier, later in pairwise(peak_departures)} == {126}


def test_runs_the_sunday_service_on_holidays(tmp_path):
    route = build_route(tmp_path, TSUEN_WAN_LINE)

    holiday_departures = list_departures(route, "MTR-CEN", "MTR-TSW", HOLIDAY)
    assert holiday_departures == list_departures(route, "MTR-CEN", "MTR-TSW", SUNDAY)
    assert holiday_departures != list_departures(route, "MTR-CEN", "MTR-TSW")


def test_starts_an_early_train_mid_line_as_a_short_working(tmp_path):
    route = build_route(tmp_path, TSUEN_WAN_LINE)

    assert list_departures(route, "MTR-YMT", "MTR-CEN")[0] == parse_time("06:01")
    assert [(pattern.id, pattern.kind) for pattern in route.patterns] == [
        ("MTR-TWL-CEN-TSW", "main"),
        ("MTR-TWL-TSW-CEN", "main"),
        ("MTR-TWL-YMT-CEN", "shortWorking"),
    ]


def test_keeps_the_times_of_a_line_whose_terminus_is_not_listed(tmp_path):
    route = build_route(tmp_path, {"TWL UT": "TST YMT"})

    assert list_departures(route, "MTR-TST", "MTR-YMT")[0] == parse_time("06:11")


@pytest.mark.parametrize(
    ("destination", "expected_time"),
    [("MTR-LMC", "21:55"), ("MTR-LOW", "23:27"), ("MTR-SHS", "24:48")],
)
def test_has_a_last_train_for_each_destination(tmp_path, destination, expected_time):
    route = build_route(tmp_path, EAST_RAIL_LINE)

    assert list_departures(route, "MTR-UNI", destination)[-1] == parse_time(expected_time)


def test_offers_a_branch_as_a_labelled_variant(tmp_path):
    route = build_route(tmp_path, EAST_RAIL_LINE)

    [variant] = [pattern for pattern in route.patterns if pattern.kind == "variant"]
    assert (variant.stop_ids[-1], variant.label.en) == ("MTR-LMC", "Lok Ma Chau branch")


def test_interleaves_services_that_share_a_section(tmp_path):
    route = build_route(tmp_path, {"TCL UT": "HOK TSY TUC", "TCL DT": "TUC TSY HOK"})

    departures = select_between(list_departures(route, "MTR-TSY", "MTR-HOK"), "08:00", "09:00")
    assert {later - earlier for earlier, later in pairwise(departures)} == {210}


@pytest.mark.parametrize("stop_ids", [("MTR-NOP", "MTR-LHP"), ("MTR-LHP", "MTR-NOP")])
def test_runs_through_trains_for_lohas_park_only_at_peak_hours(tmp_path, stop_ids):
    departures = list_departures(build_route(tmp_path, TSEUNG_KWAN_O_LINE), *stop_ids)

    assert len(select_between(departures, "08:00", "09:00")) == 9
    assert select_between(departures, "10:00", "16:30") == []


def test_runs_the_lohas_park_shuttle_off_peak(tmp_path):
    departures = list_departures(build_route(tmp_path, TSEUNG_KWAN_O_LINE), "MTR-TIK", "MTR-LHP")

    assert len(select_between(departures, "12:00", "13:00")) == 6


def test_forbids_airport_express_journeys_within_town(tmp_path):
    route = build_route(tmp_path, {"AEL UT": "HOK KOW AIR", "AEL DT": "AIR KOW HOK"})

    to_airport, to_town = route.patterns
    assert to_airport.can_alight == [False, False, True]
    assert to_town.can_board == [True, False, False]
