"""Turns trips and `frequencies.txt` into each pattern's departure windows."""

from collections import defaultdict
from collections.abc import Iterator
from pathlib import Path

import polars as pl

from dimgo.sources.csv_table import read_csv_table
from dimgo.timetable.gtfs.rows import reject_rows
from dimgo.timetable.gtfs.trips import parse_seconds
from dimgo.timetable.network import SINGLE_DEPARTURE_HEADWAY_SECONDS, DepartureWindow
from dimgo.timetable.report import ImportReport

FREQUENCIES = "frequencies.txt"

_HOUR_SECONDS = 3600
_NOON_SECONDS = 12 * _HOUR_SECONDS
_DAY_SECONDS = 24 * _HOUR_SECONDS
_EARLIEST_DAY_START_SECONDS = 4 * _HOUR_SECONDS
# Night routes end by 07:00 of the next day.
_LATEST_END_SECONDS = 31 * _HOUR_SECONDS
# Departures further apart than this are single trips, not a service at that headway.
_MAX_HEADWAY_SECONDS = 2 * _HOUR_SECONDS
_DAY_BITS = [1 << bit for bit in range(8)]


def read_windows(
    path: Path, trips: pl.DataFrame, report: ImportReport
) -> dict[tuple[str, int], list[DepartureWindow]]:
    """Return the windows of each (route id, bound). No departure is in two of them."""
    frequencies = _read_frequencies(path, report)
    rows = trips.join(frequencies, on="trip_id", how="left").filter(
        pl.col("is_valid").fill_null(True)
    )
    # Departure times by day mask, for each (route id, bound).
    departures: dict[tuple[str, int], dict[int, set[int]]] = defaultdict(lambda: defaultdict(set))
    columns = ("route_id", "bound", "day_mask", "start_seconds")
    for route_id, bound, day_mask, trip_start, start, end, headway in rows.select(
        *columns, "start_time", "end_time", "headway_secs"
    ).iter_rows():
        # The source's end_time is the last departure, although GTFS defines it as exclusive.
        times = range(start, end + 1, headway) if headway else [trip_start]
        departures[route_id, bound][day_mask].update(times)
    return {key: _build_windows(times_by_mask) for key, times_by_mask in departures.items()}


def _build_windows(times_by_day_mask: dict[int, set[int]]) -> list[DepartureWindow]:
    """Return windows that hold each departure of each day exactly once."""
    times_by_day = [
        set().union(*(times for mask, times in times_by_day_mask.items() if mask & day_bit))
        for day_bit in _DAY_BITS
    ]
    day_masks: dict[tuple[int, int, int], int] = defaultdict(int)
    for day_bit, times in zip(_DAY_BITS, _move_night_departures(times_by_day), strict=True):
        for run in _split_even_runs(sorted(times)):
            day_masks[run] |= day_bit
    return [DepartureWindow(day_mask, *run) for run, day_mask in sorted(day_masks.items())]


def _move_night_departures(times_by_day: list[set[int]]) -> list[set[int]]:
    """Write a daily 00:30 that continues the evening's service as 24:30: it is last, not first.

    The source uses both encodings. Only for a daily departure do they mean the same dates.
    """
    all_times = set().union(*times_by_day)
    if max(all_times, default=0) < _NOON_SECONDS:
        return times_by_day
    night_end = _LATEST_END_SECONDS - _DAY_SECONDS
    runs_in_morning = any(night_end < time < _NOON_SECONDS for time in all_times)
    day_start = _EARLIEST_DAY_START_SECONDS if runs_in_morning else _NOON_SECONDS
    night_times = {time for time in set.intersection(*times_by_day) if time < day_start}
    moved_times = {time + _DAY_SECONDS for time in night_times}
    return [(times - night_times) | moved_times for times in times_by_day]


def _split_even_runs(times: list[int]) -> Iterator[tuple[int, int, int]]:
    """Yield (first time, headway, count) of each run of evenly spaced `times`."""
    start = 0
    while start < len(times):
        end = start + 1
        headway = times[end] - times[start] if end < len(times) else 0
        if not 0 < headway <= _MAX_HEADWAY_SECONDS:
            yield times[start], SINGLE_DEPARTURE_HEADWAY_SECONDS, 1
        else:
            while end < len(times) and times[end] - times[end - 1] == headway:
                end += 1
            yield times[start], headway, end - start
        start = end


def _read_frequencies(path: Path, report: ImportReport) -> pl.DataFrame:
    """Return every row, with `is_valid` false for a rejected one, whose trip must not run."""
    table = read_csv_table(
        path,
        {"trip_id": str, "start_time": str, "end_time": str, "headway_secs": int},
        member=FREQUENCIES,
    ).with_row_index()
    table = table.with_columns(parse_seconds("start_time"), parse_seconds("end_time"))
    table = _repair_late_end_times(table, report)
    start, end = pl.col("start_time"), pl.col("end_time")
    requirements = {
        "start_time and end_time are not a valid period": start <= end,
        "end_time is after 31:00": end <= _LATEST_END_SECONDS,
        "headway_secs is less than 30": pl.col("headway_secs") >= 30,
    }
    valid_rows = reject_rows(table, requirements, path, FREQUENCIES, "trip_id", report)
    return table.with_columns(is_valid=pl.col("index").is_in(valid_rows["index"].implode()))


def _repair_late_end_times(table: pl.DataFrame, report: ImportReport) -> pl.DataFrame:
    """Read 22:24 to 35:36 as 22:24 to 23:36: the end was typed as 11:36, on a 12-hour clock."""
    end = pl.col("end_time")
    repaired_end = end - 12 * _HOUR_SECONDS
    is_mistyped = (end > _LATEST_END_SECONDS) & (repaired_end >= pl.col("start_time"))
    reason = "end_time is after 31:00 and was moved 12 hours earlier"
    report.repair_rows(FREQUENCIES, reason, table.filter(is_mistyped)["trip_id"])
    return table.with_columns(end_time=pl.when(is_mistyped).then(repaired_end).otherwise(end))
