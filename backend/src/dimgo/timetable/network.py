"""The transit network in memory: what the importers build and the feed writer serialises."""

from dataclasses import dataclass, field
from typing import Literal, NamedTuple

from dimgo.geometry import FloatArray
from dimgo.text import BilingualText

Mode = Literal["bus", "tram", "ferry", "rail"]
PatternKind = Literal["main", "variant", "shortWorking"]

# Bits of `DepartureWindow.day_mask`. On a public holiday only the HOLIDAY bit applies.
MONDAY_TO_FRIDAY = 0b0001_1111
SATURDAY = 0b0010_0000
SUNDAY = 0b0100_0000
HOLIDAY = 0b1000_0000

# The `headway_seconds` of a window with one departure. Any positive value would do.
SINGLE_DEPARTURE_HEADWAY_SECONDS = 60


@dataclass(frozen=True)
class Agency:
    id: str
    name: BilingualText
    mode: Mode


class Entrance(NamedTuple):
    """Where a walk meets a station or pier. `label` is an exit name such as "A1", or empty."""

    label: str
    lat: float
    lon: float


@dataclass
class Stop:
    id: str
    name: BilingualText
    lat: float
    lon: float
    mode: Mode
    # Public stop numbers, the one to display first.
    codes: list[str] = field(default_factory=list)
    # Other names that a search also matches.
    aliases: list[str] = field(default_factory=list)
    entrances: list[Entrance] = field(default_factory=list)
    # Time between an entrance and the platform.
    platform_seconds: int = 0
    # Time to walk between two platforms of this stop.
    interchange_seconds: int = 0


class DepartureWindow(NamedTuple):
    """Evenly spaced departures from a pattern's first stop, in seconds of the service day."""

    day_mask: int
    first_seconds: int
    headway_seconds: int
    departure_count: int


@dataclass
class Pattern:
    """One stop sequence of a route. The per-stop lists are indexed by `seq - 1`."""

    # "<source route id>-<source bound>" for the Transport Department's patterns.
    id: str
    direction: int
    kind: PatternKind
    origin: BilingualText
    destination: BilingualText
    stop_ids: list[str]
    # Seconds after the departure from the first stop; strictly increasing.
    offset_seconds: list[int]
    can_board: list[bool]
    can_alight: list[bool]
    windows: list[DepartureWindow]
    # What tells a variant from the main pattern, such as "Omits Ma On Shan".
    label: BilingualText | None = None
    # One array of (lat, lon) rows for each pair of consecutive stops; None draws straight lines.
    hop_shapes: list[FloatArray] | None = None
    # Adult fare in cents by (boarding seq, alighting seq).
    fare_cents: dict[tuple[int, int], int] = field(default_factory=dict)


@dataclass
class Route:
    id: str
    # Every operator of the route; a joint route has two.
    agency_ids: list[str]
    # The route number; empty for MTR lines, trams and ferries.
    short_name: str
    long_name: BilingualText
    mode: Mode
    patterns: list[Pattern]
    # What riders call a route without a number: "Tsuen Wan Line", "Star Ferry", "Tram".
    line_name: BilingualText | None = None
    # "#RRGGBB" of an MTR line or Light Rail route.
    color: str | None = None
    region: Literal["HKI", "KLN", "NT"] | None = None
    is_circular: bool = False
    # Consecutive rides on routes of one fare network cost one through fare.
    fare_network: Literal["mtr", "lightRail"] | None = None
    # Source ids of the variants, which resolve to this route.
    variant_ids: list[str] = field(default_factory=list)
    aliases: list[str] = field(default_factory=list)


@dataclass
class Network:
    agencies: list[Agency]
    stops: dict[str, Stop]
    routes: list[Route]
    # Adult fare in cents by (entry stop id, exit stop id), within one fare network. It is 0
    # between two linked stations.
    through_fare_cents: dict[tuple[str, str], int] = field(default_factory=dict)


def merge_networks(first: Network, second: Network) -> Network:
    return Network(
        agencies=first.agencies + second.agencies,
        stops=first.stops | second.stops,
        routes=first.routes + second.routes,
        through_fare_cents=first.through_fare_cents | second.through_fare_cents,
    )
