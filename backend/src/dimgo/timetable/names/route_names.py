"""Splits `ORIGIN - DESTINATION (REMARK)` and shortens terminal names for a destination sign."""

import re
from typing import NamedTuple

from dimgo.text import BilingualText
from dimgo.timetable.names.cleaning import clean_name, normalise_text
from dimgo.timetable.names.remarks import clean_remark

# A parenthesis is a remark when it has one of these words; otherwise it locates the terminal.
_ENGLISH_REMARK = re.compile(
    r"(?:\((?=[^()]*(?:\b(?:VIA|OMITS?|DEPART\w*|SERVICES?|SPECIAL|CIRC?ULAR|ROUTE|TRIPS?|SCHEDULE"
    r"|TERMINATED?|SEASONS?|HOURS?|ONLY|APPROACH|BOARDING|EXTEND|(?:MORNING|AM|PM) PEAK)\b"
    r"|\$|经|循环))| (?=VIA ))",
    re.IGNORECASE,
)
_CHINESE_REMARK = re.compile(
    r"\((?=[^()]*(?:經|班|不停|不入|循環|服務|路線|終點|收費|車費|泊岸|延伸|繁忙|開出))|(?<=\))\s*(?=經)"
)
_TERMINAL_SEPARATOR = re.compile(r" - (?![^(]*\))")
# The stops of an interchange are named "CHOI HUNG BBI - PIK HOI HOUSE".
_INTERCHANGE_SUFFIXES = ("BBI", "轉車站")

# A facility ends the name, or the name inside its parentheses: "Lam Tin (Ping Tin Bus Terminus)".
_ENGLISH_FACILITY = re.compile(
    r"(?<!\(Public) (?:Public )?(?:Transport(?:ation)?|Light Bus|Bus|Minibus|GMB|PLB|Public)"
    r"(?: \(Scheduled\) Service)? (?:Interchange|Terminus|Lay-bys)(?=\)?$)| (?:Terminus|PTI)$",
    re.IGNORECASE,
)
_CHINESE_FACILITY = re.compile(
    r"(?<![（公共])(?:公共)?(?:(?:運輸|交通)(?:交[匯滙]處|總站|總匯|停車灣)|巴士總站)(?=）?$)"
    r"|(?:公共)?(?:專線|綠色)?(?:小型巴士|小巴|巴士)?(?:（專線）服務)?總站$"
)
_CHINESE_PREFIX = re.compile(r"^往|^港鐵(?=.+站)|(?<=.)港鐵(?=站)")
_QUALIFIER = re.compile(r"\s*[(（].*[)）]|(?:, near |，近).*")


class RouteName(NamedTuple):
    origin: BilingualText
    destination: BilingualText
    # NO_REMARK when the name has none that is worth showing.
    remark: BilingualText
    is_circular: bool
    # Whether any remark, even a generic one, marks this as other than the normal service.
    is_special: bool


def parse_route_name(long_name: BilingualText) -> RouteName:
    english = _split_long_name(normalise_text(long_name.en), _ENGLISH_REMARK)
    chinese = _split_long_name(normalise_text(long_name.zh), _CHINESE_REMARK)
    origin, destination, remark = map(BilingualText, english, chinese)
    return RouteName(
        origin=clean_name(origin),
        destination=clean_name(destination),
        remark=clean_remark(remark),
        is_circular="CIRCULAR" in remark.en.upper(),
        is_special=bool(re.search(r"[A-Z]", remark.en.upper().replace("CIRCULAR", ""))),
    )


def shorten_terminals(
    origin: BilingualText, destination: BilingualText
) -> tuple[BilingualText, BilingualText]:
    """Drop facility words, and qualifiers unless they are what tells the terminals apart."""
    short_origin = remove_facility(_remove_qualifier(origin))
    short_destination = remove_facility(_remove_qualifier(destination))
    if short_origin.en in destination.en or short_destination.en in origin.en:
        return remove_facility(origin), remove_facility(destination)
    return short_origin, short_destination


def remove_facility(name: BilingualText) -> BilingualText:
    """Return `name` without words such as "Bus Terminus", or "MTR" before "Station"."""
    return BilingualText(
        _ENGLISH_FACILITY.sub("", name.en).replace("MTR Station", "Station"),
        _CHINESE_FACILITY.sub("", _CHINESE_PREFIX.sub("", name.zh)) or name.zh,
    )


def _remove_qualifier(name: BilingualText) -> BilingualText:
    return BilingualText(*(_QUALIFIER.sub("", text) or text for text in name))


def _split_long_name(long_name: str, remark_start: re.Pattern[str]) -> tuple[str, str, str]:
    parts = _TERMINAL_SEPARATOR.split(long_name)
    origin_part_count = 2 if len(parts) > 2 and parts[0].endswith(_INTERCHANGE_SUFFIXES) else 1
    origin, rest = " - ".join(parts[:origin_part_count]), " - ".join(parts[origin_part_count:])
    destination, *remark = remark_start.split(rest or origin, maxsplit=1)
    return origin if rest else destination, destination, "".join(remark)
