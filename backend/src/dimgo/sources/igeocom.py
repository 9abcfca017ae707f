"""iGeoCom, the Lands Department's bilingual gazetteer: a zip archive with one GeoJSON file."""

import zipfile
import zlib
from dataclasses import dataclass
from pathlib import Path
from typing import Annotated

from pydantic import BaseModel, BeforeValidator, Field, ValidationError

from dimgo.sources.errors import SourceError
from dimgo.text import BilingualText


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
    try:
        collection = _FeatureCollection.model_validate_json(_read_geojson_text(path))
    except ValidationError as error:
        first_error = error.errors()[0]
        location = ".".join(map(str, first_error["loc"])) or "document"
        raise SourceError(path, f"{location}: {first_error['msg']}") from error
    return [_convert_feature(feature) for feature in collection.features]


def _read_geojson_text(path: Path) -> str:
    try:
        with zipfile.ZipFile(path) as archive:
            names = [name for name in archive.namelist() if name.lower().endswith(".geojson")]
            if len(names) != 1:
                raise SourceError(path, f"expected one .geojson member, found {len(names)}")
            return archive.read(names[0]).decode("utf-8-sig")
    except (OSError, zipfile.BadZipFile, zlib.error, UnicodeDecodeError) as error:
        raise SourceError(path, f"cannot read the archive: {error}") from error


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
