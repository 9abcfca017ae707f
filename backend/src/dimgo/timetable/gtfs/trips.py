"""Reads trips and their stop times."""

from pathlib import Path

import polars as pl

from dimgo.sources.csv_table import read_csv_table
from dimgo.timetable.gtfs.calendar import read_day_masks
from dimgo.timetable.gtfs.rows import reject_rows
from dimgo.timetable.report import ImportReport

TRIPS = "trips.txt"
STOP_TIMES = "stop_times.txt"

# The value of pickup_type and drop_off_type that forbids boarding and alighting.
_NOT_AVAILABLE = 1
_CLOCK_TIME = r"^([0-9]{1,2}):([0-5][0-9])(?::([0-5][0-9]))?$"


def parse_seconds(column: str) -> pl.Expr:
    """Convert `H:MM:SS` or `H:MM`, which may exceed 24 hours, to seconds; other text to null."""
    parts = pl.col(column).str.extract_groups(_CLOCK_TIME).struct
    hours, minutes, seconds = (parts.field(name).cast(pl.Int64) for name in "123")
    return (hours * 3600 + minutes * 60 + seconds.fill_null(0)).alias(column)


def read_trips(path: Path, route_ids: list[str], report: ImportReport) -> pl.DataFrame:
    """Return one row for each valid trip.

    The columns are trip_id, route_id, service_id, bound, day_mask and start_seconds, and the lists
    seqs, stop_ids, seconds (null where the source is blank), can_board and can_alight.
    """
    day_masks = read_day_masks(path)
    trips = read_csv_table(path, {"trip_id": str, "route_id": str, "service_id": int}, member=TRIPS)
    trips = trips.join(_read_stop_lists(path), on="trip_id", how="left", maintain_order="left")
    trips = trips.with_columns(
        bound=pl.col("trip_id").str.extract(r"^[^-]+-([12])-").cast(pl.Int64),
        day_mask=pl.col("service_id").replace_strict(day_masks, default=None),
        start_seconds=pl.col("seconds").list.first(),
    )
    seqs, stop_ids = pl.col("seqs"), pl.col("stop_ids")
    end_seconds = pl.col("seconds").list.last()
    requirements = {
        "trip_id is repeated": pl.col("trip_id").is_first_distinct(),
        "trip_id is not <route>-<bound>-<service>-<time>": pl.col("bound").is_not_null(),
        "route_id is not in routes.txt": pl.col("route_id").is_in(route_ids),
        "service_id is not in calendar.txt": pl.col("day_mask").is_not_null(),
        "stop_times.txt has fewer than two stops": stop_ids.list.len() >= 2,
        "stop_times.txt repeats a stop_sequence": seqs.list.n_unique() == seqs.list.len(),
        "stop_times.txt lacks a valid first or last time": end_seconds >= pl.col("start_seconds"),
    }
    trips = reject_rows(trips, requirements, path, TRIPS, "trip_id", report)
    usual_stop_list = stop_ids.list.join("|").mode().sort().first().over("route_id", "bound")
    requirements = {
        "stops differ from the route's other trips": stop_ids.list.join("|") == usual_stop_list
    }
    return reject_rows(trips, requirements, path, TRIPS, "trip_id", report)


def _read_stop_lists(path: Path) -> pl.DataFrame:
    stop_times = read_csv_table(
        path,
        {
            "trip_id": str,
            "stop_sequence": int,
            "stop_id": str,
            "departure_time": str,
            "pickup_type": int,
            "drop_off_type": int,
        },
        member=STOP_TIMES,
        optional=["departure_time", "pickup_type", "drop_off_type"],
    )
    return (
        stop_times.with_columns(parse_seconds("departure_time"))
        .sort("stop_sequence")
        .group_by("trip_id")
        .agg(
            seqs="stop_sequence",
            stop_ids="stop_id",
            seconds="departure_time",
            can_board=pl.col("pickup_type").ne_missing(_NOT_AVAILABLE),
            can_alight=pl.col("drop_off_type").ne_missing(_NOT_AVAILABLE),
        )
    )
