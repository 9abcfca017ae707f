"""Keeps a place's id, and with it its reviews, while the sources change around it."""

from collections.abc import Sequence

from sqlmodel import Session, col, select, text

from dimgo.places.models import PlaceRow, PlaceSource
from dimgo.places.records import LocationRecord

_SAVE_SOURCES = text("""
    INSERT INTO place_source (source_id, place_id)
    SELECT * FROM unnest(CAST(:source_ids AS text[]), CAST(:place_ids AS text[]))
    ON CONFLICT (source_id) DO UPDATE SET place_id = excluded.place_id
""")

_REDIRECT_SOURCES = text("""
    UPDATE place_source SET place_id = new_id
    FROM unnest(CAST(:old_ids AS text[]), CAST(:new_ids AS text[])) AS merges (old_id, new_id)
    WHERE place_id = old_id
""")

# An installation that reviewed both places keeps its review of the surviving one.
_MOVE_REVIEWS = text("""
    UPDATE review SET place_id = :new_id
    WHERE place_id = :old_id AND installation_hash NOT IN (
        SELECT installation_hash FROM review WHERE place_id = :new_id
    )
""")


def list_claimed_source_ids(session: Session) -> set[str]:
    """Return the source ids of the places that are in the database now."""
    statement = select(PlaceSource.source_id).join(
        PlaceRow, col(PlaceRow.id) == PlaceSource.place_id
    )
    return set(session.exec(statement))


def assign_place_ids(session: Session, records: Sequence[LocationRecord]) -> list[str]:
    """Return an id for each record: one that a source of it had before, or its first source id.

    When a place splits, the part with the source that the id came from keeps the id. When places
    merge, the reviews move to the id that remains.
    """
    earlier_ids = dict(session.exec(select(PlaceSource.source_id, PlaceSource.place_id)).all())
    current_source_ids = {source_id for record in records for source_id in record.source_ids}
    assigned_ids: dict[str, LocationRecord] = {}
    for record in records:
        available_ids = (
            place_id
            for place_id in filter(None, map(earlier_ids.get, record.source_ids))
            if place_id not in assigned_ids
            and (place_id in record.source_ids or place_id not in current_source_ids)
        )
        assigned_ids[next(available_ids, record.source_ids[0])] = record

    changed_sources = {
        source_id: place_id
        for place_id, record in assigned_ids.items()
        for source_id in record.source_ids
        if earlier_ids.get(source_id) != place_id
    }
    merged_ids = {
        earlier_ids[source_id]: place_id
        for source_id, place_id in changed_sources.items()
        if source_id in earlier_ids and earlier_ids[source_id] not in assigned_ids
    }
    connection = session.connection()
    # Each former id is itself a source id, so its row redirects requests to the remaining place.
    connection.execute(
        _REDIRECT_SOURCES, {"old_ids": list(merged_ids), "new_ids": list(merged_ids.values())}
    )
    connection.execute(
        _SAVE_SOURCES,
        {"source_ids": list(changed_sources), "place_ids": list(changed_sources.values())},
    )
    for old_id, new_id in merged_ids.items():
        connection.execute(_MOVE_REVIEWS, {"old_id": old_id, "new_id": new_id})
    return list(assigned_ids)
