"""Writes small MTR and iGeoCom files. A station is named after its code unless it is in `names`."""

import json
from zipfile import ZipFile

from dimgo.sources.files import locate_source_files
from dimgo.sources.igeocom import GEOJSON_MEMBER
from dimgo.timetable.rail.builder import build_rail_network
from dimgo.timetable.rail.fares import FARE_COLUMNS

LATITUDE_STEP = 0.005


def build_network(directory, **sources):
    return build_rail_network(write_sources(directory, **sources))


def write_sources(directory, *, mtr=None, light_rail=None, names=None, fares=None, records=None):
    """`mtr` and `light_rail` map "TWL UT" to "CEN ADM". `fares` maps a file name to code triples.

    Stations are numbered from 1 and lie northwards in order of first mention. `records` replaces
    the iGeoCom records, as (type, English name) pairs.
    """
    mtr, light_rail = mtr or {}, light_rail or {}
    files = locate_source_files(directory)
    files.mtr_directory.mkdir(parents=True)
    mtr_codes, light_rail_codes = list_codes(mtr), list_codes(light_rail)
    codes = mtr_codes + light_rail_codes
    numbers = {code: number for number, code in enumerate(codes, start=1)}
    names = {code: (code, code) for code in codes} | (names or {})
    for file_name, noun, paths in (
        ("mtr_lines_and_stations.csv", "Station", mtr),
        ("light_rail_routes_and_stops.csv", "Stop", light_rail),
    ):
        header = f"Line Code,Direction,{noun} Code,{noun} ID,English Name,Chinese Name,Sequence"
        rows = [
            (*key.split(), code, numbers[code], *names[code], seq)
            for key, path in paths.items()
            for seq, code in enumerate(path.split(), start=1)
        ]
        write_csv(files.mtr_directory / file_name, [header.split(","), *rows])
    for file_name, header in FARE_COLUMNS.items():
        triples = (fares or {}).get(file_name, [])
        rows = [(numbers[origin], numbers[end], fare) for origin, end, fare in triples]
        write_csv(files.mtr_directory / file_name, [header, *rows])
    if records is None:
        records = [("RSN", f"Mass Transit Railway {names[code][0]} Station") for code in mtr_codes]
        records += [("LRA", f"LR-{names[code][0]}") for code in light_rail_codes]
    write_igeocom(files.igeocom, records)
    return files


def list_codes(paths):
    return list(dict.fromkeys(code for path in paths.values() for code in path.split()))


def write_csv(path, rows):
    path.write_text("".join(",".join(map(str, row)) + "\n" for row in rows), encoding="utf-8")


def write_igeocom(path, records):
    features = [
        {
            "geometry": {"coordinates": [114.17, 22.3 + index * LATITUDE_STEP]},
            "properties": {
                "GEONAMEID": index,
                "ENGLISHNAME": name,
                "CHINESENAME": None,
                "CLASS": "TRS",
                "TYPE": type_code,
            },
        }
        for index, (type_code, name) in enumerate(records)
    ]
    path.parent.mkdir(parents=True, exist_ok=True)
    with ZipFile(path, "w") as archive:
        archive.writestr(GEOJSON_MEMBER, json.dumps({"features": features}))
