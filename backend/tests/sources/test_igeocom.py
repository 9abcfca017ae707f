import json
from zipfile import ZipFile

import pytest

from dimgo.sources.errors import SourceError
from dimgo.sources.igeocom import GEOJSON_MEMBER, read_igeocom


def write_archive(directory, coordinates=(114.17, 22.3), **overrides):
    properties = {
        "GEONAMEID": 7,
        "ENGLISHNAME": "Clock Tower",
        "CHINESENAME": "鐘樓",
        "CLASS": "CUF",
        "TYPE": "MON",
    }
    feature = {"geometry": {"coordinates": coordinates}, "properties": properties | overrides}
    path = directory / "igeocom.zip"
    with ZipFile(path, "w") as archive:
        archive.writestr(GEOJSON_MEMBER, json.dumps({"features": [feature]}))
    return path


def test_reads_both_names_and_the_position(tmp_path):
    [record] = read_igeocom(write_archive(tmp_path))

    assert (record.name, record.lat, record.lon) == (("Clock Tower", "鐘樓"), 22.3, 114.17)


def test_reads_null_and_blank_values_as_empty_text(tmp_path):
    [record] = read_igeocom(write_archive(tmp_path, ENGLISHNAME=None, WEB_SITE=" "))

    assert (record.name.en, record.website) == ("", "")


def test_rejects_coordinates_that_are_not_degrees(tmp_path):
    with pytest.raises(SourceError, match=r"features\.0\.geometry\.coordinates"):
        read_igeocom(write_archive(tmp_path, coordinates=(838737, 821514)))


def test_rejects_a_truncated_archive(tmp_path):
    path = write_archive(tmp_path)
    path.write_bytes(path.read_bytes()[:-40])

    with pytest.raises(SourceError, match="truncated"):
        read_igeocom(path)
