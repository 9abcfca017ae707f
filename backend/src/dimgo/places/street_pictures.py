"""Imports `street_pictures.json`, a feature collection in Panoramax's format."""

from datetime import datetime
from pathlib import Path

from pydantic import AliasPath, BaseModel, Field
from sqlmodel import Session, delete

from dimgo.bulk_insert import copy_rows
from dimgo.places.models import StreetPicture
from dimgo.places.parameters import Latitude, Longitude
from dimgo.places.photos import WebUrl
from dimgo.sources.json_file import read_json_file

PANORAMA_FIELD_OF_VIEW = 360


class Provider(BaseModel):
    name: str


class PanoramaxPicture(BaseModel):
    id: str
    lon: Longitude = Field(validation_alias=AliasPath("geometry", "coordinates", 0))
    lat: Latitude = Field(validation_alias=AliasPath("geometry", "coordinates", 1))
    url: WebUrl = Field(validation_alias=AliasPath("assets", "sd", "href"))
    providers: list[Provider] = Field(default_factory=list)
    licence: str | None = Field(None, validation_alias=AliasPath("properties", "license"))
    captured_at: datetime | None = Field(None, validation_alias=AliasPath("properties", "datetime"))
    azimuth: float | None = Field(None, validation_alias=AliasPath("properties", "view:azimuth"))
    field_of_view: float | None = Field(
        None, validation_alias=AliasPath("properties", "pers:interior_orientation", "field_of_view")
    )

    def format_credit(self) -> str | None:
        parts = dict.fromkeys([*(provider.name for provider in self.providers), self.licence])
        return ", ".join(filter(None, parts)) or None


class PanoramaxCollection(BaseModel):
    features: list[PanoramaxPicture]


def import_street_pictures(session: Session, path: Path) -> None:
    """Replace the index. The file is optional; without it the index is unchanged."""
    if not path.exists():
        return
    pictures = {
        picture.id: picture for picture in read_json_file(path, PanoramaxCollection).features
    }
    session.exec(delete(StreetPicture))
    copy_rows(
        session,
        StreetPicture,
        (
            {
                **picture.model_dump(),
                "is_panorama": picture.field_of_view == PANORAMA_FIELD_OF_VIEW,
                "credit": picture.format_credit(),
            }
            for picture in pictures.values()
        ),
    )
