"""Reads `routes.txt`, in which each special departure is a route of its own."""

import re
from collections.abc import Mapping
from dataclasses import dataclass

import polars as pl

from dimgo.sources.csv_table import read_csv_table
from dimgo.sources.files import SourceFiles
from dimgo.text import BilingualText
from dimgo.timetable.agencies import parse_agency_ids
from dimgo.timetable.gtfs.patterns import read_patterns
from dimgo.timetable.gtfs.rows import reject_rows
from dimgo.timetable.gtfs.translations import join_chinese_column
from dimgo.timetable.minibus_routes import MinibusRoute, read_minibus_routes
from dimgo.timetable.names.route_names import RouteName, parse_route_name
from dimgo.timetable.network import Mode, Pattern, Stop
from dimgo.timetable.report import ImportReport

ROUTES = "routes.txt"

_MODES: dict[int, Mode] = {0: "tram", 3: "bus", 4: "ferry", 7: "tram"}
_ROUTE_NUMBER = re.compile(r"[A-Z0-9]{1,8}")


@dataclass
class SourceRoute:
    id: str
    agency_ids: tuple[str, ...]
    # Empty when `route_short_name` is empty or a phrase.
    number: str
    name: RouteName
    mode: Mode
    patterns: list[Pattern]
    minibus_route: MinibusRoute | None = None

    @property
    def is_circular(self) -> bool:
        stop_ids = self.patterns[0].stop_ids
        return len(self.patterns) == 1 and (self.name.is_circular or stop_ids[0] == stop_ids[-1])


def read_source_routes(
    files: SourceFiles, stops: Mapping[str, Stop], report: ImportReport
) -> list[SourceRoute]:
    table = _read_route_table(files, report)
    patterns = read_patterns(files.gtfs_en, table["route_id"].to_list(), stops, report)
    has_trips = {"route has no valid trip": pl.col("route_id").is_in(list(patterns))}
    table = reject_rows(table, has_trips, files.gtfs_en, ROUTES, "route_id", report)
    minibus_routes = read_minibus_routes(files.minibus_directory)
    return [
        SourceRoute(
            id=route_id,
            agency_ids=parse_agency_ids(agency_id),
            number=_parse_route_number(short_name or ""),
            name=parse_route_name(BilingualText(name_en, name_zh)),
            mode=_MODES[route_type],
            patterns=patterns[route_id],
            minibus_route=minibus_routes.get(route_id),
        )
        for route_id, agency_id, short_name, name_en, route_type, name_zh in table.iter_rows()
    ]


def _read_route_table(files: SourceFiles, report: ImportReport) -> pl.DataFrame:
    table = read_csv_table(
        files.gtfs_en,
        {
            "route_id": str,
            "agency_id": str,
            "route_short_name": str,
            "route_long_name": str,
            "route_type": int,
        },
        member=ROUTES,
        optional=["route_short_name", "route_long_name"],
    )
    requirements = {
        "route_id is repeated": pl.col("route_id").is_first_distinct(),
        "route_long_name is empty": pl.col("route_long_name").is_not_null(),
        f"route_type is not one of {list(_MODES)}": pl.col("route_type").is_in(list(_MODES)),
    }
    table = reject_rows(table, requirements, files.gtfs_en, ROUTES, "route_id", report)
    return join_chinese_column(table, files, ROUTES, "route_id", "route_long_name", report)


def _parse_route_number(short_name: str) -> str:
    number = short_name.upper()
    return number if _ROUTE_NUMBER.fullmatch(number) else ""
