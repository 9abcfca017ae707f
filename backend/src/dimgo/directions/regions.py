"""Looks up imported regions without loading their graphs."""

from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Engine
from sqlmodel import Session, col, select

from dimgo.directions.models import StreetRegion
from dimgo.directions.schemas import LatLon

# A point can be this far outside the outermost street: about 500 m.
BOUNDS_MARGIN_DEGREES = 0.005


class RegionRevision(NamedTuple):
    name: str
    revision: UUID


def find_regions(engine: Engine, points: Sequence[LatLon]) -> list[RegionRevision]:
    """Return the regions whose bounds contain all of `points`, the smallest region first."""
    west, south = col(StreetRegion.west), col(StreetRegion.south)
    east, north = col(StreetRegion.east), col(StreetRegion.north)
    query = select(StreetRegion.name, StreetRegion.revision)
    for lat, lon in points:
        query = query.where(
            south <= lat + BOUNDS_MARGIN_DEGREES,
            north >= lat - BOUNDS_MARGIN_DEGREES,
            west <= lon + BOUNDS_MARGIN_DEGREES,
            east >= lon - BOUNDS_MARGIN_DEGREES,
        )
    with Session(engine) as session:
        rows = session.exec(query.order_by((east - west) * (north - south)))
        return [RegionRevision(*row) for row in rows]
