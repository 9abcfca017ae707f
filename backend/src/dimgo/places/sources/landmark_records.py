"""Converts `landmarks.csv`, the world's landmarks from Wikidata and Wikipedia."""

import hashlib
import math
import re
import unicodedata
from pathlib import Path
from typing import Any

from dimgo.geocoding.countries import find_country_code
from dimgo.geocoding.kinds import LocationKind
from dimgo.places.categories import PlaceCategory
from dimgo.places.chinese_names import choose_chinese_name
from dimgo.places.names import strip_title_qualifier
from dimgo.places.photos import WIKIDATA_ID
from dimgo.places.records import LocationRecord
from dimgo.sources.csv_table import ColumnType, read_csv_table
from dimgo.sources.errors import SourceError
from dimgo.text import BilingualText

LANDMARK_COLUMNS: dict[str, ColumnType] = {
    "name_en": str,
    "latitude": float,
    "longitude": float,
    "sitelinks": int,
    "wikidata_id": str,
    "country": str,
    "names_zh": str,
}
# An article's coordinates can be anywhere on a mountain or a lake.
LANDMARK_EXTENT_M = 400
MIN_DISTINCTIVE_SITELINK_COUNT = 25


def read_landmark_records(path: Path) -> list[LocationRecord]:
    """The file is optional."""
    if not path.exists():
        return []
    table = read_csv_table(path, LANDMARK_COLUMNS, optional=["wikidata_id", "country", "names_zh"])
    records: dict[str, LocationRecord] = {}
    records_by_article: dict[tuple[object, ...], LocationRecord] = {}
    for row in table.iter_rows(named=True):
        if abs(row["latitude"]) > 90 or abs(row["longitude"]) > 180:
            position = f"{row['latitude']}, {row['longitude']}"
            raise SourceError(path, f"position of {row['name_en']!r} is out of range: {position}")
        record = _convert_landmark(row)
        first_record = records_by_article.setdefault(_identify_article(row), record)
        if first_record is record:
            records.setdefault(record.source_ids[0], record)
        else:
            first_record.aliases += record.list_names()
    return list(records.values())


def _identify_article(row: dict[str, Any]) -> tuple[object, ...]:
    """Two titles with one position and one large sitelink count are an article renamed."""
    title = row["name_en"] if row["sitelinks"] < MIN_DISTINCTIVE_SITELINK_COUNT else None
    return round(row["latitude"], 3), round(row["longitude"], 3), row["sitelinks"], title


def _convert_landmark(row: dict[str, Any]) -> LocationRecord:
    title = _clean_text(row["name_en"])
    chinese_names = list(filter(None, map(_clean_text, (row["names_zh"] or "").split("|"))))
    wikidata_id = (row["wikidata_id"] or "").upper()
    if not WIKIDATA_ID.fullmatch(wikidata_id):
        wikidata_id = ""
    return LocationRecord(
        source_ids=[f"wd-{wikidata_id}" if wikidata_id else _make_title_id(title, row)],
        name=BilingualText(strip_title_qualifier(title), choose_chinese_name(chinese_names)),
        lat=row["latitude"],
        lon=row["longitude"],
        kind=LocationKind.LANDMARK,
        prominence=_compute_prominence(row["sitelinks"]),
        category=PlaceCategory.ATTRACTION,
        extent_m=LANDMARK_EXTENT_M,
        aliases=chinese_names,
        wikidata_id=wikidata_id,
        country_code=find_country_code(row["country"] or ""),
    )


def _clean_text(text: str) -> str:
    """PostgreSQL cannot store U+0000, and a label is one line."""
    return re.sub(r"[\s\x00-\x1f]+", " ", unicodedata.normalize("NFC", text)).strip()


def _make_title_id(title: str, row: dict[str, Any]) -> str:
    """Whole degrees separate equal titles, and survive a correction of the coordinates."""
    identity = f"{title} {row['latitude']:.0f} {row['longitude']:.0f}"
    return f"wp-{hashlib.sha256(identity.encode()).hexdigest()[:12]}"


def _compute_prominence(sitelink_count: int) -> int:
    """32 for an article in 10 languages, and 67 for one in 177, such as the Eiffel Tower."""
    return round(4 + 12.2 * math.log(max(sitelink_count, 1)))
