"""Builds the areas that cannot be walked across. Geometries are in projected metres."""

from collections.abc import Sequence

import numpy as np
import shapely
from shapely.geometry.base import BaseGeometry

from dimgo.directions.edges import GeometryArray
from dimgo.directions.projection import Projection
from dimgo.sources.osm import OsmFeature, Tags

# The sea is built out to this distance beyond the convex hull of the coastline.
SEA_MARGIN_M = 1000
SIDE_TEST_OFFSET_M = 0.1
# Promenades and piers share nodes with the shoreline, and must count as land there.
SHORE_TOLERANCE_M = 1
# People walk around a smaller lake, so it is no barrier.
MIN_LAKE_AREA_M2 = 50_000
CHANNEL_KINDS = {"river", "canal", "drain"}


def build_water(features: Sequence[OsmFeature], projection: Projection) -> BaseGeometry:
    def project_features(selected: list[OsmFeature]) -> GeometryArray:
        geometries = np.array([feature.geometry for feature in selected], dtype=object)
        return np.asarray(projection.project_geometry(geometries))

    coastlines = [feature for feature in features if feature.tags.get("natural") == "coastline"]
    inland = [feature for feature in features if is_open_inland_water(feature.tags)]
    areas = shapely.make_valid(project_features(inland), method="structure", keep_collapsed=False)
    is_channel = np.array([is_channel_area(feature.tags) for feature in inland], dtype=bool)
    is_barrier = np.where(
        is_channel, shapely.area(areas) > 0, shapely.area(areas) > MIN_LAKE_AREA_M2
    )
    sea_faces = build_sea_faces(project_features(coastlines))
    water = shapely.union_all([shapely.MultiPolygon(), *sea_faces, *areas[is_barrier]])
    return water.buffer(-SHORE_TOLERANCE_M, join_style="mitre")


def is_open_inland_water(tags: Tags) -> bool:
    is_water = tags.get("natural") == "water" or tags.get("waterway") == "riverbank"
    return is_water and tags.get("covered", "no") == "no" and "tunnel" not in tags


def is_channel_area(tags: Tags) -> bool:
    return tags.get("water") in CHANNEL_KINDS or tags.get("waterway") == "riverbank"


def build_sea_faces(coastlines: GeometryArray) -> list[BaseGeometry]:
    """Return the polygons to the right of `coastlines`, which is OpenStreetMap's sea side.

    An extract cuts the mainland's coastline, so each open end is first extended to a frame.
    """
    if len(coastlines) == 0:
        return []
    is_island = shapely.get_dimensions(coastlines) == 2
    island_outlines = shapely.boundary(shapely.orient_polygons(coastlines[is_island]))
    ways = shapely.get_parts(np.concatenate([coastlines[~is_island], island_outlines]))
    shores = shapely.line_merge(shapely.multilinestrings(ways), directed=True)
    frame = shores.convex_hull.buffer(SEA_MARGIN_M)
    # The extensions overshoot the frame, so that they certainly cross it.
    extensions = shapely.shortest_line(shapely.get_parts(shores.boundary), frame.buffer(1).exterior)
    noded_lines = shapely.union_all([shores, frame.exterior, *extensions])
    faces = shapely.get_parts(shapely.polygonize([noded_lines]))

    left_points, right_points = sample_both_sides(ways)
    shapely.prepare(faces)
    return [
        face
        for face in faces
        if shapely.contains(face, right_points).sum() > shapely.contains(face, left_points).sum()
    ]


def sample_both_sides(lines: GeometryArray) -> tuple[GeometryArray, GeometryArray]:
    """Return a point just left and a point just right of the first segment of each line."""
    starts, ends = (shapely.get_coordinates(shapely.get_point(lines, index)) for index in (0, 1))
    angles = np.arctan2(*(ends - starts).T[::-1])
    left_offsets = np.column_stack([-np.sin(angles), np.cos(angles)]) * SIDE_TEST_OFFSET_M
    midpoints = (starts + ends) / 2
    return shapely.points(midpoints + left_offsets), shapely.points(midpoints - left_offsets)


def select_structures(
    areas: Sequence[OsmFeature], water: BaseGeometry, projection: Projection
) -> BaseGeometry:
    """Return the union of the piers and buildings that touch `water`."""
    outlines = [
        area.geometry
        for area in areas
        if "building" in area.tags or area.tags.get("man_made") == "pier"
    ]
    structures = projection.project_geometry(np.array(outlines, dtype=object))
    shapely.prepare(water)
    in_water = shapely.make_valid(structures[shapely.intersects(water, structures)])
    return shapely.union_all(in_water)
