"""Reduces the trips to one stop pattern for each route and bound."""

from collections import defaultdict
from collections.abc import Mapping
from pathlib import Path
from typing import Any

from dimgo.sources.source_bytes import describe_source
from dimgo.timetable.gtfs.departures import read_windows
from dimgo.timetable.gtfs.fares import read_fares
from dimgo.timetable.gtfs.interpolation import interpolate_offsets
from dimgo.timetable.gtfs.rows import check_invalid_row_count
from dimgo.timetable.gtfs.trips import STOP_TIMES, read_trips
from dimgo.timetable.network import Pattern, Stop
from dimgo.timetable.report import ImportReport


def read_patterns(
    path: Path, route_ids: list[str], stops: Mapping[str, Stop], report: ImportReport
) -> dict[str, list[Pattern]]:
    """Return the patterns of each source route, with its bound as their direction."""
    trips = read_trips(path, route_ids, report)
    windows, fares = read_windows(path, trips, report), read_fares(path, report)
    first_trips = trips.sort("trip_id").unique(["route_id", "bound"], keep="first")
    stop_ids = {stop_id for stop_ids in first_trips["stop_ids"].to_list() for stop_id in stop_ids}
    _report_unknown_stops(path, stop_ids, stops, report)
    patterns = defaultdict(list)
    for trip in first_trips.sort("route_id", "bound").iter_rows(named=True):
        key = (trip["route_id"], trip["bound"])
        indexes = [index for index, stop_id in enumerate(trip["stop_ids"]) if stop_id in stops]
        if len(indexes) < 2 or not windows.get(key):
            reason = "pattern has no departure or fewer than two valid stops"
            report.reject_rows(STOP_TIMES, reason, [trip["trip_id"]])
            continue
        pattern = _build_pattern(trip, indexes, stops)
        pattern.windows = windows[key]
        source_seqs = [trip["seqs"][index] for index in indexes]
        pattern.fare_cents = _renumber_fares(fares.pop(key, {}), source_seqs)
        patterns[trip["route_id"]].append(pattern)
    return patterns


def _report_unknown_stops(
    path: Path, stop_ids: set[str], stops: Mapping[str, Stop], report: ImportReport
) -> None:
    unknown_ids = sorted(stop_ids - stops.keys())
    reason = "stop_id is not a valid stop of stops.txt"
    check_invalid_row_count(unknown_ids, len(stop_ids), describe_source(path, STOP_TIMES), reason)
    report.repair_rows(STOP_TIMES, f"{reason} and was left out of its routes", unknown_ids)


def _build_pattern(trip: dict[str, Any], indexes: list[int], stops: Mapping[str, Stop]) -> Pattern:
    """Build the pattern of the stops of `trip` at `indexes`."""
    pattern_stops = [stops[trip["stop_ids"][index]] for index in indexes]
    inner_seconds = [trip["seconds"][index] for index in indexes[1:-1]]
    seconds = [trip["seconds"][0], *inner_seconds, trip["seconds"][-1]]
    return Pattern(
        id=f"{trip['route_id']}-{trip['bound']}",
        direction=trip["bound"],
        kind="main",
        origin=pattern_stops[0].name,
        destination=pattern_stops[-1].name,
        stop_ids=[stop.id for stop in pattern_stops],
        offset_seconds=interpolate_offsets(pattern_stops, seconds),
        can_board=[trip["can_board"][index] for index in indexes[:-1]] + [False],
        can_alight=[False] + [trip["can_alight"][index] for index in indexes[1:]],
        windows=[],
    )


def _renumber_fares(
    fare_cents: dict[tuple[int, int], int], source_seqs: list[int]
) -> dict[tuple[int, int], int]:
    """Key `fare_cents` by the pattern's own seq, which differs after a stop was left out."""
    seqs = {source_seq: seq for seq, source_seq in enumerate(source_seqs, start=1)}
    return {
        (seqs[from_seq], seqs[to_seq]): cents
        for (from_seq, to_seq), cents in fare_cents.items()
        if from_seq in seqs and to_seq in seqs
    }
