"""The destinations that the feed carries, so that the planner finds them without a connection."""

from typing import NamedTuple

from sqlmodel import Session, col, select

from dimgo.directions.models import HONG_KONG_REGION
from dimgo.geocoding.kinds import LocationKind
from dimgo.geocoding.models import GeocodeEntry
from dimgo.text import BilingualText

MAX_ALIAS_COUNT = 4

# The most prominent of each kind are taken. Stations and piers are in the feed as stops.
_COUNTS_BY_KIND = {
    LocationKind.AIRPORT: 1,
    LocationKind.BUILDING: 130,
    LocationKind.DISTRICT: 260,
    LocationKind.ESTATE: 930,
    LocationKind.HOSPITAL: 65,
    LocationKind.HOTEL: 380,
    LocationKind.LANDMARK: 280,
    LocationKind.MALL: 300,
    LocationKind.NATURE: 80,
    LocationKind.PARK: 110,
    LocationKind.STREET: 3880,
    LocationKind.UNIVERSITY: 20,
    LocationKind.VENUE: 80,
    LocationKind.VILLAGE: 1260,
}


class OfflineLandmark(NamedTuple):
    name: BilingualText
    kind: LocationKind
    lat: float
    lon: float
    aliases: list[str]


def select_offline_landmarks(session: Session) -> list[OfflineLandmark]:
    """Return Hong Kong's main destinations, the most prominent first."""
    entries = [
        entry
        for kind, count in _COUNTS_BY_KIND.items()
        for entry in session.exec(
            select(GeocodeEntry)
            .where(GeocodeEntry.region == HONG_KONG_REGION, GeocodeEntry.kind == kind)
            .order_by(col(GeocodeEntry.prominence).desc(), col(GeocodeEntry.name_en))
            .limit(count)
        )
    ]
    return [
        OfflineLandmark(
            name=BilingualText(entry.name_en, entry.name_zh),
            kind=LocationKind(entry.kind),
            lat=round(entry.lat, 5),
            lon=round(entry.lon, 5),
            aliases=entry.aliases[:MAX_ALIAS_COUNT],
        )
        for entry in sorted(entries, key=lambda entry: -entry.prominence)
    ]
