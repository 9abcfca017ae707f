import pytest

from dev.sample.operators import write_operator_lists
from dev.sample.transit import read_sample_patterns
from dimgo.arrivals.operator_lists import read_operator_routes
from dimgo.sources.errors import SourceError
from dimgo.sources.files import locate_source_files


@pytest.fixture
def files(tmp_path):
    files = locate_source_files(tmp_path)
    write_operator_lists(files, read_sample_patterns())
    return files


def test_reads_the_lists_of_four_operators(files):
    operators = {route.operator for route in read_operator_routes(files)}

    assert operators == {"KMB", "CTB", "NLB", "MTRB"}


def test_orders_stops_by_number_although_kmb_writes_seq_as_text(files):
    longest = max(read_operator_routes(files), key=lambda route: len(route.stops))

    assert [stop.seq for stop in longest.stops] == list(range(1, 20))


def test_names_a_truncated_file(files):
    path = files.kmb_directory / "route_stops.json"
    path.write_bytes(path.read_bytes()[:500])

    with pytest.raises(SourceError, match=r"route_stops\.json"):
        read_operator_routes(files)


def test_refuses_an_empty_list(files):
    (files.citybus_directory / "stops.json").write_text("[]")

    with pytest.raises(SourceError, match="citybus: lists no route with stops"):
        read_operator_routes(files)
