"""The rows of the tables that the feed stores as text columns."""

from collections.abc import Iterable, Iterator, Sequence

from natsort import natsorted

from dimgo.geocoding.offline_landmarks import OfflineLandmark
from dimgo.search_key import make_search_key
from dimgo.timetable.feed.encoding import TextValue
from dimgo.timetable.feed.ordering import OrderedNetwork

Row = tuple[TextValue, ...]

# By table: the names of the values of a row, in order.
COLUMN_NAMES = {
    "holiday": "date",
    "agency": "id name_en name_zh mode",
    "stop": "id codes name_en name_zh mode search_keys name_rank",
    "route": "id agency_ids short_name long_name_en long_name_zh line_name_en line_name_zh mode"
    " color region is_circular fare_network variant_ids search_keys",
    "pattern": "route_index direction kind origin_en origin_zh destination_en destination_zh"
    " label_en label_zh",
    "entrance": "stop_index label lat lon",
    "landmark": "name_en name_zh kind lat lon search_keys",
}

_NO_TEXT = (None, None)
_COORDINATE_DECIMALS = 5


def list_agency_rows(ordered: OrderedNetwork) -> Iterator[Row]:
    for agency in ordered.network.agencies:
        yield agency.id, *agency.name, agency.mode


def list_stop_rows(ordered: OrderedNetwork) -> Iterator[Row]:
    stops_by_name = natsorted(ordered.stops, key=lambda stop: (stop.name.en.casefold(), stop.id))
    name_ranks = {stop.id: rank for rank, stop in enumerate(stops_by_name)}
    for stop in ordered.stops:
        codes, search_keys = "|".join(stop.codes), join_search_keys(stop.name, stop.aliases)
        yield stop.id, codes, *stop.name, stop.mode, search_keys, name_ranks[stop.id]


def list_route_rows(ordered: OrderedNetwork) -> Iterator[Row]:
    for route in ordered.routes:
        yield (
            route.id,
            "|".join(route.agency_ids),
            route.short_name,
            *route.long_name,
            *(route.line_name or _NO_TEXT),
            route.mode,
            route.color,
            route.region,
            int(route.is_circular),
            route.fare_network,
            "|".join(route.variant_ids),
            join_search_keys([*(route.line_name or ()), *route.long_name], route.aliases),
        )


def list_pattern_rows(ordered: OrderedNetwork) -> Iterator[Row]:
    for index, pattern in enumerate(ordered.patterns):
        yield (
            ordered.route_indexes[index],
            pattern.direction,
            pattern.kind,
            *pattern.origin,
            *pattern.destination,
            *(pattern.label or _NO_TEXT),
        )


def list_entrance_rows(ordered: OrderedNetwork) -> Iterator[Row]:
    for index, stop in enumerate(ordered.stops):
        for entrance in stop.entrances:
            yield index, entrance.label, *_round_position(entrance.lat, entrance.lon)


def list_landmark_rows(landmarks: Sequence[OfflineLandmark]) -> Iterator[Row]:
    for landmark in landmarks:
        position = _round_position(landmark.lat, landmark.lon)
        search_keys = join_search_keys(landmark.name, landmark.aliases)
        yield *landmark.name, landmark.kind, *position, search_keys


def join_search_keys(names: Iterable[str], aliases: Iterable[str]) -> str:
    """Return the keys of `names`, then those of `aliases` that no earlier key contains."""
    keys = list(dict.fromkeys(filter(None, map(make_search_key, names))))
    for alias_key in sorted(set(map(make_search_key, aliases)), key=lambda key: (-len(key), key)):
        if not any(alias_key in key for key in keys):
            keys.append(alias_key)
    return "|".join(keys)


def _round_position(lat: float, lon: float) -> tuple[float, float]:
    return round(lat, _COORDINATE_DECIMALS), round(lon, _COORDINATE_DECIMALS)
