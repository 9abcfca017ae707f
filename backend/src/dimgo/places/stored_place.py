"""Reads places for replies. A tuple loads several times faster than a `PlaceRow`."""

from typing import Any, NamedTuple

from sqlmodel import Session, text


class StoredPlace(NamedTuple):
    id: str
    category: str
    lat: float
    lon: float
    name_en: str
    name_zh: str
    address_en: str | None
    address_zh: str | None
    website: str | None
    phone: str | None
    opening_hours: str | None
    time_zone: str | None
    photos: list[dict[str, Any]]


STORED_PLACE_COLUMNS = ", ".join(StoredPlace._fields)

_PLACE_QUERY = text(f"""
    SELECT {STORED_PLACE_COLUMNS} FROM place WHERE id = coalesce(
        (SELECT id FROM place WHERE id = :id),
        (SELECT place_id FROM place_source WHERE source_id = :id)
    )
""")


def find_place(session: Session, place_id: str) -> StoredPlace | None:
    """The id of a place that an import merged into another resolves to that other place."""
    row = session.connection().execute(_PLACE_QUERY, {"id": place_id}).first()
    return StoredPlace(*row) if row else None
