"""Writes an OpenStreetMap extract: the places, rough shores, and a street grid around the stops."""

from collections.abc import Iterator, Mapping, Sequence
from itertools import groupby
from pathlib import Path

import numpy as np
import shapely

from dev.sample.files import read_toml
from dev.sample.osm_xml import write_osm_xml
from dev.sample.places import SamplePlace, make_wikidata_id

Position = tuple[float, float]  # (lon, lat)

# About 130 m and 900 m.
BLOCK_DEGREES = 0.0012
STREET_REACH_DEGREES = 0.008


def write_osm_extract(
    path: Path, places: Mapping[int, SamplePlace], stop_positions: Sequence[Position]
) -> None:
    islands = _read_islands()
    served_area = shapely.MultiPoint(stop_positions).buffer(STREET_REACH_DEGREES, quad_segs=3)
    street_area = shapely.MultiPolygon(islands).intersection(served_area)
    ways = [(list(island.exterior.coords), {"natural": "coastline"}) for island in islands]
    ways += [(street, {"highway": "residential"}) for street in _list_streets(street_area)]
    nodes = {
        node_id: ((place.lat, place.lon), _tag_place(node_id, place))
        for node_id, place in places.items()
    }
    write_osm_xml(path, nodes, [([(lat, lon) for lon, lat in way], tags) for way, tags in ways])


def _read_islands() -> list[shapely.Polygon]:
    """Return anticlockwise polygons, since a coastline has the land on its left."""
    rings = read_toml("land.toml", dict[str, list[tuple[float, float]]]).values()
    polygons = [shapely.Polygon([(lon, lat) for lat, lon in ring]) for ring in rings]
    return list(shapely.orient_polygons(polygons))


def _list_streets(area: shapely.Geometry) -> Iterator[list[Position]]:
    """Yield the stretches of each grid line that lie within `area`."""
    shapely.prepare(area)
    west, south, east, north = area.bounds
    lons, lats = np.arange(west, east, BLOCK_DEGREES), np.arange(south, north, BLOCK_DEGREES)
    corners = np.stack(np.meshgrid(lons, lats), axis=-1).round(6)
    for line in [*corners, *corners.swapaxes(0, 1)]:
        is_inside = shapely.contains_xy(area, line)
        is_street = is_inside[:-1] & is_inside[1:]
        blocks = np.stack([line[:-1], line[1:]], axis=1)[is_street]
        is_street[is_street] = shapely.contains(area, shapely.linestrings(blocks))
        for is_kept, run in groupby(range(len(is_street)), key=is_street.__getitem__):
            if is_kept:
                indexes = list(run)
                yield [(lon, lat) for lon, lat in line[indexes[0] : indexes[-1] + 2].tolist()]


def _tag_place(node_id: int, place: SamplePlace) -> dict[str, str]:
    key, value = place.tag.split("=")
    house_number, _, street = place.address.partition(" ")
    tags = {
        key: value,
        "name": " ".join(dict.fromkeys([place.name_zh, place.name_en])),
        "name:en": place.name_en,
        "name:zh": place.name_zh,
        "addr:housenumber": house_number,
        "addr:street": street,
        "opening_hours": place.opening_hours,
        "website": place.website,
        "wikidata": make_wikidata_id(node_id) if place.pictures else "",
    }
    return {key: value for key, value in tags.items() if value}
