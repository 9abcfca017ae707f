"""Street view: the best open picture near a place, or else the deployment's provider."""

import math

from sqlmodel import Session, select, text

from dimgo.config import Settings
from dimgo.geometry import project_to_metres
from dimgo.places.circle import IN_CIRCLE_SQL, IN_ENVELOPE_SQL, Circle
from dimgo.places.models import StreetPicture
from dimgo.places.schemas import StreetView

MAX_PICTURE_DISTANCE_M = 60
HALF_FIELD_OF_VIEW_DEGREES = 40
# Added to a flat picture's distance. A panorama can always be turned towards the place.
FACING_PICTURE_PENALTY_M = 15
AVERTED_PICTURE_PENALTY_M = 75

_PICTURES_IN_CIRCLE = select(StreetPicture).where(text(IN_ENVELOPE_SQL), text(IN_CIRCLE_SQL))


def find_street_view(
    session: Session, settings: Settings, lat: float, lon: float
) -> StreetView | None:
    parameters = Circle(lat, lon, MAX_PICTURE_DISTANCE_M).build_parameters()
    pictures = session.exec(_PICTURES_IN_CIRCLE, params=parameters)
    picture = min(pictures, key=lambda picture: _compute_cost(picture, lat, lon), default=None)
    if picture is None:
        return _build_provider_view(settings, lat, lon)
    _, yaw = _locate_target(picture, lat, lon)
    return StreetView(
        url=picture.url,
        kind="panorama" if picture.is_panorama else "picture",
        credit=picture.credit,
        captured_at=picture.captured_at,
        initial_yaw=round(yaw or 0) if picture.is_panorama else 0,
    )


def _locate_target(picture: StreetPicture, lat: float, lon: float) -> tuple[float, float | None]:
    """Return the target's distance in metres, and its angle from the picture's centre if known."""
    camera, target = project_to_metres([picture.lat, lat], [picture.lon, lon], reference_lat=lat)
    east_m, north_m = target - camera
    bearing = math.degrees(math.atan2(east_m, north_m))
    yaw = None if picture.azimuth is None else (bearing - picture.azimuth + 180) % 360 - 180
    return math.hypot(east_m, north_m), yaw


def _compute_cost(picture: StreetPicture, lat: float, lon: float) -> float:
    distance_m, yaw = _locate_target(picture, lat, lon)
    if picture.is_panorama:
        return distance_m
    is_facing = yaw is not None and abs(yaw) <= HALF_FIELD_OF_VIEW_DEGREES
    return distance_m + (FACING_PICTURE_PENALTY_M if is_facing else AVERTED_PICTURE_PENALTY_M)


def _build_provider_view(settings: Settings, lat: float, lon: float) -> StreetView | None:
    template = settings.street_view_url_template
    if template is None:
        return None
    return StreetView(
        url=template.replace("{lat}", f"{lat:.6f}").replace("{lon}", f"{lon:.6f}"),
        kind=settings.street_view_kind,
        credit=settings.street_view_credit,
        captured_at=None,
        initial_yaw=0,
    )
