"""SQL for "within a radius", on a table with `lat` and `lon`."""

import math
from typing import NamedTuple

from dimgo.geometry import EARTH_RADIUS_M, BoundingBox

# The haversine of the angle to the centre. It grows with the distance, so it filters and sorts.
HAVERSINE_SQL = """(
    sin(radians(lat - :lat) / 2) ^ 2
    + :cos_lat * cos(radians(lat)) * sin(radians(lon - :lon) / 2) ^ 2
)"""
# A distance in the plane, scaled by the largest cosine within the circle, is never below the true
# one. So it accepts most matches without trigonometry, and the haversine decides the rest.
IN_CIRCLE_SQL = f"""(
    (lat - :lat) * (lat - :lat) + (lon - :lon) * (lon - :lon) * :max_cos_squared < :radius_squared
    OR {HAVERSINE_SQL} <= :max_haversine
)"""

# The number of the cell of one degree that a row lies in.
CELL_SQL = "(floor(lat) * 360 + floor(lon))"
# No index applies to IN_CIRCLE_SQL. These wider conditions accompany it: the first two for an index
# that starts with CELL_SQL, and the third for a GiST index.
IN_CELLS_SQL = f"{CELL_SQL} = ANY(:cells)"
IN_BOUNDS_SQL = "lat BETWEEN :south AND :north AND lon BETWEEN :west AND :east"
IN_ENVELOPE_SQL = "st_point(lon, lat) && st_makeenvelope(:west, :south, :east, :north)"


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
        """Return the parameters of the SQL above."""
        bounds = self.compute_bounds()
        radius_degrees = math.degrees(self.radius_m / EARTH_RADIUS_M)
        lowest_lat = max(abs(self.lat) - radius_degrees, 0)
        return {
            **bounds._asdict(),
            "cells": [
                float(row * 360 + column)
                for row in range(math.floor(bounds.south), math.floor(bounds.north) + 1)
                for column in range(math.floor(bounds.west), math.floor(bounds.east) + 1)
            ],
            "lat": self.lat,
            "lon": self.lon,
            "cos_lat": math.cos(math.radians(self.lat)),
            "max_cos_squared": math.cos(math.radians(lowest_lat)) ** 2,
            "radius_squared": radius_degrees**2,
            "max_haversine": math.sin(self.radius_m / EARTH_RADIUS_M / 2) ** 2,
        }
