"""Refuses a source that parses but is too small to be complete."""

from dataclasses import dataclass
from pathlib import Path

from dimgo.sources.errors import SourceError
from dimgo.sources.files import SourceFiles
from dimgo.sources.source_bytes import describe_source
from dimgo.timetable.gtfs.grouping import count_weekly_departures
from dimgo.timetable.network import Network


@dataclass(frozen=True)
class ImportLimits:
    """The smallest plausible counts. The defaults suit the whole territory."""

    min_stop_count: int = 7_000
    # Variants count as routes, as they do in the source.
    min_route_count: int = 1_800
    min_weekly_departure_count: int = 900_000
    min_fare_count: int = 650_000
    min_rail_stop_count: int = 160
    # Every line of rail/service_facts.toml.
    min_rail_route_count: int = 21
    min_through_fare_count: int = 12_500
    min_place_count: int = 19_000
    # The share of each operator's pattern stops that its own stop lists must cover.
    min_match_share: float = 0.85
    # The share of the published feed's number of routes that a new feed must reach.
    min_retained_route_share: float = 0.75


# For a deliberately small data set, such as a sample. The comparison with the published feed stays.
NO_MINIMUM_COUNTS = ImportLimits(0, 0, 0, 0, 0, 0, 0, 0, 0)


def check_gtfs_size(network: Network, files: SourceFiles, limits: ImportLimits) -> None:
    patterns = [pattern for route in network.routes for pattern in route.patterns]
    departure_count = sum(map(count_weekly_departures, patterns))
    fare_count = sum(len(pattern.fare_cents) for pattern in patterns)
    for member, noun, count, minimum in [
        ("routes.txt", "routes", count_source_routes(network), max(limits.min_route_count, 1)),
        ("stops.txt", "stops", len(network.stops), limits.min_stop_count),
        (
            "frequencies.txt",
            "weekly departures",
            departure_count,
            limits.min_weekly_departure_count,
        ),
        ("fare_attributes.txt", "fares", fare_count, limits.min_fare_count),
    ]:
        _check_count(describe_source(files.gtfs_en, member), noun, count, minimum)


def check_rail_size(network: Network, files: SourceFiles, limits: ImportLimits) -> None:
    for noun, count, minimum in [
        ("stations", len(network.stops), limits.min_rail_stop_count),
        ("lines", len(network.routes), limits.min_rail_route_count),
        ("fares", len(network.through_fare_cents), limits.min_through_fare_count),
    ]:
        _check_count(files.mtr_directory, noun, count, minimum)


def check_rail_terminals(network: Network, files: SourceFiles) -> None:
    """A station list that is cut between two rows parses, but its last line does not return."""
    for route in network.routes:
        main_patterns = [pattern for pattern in route.patterns if pattern.kind == "main"]
        origins = {pattern.stop_ids[0] for pattern in main_patterns}
        destinations = {pattern.stop_ids[-1] for pattern in main_patterns}
        if origins != destinations:
            raise SourceError(
                files.mtr_directory,
                f"truncated station list: {route.id} starts at {sorted(origins)}, "
                f"but ends at {sorted(destinations)}",
            )


def check_retained_routes(
    network: Network, published_route_count: int, files: SourceFiles, limits: ImportLimits
) -> None:
    route_count = count_source_routes(network)
    if route_count < limits.min_retained_route_share * published_route_count:
        raise SourceError(
            describe_source(files.gtfs_en, "routes.txt"),
            f"implausibly small: {route_count} routes, "
            f"but the published feed has {published_route_count}",
        )


def check_match_shares(shares: dict[str, float], files: SourceFiles, limits: ImportLimits) -> None:
    """An incomplete stop list would silently cost its operator's live arrivals."""
    sources = {
        "KMB": files.kmb_directory,
        "CTB": files.citybus_directory,
        "NLB": files.nlb_directory,
        "MTRB": files.mtr_directory / "mtr_bus_stops.csv",
    }
    for operator, share in shares.items():
        if share < limits.min_match_share:
            raise SourceError(
                sources[operator],
                f"implausibly small: expected to match at least {limits.min_match_share:.0%} "
                f"of the pattern stops of {operator}, got {share:.0%}",
            )


def count_source_routes(network: Network) -> int:
    return sum(1 + len(route.variant_ids) for route in network.routes)


def _check_count(source: Path | str, noun: str, count: int, minimum: int) -> None:
    if count < minimum:
        raise SourceError(
            source, f"implausibly small: expected at least {minimum} {noun}, got {count}"
        )
