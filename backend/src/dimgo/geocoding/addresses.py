"""Finds the street and house number in an address or a query."""

import re
from typing import NamedTuple

from dimgo.places.names import HAN_RANGES

_NUMBERS = r"(?P<first>\d+[A-Z]?)(?: ?[-–至] ?(?P<last>\d+[A-Z]?))?"
_ENGLISH_ADDRESS = re.compile(
    rf"\b{_NUMBERS},? (?P<street>[A-Z'’ ]+?(?: (?:Road|Street|Avenue|Lane|Drive|Path)|way))\b"
    r"(?P<direction> (?:North|East|South|West|Central)\b)?",
    re.IGNORECASE,
)
_CHINESE_ADDRESS = re.compile(
    rf"(?P<street>[{HAN_RANGES}]{{1,5}}[道路街里徑径][東东南西北中]?) ?{_NUMBERS} ?[號号]",
    re.IGNORECASE,
)


class StreetAddress(NamedTuple):
    street: str
    # The street with one house number, as people write them: `100 Nathan Road`, `彌敦道100號`.
    text: str


def list_street_addresses(text: str) -> list[StreetAddress]:
    """Return each reading of the addresses in `text`, the most probable first."""
    if match := _CHINESE_ADDRESS.search(text):
        # Nothing separates a street name from the district before it, so it may start anywhere.
        streets = [match["street"][start:] for start in range(len(match["street"]) - 1)]
        return [
            StreetAddress(street, f"{street}{number}號")
            for street in streets
            for number in _list_house_numbers(match)
        ]
    # A unit precedes the street, and can resemble an address: `Tower 2, The Gateway`.
    matches = reversed(list(_ENGLISH_ADDRESS.finditer(text)))
    return [
        StreetAddress(street, f"{number} {street}")
        for match in matches
        for street in _list_english_streets(match)
        for number in _list_house_numbers(match)
    ]


def _list_english_streets(match: re.Match[str]) -> list[str]:
    """`Central` may end the street name, or be the district after it."""
    street, direction = match.group("street", "direction")
    return [street + direction, street] if direction else [street]


def _list_house_numbers(match: re.Match[str]) -> list[str]:
    return [number for number in match.group("first", "last") if number]
