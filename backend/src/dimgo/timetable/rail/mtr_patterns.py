"""Lays the services of one MTR line over the stations that MTR lists for it."""

from collections.abc import Iterator, Mapping
from dataclasses import dataclass
from typing import NamedTuple

from dimgo.text import BilingualText
from dimgo.timetable.network import DepartureWindow, Pattern, PatternKind
from dimgo.timetable.rail.departures import build_departure_windows, build_single_departure
from dimgo.timetable.rail.facts import LineFacts, Periods, ServiceFacts
from dimgo.timetable.rail.fares import FareTable, select_pattern_fares
from dimgo.timetable.rail.station_lists import LinePaths, Station

UP, DOWN = 1, 2
DIRECTION_CODES = {UP: "UT", DOWN: "DT"}


@dataclass(frozen=True)
class Line:
    route_id: str
    facts: LineFacts
    paths: LinePaths
    # Seconds from the line's first station, in the up direction, by station code.
    positions: Mapping[str, int]
    fares: FareTable


class Run(NamedTuple):
    """Trains between two station codes. `windows` are the departures from `origin`."""

    origin: str
    destination: str
    branch: str
    windows: list[DepartureWindow]
    label: BilingualText | None = None


def make_stop_id(station_code: str) -> str:
    return f"MTR-{station_code}"


def build_line_patterns(line: Line, periods: Periods) -> list[Pattern]:
    """Return one pattern for each distinct stop sequence, the main ones first."""
    patterns: dict[tuple[Station, ...], Pattern] = {}
    for run in _iterate_runs(line, periods):
        direction = UP if line.positions[run.origin] < line.positions[run.destination] else DOWN
        stations = _select_stations(line, run, direction)
        if len(stations) < 2:
            continue
        if stations not in patterns:
            has_main = any(pattern.direction == direction for pattern in patterns.values())
            kind: PatternKind = "variant" if run.label else "shortWorking"
            patterns[stations] = _build_pattern(
                line, stations, direction, kind if has_main else "main", run.label
            )
        # The run's origin can lie before the first station that MTR's list has.
        delay = abs(line.positions[stations[0].code] - line.positions[run.origin])
        patterns[stations].windows += [
            window._replace(first_seconds=window.first_seconds + delay) for window in run.windows
        ]
    return list(patterns.values())


def _iterate_runs(line: Line, periods: Periods) -> Iterator[Run]:
    main_service = line.facts.services[0]
    for service in line.facts.services:
        first_code, last_code = service.between
        for direction, origin, destination, span in (
            (UP, first_code, last_code, service.up),
            (DOWN, last_code, first_code, service.down),
        ):
            if span is None and (service.up or service.down):
                continue
            windows = build_departure_windows(
                periods,
                service.headways,
                span,
                main_headways=None if service is main_service else main_service.headways,
                shift_seconds=_compute_shift(line, service, direction),
            )
            yield Run(origin, destination, service.branch, windows, service.label)
    for trains in line.facts.extra_trains:
        windows = [build_single_departure(seconds) for seconds in trains.times]
        yield Run(trains.origin, trains.destination, trains.branch, windows)


def _compute_shift(line: Line, service: ServiceFacts, direction: int) -> int:
    """Return the seconds by which the origin of `service` lies ahead of the main service's."""
    end_index, sign = (0, 1) if direction == UP else (1, -1)
    main_origin = line.facts.services[0].between[end_index]
    return sign * (line.positions[service.between[end_index]] - line.positions[main_origin])


def _select_stations(line: Line, run: Run, direction: int) -> tuple[Station, ...]:
    low, high = sorted((line.positions[run.origin], line.positions[run.destination]))
    path = _get_full_path(line.paths, run.branch, direction)
    return tuple(station for station in path if low <= line.positions[station.code] <= high)


def _get_full_path(paths: LinePaths, branch: str, direction: int) -> list[Station]:
    """Return the path of `branch`, continued along the trunk where MTR lists only the shuttle."""
    trunk = paths.get(DIRECTION_CODES[direction], [])
    if not branch:
        return trunk
    path = paths.get(f"{branch}-{DIRECTION_CODES[direction]}", [])
    if path and direction == UP and path[0] in trunk:
        return trunk[: trunk.index(path[0])] + path
    if path and direction == DOWN and path[-1] in trunk:
        return path + trunk[trunk.index(path[-1]) + 1 :]
    return path


def _build_pattern(
    line: Line,
    stations: tuple[Station, ...],
    direction: int,
    kind: PatternKind,
    label: BilingualText | None,
) -> Pattern:
    codes = [station.code for station in stations]
    no_boarding = [codes[-1], *(line.facts.down_alighting_only if direction == DOWN else [])]
    no_alighting = [codes[0], *(line.facts.up_boarding_only if direction == UP else [])]
    return Pattern(
        id=f"{line.route_id}-{codes[0]}-{codes[-1]}",
        direction=direction,
        kind=kind,
        origin=stations[0].name,
        destination=stations[-1].name,
        stop_ids=[make_stop_id(code) for code in codes],
        offset_seconds=[abs(line.positions[code] - line.positions[codes[0]]) for code in codes],
        can_board=[code not in no_boarding for code in codes],
        can_alight=[code not in no_alighting for code in codes],
        windows=[],
        label=label,
        fare_cents=select_pattern_fares(line.fares, stations),
    )
