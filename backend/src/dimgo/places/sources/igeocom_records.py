"""Converts the Lands Department's gazetteer."""

import re

from dimgo.geocoding.kinds import LocationKind as Kind
from dimgo.places.categories import PlaceCategory as Category
from dimgo.places.chains import find_chain
from dimgo.places.names import normalise_bilingual_text, strip_company_suffix
from dimgo.places.records import LocationRecord
from dimgo.places.sources.osm_classes import ATTRACTION, LocationClass
from dimgo.places.sources.station_names import (
    name_light_rail_stop,
    name_station,
    strip_station_suffix,
)
from dimgo.places.websites import normalise_website
from dimgo.sources.igeocom import IGeoComRecord
from dimgo.text import BilingualText

IGEOCOM_ID_PREFIX = "lands-"

# The publisher's TYPE or SUBCAT codes, their class, and a word by which riders may search.
_RULES: list[tuple[str, LocationClass, str]] = [
    ("RSN HSN", LocationClass(Kind.STATION, 74, Category.RAIL_STATION), "MTR 港鐵"),
    ("LRA", LocationClass(Kind.STATION, 54, Category.RAIL_STATION), ""),
    ("PTA", LocationClass(Kind.STATION, 54, Category.RAIL_STATION), ""),
    ("AIR", LocationClass(Kind.AIRPORT, 85), ""),
    ("FET", LocationClass(Kind.PIER, 62), ""),
    ("ICP", LocationClass(Kind.BUILDING, 58), ""),
    ("HTL", LocationClass(Kind.HOTEL, 52, Category.HOTEL), "hotel 酒店"),
    ("GHS YHL", LocationClass(Kind.HOTEL, 28, Category.HOTEL), "guest house 賓館"),
    ("CVS", LocationClass(Kind.SHOP, 26, Category.SHOP), "convenience store 便利店"),
    ("SMK", LocationClass(Kind.SHOP, 28, Category.SUPERMARKET), "supermarket 超級市場 超市"),
    ("ROI", LocationClass(Kind.SHOP, 42, Category.SHOP), "department store 百貨公司"),
    ("MAL", LocationClass(Kind.MALL, 46, Category.SHOP), "shopping mall 商場"),
    ("MKT BAZ", LocationClass(Kind.MALL, 38, Category.SHOP), "market 街市"),
    ("CFS", LocationClass(Kind.RESTAURANT, 36, Category.FOOD), "food court 熟食中心"),
    ("HOS", LocationClass(Kind.HOSPITAL, 60, Category.HOSPITAL), "hospital 醫院"),
    ("CLI", LocationClass(Kind.HOSPITAL, 34, Category.HOSPITAL), "clinic 診所"),
    ("POF", LocationClass(Kind.BUILDING, 36, Category.POST_OFFICE), "post office 郵局"),
    ("UGCFIT", LocationClass(Kind.UNIVERSITY, 74, Category.SCHOOL), ""),
    ("TEI VTI SCM", LocationClass(Kind.SCHOOL, 42, Category.SCHOOL), ""),
    ("PRS SES SEC", LocationClass(Kind.SCHOOL, 38, Category.SCHOOL), ""),
    ("KDG", LocationClass(Kind.SCHOOL, 28, Category.SCHOOL), "kindergarten 幼稚園"),
    ("AMK", ATTRACTION._replace(prominence=82), "theme park 主題公園"),
    ("ZOO", ATTRACTION._replace(prominence=60), "zoo 動物園"),
    ("EXB SIG DMT", ATTRACTION._replace(prominence=42), ""),
    ("BBS", LocationClass(Kind.NATURE, 54, Category.ATTRACTION), "beach 沙灘"),
    ("CPB", LocationClass(Kind.PARK, 54, Category.ATTRACTION), ""),
    ("PAR", LocationClass(Kind.PARK, 42), ""),
    ("EXBCTR STD RCO", LocationClass(Kind.VENUE, 66), ""),
    ("CHL", LocationClass(Kind.VENUE, 56), ""),
    ("IGH SPL TNC LIB", LocationClass(Kind.VENUE, 40), ""),
    ("GOF JUD CST CSC", LocationClass(Kind.BUILDING, 38), ""),
    ("CHU MON MOS RPS SYN TMP", LocationClass(Kind.BUILDING, 30), ""),
]
_RULES_BY_CODE = {code: rule[1:] for rule in _RULES for code in rule[0].split()}
_MOBILE_LIBRARY_CODE = "MOBILE"

_GENERIC_NAMES = ("Temple", "Church", "Chapel", "Monastery", "Market", "Park", "Swimming Pool")
_SCHOOL_SECTION = re.compile(r"(?i) ?[(（]((primary|secondary) section|[中小]學部)[)）]")
_OPERATOR_PREFIX = re.compile(r"^(Mass Transit Railway |LR ?- ?|(香港鐵路|港鐵|輕鐵) ?[-－]? ?)")


def convert_igeocom_record(entry: IGeoComRecord) -> LocationRecord | None:
    """Return None for an entry that riders would not look for, such as a substation."""
    rule = _RULES_BY_CODE.get(entry.subcategory_code) or _RULES_BY_CODE.get(entry.type_code)
    name = strip_company_suffix(
        normalise_bilingual_text(*(_SCHOOL_SECTION.sub("", text) for text in entry.name))
    )
    is_anonymous = not any(name) or name.en in _GENERIC_NAMES
    if rule is None or is_anonymous or entry.subcategory_code == _MOBILE_LIBRARY_CODE:
        return None
    location_class, descriptor = rule
    record = LocationRecord(
        source_ids=[f"{IGEOCOM_ID_PREFIX}{entry.id}"],
        name=name,
        lat=entry.lat,
        lon=entry.lon,
        kind=location_class.kind,
        prominence=location_class.prominence,
        category=location_class.category,
        descriptors=[descriptor] if descriptor else [],
        address=normalise_bilingual_text(*entry.address),
        website=normalise_website(entry.website),
    )
    if entry.type_code in ("RSN", "LRA"):
        _rename_station(record, is_light_rail=entry.type_code == "LRA")
    if entry.type_code == "HSN":
        record.aliases += ["High Speed Rail Station", "高鐵站"]
    if entry.type_code == "PTA" and "Terminus" in name.en:
        record.aliases += ["Peak Tram", "山頂纜車"]
    # Supermarkets are named "<chain> <branch>", without a separator.
    if entry.type_code == "SMK" and (chain := find_chain(name.en.split(" ")[0])):
        record.name = chain.name
    return record


def _rename_station(record: LocationRecord, *, is_light_rail: bool) -> None:
    name = BilingualText(*(_OPERATOR_PREFIX.sub("", text) for text in record.name))
    record.aliases = [alias for alias in strip_station_suffix(name) if alias]
    record.name = name_light_rail_stop(name) if is_light_rail else name_station(name)
