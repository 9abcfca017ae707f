"""Writes small OpenStreetMap extracts. Points are (east, north) metres from a fixed origin."""

from dev.sample.osm_xml import write_osm_xml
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
    located_ways = [([to_lat_lon(p, origin) for p in points], tags) for points, tags in ways]
    return write_osm_xml(path, {}, located_ways)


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
