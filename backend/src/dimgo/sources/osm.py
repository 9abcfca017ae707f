"""Reads OpenStreetMap extracts, `.osm.pbf` or `.osm` XML, through GDAL."""

import json
import tempfile
import warnings
from collections.abc import Sequence
from pathlib import Path
from typing import Literal, NamedTuple

import pyogrio
import shapely
from pyogrio.errors import DataLayerError, DataSourceError
from shapely.geometry.base import BaseGeometry

from dimgo.sources.errors import SourceError

# points: tagged nodes. lines: ways. multipolygons: area relations, and closed ways that have
# `area=yes` or a key listed in osm_layers.ini.
OsmLayer = Literal["points", "lines", "multipolygons"]
Tags = dict[str, str]

LAYER_CONFIG_PATH = Path(__file__).with_name("osm_layers.ini")
ELEMENT_TYPES = {"points": "node", "lines": "way"}


class OsmFeature(NamedTuple):
    # "node/123", "way/123" or "relation/123".
    id: str
    tags: Tags
    # Coordinates are (lon, lat).
    geometry: BaseGeometry


def read_osm_features(path: Path, layer: OsmLayer, filters: Sequence[str]) -> list[OsmFeature]:
    """Return the features of `layer` that match any of `filters`, each "key" or "key=value".

    Every call scans the whole file, so request all the features of a layer in one call.
    """
    # GDAL spills its node index into the working directory by default.
    pyogrio.set_gdal_config_options({"CPL_TMPDIR": tempfile.gettempdir()})
    try:
        # GDAL warns about each area that the extract's border cuts open.
        with warnings.catch_warnings(action="ignore", category=RuntimeWarning):
            metadata, _, geometries, columns = pyogrio.raw.read(
                path,
                layer=layer,
                where=" OR ".join(_build_tag_condition(tag_filter) for tag_filter in filters),
                CONFIG_FILE=str(LAYER_CONFIG_PATH),
            )
    except (DataSourceError, DataLayerError) as error:
        raise SourceError(path, f"not a complete OpenStreetMap extract: {error}") from error

    fields = dict(zip(metadata["fields"], columns, strict=True))
    element_type = ELEMENT_TYPES.get(layer, "relation")
    way_ids = fields["osm_way_id" if layer == "multipolygons" else "osm_id"]
    return [
        OsmFeature(
            f"{element_type}/{osm_id}" if osm_id else f"way/{way_id}", json.loads(tags), geometry
        )
        for osm_id, way_id, tags, geometry in zip(
            fields["osm_id"],
            way_ids,
            fields["all_tags"],
            shapely.from_wkb(geometries, on_invalid="ignore"),
            strict=True,
        )
        if geometry is not None and not geometry.is_empty
    ]


def _build_tag_condition(tag_filter: str) -> str:
    key, _, value = tag_filter.partition("=")
    json_fragment = f'"{key}":"{value}"' if value else f'"{key}":'
    return f"all_tags LIKE '%{json_fragment}%'"
