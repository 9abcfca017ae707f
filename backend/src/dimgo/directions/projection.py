"""Converts between degrees and a plane in metres, in which this package does its geometry."""

import numpy as np
import shapely
from numpy.typing import ArrayLike
from shapely.geometry.base import BaseGeometry

from dimgo.geometry import BoundingBox, FloatArray, project_to_metres


class Projection:
    """Equirectangular, and to scale at the middle latitude of `bounds`."""

    def __init__(self, bounds: BoundingBox) -> None:
        reference_lat = (bounds.south + bounds.north) / 2
        self.metres_per_degree: FloatArray = project_to_metres(1, 1, reference_lat)[0]

    def project_geometry(self, geometry: BaseGeometry) -> BaseGeometry:
        return shapely.transform(geometry, lambda lon_lats: lon_lats * self.metres_per_degree)

    def project_lat_lons(self, lat_lons: ArrayLike) -> FloatArray:
        """Return an (east, north) row for each (lat, lon) row."""
        return np.asarray(lat_lons, dtype=float).reshape(-1, 2)[:, ::-1] * self.metres_per_degree

    def unproject_points(self, points: FloatArray) -> FloatArray:
        """Return a (lat, lon) row for each (east, north) row."""
        return (points / self.metres_per_degree)[:, ::-1]
