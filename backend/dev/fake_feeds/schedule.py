"""The published timetable, read back from the feed file that phones download."""

import gzip
import sqlite3
from collections import defaultdict
from contextlib import closing
from datetime import date, timedelta
from typing import NamedTuple

import numpy as np

from dimgo.arrivals.models import StopLink
from dimgo.timetable.network import HOLIDAY

SECONDS_PER_DAY = 86_400

ARRAY_TYPES = {
    "patternStopStarts": "<u4",
    "patternStops": "<u2",
    "patternStopOffsets": "<u2",
    "patternWindowStarts": "<u4",
    "windowDayMasks": "<u1",
    "windowFirstSeconds": "<u4",
    "windowHeadways": "<u2",
    "windowDepartureCounts": "<u2",
}


class ScheduledPattern(NamedTuple):
    pattern_index: int
    destination_en: str
    is_main: bool
    is_joint: bool


class Schedule:
    def __init__(self, gzip_content: bytes) -> None:
        with closing(sqlite3.connect(":memory:")) as feed:
            feed.deserialize(gzip.decompress(gzip_content))
            blobs = dict(feed.execute("SELECT name, data FROM array"))
            columns = {
                name: lines.split("\n")[:-1]
                for name, lines in feed.execute("SELECT name, lines FROM text_column")
            }
        self._stop_ids: list[str] = columns["stop.id"]
        self._holidays = set(columns["holiday.date"])
        self._arrays: dict[str, list[int]] = {
            name: np.frombuffer(blobs[name], dtype).tolist() for name, dtype in ARRAY_TYPES.items()
        }
        self._patterns = defaultdict(list)
        for index, route_index in enumerate(map(int, columns["pattern.route_index"])):
            key = columns["route.id"][route_index], int(columns["pattern.direction"][index])
            pattern = ScheduledPattern(
                pattern_index=index,
                destination_en=columns["pattern.destination_en"][index],
                is_main=columns["pattern.kind"][index] == "main",
                is_joint="|" in columns["route.agency_ids"][route_index],
            )
            self._patterns[key].append(pattern)

    def find_patterns(self, link: StopLink) -> list[ScheduledPattern]:
        """The feed file has no pattern ids, so the link's stop and destination select them."""
        return [
            pattern
            for pattern in self._patterns[link.route_id, link.direction]
            if pattern.destination_en == link.destination_en
            and self.get_stop_ids(pattern)[link.pattern_seq - 1 :][:1] == [link.stop_id]
        ]

    def get_stop_ids(self, pattern: ScheduledPattern) -> list[str]:
        stop_indexes = self._slice_array("patternStops", "patternStopStarts", pattern)
        return [self._stop_ids[stop_index] for stop_index in stop_indexes]

    def get_offset_seconds(self, pattern: ScheduledPattern, seq: int) -> int:
        return self._slice_array("patternStopOffsets", "patternStopStarts", pattern)[seq - 1]

    def list_departure_seconds(self, pattern: ScheduledPattern, today: date) -> list[int]:
        """Return the departures of yesterday's service to tomorrow's, from the start of `today`."""
        names = ["windowDayMasks", "windowFirstSeconds", "windowHeadways", "windowDepartureCounts"]
        columns = [self._slice_array(name, "patternWindowStarts", pattern) for name in names]
        departures: set[int] = set()
        for day_shift in (-1, 0, 1):
            day_bit = self._get_day_bit(today + timedelta(days=day_shift))
            for day_mask, first_seconds, headway, count in zip(*columns, strict=True):
                if day_mask & day_bit:
                    start = day_shift * SECONDS_PER_DAY + first_seconds
                    departures.update(start + index * headway for index in range(count))
        return sorted(departures)

    def _get_day_bit(self, day: date) -> int:
        return HOLIDAY if day.isoformat() in self._holidays else 1 << day.weekday()

    def _slice_array(self, name: str, starts_name: str, pattern: ScheduledPattern) -> list[int]:
        start, end = self._arrays[starts_name][pattern.pattern_index : pattern.pattern_index + 2]
        return self._arrays[name][start:end]
