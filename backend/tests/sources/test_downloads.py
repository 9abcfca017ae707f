import io
import json
from zipfile import ZipFile

import httpx
import pytest

from dimgo.config import Settings
from dimgo.sources.downloads.catalogue import list_geography_downloads, list_timetable_downloads
from dimgo.sources.downloads.downloader import download_sources
from dimgo.sources.errors import SourceError
from dimgo.sources.files import locate_source_files

URL = "https://publisher.test"


class InterruptedStream(httpx.SyncByteStream):
    def __iter__(self):
        yield build_archive()[:40]
        raise httpx.ReadError("connection reset")


def build_archive():
    buffer = io.BytesIO()
    with ZipFile(buffer, "w") as archive:
        archive.writestr("stops.txt", "stop_id\n1\n")
    return buffer.getvalue()


@pytest.fixture(autouse=True)
def retry_delays(monkeypatch):
    delays = []
    monkeypatch.setattr("tenacity.nap.time.sleep", delays.append)
    return delays


@pytest.fixture
def files(tmp_path):
    return locate_source_files(tmp_path)


def list_downloads(files, settings):
    return list_timetable_downloads(files, settings) + list_geography_downloads(files, settings)


def run_download(files, setting_name, url=URL, **options):
    urls = {setting_name: url, "csdi_files_url": f"{URL}/files"}
    settings = Settings(database_url="postgresql://localhost/unused", **urls)
    downloads = [d for d in list_downloads(files, settings) if d.setting_name == setting_name]
    return download_sources(downloads, settings, **options)


def write_old_file(path):
    path.parent.mkdir(parents=True, exist_ok=True)
    path.write_bytes(b"old")


def read_json(path):
    return json.loads(path.read_bytes())


def test_downloads_a_missing_file(respx_mock, files):
    respx_mock.get(URL).respond(content=build_archive())
    assert run_download(files, "gtfs_en_url") == []
    assert ZipFile(files.gtfs_en).namelist() == ["stops.txt"]


def test_reports_progress_in_bytes(respx_mock, files):
    respx_mock.get(URL).respond(content=build_archive())
    calls, byte_count = [], len(build_archive())
    run_download(files, "gtfs_en_url", on_progress=lambda *call: calls.append(call))
    assert calls[-1] == ("Download gtfs_en.zip", byte_count, byte_count)


def test_makes_no_request_or_write_when_only_optional_files_are_missing(
    respx_mock, files, tmp_path
):
    urls = {name: URL for name in Settings.model_fields if name.endswith("_url")}
    settings = Settings(**urls | {"database_url": "postgresql://localhost/unused"})
    downloads = list_downloads(files, settings)
    for path in (path for download in downloads if download.is_required for path in download.paths):
        write_old_file(path)
    paths_before = set(tmp_path.rglob("*"))
    assert download_sources(downloads, settings) == []
    assert (respx_mock.calls.call_count, set(tmp_path.rglob("*"))) == (0, paths_before)


@pytest.mark.parametrize(
    ("reply", "cause"),
    [
        ({"stream": InterruptedStream()}, "connection reset"),
        ({"content": build_archive()[:-10]}, "not a zip file"),
        ({"html": "<html>Sign in to the network</html>"}, r"not a \.zip file"),
        ({"content": b""}, "is empty"),
        ({"status_code": 404}, "404 Not Found"),
    ],
)
def test_leaves_nothing_after_a_failed_download(respx_mock, files, reply, cause):
    respx_mock.get(URL).respond(**reply)
    with pytest.raises(SourceError, match=rf"gtfs_en\.zip: download failed: .*{cause}"):
        run_download(files, "gtfs_en_url")
    assert list(files.gtfs_en.parent.iterdir()) == []


def test_removes_the_partial_file_of_a_killed_download(respx_mock, files):
    write_old_file(files.gtfs_en.parent / ".download-killed" / "gtfs_en.zip")
    respx_mock.get(URL).respond(content=build_archive())
    run_download(files, "gtfs_en_url")
    assert list(files.gtfs_en.parent.iterdir()) == [files.gtfs_en]


def test_names_the_setting_of_a_file_without_an_address(files):
    with pytest.raises(SourceError, match="GTFS_EN_URL is not set"):
        run_download(files, "gtfs_en_url", url=None)


def test_waits_as_long_as_the_publisher_asks_before_a_retry(respx_mock, files, retry_delays):
    respx_mock.get(URL).side_effect = [
        httpx.Response(429, headers={"Retry-After": "30"}),
        httpx.Response(200, content=build_archive()),
    ]
    run_download(files, "gtfs_en_url")
    assert retry_delays == [30]


def test_replaces_a_file_on_refresh(respx_mock, files):
    write_old_file(files.holidays)
    respx_mock.get(URL).respond(json={"vcalendar": []})
    run_download(files, "holidays_url", refresh=True)
    assert read_json(files.holidays) == {"vcalendar": []}


def test_keeps_the_old_file_when_a_refresh_fails(respx_mock, files):
    write_old_file(files.gtfs_en)
    respx_mock.get(URL).respond(stream=InterruptedStream())
    [warning] = run_download(files, "gtfs_en_url", refresh=True)
    assert warning.endswith("keeping the old one")
    assert files.gtfs_en.read_bytes() == b"old"


@pytest.mark.parametrize("setting_name", ["map_archive_url", "wikidata_url"])
def test_continues_without_an_optional_file(respx_mock, files, setting_name):
    respx_mock.get(url__startswith=URL).respond(500)
    [warning] = run_download(files, setting_name, refresh=True)
    assert warning.endswith("continuing without it")


def test_downloads_the_shape_file_that_the_portal_names(respx_mock, files):
    respx_mock.get(f"{URL}/item").respond(json={"_source": {"fileid": "ab-12"}})
    respx_mock.get(f"{URL}/files/ab12/fgdb").respond(content=build_archive())
    assert run_download(files, "bus_shapes_url", f"{URL}/item", refresh=True) == []
    assert files.bus_shapes.exists()


def test_replaces_neither_kmb_list_when_one_is_empty(respx_mock, files):
    write_old_file(files.kmb_directory / "stops.json")
    write_old_file(files.kmb_directory / "route_stops.json")
    respx_mock.get(f"{URL}/stop").respond(json={"data": [{"stop": "A"}]})
    respx_mock.get(f"{URL}/route-stop").respond(json={"data": []})
    run_download(files, "kmb_lists_url", refresh=True)
    assert {path.read_bytes() for path in files.kmb_directory.iterdir()} == {b"old"}


def test_fails_on_a_reply_of_another_structure(respx_mock, files):
    respx_mock.get(url__startswith=URL).respond(json={"message": "maintenance"})
    with pytest.raises(SourceError, match="unexpected structure"):
        run_download(files, "kmb_lists_url")


def test_joins_the_citybus_lists_of_every_route_and_stop(respx_mock, files):
    route_stops = [{"stop": "002403"}, {"stop": "009999"}]
    respx_mock.get(f"{URL}/route/CTB").respond(json={"data": [{"route": "1"}]})
    respx_mock.get(f"{URL}/route-stop/CTB/1/inbound").respond(json={"data": []})
    respx_mock.get(f"{URL}/route-stop/CTB/1/outbound").respond(json={"data": route_stops})
    respx_mock.get(f"{URL}/stop/002403").respond(json={"data": {"stop": "002403"}})
    respx_mock.get(f"{URL}/stop/009999").respond(json={"data": {}})
    run_download(files, "citybus_lists_url")
    assert read_json(files.citybus_directory / "route_stops.json") == route_stops
    assert read_json(files.citybus_directory / "stops.json") == [{"stop": "002403"}]


def test_stores_nlb_stops_with_their_route_id(respx_mock, files):
    respx_mock.get(f"{URL}/route.php?action=list").respond(json={"routes": [{"routeId": "2"}]})
    respx_mock.get(f"{URL}/stop.php?action=list&routeId=2").respond(json={"stops": [{"stopId": 1}]})
    run_download(files, "nlb_lists_url")
    assert read_json(files.nlb_directory / "route_stops.json") == [
        {"routeId": "2", "stops": [{"stopId": 1}]}
    ]


def test_joins_the_minibus_routes_of_every_region(respx_mock, files):
    respx_mock.get(f"{URL}/route").respond(json={"data": {"routes": {"HKI": ["1"], "NT": ["1"]}}})
    respx_mock.get(f"{URL}/route/HKI/1").respond(json={"data": [{"route_id": 1}]})
    respx_mock.get(f"{URL}/route/NT/1").respond(json={"data": [{"route_id": 2}]})
    run_download(files, "minibus_lists_url", refresh=True)
    assert read_json(files.minibus_directory / "routes.json") == [{"route_id": 1}, {"route_id": 2}]


def test_downloads_each_mtr_table(respx_mock, files):
    respx_mock.get(url__regex=rf"{URL}/\w+\.csv").respond(text="Line Code\nTWL\n")
    run_download(files, "mtr_tables_url")
    assert len(list(files.mtr_directory.glob("*.csv"))) == 6
