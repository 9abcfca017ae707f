"""Chooses one name for a stop from the list that the Transport Department publishes."""

import re
from collections import Counter
from typing import NamedTuple

from dimgo.text import BilingualText
from dimgo.timetable.names.cleaning import clean_name
from dimgo.timetable.names.route_names import remove_facility

_AGENCY_PREFIX = re.compile(r"^\s*\[([^\]]*)\]")
_LINE_BREAK = re.compile(r"/?</?BR\s*/?>", re.IGNORECASE)
# The parts of a stop's name that only locate it more exactly.
_ENGLISH_DETAIL = re.compile(
    r"^(?:Near|Outside|Opposite(?: to)?) |(?:,| \(| (?:near|outside|opposite) | \w+bound\b).*"
)
_CHINESE_DETAIL = re.compile(r"^近|(?:[，（]|(?<=[街道路])(?:近|[東南西北]行)).*|(?:外|對面)$")

# KMB's names are the shortest: the other operators append the street.
_PREFERRED_AGENCY_IDS = ("KMB", "LWB", "KMB+CTB", "LWB+CTB", "CTB", "NLB")


class StopNames(NamedTuple):
    name: BilingualText
    aliases: list[str]


def parse_stop_names(source_name: BilingualText) -> StopNames:
    """Parse `[CTB] A|[KMB+CTB] B/<BR>C`, or a minibus stop's `A|B|A`, in both languages."""
    english_parts, chinese_parts = source_name.en.split("|"), source_name.zh.split("|")
    part_pairs = sorted(
        zip(english_parts, chinese_parts, strict=False), key=lambda pair: _rank_agency(pair[0])
    )
    best_rank = _rank_agency(part_pairs[0][0])
    candidates = Counter(
        _remove_repeated_street(
            clean_name(BilingualText(_split_lines(english)[0], _split_lines(chinese)[0]))
        )
        for english, chinese in part_pairs
        if _rank_agency(english) == best_rank
    )
    aliases = [line for part in english_parts + chinese_parts for line in _split_lines(part)]
    return StopNames(candidates.most_common(1)[0][0], list(dict.fromkeys(aliases)))


def shorten_stop_name(name: BilingualText) -> BilingualText:
    """Return "Pak Wo Road" for "Pak Wo Road, near King Shing Court"."""
    return remove_facility(
        BilingualText(_ENGLISH_DETAIL.sub("", name.en), _CHINESE_DETAIL.sub("", name.zh))
    )


def _remove_repeated_street(name: BilingualText) -> BilingualText:
    """Shorten "90 Repulse Bay Road, Repulse Bay Road"."""
    location_en, _, street_en = name.en.rpartition(", ")
    location_zh, _, street_zh = name.zh.rpartition("，")
    is_repeated = street_en in location_en and street_zh in location_zh
    return BilingualText(location_en, location_zh) if is_repeated else name


def _rank_agency(part: str) -> int:
    prefix = _AGENCY_PREFIX.match(part)
    if prefix and prefix[1] in _PREFERRED_AGENCY_IDS:
        return _PREFERRED_AGENCY_IDS.index(prefix[1])
    return len(_PREFERRED_AGENCY_IDS)


def _split_lines(part: str) -> list[str]:
    return [line.strip() for line in _LINE_BREAK.split(_AGENCY_PREFIX.sub("", part))]
