"""Gives bus and minibus patterns the shape of the roads that they follow."""

from collections.abc import Mapping
from itertools import pairwise

import numpy as np

from dimgo.geometry import FloatArray, project_to_metres
from dimgo.sources.files import SourceFiles
from dimgo.timetable.network import Network, Pattern, Stop
from dimgo.timetable.report import ImportReport
from dimgo.timetable.shapes.cutting import cut_line
from dimgo.timetable.shapes.source import read_route_lines

_METRES_PER_DEGREE = project_to_metres(1, 1)[0]
_STRAIGHT_HOP = np.empty((0, 2))


def attach_road_shapes(network: Network, files: SourceFiles, report: ImportReport) -> None:
    """Fill `hop_shapes`. A hop without a shape takes that of another route between its stops.

    Both shape files are optional.
    """
    patterns = [p for route in network.routes if route.mode == "bus" for p in route.patterns]
    own_hops: dict[tuple[str, int], FloatArray] = {}
    shared_hops: dict[tuple[str, str], FloatArray] = {}
    for path in (files.bus_shapes, files.minibus_shapes):
        lines = read_route_lines(path) if path.exists() else {}
        for pattern in (pattern for pattern in patterns if pattern.id in lines):
            hops = _cut_pattern(lines[pattern.id], pattern, network.stops)
            if not hops:
                report.reject_rows(path.name, "line does not follow the stops", [pattern.id])
            for index, hop in hops.items():
                own_hops[pattern.id, index] = hop
                shared_hops.setdefault((pattern.stop_ids[index], pattern.stop_ids[index + 1]), hop)
    for pattern in patterns:
        pattern.hop_shapes = [
            own_hops.get((pattern.id, index), shared_hops.get(stop_pair, _STRAIGHT_HOP))
            for index, stop_pair in enumerate(pairwise(pattern.stop_ids))
        ]


def _cut_pattern(
    line: FloatArray, pattern: Pattern, stops: Mapping[str, Stop]
) -> dict[int, FloatArray]:
    """Return the (lat, lon) rows of the hops that `line` covers, by hop index."""
    positions = np.array([(stops[id].lat, stops[id].lon) for id in pattern.stop_ids])
    hops = cut_line(project_to_metres(*line.T), project_to_metres(*positions.T)) or []
    return {
        index: (hop / _METRES_PER_DEGREE)[:, ::-1]
        for index, hop in enumerate(hops)
        if hop is not None
    }
