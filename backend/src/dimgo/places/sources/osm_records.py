"""Converts the named nodes and areas of an OpenStreetMap extract."""

import math
import re
from pathlib import Path

from shapely import Point
from shapely.geometry.base import BaseGeometry

from dimgo.geocoding.kinds import LocationKind
from dimgo.geometry import EARTH_RADIUS_M, HONG_KONG_BOUNDS
from dimgo.places.categories import PlaceCategory
from dimgo.places.names import strip_company_suffix
from dimgo.places.photos import list_tagged_photo_files
from dimgo.places.records import NO_TEXT, LocationRecord
from dimgo.places.sources import osm_tags
from dimgo.places.sources.osm_classes import classify_tags
from dimgo.places.sources.station_names import name_light_rail_stop, name_station
from dimgo.places.websites import normalise_website
from dimgo.sources.osm import OsmFeature, Tags, read_osm_features
from dimgo.text import BilingualText

METRES_PER_DEGREE = math.radians(EARTH_RADIUS_M)
MAX_AREA_BONUS = 10

_FEATURE_FILTERS = ["name", "name:en", "brand", "amenity=bicycle_parking", "amenity=bicycle_rental"]
_DEFAULT_NAMES = {
    "bicycle_parking": BilingualText("Bicycle Parking", "單車泊位"),
    "bicycle_rental": BilingualText("Bicycle Rental", "單車租賃"),
}
# Names that mean something only within an estate: "Block 7", "House C", "第3座", "102".
_UNIT_NAME = re.compile(
    r"(block|blk|house|tower|flat|phase|villa|unit|no|site|lot)\b\.? ?(\w{1,2}|\w{0,2}\d\S*)"
    r"|第?[a-z\d一二三四五六七八九十]+[座期號棟][屋洋房]*|[a-z]?[\d\W]+[a-z]?|[a-z]",
    re.IGNORECASE,
)


def read_named_features(osm_path: Path) -> list[OsmFeature]:
    return [
        *read_osm_features(osm_path, "points", _FEATURE_FILTERS),
        *read_osm_features(osm_path, "multipolygons", _FEATURE_FILTERS),
    ]


def make_osm_source_id(feature: OsmFeature) -> str:
    element_type, element_id = feature.id.split("/")
    return f"osm-{element_type[0]}{element_id}"


def convert_osm_feature(feature: OsmFeature) -> LocationRecord | None:
    """Return None for a feature that riders would not look for."""
    tags = feature.tags
    location_class = classify_tags(tags)
    if location_class is None or _is_private_station(tags):
        return None
    name = _read_name(tags, location_class.category)
    if not any(name):
        return None

    point = _find_label_point(feature.geometry)
    area_m2 = feature.geometry.area * METRES_PER_DEGREE**2 * math.cos(math.radians(point.y))
    if location_class.kind is LocationKind.STATION and HONG_KONG_BOUNDS.contains(point.y, point.x):
        is_light_rail = tags.get("station") == "light_rail"
        name = name_light_rail_stop(name) if is_light_rail else name_station(name)
    prominence = (
        location_class.prominence
        + osm_tags.compute_notability_bonus(tags)
        + _compute_area_bonus(area_m2)
    )
    aliases = osm_tags.read_aliases(tags)
    if location_class.kind is LocationKind.LANDMARK:
        aliases += osm_tags.read_article_titles(tags)
    return LocationRecord(
        source_ids=[make_osm_source_id(feature)],
        name=name,
        lat=point.y,
        lon=point.x,
        kind=location_class.kind,
        prominence=prominence,
        category=location_class.category,
        extent_m=math.sqrt(area_m2 / math.pi),
        aliases=aliases,
        descriptors=osm_tags.read_descriptors(tags),
        address=osm_tags.read_address(tags),
        website=normalise_website(tags.get("website") or tags.get("contact:website", "")),
        phone=osm_tags.read_phone(tags),
        opening_hours=tags.get("opening_hours", ""),
        wikidata_id=tags.get("wikidata", ""),
        photo_files=list_tagged_photo_files(tags),
    )


def _read_name(tags: Tags, category: PlaceCategory | None) -> BilingualText:
    name = strip_company_suffix(osm_tags.read_bilingual_tag(tags, "name"))
    if not any(name):
        name = osm_tags.read_bilingual_tag(tags, "brand")
    if category is PlaceCategory.BIKE_POINT and not any(name):
        return _DEFAULT_NAMES[tags["amenity"]]
    is_business = "shop" in tags or "amenity" in tags
    if not is_business and _UNIT_NAME.fullmatch(name.en or name.zh):
        return NO_TEXT
    return name


def _is_private_station(tags: Tags) -> bool:
    """Theme park railways and airport people movers are of no use to someone outside."""
    return "railway" in tags and (
        tags.get("usage") == "tourism"
        or tags.get("access") in ("private", "permit", "customers", "no")
    )


def _find_label_point(geometry: BaseGeometry) -> BaseGeometry:
    if isinstance(geometry, Point):
        return geometry
    centroid = geometry.centroid
    if geometry.is_valid and not geometry.intersects(centroid):
        return geometry.representative_point()
    return centroid


def _compute_area_bonus(area_m2: float) -> int:
    """Two points for each doubling of the area above 4,000 m²."""
    return min(round(2 * math.log2(max(area_m2 / 4000, 1))), MAX_AREA_BONUS)
