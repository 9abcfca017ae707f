"""The keys by which a record is geocoded, and their weights."""

import re
from collections.abc import Iterator
from functools import lru_cache

from dimgo.geocoding.kinds import LocationKind
from dimgo.places.names import HAN_RANGES, list_suffix_keys
from dimgo.places.records import LocationRecord
from dimgo.search_key import make_search_key

MAX_WEIGHT = 99
# Longer keys and queries are cut to this length.
MAX_KEY_LENGTH = 40
SHORT_FORM_PENALTY = 2
ALIAS_PENALTY = 4
INNER_WORD_PENALTY = 16
# A city's other Latin names include nicknames and other languages' spellings.
CITY_ALIAS_PENALTY = 18
ADDRESS_WEIGHT = 30

# Endings that thousands of names share, and that identify none.
_GENERIC_ENDING = re.compile(
    r".|road|street|path|building|house|court|mansion|centre|restaurant|school|kindergarten|"
    "limited|大厦|餐厅|中心|幼稚园|学校|有限公司"
)
# What people leave out of "The Peninsula Hong Kong" and "香港迪士尼樂園".
_OMITTED_WORDS = re.compile("^(the)?(hongkong|香港)?|hongkong$")
_STREET_ADDRESS_EN = re.compile(r"\b\d+[A-Z]? (?P<street>[A-Za-z' ]+? (Road|Street|Avenue|Lane))\b")
_STREET_ADDRESS_ZH = re.compile(
    rf"(?P<street>[{HAN_RANGES}]{{1,5}}[道路街里][東南西北中]?) ?(\d+[A-Z]?號)"
)


def list_weighted_keys(record: LocationRecord) -> dict[str, int]:
    prominence = min(record.prominence, MAX_WEIGHT)
    weighted_keys = [(prominence - penalty, key) for penalty, key in _list_penalised_keys(record)]
    weighted_keys += [(ADDRESS_WEIGHT, key) for key in _list_address_keys(record)]
    # In ascending order, so that a key's highest weight remains.
    return {key[:MAX_KEY_LENGTH]: max(weight, 0) for weight, key in sorted(weighted_keys) if key}


def build_context_keys(record: LocationRecord) -> str:
    """Return the keys that may accompany part of the name: area, street, kind and other words."""
    texts = [*record.context, *record.context_aliases, record.kind]
    if match := _STREET_ADDRESS_EN.search(record.address.en):
        texts.append(match["street"])
    if match := _STREET_ADDRESS_ZH.search(record.address.zh):
        texts.append(match["street"])
    keys = [key for text in texts for key in _list_context_keys(text)]
    if record.kind is not LocationKind.CITY:
        keys += [key[:MAX_KEY_LENGTH] for name in record.name for key in list_suffix_keys(name)]
    return "".join(f" {key}" for key in dict.fromkeys(keys))


def _list_penalised_keys(record: LocationRecord) -> Iterator[tuple[int, str]]:
    for name in filter(None, record.name):
        yield from _list_name_keys(name, 0)
    for alias in set(record.aliases).difference(record.name):
        if record.kind is not LocationKind.CITY:
            yield from _list_name_keys(alias, ALIAS_PENALTY)
        else:
            key = make_search_key(alias)
            yield CITY_ALIAS_PENALTY if key.isascii() else ALIAS_PENALTY, key


def _list_name_keys(name: str, penalty: int) -> Iterator[tuple[int, str]]:
    full_key, *inner_keys = list_suffix_keys(name) or [""]
    yield penalty, full_key
    if len(short_key := _OMITTED_WORDS.sub("", full_key)) > 1:
        yield penalty + SHORT_FORM_PENALTY, short_key
    for key in inner_keys:
        if not _GENERIC_ENDING.fullmatch(key):
            yield penalty + INNER_WORD_PENALTY, key


@lru_cache(maxsize=4096)
def _list_context_keys(text: str) -> tuple[str, ...]:
    return tuple(key for part in re.split("[,，]", text) for key in list_suffix_keys(part))


def _list_address_keys(record: LocationRecord) -> Iterator[str]:
    """`100 Nathan Road` finds the building there, not each of its shops."""
    if record.kind in (LocationKind.RESTAURANT, LocationKind.SHOP):
        return
    if match := _STREET_ADDRESS_EN.search(record.address.en):
        yield make_search_key(match[0])
    # Nothing separates a Chinese street name from the district before it, so each start is a key.
    if match := _STREET_ADDRESS_ZH.search(record.address.zh):
        street, number = match.groups()
        yield from (make_search_key(street[start:] + number) for start in range(len(street) - 1))
