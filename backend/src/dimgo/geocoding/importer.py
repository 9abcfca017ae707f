"""Writes the geocoding index. `places/importer.py` supplies the records."""

from collections.abc import Sequence

from sqlmodel import Session, col, delete, func, select

from dimgo.bulk_insert import copy_rows
from dimgo.geocoding.keys import build_context_keys, list_weighted_keys
from dimgo.geocoding.models import GeocodeEntry, GeocodeKey
from dimgo.places.categories import PlaceCategory
from dimgo.places.records import LocationRecord, fill_missing_language


def delete_geocode_entries(session: Session, regions: Sequence[str]) -> None:
    is_in_regions = col(GeocodeEntry.region).in_(regions)
    entry_ids = select(GeocodeEntry.id).where(is_in_regions)
    # The session's own `exec` would fetch the primary key of every deleted row.
    connection = session.connection()
    connection.execute(delete(GeocodeKey).where(col(GeocodeKey.entry_id).in_(entry_ids)))
    connection.execute(delete(GeocodeEntry).where(is_in_regions))


def insert_geocode_entries(
    session: Session, region: str, locations: Sequence[tuple[LocationRecord, str | None]]
) -> None:
    """Index each record, with the id of its place if it is one."""
    first_id = (session.exec(select(func.max(GeocodeEntry.id))).one() or 0) + 1
    entries = [
        (entry_id, record, place_id)
        for entry_id, (record, place_id) in enumerate(locations, start=first_id)
        if record.category is not PlaceCategory.BIKE_POINT
    ]
    copy_rows(session, GeocodeEntry, (_build_entry_row(*entry, region) for entry in entries))
    # Rows in index order insert faster.
    key_rows = sorted(
        (weight, key, entry_id)
        for entry_id, record, _ in entries
        for key, weight in list_weighted_keys(record).items()
    )
    copy_rows(
        session,
        GeocodeKey,
        ({"weight": weight, "key": key, "entry_id": id_} for weight, key, id_ in key_rows),
    )


def _build_entry_row(
    entry_id: int, record: LocationRecord, place_id: str | None, region: str
) -> dict[str, object]:
    name, context = fill_missing_language(record.name), fill_missing_language(record.context)
    return {
        "id": entry_id,
        "region": region,
        "kind": record.kind.value,
        "prominence": record.prominence,
        "lat": round(record.lat, 6),
        "lon": round(record.lon, 6),
        "name_en": name.en,
        "name_zh": name.zh,
        "aliases": [alias for alias in dict.fromkeys(record.aliases) if alias not in name],
        "context_en": context.en or None,
        "context_zh": context.zh or None,
        "context_keys": build_context_keys(record),
        "country_code": record.country_code or None,
        "place_id": place_id,
    }
