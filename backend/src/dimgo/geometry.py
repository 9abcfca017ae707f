"""Distances on the sphere. Coordinates are WGS 84 degrees."""

from typing import NamedTuple

import numpy as np
from numpy.typing import ArrayLike, NDArray

EARTH_RADIUS_M = 6_371_008.8

FloatArray = NDArray[np.float64]


class BoundingBox(NamedTuple):
    west: float
    south: float
    east: float
    north: float

    def contains(self, lat: float, lon: float) -> bool:
        return self.south <= lat <= self.north and self.west <= lon <= self.east


# Includes the cross-boundary stops at Shenzhen Bay and Huanggang.
HONG_KONG_BOUNDS = BoundingBox(west=113.80, south=22.13, east=114.51, north=22.58)


def compute_haversine_m(
    from_lat: ArrayLike, from_lon: ArrayLike, to_lat: ArrayLike, to_lon: ArrayLike
) -> FloatArray:
    """Return the great-circle distance in metres. The arguments broadcast like NumPy operands."""
    from_lat_radians, to_lat_radians = np.radians(from_lat), np.radians(to_lat)
    lat_term = np.sin((to_lat_radians - from_lat_radians) / 2) ** 2
    lon_term = np.sin((np.radians(to_lon) - np.radians(from_lon)) / 2) ** 2
    haversine = lat_term + np.cos(from_lat_radians) * np.cos(to_lat_radians) * lon_term
    return np.asarray(2 * EARTH_RADIUS_M * np.arcsin(np.sqrt(np.minimum(haversine, 1))))


def project_to_metres(lat: ArrayLike, lon: ArrayLike, reference_lat: float = 22.35) -> FloatArray:
    """Return (east, north) rows in an equirectangular plane that is to scale at `reference_lat`."""
    east = np.radians(lon) * np.cos(np.radians(reference_lat))
    return np.column_stack([east, np.radians(lat)]) * EARTH_RADIUS_M


def project_to_sphere(lat: ArrayLike, lon: ArrayLike) -> FloatArray:
    """Return Earth-centred (x, y, z) rows in metres, for nearest-neighbour searches worldwide."""
    lat_radians, lon_radians = np.radians(lat), np.radians(lon)
    x, y = np.cos(lat_radians) * np.cos(lon_radians), np.cos(lat_radians) * np.sin(lon_radians)
    return np.column_stack([x, y, np.sin(lat_radians)]) * EARTH_RADIUS_M
