"""SQL for "within a radius", on any table with `lat`, `lon` and an index on their point."""

import math
from typing import NamedTuple

from dimgo.geometry import EARTH_RADIUS_M, BoundingBox

IN_BOUNDS_SQL = "st_point(lon, lat) && st_makeenvelope(:west, :south, :east, :north)"

# The haversine of the angle to the centre. It grows with the distance, so it filters and sorts.
HAVERSINE_SQL = """(
    sin(radians(lat - :lat) / 2) ^ 2
    + :cos_lat * cos(radians(lat)) * sin(radians(lon - :lon) / 2) ^ 2
)"""


class Circle(NamedTuple):
    lat: float
    lon: float
    radius_m: float

    def compute_bounds(self) -> BoundingBox:
        """A circle that reaches a pole or the antimeridian gets every longitude."""
        angle = self.radius_m / EARTH_RADIUS_M
        south, north = self.lat - math.degrees(angle), self.lat + math.degrees(angle)
        if south > -90 and north < 90:
            lon_span = math.degrees(math.asin(math.sin(angle) / math.cos(math.radians(self.lat))))
            if abs(self.lon) + lon_span <= 180:
                return BoundingBox(self.lon - lon_span, south, self.lon + lon_span, north)
        return BoundingBox(-180.0, south, 180.0, north)

    def build_parameters(self) -> dict[str, object]:
        """Return the parameters of the SQL above, and `max_haversine`, its value on the circle."""
        return {
            **self.compute_bounds()._asdict(),
            "lat": self.lat,
            "lon": self.lon,
            "cos_lat": math.cos(math.radians(self.lat)),
            "max_haversine": math.sin(self.radius_m / EARTH_RADIUS_M / 2) ** 2,
        }
