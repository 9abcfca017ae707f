"""Builds the feed from the source files and publishes it."""

from dataclasses import dataclass

from sqlmodel import Session

from dimgo.arrivals.alignment import StopMatch, align_network
from dimgo.arrivals.importer import publish_operator_stops
from dimgo.arrivals.operator_lists import read_operator_routes
from dimgo.directions.piers import add_pier_entrances
from dimgo.directions.transfers import compute_transfers
from dimgo.directions.water import load_water_barriers
from dimgo.geocoding.offline_landmarks import select_offline_landmarks
from dimgo.progress import ProgressCallback, ignore_progress
from dimgo.sources.files import SourceFiles
from dimgo.timetable.feed.ordering import order_network
from dimgo.timetable.feed.writer import FeedContent, write_feed
from dimgo.timetable.gtfs.calendar import read_exception_dates, read_release_date
from dimgo.timetable.gtfs.network import build_gtfs_network
from dimgo.timetable.holidays import read_holidays
from dimgo.timetable.limits import (
    ImportLimits,
    check_gtfs_size,
    check_match_shares,
    check_rail_size,
    check_rail_terminals,
    check_retained_routes,
)
from dimgo.timetable.models import PublishedFeed
from dimgo.timetable.network import Network, merge_networks
from dimgo.timetable.osm_shapes import trace_osm_shapes
from dimgo.timetable.publishing import count_published_routes, publish_feed, update_pole_codes
from dimgo.timetable.rail.builder import build_rail_network
from dimgo.timetable.report import ImportReport
from dimgo.timetable.shapes.road_shapes import attach_road_shapes
from dimgo.timetable.stop_codes import (
    assign_stop_codes,
    list_kmb_stops,
    merge_pole_codes,
    parse_pole_codes,
    read_osm_pole_codes,
)

_STEP_COUNT = 5


@dataclass(frozen=True)
class TimetableImport:
    feed: PublishedFeed
    stop_count: int
    route_count: int
    # The share of pattern stops that have a stop in the arrival feed, by operator.
    match_shares: dict[str, float]
    report: ImportReport


def import_timetable(
    session: Session,
    files: SourceFiles,
    limits: ImportLimits,
    on_progress: ProgressCallback = ignore_progress,
) -> TimetableImport:
    """Replace the published timetable in the transaction of `session`, which has the streets."""
    report = ImportReport()
    on_progress("Timetable", 0, _STEP_COUNT)
    holidays = read_holidays(files.holidays) | read_exception_dates(files.gtfs_en)
    network = build_gtfs_network(files, report)
    check_gtfs_size(network, files, limits)
    rail_network = build_rail_network(files)
    check_rail_size(rail_network, files, limits)
    check_rail_terminals(rail_network, files)

    on_progress("Timetable", 1, _STEP_COUNT)
    matches = _match_operator_stops(session, network, files)
    network = merge_networks(network, rail_network)
    check_retained_routes(network, count_published_routes(session), files, limits)

    on_progress("Timetable", 2, _STEP_COUNT)
    attach_road_shapes(network, files, report)
    trace_osm_shapes(network, files)

    on_progress("Timetable", 3, _STEP_COUNT)
    ordered = order_network(network)
    add_pier_entrances(session, ordered.stops)
    content = FeedContent(
        ordered=ordered,
        feed_date=read_release_date(files.gtfs_en),
        holidays=holidays,
        transfers=compute_transfers(session, ordered.stops),
        water=load_water_barriers(session, ordered.stops),
        landmarks=select_offline_landmarks(session),
    )

    on_progress("Timetable", 4, _STEP_COUNT)
    feed = publish_feed(session, network, write_feed(content), content.feed_date)
    match_shares = publish_operator_stops(session, network, matches)
    check_match_shares(match_shares, files, limits)
    on_progress("Timetable", _STEP_COUNT, _STEP_COUNT)
    return TimetableImport(feed, len(network.stops), len(network.routes), match_shares, report)


def _match_operator_stops(
    session: Session, network: Network, files: SourceFiles
) -> list[StopMatch]:
    """Align `network` with the operators' lists, and give its stops the operators' codes."""
    operator_routes = read_operator_routes(files)
    matches = align_network(network, operator_routes)
    kmb_stops = list_kmb_stops(operator_routes)
    osm_codes = read_osm_pole_codes(files.osm_extract, kmb_stops)
    kmb_codes = update_pole_codes(session, parse_pole_codes(kmb_stops))
    assign_stop_codes(network, matches, merge_pole_codes(kmb_codes, osm_codes))
    return matches
