"""Run times along an MTR line, checked against the stations that MTR lists."""

from collections.abc import Mapping, Sequence
from pathlib import Path

import numpy as np
import structlog

from dimgo.geometry import compute_haversine_m
from dimgo.sources.errors import SourceError
from dimgo.timetable.network import Stop
from dimgo.timetable.rail.facts import SERVICE_FACTS_PATH, LineFacts
from dimgo.timetable.rail.mtr_patterns import make_stop_id
from dimgo.timetable.rail.station_lists import LinePaths

logger = structlog.get_logger()


def compute_positions(
    list_path: Path, facts: LineFacts, paths: LinePaths, stops: Mapping[str, Stop]
) -> dict[str, int]:
    """Return `Line.positions`. A new station between known ones is estimated and logged.

    A new terminus raises `SourceError`, since it changes the line's first and last trains.
    """
    facts_name = SERVICE_FACTS_PATH.name
    positions = {code: round(minutes * 60) for code, minutes in facts.stations.items()}
    for path in paths.values():
        codes = [station.code for station in path]
        for terminus in (codes[0], codes[-1]):
            if terminus not in facts.stations:
                cause = f"terminus {terminus} of the {facts.name.en} is not in {facts_name}"
                raise SourceError(list_path, cause)
        for code, seconds in _interpolate_missing_positions(codes, positions, stops).items():
            positions[code] = seconds
            logger.warning("rail_run_time_estimated", line=facts.name.en, station_code=code)
        steps = np.diff([positions[code] for code in codes])
        if not ((steps > 0).all() or (steps < 0).all()):
            raise SourceError(list_path, f"station order {codes} differs from {facts_name}")
    return positions


def _interpolate_missing_positions(
    codes: Sequence[str], positions: Mapping[str, int], stops: Mapping[str, Stop]
) -> dict[str, int]:
    lats = [stops[make_stop_id(code)].lat for code in codes]
    lons = [stops[make_stop_id(code)].lon for code in codes]
    metres = np.cumsum([0, *compute_haversine_m(lats[:-1], lons[:-1], lats[1:], lons[1:])])
    known_metres = metres[[code in positions for code in codes]]
    known_seconds = [positions[code] for code in codes if code in positions]
    estimates = np.interp(metres, known_metres, known_seconds)
    return {
        code: round(seconds)
        for code, seconds in zip(codes, estimates, strict=True)
        if code not in positions
    }
