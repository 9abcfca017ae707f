"""A region's streets and water in memory, with spatial indexes."""

import numpy as np
import shapely
from shapely.geometry.base import BaseGeometry
from sqlmodel import Session

from dimgo.directions.access import WayFlag
from dimgo.directions.edges import UNITS_PER_DEGREE, BoolArray, GeometryArray, IntArray, StreetEdges
from dimgo.directions.models import HONG_KONG_REGION, StreetRegion
from dimgo.directions.projection import Projection
from dimgo.geometry import BoundingBox, FloatArray


class StreetMap:
    """Every geometry is in the metres of `projection`."""

    def __init__(self, region: StreetRegion) -> None:
        bounds = BoundingBox(region.west, region.south, region.east, region.north)
        self.projection = Projection(bounds)
        self.edges = StreetEdges.from_npz(region.edges_npz)
        self.points = self.edges.points / UNITS_PER_DEGREE * self.projection.metres_per_degree
        point_counts = self.edges.point_counts
        self.lines: GeometryArray = shapely.linestrings(
            self.points,
            indices=np.repeat(np.arange(len(point_counts)), point_counts),
        )
        self.lengths: FloatArray = shapely.length(self.lines)
        self.line_tree = shapely.STRtree(self.lines)
        self.water = shapely.from_wkb(region.water_wkb)
        self.structures = shapely.from_wkb(region.structures_wkb)
        shapely.prepare(self.water)

    def locate_nodes(self) -> FloatArray:
        last_points = np.cumsum(self.edges.point_counts) - 1
        positions = np.empty((self.edges.node_count, 2))
        positions[self.edges.from_nodes] = self.points[last_points - self.edges.point_counts + 1]
        positions[self.edges.to_nodes] = self.points[last_points]
        return positions

    def find_walk_edges(self, area: BaseGeometry) -> IntArray:
        """Return the walkable edges that intersect `area`."""
        edges = np.unique(self.line_tree.query(shapely.get_parts(area), "intersects")[1])
        return np.asarray(edges[self.edges.has_flag(WayFlag.WALK)[edges]])

    def is_in_water(self, points: FloatArray) -> BoolArray:
        return np.asarray(shapely.contains_xy(self.water, points))

    def is_water_between(self, starts: FloatArray, ends: FloatArray) -> BoolArray:
        """Test whether each straight line leaves the land. It may start on a pier or a bridge."""
        lines = shapely.linestrings(np.stack([starts, ends], axis=1))
        return np.asarray(shapely.intersects(self.water, lines) & ~self.is_in_water(starts))


def load_street_map(session: Session, region: str = HONG_KONG_REGION) -> StreetMap:
    return StreetMap(session.get_one(StreetRegion, region))
