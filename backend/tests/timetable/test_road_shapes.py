import json
from zipfile import ZipFile

import numpy as np
import pyogrio
import pytest
import shapely
from pyproj import Transformer

from dimgo.sources.errors import SourceError
from dimgo.sources.files import locate_source_files
from dimgo.timetable.report import ImportReport
from dimgo.timetable.shapes.cutting import cut_line
from dimgo.timetable.shapes.road_shapes import attach_road_shapes
from dimgo.timetable.shapes.source import read_route_lines
from tests.timetable.gtfs_builder import SourceRoute, import_gtfs

CORNER_LINE = np.array([[0, 0], [500, 0], [500, 500], [1000, 500]], dtype=float)
# (lon, lat) from stop 1 to stop 2, by way of a street to the east.
DETOUR = [[114.17, 22.303], [114.172, 22.303], [114.172, 22.306], [114.17, 22.306]]


def cut_to_lists(line, stops):
    hops = cut_line(np.array(line, dtype=float), np.array(stops, dtype=float))
    return hops and [None if hop is None else hop.round().tolist() for hop in hops]


def write_geojson(path, coordinates, route_id=1):
    feature = {
        "type": "Feature",
        "properties": {"ROUTE_ID": route_id, "ROUTE_SEQ": 1},
        "geometry": {"type": "MultiLineString", "coordinates": [coordinates[:2], coordinates[1:]]},
    }
    with ZipFile(path, "w") as archive:
        content = json.dumps({"type": "FeatureCollection", "features": [feature]})
        archive.writestr("shapes.geojson", content)


def test_cuts_a_line_at_its_stops():
    stops = [[0, 8], [508, 250], [1000, 492]]
    assert cut_to_lists(CORNER_LINE, stops) == [[[500, 0]], [[500, 500]]]


def test_reverses_a_line_that_is_drawn_against_the_route():
    stops = [[0, 0], [500, 250], [1000, 500]]
    assert cut_to_lists(CORNER_LINE[::-1], stops) == [[[500, 0]], [[500, 500]]]


def test_follows_a_road_out_and_back():
    line = [[0, 0], [1000, 0], [1000, 300], [1000, 0], [0, 0]]
    stops = [[0, 0], [500, 0], [1000, 300], [500, 0], [0, 0]]
    assert cut_to_lists(line, stops) == [[], [[1000, 0]], [[1000, 0]], []]


def test_leaves_the_hops_of_a_stop_off_the_line_without_a_shape():
    stops = [[0, 0], [200, 400], [500, 250], [1000, 500]]
    assert cut_to_lists(CORNER_LINE, stops) == [None, None, [[500, 500]]]


def test_refuses_a_line_of_another_routing():
    assert cut_to_lists(CORNER_LINE, [[0, 0], [0, 900], [0, 1800]]) is None


def test_gives_a_route_without_a_line_the_shape_of_another_between_the_same_stops(tmp_path):
    network = import_gtfs(tmp_path, SourceRoute("1", [1, 2]), SourceRoute("2", number="2"))
    files = locate_source_files(tmp_path)
    write_geojson(files.bus_shapes, DETOUR)
    attach_road_shapes(network, files, ImportReport())
    shared_hop, straight_hop = network.routes[1].patterns[0].hop_shapes
    assert shared_hop.round(5).tolist() == [[22.303, 114.172], [22.306, 114.172]]
    assert len(straight_hop) == 0


def test_counts_a_line_that_misses_its_stops(tmp_path):
    network, report = import_gtfs(tmp_path, SourceRoute("1", [7, 8, 9])), ImportReport()
    files = locate_source_files(tmp_path)
    write_geojson(files.bus_shapes, DETOUR)
    attach_road_shapes(network, files, report)
    assert report.count_rejected_rows("bus_shapes.zip") == 1


def test_reads_a_file_geodatabase_in_the_hong_kong_grid(tmp_path):
    to_grid = Transformer.from_crs("EPSG:4326", "EPSG:2326", always_xy=True)
    line = shapely.MultiLineString([[to_grid.transform(*point) for point in DETOUR]])
    pyogrio.raw.write(
        tmp_path / "routes.gdb",
        np.array([line.wkb], dtype=object),
        [np.array([1001], dtype="int32"), np.array([2], dtype="int32")],
        ["ROUTE_ID", "ROUTE_SEQ"],
        driver="OpenFileGDB",
        geometry_type="MultiLineString",
        crs="EPSG:2326",
    )
    with ZipFile(tmp_path / "shapes.zip", "w") as archive:
        for path in (tmp_path / "routes.gdb").iterdir():
            archive.write(path, f"routes.gdb/{path.name}")
    lines = read_route_lines(tmp_path / "shapes.zip")
    assert lines["1001-2"] == pytest.approx(np.array(DETOUR)[:, ::-1], abs=1e-5)


def test_fails_on_a_truncated_archive(tmp_path):
    path = tmp_path / "shapes.zip"
    write_geojson(path, DETOUR)
    path.write_bytes(path.read_bytes()[:100])
    with pytest.raises(SourceError, match=r"shapes\.zip: truncated or malformed"):
        read_route_lines(path)
