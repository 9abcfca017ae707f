"""Query, path and header parameters of the places API."""

import hashlib
from typing import Annotated, Self

from fastapi import Depends, Header, Path
from pydantic import Field, StringConstraints, model_validator

from dimgo.places.categories import PlaceCategory
from dimgo.places.schemas import TEXT_PATTERN
from dimgo.schemas import ApiSchema

Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
SearchText = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=100, pattern=TEXT_PATTERN),
]
PlaceId = Annotated[str, Path(alias="placeId", max_length=64, pattern=r"^[A-Za-z0-9_-]+$")]


class OptionalCentre(ApiSchema):
    lat: Latitude | None = None
    lon: Longitude | None = None

    @model_validator(mode="after")
    def require_both_coordinates(self) -> Self:
        if (self.lat is None) != (self.lon is None):
            raise ValueError(f"lat and lon must be given together, got {self.lat}, {self.lon}")
        return self

    @property
    def position(self) -> tuple[float, float] | None:
        return None if self.lat is None or self.lon is None else (self.lat, self.lon)


class PlaceFilter(ApiSchema):
    """Without category and keyword, every place in the circle matches."""

    lat: Latitude
    lon: Longitude
    radius_m: int = Field(default=1000, ge=500, le=7000)
    category: PlaceCategory | None = None
    keyword: SearchText | None = None


class PlaceSearchQuery(PlaceFilter):
    limit: int = Field(default=30, ge=1, le=100)
    offset: int = Field(default=0, ge=0, le=100_000)


class PlaceClusterQuery(PlaceFilter):
    cell_size_m: int | None = Field(
        default=None, ge=5, le=14_000, description="Default: a quarter of radiusM."
    )
    west: Longitude = -180
    south: Latitude = -90
    east: Longitude = 180
    north: Latitude = 90


INSTALLATION_KEY_HEADER = Header(
    alias="X-Installation-Key",
    min_length=16,
    max_length=128,
    pattern=r"^[A-Za-z0-9_-]+$",
    description="A random value, such as a UUID, that the installation generates once.",
)


async def hash_installation_key(key: Annotated[str, INSTALLATION_KEY_HEADER]) -> str:
    """The key is random, so an unsalted digest cannot be reversed."""
    return hashlib.sha256(key.encode()).hexdigest()


async def hash_optional_installation_key(
    key: Annotated[str | None, INSTALLATION_KEY_HEADER] = None,
) -> str | None:
    return await hash_installation_key(key) if key else None


InstallationHash = Annotated[str, Depends(hash_installation_key)]
OptionalInstallationHash = Annotated[str | None, Depends(hash_optional_installation_key)]
