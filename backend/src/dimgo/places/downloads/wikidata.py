"""Queries Wikidata's SPARQL endpoint, one request at a time, as its usage policy asks."""

import csv
import re
from collections import defaultdict
from collections.abc import Sequence
from pathlib import Path
from urllib.parse import urlencode

from dimgo.places.photos import parse_commons_file_name
from dimgo.places.sources.landmark_records import LANDMARK_COLUMNS
from dimgo.sources.downloads.http import Fetcher

MIN_SITELINK_COUNT = 10
ITEMS_PER_QUERY = 200

_LANDMARK_CLASSES = {
    "tourist attraction": "Q570116",
    "museum": "Q33506",
    "art museum": "Q207694",
    "monument": "Q4989906",
    "skyscraper": "Q11303",
    "tower": "Q12518",
    "castle": "Q23413",
    "palace": "Q16560",
    "cathedral": "Q2977",
    "mosque": "Q32815",
    "Buddhist temple": "Q5393308",
    "archaeological site": "Q839954",
    "square": "Q174782",
    "amusement park": "Q194195",
    "national park": "Q46169",
    "mountain": "Q8502",
}
_WORLD_HERITAGE_CONDITION = "wdt:P1435 wd:Q9259"
# P31 is "instance of". Following its subclasses would exceed the endpoint's time limit.
_CONDITIONS = [
    *(f"wdt:P31 wd:{id_}" for id_ in _LANDMARK_CLASSES.values()),
    _WORLD_HERITAGE_CONDITION,
]

_LANDMARK_QUERY = """SELECT ?item ?point ?sitelinks ?name_en ?name_zh WHERE {{
  ?item {condition} ; wdt:P625 ?point ; wikibase:sitelinks ?sitelinks .
  FILTER(?sitelinks >= {min_sitelink_count})
  ?item rdfs:label ?name_en FILTER(LANG(?name_en) IN ("en", "mul"))
  OPTIONAL {{ ?item rdfs:label ?name_zh FILTER(LANG(?name_zh) IN ("zh-hk", "zh-hant", "zh")) }}
}}"""
_IMAGE_QUERY = "SELECT ?item ?image WHERE {{ VALUES ?item {{ {items} }} ?item wdt:P18 ?image }}"
# A point on another celestial body starts with that body's URL.
_EARTH_POINT = re.compile(r"Point\((\S+) (\S+)\)")


def download_landmarks(fetcher: Fetcher, url: str, output_path: Path) -> None:
    """Write `landmarks.csv`."""
    rows: dict[str, dict[str, str]] = {}
    chinese_names: dict[str, dict[str, None]] = defaultdict(dict)
    for completed_count, condition in enumerate(_CONDITIONS, start=1):
        query = _LANDMARK_QUERY.format(condition=condition, min_sitelink_count=MIN_SITELINK_COUNT)
        for binding in _run_query(fetcher, url, query):
            if row := _convert_landmark(binding):
                rows.setdefault(row["wikidata_id"], row)
                if "name_zh" in binding:
                    chinese_names[row["wikidata_id"]][binding["name_zh"]] = None
        fetcher.on_progress(completed_count, len(_CONDITIONS))
    if not rows:
        raise ValueError("the replies have no landmarks")

    with output_path.open("w", encoding="utf-8", newline="") as file:
        writer = csv.DictWriter(file, list(LANDMARK_COLUMNS))
        writer.writeheader()
        writer.writerows(
            row | {"names_zh": "|".join(chinese_names[id_])} for id_, row in rows.items()
        )


def fetch_item_ids_by_image(
    fetcher: Fetcher, url: str, wikidata_ids: Sequence[str]
) -> dict[str, list[str]]:
    """Return the items of `wikidata_ids` that each Commons file is the image of."""
    item_ids_by_file = defaultdict(list)
    for start in range(0, len(wikidata_ids), ITEMS_PER_QUERY):
        items = " ".join(f"wd:{id_}" for id_ in wikidata_ids[start : start + ITEMS_PER_QUERY])
        for binding in _run_query(fetcher, url, _IMAGE_QUERY.format(items=items)):
            if file_name := parse_commons_file_name(binding["image"]):
                item_ids_by_file[file_name].append(_get_item_id(binding))
    return item_ids_by_file


def _run_query(fetcher: Fetcher, url: str, query: str) -> list[dict[str, str]]:
    reply = fetcher.fetch_json(f"{url}?{urlencode({'query': query, 'format': 'json'})}")
    return [
        {variable: term["value"] for variable, term in binding.items()}
        for binding in reply["results"]["bindings"]
    ]


def _convert_landmark(binding: dict[str, str]) -> dict[str, str] | None:
    point = _EARTH_POINT.fullmatch(binding["point"])
    if point is None or abs(float(point[1])) > 180 or abs(float(point[2])) > 90:
        return None
    return {
        "name_en": binding["name_en"],
        "latitude": point[2],
        "longitude": point[1],
        "sitelinks": binding["sitelinks"],
        "wikidata_id": _get_item_id(binding),
    }


def _get_item_id(binding: dict[str, str]) -> str:
    return binding["item"].rpartition("/")[2]
