import pytest

from dimgo.sources.errors import SourceError
from dimgo.timetable.gtfs.network import build_gtfs_network
from dimgo.timetable.report import ImportReport
from tests.timetable.gtfs_builder import SourceRoute, Trip, import_gtfs, write_gtfs

ROUTE = SourceRoute("1001", fares={(1, 2): 3.0, (1, 3): 6.7})
MANY_ROUTES = [SourceRoute(str(index), number=str(index)) for index in range(30)]


def zero_second_stop_position(tables):
    tables["stops"][1][2:] = [0, 0]


def test_rejects_and_counts_a_stop_at_zero_zero(tmp_path):
    report = ImportReport()
    network = import_gtfs(tmp_path, ROUTE, report=report, edit_tables=zero_second_stop_position)
    assert list(network.stops) == ["1", "3"]
    assert report.count_rejected_rows("stops.txt") == 1


def test_keeps_the_fares_of_a_route_that_lost_a_stop(tmp_path):
    network = import_gtfs(tmp_path, ROUTE, edit_tables=zero_second_stop_position)
    assert network.routes[0].patterns[0].fare_cents == {(1, 2): 670}


def test_rejects_a_trip_whose_stops_differ_from_the_others(tmp_path):
    def reroute_first_trip(tables):
        tables["stop_times"][1][2] = 3

    report = ImportReport()
    route = SourceRoute("1", trips=[Trip("06:00"), Trip("07:00"), Trip("08:00")])
    network = import_gtfs(tmp_path, route, report=report, edit_tables=reroute_first_trip)
    assert network.routes[0].patterns[0].stop_ids == ["1", "2", "3"]
    assert report.count_rejected_rows("trips.txt") == 1


def test_rejects_a_trip_that_repeats_a_stop_sequence(tmp_path):
    def repeat_second_row(tables):
        tables["stop_times"].append(tables["stop_times"][1])

    report = ImportReport()
    import_gtfs(tmp_path, *MANY_ROUTES, report=report, edit_tables=repeat_second_row)
    assert report.count_rejected_rows("trips.txt") == 1


@pytest.mark.parametrize(
    ("table", "column_index", "value"),
    [("frequencies", 1, "０６:00:00"), ("fare_attributes", 0, "1001-1-１-2")],
)
def test_rejects_a_row_with_full_width_digits(tmp_path, table, column_index, value):
    def edit_first_row(tables):
        tables[table][0][column_index] = value

    report = ImportReport()
    import_gtfs(tmp_path, ROUTE, *MANY_ROUTES, report=report, edit_tables=edit_first_row)
    assert report.count_rejected_rows(f"{table}.txt") == 1


def test_reads_stop_times_in_any_order(tmp_path):
    network = import_gtfs(tmp_path, ROUTE, edit_tables=lambda t: t["stop_times"].reverse())
    assert network.routes[0].patterns[0].stop_ids == ["1", "2", "3"]


def test_reads_padded_tables_like_clean_ones(tmp_path):
    def add_padding(text):
        return "\ufeff" + text.replace(",", " , ").replace("\n", "\r\n\r\n")

    padded_network = import_gtfs(tmp_path / "padded", ROUTE, edit_text=add_padding)
    assert padded_network == import_gtfs(tmp_path / "clean", ROUTE)


@pytest.mark.parametrize(
    ("table", "cause"),
    [
        ("routes", "route_id is not in routes.txt in 15 of 30 rows"),
        ("stop_times", "stop_times.txt has fewer than two stops in 15 of 30 rows"),
        ("trips", "route has no valid trip in 15 of 30 rows"),
    ],
)
def test_fails_when_half_of_a_table_is_missing(tmp_path, table, cause):
    def halve_table(tables):
        del tables[table][len(tables[table]) // 2 :]

    with pytest.raises(SourceError, match=cause):
        import_gtfs(tmp_path, *MANY_ROUTES, edit_tables=halve_table)


def test_fails_when_every_row_of_a_table_is_invalid(tmp_path):
    def swap_coordinates(tables):
        tables["stops"] = [[id, name, lon, lat] for id, name, lat, lon in tables["stops"]]

    with pytest.raises(SourceError, match="position is outside Hong Kong in 3 of 3 rows"):
        import_gtfs(tmp_path, ROUTE, edit_tables=swap_coordinates)


def test_fails_when_the_chinese_archive_lacks_many_names(tmp_path):
    files = write_gtfs(tmp_path, MANY_ROUTES)
    write_gtfs(tmp_path / "older", MANY_ROUTES[:5]).gtfs_zh.replace(files.gtfs_zh)
    with pytest.raises(SourceError, match=r"gtfs_tc\.zip:routes\.txt: .* no Chinese translation"):
        build_gtfs_network(files, ImportReport())


def test_fails_when_a_service_id_is_not_a_mask_of_its_days(tmp_path):
    def renumber_service(tables):
        tables["calendar"][0][0] = 1000

    with pytest.raises(SourceError, match="service_id 1000 must be a bit mask"):
        import_gtfs(tmp_path, ROUTE, edit_tables=renumber_service)


def test_returns_no_route_for_tables_without_rows(tmp_path):
    assert import_gtfs(tmp_path).routes == []
