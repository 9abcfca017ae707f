import pytest

from dimgo.sources.errors import SourceError
from dimgo.sources.osm import read_osm_features
from tests.directions.osm_builder import build_rectangle, build_street, write_osm_extract


@pytest.fixture
def extract(tmp_path):
    ways = [
        build_street((0, 0), (100, 0), name='彌敦道 "Nathan" Road'),
        build_street((0, 0), (0, 100), highway="footway"),
        build_rectangle(10, 10, 20, 20, building="yes"),
    ]
    return write_osm_extract(tmp_path / "map.osm", ways)


def test_returns_every_tag_of_a_feature(extract):
    (feature,) = read_osm_features(extract, "lines", ["name"])
    assert feature.tags == {"highway": "residential", "name": '彌敦道 "Nathan" Road'}


def test_filters_by_key_and_value(extract):
    features = read_osm_features(extract, "lines", ["highway=footway"])
    assert [feature.id for feature in features] == ["way/2"]


def test_identifies_a_closed_way_as_a_way(extract):
    features = read_osm_features(extract, "multipolygons", ["building"])
    assert [feature.id for feature in features] == ["way/3"]


def test_rejects_a_truncated_file(extract):
    extract.write_bytes(extract.read_bytes()[:-40])
    with pytest.raises(SourceError, match="not a complete OpenStreetMap extract"):
        read_osm_features(extract, "lines", ["highway"])
