"""What riders call the routes that have no number. The source names only their terminals."""

from typing import NamedTuple

from dimgo.text import BilingualText


class LineName(NamedTuple):
    name: BilingualText
    aliases: tuple[str, ...]


_FERRY_ALIASES = ("Ferry", "渡輪", "渡海小輪")

_LINE_NAMES_BY_AGENCY = {
    "TRAM": LineName(BilingualText("Tram", "電車"), ("Hong Kong Tramways", "Ding Ding", "叮叮")),
    "PTRAM": LineName(BilingualText("Peak Tram", "山頂纜車"), ()),
    "FERRY": LineName(BilingualText("Ferry", "渡輪"), _FERRY_ALIASES),
    "XB": LineName(BilingualText("Cross-boundary coach", "過境巴士"), ("跨境巴士", "皇巴")),
}

_STAR_FERRY = LineName(BilingualText("Star Ferry", "天星小輪"), _FERRY_ALIASES)
_LINE_NAMES_BY_ROUTE = {"7030": _STAR_FERRY, "7031": _STAR_FERRY}


def find_line_name(route_id: str, agency_id: str) -> LineName | None:
    return _LINE_NAMES_BY_ROUTE.get(route_id) or _LINE_NAMES_BY_AGENCY.get(agency_id)
