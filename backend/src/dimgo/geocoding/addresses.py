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
    """Return each reading of the first address in `text`, the longest street name first."""
    if match := _CHINESE_ADDRESS.search(text):
        # Nothing separates a street name from the district before it, so it may start anywhere.
        streets = [match["street"][start:] for start in range(len(match["street"]) - 1)]
        template = "{street}{number}號"
    elif match := _ENGLISH_ADDRESS.search(text):
        # `Central` may end the street name, or be the district after it.
        streets = [match["street"] + match["direction"]] if match["direction"] else []
        streets.append(match["street"])
        template = "{number} {street}"
    else:
        return []
    return [
        StreetAddress(street, template.format(street=street, number=number))
        for street in streets
        for number in filter(None, match.group("first", "last"))
    ]
