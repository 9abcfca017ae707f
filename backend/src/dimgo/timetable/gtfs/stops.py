"""Reads `stops.txt` in both languages."""

import polars as pl

from dimgo.geometry import HONG_KONG_BOUNDS
from dimgo.sources.csv_table import read_csv_table
from dimgo.sources.files import SourceFiles
from dimgo.text import BilingualText
from dimgo.timetable.gtfs.rows import reject_rows
from dimgo.timetable.gtfs.translations import join_chinese_column
from dimgo.timetable.names.stop_names import parse_stop_names
from dimgo.timetable.network import Stop
from dimgo.timetable.report import ImportReport

STOPS = "stops.txt"


def read_stops(files: SourceFiles, report: ImportReport) -> dict[str, Stop]:
    """Return the valid stops by id. Their mode is "bus" until a route assigns its own."""
    table = read_csv_table(
        files.gtfs_en,
        {"stop_id": str, "stop_name": str, "stop_lat": float, "stop_lon": float},
        member=STOPS,
        optional=["stop_name", "stop_lat", "stop_lon"],
    )
    west, south, east, north = HONG_KONG_BOUNDS
    requirements = {
        "stop_id is repeated": pl.col("stop_id").is_first_distinct(),
        "stop_name is empty": pl.col("stop_name").is_not_null(),
        "position is outside Hong Kong": pl.col("stop_lat").is_between(south, north)
        & pl.col("stop_lon").is_between(west, east),
    }
    table = reject_rows(table, requirements, files.gtfs_en, STOPS, "stop_id", report)
    table = join_chinese_column(table, files, STOPS, "stop_id", "stop_name", report)
    stops = {}
    for stop_id, name_en, lat, lon, name_zh in table.iter_rows():
        name, aliases = parse_stop_names(BilingualText(name_en, name_zh))
        stops[stop_id] = Stop(stop_id, name, lat, lon, "bus", aliases=aliases)
    return stops
