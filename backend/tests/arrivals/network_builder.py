"""A synthetic road that runs east, with a stop every 300 m: "A", "B", "C" and so on."""

from string import ascii_uppercase

from dimgo.arrivals.operator_lists import OperatorRoute, OperatorStop
from dimgo.text import BilingualText
from dimgo.timetable.network import Network, Pattern, Route, Stop

ROAD_LAT = 22.3
# About 20 m.
OPPOSITE_KERB_LAT = 22.3002


def get_lon(letter):
    return 114.1 + 0.003 * ascii_uppercase.index(letter.upper())


def make_pattern(id, stop_ids, kind="main"):
    name = BilingualText(stop_ids[-1], stop_ids[-1])
    flags = [True] * len(stop_ids)
    offsets = [60 * index for index in range(len(stop_ids))]
    return Pattern(id, int(id[-1]), kind, name, name, list(stop_ids), offsets, flags, flags, [])


def make_route(id, agency_ids, *patterns, number="7", **fields):
    return Route(id, agency_ids, number, BilingualText("", ""), "bus", list(patterns), **fields)


def make_network(*routes):
    stops = {
        letter: Stop(letter, BilingualText(letter, letter), ROAD_LAT, get_lon(letter), "bus")
        for letter in ascii_uppercase
    }
    return Network([], stops, list(routes))


def make_operator_route(operator, bound, letters, variant="", number="7"):
    """Outbound stops are on the road and have ids like "a"; inbound ones, "a'", are across it."""
    lat, suffix = (ROAD_LAT, "") if bound == "O" else (OPPOSITE_KERB_LAT, "'")
    stops = tuple(
        OperatorStop(letter.lower() + suffix, bound, seq, letter, lat, get_lon(letter))
        for seq, letter in enumerate(letters, start=1)
    )
    return OperatorRoute(operator, number, variant, stops)
