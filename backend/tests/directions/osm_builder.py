"""Writes small OpenStreetMap extracts. Points are (east, north) metres from a fixed origin."""

from xml.etree import ElementTree

from dimgo.directions.importer import import_streets
from dimgo.geometry import project_to_metres
from dimgo.text import BilingualText
from dimgo.timetable.network import Entrance, Stop

ORIGIN = (22.3, 114.17)


def to_lat_lon(point, origin=ORIGIN):
    metres_per_lon, metres_per_lat = project_to_metres(1, 1, origin[0])[0].tolist()
    return origin[0] + point[1] / metres_per_lat, origin[1] + point[0] / metres_per_lon


def build_way(*points, **tags):
    return points, tags


def build_street(*points, **tags):
    return build_way(*points, **{"highway": "residential", **tags})


def build_rectangle(west, south, east, north, **tags):
    corners = [(west, south), (east, south), (east, north), (west, north), (west, south)]
    return build_way(*corners, **tags)


def build_stop(point, mode="bus", stop_id="stop", entrances=()):
    exits = [Entrance("", *to_lat_lon(entrance)) for entrance in entrances]
    return Stop(stop_id, BilingualText("", ""), *to_lat_lon(point), mode, entrances=exits)


def write_osm_extract(path, ways, origin=ORIGIN):
    root = ElementTree.Element("osm", version="0.6")
    points = dict.fromkeys(point for way_points, _ in ways for point in way_points)
    node_ids = {point: str(number) for number, point in enumerate(points, 1)}
    for point, node_id in node_ids.items():
        lat, lon = to_lat_lon(point, origin)
        ElementTree.SubElement(root, "node", id=node_id, lat=f"{lat:.7f}", lon=f"{lon:.7f}")
    for way_id, (way_points, tags) in enumerate(ways, 1):
        way = ElementTree.SubElement(root, "way", id=str(way_id))
        for point in way_points:
            ElementTree.SubElement(way, "nd", ref=node_ids[point])
        for key, value in tags.items():
            ElementTree.SubElement(way, "tag", k=key, v=value)
    ElementTree.ElementTree(root).write(path, encoding="utf-8", xml_declaration=True)
    return path


def import_osm_ways(session, directory, ways, region="hong-kong", origin=ORIGIN):
    import_streets(session, write_osm_extract(directory / "map.osm", ways, origin), region)
    session.commit()


# A strait from north = 0 to north = 200, with a street 20 m behind each shore.
STRAIT = [
    build_way((3000, 0), (-3000, 0), natural="coastline"),
    build_way((-3000, 200), (3000, 200), natural="coastline"),
    build_street((-1000, -20), (0, -20), (300, -20), (1000, -20)),
    build_street((-1000, 220), (0, 220), (300, 220), (1000, 220)),
]
STRAIT_BRIDGE = build_street((300, -20), (300, 220), highway="footway", bridge="yes")
