from dimgo.timetable.network import HOLIDAY, SATURDAY
from dimgo.timetable.report import ImportReport
from tests.timetable.gtfs_builder import (
    SATURDAYS,
    SUNDAYS_AND_HOLIDAYS,
    WEEKDAYS,
    SourceRoute,
    Trip,
    import_gtfs,
    list_departures,
)


def import_pattern(directory, *trips, report=None, **route_fields):
    route = SourceRoute("1001", trips=list(trips) or [Trip()], **route_fields)
    return import_gtfs(directory, route, report=report).routes[0].patterns[0]


def test_includes_the_last_departure_of_a_frequency_window(tmp_path):
    pattern = import_pattern(tmp_path, Trip("22:50", "23:40", 25))
    assert list_departures(pattern) == ["22:50", "23:15", "23:40"]


def test_lists_the_departure_between_two_windows_once(tmp_path):
    pattern = import_pattern(tmp_path, Trip("07:00", "07:20", 10), Trip("07:20", "07:50", 15))
    assert list_departures(pattern) == ["07:00", "07:10", "07:20", "07:35", "07:50"]


def test_adds_no_departure_at_an_end_that_is_off_the_headway(tmp_path):
    assert list_departures(import_pattern(tmp_path, Trip("07:00", "07:25", 20))) == [
        "07:00",
        "07:20",
    ]


def test_reads_a_trip_without_a_frequency_as_one_departure(tmp_path):
    pattern = import_pattern(tmp_path, Trip("07:20"), Trip("18:05"))
    assert list_departures(pattern) == ["07:20", "18:05"]


def test_merges_services_that_overlap_on_one_day(tmp_path):
    trips = [Trip("07:00", "07:20", 10), Trip("07:10", "07:30", 10, SATURDAYS)]
    pattern = import_pattern(tmp_path, *trips)
    assert list_departures(pattern, SATURDAY) == ["07:00", "07:10", "07:20", "07:30"]


def test_keeps_departures_after_midnight_on_their_service_day(tmp_path):
    pattern = import_pattern(tmp_path, Trip("23:55", "24:35", 20, WEEKDAYS))
    assert list_departures(pattern) == ["23:55", "24:15", "24:35"]


def test_keeps_the_clock_times_of_a_route_that_runs_only_at_night(tmp_path):
    pattern = import_pattern(tmp_path, Trip("01:30", "02:30", 30))
    assert list_departures(pattern) == ["01:30", "02:00", "02:30"]


def test_puts_a_daily_departure_after_midnight_at_the_end_of_the_evening(tmp_path):
    pattern = import_pattern(tmp_path, Trip("00:30"), Trip("08:00"), Trip("23:30"))
    assert list_departures(pattern) == ["08:00", "23:30", "24:30"]


def test_keeps_the_date_of_a_departure_after_midnight_that_is_not_daily(tmp_path):
    pattern = import_pattern(tmp_path, Trip("00:30", service_id=SATURDAYS), Trip("23:30"))
    assert list_departures(pattern, SATURDAY) == ["00:30", "23:30"]


def test_runs_only_holiday_services_on_a_holiday(tmp_path):
    trips = [Trip("07:20", service_id=WEEKDAYS), Trip("09:00", service_id=SUNDAYS_AND_HOLIDAYS)]
    assert list_departures(import_pattern(tmp_path, *trips), HOLIDAY) == ["09:00"]


def test_repairs_an_end_time_typed_on_a_12_hour_clock(tmp_path):
    pattern = import_pattern(tmp_path, Trip("22:24", "35:36", 36))
    assert list_departures(pattern) == ["22:24", "23:00", "23:36"]


def test_reports_a_repaired_end_time(tmp_path):
    report = ImportReport()
    import_pattern(tmp_path, Trip("22:24", "35:36", 36), report=report)
    assert [(finding.action, ids) for finding, ids in report.row_ids.items()] == [
        ("repaired", ["1001-1-511-2224"])
    ]


def test_rejects_a_window_that_ends_before_it_starts(tmp_path):
    report = ImportReport()
    pattern = import_pattern(
        tmp_path, Trip("07:00", "07:10"), Trip("09:00", "08:00"), report=report
    )
    assert list_departures(pattern) == ["07:00", "07:10"]
    assert report.count_rejected_rows("frequencies.txt") == 1


def test_splits_the_duration_by_distance_plus_a_penalty_for_each_stop(tmp_path):
    pattern = import_pattern(tmp_path, stops=[1, 2, 6], duration_minutes=10)
    short_hop_m, long_hop_m = 333.6 + 1200, 4 * 333.6 + 1200
    assert pattern.offset_seconds == [0, round(600 * short_hop_m / (short_hop_m + long_hop_m)), 600]


def test_gives_increasing_times_to_a_pattern_of_no_length_or_duration(tmp_path):
    pattern = import_pattern(tmp_path, stops=[1, 101, 1], duration_minutes=0)
    assert pattern.offset_seconds == [0, 20, 40]


def test_keeps_boarding_and_alighting_restrictions(tmp_path):
    pattern = import_pattern(
        tmp_path, stops=[1, 2, 3, 4], no_boarding_stops=(3,), no_alighting_stops=(2,)
    )
    assert pattern.can_board == [True, True, False, False]
    assert pattern.can_alight == [False, False, True, True]


def test_reads_fares_by_stop_sequence(tmp_path):
    pattern = import_pattern(tmp_path, fares={(1, 3): 6.7, (2, 3): 4.1})
    assert pattern.fare_cents == {(1, 3): 670, (2, 3): 410}
