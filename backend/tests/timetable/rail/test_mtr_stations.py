import pytest
from structlog.testing import capture_logs

from dimgo.sources.errors import SourceError
from dimgo.timetable.rail.builder import build_rail_network
from tests.timetable.rail.source_builder import build_network, write_sources

SHORT_LINE = {"TWL UT": "CEN ADM"}
STATION_RECORDS = [
    ("RSN", "Mass Transit Railway CEN Station"),
    ("RSN", "Mass Transit Railway ADM Station"),
]


def test_displays_the_common_spelling_and_keeps_the_listed_one_as_an_alias(tmp_path):
    names = {"LAK": ("Lai King", "茘景")}

    stop = build_network(tmp_path, mtr={"TWL UT": "MEF LAK"}, names=names).stops["MTR-LAK"]

    assert stop.name.zh == "荔景"
    assert {"茘景", "荔景站", "Lai King Station"} <= set(stop.aliases)


def test_normalises_the_spaces_in_a_listed_name(tmp_path):
    names = {"CEN": ("Hong\u00a0Kong\tWest", "港\u3000西\0")}
    records = [("RSN", "MTR Hong Kong West Station"), STATION_RECORDS[1]]

    network = build_network(tmp_path, mtr=SHORT_LINE, names=names, records=records)

    assert network.stops["MTR-CEN"].name == ("Hong Kong West", "港 西")


def test_lists_lettered_exits_in_natural_order(tmp_path):
    exits = [
        ("MTA", "Mass Transit Railway CEN Station-A10 Access"),
        ("MTA", "Mass Transit Railway CEN Station Access"),
        ("MTA", "MTR CEN Station-A2 Exit"),
    ]

    network = build_network(tmp_path, mtr=SHORT_LINE, records=STATION_RECORDS + exits)

    assert [entrance.label for entrance in network.stops["MTR-CEN"].entrances] == ["A2", "A10"]


def test_shares_one_stop_between_lines(tmp_path):
    network = build_network(tmp_path, mtr={"TWL UT": "CEN ADM", "SIL UT": "ADM OCP"})

    assert sorted(network.stops) == ["MTR-ADM", "MTR-CEN", "MTR-OCP"]


def test_takes_walking_times_from_the_station_or_the_default(tmp_path):
    stops = build_network(tmp_path, mtr={"TWL UT": "LCK MEF"}).stops

    assert (stops["MTR-LCK"].interchange_seconds, stops["MTR-MEF"].interchange_seconds) == (60, 300)


def test_estimates_and_reports_the_run_time_of_a_new_intermediate_station(tmp_path):
    with capture_logs() as logs:
        network = build_network(tmp_path, mtr={"TWL UT": "CEN NEW ADM"})

    assert network.routes[0].patterns[0].offset_seconds == [0, 60, 120]
    assert [log["station_code"] for log in logs] == ["NEW"]


@pytest.mark.parametrize(
    ("paths", "expected_cause"),
    [
        ({"NOL UT": "KSR KTU"}, "line NOL is not in service_facts.toml"),
        ({"TCL UT": "HOK TUC TCW"}, "terminus TCW of the Tung Chung Line is not in"),
        ({"TWL UT": "CEN TST ADM"}, "station order .* differs"),
        ({"TWL NORTH": "CEN ADM"}, "no TWL service .* calls at CEN"),
        ({"TWL UT": "CEN"}, "must have at least 2 stations"),
    ],
)
def test_rejects_a_station_list_that_the_service_facts_cannot_time(tmp_path, paths, expected_cause):
    with pytest.raises(SourceError, match=rf"mtr_lines_and_stations\.csv: .*{expected_cause}"):
        build_network(tmp_path, mtr=paths)


def test_rejects_a_station_without_a_position(tmp_path):
    with pytest.raises(SourceError, match=r"igeocom.*no TRS/RSN record for 'ADM'"):
        build_network(tmp_path, mtr=SHORT_LINE, records=STATION_RECORDS[:1])


def test_reads_a_list_with_a_bom_crlf_blank_rows_and_padding_like_a_clean_one(tmp_path):
    files = write_sources(tmp_path, mtr=SHORT_LINE)
    expected_network = build_rail_network(files)
    path = files.mtr_directory / "mtr_lines_and_stations.csv"
    text = path.read_text().replace(",", " , ").replace("\n", "\r\n,,,,,,\r\n")

    path.write_text(text, encoding="utf-8-sig", newline="")

    assert build_rail_network(files) == expected_network


def test_reads_codes_in_any_case(tmp_path):
    files = write_sources(tmp_path, mtr=SHORT_LINE)
    expected_network = build_rail_network(files)
    path = files.mtr_directory / "mtr_lines_and_stations.csv"

    path.write_text(path.read_text().replace("TWL,UT,CEN", "twl,ut,cen"))

    assert build_rail_network(files) == expected_network
