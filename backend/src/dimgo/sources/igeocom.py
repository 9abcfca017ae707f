"""iGeoCom, the Lands Department's bilingual gazetteer: a zip archive with one GeoJSON file."""

from dataclasses import dataclass
from pathlib import Path
from typing import Annotated

from pydantic import BaseModel, BeforeValidator, Field

from dimgo.sources.json_file import read_json_file
from dimgo.text import BilingualText

GEOJSON_MEMBER = "iGeoCOM_POI.geojson"


@dataclass(frozen=True, slots=True)
class IGeoComRecord:
    """One gazetteer entry. Text is trimmed, and a missing value is an empty string."""

    id: int
    name: BilingualText
    # The publisher's three-level classification, such as "TRS", "CPO", "CPINDR".
    class_code: str
    type_code: str
    subcategory_code: str
    address: BilingualText
    # The building or estate that contains the entry.
    site_name: BilingualText
    area: BilingualText
    district: BilingualText
    website: str
    lat: float
    lon: float


def _trim_text(value: object) -> object:
    return " ".join(value.split()) if isinstance(value, str) else value or ""


_Text = Annotated[str, BeforeValidator(_trim_text)]


class _Properties(BaseModel):
    GEONAMEID: int
    ENGLISHNAME: _Text
    CHINESENAME: _Text
    CLASS: _Text
    TYPE: _Text
    SUBCAT: _Text = ""
    E_ADDRESS: _Text = ""
    C_ADDRESS: _Text = ""
    E_SITENAME: _Text = ""
    C_SITENAME: _Text = ""
    E_AREA: _Text = ""
    C_AREA: _Text = ""
    E_DISTRICT: _Text = ""
    C_DISTRICT: _Text = ""
    WEB_SITE: _Text = ""


class _Point(BaseModel):
    coordinates: tuple[
        Annotated[float, Field(ge=-180, le=180)], Annotated[float, Field(ge=-90, le=90)]
    ]


class _Feature(BaseModel):
    geometry: _Point
    properties: _Properties


class _FeatureCollection(BaseModel):
    features: list[_Feature]


def read_igeocom(path: Path) -> list[IGeoComRecord]:
    """Return every record of the archive at `path`, or raise `SourceError`."""
    collection = read_json_file(path, _FeatureCollection, member=GEOJSON_MEMBER)
    return [_convert_feature(feature) for feature in collection.features]


def _convert_feature(feature: _Feature) -> IGeoComRecord:
    properties = feature.properties
    lon, lat = feature.geometry.coordinates
    return IGeoComRecord(
        id=properties.GEONAMEID,
        name=BilingualText(properties.ENGLISHNAME, properties.CHINESENAME),
        class_code=properties.CLASS,
        type_code=properties.TYPE,
        subcategory_code=properties.SUBCAT,
        address=BilingualText(properties.E_ADDRESS, properties.C_ADDRESS),
        site_name=BilingualText(properties.E_SITENAME, properties.C_SITENAME),
        area=BilingualText(properties.E_AREA, properties.C_AREA),
        district=BilingualText(properties.E_DISTRICT, properties.C_DISTRICT),
        website=properties.WEB_SITE,
        lat=lat,
        lon=lon,
    )
