"""Converts GeoNames' `cities500.zip`."""

import io
import math
import re
from pathlib import Path

from dimgo.geocoding.countries import get_country_name
from dimgo.geocoding.kinds import LocationKind
from dimgo.geocoding.state_table import STATE_NAMES
from dimgo.places.chinese_names import choose_chinese_name
from dimgo.places.names import HAN_RANGES
from dimgo.places.records import LocationRecord
from dimgo.sources.errors import SourceError
from dimgo.sources.source_bytes import read_source_text
from dimgo.text import BilingualText

COLUMN_COUNT = 19
CAPITAL_BONUS = 6
MIN_POPULATION = 100
# Smaller towns' alternate names are mostly transliterations, which would crowd the index.
MIN_POPULATION_FOR_LATIN_ALIASES = 500_000
# Feature codes of a section of a city, and of a former settlement.
DISTRICT_CODE = "PPLX"
FORMER_SETTLEMENT_CODES = ("PPLH", "PPLQ", "PPLW")

_NUMBER = re.compile(r"-?[0-9]+(\.[0-9]+)?([Ee]-[0-9]+)?")
_CHINESE_NAME = re.compile(f"[{HAN_RANGES}][{HAN_RANGES}·]+")
_LATIN_NAME = re.compile(r"[A-Z][a-zà-ÿ][A-Za-zà-ÿ .'-]{2,}|NYC")


def read_city_records(path: Path) -> list[LocationRecord]:
    records = []
    lines = io.StringIO(read_source_text(path, "cities500.txt"), newline=None)
    for line_number, line in enumerate(lines, start=1):
        if not line.strip():
            continue
        cells = [cell.strip() for cell in line.split("\t")]
        try:
            record = _convert_city(cells)
        except ValueError as error:
            raise SourceError(path, f"line {line_number}: {error}") from error
        if cells[7] not in FORMER_SETTLEMENT_CODES:
            records.append(record)
    if not records:
        raise SourceError(path, "has no cities")
    return records


def _convert_city(cells: list[str]) -> LocationRecord:
    if len(cells) != COLUMN_COUNT:
        raise ValueError(f"expected {COLUMN_COUNT} tab-separated columns, got {len(cells)}")
    geoname_id, name, ascii_name, alternate_names, lat_text, lon_text = cells[:6]
    feature_code, country_code, state_code, time_zone = cells[7], cells[8], cells[10], cells[17]
    lat, lon = _parse_number("latitude", lat_text), _parse_number("longitude", lon_text)
    population = _parse_number("population", cells[14] or "0")
    if not (abs(lat) <= 90 and abs(lon) <= 180):
        raise ValueError(f"latitude and longitude are out of range: {lat_text}, {lon_text}")

    alternates = alternate_names.split(",")
    chinese_names = list(filter(_CHINESE_NAME.fullmatch, alternates))
    aliases = [ascii_name, *chinese_names]
    if population >= MIN_POPULATION_FOR_LATIN_ALIASES:
        aliases += filter(_LATIN_NAME.fullmatch, alternates)
    country = get_country_name(country_code)
    state_name = STATE_NAMES.get(country_code, {}).get(state_code)
    return LocationRecord(
        source_ids=[f"geonames-{geoname_id}"],
        name=BilingualText(name, choose_chinese_name(chinese_names)),
        lat=lat,
        lon=lon,
        kind=LocationKind.DISTRICT if feature_code == DISTRICT_CODE else LocationKind.CITY,
        prominence=_compute_prominence(population) + CAPITAL_BONUS * (feature_code == "PPLC"),
        aliases=aliases,
        # Many towns of the United States share a name, and its state codes are in common use.
        context=country._replace(en=f"{state_code}, {country.en}")
        if country_code == "US" and state_code
        else country,
        context_aliases=[state_name] if state_name else [],
        country_code=country_code,
        time_zone=time_zone,
    )


def _parse_number(column: str, text: str) -> float:
    if not _NUMBER.fullmatch(text):
        raise ValueError(f"{column} must be a number, got {text!r}")
    return float(text)


def _compute_prominence(population: float) -> int:
    """22 for a town of 1,000, 48 for a city of 100,000 and 74 for one of 10 million."""
    return round(13 * math.log10(max(population, MIN_POPULATION)) - 17)
