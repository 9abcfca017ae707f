"""Reads names, addresses and prominence from OpenStreetMap tags."""

import re

from dimgo.places.names import (
    HAN_CHARACTER,
    normalise_bilingual_text,
    split_by_script,
    strip_title_qualifier,
)
from dimgo.sources.osm import Tags
from dimgo.text import BilingualText

_ALIAS_KEYS = [
    key + language
    for key in ("name", "short_name", "alt_name", "official_name", "loc_name")
    for language in ("", ":en", ":zh")
]
# Languages that nearly every Hong Kong feature has, and so do not indicate notability.
_FOREIGN_NAME_KEY = re.compile(r"name:(?!zh|yue|en|cmn)[a-z]{2,3}")
MAX_FOREIGN_NAME_BONUS = 12
WIKIDATA_BONUS = 5
WIKIPEDIA_BONUS = 3
MIN_PHONE_DIGIT_COUNT = 7


def read_bilingual_tag(tags: Tags, key: str) -> BilingualText:
    local = split_by_script(tags.get(key, ""))
    chinese_names = (tags.get(f"{key}:{language}") for language in ("zh-Hant", "zh"))
    return normalise_bilingual_text(
        tags.get(f"{key}:en", local.en), next(filter(None, chinese_names), local.zh)
    )


def read_aliases(tags: Tags) -> list[str]:
    values = (value for key in _ALIAS_KEYS if key in tags for value in tags[key].split(";"))
    return list(dict.fromkeys(name for value in values for name in split_by_script(value) if name))


def read_article_titles(tags: Tags) -> list[str]:
    """Return the English Wikipedia title, if any: the name that `landmarks.csv` knows."""
    language, _, title = tags.get("wikipedia", "").partition(":")
    return [strip_title_qualifier(title)] if language == "en" else []


def read_address(tags: Tags) -> BilingualText:
    street = read_bilingual_tag(tags, "addr:street")
    if not any(street):
        return read_bilingual_tag(tags, "addr:full")
    building = read_bilingual_tag(tags, "addr:housename")
    number = tags.get("addr:housenumber", "").removesuffix("號")
    if HAN_CHARACTER.search(number):
        number = ""
    street_en = f"{number} {street.en}".strip()
    street_zh = f"{street.zh}{number}號" if number else street.zh
    return BilingualText(
        ", ".join(filter(None, [building.en, street_en])) if street.en else "",
        street_zh + building.zh if street.zh else "",
    )


def read_phone(tags: Tags) -> str:
    """Return the first number, since the app dials the text."""
    phone = re.split("[;,/]", tags.get("phone") or tags.get("contact:phone", ""))[0].strip()
    return phone if sum(map(str.isdigit, phone)) >= MIN_PHONE_DIGIT_COUNT else ""


def read_descriptors(tags: Tags) -> list[str]:
    """Return the feature's type and cuisines, such as `pharmacy` and `dim_sum`."""
    values = (tags.get(key, "") for key in ("amenity", "shop", "tourism", "cuisine"))
    return [term for value in values for term in value.split(";") if term not in ("", "yes")]


def compute_notability_bonus(tags: Tags) -> int:
    foreign_name_count = sum(_FOREIGN_NAME_KEY.fullmatch(key) is not None for key in tags)
    return (
        min(foreign_name_count, MAX_FOREIGN_NAME_BONUS)
        + WIKIDATA_BONUS * ("wikidata" in tags)
        + WIKIPEDIA_BONUS * ("wikipedia" in tags)
    )
