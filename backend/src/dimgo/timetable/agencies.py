"""The operators in the Transport Department's feed, with names short enough for a filter chip."""

from dimgo.text import BilingualText
from dimgo.timetable.network import Agency

MINIBUS_AGENCY_ID = "GMB"

AGENCIES = {
    agency.id: agency
    for agency in [
        Agency("KMB", BilingualText("KMB", "九巴"), "bus"),
        Agency("CTB", BilingualText("Citybus", "城巴"), "bus"),
        Agency("LWB", BilingualText("Long Win", "龍運"), "bus"),
        Agency("NLB", BilingualText("Lantao Bus", "嶼巴"), "bus"),
        Agency(MINIBUS_AGENCY_ID, BilingualText("Minibus", "小巴"), "bus"),
        Agency("MTRB", BilingualText("MTR Bus", "港鐵巴士"), "bus"),
        Agency("DB", BilingualText("Discovery Bay", "愉景灣巴士"), "bus"),
        Agency("PI", BilingualText("Park Island", "珀麗灣巴士"), "bus"),
        Agency("XB", BilingualText("Cross-boundary", "過境巴士"), "bus"),
        Agency("TRAM", BilingualText("Tram", "電車"), "tram"),
        Agency("PTRAM", BilingualText("Peak Tram", "山頂纜車"), "tram"),
        Agency("FERRY", BilingualText("Ferry", "渡輪"), "ferry"),
    ]
}

_RENAMED_AGENCY_IDS = {"LRTFEEDER": "MTRB"}


def parse_agency_ids(source_id: str) -> tuple[str, ...]:
    """Return the operators of a GTFS `agency_id`. A joint route's is written `KMB+CTB`."""
    parts = (part.strip().upper() for part in source_id.split("+"))
    return tuple(_RENAMED_AGENCY_IDS.get(part, part) for part in parts)
