"""Finds stations, their exits and Light Rail stops in iGeoCom, by English name."""

import re
from collections import defaultdict
from collections.abc import Iterable
from pathlib import Path

from natsort import natsorted

from dimgo.search_key import make_search_key
from dimgo.sources.errors import SourceError
from dimgo.sources.igeocom import IGeoComRecord, read_igeocom
from dimgo.timetable.network import Entrance

STATION_TYPE, EXIT_TYPE, LIGHT_RAIL_TYPE = "RSN", "MTA", "LRA"

_STATION_PREFIX = r"(?:Mass Transit Railway|MTR) (?P<name>.+) Station"
NAME_PATTERNS = {
    STATION_TYPE: re.compile(_STATION_PREFIX),
    EXIT_TYPE: re.compile(_STATION_PREFIX + r"(?:-(?P<label>\w+))? (?:Access|Exit)"),
    LIGHT_RAIL_TYPE: re.compile(r"LR-(?P<name>.+)"),
}


class RailGazetteer:
    def __init__(self, path: Path) -> None:
        self._path = path
        self._points = _index_points(read_igeocom(path))

    def get_position(self, type_code: str, name_en: str) -> tuple[float, float]:
        """Return (lat, lon), or raise `SourceError`: a position cannot be estimated."""
        points = self._points.get((type_code, make_search_key(name_en)))
        if not points:
            cause = f"no TRS/{type_code} record for {name_en!r}, which is in MTR's station list"
            raise SourceError(self._path, cause)
        return points[0].lat, points[0].lon

    def get_exits(self, name_en: str) -> list[Entrance]:
        """Return the lettered exits. Unlettered ones, such as lifts, have no sign to look for."""
        exits = self._points.get((EXIT_TYPE, make_search_key(name_en)), [])
        return natsorted([entrance for entrance in exits if entrance.label] or exits)


def _index_points(records: Iterable[IGeoComRecord]) -> dict[tuple[str, str], list[Entrance]]:
    points = defaultdict(list)
    for record in records:
        pattern = NAME_PATTERNS.get(record.type_code) if record.class_code == "TRS" else None
        if pattern and (match := pattern.fullmatch(record.name.en)):
            label = match.groupdict().get("label") or ""
            key = (record.type_code, make_search_key(match["name"]))
            points[key].append(Entrance(label, record.lat, record.lon))
    return dict(points)
