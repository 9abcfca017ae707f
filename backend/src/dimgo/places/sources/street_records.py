"""Joins the many OpenStreetMap ways of a street into one record."""

import math
from collections import defaultdict
from collections.abc import Iterator
from pathlib import Path

import shapely
from scipy.sparse import coo_array
from scipy.sparse.csgraph import connected_components

from dimgo.geocoding.kinds import LocationKind
from dimgo.places.records import LocationRecord
from dimgo.places.sources import osm_tags
from dimgo.places.sources.osm_records import METRES_PER_DEGREE, make_osm_source_id
from dimgo.sources.osm import OsmFeature, read_osm_features

# Ways of one name that are further apart than this are different streets.
MAX_GAP_DEGREES = 500 / METRES_PER_DEGREE
MAX_LENGTH_BONUS = 6

_PROMINENCE_BY_HIGHWAY = {
    "motorway": 36,
    "trunk": 40,
    "primary": 46,
    "secondary": 44,
    "tertiary": 42,
    "pedestrian": 42,
    "residential": 40,
    "unclassified": 40,
    "living_street": 38,
    "service": 32,
    "footway": 28,
    "steps": 28,
    "path": 28,
}


def read_street_records(osm_path: Path) -> list[LocationRecord]:
    ways_by_name = defaultdict(list)
    for way in read_osm_features(osm_path, "lines", ["name"]):
        if way.tags.get("highway") in _PROMINENCE_BY_HIGHWAY and way.tags.get("name"):
            ways_by_name[way.tags["name"]].append(way)
    return [
        _convert_street(street_ways)
        for ways in ways_by_name.values()
        for street_ways in _group_adjacent_ways(ways)
    ]


def _group_adjacent_ways(ways: list[OsmFeature]) -> Iterator[list[OsmFeature]]:
    if len(ways) == 1:
        yield ways
        return
    lines = [way.geometry for way in ways]
    pairs = shapely.STRtree(lines).query(lines, predicate="dwithin", distance=MAX_GAP_DEGREES)
    adjacency = coo_array(([True] * pairs.shape[1], tuple(pairs)), shape=(len(ways), len(ways)))
    group_count, labels = connected_components(adjacency, directed=False)
    for group in range(group_count):
        yield [way for way, label in zip(ways, labels, strict=True) if label == group]


def _convert_street(ways: list[OsmFeature]) -> LocationRecord:
    main_way = max(ways, key=lambda way: _PROMINENCE_BY_HIGHWAY[way.tags["highway"]])
    lines = shapely.MultiLineString([way.geometry for way in ways])
    lon, lat = shapely.shortest_line(lines, lines.centroid).coords[0]
    length_m = lines.length * METRES_PER_DEGREE
    return LocationRecord(
        source_ids=[make_osm_source_id(main_way)],
        name=osm_tags.read_bilingual_tag(main_way.tags, "name"),
        lat=lat,
        lon=lon,
        kind=LocationKind.STREET,
        prominence=_PROMINENCE_BY_HIGHWAY[main_way.tags["highway"]]
        + osm_tags.compute_notability_bonus(main_way.tags)
        + min(round(math.log2(max(length_m / 200, 1))), MAX_LENGTH_BONUS),
        aliases=osm_tags.read_aliases(main_way.tags),
    )
