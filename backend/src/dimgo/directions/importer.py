"""Imports the street graph and the water of an OpenStreetMap extract."""

from pathlib import Path

import shapely
from sqlmodel import Session, col, delete

from dimgo.directions.edges import build_street_edges, select_usable_ways
from dimgo.directions.models import HONG_KONG_REGION, StreetRegion
from dimgo.directions.projection import Projection
from dimgo.directions.water_areas import build_water, select_structures
from dimgo.geometry import BoundingBox
from dimgo.sources.errors import SourceError
from dimgo.sources.osm import read_osm_features

LINE_FILTERS = ["highway", "man_made=pier", "natural=coastline"]
AREA_FILTERS = [*LINE_FILTERS, "natural=water", "waterway=riverbank", "building"]


def import_streets(session: Session, osm_path: Path, region: str = HONG_KONG_REGION) -> None:
    """Replace the streets of `region`. Other regions are unchanged."""
    areas = read_osm_features(osm_path, "multipolygons", AREA_FILTERS)
    features = read_osm_features(osm_path, "lines", LINE_FILTERS) + areas
    ways, flags = select_usable_ways(features)
    if len(ways) == 0:
        raise SourceError(osm_path, "contains no way that can be walked or cycled")

    bounds = BoundingBox(*shapely.total_bounds(ways).tolist())
    projection = Projection(bounds)
    water = build_water(features, projection)
    session.exec(delete(StreetRegion).where(col(StreetRegion.name) == region))
    session.add(
        StreetRegion(
            name=region,
            **bounds._asdict(),
            edges_npz=build_street_edges(ways, flags).to_npz(),
            water_wkb=water.wkb,
            structures_wkb=select_structures(areas, water, projection).wkb,
        )
    )
    session.flush()
