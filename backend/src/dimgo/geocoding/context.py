"""Says where a record is, from the nearest record of a source that knows."""

from collections.abc import Sequence
from typing import Protocol

from scipy.spatial import KDTree

from dimgo.geocoding.countries import HONG_KONG_CODE, get_country_name
from dimgo.geocoding.kinds import LocationKind
from dimgo.geometry import FloatArray, project_to_sphere
from dimgo.places.names import normalise_bilingual_text
from dimgo.places.records import LocationRecord, fill_missing_language
from dimgo.sources.igeocom import IGeoComRecord
from dimgo.text import BilingualText

HONG_KONG_TIME_ZONE = "Asia/Hong_Kong"
# A larger area, such as Kowloon, spans several districts.
MAX_AREA_EXTENT_M = 1500
NEIGHBOUR_CITY_COUNT = 40
# A record belongs to the most prominent city within this distance.
CITY_DISTANCE_M = 8_000
# Further from any city than this, the country is unknown.
COUNTRY_DISTANCE_M = 150_000


class Positioned(Protocol):
    @property
    def lat(self) -> float: ...
    @property
    def lon(self) -> float: ...


def project_records(records: Sequence[Positioned]) -> FloatArray:
    return project_to_sphere([record.lat for record in records], [record.lon for record in records])


def add_hong_kong_context(
    records: Sequence[LocationRecord], gazetteer: Sequence[IGeoComRecord]
) -> None:
    """Set each record's context to its area, or for an area, to its district."""
    territory = get_country_name(HONG_KONG_CODE)
    for record in records:
        record.country_code, record.time_zone = HONG_KONG_CODE, HONG_KONG_TIME_ZONE
        record.context = territory

    entries = [entry for entry in gazetteer if entry.area.en and entry.district.en]
    if not entries:
        return
    _, nearest_indexes = KDTree(project_records(entries)).query(project_records(records))
    for record, index in zip(records, nearest_indexes, strict=True):
        entry = entries[index]
        area = normalise_bilingual_text(
            entry.area.en.replace("Central District", "Central"), entry.area.zh
        )
        record.context_aliases = list(territory)
        if record.kind is not LocationKind.DISTRICT:
            record.context = area
        elif record.extent_m < MAX_AREA_EXTENT_M and record.name.zh not in (
            entry.district.zh,
            territory.zh,
        ):
            record.context = entry.district


def add_world_context(records: Sequence[LocationRecord], cities: Sequence[LocationRecord]) -> None:
    """Set each record's context to its city and country, and its time zone to the city's."""
    distance_rows, index_rows = KDTree(project_records(cities)).query(
        project_records(records), k=NEIGHBOUR_CITY_COUNT, distance_upper_bound=COUNTRY_DISTANCE_M
    )
    for record, distances_m, indexes in zip(records, distance_rows, index_rows, strict=True):
        neighbours = [
            (distance_m, cities[index])
            for distance_m, index in zip(distances_m.tolist(), indexes.tolist(), strict=True)
            if index < len(cities)
        ]
        record.country_code = record.country_code or _infer_country_code(neighbours)
        neighbours = [pair for pair in neighbours if pair[1].country_code == record.country_code]
        record.time_zone = neighbours[0][1].time_zone if neighbours else ""
        record.context = _describe_surroundings(record, neighbours)


def _infer_country_code(neighbours: list[tuple[float, LocationRecord]]) -> str:
    """Return "" in the open country of a border region, where a guess is often wrong."""
    if not neighbours:
        return ""
    distance_m, nearest_city = neighbours[0]
    is_certain = distance_m <= CITY_DISTANCE_M or all(
        city.country_code == nearest_city.country_code for _, city in neighbours[:3]
    )
    return nearest_city.country_code if is_certain else ""


def _describe_surroundings(
    record: LocationRecord, neighbours: list[tuple[float, LocationRecord]]
) -> BilingualText:
    country = get_country_name(record.country_code)
    cities = [city for distance_m, city in neighbours if distance_m <= CITY_DISTANCE_M]
    city = max(cities, key=lambda city: city.prominence, default=None)
    if city is None or city.name.en in (record.name.en, country.en):
        return country
    name = fill_missing_language(city.name)
    return BilingualText(f"{name.en}, {country.en}", f"{country.zh} {name.zh}")
