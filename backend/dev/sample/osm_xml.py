"""Writes the OpenStreetMap XML of the sample and of the tests."""

from collections.abc import Mapping, Sequence
from itertools import count
from pathlib import Path
from xml.etree import ElementTree

from dev.sample.files import write_text

LatLon = tuple[float, float]
Tags = Mapping[str, str]


def write_osm_xml(
    path: Path,
    nodes: Mapping[int, tuple[LatLon, Tags]],
    ways: Sequence[tuple[Sequence[LatLon], Tags]] = (),
) -> Path:
    """`nodes` are by id. Ways are numbered from 1, and share a node where they share a position."""
    positions = dict.fromkeys(position for way_positions, _ in ways for position in way_positions)
    node_ids = dict(zip(positions, count(max(nodes, default=0) + 1), strict=False))
    way_nodes: dict[int, tuple[LatLon, Tags]] = {
        node_id: (position, {}) for position, node_id in node_ids.items()
    }
    root = ElementTree.Element("osm", version="0.6")
    for node_id, ((lat, lon), tags) in {**nodes, **way_nodes}.items():
        _add_element(root, "node", tags, id=str(node_id), lat=f"{lat:.7f}", lon=f"{lon:.7f}")
    for way_id, (way_positions, tags) in enumerate(ways, start=1):
        way = _add_element(root, "way", tags, id=str(way_id))
        for position in way_positions:
            ElementTree.SubElement(way, "nd", ref=str(node_ids[position]))
    write_text(path, ElementTree.tostring(root, "unicode", xml_declaration=True))
    return path


def _add_element(
    root: ElementTree.Element, element_type: str, tags: Tags, **attributes: str
) -> ElementTree.Element:
    element = ElementTree.SubElement(root, element_type, attributes)
    for key, value in tags.items():
        ElementTree.SubElement(element, "tag", k=key, v=value)
    return element
