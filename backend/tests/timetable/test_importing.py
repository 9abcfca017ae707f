"""Whole imports of the dev sample."""

import gzip
import json
import re
from dataclasses import replace
from zipfile import ZipFile

import pytest
from sqlmodel import Session, delete
from typer.testing import CliRunner

from dev.sample.loading import write_sample_files
from dimgo.cli import cli
from dimgo.directions.importer import import_streets
from dimgo.directions.models import StreetRegion
from dimgo.importing import ImportPart, ImportStateError, hold_import_lock, update_data
from dimgo.sources.errors import SourceError
from dimgo.timetable.importer import import_timetable
from dimgo.timetable.limits import NO_MINIMUM_COUNTS
from dimgo.timetable.service import find_timetable_version
from tests.sample_import import import_directory
from tests.timetable.feed_reader import FeedReader


@pytest.fixture
def files(tmp_path, engine):
    files = write_sample_files(tmp_path)
    with Session(engine) as session, session.begin():
        import_streets(session, files.osm_extract)
    return files


@pytest.fixture
def data_directory(tmp_path, files):
    """A `DATA_DIR` with every required file."""
    return tmp_path


def publish_timetable(engine, files, limits=NO_MINIMUM_COUNTS):
    with Session(engine) as session, session.begin():
        return import_timetable(session, files, limits).feed


def get_version(engine):
    with Session(engine) as session:
        return find_timetable_version(session)


def read_feed(feed):
    return FeedReader(gzip.decompress(feed.gzip_content))


def drop_half_of_the_routes(path):
    """Remove the routes from every table, so that what remains is consistent."""
    with ZipFile(path) as archive:
        tables = {name: archive.read(name).decode().splitlines() for name in archive.namelist()}
    route_ids = [line.split(",")[0] for line in tables["routes.txt"][1::2]]
    dropped_row = re.compile(rf"({'|'.join(route_ids)})[,-]")
    with ZipFile(path, "w") as archive:
        for name, lines in tables.items():
            kept_lines = (
                lines
                if name == "stops.txt"
                else filter(lambda line: not dropped_row.match(line), lines)
            )
            archive.writestr(name, "\n".join(kept_lines))


def run_command(database_url, data_directory, *arguments):
    environment = {"DATABASE_URL": database_url, "DATA_DIR": str(data_directory)}
    return CliRunner().invoke(cli, arguments, env=environment, catch_exceptions=False)


def test_publishes_every_mode_with_holidays_transfers_and_landmarks(engine, data_directory):
    feed = read_feed(import_directory(engine, data_directory).timetable.feed)
    assert {route["mode"] for route in feed.routes} == {"bus", "tram", "ferry", "rail"}
    assert {"date": "2027-02-08"} in feed.select_rows("holiday")
    assert feed.arrays["transferStops"] and feed.select_rows("landmark")


def test_publishes_the_same_file_after_kmb_stops_listing_pole_codes(engine, files):
    first_feed = publish_timetable(engine, files)
    path = files.kmb_directory / "stops.json"
    stops = json.loads(path.read_bytes())
    path.write_text(json.dumps([stop | {"name_en": "STOP"} for stop in stops]))
    assert any(re.match(r"[A-Z]{2}\d{3}\|", stop["codes"]) for stop in read_feed(first_feed).stops)
    assert publish_timetable(engine, files).sha256 == first_feed.sha256


def test_keeps_the_old_feed_when_half_of_the_routes_are_missing(engine, files):
    publish_timetable(engine, files)
    version = get_version(engine)
    drop_half_of_the_routes(files.gtfs_en)
    with pytest.raises(SourceError, match=r"routes\.txt: implausibly small: .* the published feed"):
        publish_timetable(engine, files)
    assert get_version(engine) == version


@pytest.mark.parametrize(
    ("limit_name", "source"),
    [
        ("min_stop_count", "stops.txt"),
        ("min_weekly_departure_count", "frequencies.txt"),
        ("min_fare_count", "fare_attributes.txt"),
        ("min_rail_stop_count", "mtr"),
    ],
)
def test_refuses_a_source_below_its_minimum_count(engine, tmp_path, limit_name, source):
    limits = replace(NO_MINIMUM_COUNTS, **{limit_name: 10**7})
    with pytest.raises(SourceError, match=f"{source}: implausibly small: expected at least"):
        publish_timetable(engine, write_sample_files(tmp_path), limits)


@pytest.mark.parametrize("name", ["mtr_lines_and_stations.csv", "light_rail_routes_and_stops.csv"])
def test_refuses_a_station_list_without_its_last_row(engine, tmp_path, name):
    files = write_sample_files(tmp_path)
    path = files.mtr_directory / name
    path.write_bytes(b"\n".join(path.read_bytes().splitlines()[:-1]))
    with pytest.raises(SourceError, match="truncated station list"):
        publish_timetable(engine, files)


def test_refuses_an_operator_stop_list_that_is_cut_between_rows(engine, files):
    path = files.mtr_directory / "mtr_bus_stops.csv"
    path.write_bytes(b"\n".join(path.read_bytes().splitlines()[:3]))
    with pytest.raises(SourceError, match=r"mtr_bus_stops\.csv: implausibly small"):
        publish_timetable(engine, files, replace(NO_MINIMUM_COUNTS, min_match_share=0.85))


def test_refuses_a_second_import_while_one_runs(engine, tmp_path):
    with hold_import_lock(engine), pytest.raises(ImportStateError, match="another import"):
        import_directory(engine, tmp_path)


def test_asks_for_geography_before_a_timetable_alone(engine, session, settings, data_directory):
    session.exec(delete(StreetRegion))
    session.commit()
    settings.data_dir = data_directory
    with pytest.raises(ImportStateError, match="import geography first"):
        update_data(engine, settings, only=ImportPart.TIMETABLE)


def test_prints_the_file_and_cause_of_a_failure(database_url, data_directory, files):
    files.gtfs_en.write_bytes(files.gtfs_en.read_bytes()[:5000])
    result = run_command(database_url, data_directory, "import-data", "--only", "timetable")
    assert result.exit_code == 1
    assert f"Error: {files.gtfs_en}: truncated or malformed ZIP" in result.stderr


def test_exports_the_published_feed(engine, database_url, files, tmp_path):
    feed = publish_timetable(engine, files)
    run_command(database_url, tmp_path, "export-feed", str(tmp_path / "feed.sqlite"))
    assert (tmp_path / "feed.sqlite").read_bytes() == gzip.decompress(feed.gzip_content)


def test_refuses_to_export_before_the_first_import(engine, database_url, tmp_path):
    result = run_command(database_url, tmp_path, "export-feed", str(tmp_path / "feed.sqlite"))
    assert (result.exit_code, "no timetable has been imported" in result.stderr) == (1, True)
