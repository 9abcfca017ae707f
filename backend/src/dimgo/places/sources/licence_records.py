"""Converts the Food and Environmental Hygiene Department's restaurant licences."""

import re
from pathlib import Path

from pydantic import BaseModel

from dimgo.geocoding.kinds import LocationKind
from dimgo.geometry import HONG_KONG_BOUNDS
from dimgo.places.categories import PlaceCategory
from dimgo.places.names import normalise_bilingual_text, strip_company_suffix
from dimgo.places.records import LocationRecord
from dimgo.search_key import make_search_key
from dimgo.sources.json_file import read_json_file
from dimgo.text import BilingualText

GEOJSON_MEMBER = "restaurant_licences.geojson"
LICENCE_PROMINENCE = 26
MISSING_NAME_KEYS = (make_search_key("no record found"), make_search_key("沒有記錄"))

# The licences call everything a restaurant. The first pattern that a name matches decides.
_CATEGORY_PATTERNS = [
    (PlaceCategory.CAFE, r"coffee|espresso|roaster(s|y)|tea ?(room|house)|咖啡|珈琲"),
    (
        PlaceCategory.FOOD,
        r"fast ?food|food ?court|canteen|bakery|dessert|gelato|ice ?cream|snack|"
        "快餐|美食廣場|飯堂|餅店|麵包|甜品|糖水|雪糕|小食",
    ),
    # A cha chaan teng is often a "cafe" in English, but serves meals.
    (PlaceCategory.RESTAURANT, "restaurant|餐廳|餐室|冰室|冰廳|茶室"),
    (PlaceCategory.CAFE, r"\bcaff?[eéè]\b"),
]
_OUTDOOR_SEATING = re.compile(
    r",? ?(AND|&) (THE )?(OUTSIDE SEATING ACCOMMODATIONS?|OSA)( AT (THE )?SHOP ?(FRONT|SIDE|REAR))?"
    "|及[鋪舖][前側後][的之]?露天(座位|茶座)"
)


class _Properties(BaseModel):
    SEARCH02_EN: str | int
    NSEARCH03_EN: str | None = None
    NSEARCH03_TC: str | None = None
    ADDRESS_EN: str | None = None
    ADDRESS_TC: str | None = None


class _Point(BaseModel):
    coordinates: tuple[float, float]


class _Licence(BaseModel):
    geometry: _Point | None
    properties: _Properties


class _LicenceCollection(BaseModel):
    features: list[_Licence]


def read_licence_records(path: Path) -> list[LocationRecord]:
    """The file is optional. Licences without a name or a position in Hong Kong are left out."""
    if not path.exists():
        return []
    licences = read_json_file(path, _LicenceCollection, member=GEOJSON_MEMBER).features
    return [record for licence in licences if (record := _convert_licence(licence))]


def _classify_name(name: BilingualText) -> PlaceCategory:
    text = " ".join(name).lower()
    categories = (category for category, pattern in _CATEGORY_PATTERNS if re.search(pattern, text))
    return next(categories, PlaceCategory.RESTAURANT)


def _convert_licence(licence: _Licence) -> LocationRecord | None:
    fields = licence.properties
    name = normalise_bilingual_text(
        _clean_name(fields.NSEARCH03_EN), _clean_name(fields.NSEARCH03_TC)
    )
    if licence.geometry is None or not any(name):
        return None
    lon, lat = licence.geometry.coordinates
    if not HONG_KONG_BOUNDS.contains(lat, lon):
        return None
    addresses = (
        _OUTDOOR_SEATING.sub("", text or "") for text in (fields.ADDRESS_EN, fields.ADDRESS_TC)
    )
    return LocationRecord(
        source_ids=[f"fehd-{fields.SEARCH02_EN}"],
        name=strip_company_suffix(name),
        lat=lat,
        lon=lon,
        kind=LocationKind.RESTAURANT,
        prominence=LICENCE_PROMINENCE,
        category=_classify_name(name),
        address=normalise_bilingual_text(*addresses),
    )


def _clean_name(name: str | None) -> str:
    return "" if name is None or make_search_key(name) in MISSING_NAME_KEYS else name
