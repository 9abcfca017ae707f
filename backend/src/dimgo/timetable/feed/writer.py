"""Serialises the network as the SQLite file of `docs/feed-format.md`."""

import json
import sqlite3
from collections.abc import Collection, Iterable, Iterator, Sequence
from contextlib import closing
from dataclasses import dataclass
from datetime import date
from pathlib import Path

from dimgo.directions.transfers import Transfers
from dimgo.directions.water import WaterBarriers
from dimgo.geocoding.offline_landmarks import OfflineLandmark
from dimgo.search_key import CHARACTER_FOLDING
from dimgo.timetable.feed import tables
from dimgo.timetable.feed.encoding import FeedArrays, encode_array, encode_text_column
from dimgo.timetable.feed.fare_arrays import build_fare_arrays
from dimgo.timetable.feed.ordering import OrderedNetwork
from dimgo.timetable.feed.schedule_arrays import (
    build_pattern_arrays,
    build_stop_arrays,
    build_window_arrays,
)
from dimgo.timetable.feed.shape_arrays import build_shape_arrays
from dimgo.timetable.feed.walking_arrays import build_transfer_arrays, build_water_arrays

FORMAT_VERSION = 1

_SCHEMA_PATH = Path(__file__).with_name("schema.sql")


@dataclass(frozen=True)
class FeedContent:
    ordered: OrderedNetwork
    feed_date: date
    holidays: Collection[date]
    # Its indexes are positions in `ordered.stops`.
    transfers: Transfers
    water: WaterBarriers
    landmarks: Sequence[OfflineLandmark]


def write_feed(content: FeedContent) -> bytes:
    """Return the file. Equal content gives equal bytes, so phones skip an unchanged feed."""
    with closing(sqlite3.connect(":memory:")) as database:
        database.executescript(_SCHEMA_PATH.read_text(encoding="utf-8"))
        database.execute(f"PRAGMA user_version = {FORMAT_VERSION}")
        database.executemany("INSERT INTO metadata VALUES (?, ?)", _list_metadata(content))
        database.executemany("INSERT INTO text_column VALUES (?, ?)", _encode_columns(content))
        database.executemany('INSERT INTO "array" VALUES (?, ?)', _encode_arrays(content))
        database.commit()
        return database.serialize()


def _list_metadata(content: FeedContent) -> list[tuple[str, str]]:
    character_folding = json.dumps(CHARACTER_FOLDING, ensure_ascii=False, separators=(",", ":"))
    return [("feed_date", content.feed_date.isoformat()), ("character_folding", character_folding)]


def _encode_columns(content: FeedContent) -> Iterator[tuple[str, str]]:
    for table_name, rows in _list_table_rows(content).items():
        column_names = tables.COLUMN_NAMES[table_name].split()
        records = [dict(zip(column_names, row, strict=True)) for row in rows]
        for name in column_names:
            yield f"{table_name}.{name}", encode_text_column(record[name] for record in records)


def _encode_arrays(content: FeedContent) -> Iterator[tuple[str, bytes]]:
    for name, (element_type, values) in _build_arrays(content).items():
        yield name, encode_array(name, element_type, values)


def _list_table_rows(content: FeedContent) -> dict[str, Iterable[tables.Row]]:
    return {
        "holiday": [(holiday.isoformat(),) for holiday in sorted(content.holidays)],
        "agency": tables.list_agency_rows(content.ordered),
        "stop": tables.list_stop_rows(content.ordered),
        "route": tables.list_route_rows(content.ordered),
        "pattern": tables.list_pattern_rows(content.ordered),
        "entrance": tables.list_entrance_rows(content.ordered),
        "landmark": tables.list_landmark_rows(content.landmarks),
    }


def _build_arrays(content: FeedContent) -> FeedArrays:
    ordered = content.ordered
    return {
        **build_stop_arrays(ordered),
        **build_pattern_arrays(ordered),
        **build_window_arrays(ordered),
        **build_transfer_arrays(content.transfers, len(ordered.stops)),
        **build_shape_arrays(ordered),
        **build_fare_arrays(ordered),
        **build_water_arrays(content.water),
    }
