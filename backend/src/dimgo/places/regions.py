"""Builds the merged records of Hong Kong, of another region's extract, and of the world."""

from collections.abc import Sequence
from dataclasses import replace
from pathlib import Path

import shapely
from scipy.spatial import KDTree

from dimgo.geocoding.context import add_hong_kong_context, add_world_context, project_records
from dimgo.geocoding.countries import HONG_KONG_CODE
from dimgo.geocoding.kinds import OUTLET_KINDS, LocationKind
from dimgo.geometry import HONG_KONG_BOUNDS, compute_haversine_m
from dimgo.places.categories import PlaceCategory
from dimgo.places.chains import apply_chain
from dimgo.places.merging import merge_records
from dimgo.places.records import LocationRecord
from dimgo.places.sources.igeocom_records import IGEOCOM_ID_PREFIX, convert_igeocom_record
from dimgo.places.sources.licence_records import read_licence_records
from dimgo.places.sources.osm_records import convert_osm_feature, read_named_features
from dimgo.places.sources.street_records import read_street_records
from dimgo.places.translations import fill_missing_translations
from dimgo.sources.errors import SourceError
from dimgo.sources.files import SourceFiles
from dimgo.sources.igeocom import read_igeocom
from dimgo.sources.osm import OsmFeature

HONG_KONG_BOUNDARY_ID = "relation/20044132"
# Hong Kong ranks first among equals.
HONG_KONG_BONUS = 5
OTHER_EXTRACT_PENALTY = 5
# A landmark of Hong Kong ranks with foreign ones that have several times its articles.
HONG_KONG_LANDMARK_BONUS = 20
# A landmark belongs to an extract that has a feature within this distance.
EXTRACT_LANDMARK_DISTANCE_M = 1000
# A landmark with the name of a city within this distance is that city.
CITY_NAMESAKE_DISTANCE_M = 30_000


def build_hong_kong_records(
    files: SourceFiles, landmarks: Sequence[LocationRecord]
) -> list[LocationRecord]:
    features = read_named_features(files.osm_extract)
    territory = _find_territory(features)
    gazetteer = read_igeocom(files.igeocom)

    def keep_inside(records: Sequence[LocationRecord]) -> list[LocationRecord]:
        return [r for r in records if shapely.intersects_xy(territory, r.lon, r.lat)]

    records = _merge_sources(
        *keep_inside(_convert_features(features)),
        *filter(None, map(convert_igeocom_record, gazetteer)),
        *read_licence_records(files.restaurant_licences),
        *(
            replace(landmark, prominence=landmark.prominence + HONG_KONG_LANDMARK_BONUS)
            for landmark in keep_inside(landmarks)
        ),
    )
    records += keep_inside(read_street_records(files.osm_extract))
    # The gazetteer has every public station. The others are in a theme park or behind security.
    records = [r for r in records if r.kind is not LocationKind.STATION or _is_in_gazetteer(r)]
    add_hong_kong_context(records, gazetteer)
    for record in records:
        record.prominence += HONG_KONG_BONUS
    return records


def build_extract_records(
    osm_path: Path, landmarks: Sequence[LocationRecord], cities: Sequence[LocationRecord]
) -> list[LocationRecord]:
    osm_records = _convert_features(read_named_features(osm_path))
    if not osm_records:
        raise SourceError(osm_path, "has no named place or area")
    distances_m, _ = KDTree(project_records(osm_records)).query(project_records(landmarks))
    local_landmarks = [
        replace(landmark)
        for landmark, distance_m in zip(landmarks, distances_m, strict=True)
        if distance_m <= EXTRACT_LANDMARK_DISTANCE_M
    ]
    records = _merge_sources(*osm_records, *local_landmarks) + read_street_records(osm_path)
    add_world_context(records, cities)
    for record in records:
        record.prominence -= OTHER_EXTRACT_PENALTY
    return records


def build_world_records(
    landmarks: Sequence[LocationRecord], cities: Sequence[LocationRecord]
) -> list[LocationRecord]:
    """Hong Kong's towns are left out, since its own sources have them in both languages."""
    cities_by_name: dict[str, list[LocationRecord]] = {}
    for city in cities:
        cities_by_name.setdefault(city.name.en, []).append(city)
    records = merge_records(
        [
            landmark
            for landmark in landmarks
            if not any(
                compute_haversine_m(landmark.lat, landmark.lon, city.lat, city.lon)
                <= CITY_NAMESAKE_DISTANCE_M
                for city in cities_by_name.get(landmark.name.en, [])
            )
        ]
    )
    add_world_context(records, cities)
    return records + [city for city in cities if city.country_code != HONG_KONG_CODE]


def _is_in_gazetteer(record: LocationRecord) -> bool:
    return any(source_id.startswith(IGEOCOM_ID_PREFIX) for source_id in record.source_ids)


def _convert_features(features: Sequence[OsmFeature]) -> list[LocationRecord]:
    """The most prominent comes first, so that its name wins a merge."""
    records = filter(None, map(convert_osm_feature, features))
    return sorted(records, key=lambda record: -record.prominence)


def _merge_sources(*source_records: LocationRecord) -> list[LocationRecord]:
    """A record that its source lists twice under one id counts once."""
    records = list({record.source_ids[0]: record for record in source_records}.values())
    outlets = [record for record in records if record.kind in OUTLET_KINDS]
    for outlet in outlets:
        if outlet.category is not PlaceCategory.BIKE_POINT:
            apply_chain(outlet)
    fill_missing_translations(
        outlet for outlet in outlets if outlet.kind is LocationKind.RESTAURANT
    )
    return merge_records(records)


def _find_territory(features: Sequence[OsmFeature]) -> shapely.Geometry:
    """The extract reaches into Shenzhen. One without the boundary is cut to the bounding box."""
    boundaries = (feature.geometry for feature in features if feature.id == HONG_KONG_BOUNDARY_ID)
    territory = next(boundaries, shapely.box(*HONG_KONG_BOUNDS))
    shapely.prepare(territory)
    return territory
