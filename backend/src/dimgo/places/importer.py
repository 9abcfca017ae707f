"""Imports the places and the geocoding index, which are built from the same records."""

from collections.abc import Sequence
from pathlib import Path

from psycopg.types.json import Jsonb
from sqlmodel import Session, col, delete, text

from dimgo.bulk_insert import copy_rows
from dimgo.directions.models import HONG_KONG_REGION
from dimgo.geocoding.importer import delete_geocode_entries, insert_geocode_entries
from dimgo.places.models import PlaceRow
from dimgo.places.photos import PhotoCatalogue, read_photo_catalogue
from dimgo.places.place_ids import assign_place_ids, list_claimed_source_ids
from dimgo.places.records import LocationRecord, fill_missing_language
from dimgo.places.regions import build_extract_records, build_hong_kong_records, build_world_records
from dimgo.places.search_text import build_search_text
from dimgo.places.sources.city_records import read_city_records
from dimgo.places.sources.landmark_records import read_landmark_records
from dimgo.places.street_pictures import import_street_pictures
from dimgo.sources.errors import SourceError
from dimgo.sources.files import SourceFiles

# The cities, and the landmarks that lie in no imported extract.
WORLD_REGION = "world"
MIN_HONG_KONG_PLACE_COUNT = 19_000
# Rows are stored by cells of about 2 km, so that a search reads few pages.
STORAGE_CELL_DEGREES = 0.02


def import_places(
    session: Session, files: SourceFiles, min_place_count: int = MIN_HONG_KONG_PLACE_COUNT
) -> int:
    """Replace Hong Kong, the world and the street pictures. Return Hong Kong's place count."""
    landmarks = read_landmark_records(files.landmarks)
    if min_place_count and files.landmarks.exists() and not landmarks:
        raise SourceError(files.landmarks, "has no landmarks")
    cities = read_city_records(files.cities)
    records = build_hong_kong_records(files, landmarks)
    place_count = sum(record.category is not None for record in records)
    if place_count < min_place_count:
        cause = f"expected at least {min_place_count} places in Hong Kong, got {place_count}"
        raise SourceError(files.osm_extract.parent, cause)
    if min_place_count and not _has_osm_relation(records):
        raise SourceError(files.osm_extract, "truncated: it ends before its relations")
    import_street_pictures(session, files.street_pictures)
    return _replace_region(session, files, HONG_KONG_REGION, records, landmarks, cities)


def import_region_places(session: Session, files: SourceFiles, region: str, osm_path: Path) -> int:
    """Replace `region` with the content of an OpenStreetMap extract. Return its place count."""
    landmarks = read_landmark_records(files.landmarks)
    cities = read_city_records(files.cities)
    records = build_extract_records(osm_path, landmarks, cities)
    return _replace_region(session, files, region, records, landmarks, cities)


def _has_osm_relation(records: Sequence[LocationRecord]) -> bool:
    """A PBF file that is cut between two blocks still parses. Its relations come last."""
    return any(id_.startswith("osm-r") for record in records for id_ in record.source_ids)


def _replace_region(
    session: Session,
    files: SourceFiles,
    region: str,
    records: Sequence[LocationRecord],
    landmarks: Sequence[LocationRecord],
    cities: Sequence[LocationRecord],
) -> int:
    """The world is rebuilt as well, since it consists of what the regions leave."""
    photos = read_photo_catalogue(files.photo_credits)
    # Readers are not blocked. A second import waits, since ids depend on the stored rows.
    session.connection().execute(text("LOCK TABLE place IN EXCLUSIVE MODE"))
    session.exec(delete(PlaceRow).where(col(PlaceRow.region).in_([region, WORLD_REGION])))
    delete_geocode_entries(session, [region, WORLD_REGION])

    place_count = _insert_records(session, region, records, photos)
    _insert_records(session, WORLD_REGION, build_world_records(landmarks, cities), photos)
    session.connection().execute(text("ANALYZE place, geocode_entry, geocode_key"))
    return place_count


def _insert_records(
    session: Session, region: str, records: Sequence[LocationRecord], photos: PhotoCatalogue
) -> int:
    """Leaves out the places that another region already has, as where two extracts overlap."""
    claimed_ids = list_claimed_source_ids(session)
    records = [record for record in records if claimed_ids.isdisjoint(record.source_ids)]
    places = sorted((record for record in records if record.category), key=_get_storage_order)
    identified_places = list(zip(places, assign_place_ids(session, places), strict=True))
    copy_rows(
        session,
        PlaceRow,
        (_build_place_row(*identified, region, photos) for identified in identified_places),
    )
    other_locations = [(record, None) for record in records if record.category is None]
    insert_geocode_entries(session, region, [*identified_places, *other_locations])
    return len(places)


def _get_storage_order(record: LocationRecord) -> tuple[float, float, str]:
    row, column = record.lat // STORAGE_CELL_DEGREES, record.lon // STORAGE_CELL_DEGREES
    return row, column, record.category or ""


def _build_place_row(
    record: LocationRecord, place_id: str, region: str, photos: PhotoCatalogue
) -> dict[str, object]:
    name, address = fill_missing_language(record.name), fill_missing_language(record.address)
    return {
        "id": place_id,
        "region": region,
        "category": str(record.category),
        "lat": round(record.lat, 6),
        "lon": round(record.lon, 6),
        "search_text": build_search_text(record),
        "name_en": name.en,
        "name_zh": name.zh,
        "address_en": address.en or None,
        "address_zh": address.zh or None,
        "website": record.website or None,
        "phone": record.phone or None,
        "opening_hours": record.opening_hours or None,
        "time_zone": record.time_zone or None,
        "photos": Jsonb([photo.model_dump() for photo in photos.list_photos(record)]),
    }
