"""Reads MTR's lists of lines and their stations. Heavy rail and Light Rail share one layout."""

from collections import defaultdict
from itertools import groupby
from pathlib import Path
from typing import Literal, NamedTuple

import polars as pl

from dimgo.sources.csv_table import read_csv_table
from dimgo.sources.errors import SourceError
from dimgo.text import BilingualText
from dimgo.timetable.names.cleaning import normalise_text


class Station(NamedTuple):
    code: str
    # The key of the fare tables. Airport Express has numbers of its own for shared stations.
    number: int
    name: BilingualText
    # Spellings in MTR's list that differ from `name`.
    aliases: tuple[str, ...] = ()


# The stations in running order, by direction code ("UT", "LMC-DT", "1").
LinePaths = dict[str, list[Station]]


def read_station_list(path: Path, noun: Literal["Station", "Stop"]) -> dict[str, LinePaths]:
    """Return the paths by line code. `noun` is the file's word in "… Code" and "… ID"."""
    table = read_csv_table(
        path,
        {
            "Line Code": str,
            "Direction": str,
            "Sequence": int,
            f"{noun} Code": str,
            f"{noun} ID": int,
            "English Name": str,
            "Chinese Name": str,
        },
    )
    lines: dict[str, LinePaths] = defaultdict(dict)
    table = table.with_columns(pl.col("Line Code", "Direction", f"{noun} Code").str.to_uppercase())
    rows = table.sort("Line Code", "Direction", "Sequence").rows()
    for (line_code, direction_code), path_rows in groupby(rows, key=lambda row: row[:2]):
        stations = [
            _build_station(code, number, name_en, name_zh)
            for *_, code, number, name_en, name_zh in path_rows
        ]
        # A terminus with two platforms is listed twice in a row.
        stations = [station for station, _ in groupby(stations)]
        if len(stations) < 2:
            cause = f"line {line_code}, direction {direction_code} must have at least 2 stations"
            raise SourceError(path, cause)
        lines[line_code][direction_code] = stations
    return dict(lines)


def list_stations(paths: LinePaths) -> list[Station]:
    return list(dict.fromkeys(station for path in paths.values() for station in path))


def _build_station(code: str, number: int, name_en: str, listed_name_zh: str) -> Station:
    # MTR writes Lai King and Lai Chi Kok with a variant of 荔 that nobody else uses.
    name_zh = normalise_text(listed_name_zh).replace("茘", "荔")
    aliases = () if name_zh == listed_name_zh else (listed_name_zh,)
    return Station(code, number, BilingualText(normalise_text(name_en), name_zh), aliases)
