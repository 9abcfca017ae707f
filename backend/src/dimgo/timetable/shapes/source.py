"""Reads the Transport Department's route lines: a zipped File Geodatabase or GeoJSON file."""

from pathlib import Path, PurePosixPath
from zipfile import BadZipFile, ZipFile

import numpy as np
import pyogrio
import shapely
from pyogrio.errors import DataLayerError, DataSourceError
from pyproj import Transformer

from dimgo.geometry import FloatArray
from dimgo.sources.errors import SourceError

_COLUMNS = ["ROUTE_ID", "ROUTE_SEQ"]


def read_route_lines(path: Path) -> dict[str, FloatArray]:
    """Return the (lat, lon) rows of each line, by pattern id."""
    try:
        metadata, _, geometries, columns = pyogrio.raw.read(
            _locate_dataset(path), columns=_COLUMNS, force_2d=True
        )
    except (BadZipFile, DataSourceError, DataLayerError) as error:
        raise SourceError(path, f"truncated or malformed shape archive: {error}") from error
    fields = dict(zip(metadata["fields"], columns, strict=True))
    if fields.keys() != set(_COLUMNS) or not metadata["crs"]:
        raise SourceError(path, f"features must have {_COLUMNS} and a coordinate system")
    transformer = Transformer.from_crs(metadata["crs"], "EPSG:4326", always_xy=True)
    try:
        route_ids, bounds = (fields[name].astype(np.int64) for name in _COLUMNS)
    except (TypeError, ValueError) as error:
        raise SourceError(path, f"{_COLUMNS} must be integers: {error}") from error
    lines = {}
    for route_id, bound, geometry in zip(
        route_ids, bounds, shapely.from_wkb(geometries), strict=True
    ):
        # The parts of a MultiLineString follow each other along the route.
        lons, lats = transformer.transform(*shapely.get_coordinates(geometry).T)
        if len(lats) >= 2:
            lines[f"{route_id}-{bound}"] = np.column_stack([lats, lons])
    return lines


def _locate_dataset(path: Path) -> str:
    """Return GDAL's name for the geodatabase directory or GeoJSON file inside the archive."""
    with ZipFile(path) as archive:
        members = [PurePosixPath(name) for name in archive.namelist()]
    for member in members:
        for candidate in (*member.parents, member):
            if candidate.suffix.lower() in (".gdb", ".geojson", ".json"):
                return f"/vsizip/{path.resolve()}/{candidate}"
    raise SourceError(path, "archive has no .gdb directory or .geojson file")
