"""Builds the network of buses, minibuses, trams and ferries from the Department's GTFS."""

from dimgo.sources.csv_table import read_csv_table
from dimgo.sources.files import SourceFiles
from dimgo.text import BilingualText
from dimgo.timetable.agencies import AGENCIES
from dimgo.timetable.gtfs.grouping import group_variants
from dimgo.timetable.gtfs.routes import build_route
from dimgo.timetable.gtfs.source_routes import read_source_routes
from dimgo.timetable.gtfs.stops import read_stops
from dimgo.timetable.network import Agency, Network, Route
from dimgo.timetable.report import ImportReport


def build_gtfs_network(files: SourceFiles, report: ImportReport) -> Network:
    stops = read_stops(files, report)
    source_routes = read_source_routes(files, stops, report)
    routes = [build_route(variants, stops) for variants in group_variants(source_routes)]
    served_stops = {}
    for route in routes:
        for pattern in route.patterns:
            for stop_id in pattern.stop_ids:
                stops[stop_id].mode = route.mode
                served_stops[stop_id] = stops[stop_id]
    return Network(_list_agencies(files, routes), served_stops, routes)


def _list_agencies(files: SourceFiles, routes: list[Route]) -> list[Agency]:
    """Return the operators of `routes`. One that AGENCIES lacks has its name from the source."""
    modes = {agency_id: route.mode for route in routes for agency_id in route.agency_ids}
    agencies = [agency for agency in AGENCIES.values() if agency.id in modes]
    for agency_id in sorted(modes.keys() - AGENCIES.keys()):
        agencies.append(Agency(agency_id, _read_agency_name(files, agency_id), modes[agency_id]))
    return agencies


def _read_agency_name(files: SourceFiles, agency_id: str) -> BilingualText:
    names = []
    for path in (files.gtfs_en, files.gtfs_zh):
        table = read_csv_table(path, {"agency_id": str, "agency_name": str}, member="agency.txt")
        source_names = {id.upper(): name for id, name in table.iter_rows()}
        names.append(source_names.get(agency_id, agency_id))
    return BilingualText(*names)
