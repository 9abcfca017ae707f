from typing import Annotated, NamedTuple

from pydantic import AfterValidator, Field

from dimgo.schemas import ApiSchema


class LatLon(NamedTuple):
    lat: float
    lon: float


def parse_lat_lon(text: str) -> LatLon:
    try:
        lat, lon = map(float, text.split(","))
    except ValueError:
        raise ValueError('must be two numbers, "lat,lon"') from None
    if not (-90 <= lat <= 90 and -180 <= lon <= 180):
        raise ValueError(f"lat must be within ±90 and lon within ±180, got {lat},{lon}")
    return LatLon(lat, lon)


def validate_lat_lon(text: str) -> str:
    parse_lat_lon(text)
    return text


LatLonText = Annotated[str, Field(max_length=64), AfterValidator(validate_lat_lon)]


class StreetRoute(ApiSchema):
    distance_m: int
    duration_min: int
    # (lat, lon) pairs from the requested origin to the requested destination.
    polyline: list[tuple[float, float]]
