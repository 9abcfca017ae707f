"""Writes iGeoCom, GeoNames' cities, the landmarks, and the indexes of the sample's pictures."""

import json
import shutil
from collections.abc import Iterator, Mapping
from dataclasses import replace
from pathlib import Path

from dev.sample.files import TABLE_DIRECTORY, Row, read_csv_rows, write_json, write_zip
from dev.sample.pictures import make_picture_url
from dev.sample.places import SamplePlace, make_wikidata_id
from dev.sample.rail import SampleStation, read_light_rail_stops, read_stations
from dimgo.sources.files import SourceFiles
from dimgo.sources.igeocom import GEOJSON_MEMBER

# Each exit's (north, east) offset from its station, in degrees.
EXIT_OFFSETS = {"A": (0.0005, -0.0002), "B": (-0.0005, 0.0002)}
PICTURE_AUTHOR = "DimGo dev sample"
PICTURE_LICENCE = "CC0"
# The street picture beside a place, by the place's first photo.
STREET_PICTURES = {"harbour-dusk": "panorama-dusk", "cafe": "panorama-day", "street": "street"}


def write_gazetteers(files: SourceFiles, places: Mapping[int, SamplePlace]) -> None:
    _write_igeocom(files.igeocom)
    _write_cities(files.cities)
    shutil.copyfile(TABLE_DIRECTORY / "landmarks.csv", files.landmarks)
    write_json(files.photo_credits, _list_photo_credits(places))
    write_json(files.street_pictures, {"features": list(_list_street_pictures(places))})


def _write_igeocom(path: Path) -> None:
    features = [
        {
            "geometry": {"type": "Point", "coordinates": [entry.lon, entry.lat]},
            "properties": {
                "GEONAMEID": id,
                "ENGLISHNAME": entry.name_en,
                "CHINESENAME": entry.name_zh,
                "CLASS": "TRS",
                "TYPE": type_code,
            },
        }
        for id, (type_code, entry) in enumerate(_list_rail_entries(), start=1)
    ]
    write_zip(path, {GEOJSON_MEMBER: json.dumps({"features": features})})


def _list_rail_entries() -> Iterator[tuple[str, SampleStation]]:
    """Yield the TYPE code of each station, exit and Light Rail stop, under iGeoCom's names."""
    for station in read_stations():
        name_en = f"Mass Transit Railway {station.name_en} Station"
        name_zh = f"香港鐵路{station.name_zh}站"
        yield "RSN", replace(station, name_en=name_en, name_zh=name_zh)
        for label, (north, east) in EXIT_OFFSETS.items():
            entrance = replace(station, lat=station.lat + north, lon=station.lon + east)
            yield "MTA", replace(entrance, name_en=f"{name_en}-{label} Access", name_zh=name_zh)
    for stop in read_light_rail_stops():
        yield "LRA", replace(stop, name_en=f"LR-{stop.name_en}", name_zh=f"輕鐵-{stop.name_zh}")


def _write_cities(path: Path) -> None:
    geonames_row = (
        "{id}\t{name}\t{name}\t{other_names}\t{lat}\t{lon}\tP\t{feature_code}\t{country_code}\t"
        "\t{state_code}\t\t\t\t{population}\t\t\t{time_zone}\t2027-01-01\n"
    )
    cities = read_csv_rows("cities.csv", dict[str, str])
    lines = [geonames_row.format(id=id, **city) for id, city in enumerate(cities, start=1)]
    write_zip(path, {"cities500.txt": "".join(lines)})


def _list_photo_credits(places: Mapping[int, SamplePlace]) -> list[Row]:
    return [
        {
            "fileName": f"{node_id} {name}.jpg",
            "wikidataIds": [make_wikidata_id(node_id)],
            "url": make_picture_url(name),
            "pageUrl": make_picture_url(name),
            "author": PICTURE_AUTHOR,
            "licence": PICTURE_LICENCE,
        }
        for node_id, place in places.items()
        for name in place.pictures.split()
    ]


def _list_street_pictures(places: Mapping[int, SamplePlace]) -> Iterator[Row]:
    for node_id, place in places.items():
        if name := STREET_PICTURES.get(place.pictures.split(" ")[0]):
            yield {
                "id": f"sample-{node_id}",
                "geometry": {"type": "Point", "coordinates": [place.lon, place.lat - 0.0001]},
                "assets": {"sd": {"href": make_picture_url(name)}},
                "providers": [{"name": PICTURE_AUTHOR}],
                "properties": {
                    "datetime": "2027-01-01T12:00:00+08:00",
                    "license": PICTURE_LICENCE,
                    "view:azimuth": 0,
                    "pers:interior_orientation": {
                        "field_of_view": 360 if name.startswith("panorama") else 70
                    },
                },
            }
