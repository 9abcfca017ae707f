"""Which OpenStreetMap tags make a location, and of what kind, category and prominence."""

from collections.abc import Mapping
from typing import NamedTuple

from dimgo.geocoding.kinds import LocationKind as Kind
from dimgo.places.categories import PlaceCategory as Category


class LocationClass(NamedTuple):
    kind: Kind
    prominence: int
    category: Category | None = None


ATTRACTION = LocationClass(Kind.LANDMARK, 45, Category.ATTRACTION)

# A tag key, its values ("*" for any) and their class. The first matching rule applies.
_RULES: list[tuple[str, str, LocationClass]] = [
    ("aeroway", "aerodrome", LocationClass(Kind.AIRPORT, 62)),
    ("railway", "station halt", LocationClass(Kind.STATION, 58, Category.RAIL_STATION)),
    ("amenity", "ferry_terminal", LocationClass(Kind.PIER, 54)),
    ("tourism", "hotel", LocationClass(Kind.HOTEL, 50, Category.HOTEL)),
    ("tourism", "guest_house hostel motel", LocationClass(Kind.HOTEL, 30, Category.HOTEL)),
    ("shop", "mall", LocationClass(Kind.MALL, 50, Category.SHOP)),
    ("amenity", "restaurant bar pub", LocationClass(Kind.RESTAURANT, 28, Category.RESTAURANT)),
    ("amenity", "cafe", LocationClass(Kind.RESTAURANT, 28, Category.CAFE)),
    (
        "amenity",
        "fast_food food_court ice_cream",
        LocationClass(Kind.RESTAURANT, 28, Category.FOOD),
    ),
    ("amenity", "hospital", LocationClass(Kind.HOSPITAL, 56, Category.HOSPITAL)),
    ("amenity", "clinic doctors", LocationClass(Kind.HOSPITAL, 30, Category.HOSPITAL)),
    ("amenity", "university", LocationClass(Kind.UNIVERSITY, 54, Category.SCHOOL)),
    ("amenity", "school college", LocationClass(Kind.SCHOOL, 38, Category.SCHOOL)),
    ("amenity", "kindergarten", LocationClass(Kind.SCHOOL, 28, Category.SCHOOL)),
    ("amenity", "bank", LocationClass(Kind.SHOP, 28, Category.BANK)),
    ("amenity", "post_office", LocationClass(Kind.BUILDING, 36, Category.POST_OFFICE)),
    (
        "amenity",
        "bicycle_parking bicycle_rental",
        LocationClass(Kind.SHOP, 20, Category.BIKE_POINT),
    ),
    ("tourism", "theme_park", ATTRACTION._replace(prominence=58)),
    ("tourism", "museum zoo aquarium", ATTRACTION._replace(prominence=52)),
    ("tourism", "attraction", ATTRACTION),
    ("tourism", "gallery viewpoint", ATTRACTION._replace(prominence=36)),
    ("historic", "monument castle fort archaeological_site", ATTRACTION._replace(prominence=38)),
    ("shop", "supermarket", LocationClass(Kind.SHOP, 28, Category.SUPERMARKET)),
    (
        "shop",
        "bakery pastry confectionery deli beverages",
        LocationClass(Kind.RESTAURANT, 26, Category.FOOD),
    ),
    ("shop", "department_store", LocationClass(Kind.SHOP, 42, Category.SHOP)),
    ("shop", "*", LocationClass(Kind.SHOP, 26, Category.SHOP)),
    ("amenity", "pharmacy bureau_de_change", LocationClass(Kind.SHOP, 26, Category.SHOP)),
    ("amenity", "marketplace", LocationClass(Kind.MALL, 38, Category.SHOP)),
    ("amenity", "theatre arts_centre conference_centre", LocationClass(Kind.VENUE, 48)),
    ("amenity", "cinema library townhall", LocationClass(Kind.VENUE, 40)),
    ("amenity", "place_of_worship", LocationClass(Kind.BUILDING, 32)),
    ("leisure", "stadium resort", LocationClass(Kind.VENUE, 48)),
    ("leisure", "sports_centre swimming_pool golf_course", LocationClass(Kind.VENUE, 38)),
    ("leisure", "park nature_reserve", LocationClass(Kind.PARK, 38)),
    ("leisure", "garden playground", LocationClass(Kind.PARK, 28)),
    ("place", "city town region", LocationClass(Kind.DISTRICT, 72)),
    ("place", "suburb borough", LocationClass(Kind.DISTRICT, 62)),
    ("place", "quarter island", LocationClass(Kind.DISTRICT, 50)),
    ("admin_level", "5 6", LocationClass(Kind.DISTRICT, 50)),
    ("place", "village neighbourhood", LocationClass(Kind.VILLAGE, 46)),
    ("place", "hamlet", LocationClass(Kind.VILLAGE, 40)),
    ("place", "locality", LocationClass(Kind.VILLAGE, 30)),
    ("place", "square", LocationClass(Kind.LANDMARK, 36)),
    ("natural", "beach", LocationClass(Kind.NATURE, 42)),
    ("natural", "peak bay water cape", LocationClass(Kind.NATURE, 32)),
    ("landuse", "residential", LocationClass(Kind.ESTATE, 40)),
    ("landuse", "commercial retail religious", LocationClass(Kind.BUILDING, 38)),
    ("landuse", "industrial", LocationClass(Kind.BUILDING, 28)),
    ("building", "*", LocationClass(Kind.BUILDING, 33)),
]

_CLASSES_BY_VALUE = [(key, frozenset(values.split()), result) for key, values, result in _RULES]

# These are sights when Wikipedia has an article on them.
_SIGHT_TAGS = {
    ("leisure", "park"),
    ("leisure", "nature_reserve"),
    ("natural", "beach"),
    ("amenity", "place_of_worship"),
    ("landuse", "religious"),
}


def classify_tags(tags: Mapping[str, str]) -> LocationClass | None:
    # `attraction` marks a ride or an enclosure inside a theme park.
    if "attraction" in tags or tags.get("shop") in ("vacant", "no"):
        return None
    for key, values, location_class in _CLASSES_BY_VALUE:
        if key in tags and (tags[key] in values or "*" in values):
            if "wikipedia" in tags and (key, tags[key]) in _SIGHT_TAGS:
                return _promote_to_attraction(location_class)
            return location_class
    return None


def _promote_to_attraction(location_class: LocationClass) -> LocationClass:
    kind = Kind.LANDMARK if location_class.kind is Kind.BUILDING else location_class.kind
    return LocationClass(kind, location_class.prominence + 4, Category.ATTRACTION)
