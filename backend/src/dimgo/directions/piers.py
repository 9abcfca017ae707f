"""Gives each ferry stop that lies beyond the shoreline an entrance on land."""

import math
from collections.abc import Sequence

import numpy as np
import shapely
from sqlmodel import Session

from dimgo.directions.mode_graph import WALKING_METRES_PER_MINUTE, ModeGraph
from dimgo.directions.snapping import find_snaps
from dimgo.directions.street_map import load_street_map
from dimgo.geometry import FloatArray
from dimgo.timetable.network import Entrance, Stop

MAX_PIER_LENGTH_M = 500
INLAND_OFFSET_M = 2


def add_pier_entrances(session: Session, stops: Sequence[Stop]) -> None:
    """Set `entrances` and `platform_seconds` of the ferry stops that are in the water."""
    graph = ModeGraph(load_street_map(session), "walk")
    projection = graph.streets.projection
    for stop in stops:
        if stop.mode != "ferry" or stop.entrances:
            continue
        berth = projection.project_lat_lons([stop.lat, stop.lon])
        if not graph.streets.is_in_water(berth)[0]:
            continue
        landing = find_landing(graph, berth)
        lat, lon = projection.unproject_points(landing)[0].tolist()
        stop.entrances = [Entrance("", lat, lon)]
        walk_seconds = round(math.dist(berth[0], landing[0]) / WALKING_METRES_PER_MINUTE * 60)
        stop.platform_seconds = max(stop.platform_seconds, walk_seconds)


def find_landing(graph: ModeGraph, berth: FloatArray) -> FloatArray:
    """Return the nearest street position on land, or else the nearest shore position, as a row.

    The nearest land can be a breakwater or a rock, so a street takes precedence.
    """
    snaps = find_snaps(graph, berth, MAX_PIER_LENGTH_M)
    snaps = snaps.select_rows(~graph.streets.is_in_water(snaps.positions))
    if len(snaps.distances) > 0:
        return snaps.positions[[np.argmin(snaps.distances)]]
    land = shapely.Point(berth[0]).buffer(MAX_PIER_LENGTH_M).difference(graph.streets.water)
    inland = land.buffer(-INLAND_OFFSET_M)
    if inland.is_empty:
        return berth
    return np.asarray(shapely.shortest_line(inland, shapely.Point(berth[0])).coords[:1])
