"""Writes MTR's station lists and fare tables."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import permutations
from pathlib import Path

from dev.sample.files import Row, format_csv, read_csv_rows, read_toml, write_text
from dimgo.geometry import compute_haversine_m

# Invented fares that grow with distance.
BASE_FARE = 4.5
FARE_PER_KILOMETRE = 0.75


@dataclass(frozen=True)
class SampleStation:
    code: str
    number: int
    name_en: str
    name_zh: str
    lat: float
    lon: float


@dataclass(frozen=True)
class RailLines:
    mtr: dict[str, str]
    light_rail: dict[str, tuple[str, str]]


def read_stations() -> list[SampleStation]:
    return read_csv_rows("stations.csv", SampleStation)


def read_light_rail_stops() -> list[SampleStation]:
    return read_csv_rows("light_rail_stops.csv", SampleStation)


def write_rail_lists(directory: Path) -> None:
    lines = read_toml("rail_lines.toml", RailLines)
    stations, light_rail_stops = read_stations(), read_light_rail_stops()
    mtr_paths = [
        (line, direction, codes.split()[::step])
        for line, codes in lines.mtr.items()
        for direction, step in (("UT", 1), ("DT", -1))
    ]
    light_rail_paths = [
        (route, str(direction), codes.split())
        for route, halves in lines.light_rail.items()
        for direction, codes in enumerate(halves, start=1)
    ]
    tables = {
        "mtr_lines_and_stations": _list_path_rows(mtr_paths, stations, "Station"),
        "light_rail_routes_and_stops": _list_path_rows(light_rail_paths, light_rail_stops, "Stop"),
        "mtr_lines_fares": _list_fares(
            stations, ("SRC_STATION_ID", "DEST_STATION_ID", "OCT_ADT_FARE")
        ),
        "light_rail_fares": _list_fares(
            light_rail_stops, ("from_station_id", "to_station_id", "fare_octo_adult")
        ),
    }
    for name, rows in tables.items():
        write_text(directory / f"{name}.csv", format_csv(list(rows)))
    write_text(directory / "airport_express_fares.csv", "ST_FROM_ID,ST_TO_ID,OCT_ADT_FARE\n")


def _list_path_rows(
    paths: Sequence[tuple[str, str, list[str]]], stations: list[SampleStation], noun: str
) -> Iterator[Row]:
    stations_by_code = {station.code: station for station in stations}
    for line, direction, codes in paths:
        for seq, code in enumerate(codes, start=1):
            yield {
                "Line Code": line,
                "Direction": direction,
                f"{noun} Code": code,
                f"{noun} ID": stations_by_code[code].number,
                "Chinese Name": stations_by_code[code].name_zh,
                "English Name": stations_by_code[code].name_en,
                "Sequence": f"{seq:.2f}",
            }


def _list_fares(stations: list[SampleStation], columns: tuple[str, str, str]) -> Iterator[Row]:
    for origin, destination in permutations(stations, 2):
        metres = float(
            compute_haversine_m(origin.lat, origin.lon, destination.lat, destination.lon)
        )
        fare = round(BASE_FARE + FARE_PER_KILOMETRE * metres / 1000, 1)
        yield dict(zip(columns, (origin.number, destination.number, fare), strict=True))
